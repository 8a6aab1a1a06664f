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
    /** Whether the gaps held enough taps for a figure to 0.1 BPM. */
    hasTenths: boolean;
    /** The spread about a line through each stretch's taps, so that a tempo of one's own is not counted. */
    aloneSpreadMs: number | null;
    pacedSpreadMs: number | null;
}

const FINE_FROM_TAPS = 6;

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
        hasTenths: tapped.some(({ taps }) => taps.length >= FINE_FROM_TAPS),
        aloneSpreadMs,
        pacedSpreadMs: spreadAboutLines(stretches),
    };
};
