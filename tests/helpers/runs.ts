import * as fc from 'fast-check';

import { PATTERN_IDS } from '@/core/patterns/patterns';
import { beatCount } from '@/core/schedule/setup';
import { localDay } from '@/core/progress/practice';
import { scheduleBeats } from '@/core/schedule/schedule';
import { createJudge } from '@/core/scoring/judge';
import { createRunLog } from '@/storage/runLog';

import { createFaultyStore } from './faultyStore';

export const CLASSIC = { patternId: 'classic', bpm: 100, bars: 8 };

/** The run that tapping at these times makes. */
export const judged = (setup, tapTimesMs) => {
    const judge = createJudge(scheduleBeats(setup));
    tapTimesMs.forEach((timeMs) => judge.tap(timeMs));
    return { ...setup, ...judge.matched() };
};

/** A run to store: the `index`th, a minute after the one before, with every tap at `offsetMs`. */
export const storedRun = (index, { offsetMs = 0, ...rest } = {}) => {
    const run = {
        ...CLASSIC,
        bars: 1,
        startedAt: Date.UTC(2027, 0, 6, 12) + index * 60_000,
        ...rest,
    };
    return {
        id: `run-${index}`,
        day: localDay(run.startedAt),
        input: 'touch',
        isClickHeard: false,
        latencyMsUsed: 0,
        offsets: Array(beatCount(run)).fill(offsetMs),
        strayTimesMs: [],
        outsideTimesMs: [],
        clockErrorMs: null,
        routeId: null,
        isDriftRelative: false,
        routineId: null,
        challengeOfRunCode: null,
        ...run,
    };
};

/** Any setup, with taps both near its beats and anywhere at all. */
export const anyTake = fc
    .record({
        patternId: fc.constantFrom(...PATTERN_IDS),
        bpm: fc.integer({ min: 40, max: 240 }),
        bars: fc.integer({ min: 1, max: 4 }),
    })
    .chain((setup) => {
        const { beatTimesMs, durationMs } = scheduleBeats(setup);
        const near = fc
            .tuple(fc.constantFrom(...beatTimesMs), fc.integer({ min: -1200, max: 1200 }))
            .map(([beatMs, tenths]) => beatMs + tenths / 10);
        const anywhere = fc.integer({ min: -500, max: Math.ceil(durationMs) + 500 });
        return fc.record({
            setup: fc.constant(setup),
            taps: fc.array(fc.oneof(near, near, anywhere), { maxLength: 60, size: 'max' }),
        });
    });

/** A store that holds these runs. */
export const storeWith = async (runs) => {
    const storage = createFaultyStore();
    const log = createRunLog(storage);
    for (const run of runs) await log.add(run);
    return storage;
};
