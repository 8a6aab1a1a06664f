import { sum } from '../utils/numbers';
import type { BeatSchedule } from '../schedule/schedule';
import { offsetsByPosition } from './breakdown';
import type { Finding } from './findings';
import { noteGroupsOf } from './noteGroups';
import type { Reading } from './reading';

const FEWEST = 3;
/** Of the notes. Fewer than this are slips, not a habit. */
const HABIT_SHARE = 0.25;
const MISSING_SHARE = 0.7;

const missedNote = ({ pattern, bars }: BeatSchedule, { offsets }: Reading): Finding | undefined => {
    const misses = offsetsByPosition(offsets, pattern.beatsPerBar.length).map(
        ({ length }) => bars - length,
    );
    return noteGroupsOf(pattern)
        .map(({ name, members }) => {
            const own = misses.filter((_, position) => members[position]);
            return {
                note: name,
                count: sum(own),
                of: own.length * bars,
                isAllMissing: Math.min(...own) >= MISSING_SHARE * bars,
            };
        })
        .filter(
            ({ count, of, isAllMissing }) =>
                isAllMissing && count >= FEWEST && sum(misses) - count <= (offsets.length - of) / 2,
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
        missedNote(schedule, reading) ??
            often('skipping', reading.offsets.filter((offset) => offset === null).length),
        often('doubled', Math.min(of, reading.doubledCount)),
        often('extra-taps', reading.extraTimesMs.length - reading.doubledCount),
    ].filter((finding) => finding !== undefined);
};
