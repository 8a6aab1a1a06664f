import type { ReactElement } from 'react';

import { Feedback } from '@/components/Stage/Feedback';
import { SideFigure } from '@/components/Stage/SideFigure';
import { standingOf, type Standing } from '@/core/scoring/score';
import { useI18n } from '@/hooks/useI18n';
import type { Attempt } from '@/state/attempt';
import type { LiveState } from '@/state/liveRun';

/** React asks a selector several times for each change. */
const standings = new WeakMap<LiveState, Standing>();

/** The latest tap, between the combo and the accuracy so far. */
export const RunFigures = ({ attempt: { live, schedule } }: { attempt: Attempt }): ReactElement => {
    const { t, format } = useI18n();
    const standing = (state: LiveState): Standing => {
        const known =
            standings.get(state) ?? standingOf(schedule, state.matched, state.beatsToLastMiss);
        standings.set(state, known);
        return known;
    };
    return (
        <>
            <Feedback live={live} schedule={schedule} />
            <SideFigure
                side="left"
                label={t('play.combo')}
                live={live}
                textOf={(state) => String(standing(state).combo)}
                testID="combo-value"
            />
            <SideFigure
                side="right"
                label={t('common.accuracy')}
                live={live}
                textOf={(state) => format.accuracy(standing(state).accuracyPct)}
                testID="live-accuracy"
            />
        </>
    );
};
