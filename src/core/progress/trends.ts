import type { Run } from '../runs/run';
import { bestOf, groupsOf } from '../utils/groups';
import { mean, roundMs } from '../utils/numbers';
import { fitByDay, type Expectation } from './dailyFit';
import { calibrationKeyOf, likenessOf, VARIATION } from './likeness';
import { daysBetween } from './practice';
import { readQuickly, type QuickReading } from './quickReading';

export interface Trend {
    verdict: 'better' | 'same' | 'worse';
    /** The line's ends. */
    fromMs: number;
    toMs: number;
    /** Each day's runs, as if all had been of one pattern and tempo. Oldest first. */
    days: { day: string; ms: number }[];
}

/** With too little to go on: on about how many more days the check has to be played. */
export interface Shortfall {
    missingDays: number;
}

export type Trends = Record<'drift' | 'spread', Trend | Shortfall>;

export const TREND_DAYS = 56;
/** These two bound the work, however much is played. */
export const TREND_RUNS = 240;
const RUNS_PER_DAY = 12;
/** No change is told from fewer days. */
const FEWEST_DAYS = 6;
/** "The same" is said only from as much as this many days of one check each would give. */
const ENOUGH_DAYS = 12;

/** Some change is told only if one figure, or the two together, stand this many errors clear: under 4% by chance. */
const SURE_Z = 2.8;
const SURE_TOGETHER_Z = 2.15;
/** Once it is sure that something has changed, this is enough to say so of either figure. */
const LIKELY_Z = 1.7;
const WORTHWHILE_MS = 2;

interface Measure {
    expected: Expectation;
    /** Runs under different keys share no scale. */
    scaleOf: (run: Run) => string;
    valueOf: (reading: QuickReading) => number;
    toMs: (value: number) => number;
}

// People rush less, and scatter less, as the notes come closer.
const DRIFT: Measure = {
    expected: { ...VARIATION.driftMs, perTempo: 10, perTempoDoubt: 20 },
    scaleOf: calibrationKeyOf,
    valueOf: ({ driftMs }) => driftMs,
    toMs: (value) => value,
};
const SPREAD: Measure = {
    expected: { ...VARIATION.spreadShare, perTempo: -0.3, perTempoDoubt: 0.35 },
    scaleOf: () => '',
    valueOf: ({ spreadMs }) => Math.log(Math.max(1, spreadMs)),
    toMs: Math.exp,
};

/** `z` is how many errors the figure has moved away from 0, so that better is negative. */
type Line = Omit<Trend, 'verdict'> & { z: number };

const dayCountOf = (readings: readonly QuickReading[]): number =>
    new Set(readings.map(({ run }) => run.day)).size;

const lineOf = (
    all: readonly QuickReading[],
    { expected, scaleOf, valueOf, toMs }: Measure,
    today: string,
): Shortfall & { line?: Line } => {
    const groupOf = ({ run }: QuickReading): string => `${likenessOf(run)} ${scaleOf(run)}`;
    const readings = groupsOf(all, groupOf)
        .filter((group) => dayCountOf(group) > 1)
        .flat();
    const dayCount = dayCountOf(readings);
    if (dayCount < FEWEST_DAYS) return { missingDays: ENOUGH_DAYS - dayCount };

    const figures = readings.map((reading) => ({
        run: reading.run,
        group: groupOf(reading),
        day: daysBetween(today, reading.run.day),
        logTempo: Math.log(reading.run.bpm),
        value: valueOf(reading),
    }));
    const { perDay, perDayError, runError, residuals } = fitByDay(figures, expected);
    // From one run a day over n days, a slope has an error of a run's own times √(12 / n³).
    const worthDays = Math.cbrt(12 * (runError / perDayError) ** 2);
    const onMainScale = bestOf(
        groupsOf(figures, ({ run }) => scaleOf(run)),
        ({ length }) => length,
    );
    const todayValue = mean((onMainScale ?? []).map(({ day, value }) => value - perDay * day));
    const days = groupsOf(
        figures.map((figure, at) => ({ ...figure, residual: residuals[at] })),
        ({ day }) => day,
    ).sort(([a], [b]) => a.day - b.day);

    const [firstDay, lastDay] = [days[0][0].day, days[days.length - 1][0].day];
    const [fromMs, untilMs] = [firstDay, lastDay].map((day) => toMs(todayValue + perDay * day));
    // A drift that has crossed 0 has come less close than it has moved.
    const awayShare = (Math.abs(untilMs) - Math.abs(fromMs)) / (Math.abs(untilMs - fromMs) || 1);
    const line = {
        fromMs,
        toMs: untilMs,
        z: (awayShare * Math.abs(perDay)) / perDayError,
        days: days.map((ofDay) => ({
            day: ofDay[0].run.day,
            ms: toMs(todayValue + mean(ofDay.map(({ day, residual }) => perDay * day + residual))),
        })),
    };
    return { line, missingDays: Math.round(ENOUGH_DAYS - worthDays) };
};

/** How far the figure has moved from 0 or towards it, in the whole ms that are shown. */
export const changeMsOf = ({ fromMs, toMs }: Pick<Trend, 'fromMs' | 'toMs'>): number =>
    Math.abs(Math.abs(roundMs(toMs)) - Math.abs(roundMs(fromMs)));

/** Whether drift and spread have changed over the last weeks, like for like. `runs` are newest first. */
export const trendsOf = (runs: readonly Run[], today: string): Trends => {
    const readings = groupsOf(runs, ({ day }) => day)
        .filter(([{ day }]) => day <= today && daysBetween(day, today) < TREND_DAYS)
        .flatMap((ofDay) => ofDay.slice(-RUNS_PER_DAY))
        .slice(0, TREND_RUNS)
        .flatMap((run) => readQuickly(run) ?? []);
    // Against a calibration that holds the player's own lead, rushing less would read as dragging.
    const absolute = readings.filter(({ run }) => !run.isDriftRelative);
    const lines = [lineOf(absolute, DRIFT, today), lineOf(readings, SPREAD, today)];

    const [driftZ, spreadZ] = lines.map(({ line }) => line?.z ?? 0);
    const hasChanged =
        Math.max(Math.abs(driftZ), Math.abs(spreadZ)) >= SURE_Z ||
        Math.abs(driftZ + spreadZ) / Math.SQRT2 >= SURE_TOGETHER_Z;
    const [drift, spread] = lines.map(({ line, missingDays }): Trend | Shortfall => {
        if (!line) return { missingDays };
        const { z, ...trend } = line;
        const isTold = hasChanged && Math.abs(z) >= LIKELY_Z && changeMsOf(line) >= WORTHWHILE_MS;
        if (isTold) return { ...trend, verdict: z < 0 ? 'better' : 'worse' };
        return missingDays > 0 ? { missingDays } : { ...trend, verdict: 'same' };
    });
    return { drift, spread };
};
