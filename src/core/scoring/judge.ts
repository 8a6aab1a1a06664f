import { roundMs } from '../numbers';
import { beatsUpTo, nearestBeat, type BeatSchedule } from '../schedule';
import { MATCH_WINDOW_MS, rate, type Offset, type Rating } from './ratings';

/** What was played. With the plan, it gives every figure of a run. */
export interface MatchedTaps {
    /** One entry for each beat. */
    offsets: readonly Offset[];
    /** Whole ms from the first beat, in time order. */
    strayTimesMs: readonly number[];
}

export interface Verdict {
    rating: Exclude<Rating, 'miss'> | 'stray';
    /** From the matched beat or, for a stray, the nearest. Positive is late. */
    offsetMs: number;
}

export interface Judge {
    /** Takes a tap at ms from the first beat as heard. Null when it falls outside the run. */
    tap: (timeMs: number) => Verdict | null;
    matched: () => MatchedTaps;
}

/** Matches taps to beats. The outcome depends on the taps' times alone, not on their order of arrival. */
export const createJudge = (schedule: BeatSchedule): Judge => {
    const beats = schedule.beatTimesMs;
    const tapTimesMs: number[] = [];
    const offsets: Offset[] = beats.map(() => null);
    const strayTimesMs: number[] = [];

    const match = (timeMs: number): Verdict => {
        const reachMs = MATCH_WINDOW_MS + 1;
        const end = beatsUpTo(schedule, timeMs + reachMs);
        let best: { beat: number; offsetMs: number } | undefined;
        for (let beat = beatsUpTo(schedule, timeMs - reachMs); beat < end; beat++) {
            const offsetMs = roundMs(timeMs - beats[beat]);
            const isNearer = !best || Math.abs(offsetMs) < Math.abs(best.offsetMs);
            if (offsets[beat] === null && isNearer) best = { beat, offsetMs };
        }
        const rating = rate(best?.offsetMs ?? null);
        if (best && rating !== 'miss') {
            offsets[best.beat] = best.offsetMs;
            return { rating, offsetMs: best.offsetMs };
        }
        strayTimesMs.push(roundMs(timeMs));
        return {
            rating: 'stray',
            offsetMs: roundMs(timeMs - beats[nearestBeat(schedule, timeMs)]),
        };
    };

    const isOutsideRun = (timeMs: number): boolean =>
        roundMs(timeMs - beats[0]) < -MATCH_WINDOW_MS ||
        roundMs(timeMs - beats[beats.length - 1]) > MATCH_WINDOW_MS;

    return {
        tap: (timeMs) => {
            if (isOutsideRun(timeMs)) return null;
            let place = tapTimesMs.length;
            while (place > 0 && tapTimesMs[place - 1] > timeMs) place--;
            tapTimesMs.splice(place, 0, timeMs);
            if (place === tapTimesMs.length - 1) return match(timeMs);
            // An earlier tap has first claim on its beat, so the later ones are matched afresh.
            offsets.fill(null);
            strayTimesMs.length = 0;
            return tapTimesMs.map(match)[place];
        },
        matched: () => ({ offsets: [...offsets], strayTimesMs: [...strayTimesMs] }),
    };
};
