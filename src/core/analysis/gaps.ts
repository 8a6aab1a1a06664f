import type { Gap } from '../schedule/clickOptions';
import { firstBeatOf, noteAt, type BeatSchedule } from '../schedule/schedule';
import { mean, range, scatter, type Line } from '../utils/numbers';
import {
    alignTaps,
    DOUBLE_WITHIN_MS,
    largestStepMsAt,
    scatterMsAt,
    usualSpacingMs,
} from './alignment';
import { beatTimesOf, lineThrough, roughnessOf, type MeantTap } from './meantTaps';
import { isScattered } from './unreadable';

/** What the player did in one stretch of silent bars. */
export interface GapReading extends Gap {
    /** A gap is `sparse` where it has too few notes to show a tempo, and `lost` where its taps follow none. */
    outcome: 'held' | 'stopped' | 'lost' | 'sparse';
    /** For the gap's own beats. */
    taps: MeantTap[];
    /** For beats after the gap, but made to the player's own pulse. */
    overrun: MeantTap[];
    /** The player owes the gap's beats up to this one. The click's return cuts a slow player short. */
    owedEndBeat: number;
    /** The offset against the beat's time through a gap that was held, and the taps that give it. */
    line: Line | null;
    lineTaps: MeantTap[];
    /** The offset at the downbeat on which the click returns. Null where the taps cannot tell. */
    returnMs: number | null;
}

export const FEWEST_GAP_NOTES = 2;
/** Alone, most people keep within this share of the tempo. */
const TEMPO_DOUBT = 0.06;
const ENTRY_DOUBT_MS = 10;
/** A player who counts alone skips about one note in 100. A pause of any length is as rare as two. */
const SKIP_COST = 4.6;
const PAUSE_SKIPS = 2;
/** A tap made later than this before the click returns may already be aimed at it. */
export const UNAIDED_UNTIL_MS = 50;
/** Such a tap is still the player's own within this many scatters of their line, unless the click fits it better. */
const ON_LINE = 2.5;
const CLICK_BETTER_BY_MS = 20;
/** Of the notes that were due, the share to tap and the share to reach. */
const TAPPED_SHARE = 0.6;
const REACHED_SHARE = 0.7;
/** Beyond these variances of the line at the return, in taps' own, it needs help and it says nothing. */
const SHORT_LINE = 1.2;
const USELESS_LINE = 5;
/** Another count of the notes that costs less than this more leaves the return in doubt. */
const DOUBTFUL_COST = 1;

/** The variance of the line through these taps at a time, as a multiple of one tap's. */
const leverageAt = (taps: readonly MeantTap[], timeMs: number): number => {
    const timesMs = beatTimesOf(taps);
    return 1 / taps.length + (timeMs - mean(timesMs)) ** 2 / scatter(timesMs);
};

/** Gives the taps to their notes one after another, so that a drift of more than a note does not lose the player. */
const countThrough = (
    schedule: BeatSchedule,
    timesMs: readonly number[],
    { firstBar, endBar }: Gap,
    entry: MeantTap,
): { taps: MeantTap[]; isDoubtful: boolean } => {
    const spacingMs = usualSpacingMs(schedule);
    const firstBeat = firstBeatOf(schedule, firstBar);
    // A bar more than the gap holds, for a player who runs ahead.
    const notes = range(firstBeatOf(schedule, endBar + 1) - firstBeat).map((note) => ({
        timeMs: noteAt(schedule.setup, firstBeat + note).timeMs,
        tapCost: 0,
    }));
    const [best, ...others] = alignTaps(notes, timesMs, {
        start: { ...entry, timeMs: entry.timeMs - entry.offsetMs, doubtMs: ENTRY_DOUBT_MS },
        spacingMs,
        tempoDoubt: TEMPO_DOUBT,
        largestStepMs: largestStepMsAt(spacingMs),
        skipCost: (count) => SKIP_COST * Math.min(count, PAUSE_SKIPS),
    });
    return {
        taps: best.pairs.map(({ note, tap }) => ({
            beat: firstBeat + note,
            timeMs: timesMs[tap],
            offsetMs: timesMs[tap] - notes[note].timeMs,
        })),
        isDoubtful: others.some(
            ({ cost, pairs }) =>
                cost < best.cost + DOUBTFUL_COST && pairs.at(-1)?.tap === best.pairs.at(-1)?.tap,
        ),
    };
};

