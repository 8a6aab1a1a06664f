import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useI18n } from '@/hooks/useI18n';

import { Typography, Heading } from './Typography';
import { Wrap } from './containers';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';
import { Scrim } from './Scrim';
import { useUiStyles } from './styles';

interface ConfirmDialogProps {
    title: string;
    body?: string;
    /** The step that cannot be undone. Without it the prompt only informs. */
    confirm?: { label: string; onPress: () => void };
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
            <ScrollView contentContainerStyle={st.promptFrame}>
                <Scrim onPress={onClose} />
                <View style={st.prompt} testID={testID}>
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
                </View>
            </ScrollView>
        </Overlay>
    );
};
