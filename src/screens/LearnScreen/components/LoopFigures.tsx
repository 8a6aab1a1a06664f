import type { ReactElement } from 'react';

import { Feedback } from '@/components/Stage/Feedback';
import { SideFigure } from '@/components/Stage/SideFigure';
import { inBar } from '@/core/schedule/schedule';
import { tendencyOf, type Tendency } from '@/core/scoring/score';
import { useI18n } from '@/hooks/useI18n';
import type { Loop } from '@/state/learnSession';
import type { LiveState } from '@/state/liveRun';

/** The latest tap, between the drift and the spread of the last whole bar. */
export const LoopFigures = ({ loop: { live, schedule } }: { loop: Loop }): ReactElement => {
    const { t, format } = useI18n();
    const lastBar = ({ matched, closedBars }: LiveState): Tendency =>
        tendencyOf(closedBars === 0 ? [] : inBar(schedule, matched.offsets, closedBars - 1));
    return (
        <>
            <Feedback live={live} schedule={schedule} invitation={t('learn.joinIn')} />
            <SideFigure
                side="left"
                label={t('learn.drift')}
                live={live}
                textOf={(state) => format.offset(lastBar(state).driftMs)}
                testID="learn-drift"
            />
            <SideFigure
                side="right"
                label={t('learn.spread')}
                live={live}
                textOf={(state) => format.ms(lastBar(state).spreadMs)}
                testID="learn-spread"
            />
        </>
    );
};
