import { useState, type ComponentProps, type ReactElement } from 'react';

import type { Run } from '@/core/runs/run';
import { useI18n } from '@/hooks/useI18n';
import { useProgress } from '@/hooks/useStores';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { PillButton } from '../ui/PillButton';

/** Makes room in a full store, after saying how many runs would go. */
export const RemoveOldestButton = ({ onRemoved }: { onRemoved: () => void }): ReactElement => {
    const { t, format } = useI18n();
    const oldest = useProgress((state) => state.oldest);
    const makeRoom = useProgress((state) => state.makeRoom);
    const [offer, setOffer] = useState<Run[] | 'failed' | null>(null);

    const remove = async (runs: Run[]): Promise<void> => {
        setOffer(null);
        if (await makeRoom(runs)) onRemoved();
        else setOffer('failed');
    };
    const dialogFor = (
        runs: Run[] | 'failed',
    ): Omit<ComponentProps<typeof ConfirmDialog>, 'onClose'> => {
        const title = t('storage.removeOldest');
        if (runs === 'failed') return { title, body: t('storage.removeFailed') };
        const newest = runs.at(-1);
        if (!newest) return { title, body: t('storage.nothingToRemove') };
        return {
            title: t('storage.removeQuestion', { count: runs.length }),
            body: t('storage.removeBody', { date: format.date(new Date(newest.startedAt)) }),
            confirm: { label: t('storage.remove'), onPress: () => void remove(runs) },
        };
    };

    return (
        <>
            <PillButton
                label={t('storage.removeOldest')}
                testID="remove-oldest"
                onPress={() => void oldest().then((runs) => setOffer(runs ?? 'failed'))}
            />
            {offer && (
                <ConfirmDialog
                    {...dialogFor(offer)}
                    testID="remove-oldest-question"
                    onClose={() => setOffer(null)}
                />
            )}
        </>
    );
};
