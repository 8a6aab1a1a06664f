/** The last few seconds of the stream. Positions count samples from its start. */
export interface Recording {
    sampleRate: number;
    /** A span of time in samples, not rounded. */
    samplesIn: (ms: number) => number;
    length: () => number;
    append: (samples: Float32Array) => void;
    /** A copy, from a whole position. What is forgotten or still to come reads as 0. */
    read: (from: number, length: number) => Float32Array;
}

const KEPT_SECONDS = 3;

export const createRecording = (sampleRate: number): Recording => {
    const ring = new Float32Array(Math.round(KEPT_SECONDS * sampleRate));
    let end = 0;
    return {
        sampleRate,
        samplesIn: (ms) => (ms * sampleRate) / 1000,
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
