import type { Sound } from './recording';

/** One pitch of a sound as it swells and fades, in complex points about half a ms apart. */
export interface Tone {
    re: Float32Array;
    im: Float32Array;
}

const POINTS_PER_SECOND = 2000;

/** Samples from one point to the next. */
export const toneStep = (sampleRate: number): number => Math.round(sampleRate / POINTS_PER_SECOND);

/** Its first point is centred on the whole position `from`, and phases count from there. */
export const readTone = (sound: Sound, hertz: number, from: number, points: number): Tone => {
    const step = toneStep(sound.sampleRate);
    const width = 4 * step;
    const turn = (2 * Math.PI * hertz) / sound.sampleRate;
    const cosines = new Float32Array(width);
    const sines = new Float32Array(width);
    for (let at = 0; at < width; at++) {
        const taper = Math.sin((Math.PI * at) / width) ** 2 / step;
        cosines[at] = taper * Math.cos(turn * (at - width / 2));
        sines[at] = -taper * Math.sin(turn * (at - width / 2));
    }

    const samples = sound.read(from - width / 2, (points - 1) * step + width);
    const tone = { re: new Float32Array(points), im: new Float32Array(points) };
    for (let point = 0; point < points; point++) {
        let re = 0;
        let im = 0;
        for (let at = 0, next = point * step; at < width; at++, next++) {
            const sample = samples[next];
            re += sample * cosines[at];
            im += sample * sines[at];
        }
        const cos = Math.cos(turn * point * step);
        const sin = Math.sin(turn * point * step);
        tone.re[point] = re * cos + im * sin;
        tone.im[point] = im * cos - re * sin;
    }
    return tone;
};

export const magnitudes = ({ re, im }: Tone): Float32Array =>
    re.map((part, point) => Math.hypot(part, im[point]));
