import { roundMs } from '../utils/numbers';
import { beatsUpTo, nearestBeat, type BeatSchedule } from '../schedule/schedule';
import type { HeardTime } from '../utils/time';
import { MATCH_WINDOW_MS, windowOf, type Offset, type Rating } from './ratings';

/** Every tap of a run. With the setup, it gives every figure. Times are whole ms from the first downbeat, in order. */
export interface MatchedTaps {
    /** One entry for each beat. */
    offsets: readonly Offset[];
    strayTimesMs: readonly number[];
    /** Taps with the count-in or after the end, which the score leaves out. */
    outsideTimesMs: readonly number[];
}

export interface Verdict {
    rating: Exclude<Rating, 'miss'> | 'stray';
    /** The matched beat or, for a stray, the nearest. */
    beat: number;
    /** From that beat. Positive is late. */
    offsetMs: number;
}

export interface Judge {
    /** Null when the tap falls outside the run. A later tap may yet take its beat over. */
    tap: (timeMs: HeardTime) => Verdict | null;
    matched: () => MatchedTaps;
}

interface Tap {
    timeMs: number;
    /** Null for a stray. */
    beat: number | null;
}

/** From when until when a tap counts, in ms from the first downbeat. */
export const scoredSpan = ({
    beatTimesMs,
    quarterMs,
    durationMs,
}: BeatSchedule): { fromMs: number; untilMs: number } => {
    const lastMs = beatTimesMs[beatTimesMs.length - 1];
    return {
        fromMs: beatTimesMs[0] - Math.max(MATCH_WINDOW_MS, quarterMs / 2),
        untilMs: lastMs + Math.max(MATCH_WINDOW_MS, (durationMs - lastMs) / 2),
    };
};

/** Matches taps to beats. The outcome depends on the taps' times alone, not on their order of arrival. */
export const createJudge = (schedule: BeatSchedule): Judge => {
    const beats = schedule.beatTimesMs;
    const { fromMs, untilMs } = scoredSpan(schedule);
    const taps: Tap[] = [];
    const holders: (Tap | null)[] = beats.map(() => null);
    const outsideTimesMs: number[] = [];

    const offsetOf = ({ timeMs }: Tap, beat: number): number => roundMs(timeMs - beats[beat]);
    const distanceOf = (tap: Tap, beat: number): number => Math.abs(offsetOf(tap, beat));

    /** Nearest first, and the earlier of two that are equally near. */
    const beatsInReach = (tap: Tap): number[] => {
        const reachMs = MATCH_WINDOW_MS + 1;
        const found: number[] = [];
        for (
            let beat = beatsUpTo(schedule, tap.timeMs - reachMs);
            beats[beat] <= tap.timeMs + reachMs;
            beat++
        ) {
            if (distanceOf(tap, beat) <= MATCH_WINDOW_MS) found.push(beat);
        }
        return found.sort((a, b) => distanceOf(tap, a) - distanceOf(tap, b));
    };

    const takeFreeBeat = (tap: Tap, inReach: number[]): void => {
        tap.beat = inReach.find((beat) => holders[beat] === null) ?? null;
        if (tap.beat !== null) holders[tap.beat] = tap;
    };

    /** Where beats are close, a nearer tap takes a beat over. One slip would else shift every later tap. */
    const match = (tap: Tap): void => {
        const inReach = beatsInReach(tap);
        const [nearest] = inReach;
        const holder = inReach.length > 0 ? holders[nearest] : null;
        if (holder && distanceOf(tap, nearest) < distanceOf(holder, nearest)) {
            const inHoldersReach = beatsInReach(holder);
            if (inReach.length > 1 || inHoldersReach.length > 1) {
                holders[nearest] = tap;
                tap.beat = nearest;
                return takeFreeBeat(holder, inHoldersReach);
            }
        }
        takeFreeBeat(tap, inReach);
    };

    const verdictOn = (tap: Tap): Verdict => {
        const beat = tap.beat ?? nearestBeat(schedule, tap.timeMs);
        const offsetMs = offsetOf(tap, beat);
        const rating = tap.beat === null ? undefined : windowOf(offsetMs)?.rating;
        return { rating: rating ?? 'stray', beat, offsetMs };
    };

    return {
        tap: (timeMs) => {
            if (roundMs(timeMs - fromMs) < 0 || roundMs(timeMs - untilMs) > 0) {
                outsideTimesMs.push(roundMs(timeMs));
                return null;
            }
            const tap: Tap = { timeMs, beat: null };
            let place = taps.length;
            while (place > 0 && taps[place - 1].timeMs > timeMs) place--;
            taps.splice(place, 0, tap);
            if (place === taps.length - 1) match(tap);
            else {
                // Taps are taken in time order, so one that arrives late has them all matched afresh.
                holders.fill(null);
                taps.forEach(match);
            }
            return verdictOn(tap);
        },
        matched: () => ({
            offsets: holders.map((tap, beat) => tap && offsetOf(tap, beat)),
            strayTimesMs: taps
                .filter(({ beat }) => beat === null)
                .map(({ timeMs }) => roundMs(timeMs)),
            outsideTimesMs: [...outsideTimesMs].sort((a, b) => a - b),
        }),
    };
};

export const matchTaps = (schedule: BeatSchedule, timesMs: readonly HeardTime[]): MatchedTaps => {
    const judge = createJudge(schedule);
    for (const timeMs of [...timesMs].sort((a, b) => a - b)) judge.tap(timeMs);
    return judge.matched();
};

/** Every tap's time again, scored or not, in order. */
export const tapTimesOf = (
    { beatTimesMs }: BeatSchedule,
    { offsets, strayTimesMs, outsideTimesMs }: MatchedTaps,
): number[] =>
    offsets
        .flatMap((offset, beat) => (offset === null ? [] : [beatTimesMs[beat] + offset]))
        .concat(strayTimesMs, outsideTimesMs)
        .sort((a, b) => a - b);
