/** Two hands, two fingers or the notes of a chord that come this close are one tap. */
const TOGETHER_WITHIN_MS = 30;
/** Taps exactly that far apart stay so, whatever the clock has added to their stamps. */
const ROUNDING_MS = 1e-6;

/** Less where notes are close, so that no tap swallows the next note's. */
export const togetherWithinMs = (beatTimesMs: readonly number[]): number =>
    beatTimesMs.reduce(
        (withinMs, timeMs, beat) =>
            Math.min(withinMs, (timeMs - (beatTimesMs[beat - 1] ?? -Infinity)) / 4),
        TOGETHER_WITHIN_MS,
    );

export const isTogether = (oneMs: number, otherMs: number, withinMs: number): boolean =>
    Math.abs(oneMs - otherMs) <= withinMs + ROUNDING_MS;

/** The taps in time order, less whatever is part of the tap before it. */
export const distinctTaps = <Time extends number>(
    timesMs: readonly Time[],
    withinMs: number,
): Time[] => {
    const taps: Time[] = [];
    for (const timeMs of [...timesMs].sort((a, b) => a - b)) {
        if (!isTogether(taps.at(-1) ?? -Infinity, timeMs, withinMs)) taps.push(timeMs);
    }
    return taps;
};
