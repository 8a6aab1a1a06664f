import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { PLANNED_FROM_RUNS, planPractice, type PracticePlan } from '@/core/progress/todaysPractice';
import { afterPaint } from '@/hooks/afterPaint';
import { usePro, useProgress } from '@/hooks/useStores';

/** Made once Home is in view, and never while a run is being played or saved. Null until then. */
export const usePracticePlan = (): PracticePlan | null => {
    const bests = useProgress((state) => state.summary.bests);
    const recent = useProgress((state) => state.recent);
    const hasPro = usePro((state) => state.hasPro);
    const [plan, setPlan] = useState<PracticePlan | null>(null);
    useFocusEffect(
        useCallback(() => {
            let isWanted = true;
            const make = async (): Promise<void> => {
                const read = isWanted ? await recent(PLANNED_FROM_RUNS, Infinity) : undefined;
                if (isWanted) setPlan(planPractice(read?.runs ?? [], bests, hasPro));
            };
            afterPaint(() => void make());
            return () => {
                isWanted = false;
            };
        }, [recent, bests, hasPro]),
    );
    return plan;
};
