import { narrowClick } from './narrowClick';

/** Those that the player chooses from. */
export const CLICK_SOUNDS = ['wood', 'beep', 'rim'] as const;
type ChosenSound = (typeof CLICK_SOUNDS)[number];
/** `narrow` is played while the microphone listens. */
export type ClickSound = ChosenSound | 'narrow';

/**
 * `downbeat` is beat 1 in Learn, `tick` marks a pulse that has no note, and `tap` is the player's own
 * tap in a replay.
 */
export type Accent = 'countIn' | 'downbeat' | 'strong' | 'plain' | 'tick' | 'tap';

export interface Click {
    timeMs: number;
    accent: Accent;
}

/** Shorter than the closest two beats, which are 62.5 ms apart. */
const CLICK_MS = 25;

interface Timbre {
    hertz: number;
    decayMs: number;
    /** Multiples of the pitch, with shares that add up to 1. */
    partials: readonly (readonly [ratio: number, share: number])[];
}

const TIMBRES: Record<ChosenSound, Timbre> = {
    wood: {
        hertz: 1200,
        decayMs: 4,
        partials: [
            [1, 0.75],
            [2.3, 0.25],
        ],
    },
    beep: { hertz: 880, decayMs: 40, partials: [[1, 1]] },
    rim: {
        hertz: 1900,
        decayMs: 3,
        partials: [
            [1, 0.4],
            [1.47, 0.3],
            [2.09, 0.2],
            [3.31, 0.1],
        ],
    },
};

const VOICES: Record<Accent, { pitch: number; level: number }> = {
    countIn: { pitch: 0.75, level: 0.8 },
    plain: { pitch: 1, level: 0.7 },
    strong: { pitch: 1.5, level: 0.95 },
    downbeat: { pitch: 2, level: 1 },
    tick: { pitch: 0.6, level: 0.25 },
    tap: { pitch: 0.4, level: 0.7 },
};

/** 16-bit samples. Cosines put the peak on the first sample, so the onset is unambiguous. */
export const synthesiseClick = (
    sound: ClickSound,
    accent: Accent,
    sampleRate: number,
): Int16Array<ArrayBuffer> => {
    if (sound === 'narrow')
        return Int16Array.from(narrowClick(accent, sampleRate), (sample) =>
            Math.round(32767 * sample),
        );
    const { hertz, decayMs, partials } = TIMBRES[sound];
    const { pitch, level } = VOICES[accent];
    const length = Math.floor((CLICK_MS * sampleRate) / 1000);
    // Headsets in call mode run at 8 or 16 kHz, where the upper partials would alias.
    const audible = partials.filter(([ratio]) => hertz * pitch * ratio < sampleRate / 2);
    return new Int16Array(length).map((_, sample) => {
        const seconds = sample / sampleRate;
        let wave = 0;
        for (const [ratio, share] of audible) {
            wave += share * Math.cos(2 * Math.PI * hertz * pitch * ratio * seconds);
        }
        const envelope = Math.exp((-seconds * 1000) / decayMs) * (1 - (sample / length) ** 2);
        return Math.round(32767 * level * envelope * wave);
    });
};
