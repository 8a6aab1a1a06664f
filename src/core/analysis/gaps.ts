import { PHRASE_BARS, type Gap } from '../schedule/clickOptions';
import { fitLine, range, type Line } from '../utils/numbers';
import { firstBeatOf, noteAt, type BeatSchedule } from '../schedule/schedule';
import { tapTimesOf, type MatchedTaps } from '../scoring/judge';
import { alignTaps, largestStepMsAt, missCost, scatterMsAt } from './alignment';
import { alignPacedTaps, beatTimesOf, medianOffset, SKIP_COST, type MeantTap } from './pacedTaps';

/** What the player did in one stretch of silent bars. */
export interface GapReading extends Gap {
    /** For the gap's own beats. */
    taps: MeantTap[];
    /** Taps of a player who ran ahead, for beats after the gap. */
    overrunTimesMs: number[];
    /** The offset against the beat's time, through the gap. Null with too few taps. */
    line: Line | null;
    /** The offset at the downbeat on which the click returns. Null with too few taps. */
    returnMs: number | null;
}

const FEWEST_TAPS = 2;
/** Alone, most people keep within this share of the tempo. */
const TEMPO_DOUBT = 0.06;
/** A tap made later than this before the click returns may already be aimed at it. */
const UNAIDED_UNTIL_MS = 50;
/** Such a tap still counts as unaided if it is within this many scatters of the line. */
const ON_LINE = 2.5;

export const lineThrough = (taps: readonly MeantTap[]): Line =>
    fitLine(
        beatTimesOf(taps),
        taps.map(({ offsetMs }) => offsetMs),
    );

/**
 * Follows the player through a gap from the offset at which they entered it, note after note, so that
 * they are not lost when they drift by more than a beat.
 */
export const readGap = (
    schedule: BeatSchedule,
    tapTimesMs: readonly number[],
    gap: Gap,
    before: readonly MeantTap[],
): GapReading => {
    const { setup, barMs, spacingMs } = schedule;
    const [firstBeat, returnBeat] = [gap.firstBar, gap.endBar].map((bar) =>
        firstBeatOf(schedule, bar),
    );
    const lastBar = before
        .filter(({ beat }) => beat < firstBeat)
        .slice(-Math.max(firstBeat - firstBeatOf(schedule, gap.firstBar - 1), 4));
    const entryMs = medianOffset(lastBar) || 0;
    const fromMs = Math.max(
        lastBar.at(-1)?.timeMs ?? -Infinity,
        (noteAt(setup, firstBeat - 1).timeMs + gap.firstBar * barMs) / 2 + entryMs,
    );
    const untilMs = gap.endBar * barMs + entryMs - UNAIDED_UNTIL_MS;
    const nearMs = tapTimesMs.filter((timeMs) => timeMs > fromMs && timeMs < untilMs + barMs);
    const unaidedMs = nearMs.filter((timeMs) => timeMs < untilMs);

    // A bar more than the gap holds, for a player who runs ahead.
    const notes = range(firstBeatOf(schedule, gap.endBar + 1) - firstBeat).map((note) => ({
        timeMs: noteAt(setup, firstBeat + note).timeMs,
        tapCost: -SKIP_COST,
    }));
    const best = alignTaps(notes, unaidedMs, {
        spacingMs,
        tempoDoubt: TEMPO_DOUBT,
        largestStepMs: largestStepMsAt(spacingMs),

        startCost: (offsetMs, note) => {
            const aloneMs = notes[note].timeMs - notes[0].timeMs + spacingMs;
            return missCost(
                offsetMs - entryMs,
                scatterMsAt(spacingMs) ** 2 + (TEMPO_DOUBT * aloneMs) ** 2,
            );
        },
    }).at(0);
    const meant = (beat: number, timeMs: number): MeantTap => ({
        beat,
        timeMs,
        offsetMs: timeMs - noteAt(setup, beat).timeMs,
    });
    const all = (best?.pairs ?? []).map(({ note, tap }) => meant(firstBeat + note, unaidedMs[tap]));
    const ownTaps = (): MeantTap[] => all.filter(({ beat }) => beat < returnBeat);
    if (ownTaps().length < FEWEST_TAPS)
        return { ...gap, taps: ownTaps(), overrunTimesMs: [], line: null, returnMs: null };

    // A slow player's last taps, and the returning downbeat's, come after the click is back.
    for (let last = all[all.length - 1]; last.beat < returnBeat;) {
        const stepMs = noteAt(setup, last.beat + 1).timeMs - noteAt(setup, last.beat).timeMs;
        const dueMs = last.timeMs + stepMs * (1 + lineThrough(all).slope);
        const timeMs = nearMs.find(
            (tapMs) =>
                tapMs >= untilMs && Math.abs(tapMs - dueMs) <= ON_LINE * scatterMsAt(spacingMs),
        );
        if (timeMs === undefined) break;
        last = meant(last.beat + 1, timeMs);
        all.push(last);
    }

    const taps = ownTaps();
    const line = lineThrough(taps);
    const overrun = all.slice(taps.length);
    return {
        ...gap,
        taps,
        overrunTimesMs: overrun.map(({ timeMs }) => timeMs),
        line,
        returnMs:
            overrun.find(({ beat }) => beat === returnBeat)?.offsetMs ??
            line.at(gap.endBar * barMs),
    };
};

/** How early or late the player came back, from the taps so far. It reads this gap's phrase alone. */
export const gapReturnMs = (
    schedule: BeatSchedule,
    matched: MatchedTaps,
    gap: Gap,
): number | null => {
    const { barMs, spacingMs } = schedule;
    const firstBar = gap.firstBar - (gap.firstBar % PHRASE_BARS);
    const timesMs = tapTimesOf(schedule, matched).filter(
        (timeMs) => timeMs > firstBar * barMs - spacingMs / 2,
    );
    const { taps } = alignPacedTaps(schedule, timesMs, {
        fromBeat: firstBeatOf(schedule, firstBar),
        endBeat: firstBeatOf(schedule, gap.firstBar),
        latencyMsUsed: 0,
    });
    return readGap(schedule, timesMs, gap, taps).returnMs;
};
