import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import type { OverlayProps } from './Overlay';

/** iOS refuses to present one Modal while another closes, as the Paywall does after the pattern sheet. */
export const Overlay = ({ onClose, children }: OverlayProps): ReactElement => (
    <Portal>
        <View
            style={StyleSheet.absoluteFill}
            accessibilityViewIsModal
            onAccessibilityEscape={onClose}
        >
            {children}
        </View>
    </Portal>
);
