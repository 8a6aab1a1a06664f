import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/theme/palettes';

import { Typography } from './Typography';
import { useUiStyles } from './styles';

interface FigureProps {
    label: string;
    value: string | number;
    /** Follows the value, in smaller type. */
    suffix?: string;
    /** What the value means, in a word. */
    note?: string;
    labelTone?: Tone;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

export const Figure = ({
    label,
    value,
    suffix,
    note,
    labelTone = 'secondary',
    style,
    testID,
}: FigureProps): ReactElement => (
    <View accessible style={[useUiStyles().figure, style]}>
        <Typography size="caption" tone={labelTone}>
            {label}
        </Typography>
        <Typography size="figure" testID={testID}>
            {value}
            {suffix !== undefined && <Typography size="strong">{` ${suffix}`}</Typography>}
        </Typography>
        {note !== undefined && <Typography size="small">{note}</Typography>}
    </View>
);
