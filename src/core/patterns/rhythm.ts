import { sum, range } from '../utils/numbers';

export interface Meter {
    meterNum: number;
    meterDen: 4 | 8;
    /** How the counts of a bar are grouped. They add up to `meterNum`. */
    grouping: readonly number[];
}

/** By the twelfths of a count that have passed. */
const SUBDIVISIONS = { 0: 'beat', 3: 'e', 4: 'trip', 6: 'and', 8: 'let', 9: 'a' } as const;

/** As English-speaking musicians count: "1 e and a", and "1 trip let". */
export type Subdivision = (typeof SUBDIVISIONS)[keyof typeof SUBDIVISIONS];

/** What is said on a cell, from 0, of a count that is split into `cells`. */
export const subdivisionAt = (cell: number, cells: number): Subdivision =>
    SUBDIVISIONS[((12 * cell) / cells) as keyof typeof SUBDIVISIONS];

/** A note as it is written. The last sixteenth of 4/4 is the "a" of count 4. */
export interface WrittenNote {
    /** From 0. */
    bar: number;
    /** From the start of its bar. */
    quarters: number;
    /** From 1. */
    count: number;
    subdivision: Subdivision;
    isAccent: boolean;
}

/** Notes over one or more bars. Any bar may begin with a rest, and any but the first may have no note. */
export interface Rhythm extends Meter {
    bars: number;
    notes: readonly WrittenNote[];
}

/**
 * `cells` has `|` between bars and `,` between counts. A count is split evenly among its one to four
 * signs: `x` for a note, `X` for an accent and `-` for a rest.
 */
export const readRhythm = (meter: Meter, cells: string): Rhythm => {
    const bars = cells.split('|');
    const notesOfCount = (signs: string, bar: number, index: number): WrittenNote[] =>
        [...signs].flatMap((sign, cell) =>
            sign === '-'
                ? []
                : {
                      bar,
                      quarters:
                          ((index * signs.length + cell) * 4) / (signs.length * meter.meterDen),
                      count: index + 1,
                      subdivision: subdivisionAt(cell, signs.length),
                      isAccent: sign === 'X',
                  },
        );
    return {
        ...meter,
        bars: bars.length,
        notes: bars.flatMap((counts, bar) =>
            counts.split(',').flatMap((signs, index) => notesOfCount(signs, bar, index)),
        ),
    };
};

export const isOddMeter = ({ meterNum, meterDen }: Meter): boolean =>
    meterDen === 8 || meterNum > 4;

/** The count, from 0, on which each group begins. */
export const groupStartsOf = ({ grouping }: Meter): number[] =>
    grouping.map((_, group) => sum(grouping.slice(0, group)));

export const quartersPerBar = ({ meterNum, meterDen }: Meter): number => (meterNum * 4) / meterDen;

/** The notes of a bar, counted from 0, as the rhythm goes round and round. */
export const notesInBar = ({ bars, notes }: Rhythm, bar: number): WrittenNote[] =>
    notes.filter((note) => note.bar === bar % bars);

/** How many notes come before that bar, which is also the index of the first one in it or after it. */
export const notesBeforeBar = ({ bars, notes }: Rhythm, bar: number): number =>
    Math.floor(bar / bars) * notes.length + notes.filter((note) => note.bar < bar % bars).length;

/** From each note to the next, and from the last round to the first. */
export const stepsInQuarters = (rhythm: Rhythm): number[] => {
    const { bars, notes } = rhythm;
    const barQuarters = quartersPerBar(rhythm);
    const starts = notes.map(({ bar, quarters }) => bar * barQuarters + quarters);
    return starts.map((at, index) => (starts.at(index + 1) ?? bars * barQuarters + starts[0]) - at);
};

/** The signs of one count, in the fewest cells that hold its notes. */
const signsOf = (notes: readonly WrittenNote[]): string => {
    const splits = [1, 2, 3, 4].map((cells) =>
        range(cells).map((cell) =>
            notes.find(({ subdivision }) => subdivision === subdivisionAt(cell, cells)),
        ),
    );
    return (splits.find((split) => notes.every((note) => split.includes(note))) ?? [])
        .map((note) => (note ? (note.isAccent ? 'X' : 'x') : '-'))
        .join('');
};

/** The reverse of `readRhythm`: the signs of each count of each bar. */
export const cellsOf = (rhythm: Rhythm): string[][] =>
    range(rhythm.bars).map((bar) => {
        const notes = notesInBar(rhythm, bar);
        return range(rhythm.meterNum).map((index) =>
            signsOf(notes.filter(({ count }) => count === index + 1)),
        );
    });
