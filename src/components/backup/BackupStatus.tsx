import type { ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';

import { PillButton } from '../ui/PillButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Typography } from '../ui/Typography';
import type { BackupJob } from './useBackupJob';

/** How far an export or an import has come, and then how it went. */
export const BackupStatus = ({
    job: { stage, start },
}: {
    job: BackupJob;
}): ReactElement | null => {
    const { t, format } = useI18n();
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
            const message = stage.isConfirmed
                ? t('backup.exported', { count: stage.runs })
                : t('backup.offered', { runs: format.number(stage.runs) });
            return stage.isWhole ? say(message) : say(`${message} ${t('backup.leftOut')}`, true);
        }
        case 'needsPress':
            return (
                <PillButton
                    label={t('backup.share')}
                    look="primary"
                    testID="backup-share"
                    onPress={() => start(stage.offer)}
                />
            );
        case 'imported':
        case 'nothingNew': {
            const message = t(`backup.${stage.name}`);
            const damage = t('backup.damagedItems', { items: format.number(stage.leftOut) });
            return stage.leftOut > 0 ? say(`${message} ${damage}`, true) : say(message);
        }
        case 'failed':
            return say(t(`backupFault.${stage.fault}`), true);
    }
};
