import { WINDOWS, type Rating } from '@/core/scoring/ratings';

export interface Band {
    rating: Rating;
    fromMs: number;
    toMs: number;
}

/** The stretches of offset that earn each rating, on both sides of the beat. */
export const RATING_BANDS: readonly Band[] = WINDOWS.flatMap(({ rating, withinMs }, index) => {
    if (index === 0) return [{ rating, fromMs: -withinMs, toMs: withinMs }];
    const innerMs = WINDOWS[index - 1].withinMs;
    return [
        { rating, fromMs: -withinMs, toMs: -innerMs },
        { rating, fromMs: innerMs, toMs: withinMs },
    ] as Band[];
});
