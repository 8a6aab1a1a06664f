import type { Accent } from './clickSounds';

const LENGTH_MS = 25;
/** A sharper edge would spill into the bands in which strokes are found. */
const EDGE_MS = 3;
const DECAY_MS = 12;

export interface NarrowVoice {
    hertz: number;
    level: number;
}

/** Three pitches, close together where small speakers are strong. The sound check plays each. */
export const NARROW_PITCHES = [2093, 2349, 2794] as const;
const [LOW, MIDDLE, HIGH] = NARROW_PITCHES;
const VOICES: Record<Accent, NarrowVoice> = {
    countIn: { hertz: LOW, level: 0.8 },
    downbeat: { hertz: LOW, level: 0.95 },
    plain: { hertz: MIDDLE, level: 0.7 },
    strong: { hertz: HIGH, level: 0.95 },
    tick: { hertz: MIDDLE, level: 0.25 },
    tap: { hertz: LOW, level: 0.25 },
};

export const narrowVoice = (accent: Accent): NarrowVoice => VOICES[accent];

/** The click of a microphone run: one tone with soft ends, which leaves the rest of the spectrum to the player. */
export const narrowClick = (accent: Accent, sampleRate: number): Float32Array => {
    const { hertz, level } = narrowVoice(accent);
    const ramp = (ms: number, overMs: number): number =>
        Math.sin((Math.PI / 2) * Math.min(1, ms / overMs)) ** 2;
    return new Float32Array(Math.floor((LENGTH_MS * sampleRate) / 1000)).map((_, sample) => {
        const ms = (sample * 1000) / sampleRate;
        const envelope =
            ramp(ms, EDGE_MS) *
            Math.exp(-Math.max(0, ms - EDGE_MS) / DECAY_MS) *
            ramp(LENGTH_MS - ms, 2 * EDGE_MS);
        return level * envelope * Math.sin((2 * Math.PI * hertz * ms) / 1000);
    });
};
