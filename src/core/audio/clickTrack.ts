import { onsetOf } from '../hearing/recording';
import { synthesiseClick, type Accent, type Click, type ClickSound } from './clickSounds';

export interface TrackSpec {
    /** In ms from the start of the track. */
    clicks: readonly Click[];
    lengthMs: number;
    sound: ClickSound;
    sampleRate: number;
}

/** Part of a WAV file. Equal parts are the same object, so a long track holds little memory. */
export type TrackPiece = Uint8Array<ArrayBuffer>;

const BYTES_PER_SAMPLE = 2;
/** About −78 dBFS: unheard, yet it keeps Bluetooth links and amplifiers from dozing off. */
const HISS_PEAK = 4;
const HISS_BLOCK_SAMPLES = 16_384;

const wavHeader = (samples: number, sampleRate: number): TrackPiece => {
    const header = new Uint8Array(44);
    header.set(
        Array.from('RIFF....WAVEfmt ....................data', (letter) => letter.charCodeAt(0)),
    );
    const view = new DataView(header.buffer);
    view.setUint32(4, 36 + samples * BYTES_PER_SAMPLE, true);
    view.setUint32(16, 16, true); // size of the format chunk
    view.setUint16(20, 1, true); // linear PCM
    view.setUint16(22, 1, true); // mono
    view.setUint32(24, sampleRate, true);
    view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
    view.setUint16(32, BYTES_PER_SAMPLE, true);
    view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
    view.setUint32(40, samples * BYTES_PER_SAMPLE, true);
    return header;
};

type Samples = Int16Array<ArrayBuffer>;

/** Sounds that overlap, and so have to be mixed. */
interface Cluster {
    firstSample: number;
    length: number;
    parts: { accent: Accent; delay: number }[];
}

const FULL_SCALE = 32_767;

/** Turned down as a whole where the sum would clip. */
const mix = ({ length, parts }: Cluster, soundOf: (accent: Accent) => Samples): Samples => {
    if (parts.length === 1) return soundOf(parts[0].accent);
    const sums = new Int32Array(length);
    for (const { accent, delay } of parts)
        soundOf(accent).forEach((sample, at) => (sums[delay + at] += sample));
    const peak = sums.reduce((most, sample) => Math.max(most, Math.abs(sample)), FULL_SCALE);
    return Int16Array.from(sums, (sample) => (sample * FULL_SCALE) / peak);
};

/** A mono 16-bit WAV file with each click on its exact sample, as the pieces to write in order. */
export const renderTrack = ({ clicks, lengthMs, sound, sampleRate }: TrackSpec): TrackPiece[] => {
    const toSample = (timeMs: number): number => Math.round((timeMs * sampleRate) / 1000);
    const hiss = new Int16Array(HISS_BLOCK_SAMPLES).map(() =>
        Math.round((Math.random() * 2 - 1) * HISS_PEAK),
    );
    const pieces = [wavHeader(toSample(lengthMs), sampleRate)];
    const shared = new Map<string | number, TrackPiece>();
    let written = 0;

    const write = (key: string | number, make: () => Samples): void => {
        const piece = shared.get(key) ?? new Uint8Array(make().buffer);
        shared.set(key, piece);
        pieces.push(piece);
        written += piece.length / BYTES_PER_SAMPLE;
    };
    const fillUntil = (sample: number): void => {
        while (written < sample) {
            const length = Math.min(sample - written, hiss.length);
            write(length, () => hiss.slice(0, length));
        }
    };

    const sounds: Partial<Record<Accent, Samples>> = {};
    const soundOf = (accent: Accent): Samples =>
        (sounds[accent] ??= synthesiseClick(sound, accent, sampleRate));

    const onsets: Partial<Record<Accent, number>> = {};
    const clusters: Cluster[] = [];
    for (const { timeMs, accent } of [...clicks].sort((a, b) => a.timeMs - b.timeMs)) {
        // A sound's time is its onset, which in a click with a soft edge is not its first sample.
        const sample =
            toSample(timeMs) - (onsets[accent] ??= onsetOf(Float32Array.from(soundOf(accent))));
        let cluster = clusters.at(-1);
        if (!cluster || sample >= cluster.firstSample + cluster.length) {
            cluster = { firstSample: sample, length: 0, parts: [] };
            clusters.push(cluster);
        }
        const delay = sample - cluster.firstSample;
        cluster.parts.push({ accent, delay });
        cluster.length = Math.max(cluster.length, delay + soundOf(accent).length);
    }

    for (const cluster of clusters) {
        fillUntil(cluster.firstSample);
        const { parts } = cluster;
        write(parts.length === 1 ? parts[0].accent : JSON.stringify(parts), () =>
            mix(cluster, soundOf),
        );
    }
    fillUntil(toSample(lengthMs));
    return pieces;
};
