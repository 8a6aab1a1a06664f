import { useState, type ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';

import { ErrorText } from './Typography';
import { PillButton } from './PillButton';
import { ConfirmDialog } from './ConfirmDialog';
import { RoundButton } from './RoundButton';

interface DeleteButtonProps {
    question: string;
    consequence: string;
    /** Resolves to whether it worked. */
    onDelete: () => Promise<boolean>;
    /** With this label the button is only an icon. */
    iconLabel?: string;
    testID: string;
}

/** Asks first, and says so if deleting fails. */
export const DeleteButton = ({
    question,
    consequence,
    onDelete,
    iconLabel,
    testID,
}: DeleteButtonProps): ReactElement => {
    const { t } = useI18n();
    const [stage, setStage] = useState<'closed' | 'asking' | 'failed'>('closed');
    const trigger = { testID, onPress: () => setStage('asking') };
    const confirm = (): void =>
        void onDelete().then((isDone) => setStage(isDone ? 'closed' : 'failed'));
    return (
        <>
            {iconLabel === undefined ? (
                <PillButton look="danger" label={t('common.delete')} {...trigger} />
            ) : (
                <RoundButton icon="trash-outline" label={iconLabel} {...trigger} />
            )}
            {stage !== 'closed' && (
                <ConfirmDialog
                    title={question}
                    body={consequence}
                    confirm={{ label: t('common.delete'), onPress: confirm }}
                    onClose={() => setStage('closed')}
                >
                    {stage === 'failed' && <ErrorText>{t('results.deleteFailed')}</ErrorText>}
                </ConfirmDialog>
            )}
        </>
    );
};
