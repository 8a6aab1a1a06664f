import type { BarMarks } from '@/components/Timeline/BarTaps';
import { firstBeatOf, inBar, nearestBeat, type BeatSchedule } from '@/core/schedule/schedule';
import type { LiveState } from '@/state/liveRun';

/** More than a mashed pad gives in the rounds that can show. */
const RECENT_STRAYS = 64;

/** For each note of the bar, what happened when it last came round. A stray goes with its nearest note. */
export const latestMarks = (
    schedule: BeatSchedule,
    {
        matched,
        bar,
        firstOwedBeat,
        beatsToLastMiss,
    }: Pick<LiveState, 'matched' | 'bar' | 'firstOwedBeat' | 'beatsToLastMiss'>,
): BarMarks => {
    const { pattern, barMs } = schedule;
    const strays = matched.strayTimesMs
        .slice(-RECENT_STRAYS)
        .map((timeMs) => ({ timeMs, beat: nearestBeat(schedule, timeMs) }));
    const offsetOf = (beat?: number): number | null => matched.offsets[beat ?? -1] ?? null;
    const isMissed = (beat = -1): boolean =>
        offsetOf(beat) === null && beat >= firstOwedBeat && beat < beatsToLastMiss;
    const hasOutcome = (beat: number): boolean =>
        offsetOf(beat) !== null || isMissed(beat) || strays.some((stray) => stray.beat === beat);

    const notes = inBar(schedule, schedule.notes, bar);
    // An early tap belongs to a bar that has not begun.
    const rounds = [bar + pattern.bars, bar, bar - pattern.bars].filter((one) => one >= 0);
    const beats = notes.map((_, index) =>
        rounds.map((one) => firstBeatOf(schedule, one) + index).find(hasOutcome),
    );
    return {
        notes,
        offsets: beats.map(offsetOf),
        misses: beats.map((beat) => isMissed(beat)),
        straysMs: strays
            .filter(({ beat }) => beats.includes(beat))
            .map(({ timeMs, beat }) => timeMs - schedule.notes[beat].bar * barMs),
        shadow: [],
    };
};
