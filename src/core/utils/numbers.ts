export const clamp = (value: number, min: number, max: number): number =>
    Math.min(max, Math.max(min, value));

/** To a whole number, halves away from zero, so that early and late round alike. Never −0. */
export const roundMs = (value: number): number =>
    Math.sign(value) * Math.round(Math.abs(value)) + 0;

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

export const dot = (a: readonly number[], b: readonly number[]): number => {
    let total = 0;
    for (let at = 0; at < a.length; at++) total += a[at] * b[at];
    return total;
};

export const mean = (values: readonly number[]): number => sum(values) / values.length;

export const median = (values: readonly number[]): number => {
    const sorted = [...values].sort((a, b) => a - b);
    return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
};

/** The sum of squared distances from the mean. */
export const scatter = (values: readonly number[]): number => {
    const centre = mean(values);
    return sum(values.map((value) => (value - centre) ** 2));
};

export interface Line {
    slope: number;
    at: (x: number) => number;
}

/** The least-squares line. It is level where the points give it no slope. */
export const fitLine = (xs: readonly number[], ys: readonly number[]): Line => {
    const [meanX, meanY] = [mean(xs), mean(ys)];
    const slope = sum(xs.map((x, index) => (x - meanX) * (ys[index] - meanY))) / (scatter(xs) || 1);
    return { slope, at: (x) => meanY + slope * (x - meanX) };
};

/** The median distance from the median. A few wild values do not move it. */
export const wobble = (values: readonly number[]): number => {
    const centre = median(values);
    return median(values.map((value) => Math.abs(value - centre)));
};

/** For normal scatter, the standard deviation is this many wobbles. */
export const SPREAD_PER_WOBBLE = 1.48;

/** Whole numbers from 0 up to, and without, `length`. */
export const range = (length: number): number[] => Array.from({ length }, (_, index) => index);
