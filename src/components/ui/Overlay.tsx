import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useListedAsOpen } from './openOverlays';

export interface OverlayProps {
    label: string;
    onClose: () => void;
    children: ReactNode;
}

/** Covers the app. Paper's Portal alone would not hold the keyboard's focus, or close on Escape. */
export const Overlay = ({ label, onClose, children }: OverlayProps): ReactElement => {
    useListedAsOpen(onClose);
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={label}
            onRequestClose={onClose}
        >
            <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </Modal>
    );
};
