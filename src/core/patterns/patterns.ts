/** Ids and positions travel in share codes and saved runs, so they never change. */
export const PATTERN_IDS = [
    'classic',
    'waltz',
    'shuffle',
    'poly',
    'gallop',
    '5-4',
    '7-4',
    '5-8',
    '6-8',
    '7-8',
    '9-8',
] as const;

export type PatternId = (typeof PATTERN_IDS)[number];

export interface Pattern {
    meterNum: number;
    meterDen: number;
    /** Where each beat falls, in quarter notes from the start of the bar. */
    beatsPerBar: readonly number[];
    accents: readonly boolean[];
    grouping: readonly number[];
    pro: boolean;
}

/** A free pattern in quarter-note meter. `accented` lists indexes into `beatsPerBar`. */
const groove = (meterNum: number, beatsPerBar: number[], accented: number[]): Pattern => ({
    meterNum,
    meterDen: 4,
    beatsPerBar,
    accents: beatsPerBar.map((_, index) => accented.includes(index)),
    grouping: [meterNum],
    pro: false,
});

/** A Pro pattern: one beat on each count, and an accent on the first of each group. */
const oddMeter = (grouping: number[], meterDen: number): Pattern => {
    const accents = grouping.flatMap((length) => Array.from({ length }, (_, index) => index === 0));
    return {
        meterNum: accents.length,
        meterDen,
        beatsPerBar: accents.map((_, index) => (index * 4) / meterDen),
        accents,
        grouping,
        pro: true,
    };
};

export const PATTERNS: Record<PatternId, Pattern> = {
    classic: groove(4, [0, 1, 2, 3], [0]),
    waltz: groove(3, [0, 1, 2], [0]),
    shuffle: groove(4, [0, 2 / 3, 1, 5 / 3, 8 / 3, 3, 11 / 3], [0, 3]),
    poly: groove(4, [0, 1, 4 / 3, 2, 8 / 3, 3], [0, 2, 4]),
    gallop: groove(4, [0, 0.5, 0.75, 1, 1.5, 1.75, 2, 2.5, 2.75, 3, 3.5, 3.75], [0, 3, 6, 9]),
    '5-4': oddMeter([3, 2], 4),
    '7-4': oddMeter([4, 3], 4),
    '5-8': oddMeter([2, 3], 8),
    '6-8': oddMeter([3, 3], 8),
    '7-8': oddMeter([2, 2, 3], 8),
    '9-8': oddMeter([2, 2, 2, 3], 8),
};

export const quartersPerBar = ({ meterNum, meterDen }: Pattern): number =>
    (meterNum * 4) / meterDen;

/** By the twelfths of a count that have passed. */
const SUBDIVISIONS = { 0: 'beat', 3: 'e', 4: 'trip', 6: 'and', 8: 'let', 9: 'a' } as const;

/** As English-speaking musicians count: "1 e and a", and "1 trip let". */
export type Subdivision = (typeof SUBDIVISIONS)[keyof typeof SUBDIVISIONS];

/** Where a note stands in its meter: the last sixteenth of 4/4 is the "a" of count 4. */
export const placeOf = (
    pattern: Pattern,
    position: number,
): { count: number; subdivision: Subdivision } => {
    const twelfths = Math.round(pattern.beatsPerBar[position] * pattern.meterDen * 3);
    return {
        count: Math.floor(twelfths / 12) + 1,
        subdivision: SUBDIVISIONS[(twelfths % 12) as keyof typeof SUBDIVISIONS],
    };
};