/** A slow player's last taps, and the returning downbeat's, come after the click is back. */
const tapsOnLine = (
    schedule: BeatSchedule,
    laterMs: readonly number[],
    { endBar }: Gap,
    lineTaps: readonly MeantTap[],
    afterBeat: number,
    entryMs: number,
): MeantTap[] => {
    const { setup, barMs } = schedule;
    const line = lineThrough(lineTaps);
    const toleranceMs = ON_LINE * scatterMsAt(usualSpacingMs(schedule));
    const returnBeat = firstBeatOf(schedule, endBar);
    const clicksMs = range(firstBeatOf(schedule, endBar + 1) - returnBeat).map(
        (index) => noteAt(setup, returnBeat + index).timeMs + entryMs,
    );
    const taps: MeantTap[] = [];
    for (let beat = afterBeat + 1; beat <= returnBeat; beat++) {
        const { timeMs: noteMs, bar, quarters } = noteAt(setup, beat);
        if (beat === returnBeat && (bar > endBar || quarters > 0)) break;
        const widening = Math.sqrt(1 + leverageAt(lineTaps, endBar * barMs));
        const timeMs = laterMs.find((tapMs) => {
            const missMs = Math.abs(tapMs - noteMs - line.at(noteMs)) / widening;
            const fitsClickBetter = (clickMs: number): boolean =>
                Math.hypot(tapMs - clickMs, CLICK_BETTER_BY_MS) < missMs;
            return (
                tapMs > (taps.at(-1)?.timeMs ?? -Infinity) &&
                missMs <= toleranceMs &&
                !clicksMs.some(fitsClickBetter)
            );
        });
        if (timeMs === undefined) break;
        taps.push({ beat, timeMs, offsetMs: timeMs - noteMs });
    }
    return taps;
};

/** `entry` is where the player was at the last note before the gap, and `timesMs` are the taps after it. */
export const readGap = (
    schedule: BeatSchedule,
    timesMs: readonly number[],
    gap: Gap,
    entry: MeantTap,
): GapReading => {
    const { barMs, beatTimesMs } = schedule;
    const [firstBeat, returnBeat] = [gap.firstBar, gap.endBar].map((bar) =>
        firstBeatOf(schedule, bar),
    );
    const clickMs = gap.endBar * barMs;
    const untilMs = clickMs + entry.offsetMs - UNAIDED_UNTIL_MS;
    const unaidedMs = timesMs.filter((timeMs) => timeMs < untilMs);
    const counted = countThrough(schedule, unaidedMs, gap, entry);
    const own = counted.taps.filter(({ beat }) => beat < returnBeat);
    const unread = (outcome: GapReading['outcome']): GapReading => ({
        ...gap,
        outcome,
        taps: own,
        overrun: [],
        owedEndBeat: outcome === 'lost' ? returnBeat : firstBeat,
        line: null,
        lineTaps: [],
        returnMs: null,
    });
    if (returnBeat - firstBeat < FEWEST_GAP_NOTES) return unread('sparse');

    // Offsets run on from the last tap, since a line through one or two could lead anywhere.
    const lastOffsetMs = (own.at(-1) ?? entry).offsetMs;
    const dueCount = beatTimesMs
        .slice(firstBeat, returnBeat)
        .filter((timeMs) => timeMs + lastOffsetMs < untilMs).length;
    const reachedCount = (own.at(-1) ?? entry).beat + 1 - firstBeat;
    const strokeCount = unaidedMs.filter(
        (timeMs, at) => at === 0 || timeMs - unaidedMs[at - 1] > DOUBLE_WITHIN_MS,
    ).length;
    const isTappedThrough =
        own.length >= Math.max(FEWEST_GAP_NOTES, TAPPED_SHARE * dueCount) &&
        reachedCount >= REACHED_SHARE * dueCount;
    if (!isTappedThrough) return unread(strokeCount > own.length + 1 ? 'lost' : 'stopped');
    if (isScattered(schedule, roughnessOf(own))) return unread('lost');

    const isShort = leverageAt(own, clickMs) > SHORT_LINE;
    const before = isShort ? [entry, ...own] : own;
    const laterMs = timesMs.filter((timeMs) => timeMs >= untilMs && timeMs < untilMs + barMs);
    const lastBeat = counted.taps[counted.taps.length - 1].beat;
    const all = [
        ...counted.taps,
        ...tapsOnLine(schedule, laterMs, gap, before, lastBeat, entry.offsetMs),
    ];
    const downbeat = all.find(({ timeMs, offsetMs }) => Math.abs(timeMs - offsetMs - clickMs) < 1);
    const lineTaps = isShort && downbeat ? [...before, downbeat] : before;
    const line = lineThrough(lineTaps);
    const lineEndMs = leverageAt(lineTaps, clickMs) > USELESS_LINE ? null : line.at(clickMs);
    return {
        ...gap,
        outcome: 'held',
        taps: all.filter(({ beat }) => beat < returnBeat),
        overrun: all.filter(({ beat }) => beat >= returnBeat),
        owedEndBeat: firstBeat + dueCount,
        line,
        lineTaps,
        returnMs: counted.isDoubtful ? null : (downbeat?.offsetMs ?? lineEndMs),
    };
};
