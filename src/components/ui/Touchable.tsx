import type { ReactElement, ReactNode } from 'react';
import {
    Platform,
    View,
    type AccessibilityProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import { TouchableRipple, type TouchableRippleProps } from 'react-native-paper';

import { usePalette } from '@/theme/paletteContext';

import { optionKeys } from './optionKeys';
import { useUiStyles } from './styles';

export interface TouchableProps extends AccessibilityProps {
    onPress: () => void;
    onPressIn?: () => void;
    isDisabled?: boolean;
    /** For one of a row of options, which share a tab stop and are chosen with the arrow keys. */
    chip?: { isTabStop: boolean };
    testID?: string;
}

interface TouchableAreaProps extends TouchableProps {
    style: StyleProp<ViewStyle>;
    contentStyle: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** A control's props as Paper's ripple takes them. */
export const usePressProps = ({
    isDisabled = false,
    chip,
    ...rest
}: TouchableProps): Omit<TouchableRippleProps, 'children' | 'style'> => {
    const { ripple } = usePalette();
    return {
        rippleColor: ripple,
        underlayColor: ripple,
        disabled: isDisabled,
        // On a phone the PressGuard knows a control by the view that was touched, so that is never its label.
        pointerEvents: Platform.OS === 'web' ? undefined : 'box-only',
        ...optionKeys({ ...rest, isDisabled, chip }),
        ...rest,
    };
};

/** Anything that can be pressed, and shows it. */
export const Touchable = ({
    style,
    contentStyle,
    children,
    ...rest
}: TouchableAreaProps): ReactElement => {
    const st = useUiStyles();
    return (
        <TouchableRipple
            role="button"
            borderless
            style={[style, rest.isDisabled && st.disabled]}
            {...usePressProps(rest)}
        >
            <View style={contentStyle}>{children}</View>
        </TouchableRipple>
    );
};
