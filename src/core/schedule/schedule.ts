import type { Click } from '../audio/clickSounds';
import { asSounded, barClicks, isSilentBar } from './clickOptions';
import { clamp, range } from '../utils/numbers';
import { PATTERNS, quartersPerBar, type Pattern } from '../patterns/patterns';
import { beatCount, setupDurationMs, type RunSetup } from './setup';
import { countUpTo } from '../utils/sorted';

export const COUNT_IN_BEATS = 4;

/** Every time is in ms from the first scored beat, so the count-in is negative. */
export interface BeatSchedule {
    setup: RunSetup;
    pattern: Pattern;
    bars: number;
    quarterMs: number;
    barMs: number;
    durationMs: number;
    beatTimesMs: readonly number[];
}

/** From the beat's index, since adding intervals up would add their rounding up too. It may lie past the end. */
export const beatTimeMs = ({ patternId, bpm }: RunSetup, beat: number): number => {
    const pattern = PATTERNS[patternId];
    const perBar = pattern.beatsPerBar.length;
    const quarters =
        Math.floor(beat / perBar) * quartersPerBar(pattern) + pattern.beatsPerBar[beat % perBar];
    return (quarters * 60_000) / bpm;
};

export const scheduleBeats = (setup: RunSetup): BeatSchedule => {
    const pattern = PATTERNS[setup.patternId];

    const toMs = (quarterNotes: number): number => (quarterNotes * 60_000) / setup.bpm;
    return {
        setup: asSounded(setup),
        pattern,
        bars: setup.bars,
        quarterMs: toMs(1),
        barMs: toMs(quartersPerBar(pattern)),
        durationMs: setupDurationMs(setup),
        beatTimesMs: range(beatCount(setup)).map((beat) => beatTimeMs(setup, beat)),
    };
};

/** What sounds, which the click options set apart from what is scored. */
export const clicksOf = ({
    setup,
    pattern,
    bars,
    quarterMs,
    barMs,
    durationMs,
}: BeatSchedule): Click[] => {
    const countIn = range(COUNT_IN_BEATS).map((index): Click => ({
        timeMs: (index - COUNT_IN_BEATS) * quarterMs,
        accent: 'countIn',
    }));
    const inBar = barClicks(pattern, setup.clickOn);
    const clicks = range(bars)
        .filter((bar) => !isSilentBar(setup, bar))
        .flatMap((bar) =>
            inBar.map(({ quarters, isAccent }): Click => ({
                timeMs: bar * barMs + quarters * quarterMs,
                accent: isAccent ? 'strong' : 'plain',
            })),
        );
    // A run that ends in silence closes on the next downbeat, which tells how far off the player came back.
    const closing: Click[] = isSilentBar(setup, bars - 1)
        ? [{ timeMs: durationMs, accent: 'strong' }]
        : [];
    return [...countIn, ...clicks, ...closing];
};

/** The bar, from 0, that `timeMs` falls in. A time outside the run belongs to its first or last bar. */
export const barAt = ({ barMs, bars }: BeatSchedule, timeMs: number): number =>
    clamp(Math.floor(timeMs / barMs), 0, bars - 1);

/** How many beats fall at or before `timeMs`. */
export const beatsUpTo = ({ beatTimesMs }: BeatSchedule, timeMs: number): number =>
    countUpTo(beatTimesMs, timeMs);

/** The index of the beat nearest to `timeMs`; the earlier of two that are equally near. */
export const nearestBeat = (schedule: BeatSchedule, timeMs: number): number => {
    const times = schedule.beatTimesMs;
    const after = Math.min(beatsUpTo(schedule, timeMs), times.length - 1);
    const before = Math.max(after - 1, 0);
    return timeMs - times[before] <= times[after] - timeMs ? before : after;
};
