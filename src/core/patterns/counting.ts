import { barClicks, type ClickOn } from '../schedule/clickOptions';
import { range, sum } from '../utils/numbers';
import { placeOf, type Pattern, type Subdivision } from './patterns';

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
export const countsOf = (pattern: Pattern): Count[] => {
    const { meterNum, meterDen, grouping, beatsPerBar } = pattern;
    const places = beatsPerBar.map((quarters, position) => ({
        quarters,
        ...placeOf(pattern, position),
    }));
    const groupStarts = grouping.map((_, group) => sum(grouping.slice(0, group)));
    return range(meterNum).flatMap((index): Count[] => {
        const meterGroup = groupStarts.filter((start) => start <= index).length - 1;
        const group = grouping.length > 1 ? meterGroup : index;
        const notes = places.filter(({ count }) => count === index + 1);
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

/** Whether a click sounds this many quarters into a bar that is not silent. */
export const clicksAt = (pattern: Pattern, clickOn: ClickOn | undefined, at: number): boolean =>
    barClicks(pattern, clickOn).some(({ quarters }) => quarters === at);
