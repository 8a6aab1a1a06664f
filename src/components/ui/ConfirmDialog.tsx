import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Dialog, Modal } from 'react-native-paper';

import { useI18n } from '@/hooks/useI18n';

import { Typography, Heading } from './Typography';
import { Wrap } from './containers';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';
import { useUiStyles } from './styles';

interface ConfirmDialogProps {
    title: string;
    body?: string;
    /** The step that cannot be undone. Without it the dialog only informs. */
    confirm?: { label: string; onPress: () => void; look?: 'primary' | 'danger'; testID?: string };
    onClose: () => void;
    testID?: string;
    children?: ReactNode;
}

/** A dialog, open for as long as it is mounted. React Native's Alert does nothing on the web. */
export const ConfirmDialog = ({
    title,
    body,
    confirm,
    onClose,
    testID,
    children,
}: ConfirmDialogProps): ReactElement => {
    const st = useUiStyles();
    const { t } = useI18n();
    return (
        <Overlay label={title} onClose={onClose}>
            {/* Paper's Dialog is this Modal, but labels its backdrop in English whatever the language. */}
            <Modal
                visible
                overlayAccessibilityLabel={t('common.close')}
                onDismiss={onClose}
                style={st.dialogFrame}
                contentContainerStyle={st.dialog}
            >
                <ScrollView>
                    <Dialog.Content style={st.dialogContent} testID={testID}>
                        <Heading>{title}</Heading>
                        {body !== undefined && <Typography>{body}</Typography>}
                        {children}
                        <Wrap>
                            <PillButton
                                label={t(confirm ? 'common.cancel' : 'common.close')}
                                testID="prompt-close"
                                onPress={onClose}
                            />
                            {confirm && (
                                <PillButton look="danger" testID="prompt-confirm" {...confirm} />
                            )}
                        </Wrap>
                    </Dialog.Content>
                </ScrollView>
            </Modal>
        </Overlay>
    );
};
