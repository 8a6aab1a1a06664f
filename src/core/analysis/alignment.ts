import { stepsInQuarters } from '../patterns/rhythm';
import type { BeatSchedule } from '../schedule/schedule';
import { clamp, mean } from '../utils/numbers';

/**
 * Lines taps up with notes, in order, allowing skipped notes, extra taps and a moving offset. It is a
 * beam search. Each path follows the player's offset and tempo with a Kalman filter, and each cost is
 * minus the logarithm of a chance, so that the cheapest path is the likeliest story.
 */

export interface Note {
    timeMs: number;
    /** Added when it is tapped. Negative for a note that should be tapped, positive for one that may be. */
    tapCost: number;
}

/** Where the player is known to be, before the first note. */
export interface Entry {
    timeMs: number;
    offsetMs: number;
    doubtMs: number;
}

export interface PlayerModel {
    /** Where the offset is not known, the cost of a first tap at each. Infinity where that cannot be. */
    start: Entry | ((offsetMs: number) => number);
    /** The usual time between notes, which a person's scatter grows with. */
    spacingMs: number;
    /** Where it is not the usual scatter at that spacing. */
    scatterMs?: number;
    /** How far the player's tempo may be from the notes', as a share of it. */
    tempoDoubt: number;
    /** How far the player's offset may jump at once. */
    largestStepMs: number;
    /** Whether the click holds the offset where it is. */
    isPinned?: boolean;
    /** The cost of passing this many notes at once, where the notes' own costs do not cover it. */
    skipCost?: (count: number) => number;
}

export interface Alignment {
    cost: number;
    /** Indexes, in order. */
    pairs: { note: number; tap: number }[];
}

/** A tap this soon after another is a bounce or a second finger. */
export const DOUBLE_WITHIN_MS = 80;

const MOST_PATHS = 10;
/** A path that costs this much more than the best is dropped. */
const HOPELESS_COST = 11;
/** About one tap in 30 is an extra one, and one in 12 of those that closely follow another. */
const EXTRA_COST = 3.5;
const DOUBLE_COST = 2.5 + Math.log(DOUBLE_WITHIN_MS);
/** The variance that the offset and the tempo gain in each ms, as the player wanders. */
const OFFSET_WANDER = 0.12;
const TEMPO_WANDER_PER_DOUBT = 2e-5;

/** How often a tap that is far off is a lasting step, and not one mistake. */
const STEP_SHARE = 0.4;

interface Path {
    cost: number;
    /** The latest pair. */
    note: number;
    noteMs: number;
    tap: number;
    offsetMs: number;
    /** The ms that the offset gains in each ms. */
    rate: number;
    offsetVariance: number;
    covariance: number;
    rateVariance: number;
    previous: Path | null;
}

/** Student's t with 3 degrees of freedom. Its long tails let one wild tap stay with its note. */
export const missCost = (missMs: number, variance: number): number =>
    1 + Math.log(variance * (1 + (missMs * missMs) / (3 * variance)) ** 4) / 2;

/** However long the rests, a player counts the pulse through them. */
const LONGEST_SPACING_MS = 1500;

/** The time between notes, as the reading takes it. Where a few close notes lie among long rests, they count the most. */
export const usualSpacingMs = ({ pattern, quarterMs, spacingMs }: BeatSchedule): number => {
    const harmonicMs = quarterMs / mean(stepsInQuarters(pattern).map((step) => 1 / step));
    return Math.min(spacingMs, 1.25 * harmonicMs, LONGEST_SPACING_MS);
};

/** How much a person's taps scatter about their own pulse. */
export const scatterMsAt = (spacingMs: number): number => Math.hypot(14, 0.03 * spacingMs);

/** Among closer notes, a path that could jump would find a note for any tap at all. */
const STEPLESS_SPACING_MS = 180;

export const largestStepMsAt = (spacingMs: number): number =>
    Math.max(0, (spacingMs - STEPLESS_SPACING_MS) / 3);

const byCost = (a: Path, b: Path): number => a.cost - b.cost;

const pathFrom = (
    { timeMs, offsetMs, doubtMs }: Entry,
    tempoDoubt: number,
    pair = { cost: 0, note: -1, tap: -1 },
): Path => ({
    cost: pair.cost,
    note: pair.note,
    noteMs: timeMs,
    tap: pair.tap,
    offsetMs,
    rate: 0,
    offsetVariance: doubtMs ** 2,
    covariance: 0,
    rateVariance: tempoDoubt ** 2,
    previous: null,
});

const alignmentOf = (last: Path): Alignment => {
    const pairs = [];
    for (let path: Path | null = last; path && path.note >= 0; path = path.previous)
        pairs.push({ note: path.note, tap: path.tap });
    return { cost: last.cost, pairs: pairs.reverse() };
};

