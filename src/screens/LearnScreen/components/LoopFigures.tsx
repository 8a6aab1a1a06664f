import type { ReactElement } from 'react';

import { Feedback } from '@/components/Stage/Feedback';
import { SideFigure } from '@/components/Stage/SideFigure';
import { tendencyOf } from '@/core/scoring/score';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import type { Loop } from '@/state/learnSession';
import { useI18n } from '@/hooks/useI18n';

const LastBar = ({ loop: { live, schedule } }: { loop: Loop }): ReactElement | null => {
    const { t, format } = useI18n();
    const perBar = schedule.pattern.beatsPerBar.length;
    const tendency = useDeferredStore(live, ({ phase, matched, closedBars }) => {
        const first = Math.max(0, closedBars - 1) * perBar;
        return phase === 'gap'
            ? null
            : tendencyOf(matched.offsets.slice(first, closedBars * perBar));
    });
    if (!tendency) return null;
    return (
        <>
            <SideFigure
                side="left"
                label={t('learn.drift')}
                value={format.offset(tendency.driftMs)}
                testID="learn-drift"
            />
            <SideFigure
                side="right"
                label={t('learn.spread')}
                value={format.ms(tendency.spreadMs)}
                testID="learn-spread"
            />
        </>
    );
};

/** The latest tap, between the drift and the spread of the last whole bar. */
export const LoopFigures = ({ loop }: { loop: Loop }): ReactElement => (
    <>
        <Feedback
            live={loop.live}
            schedule={loop.schedule}
            invitation={useI18n().t('learn.joinIn')}
        />
        <LastBar loop={loop} />
    </>
);
