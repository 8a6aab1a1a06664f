import { countsOf } from '@/core/patterns/counting';
import type { Pattern } from '@/core/patterns/patterns';
import { quartersPerBar } from '@/core/patterns/rhythm';
import { range } from '@/core/utils/numbers';

/** Room left of the first bar, for the meter and the count-in. */
export const LEAD_WIDTH = 46;
/** Room on each side of a bar for its bar line and its early and late taps. */
export const OVERHANG = 44;
/** Where the line comes to rest, as a share of the width. */
export const PLAYHEAD_SHARE = 0.42;

const END_MARGIN = 8;
/** Any wider, and the notes would pass too fast to read at 240 BPM. */
const WIDEST_SCROLLING_QUARTER = 104;
const SHADOW_HEIGHT = 20;
const TRIPLET_WORD_WIDTH = 17;

/** Where a bar's parts are drawn. Heights are from the top. */
export interface Geometry {
    quarterWidth: number;
    barWidth: number;
    /** How far ahead of beat 1 its bar line stands: half-way from the count before, at most. */
    barLineGap: number;
    /** The least distance between two things that are counted, be they notes or rests. */
    tightestStep: number;
    /** Whether there is room for the syllables between the numbers. */
    hasSyllables: boolean;
    noteWidth: number;
    markRadius: number;
    fontSize: number;
    shadowY: number;
    tapY: number;
    accentTop: number;
    plainTop: number;
    base: number;
    countY: number;
    bracketY: number;
    height: number;
}

const ROWS = {
    short: {
        tapY: 36,
        accentTop: 51,
        plainTop: 66,
        base: 88,
        countY: 105,
        bracketY: 122,
        height: 132,
    },
    tall: {
        tapY: 50,
        accentTop: 74,
        plainTop: 104,
        base: 146,
        countY: 170,
        bracketY: 193,
        height: 212,
    },
};

export const timelineHeight = (isShort: boolean, hasShadow = false): number =>
    ROWS[isShort ? 'short' : 'tall'].height + (hasShadow ? SHADOW_HEIGHT : 0);

interface Room {
    width: number;
    isShort: boolean;
    hasShadow?: boolean;
    isStill?: boolean;
}

/** One whole bar always fits the width. It is the same at every tempo, so a pattern keeps its look. */
export const geometryOf = (
    pattern: Pattern,
    { width, isShort, hasShadow = false, isStill = false }: Room,
): Geometry => {
    const quarters = quartersPerBar(pattern);
    const fitted = (width - LEAD_WIDTH - END_MARGIN) / quarters;
    const quarterWidth = isStill ? fitted : Math.min(fitted, WIDEST_SCROLLING_QUARTER);
    const bars = range(pattern.bars).map((bar) => countsOf(pattern, bar));
    const stepsToNext = bars.flatMap((counts) =>
        counts.map((count, index) => (counts.at(index + 1)?.quarters ?? quarters) - count.quarters),
    );
    const tightestStep = Math.min(...stepsToNext) * quarterWidth;
    const isDense = tightestStep < 24;
    const isCrowded = tightestStep < 12;
    const hasTriplets = bars.flat().some(({ says }) => says === 'trip' || says === 'let');
    const latestCount = Math.max(...bars.flat().map((count) => count.quarters));
    const rows = ROWS[isShort ? 'short' : 'tall'];
    const drop = hasShadow ? SHADOW_HEIGHT : 0;
    return {
        quarterWidth,
        barWidth: quarterWidth * quarters,
        barLineGap: Math.min(14, ((quarters - latestCount) * quarterWidth) / 2),
        tightestStep,
        // A triplet's syllables are words, and the others are letters.
        hasSyllables: !isCrowded && !(hasTriplets && quarterWidth < 3 * TRIPLET_WORD_WIDTH),
        noteWidth: isCrowded ? 5.5 : isDense ? 7 : isShort ? 9 : 12,
        markRadius: isCrowded ? 3.5 : isDense ? 5 : isShort ? 6 : 7.5,
        fontSize: isDense || isShort ? 13 : 16,
        shadowY: rows.tapY,
        tapY: rows.tapY + drop,
        accentTop: rows.accentTop + drop,
        plainTop: rows.plainTop + drop,
        base: rows.base + drop,
        countY: rows.countY + drop,
        bracketY: rows.bracketY + drop,
        height: timelineHeight(isShort, hasShadow),
    };
};

/** How far into the bar's own drawing a moment stands. */
export const xInBar = ({ quarterWidth }: Geometry, quarters: number): number =>
    OVERHANG + quarters * quarterWidth;
