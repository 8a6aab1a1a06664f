export const clamp = (value: number, min: number, max: number): number =>
    Math.min(max, Math.max(min, value));

/** To a whole number, halves away from zero, so that early and late round alike. Never −0. */
export const roundMs = (value: number): number =>
    Math.sign(value) * Math.round(Math.abs(value)) + 0;

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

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

/** Whole numbers from 0 up to, and without, `length`. */
export const range = (length: number): number[] => Array.from({ length }, (_, index) => index);
