import { range } from '../utils/numbers';
import { createDrift, type Drift } from './drift';
import type { Recording, Sound } from './recording';
import { readTone, toneStep, type Tone } from './tone';
import { fitTone, likeness, matchAt, type ToneFit } from './toneFit';
import { CLEAN_LIKENESS } from './trackSearch';
import { SHAPE_MS, type DueClick } from './voicePrint';

/** How far from where it is due a click is fitted, and how far it is looked for when it is not there. */
const REACH_MS = 4;
const SLIP_REACH_MS = 25;
/** A click further than this from where it is due has not drifted: the sound has slipped. */
const SLIP_MS = 1.5;
const LEAST_ERROR_MS = 0.05;
const SEARCH_ERROR_MS = 1;
/** In standard errors of the gain: a click that is there, and one that could not have been overlooked. */
const THERE_FROM = 4;
const MISSED_FROM = 12;
/** In a row: clicks that are plainly not there, and clicks that strokes hide. */
const MOST_MISSING = 3;
const MOST_HIDDEN = 24;
/** Kept for taking out: those whose echoes last, and those heard while the track was looked for. */
const CLICKS_RINGING = 16;

/** A click as it was heard: its print lies at `position`, which falls between samples. */
interface Sounded {
    samples: Float32Array;
    position: number;
    gain: number;
}

export interface ClickTracker {
    drift: Drift;
    /** Against the sound check's. */
    volume: () => number;
    /** Fits the clicks that have arrived whole. False once they are no longer where they are due. */
    advance: () => boolean;
    /** The recording up to now, with the clicks taken out. */
    withoutClicks: () => Sound;
}

const without = (recording: Recording, sounded: readonly Sounded[]): Sound => ({
    sampleRate: recording.sampleRate,
    read: (from, length) => {
        const left = recording.read(from, length);
        for (const { samples, position, gain } of sounded) {
            const whole = Math.floor(position);
            const late = gain * (position - whole);
            const end = Math.min(length, whole + samples.length - from);
            for (let at = Math.max(0, whole + 1 - from); at < end; at++) {
                const own = at + from - whole;
                left[at] -= (gain - late) * samples[own] + late * samples[own - 1];
            }
        }
        return left;
    },
});

/** Follows a track that has been found, click by click. */
export const createClickTracker = (
    recording: Recording,
    clicks: readonly DueClick[],
    firstZero: number,
    firstVolume: number,
): ClickTracker => {
    const { samplesIn, sampleRate } = recording;
    const step = toneStep(sampleRate);
    const pointsIn = (ms: number): number => Math.round(samplesIn(ms) / step);
    const drift = createDrift(clicks[0].start, firstZero, samplesIn(SEARCH_ERROR_MS));
    const ringing: Sounded[] = [];
    const rest = without(recording, ringing);
    let volume = firstVolume;
    let next = 0;
    let due = drift.at(clicks[0].start);
    let missing = 0;
    let hidden = 0;

    const placeOf = ({ start }: DueClick): number => Math.round(due.zero + start);
    const toneAround = (click: DueClick, reach: number): Tone => {
        const from = placeOf(click) - reach * step;
        const arrived = Math.floor((recording.length() - from) / step) - 1;
        const points = Math.min(arrived, click.print.shape.re.length + 2 * reach);
        return readTone(rest, click.print.hertz, from, Math.max(1, points));
    };
    const fit = (click: DueClick, reach: number): ToneFit =>
        fitTone(toneAround(click, reach), click.print.shape, reach);

    /** The swell places a click to within a cycle, and the phase within that. */
    const asSounded = (click: DueClick, { phase, gain }: ToneFit, reach: number): Sounded => {
        const { samples, hertz } = click.print;
        const cycle = sampleRate / hertz;
        const cycles = -phase / (2 * Math.PI) - (reach * step) / cycle;
        return { samples, gain, position: placeOf(click) + cycle * (cycles - Math.round(cycles)) };
    };

    const hasSlipped = (click: DueClick): boolean => {
        const reach = pointsIn(SLIP_REACH_MS);
        const heard = toneAround(click, reach);
        const likenesses = range(2 * reach).map((lag) =>
            likeness(matchAt(heard, click.print.shape, lag)),
        );
        const best = Math.max(...likenesses);
        return (
            best > CLEAN_LIKENESS && Math.abs(likenesses.indexOf(best) - reach) > pointsIn(SLIP_MS)
        );
    };

    const follow = (click: DueClick): void => {
        const reach = pointsIn(REACH_MS);
        const fitted = fit(click, reach);
        const { lag, lagError, gain, gainError } = fitted;
        const zero = placeOf(click) + (lag - reach) * step - click.start;
        const error = Math.hypot(lagError * step, samplesIn(LEAST_ERROR_MS));
        const surprise = Math.abs(zero - due.zero);
        const isThere = gain > THERE_FROM * gainError && error < samplesIn(REACH_MS);
        if (isThere && surprise < samplesIn(SLIP_MS) + 2 * due.error) {
            // A click that disagrees with the rest was most likely bent by a stroke.
            drift.add(click.start, zero, Math.hypot(error, Math.max(0, surprise - 2 * due.error)));
            volume += (gain / click.gain - volume) / 2;
            missing = hidden = 0;
        } else if (volume * click.gain > MISSED_FROM * gainError || hasSlipped(click)) missing++;
        else hidden++;
        if (ringing.push(asSounded(click, fitted, reach)) > CLICKS_RINGING) ringing.shift();
    };

    return {
        drift,
        volume: () => volume,
        advance: () => {
            const wait = samplesIn(SHAPE_MS + SLIP_REACH_MS);
            while (next < clicks.length && placeOf(clicks[next]) + wait <= recording.length()) {
                follow(clicks[next++]);
                if (next < clicks.length) due = drift.at(clicks[next].start);
            }
            return missing < MOST_MISSING && hidden < MOST_HIDDEN;
        },
        withoutClicks: () => {
            const unfitted = clicks
                .slice(next, next + 2)
                .filter((click) => placeOf(click) < recording.length())
                .map((click) => asSounded(click, fit(click, 0), 0));
            return without(recording, [...ringing, ...unfitted]);
        },
    };
};
