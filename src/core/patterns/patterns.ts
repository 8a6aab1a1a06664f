import { isOddMeter, readRhythm, type Meter, type Rhythm } from './rhythm';
import { meterOf, parseRhythm, writeRhythm, type RhythmText } from './rhythmText';

/** In the picker's order. */
export const PATTERN_GROUPS = ['grooves', 'subdivisions', 'dance', 'oddMeters', 'own'] as const;
export type PatternGroup = (typeof PATTERN_GROUPS)[number];

export interface Pattern extends Rhythm {
    group: PatternGroup;
    pro: boolean;
    /** Whether the default click marks each pulse that has no note with a quiet tick. */
    hasPulseTick: boolean;
}

const groove = (meterNum: number, cells: string): Pattern => ({
    ...readRhythm(meterOf([meterNum], 4), cells),
    group: 'grooves',
    pro: false,
    hasPulseTick: false,
});

/** One note on each count, and an accent on the first of each group. */
const oddMeter = (grouping: number[], meterDen: Meter['meterDen']): Pattern => {
    const counts = grouping.flatMap((length) => [...'X'.padEnd(length, 'x')]);
    return {
        ...readRhythm(meterOf(grouping, meterDen), counts.join(',')),
        group: 'oddMeters',
        pro: true,
        hasPulseTick: false,
    };
};

const everyday = (group: PatternGroup, cells: string): Pattern => ({
    ...groove(4, cells),
    group,
    hasPulseTick: true,
});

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
    eighths: everyday('subdivisions', 'Xx,Xx,Xx,Xx'),
    offbeats: everyday('subdivisions', '-x,-x,-x,-x'),
    triplets: everyday('subdivisions', 'Xxx,Xxx,Xxx,Xxx'),
    sixteenths: everyday('subdivisions', 'Xxxx,Xxxx,Xxxx,Xxxx'),
    swing: everyday('subdivisions', 'x,X-x,x,X-x'),
    tresillo: everyday('dance', 'X,-x,-,x'),
    clave: everyday('dance', 'X,-x,-,x|-,x,x,-'),
    bossa: everyday('dance', 'X,-x,-,x|-,x,-x,-'),
    salsa: everyday('dance', 'X,x,x,-'),
    'cha-cha': everyday('dance', 'X,x,x,xx'),
} satisfies Record<string, Pattern>;

export type BuiltInId = keyof typeof PATTERNS;

/** A player's own rhythm has its text as its id, so whatever names it needs nothing else. */
export type PatternId = BuiltInId | RhythmText;

/** Of the built-in patterns. */
export const PATTERN_IDS = Object.keys(PATTERNS) as readonly BuiltInId[];

export const isBuiltIn = (id: string): id is BuiltInId => Object.hasOwn(PATTERNS, id);

const BUILT_IN_BY_TEXT = new Map(PATTERN_IDS.map((id) => [writeRhythm(PATTERNS[id]), id]));

/** A rhythm with a built-in pattern's meter, notes and accents is that pattern. */
export const idOfRhythm = (rhythm: Rhythm): PatternId => {
    const text = writeRhythm(rhythm);
    return BUILT_IN_BY_TEXT.get(text) ?? text;
};

// A text is read once, since every note of a schedule and every stored run asks for its pattern.
const ownPatterns = new Map<string, Pattern>();

/** The id in its one spelling, or null where the text names no pattern. */
export const readPatternId = (text: string): PatternId | null => {
    if (isBuiltIn(text) || ownPatterns.has(text)) return text as PatternId;
    const rhythm = parseRhythm(text);
    return rhythm && idOfRhythm(rhythm);
};

const ownPattern = (text: RhythmText): Pattern => {
    const rhythm = parseRhythm(text);
    if (!rhythm) throw new Error(`Not a rhythm: ${text}`);
    const pro = isOddMeter(rhythm);
    const pattern: Pattern = { ...rhythm, group: 'own', pro, hasPulseTick: true };
    if (idOfRhythm(rhythm) === text) ownPatterns.set(text, pattern);
    return pattern;
};

/** The one way from a setup, a run or a step to its notes. */
export const patternOf = ({ patternId }: { patternId: PatternId }): Pattern =>
    isBuiltIn(patternId)
        ? PATTERNS[patternId]
        : (ownPatterns.get(patternId) ?? ownPattern(patternId));
