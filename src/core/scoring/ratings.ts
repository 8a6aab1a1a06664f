export const RATINGS = ['perfect', 'great', 'good', 'okay', 'miss'] as const;
export type Rating = (typeof RATINGS)[number];

/** A tap further than this from every free beat is a stray. */
export const MATCH_WINDOW_MS = 100;

/** `points` is the rating's weight in hundredths, so that sums are exact. */
export const WINDOWS = [
    { rating: 'perfect', withinMs: 15, points: 100, keepsCombo: true },
    { rating: 'great', withinMs: 35, points: 80, keepsCombo: true },
    { rating: 'good', withinMs: 60, points: 50, keepsCombo: true },
    { rating: 'okay', withinMs: MATCH_WINDOW_MS, points: 25, keepsCombo: false },
] as const;

export const STRAY_PENALTY_POINTS = 25;

export const GRADES = [
    { grade: 'A+', fromPct: 95 },
    { grade: 'A', fromPct: 90 },
    { grade: 'B', fromPct: 80 },
    { grade: 'C', fromPct: 70 },
    { grade: 'D', fromPct: 60 },
    { grade: 'F', fromPct: 0 },
] as const;
export type Grade = (typeof GRADES)[number]['grade'];

/** Whole ms from a beat to its tap, positive when late. Null where the beat has no tap. */
export type Offset = number | null;

export const windowOf = (offsetMs: Offset): (typeof WINDOWS)[number] | undefined =>
    offsetMs === null ? undefined : WINDOWS.find(({ withinMs }) => Math.abs(offsetMs) <= withinMs);

export const rate = (offsetMs: Offset): Rating => windowOf(offsetMs)?.rating ?? 'miss';

const gradeIndex = (accuracyPct: number): number =>
    GRADES.findIndex(({ fromPct }) => accuracyPct >= fromPct);

export const gradeOf = (accuracyPct: number): Grade => GRADES[gradeIndex(accuracyPct)].grade;

/** Grade A or better. */
export const isClean = (accuracyPct: number): boolean => gradeOf(accuracyPct).startsWith('A');

/** Cut to one decimal, not rounded, so that the figure never promises a better grade. */
export const shownAccuracy = (accuracyPct: number, decimals = 1): number =>
    // The nudge absorbs binary rounding, which can leave an exact tenth just under itself.
    Math.floor(accuracyPct * 10 ** decimals + 1e-9) / 10 ** decimals;

/** The fewest decimals at which two accuracies that differ are seen to. */
export const decimalsToTellApart = (aPct: number, bPct: number): number =>
    [1, 2, 3, 4].find(
        (decimals) => shownAccuracy(aPct, decimals) !== shownAccuracy(bPct, decimals),
    ) ?? 1;

/** The next grade up and the percentage points to it, as shown. Null at A+. */
export const nextGrade = (accuracyPct: number): { grade: Grade; gapPct: number } | null => {
    const index = gradeIndex(accuracyPct);
    if (index === 0) return null;
    const { grade, fromPct } = GRADES[index - 1];
    return { grade, gapPct: Math.round((fromPct - shownAccuracy(accuracyPct)) * 10) / 10 };
};
