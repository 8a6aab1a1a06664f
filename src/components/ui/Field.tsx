import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { CARD_RADIUS } from '@/theme/metrics';

import { Hint, ErrorText } from './Typography';
import { useUiStyles } from './styles';

interface FieldProps extends Omit<TextInputProps, 'label' | 'error'> {
    label: string;
    problem?: string | null;
    problemTestID?: string;
    /** Whether it shares a wrapping row with other fields. */
    isInRow?: boolean;
}

const FIELD_THEME = { roundness: CARD_RADIUS };

export const Field = ({
    label,
    problem,
    problemTestID,
    isInRow,
    ...rest
}: FieldProps): ReactElement => {
    const st = useUiStyles();
    return (
        <View style={isInRow ? st.field : st.loneField}>
            <Hint>{label}</Hint>
            <TextInput
                mode="outlined"
                dense
                aria-label={label}
                aria-invalid={Boolean(problem)}
                error={Boolean(problem)}
                theme={FIELD_THEME}
                contentStyle={rest.multiline ? st.multiline : st.singleLine}
                {...rest}
            />
            {problem ? <ErrorText testID={problemTestID}>{problem}</ErrorText> : null}
        </View>
    );
};
