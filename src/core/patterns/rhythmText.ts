import { range, sum } from '../utils/numbers';
import { cellsOf, readRhythm, type Meter, type Rhythm } from './rhythm';

/** A rhythm written out, such as `4/4:X,-x,-,x|-,x,x,-`. See docs/share-codes.md. */
export type RhythmText = `${string}:${string}`;

export const RHYTHM_BAR_LIMITS = { min: 1, max: 4 };

/** By the meter's lower number: how many counts a bar has, and into how many cells a count is split. */
export const METER_LIMITS = {
    4: { min: 2, max: 7, cells: 4 },
    8: { min: 3, max: 12, cells: 2 },
} as const;

/** Nothing valid is longer, so a long text is refused before it is looked at. */
const MAX_TEXT_LENGTH = 200;

const TEXT_FORM = /^(\d\/4|[23](?:\+[23])*\/8):([xX,|-]+)$/;

/** "4/4" or "7/8". */
export const signatureText = ({ meterNum, meterDen }: Meter): string => `${meterNum}/${meterDen}`;

/** Eighths come with their groups: "2+2+3/8". */
export const meterText = (meter: Meter): string =>
    meter.meterDen === 8 ? `${meter.grouping.join('+')}/8` : signatureText(meter);

export const meterOf = (grouping: readonly number[], meterDen: Meter['meterDen']): Meter => ({
    meterNum: sum(grouping),
    meterDen,
    grouping,
});

/** Every way to make up a number of eighths from groups of 2 and 3, the commonest first. */
export const groupingsOf = (eighths: number): number[][] => {
    if (eighths <= 0) return eighths === 0 ? [[]] : [];
    return (eighths % 3 === 0 ? [3, 2] : [2, 3]).flatMap((first) =>
        groupingsOf(eighths - first).map((rest) => [first, ...rest]),
    );
};

/** Every meter that a rhythm can have, each in its commonest grouping. */
export const METERS: readonly Meter[] = ([4, 8] as const).flatMap((meterDen) =>
    range(METER_LIMITS[meterDen].max + 1)
        .slice(METER_LIMITS[meterDen].min)
        .map((counts) => meterOf(meterDen === 8 ? groupingsOf(counts)[0] : [counts], meterDen)),
);

/** Null where the text is malformed or past a limit. */
export const parseRhythm = (text: string): Rhythm | null => {
    const parts = text.length <= MAX_TEXT_LENGTH && TEXT_FORM.exec(text);
    if (!parts) return null;
    const [groups, lower] = parts[1].split('/');
    const meter = meterOf(groups.split('+').map(Number), lower === '8' ? 8 : 4);
    const limits = METER_LIMITS[meter.meterDen];
    const bars = parts[2].split('|').map((bar) => bar.split(','));
    const isValid =
        meter.meterNum >= limits.min &&
        meter.meterNum <= limits.max &&
        bars.length <= RHYTHM_BAR_LIMITS.max &&
        bars.every((counts) => counts.length === meter.meterNum) &&
        bars.flat().every(({ length }) => length >= 1 && length <= limits.cells) &&
        /x/i.test(bars[0].join());
    return isValid ? readRhythm(meter, parts[2]) : null;
};

/** Its one spelling: each count in its fewest cells, and repeated bars once. */
export const writeRhythm = (rhythm: Rhythm): RhythmText => {
    const bars = cellsOf(rhythm).map((counts) => counts.join(','));
    const period = range(bars.length + 1).find(
        (length) =>
            bars.length % length === 0 && bars.every((bar, index) => bar === bars[index % length]),
    );
    return `${meterText(rhythm)}:${bars.slice(0, period).join('|')}`;
};
