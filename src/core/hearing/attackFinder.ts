import type { BandPowers, SideBands } from './sideBands';
import { createTalkLevel } from './talk';

/** The recent past that a frame is held against. The frame between overlaps both, and is left out. */
const PAST_FRAMES = 8;
const NOW = PAST_FRAMES + 1;
/** Waited for, since a stroke's peak and a click's swell come after their starts. */
const AHEAD_FRAMES = 4;
/** An attack is reported within this many hops of its start. */
export const ATTACK_HOPS = AHEAD_FRAMES + 4;
/** The bands' mean rise that makes an attack, and the most that one band adds to it. */
const LEAST_RISE_DB = 3;
const MOST_RISE_DB = 24;
const QUIETEST_POWER = 1e-10;
/** What a tone leaks into the side bands, what a harmonic leaks around it, and the margin on the check's spill. */
const LEAK = 10 ** -6.5;
const HARMONIC_LEAK = 0.01;
const UNCHECKED_SPILL = 10 ** -4.5;
const SPILL_MARGIN = 2;
/** Of that, what is still allowed for once the click has swelled. */
const STEADY_SHARE = 0.1;

export interface Attack {
    /** These two are means over the side bands. */
    riseDb: number;
    strengthDb: number;
    overTalkDb: number;
}

/** Takes each frame's powers, and the spill that the sound check found. */
export type AttackFinder = (powers: BandPowers, spill?: Float32Array) => Attack | null;

const toDb = (power: number): number => 10 * Math.log10(power);

/** An attack is a rise in several bands at once, which a click, its harmonics and a ringing drum do not make. */
export const createAttackFinder = ({ count, hopMs }: SideBands): AttackFinder => {
    const frames: BandPowers[] = [];
    const talkAfter = createTalkLevel(hopMs);
    let lastRiseDb = 0;
    let isRising = false;

    const meanOf = (band: number, from: number, length: number): number => {
        let total = 0;
        for (let frame = from; frame < from + length; frame++) total += frames[frame].sides[band];
        return QUIETEST_POWER + total / length;
    };
    const meanDb = (from: number, length: number): number => {
        let total = 0;
        for (let band = 0; band < count; band++) total += toDb(meanOf(band, from, length));
        return total / count;
    };

    const riseNow = (spill?: Float32Array): number => {
        // A click spills as it swells. After that its spill is part of the past.
        const loudest = Math.max(frames[NOW].click, frames[NOW + 1].click, frames[NOW + 2].click);
        const click = Math.max(loudest - 2 * frames[NOW - 2].click, STEADY_SHARE * loudest);
        let total = 0;
        for (let band = 0; band < count; band++) {
            const now = meanOf(band, NOW, 2);
            const past = meanOf(band, 0, PAST_FRAMES);
            if (now <= past) continue;
            let harmonic = 0;
            for (let frame = 0; frame < frames.length; frame++)
                harmonic = Math.max(harmonic, frames[frame].harmonics[band]);
            const spilt =
                click * (spill ? Math.max(LEAK, SPILL_MARGIN * spill[band]) : UNCHECKED_SPILL) +
                HARMONIC_LEAK * harmonic;
            if (now > spilt) total += Math.min(MOST_RISE_DB, toDb(now / Math.max(past, spilt)));
        }
        return total / count;
    };

    return (powers, spill) => {
        if (frames.push(powers) <= NOW + AHEAD_FRAMES) return null;
        const talk = talkAfter(frames[0].total);
        const riseDb = riseNow(spill);
        const isPastPeak = isRising && riseDb <= lastRiseDb && lastRiseDb >= LEAST_RISE_DB;
        const attack = isPastPeak
            ? {
                  riseDb: lastRiseDb,
                  strengthDb: meanDb(NOW - 1, 4),
                  overTalkDb: toDb(
                      Math.max(...frames.slice(NOW - 1).map(({ total }) => total)) / talk,
                  ),
              }
            : null;
        isRising = riseDb > lastRiseDb;
        lastRiseDb = riseDb;
        frames.shift();
        return attack;
    };
};
