import FFT from 'fft.js';

import { NARROW_PITCHES } from '../audio/narrowClick';
import { range } from '../utils/numbers';

/** In Hz. The click's pitches lie in the gap after the third. */
const BANDS = [
    [280, 600],
    [600, 1000],
    [1000, 1450],
    [3550, 4700],
    [4700, 5900],
    [5900, 7200],
    [7200, 8600],
    [8600, 10_200],
    [10_200, 12_400],
    [12_400, 15_000],
] as const;
const FRAME_MS = 5.5;
/** A tone fills this many bins on either side of it. */
const TONE_BINS = 2;

/** One short frame's spectrum, as mean squares. */
export interface BandPowers {
    /** On either side of the click, and between its harmonics. */
    sides: Float32Array;
    /** In the harmonics within or next to each side band. */
    harmonics: Float32Array;
    /** Of all the side bands. */
    total: number;
    /** At the click's pitch. */
    click: number;
}

export interface SideBands {
    count: number;
    frameLength: number;
    /** Frames overlap by half. */
    hop: number;
    hopMs: number;
    powersOf: (frame: Float32Array) => BandPowers;
}

/** A speaker that clips adds harmonics, more at each volume. So they are stepped round, at whichever pitch is loudest. */
export const createSideBands = (sampleRate: number): SideBands => {
    const frameLength = 2 ** Math.round(Math.log2((FRAME_MS * sampleRate) / 1000));
    const fft = new FFT(frameLength);
    const scale = Math.sqrt(16 / 3) / frameLength;
    const taper = new Float32Array(frameLength).map(
        (_, at) => scale * Math.sin((Math.PI * (at + 0.5)) / frameLength) ** 2,
    );
    const tapered = new Float32Array(frameLength);
    const spectrum = new Float32Array(2 * frameLength);

    const toBins = (hertz: number): number => (hertz * frameLength) / sampleRate;
    const binsWithin = (from: number, to: number): number[] =>
        range(frameLength / 2).filter((bin) => bin >= from && bin < to);
    const bands = BANDS.filter(([, top]) => top <= sampleRate / 2).map((edges) =>
        edges.map(toBins),
    );
    const layouts = NARROW_PITCHES.map(toBins).map((pitch) => {
        const isHarmonic = (bin: number): boolean =>
            bin > 1.4 * pitch && Math.abs(bin - pitch * Math.round(bin / pitch)) < TONE_BINS;
        return {
            pitch,
            own: binsWithin(pitch - TONE_BINS, pitch + TONE_BINS),
            bands: bands.map(([from, to]) => {
                const free = binsWithin(from, to).filter((bin) => !isHarmonic(bin));
                const near = binsWithin(from - TONE_BINS, to + TONE_BINS).filter(isHarmonic);
                return { free, near, widening: (to - from) / Math.max(1, free.length) };
            }),
        };
    });

    const powerIn = (bins: readonly number[]): number => {
        let power = 0;
        for (let at = 0; at < bins.length; at++) {
            const re = spectrum[2 * bins[at]];
            const im = spectrum[2 * bins[at] + 1];
            power += re * re + im * im;
        }
        return power;
    };
    const clickBins = [...new Set(layouts.flatMap(({ own }) => own))];
    const loudestLayout = (click: number): (typeof layouts)[number] => {
        let centre = 0;
        for (const bin of clickBins) centre += (bin * powerIn([bin])) / click;
        return layouts.reduce((best, each) =>
            Math.abs(each.pitch - centre) < Math.abs(best.pitch - centre) ? each : best,
        );
    };

    return {
        count: bands.length,
        frameLength,
        hop: frameLength / 2,
        hopMs: (500 * frameLength) / sampleRate,
        powersOf: (frame) => {
            for (let at = 0; at < frameLength; at++) tapered[at] = frame[at] * taper[at];
            fft.realTransform(spectrum, tapered);
            const click = powerIn(clickBins);
            const sides = new Float32Array(bands.length);
            const harmonics = new Float32Array(bands.length);
            let total = 0;
            loudestLayout(click).bands.forEach(({ free, near, widening }, band) => {
                sides[band] = widening * powerIn(free);
                total += sides[band];
                harmonics[band] = powerIn(near);
            });
            return { sides, harmonics, total, click };
        },
    };
};

/** The most power that a click puts into each side band, as a share of the most at its own pitch. */
export const spillOf = (bands: SideBands, samples: Float32Array): Float32Array => {
    const frames = range(Math.floor(samples.length / bands.hop) - 1).map((frame) =>
        bands.powersOf(samples.subarray(frame * bands.hop)),
    );
    const click = Math.max(...frames.map((frame) => frame.click));
    return frames[0].sides.map(
        (_, band) => Math.max(...frames.map(({ sides }) => sides[band])) / click,
    );
};
