import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { usePalette } from '@/theme/paletteContext';

import { useUiStyles } from './styles';

export interface TouchableProps extends AccessibilityProps {
    onPress: () => void;
    onPressIn?: () => void;
    isDisabled?: boolean;
    testID?: string;
}

interface TouchableAreaProps extends TouchableProps {
    style: StyleProp<ViewStyle>;
    contentStyle: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** Anything that can be pressed, and shows it. */
export const Touchable = ({
    isDisabled = false,
    style,
    contentStyle,
    children,
    ...rest
}: TouchableAreaProps): ReactElement => {
    const st = useUiStyles();
    const { ripple } = usePalette();
    return (
        <TouchableRipple
            role="button"
            borderless
            rippleColor={ripple}
            underlayColor={ripple}
            disabled={isDisabled}
            style={[st.clip, style, isDisabled && st.disabled]}
            {...rest}
        >
            <View style={contentStyle}>{children}</View>
        </TouchableRipple>
    );
};
