import type { BeatSchedule } from '../schedule/schedule';
import { sum } from '../utils/numbers';
import type { Finding } from './findings';
import { noteGroupsOf } from './noteGroups';
import type { Reading } from './reading';

const FEWEST = 3;
/** Of the notes. Fewer than this are mistakes, not a habit. */
const HABIT_SHARE = 0.25;
const MISSING_SHARE = 0.7;

/** How many beats had no tap, of how many. */
interface Tally {
    count: number;
    of: number;
}

const total = (tallies: readonly Tally[]): Tally => ({
    count: sum(tallies.map(({ count }) => count)),
    of: sum(tallies.map(({ of }) => of)),
});

const missesByPosition = (
    { pattern, notes }: BeatSchedule,
    { offsets, owedBeats }: Reading,
): Tally[] => {
    const tallies = pattern.notes.map(() => ({ count: 0, of: 0 }));
    for (const beat of owedBeats) {
        const tally = tallies[notes[beat].position];
        tally.of++;
        if (offsets[beat] === null) tally.count++;
    }
    return tallies;
};

const missedNote = ({ pattern }: BeatSchedule, tallies: readonly Tally[]): Finding | undefined => {
    const all = total(tallies);
    return noteGroupsOf(pattern)
        .flatMap(({ name, members }) => {
            const own = tallies.filter((_, position) => members[position]);
            const { count, of } = total(own);
            const isMissing =
                own.every((one) => one.count >= MISSING_SHARE * one.of) &&
                count >= FEWEST &&
                all.count - count <= (all.of - of) / 2;
            return isMissing ? { kind: 'note-missed' as const, note: name, count, of } : [];
        })
        .sort((a, b) => b.count - a.count)
        .at(0);
};

/** Habits in which notes are tapped, and how often. */
export const countHabits = (schedule: BeatSchedule, reading: Reading): Finding[] => {
    const tallies = missesByPosition(schedule, reading);
    const misses = total(tallies);
    const often = (
        kind: 'doubled' | 'skipping' | 'extra-taps',
        count: number,
        of = reading.offsets.length,
    ): Finding | undefined =>
        count >= Math.max(FEWEST, HABIT_SHARE * of) ? { kind, count, of } : undefined;
    return [
        missedNote(schedule, tallies) ?? often('skipping', misses.count, misses.of),
        often('doubled', Math.min(reading.offsets.length, reading.doubledCount)),
        often('extra-taps', reading.extraTimesMs.length - reading.doubledCount),
    ].filter((finding) => finding !== undefined);
};
