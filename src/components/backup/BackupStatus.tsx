import type { ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';

import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';
import type { BackupStage } from './useBackupJob';

/** How far an export or an import has come, and then how it went. */
export const BackupStatus = ({ stage }: { stage: BackupStage }): ReactElement | null => {
    const { t } = useI18n();
    const say = (message: string, isTrouble = false): ReactElement => (
        <Typography
            size="small"
            role="alert"
            tone={isTrouble ? 'danger' : 'text'}
            testID="backup-result"
        >
            {message}
        </Typography>
    );
    switch (stage?.name) {
        case undefined:
        case 'preview':
            return null;
        case 'working':
            return <ProgressBar label={t('backup.working')} share={stage.share} />;
        case 'exported': {
            const message = t('backup.exported', { count: stage.runs });
            return stage.isWhole ? say(message) : say(`${message} ${t('backup.leftOut')}`, true);
        }
        case 'imported':
        case 'nothingNew':
            return say(t(`backup.${stage.name}`));
        case 'failed':
            return say(t(`backupFault.${stage.fault}`), true);
    }
};
