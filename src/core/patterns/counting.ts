import { range } from '../utils/numbers';
import { groupStartsOf, notesInBar, type Rhythm, type Subdivision } from './rhythm';

/** One thing that a musician says while counting a bar. */
export interface Count {
    /** From the start of the bar. */
    quarters: number;
    /** A number, or the syllable of a note between two numbers. */
    says: number | Exclude<Subdivision, 'beat'>;
    /** Whether it is counted though no note falls there. */
    isRest: boolean;
    /** Counts of one group are bracketed together. */
    group: number;
}

/** A meter with groups starts again from 1 in each: "1 2, 1 2, 1 2 3". Any other groups each beat's notes. */
export const countsOf = (pattern: Rhythm, bar: number): Count[] => {
    const { meterNum, meterDen, grouping } = pattern;
    const barNotes = notesInBar(pattern, bar);
    const groupStarts = groupStartsOf(pattern);
    return range(meterNum).flatMap((index): Count[] => {
        const meterGroup = groupStarts.filter((start) => start <= index).length - 1;
        const group = grouping.length > 1 ? meterGroup : index;
        const notes = barNotes.filter(({ count }) => count === index + 1);
        return [
            {
                quarters: (index * 4) / meterDen,
                says: index - groupStarts[meterGroup] + 1,
                isRest: notes.at(0)?.subdivision !== 'beat',
                group,
            },
            ...notes.flatMap(({ quarters, subdivision }) =>
                subdivision === 'beat' ? [] : { quarters, says: subdivision, isRest: false, group },
            ),
        ];
    });
};
