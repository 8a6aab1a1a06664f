import type { Run } from '../runs/run';
import { optionsOf } from '../schedule/setup';

/** Runs with one key can be compared: the same pattern, click options and input, at any tempo. */
export const likenessOf = (run: Run): string =>
    [run.patternId, run.input, ...Object.entries(optionsOf(run)).flat()].join(' ');

/** Drifts can be compared only under one key, since another output or calibration moves every tap. */
export const calibrationKeyOf = ({ isClickHeard, routeId, latencyMsUsed, input }: Run): string =>
    isClickHeard ? 'heard' : [routeId, input, latencyMsUsed].join(' ');

/** How much one person varies, as standard deviations. From run to run it is as in lab trials; by day it is a guess. */
export const VARIATION = {
    driftMs: { run: 11, day: 5 },
    spreadShare: { run: 0.28, day: 0.1 },
} as const;
