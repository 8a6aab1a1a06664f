import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/theme/palettes';

import { Copy } from './Copy';
import { useUiStyles } from './styles';

interface FigureProps {
    label: string;
    value: string | number;
    /** What the value means, in a word. */
    note?: string;
    labelTone?: Tone;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

export const Figure = ({
    label,
    value,
    note,
    labelTone = 'secondary',
    style,
    testID,
}: FigureProps): ReactElement => (
    <View accessible style={[useUiStyles().figure, style]}>
        <Copy size="caption" tone={labelTone}>
            {label}
        </Copy>
        <Copy size="figure" testID={testID}>
            {value}
        </Copy>
        {note !== undefined && <Copy size="small">{note}</Copy>}
    </View>
);
