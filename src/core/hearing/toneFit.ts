import { clamp } from '../utils/numbers';
import type { Tone } from './tone';

/** A shape laid on a heard tone, scaled and turned by the complex gain that fits best. */
export interface Match {
    re: number;
    im: number;
    /** Weighted sums of squares: of the shape, and of what was heard under it. */
    shapeEnergy: number;
    heardEnergy: number;
}

export const matchAt = (heard: Tone, shape: Tone, lag: number, weights?: Float32Array): Match => {
    const { re: heardRe, im: heardIm } = heard;
    const { re: shapeRe, im: shapeIm } = shape;
    const points = Math.min(shapeRe.length, heardRe.length - lag);
    let re = 0;
    let im = 0;
    let shapeEnergy = Number.MIN_VALUE;
    let heardEnergy = Number.MIN_VALUE;
    for (let point = 0, at = lag; point < points; point++, at++) {
        const weight = weights ? weights[at] : 1;
        const a = heardRe[at];
        const b = heardIm[at];
        const c = shapeRe[point];
        const d = shapeIm[point];
        re += weight * (a * c + b * d);
        im += weight * (b * c - a * d);
        shapeEnergy += weight * (c * c + d * d);
        heardEnergy += weight * (a * a + b * b);
    }
    return { re: re / shapeEnergy, im: im / shapeEnergy, shapeEnergy, heardEnergy };
};

export const gainOf = ({ re, im }: Match): number => Math.hypot(re, im);
const explained = (match: Match): number => gainOf(match) ** 2 * match.shapeEnergy;
/** The share of what was heard that the shape explains. */
export const likeness = (match: Match): number => explained(match) / match.heardEnergy;

const SMOOTHING_POINTS = 3;
/** No point is trusted to better than this share of the shape's power, since rooms and speakers change. */
const LEAST_MISFIT = 0.003;

/** Each point weighs less the more is left around it, so a stroke on top of a click hardly moves the fit. */
const weightsAfter = (heard: Tone, shape: Tone, lag: number, match: Match): Float32Array => {
    const left = heard.re.map((re, at) => {
        const c = shape.re[at - lag] ?? 0;
        const d = shape.im[at - lag] ?? 0;
        const im = heard.im[at];
        return (re - match.re * c + match.im * d) ** 2 + (im - match.re * d - match.im * c) ** 2;
    });
    const least = 1e-14 + (LEAST_MISFIT * explained(matchAt(heard, shape, lag))) / shape.re.length;
    return left.map((_, at) => {
        const from = Math.max(0, at - SMOOTHING_POINTS);
        const to = Math.min(left.length, at + SMOOTHING_POINTS + 1);
        let total = 0;
        for (let near = from; near < to; near++) total += left[near];
        return 1 / (least + total / (to - from));
    });
};

export interface ToneFit {
    /** In points from the start of what was heard, with its standard error. */
    lag: number;
    lagError: number;
    gain: number;
    gainError: number;
    phase: number;
}

/** Neighbouring points share their noise, so this many count as one. */
const POINTS_PER_SAMPLE = 3;

/** Where the shape lies in what was heard, within `reach` points of the lag `reach`. */
export const fitTone = (heard: Tone, shape: Tone, reach: number): ToneFit => {
    let lag = reach;
    let match = matchAt(heard, shape, lag);
    let scores: number[] = [];
    for (let pass = 0; pass < 2; pass++) {
        const weights = weightsAfter(heard, shape, lag, match);
        const matches = Array.from({ length: 2 * reach + 1 }, (_, each) =>
            matchAt(heard, shape, each, weights),
        );
        scores = matches.map((each) => explained(each) / POINTS_PER_SAMPLE);
        lag = scores.indexOf(Math.max(...scores));
        match = matches[lag];
    }
    const bend = 2 * scores[lag] - scores[lag - 1] - scores[lag + 1];
    const isPeak = bend > 0;
    return {
        lag:
            lag + (isPeak ? clamp((scores[lag + 1] - scores[lag - 1]) / (2 * bend), -0.5, 0.5) : 0),
        lagError: isPeak ? 1 / Math.sqrt(bend) : Infinity,
        gain: gainOf(match),
        gainError: Math.sqrt(POINTS_PER_SAMPLE / match.shapeEnergy),
        phase: Math.atan2(match.im, match.re),
    };
};
