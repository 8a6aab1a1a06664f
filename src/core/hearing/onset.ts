import { NARROW_PITCHES } from '../audio/narrowClick';
import { amplitudeDb, ONSET_SHARE, peakOf, type Sound } from './recording';

/** Read before an attack: for the filters to settle, and then to show the background. */
const SETTLE_MS = 4;
const BACKGROUND_MS = 9;
const RUMBLE_HERTZ = 200;
const NOTCH_WIDTH_HERTZ = 500;
/** Shares of the peak: what is surely the stroke, what is surely not, and the least once it has been cleaned. */
const LOUD_SHARE = 0.6;
const QUIET_SHARE = 0.04;
const CLEANED_SHARE = 0.05;
const MOST_OVER_CLEANED = 1.6;
const OVER_BACKGROUND = 1.6;
/** An onset may lie this long before its burst. */
const RUN_UP_MS = 1.1;

const withoutPitch = (samples: Float32Array, hertz: number, sampleRate: number): Float32Array => {
    const radius = Math.exp((-Math.PI * NOTCH_WIDTH_HERTZ) / sampleRate);
    const turn = 2 * Math.cos((2 * Math.PI * hertz) / sampleRate);
    const left = new Float32Array(samples.length);
    for (let at = 2; at < samples.length; at++) {
        const notched = samples[at] - turn * samples[at - 1] + samples[at - 2];
        left[at] = notched + radius * (turn * left[at - 1] - radius * left[at - 2]);
    }
    return left;
};

/** Takes out rumble, a drum's ring and what is left of the clicks. It only looks back, so nothing moves earlier. */
const clean = (samples: Float32Array, sampleRate: number): Float32Array => {
    const keep = Math.exp((-2 * Math.PI * RUMBLE_HERTZ) / sampleRate);
    const high = new Float32Array(samples.length);
    for (let at = 1; at < samples.length; at++)
        high[at] = keep * (high[at - 1] + samples[at] - samples[at - 1]);
    return NARROW_PITCHES.reduce<Float32Array>(
        (left, hertz) => withoutPitch(left, hertz, sampleRate),
        high,
    );
};

/** Where the samples part best into a quiet stretch and a loud one, by Akaike's criterion. */
const findBurst = (samples: Float32Array, from: number, quiet: number): number => {
    const total = samples.reduce((sum, sample) => sum + sample * sample, 0);
    const costOf = (energy: number, length: number): number =>
        length * Math.log(quiet * quiet + energy / length);
    let [before, best, leastCost] = [0, from, Infinity];
    for (let at = 1; at < samples.length - 1; at++) {
        before += samples[at - 1] ** 2;
        if (at < from) continue;
        const cost = costOf(before, at) + costOf(total - before, samples.length - at);
        if (cost < leastCost) [best, leastCost] = [at, cost];
    }
    return best;
};

export interface Onset {
    position: number;
    peakDb: number;
    /** From just before it to just after. */
    jumpDb: number;
}

/**
 * Times the stroke that begins between two positions: its first sample above a tenth of its peak. Only the
 * moment before its burst is searched, since an earlier stroke's tail or a click's remains can be that loud too.
 */
export const timeOnset = ({ sampleRate, read }: Sound, from: number, to: number): Onset => {
    const samplesIn = (ms: number): number => Math.round((ms * sampleRate) / 1000);
    const [settle, lead] = [SETTLE_MS, BACKGROUND_MS].map(samplesIn);
    const samples = read(from - lead - settle, to - from + lead + settle);
    const plain = samples.subarray(settle);
    const cleaned = clean(samples, sampleRate).subarray(settle);
    const peakBefore = (at: number, ms: number): number =>
        peakOf(cleaned.subarray(Math.max(0, at - samplesIn(ms)), at));

    // A peak far above the cleaned one is what is left of a click.
    const cleanedPeak = peakOf(cleaned.subarray(lead));
    const peak = Math.min(peakOf(plain.subarray(lead)), MOST_OVER_CLEANED * cleanedPeak);
    const loudFrom = LOUD_SHARE * cleanedPeak;
    const loud = cleaned.findIndex((sample, at) => at >= lead && Math.abs(sample) >= loudFrom);
    const burst = findBurst(cleaned.subarray(0, loud + samplesIn(2)), lead, QUIET_SHARE * peak);

    const start = burst - samplesIn(RUN_UP_MS);
    const least = Math.max(CLEANED_SHARE * peak, OVER_BACKGROUND * peakBefore(start, 3));
    const found = plain
        .subarray(start, loud + 1)
        .findIndex(
            (sample, at) =>
                Math.abs(sample) > ONSET_SHARE * peak && Math.abs(cleaned[start + at]) >= least,
        );
    const onset = found < 0 ? burst : start + found;
    const after = peakOf(plain.subarray(onset, onset + samplesIn(4)));
    return {
        position: from - lead + onset,
        peakDb: amplitudeDb(peak),
        jumpDb: amplitudeDb(after / peakBefore(onset - samplesIn(1), 5)),
    };
};
