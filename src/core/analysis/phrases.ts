import { gapsOf, PHRASE_BARS, type Gap } from '../schedule/clickOptions';
import { beatsUpTo, firstBeatOf, noteAt, type BeatSchedule } from '../schedule/schedule';
import { median } from '../utils/numbers';
import { usualSpacingMs } from './alignment';
import { readGap, UNAIDED_UNTIL_MS, type GapReading } from './gaps';
import { medianOffset, offsetsOf, type MeantTap } from './meantTaps';
import { alignPacedTaps } from './pacedTaps';
import { alignRejoining, SPARE_NOTES } from './rejoining';
import { LONGEST_DELAY_MS, type SoundPath } from './steadyOffset';

/**
 * With silent bars a run is read a phrase at a time: its bars with the click, then its gap. A phrase
 * needs only the one before it, so Play can read a gap as it ends and get what Results will.
 */

interface ClickBars {
    taps: MeantTap[];
    /** Without those that were finding the click again. */
    settled: MeantTap[];
    /** The player owes the beats from this one on. */
    settledBeat: number;
    rivalOffsetMs: number | null;
}

export interface Phrase extends ClickBars {
    /** Null where the run ends before it. */
    gap: GapReading | null;
    /** The latest settled taps, of this phrase and earlier ones, which give the player's usual offset. */
    recent: MeantTap[];
}

const RECENT_TAPS = 12;
/** With fewer, the player has not begun and their offset is still to find. */
const BEGUN_TAPS = 2;

const between = (timesMs: readonly number[], afterMs: number, untilMs: number): number[] =>
    timesMs.filter((timeMs) => timeMs > afterMs && timeMs < untilMs);

const readClickBars = (
    schedule: BeatSchedule,
    timesMs: readonly number[],
    firstBar: number,
    gap: Gap | undefined,
    before: Phrase | undefined,
    path: SoundPath,
): ClickBars => {
    const { setup, bars, barMs } = schedule;
    const firstBeat = firstBeatOf(schedule, firstBar);
    const endBeat = firstBeatOf(schedule, gap?.firstBar ?? bars);
    const usualMs = medianOffset(before?.recent ?? []) || 0;
    const lastOwn = before?.gap && (before.gap.overrun.at(-1) ?? before.gap.taps.at(-1));
    const afterMs = Math.max(
        lastOwn?.timeMs ?? -Infinity,
        before ? firstBar * barMs + usualMs - usualSpacingMs(schedule) / 2 : -Infinity,
    );
    // Play knows no tap from after the gap.
    const knownMs = gap ? gap.endBar * barMs + Math.min(0, usualMs) - UNAIDED_UNTIL_MS : Infinity;
    // A player who ran several notes ahead goes back for them.
    const fromBeat = firstBeat + (before?.gap?.overrun.at(0)?.beat === firstBeat ? 1 : 0);

    if (before && before.recent.length >= BEGUN_TAPS) {
        const untilMs = noteAt(setup, endBeat + SPARE_NOTES - 1).timeMs + usualMs;
        return {
            ...alignRejoining(schedule, between(timesMs, afterMs, Math.min(knownMs, untilMs)), {
                firstBar,
                fromBeat,
                endBeat,
                usualMs,
                returnMs: before.gap?.returnMs ?? null,
            }),
            rivalOffsetMs: before.rivalOffsetMs,
        };
    }

    // The last taps on a delayed output fall in the gap, so its first notes are lined up too.
    const untilMs = Math.min(knownMs, (gap?.firstBar ?? Infinity) * barMs + LONGEST_DELAY_MS);
    const opening = alignPacedTaps(schedule, between(timesMs, afterMs, untilMs), {
        ...path,
        fromBeat,
        endBeat: beatsUpTo(schedule, untilMs + path.latencyMsUsed + LONGEST_DELAY_MS),
        isUnfinished: true,
    });
    const taps = opening.taps.filter(({ beat }) => beat < endBeat);
    const rivalOffsetMs = taps.length > 0 ? opening.rivalOffsetMs : null;
    return { taps, settled: taps, settledBeat: firstBeat, rivalOffsetMs };
};

/** Where the player was at the last note before a gap, or a bar before it where that is a rest. */
const entryInto = (
    schedule: BeatSchedule,
    { firstBar }: Gap,
    taps: readonly MeantTap[],
    recent: readonly MeantTap[],
): MeantTap => {
    const beat = firstBeatOf(schedule, firstBar) - 1;
    const usualMs = medianOffset(recent) || 0;
    const lastMs = offsetsOf(taps.filter((tap) => tap.beat >= beat - 1));
    const offsetMs = median([usualMs, ...lastMs]);
    const noteMs = Math.max(schedule.beatTimesMs[beat], (firstBar - 1) * schedule.barMs);
    return { beat, timeMs: noteMs + offsetMs, offsetMs };
};

/** `timesMs` are all the taps so far, in order. */
const readPhrase = (
    schedule: BeatSchedule,
    timesMs: readonly number[],
    index: number,
    before: Phrase | undefined,
    path: SoundPath,
): Phrase => {
    const firstBar = index * PHRASE_BARS;
    const gap = gapsOf(schedule.setup).at(index);
    const clickBars = readClickBars(schedule, timesMs, firstBar, gap, before, path);
    const recent = [...(before?.recent ?? []), ...clickBars.settled].slice(-RECENT_TAPS);
    const phrase = { ...clickBars, recent };
    if (!gap) return { ...phrase, gap: null };

    const entry = entryInto(schedule, gap, clickBars.taps, recent);
    const last = clickBars.taps.at(-1);
    const afterMs =
        last?.beat === entry.beat ? last.timeMs : Math.max(entry.timeMs, last?.timeMs ?? -Infinity);
    return { ...phrase, gap: readGap(schedule, between(timesMs, afterMs, Infinity), gap, entry) };
};

/**
 * Gives the phrases up to the one that ends on `endBar`, from the taps so far. Those before the last are
 * kept, so each call costs one phrase however long the playing has gone on.
 */
export type PhraseReader = (timesMs: readonly number[], endBar: number) => Phrase[];

export const createPhraseReader = (schedule: BeatSchedule, path: SoundPath): PhraseReader => {
    const finished: Phrase[] = [];
    return (timesMs, endBar) => {
        const last = Math.ceil(endBar / PHRASE_BARS) - 1;
        const read = (index: number): Phrase =>
            readPhrase(schedule, timesMs, index, finished[index - 1], path);
        while (finished.length < last) finished.push(read(finished.length));
        return [...finished.slice(0, last), read(last)];
    };
};
