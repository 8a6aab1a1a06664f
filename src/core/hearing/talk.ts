/** A stroke has died away within this, where a vowel holds its level. */
const HELD_MS = 80;
/** Evens out the pulses of a voice. */
const SMOOTHING_MS = 10;
const FADE_DB_PER_MS = 0.005;

/** Takes each frame's power, and gives the most that the sound has lately held for as long as a vowel. */
export const createTalkLevel = (hopMs: number): ((power: number) => number) => {
    const recent = new Float32Array(Math.round(HELD_MS / hopMs));
    const fade = 10 ** ((-FADE_DB_PER_MS * hopMs) / 10);
    let [frame, smoothed, level] = [0, 0, 0];
    return (power) => {
        smoothed += (power - smoothed) * Math.min(1, hopMs / SMOOTHING_MS);
        recent[frame++ % recent.length] = smoothed;
        let held = smoothed;
        for (let at = 0; at < recent.length; at++) if (recent[at] < held) held = recent[at];
        level = Math.max(level * fade, held);
        return level;
    };
};