/** The likeliest alignments, best first. Both lists are in time order. The work grows as the taps do. */
export const alignTaps = (
    notes: readonly Note[],
    tapTimesMs: readonly number[],
    {
        start,
        spacingMs,
        scatterMs = scatterMsAt(spacingMs),
        tempoDoubt,
        largestStepMs,
        isPinned,
        skipCost,
    }: PlayerModel,
): Alignment[] => {
    const noise = scatterMs ** 2;
    const tempoWander = TEMPO_WANDER_PER_DOUBT * tempoDoubt ** 2;
    const offsetWander = isPinned ? 0 : OFFSET_WANDER;
    const extraCost = EXTRA_COST + Math.log(spacingMs);

    let paths = typeof start === 'function' ? [] : [pathFrom(start, tempoDoubt)];
    let grown: Path[] = [];
    /** The cost of having found no note for any tap so far. */
    let unstartedCost = 0;
    let bestCost = Infinity;

    /** Of two paths that give this tap the same note, only the cheaper can win. */
    const keep = (path: Path): void => {
        bestCost = Math.min(bestCost, path.cost);
        let rival = 0;
        while (rival < grown.length && grown[rival].note !== path.note) rival++;
        if (rival === grown.length || path.cost < grown[rival].cost) grown[rival] = path;
    };

    const startAt = (tap: number, startCost: (offsetMs: number) => number): void => {
        const timeMs = tapTimesMs[tap];
        const reachMs = Math.max(1000, spacingMs);
        for (let note = 0; note < notes.length && notes[note].timeMs < timeMs + reachMs; note++) {
            const offsetMs = timeMs - notes[note].timeMs;
            if (offsetMs > reachMs) continue;
            const cost = unstartedCost + startCost(offsetMs) + notes[note].tapCost;
            if (cost === Infinity) continue;
            const entry = { timeMs: notes[note].timeMs, offsetMs, doubtMs: scatterMs };
            keep(pathFrom(entry, tempoDoubt, { cost, note, tap }));
        }
    };

    const extend = (path: Path, note: number, tap: number): void => {
        const { timeMs, tapCost } = notes[note];
        const stepMs = timeMs - path.noteMs;
        const expectedMs = path.offsetMs + path.rate * stepMs;
        const covariance = path.covariance + path.rateVariance * stepMs;
        const variance =
            path.offsetVariance + (path.covariance + covariance + offsetWander) * stepMs;
        const missMs = tapTimesMs[tap] - timeMs - expectedMs;
        const passingCost = skipCost?.(note - path.note - 1) ?? 0;
        const cost = path.cost + passingCost + tapCost + missCost(missMs, variance + noise);
        if (cost > bestCost + HOPELESS_COST) return;
        // The further off a tap is, the less it is believed. It may be a real step, which the next tap will tell.
        const step = clamp(
            STEP_SHARE * (missMs * missMs - 4 * (variance + noise)),
            0,
            largestStepMs ** 2,
        );
        const doubt = variance + (noise * (3 + (missMs * missMs) / (variance + noise))) / 4;
        keep({
            cost,
            note,
            noteMs: timeMs,
            tap,
            offsetMs: expectedMs + (missMs * variance) / doubt,
            rate: path.rate + (missMs * covariance) / doubt,
            offsetVariance: step + variance - (variance * variance) / doubt,
            covariance: covariance - (covariance * variance) / doubt,
            rateVariance:
                path.rateVariance + tempoWander * stepMs - (covariance * covariance) / doubt,
            previous: path,
        });
    };

    for (let tap = 0; tap < tapTimesMs.length; tap++) {
        const timeMs = tapTimesMs[tap];
        const isDouble = tap > 0 && timeMs - tapTimesMs[tap - 1] <= DOUBLE_WITHIN_MS;
        const unmatchedCost = isDouble ? DOUBLE_COST : extraCost;
        const canStart = paths.length === 0 || unstartedCost <= bestCost + HOPELESS_COST;
        grown = [];
        bestCost = Infinity;
        for (const path of paths) {
            const meantMs = path.noteMs + (timeMs - path.noteMs - path.offsetMs) / (1 + path.rate);
            let after = path.note + 1;
            while (after < notes.length && notes[after].timeMs < meantMs) after++;
            if (after - 1 > path.note) extend(path, after - 1, tap);
            if (after < notes.length) extend(path, after, tap);
            // The path itself goes on as the story in which this tap is an extra one.
            path.cost += unmatchedCost;
            bestCost = Math.min(bestCost, path.cost);
        }
        if (canStart && typeof start === 'function') startAt(tap, start);
        unstartedCost += unmatchedCost;
        for (const path of paths) if (path.cost <= bestCost + HOPELESS_COST) grown.push(path);
        paths = grown.sort(byCost).slice(0, MOST_PATHS);
        while (paths.length > 0 && paths[paths.length - 1].cost > bestCost + HOPELESS_COST)
            paths.pop();
    }
    return paths.map(alignmentOf);
};
