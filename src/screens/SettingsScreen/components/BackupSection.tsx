import type { ReactElement } from 'react';

import { BackupStatus } from '@/components/backup/BackupStatus';
import { useBackupJob } from '@/components/backup/useBackupJob';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Column, Row } from '@/components/ui/containers';
import { ListRow } from '@/components/ui/ListRow';
import { ErrorText, Hint, Typography } from '@/components/ui/Typography';
import { useI18n } from '@/hooks/useI18n';
import { useStores } from '@/hooks/useStores';
import type { BackupPreview } from '@/state/backups';
import { ADDITION_KINDS } from '@/storage/backup/additions';

import { useSectionStyles } from '../styles';

interface ImportQuestionProps {
    preview: BackupPreview;
    onConfirm: () => void;
    onClose: () => void;
}

const ImportQuestion = ({
    preview: { counts, hasFork, leftOut },
    onConfirm,
    onClose,
}: ImportQuestionProps): ReactElement => {
    const st = useSectionStyles();
    const { t, format } = useI18n();
    const confirm = {
        label: t('backup.confirm'),
        look: 'primary',
        testID: 'backup-confirm',
        onPress: onConfirm,
    } as const;
    return (
        <ConfirmDialog
            title={t('backup.question')}
            confirm={confirm}
            testID="backup-preview"
            onClose={onClose}
        >
            {ADDITION_KINDS.filter((kind) => counts[kind] > 0).map((kind) => (
                <Row key={kind} style={st.spread} testID="backup-addition">
                    <Typography>{t(`backup.${kind}`)}</Typography>
                    <Typography size="strong" style={st.count}>
                        {format.number(counts[kind])}
                    </Typography>
                </Row>
            ))}
            {leftOut > 0 && (
                <ErrorText testID="backup-left-out">
                    {t('backup.damagedItems', { items: format.number(leftOut) })}
                </ErrorText>
            )}
            {hasFork && <Hint>{t('backup.keepsBoth')}</Hint>}
            <Hint>{t('backup.keepsYours')}</Hint>
        </ConfirmDialog>
    );
};

export const BackupSection = (): ReactElement => {
    const { t } = useI18n();
    const { backups } = useStores();
    const job = useBackupJob();
    const { stage, isBusy, start, dismiss } = job;
    return (
        <Column title={t('backup.title')}>
            <Hint>{t('backup.hint')}</Hint>
            {/* Under the rows, it could appear below the screen's edge. */}
            <BackupStatus job={job} />
            <ListRow
                title={t('backup.export')}
                icon="share-outline"
                isDisabled={isBusy}
                testID="backup-export"
                onPress={() => start(backups.exportFile)}
            />
            <ListRow
                title={t('backup.import')}
                icon="download-outline"
                isDisabled={isBusy}
                testID="backup-import"
                onPress={() => start(backups.previewFile)}
            />
            {stage?.name === 'preview' && (
                <ImportQuestion
                    preview={stage}
                    onConfirm={() => start(stage.confirm)}
                    onClose={dismiss}
                />
            )}
        </Column>
    );
};
