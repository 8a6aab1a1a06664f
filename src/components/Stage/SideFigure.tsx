import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Hint, Typography } from '../ui/Typography';
import { useStageStyles } from './styles';

interface SideFigureProps {
    side: 'left' | 'right';
    label: string;
    value: string | number;
    testID: string;
}

/** A running figure beside the rating. */
export const SideFigure = ({ side, label, value, testID }: SideFigureProps): ReactElement => {
    const st = useStageStyles();
    return (
        <View accessible style={[st.sideFigure, st[side]]}>
            <Hint size="caption" allowFontScaling={false}>
                {label}
            </Hint>
            <Typography size="figure" allowFontScaling={false} testID={testID}>
                {value}
            </Typography>
        </View>
    );
};
