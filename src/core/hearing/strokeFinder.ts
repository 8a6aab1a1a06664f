import type { SideBands } from './sideBands';

const PAST_FRAMES = 10;
const RISE_DB = 6;
const QUIETEST = 1e-10;
const DEAF_FRAMES = 16;

/** Takes each frame's powers, and what a click may spill into it. True where a stroke begins. */
export type StrokeFinder = (powers: Float32Array, spill: Float32Array | null) => boolean;

export const createStrokeFinder = (bands: SideBands): StrokeFinder => {
    const frames: Float32Array[] = [];
    let deafFor = PAST_FRAMES + 2;
    return (powers, spill) => {
        if (frames.push(powers) > PAST_FRAMES + 2) frames.shift();
        if (deafFor-- > 0) return false;
        let risen = 0;
        for (let band = 0; band < bands.count; band++) {
            let past = Math.max(QUIETEST, spill?.[band] ?? 0);
            for (let frame = 0; frame < PAST_FRAMES; frame++)
                past = Math.max(past, frames[frame][band]);
            if (powers[band] > past * 10 ** (RISE_DB / 10)) risen++;
        }
        if (risen < bands.count / 2) return false;
        deafFor = DEAF_FRAMES;
        return true;
    };
};
