import FFT from 'fft.js';

/** In Hz. The click's pitches lie in the gap after the second. */
const BANDS = [
    [280, 700],
    [700, 1400],
    [3600, 4400],
    [4400, 5200],
    [5200, 6100],
    [6100, 7000],
    [7000, 8000],
    [8000, 9200],
    [9200, 10_600],
    [10_600, 12_500],
    [12_500, 15_000],
] as const;
const FRAME_MS = 5.5;

/** The spectrum on either side of the click, in short frames that overlap by half. */
export interface SideBands {
    count: number;
    frameLength: number;
    hop: number;
    /** Each band's mean square. */
    powersOf: (frame: Float32Array) => Float32Array;
}

export const createSideBands = (sampleRate: number): SideBands => {
    const frameLength = 2 ** Math.round(Math.log2((FRAME_MS * sampleRate) / 1000));
    const fft = new FFT(frameLength);
    const scale = Math.sqrt(16 / 3) / frameLength;
    const taper = new Float32Array(frameLength).map(
        (_, at) => scale * Math.sin((Math.PI * (at + 0.5)) / frameLength) ** 2,
    );
    const tapered = new Float32Array(frameLength);
    const spectrum = new Float32Array(2 * frameLength);
    const bins = BANDS.filter(([, top]) => top <= sampleRate / 2).map((edges) =>
        edges.map((hertz) => Math.ceil((hertz * frameLength) / sampleRate)),
    );
    return {
        count: bins.length,
        frameLength,
        hop: frameLength / 2,
        powersOf: (frame) => {
            for (let at = 0; at < frameLength; at++) tapered[at] = frame[at] * taper[at];
            fft.realTransform(spectrum, tapered);
            const powers = new Float32Array(bins.length);
            for (let band = 0; band < bins.length; band++) {
                let power = 0;
                for (let at = 2 * bins[band][0], end = 2 * bins[band][1]; at < end; at++)
                    power += spectrum[at] * spectrum[at];
                powers[band] = power;
            }
            return powers;
        },
    };
};

/** The most that each band holds in any frame of a sound. */
export const loudestPowers = (bands: SideBands, samples: Float32Array): Float32Array => {
    let loudest = new Float32Array(bands.count);
    for (let at = 0; at + bands.frameLength <= samples.length; at += bands.hop) {
        const powers = bands.powersOf(samples.subarray(at));
        loudest = loudest.map((power, band) => Math.max(power, powers[band]));
    }
    return loudest;
};
