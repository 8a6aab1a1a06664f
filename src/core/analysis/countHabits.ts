import type { BeatSchedule } from '../schedule/schedule';
import type { Offset } from '../scoring/ratings';
import { offsetsByPosition } from './breakdown';
import type { Finding } from './findings';
import { noteGroupsOf } from './noteGroups';
import type { Reading } from './reading';

const FEWEST = 3;
/** Of the notes. Fewer than this are slips, not a habit. */
const HABIT_SHARE = 0.25;
const MISSING_SHARE = 0.7;

const missesIn = (offsets: readonly Offset[]): number =>
    offsets.filter((offset) => offset === null).length;

const missedNote = (schedule: BeatSchedule, { offsets }: Reading): Finding | undefined => {
    const byPosition = offsetsByPosition(schedule, offsets);
    return noteGroupsOf(schedule.pattern)
        .map(({ name, members }) => {
            const own = byPosition.filter((_, position) => members[position]);
            return {
                note: name,
                count: missesIn(own.flat()),
                of: own.flat().length,
                isAllMissing: own.every((one) => missesIn(one) >= MISSING_SHARE * one.length),
            };
        })
        .filter(
            ({ count, of, isAllMissing }) =>
                isAllMissing &&
                count >= FEWEST &&
                missesIn(offsets) - count <= (offsets.length - of) / 2,
        )
        .sort((a, b) => b.count - a.count)
        .map(({ note, count, of }): Finding => ({ kind: 'note-missed', note, count, of }))
        .at(0);
};

/** Habits in which notes are tapped, and how often. */
export const countHabits = (schedule: BeatSchedule, reading: Reading): Finding[] => {
    const of = reading.offsets.length;
    const often = (
        kind: 'doubled' | 'skipping' | 'extra-taps',
        count: number,
    ): Finding | undefined =>
        count >= Math.max(FEWEST, HABIT_SHARE * of) ? { kind, count, of } : undefined;
    return [
        missedNote(schedule, reading) ?? often('skipping', missesIn(reading.offsets)),
        often('doubled', Math.min(of, reading.doubledCount)),
        often('extra-taps', reading.extraTimesMs.length - reading.doubledCount),
    ].filter((finding) => finding !== undefined);
};
