import { groupsOf } from '../utils/groups';
import { clamp, dot, mean, sum } from '../utils/numbers';

/** One run's figure. Figures are compared only within a group. */
export interface Figure {
    group: string;
    day: number;
    logTempo: number;
    value: number;
}

/** What is known of a figure before any run is seen. */
export interface Expectation {
    /** Standard deviations from run to run, and from day to day. */
    run: number;
    day: number;
    /** The change with the logarithm of the tempo, and how much people differ in that. */
    perTempo: number;
    perTempoDoubt: number;
}

export interface DailyFit {
    perDay: number;
    /** The standard error of that. */
    perDayError: number;
    /** The standard deviation of one run. */
    runError: number;
    /** For each figure, what the line, its group and its tempo leave over. */
    residuals: number[];
}

/** The expected variation counts as this many runs beside the player's own. */
const EXPECTATION_RUNS = 10;

/**
 * The change a day within groups, allowing for tempo. Where the tempo has risen with the days, the runs
 * cannot tell the two apart, and the doubt about the tempo's part widens the error. Some group has to
 * span two days.
 */
export const fitByDay = (figures: readonly Figure[], expected: Expectation): DailyFit => {
    const indexes = figures.map((_, at) => at);
    const groups = groupsOf(indexes, (at) => figures[at].group);
    const days = groupsOf(indexes, (at) => figures[at].day);
    const lessGroups = (valueOf: (figure: Figure) => number): number[] => {
        const values = figures.map(valueOf);
        for (const group of groups) {
            const centre = mean(group.map((at) => values[at]));
            for (const at of group) values[at] -= centre;
        }
        return values;
    };
    const sumsByDay = (values: readonly number[]): number[] =>
        days.map((day) => sum(day.map((at) => values[at])));

    const time = lessGroups(({ day }) => day);
    const tempo = lessGroups(({ logTempo }) => logTempo);
    const value = lessGroups((figure) => figure.value - expected.perTempo * figure.logTempo);
    const expectedVariance = expected.run ** 2 + expected.day ** 2;
    const tempoWeight = dot(tempo, tempo) + expectedVariance / expected.perTempoDoubt ** 2;

    const tempoShare = dot(time, tempo) / tempoWeight;
    const ownTime = time.map((day, at) => day - tempoShare * tempo[at]);
    const ownWeight = dot(ownTime, time);
    const weights = ownTime.map((day) => day / ownWeight);
    const perDay = dot(weights, value);
    const perTempo = (dot(tempo, value) - perDay * dot(tempo, time)) / tempoWeight;
    const residuals = value.map((one, at) => one - perDay * time[at] - perTempo * tempo[at]);

    const squares = dot(residuals, residuals);
    const variance =
        (squares + EXPECTATION_RUNS * expectedVariance) /
        (figures.length - groups.length - 1 + EXPECTATION_RUNS);
    // The runs of a day rise and fall together, so they count for less than as many days would.
    const dayResiduals = sumsByDay(residuals);
    const pairCount = sum(days.map(({ length }) => length * (length - 1)));
    const dayVariance = clamp(
        (dot(dayResiduals, dayResiduals) - squares) / (pairCount || 1),
        (variance * expected.day ** 2) / expectedVariance,
        variance,
    );
    const dayWeights = sumsByDay(weights);
    const perDayError = Math.sqrt(
        (variance - dayVariance) * dot(weights, weights) +
            dayVariance * dot(dayWeights, dayWeights) +
            (expected.perTempoDoubt * dot(weights, tempo)) ** 2,
    );
    return { perDay, perDayError, runError: Math.sqrt(variance), residuals };
};
