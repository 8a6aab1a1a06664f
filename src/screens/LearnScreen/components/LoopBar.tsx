import type { ReactElement } from 'react';

import { silenceOf } from '@/components/Stage/silence';
import { straysIn } from '@/components/Timeline/BarTaps';
import { StillBar } from '@/components/Timeline/StillBar';
import { firstBeatOf, inBar } from '@/core/schedule/schedule';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import type { Loop } from '@/state/learnSession';

/** The bar, with the latest outcome of each of its notes. */
export const LoopBar = ({ loop: { live, schedule, playback } }: { loop: Loop }): ReactElement => {
    const { matched, bar, firstOwedBeat, beatsToLastMiss, silence } = useDeferredStore(
        live,
        (state) => ({
            matched: state.matched,
            bar: state.bar,
            firstOwedBeat: state.firstOwedBeat,
            beatsToLastMiss: state.beatsToLastMiss,
            silence: silenceOf(schedule.setup, state),
        }),
    );

    const { pattern } = schedule;
    const notes = inBar(schedule, schedule.notes, bar);
    const offsetOf = (beat?: number): number | null => matched.offsets[beat ?? -1] ?? null;
    const isJudged = (beat: number): boolean =>
        offsetOf(beat) !== null || (beat >= firstOwedBeat && beat < beatsToLastMiss);
    // An early tap belongs to a bar that has not begun.
    const beats = notes.map((_, index) =>
        [bar + pattern.bars, bar, bar - pattern.bars]
            .filter((one) => one >= 0)
            .map((one) => firstBeatOf(schedule, one) + index)
            .find(isJudged),
    );
    const marks = {
        notes,
        offsets: beats.map(offsetOf),
        misses: beats.map((beat) => beat !== undefined && offsetOf(beat) === null),
        straysMs: straysIn(schedule, matched, bar),
        shadow: [],
    };
    return (
        <StillBar
            bar={bar}
            schedule={schedule}
            playback={playback}
            marks={marks}
            silence={silence}
        />
    );
};
