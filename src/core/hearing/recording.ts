/** Positions count samples. */
export interface Sound {
    sampleRate: number;
    /** A copy, from a whole position. What is forgotten or still to come reads as 0. */
    read: (from: number, length: number) => Float32Array;
}

/** The last few seconds of the stream. */
export interface Recording extends Sound {
    /** A span of time in samples, not rounded. */
    samplesIn: (ms: number) => number;
    msIn: (samples: number) => number;
    length: () => number;
    append: (samples: Float32Array) => void;
}

export const createRecording = (sampleRate: number, keptSamples: number): Recording => {
    const ring = new Float32Array(keptSamples);
    let end = 0;
    return {
        sampleRate,
        samplesIn: (ms) => (ms * sampleRate) / 1000,
        msIn: (samples) => (samples * 1000) / sampleRate,
        length: () => end,
        append: (samples) => {
            const at = end % ring.length;
            ring.set(samples.subarray(0, ring.length - at), at);
            if (at + samples.length > ring.length) ring.set(samples.subarray(ring.length - at));
            end += samples.length;
        },
        read: (from, length) => {
            const copy = new Float32Array(length);
            const last = Math.min(from + length, end);
            for (let next = Math.max(from, end - ring.length, 0); next < last;) {
                const at = next % ring.length;
                const piece = ring.subarray(at, at + last - next);
                copy.set(piece, next - from);
                next += piece.length;
            }
            return copy;
        },
    };
};

export const peakOf = (samples: Float32Array): number => {
    let peak = 0;
    for (let at = 0; at < samples.length; at++) {
        const sample = samples[at];
        if (sample > peak) peak = sample;
        else if (-sample > peak) peak = -sample;
    }
    return peak;
};

export const amplitudeDb = (amplitude: number): number => 20 * Math.log10(amplitude);

/** A sound's time, click or stroke, is its first sample above this share of its peak. */
export const ONSET_SHARE = 0.1;

export const onsetOf = (sound: Float32Array): number => {
    const threshold = ONSET_SHARE * peakOf(sound);
    return sound.findIndex((sample) => Math.abs(sample) > threshold);
};
