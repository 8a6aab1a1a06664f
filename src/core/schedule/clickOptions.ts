import isEqual from 'fast-deep-equal';

import type { Accent } from '../audio/clickSounds';
import { range } from '../utils/numbers';
import { patternOf, type Pattern } from '../patterns/patterns';
import { groupStartsOf, notesInBar } from '../patterns/rhythm';
import { setupOf, type RunSetup } from './setup';

/** From the most help to the least. */
export const CLICK_ON_CHOICES = ['note', 'pulse', 'backbeat', 'bar'] as const;
export type ClickOn = (typeof CLICK_ON_CHOICES)[number];

export const SILENT_BAR_CHOICES = [0, 1, 2, 3] as const;
export type SilentBars = (typeof SILENT_BAR_CHOICES)[number];

/** Silent bars come at the end of every this many. */
export const PHRASE_BARS = 4;

export interface BarClick {
    /** From the start of the bar. */
    quarters: number;
    accent: Extract<Accent, 'strong' | 'plain' | 'tick'>;
}

export const canClickOn = ({ meterNum, meterDen }: Pattern, clickOn: ClickOn): boolean =>
    clickOn !== 'backbeat' || (meterNum === 4 && meterDen === 4);

const clickAt = (quarters: number, isAccent: boolean): BarClick => ({
    quarters,
    accent: isAccent ? 'strong' : 'plain',
});

/** Each quarter note in x/4, whether or not a note falls there, and each group's first note in x/8. */
const pulseOf = (pattern: Pattern): BarClick[] => {
    const { meterNum, meterDen } = pattern;
    const groupStarts = groupStartsOf(pattern);
    return meterDen === 4
        ? range(meterNum).map((quarters) => clickAt(quarters, groupStarts.includes(quarters)))
        : groupStarts.map((eighths) => clickAt(eighths / 2, eighths === 0));
};

/** Without the ticks, offbeats would sound like beats. */
const notesAndTicks = (pattern: Pattern, bar: number): BarClick[] => {
    const notes = notesInBar(pattern, bar).map((note) => clickAt(note.quarters, note.isAccent));
    const ticks = (pattern.hasPulseTick ? pulseOf(pattern) : [])
        .filter(({ quarters }) => !notes.some((note) => note.quarters === quarters))
        .map(({ quarters }): BarClick => ({ quarters, accent: 'tick' }));
    return [...notes, ...ticks].sort((a, b) => a.quarters - b.quarters);
};

/** What sounds in a bar that is not silent. */
export const barClicks = (pattern: Pattern, bar: number, clickOn: ClickOn = 'note'): BarClick[] => {
    switch (clickOn) {
        case 'note':
            return notesAndTicks(pattern, bar);
        case 'pulse':
            return pulseOf(pattern);
        case 'backbeat':
            return [1, 3].map((quarters) => clickAt(quarters, false));
        case 'bar':
            return [clickAt(0, true)];
    }
};

export const isSilentBar = ({ silentBars }: RunSetup, bar: number): boolean =>
    bar % PHRASE_BARS >= PHRASE_BARS - (silentBars ?? 0);

/** A stretch of silent bars, counted from 0. */
export interface Gap {
    firstBar: number;
    /** The bar on which the click returns. */
    endBar: number;
}

export const gapsOf = ({ bars, silentBars }: RunSetup): Gap[] =>
    range(silentBars ? Math.ceil(bars / PHRASE_BARS) : 0)
        .map((phrase) => ({
            firstBar: (phrase + 1) * PHRASE_BARS - (silentBars ?? 0),
            endBar: Math.min(bars, (phrase + 1) * PHRASE_BARS),
        }))
        .filter(({ firstBar }) => firstBar < bars);

/**
 * The setup as it sounds, which is how it is played, saved and shared. An option that changes nothing
 * is left out, and 2 and 4 become the pulse where the meter has none.
 */
export const asSounded = (setup: RunSetup): RunSetup => {
    const pattern = patternOf(setup);
    const clickOn = canClickOn(pattern, setup.clickOn ?? 'note') ? setup.clickOn : 'pulse';
    const isEveryNote = range(Math.min(pattern.bars, setup.bars)).every((bar) =>
        isEqual(barClicks(pattern, bar, clickOn), barClicks(pattern, bar)),
    );
    return setupOf({
        ...setup,
        clickOn: isEveryNote ? undefined : clickOn,
        silentBars: gapsOf(setup).length > 0 ? setup.silentBars : undefined,
    });
};

/** The fields of a setup that say so. */
export const clickOptions = (
    clickOn: ClickOn,
    silentBars: SilentBars,
): Pick<RunSetup, 'clickOn' | 'silentBars'> => ({
    clickOn: clickOn === 'note' ? undefined : clickOn,
    silentBars: silentBars === 0 ? undefined : silentBars,
});
