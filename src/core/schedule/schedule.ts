import type { Click } from '../audio/clickSounds';
import { asSounded, barClicks, isSilentBar } from './clickOptions';
import { clamp, range } from '../utils/numbers';
import { patternOf, type Pattern } from '../patterns/patterns';
import { notesBeforeBar, quartersPerBar, type WrittenNote } from '../patterns/rhythm';
import { beatCount, setupDurationMs, type RunSetup } from './setup';
import { countUpTo } from '../utils/sorted';

export const COUNT_IN_BEATS = 4;

/** A note of a run. Its index in the run is its beat. */
export interface Note extends WrittenNote {
    timeMs: number;
    /** Of the run, from 0. */
    bar: number;
    /** Which of the pattern's notes it is. */
    position: number;
}

/** Every time is in ms from the first downbeat, so the count-in is negative. */
export interface BeatSchedule {
    setup: RunSetup;
    pattern: Pattern;
    bars: number;
    quarterMs: number;
    barMs: number;
    durationMs: number;
    /** The mean time from one note to the next. */
    spacingMs: number;
    notes: readonly Note[];
    /** The notes' times alone, to search in. */
    beatTimesMs: readonly number[];
}

/** From the beat's index, since adding intervals up would add their rounding up too. It may lie past the end. */
export const noteAt = (setup: RunSetup, beat: number): Note => {
    const pattern = patternOf(setup);
    const position = beat % pattern.notes.length;
    const written = pattern.notes[position];
    const bar = Math.floor(beat / pattern.notes.length) * pattern.bars + written.bar;
    const timeMs = ((bar * quartersPerBar(pattern) + written.quarters) * 60_000) / setup.bpm;
    return { timeMs, position, ...written, bar };
};

export const scheduleBeats = (setup: RunSetup): BeatSchedule => {
    const pattern = patternOf(setup);
    const barMs = (quartersPerBar(pattern) * 60_000) / setup.bpm;
    const notes = range(beatCount(setup)).map((beat) => noteAt(setup, beat));
    return {
        setup: asSounded(setup),
        pattern,
        bars: setup.bars,
        quarterMs: 60_000 / setup.bpm,
        barMs,
        durationMs: setupDurationMs(setup),
        spacingMs: (barMs * pattern.bars) / pattern.notes.length,
        notes,
        beatTimesMs: notes.map(({ timeMs }) => timeMs),
    };
};

/** The first beat in or after a bar, which may lie past the end. */
export const firstBeatOf = ({ pattern }: BeatSchedule, bar: number): number =>
    notesBeforeBar(pattern, bar);

/** Of a list with one value for each beat, those of one bar. */
export const inBar = <Value>(
    schedule: BeatSchedule,
    values: readonly Value[],
    bar: number,
): Value[] => values.slice(firstBeatOf(schedule, bar), firstBeatOf(schedule, bar + 1));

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
    const clicks = range(bars)
        .filter((bar) => !isSilentBar(setup, bar))
        .flatMap((bar) =>
            barClicks(pattern, bar, setup.clickOn).map(({ quarters, accent }): Click => ({
                timeMs: bar * barMs + quarters * quarterMs,
                accent,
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
