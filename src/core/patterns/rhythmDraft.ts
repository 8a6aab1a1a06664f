import { range } from '../utils/numbers';
import { idOfRhythm, type PatternId } from './patterns';
import {
    cellsOf,
    readRhythm,
    subdivisionAt,
    type Meter,
    type Rhythm,
    type Subdivision,
} from './rhythm';
import { METER_LIMITS, meterOf } from './rhythmText';

type Sign = '-' | 'x' | 'X';

/** `bar` is from 0 and `count` from 1, as in a note. */
interface CountPlace {
    bar: number;
    count: number;
}

export interface CellPlace extends CountPlace {
    subdivision: Subdivision;
}

export interface Cell extends CellPlace {
    sign: Sign;
}

/**
 * A rhythm being edited. It keeps what a shorter meter, fewer bars or another split hides, so that
 * stepping past a choice and back loses no note.
 */
export interface RhythmDraft {
    meter: Meter;
    bars: number;
    splits: Partial<Record<string, number>>;
    signs: Partial<Record<string, Sign>>;
}

export const BLANK_DRAFT: RhythmDraft = { meter: meterOf([4], 4), bars: 1, splits: {}, signs: {} };

const FIRST_SPLIT = 2;
const NEXT_SIGNS: Record<Sign, Sign> = { '-': 'x', x: 'X', X: '-' };

const countKey = ({ bar, count }: CountPlace): string => `${bar}:${count}`;
const cellKey = (cell: CellPlace): string => `${countKey(cell)}:${cell.subdivision}`;

export const cellsOfCount = (draft: RhythmDraft, place: CountPlace): Cell[] => {
    const cells = Math.min(
        draft.splits[countKey(place)] ?? FIRST_SPLIT,
        METER_LIMITS[draft.meter.meterDen].cells,
    );
    return range(cells).map((index) => {
        const cell = { ...place, subdivision: subdivisionAt(index, cells) };
        return { ...cell, sign: draft.signs[cellKey(cell)] ?? '-' };
    });
};

export const withSplit = (draft: RhythmDraft, place: CountPlace, cells: number): RhythmDraft => ({
    ...draft,
    splits: { ...draft.splits, [countKey(place)]: cells },
});

/** A rest becomes a note, a note an accent, and an accent a rest. */
export const withNextSign = (draft: RhythmDraft, cell: CellPlace): RhythmDraft => ({
    ...draft,
    signs: { ...draft.signs, [cellKey(cell)]: NEXT_SIGNS[draft.signs[cellKey(cell)] ?? '-'] },
});

export const draftOf = (rhythm: Rhythm): RhythmDraft => ({
    meter: meterOf(rhythm.grouping, rhythm.meterDen),
    bars: rhythm.bars,
    splits: Object.fromEntries(
        cellsOf(rhythm).flatMap((counts, bar) =>
            counts.map(({ length }, index) => [countKey({ bar, count: index + 1 }), length]),
        ),
    ),
    signs: Object.fromEntries(
        rhythm.notes.map((note) => [cellKey(note), note.isAccent ? 'X' : 'x']),
    ),
});

/** As it stands, even with no note in its first bar. */
export const rhythmOfDraft = (draft: RhythmDraft): Rhythm => {
    const signsOf = (place: CountPlace): string =>
        cellsOfCount(draft, place)
            .map(({ sign }) => sign)
            .join('');
    const bars = range(draft.bars).map((bar) =>
        range(draft.meter.meterNum)
            .map((index) => signsOf({ bar, count: index + 1 }))
            .join(','),
    );
    return readRhythm(draft.meter, bars.join('|'));
};

/** Null while its first bar has no note. */
export const idOfDraft = (draft: RhythmDraft): PatternId | null => {
    const rhythm = rhythmOfDraft(draft);
    return rhythm.notes.at(0)?.bar === 0 ? idOfRhythm(rhythm) : null;
};
