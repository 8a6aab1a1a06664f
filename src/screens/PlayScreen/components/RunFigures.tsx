import type { ReactElement } from 'react';

import { Feedback } from '@/components/Stage/Feedback';
import { SideFigure } from '@/components/Stage/SideFigure';
import { standingOf } from '@/core/scoring/score';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import { useI18n } from '@/hooks/useI18n';
import type { Attempt } from '@/state/attempt';

const Standing = ({ attempt: { live, schedule } }: { attempt: Attempt }): ReactElement | null => {
    const { t, format } = useI18n();
    const { matched, beatsToLastMiss, isInGap } = useDeferredStore(live, (state) => ({
        matched: state.matched,
        beatsToLastMiss: state.beatsToLastMiss,
        isInGap: state.phase === 'gap',
    }));
    if (isInGap) return null;
    const { combo, accuracyPct } = standingOf(schedule, matched, beatsToLastMiss);
    return (
        <>
            <SideFigure side="left" label={t('play.combo')} value={combo} testID="combo-value" />
            <SideFigure
                side="right"
                label={t('common.accuracy')}
                value={format.accuracy(accuracyPct)}
                testID="live-accuracy"
            />
        </>
    );
};

export const RunFigures = ({ attempt }: { attempt: Attempt }): ReactElement => (
    <>
        <Feedback live={attempt.live} schedule={attempt.schedule} />
        <Standing attempt={attempt} />
    </>
);
