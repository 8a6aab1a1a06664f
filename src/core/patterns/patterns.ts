import { readRhythm, type Meter, type Rhythm } from './rhythm';

export interface Pattern extends Rhythm {
    pro: boolean;
}

const groove = (meterNum: number, cells: string): Pattern => ({
    ...readRhythm({ meterNum, meterDen: 4, grouping: [meterNum] }, cells),
    pro: false,
});

/** One note on each count, and an accent on the first of each group. */
const oddMeter = (grouping: number[], meterDen: Meter['meterDen']): Pattern => {
    const counts = grouping.flatMap((length) => [...'X'.padEnd(length, 'x')]);
    return {
        ...readRhythm({ meterNum: counts.length, meterDen, grouping }, counts.join(',')),
        pro: true,
    };
};

/** Ids and notes travel in share codes and saved runs, so they never change. */
const PATTERNS = {
    classic: groove(4, 'X,x,x,x'),
    waltz: groove(3, 'X,x,x'),
    shuffle: groove(4, 'X-x,x-X,--x,x-x'),
    poly: groove(4, 'X,xX-,x-X,x'),
    gallop: groove(4, 'X-xx,X-xx,X-xx,X-xx'),
    '5-4': oddMeter([3, 2], 4),
    '7-4': oddMeter([4, 3], 4),
    '5-8': oddMeter([2, 3], 8),
    '6-8': oddMeter([3, 3], 8),
    '7-8': oddMeter([2, 2, 3], 8),
    '9-8': oddMeter([2, 2, 2, 3], 8),
} satisfies Record<string, Pattern>;

export type PatternId = keyof typeof PATTERNS;

export const PATTERN_IDS = Object.keys(PATTERNS) as readonly PatternId[];

/** The one way from a setup, a run or a step to its notes. */
export const patternOf = ({ patternId }: { patternId: PatternId }): Pattern => PATTERNS[patternId];
