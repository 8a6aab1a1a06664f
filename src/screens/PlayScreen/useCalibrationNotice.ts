import { useEffect, useState } from 'react';

import { steadyDelayOf } from '@/core/analysis/delay';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import { useI18n } from '@/hooks/useI18n';
import { useOutput } from '@/hooks/useOutput';
import { usePreferences } from '@/hooks/useStores';
import type { Attempt } from '@/state/attempt';

export interface CalibrationNotice {
    text: string;
    hasFoundDelay: boolean;
}

/** A delay shows by this tap or not at all. */
const LAST_TELLING_TAP = 16;

/** True for one run on each uncalibrated Bluetooth output. */
const useIsNewBluetooth = (): boolean => {
    const change = usePreferences((state) => state.change);
    const { route, isCalibrated } = useOutput();
    const [suggestedBefore] = useState(usePreferences((state) => state.suggestedRouteIds));
    const isNew =
        route.kind === 'bluetooth' && !isCalibrated && !suggestedBefore.includes(route.id);
    useEffect(() => {
        if (isNew) change({ suggestedRouteIds: [...suggestedBefore, route.id] });
    }, [isNew, change, route.id, suggestedBefore]);
    return isNew;
};

/** How late the first taps were, once they are steadily far late. Drift in a gap is no delay. */
const useSteadyDelay = ({ live, schedule }: Attempt): number | null => {
    const [delayMs, setDelayMs] = useState<number | null>(null);
    const foundMs = useDeferredStore(live, ({ matched, tapCount, returnBar, beatsToLastMiss }) => {
        // Such a delay misses the first beat at least, so a clean start is spared the reading.
        const canTell = beatsToLastMiss > 0 && tapCount <= LAST_TELLING_TAP && returnBar === 0;
        return delayMs ?? (canTell ? steadyDelayOf(schedule, matched) : null);
    });
    if (foundMs !== null && delayMs === null) setDelayMs(foundMs);
    return delayMs;
};

/** Why this run may want calibrating, if there is a reason. */
export const useCalibrationNotice = (attempt: Attempt): CalibrationNotice | null => {
    const { t, format } = useI18n();
    const isNewBluetooth = useIsNewBluetooth();
    const delayMs = useSteadyDelay(attempt);
    if (delayMs !== null)
        return { text: t('play.delay', { delay: format.ms(delayMs) }), hasFoundDelay: true };
    return isNewBluetooth ? { text: t('play.suggestion'), hasFoundDelay: false } : null;
};
