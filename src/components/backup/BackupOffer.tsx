import { useEffect, useState, type ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';
import { usePreference, useProgress, useRoutines, useStores } from '@/hooks/useStores';
import { mayEraseData } from '@/services/browser/page';

import { Card, Wrap } from '../ui/containers';
import { PillButton } from '../ui/PillButton';
import { Hint } from '../ui/Typography';
import { BackupStatus } from './BackupStatus';
import { useBackupJob } from './useBackupJob';

/** Where the browser may erase the player's data, offers the ways to keep it, until it is answered. */
export const BackupOffer = (): ReactElement | null => {
    const { t } = useI18n();
    const { backups } = useStores();
    const job = useBackupJob();
    const hasRuns = useProgress(({ summary }) => Object.keys(summary.practice).length > 0);
    const hasRoutines = useRoutines(({ items }) => items.length > 0);
    const [isAnswered, setAnswered] = usePreference('isBackupOfferAnswered');
    const [isOpen, setOpen] = useState(false);

    const isDue = (hasRuns || hasRoutines) && !isAnswered;
    useEffect(() => {
        if (isDue) void mayEraseData().then(setOpen);
    }, [isDue]);

    if (!isOpen) return null;
    return (
        <Card testID="backup-offer">
            <Hint>{t('backup.offer')}</Hint>
            <BackupStatus job={job} />
            <Wrap>
                <PillButton
                    label={t('backup.export')}
                    isDisabled={job.isBusy}
                    testID="backup-offer-export"
                    onPress={() => {
                        setAnswered(true);
                        job.start(backups.exportFile);
                    }}
                />
                <PillButton
                    label={t('common.close')}
                    testID="backup-offer-close"
                    onPress={() => {
                        setAnswered(true);
                        setOpen(false);
                    }}
                />
            </Wrap>
        </Card>
    );
};
