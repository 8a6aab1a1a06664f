import { useEffect, useState } from 'react';

import { steadyDelayOf } from '@/core/analysis/delay';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import { useI18n } from '@/hooks/useI18n';
import { useOutput } from '@/hooks/useOutput';
import { usePreferences } from '@/hooks/useStores';
import { useInputStatus, useTapSource } from '@/hooks/useTapSource';
import type { Attempt } from '@/state/attempt';

export interface Notice {
    text: string;
    hasFoundDelay: boolean;
}

/** A delay shows by this tap or not at all. */
const LAST_TAP_ASKED = 16;

/** True the first time that it is asked of an output, where `isWanted`. */
const useIsFirstSuggestion = (isWanted: boolean): boolean => {
    const change = usePreferences((state) => state.change);
    const { route } = useOutput();
    const [suggestedBefore] = useState(usePreferences((state) => state.suggestedRouteIds));
    const isNew = isWanted && !suggestedBefore.includes(route.id);
    useEffect(() => {
        if (isNew) change({ suggestedRouteIds: [...suggestedBefore, route.id] });
    }, [isNew, change, route.id, suggestedBefore]);
    return isNew;
};

/** How late the first taps were, once they are steadily far late. */
const useSteadyDelay = ({ live, schedule }: Attempt, isLikely: boolean): number | null => {
    const [delayMs, setDelayMs] = useState<number | null>(null);
    const foundMs = useDeferredStore(
        live,
        ({ matched, tapCount, firstOwedBeat, beatsToLastMiss }) => {
            // Such a delay leaves a beat untapped, so a clean start is spared the reading.
            const canTell = firstOwedBeat + beatsToLastMiss > 0 && tapCount <= LAST_TAP_ASKED;
            return delayMs ?? (canTell ? steadyDelayOf(schedule, matched, isLikely) : null);
        },
    );
    if (foundMs !== null && delayMs === null) setDelayMs(foundMs);
    return delayMs;
};

/** Why the player may want to calibrate, if there is a reason. Bluetooth is one, `once` for each output or `always`. */
export const useCalibrationNotice = (
    attempt: Attempt,
    { suggests }: { suggests: 'once' | 'always' },
): Notice | null => {
    const { t, format } = useI18n();
    const { route, isCalibrated } = useOutput();
    const source = useTapSource(attempt.input);
    const { phase } = useInputStatus(source);
    // A microphone needs a calibration only once it has found that it cannot hear the click.
    const isStamped = source.input !== 'microphone' || phase === 'unheard';
    const isDelayLikely = isStamped && route.kind === 'bluetooth' && !isCalibrated;
    const isFirst = useIsFirstSuggestion(isDelayLikely && suggests === 'once');
    const delayMs = useSteadyDelay(attempt, isDelayLikely);
    if (delayMs !== null && isStamped)
        return { text: t('play.delay', { delay: format.ms(delayMs) }), hasFoundDelay: true };
    return isFirst || (isDelayLikely && suggests === 'always')
        ? { text: t('play.suggestion'), hasFoundDelay: false }
        : null;
};
