import { useState } from 'react';

import type { BackupOutcome } from '@/state/backups';
import type { OnProgress } from '@/storage/batches';

type BackupStage = BackupOutcome | { name: 'working'; share: number } | null;

export interface BackupJob {
    stage: BackupStage;
    isBusy: boolean;
    start: (job: (onProgress: OnProgress) => Promise<BackupOutcome | null>) => void;
    dismiss: () => void;
}

/** Follows an export or an import, for the screen that began it. */
export const useBackupJob = (): BackupJob => {
    const [stage, setStage] = useState<BackupStage>(null);
    return {
        stage,
        isBusy: stage?.name === 'working',
        start: (job) => {
            setStage(null);
            void job((share) => setStage({ name: 'working', share })).then(setStage);
        },
        dismiss: () => setStage(null),
    };
};
