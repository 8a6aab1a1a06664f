import { patternOf } from '../patterns/patterns';
import { notesBeforeBar } from '../patterns/rhythm';
import type { RunSetup } from '../schedule/setup';
import { PHRASE_BARS } from '../schedule/clickOptions';
import { range, scatter, sum } from '../utils/numbers';
import type { BeatSchedule } from '../schedule/schedule';
import { lineThrough } from './gaps';
import { beatTimesOf, type MeantTap } from './pacedTaps';
import type { Reading } from './reading';

/** How the player kept time in the silent bars. */
export interface InnerClock {
    heldBpm: number;
    /** The standard error of that. Null where the taps cannot give one. */
    heldErrorBpm: number | null;
    /** The spread about a line through each stretch's taps, so that a tempo of one's own is not counted. */
    aloneSpreadMs: number | null;
    pacedSpreadMs: number | null;
}

const TENTHS_FROM_NOTES = 6;

/** A gap of a few notes cannot give a tempo to 0.1 BPM. */
export const heldTempoDecimals = (setup: RunSetup): number => {
    const notesBefore = (bar: number): number => notesBeforeBar(patternOf(setup), bar);
    const gapNotes = notesBefore(PHRASE_BARS) - notesBefore(PHRASE_BARS - (setup.silentBars ?? 0));
    return gapNotes >= TENTHS_FROM_NOTES ? 1 : 0;
};

const spreadAboutLines = (stretches: readonly MeantTap[][]): number | null => {
    const missesMs = stretches
        .filter((taps) => taps.length > 2)
        .map((taps) => {
            const line = lineThrough(taps);
            return taps.map(({ timeMs, offsetMs }) => offsetMs - line.at(timeMs - offsetMs));
        });
    const freedom = sum(missesMs.map(({ length }) => length - 2));
    return freedom > 0 ? Math.sqrt(sum(missesMs.map(scatter)) / freedom) : null;
};

/** Null where no gap was tapped through. */
export const innerClockOf = (
    { setup, notes, bars }: BeatSchedule,
    { gaps, paced }: Reading,
): InnerClock | null => {
    const tapped = gaps.flatMap(({ taps, line }) =>
        line ? [{ taps, slope: line.slope, weight: scatter(beatTimesOf(taps)) }] : [],
    );
    if (tapped.length === 0) return null;
    const totalWeight = sum(tapped.map(({ weight }) => weight));
    const slope = sum(tapped.map((gap) => gap.slope * gap.weight)) / totalWeight;
    const aloneSpreadMs = spreadAboutLines(tapped.map(({ taps }) => taps));
    const stretches = range(Math.ceil(bars / PHRASE_BARS)).map((phrase) =>
        paced.filter(({ beat }) => Math.floor(notes[beat].bar / PHRASE_BARS) === phrase),
    );
    return {
        heldBpm: setup.bpm / (1 + slope),
        heldErrorBpm:
            aloneSpreadMs === null ? null : (setup.bpm * aloneSpreadMs) / Math.sqrt(totalWeight),
        aloneSpreadMs,
        pacedSpreadMs: spreadAboutLines(stretches),
    };
};
