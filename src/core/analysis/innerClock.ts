import { patternOf } from '../patterns/patterns';
import { notesBeforeBar } from '../patterns/rhythm';
import { PHRASE_BARS } from '../schedule/clickOptions';
import type { BeatSchedule } from '../schedule/schedule';
import type { RunSetup } from '../schedule/setup';
import { scatter, sum } from '../utils/numbers';
import { SURE_Z, WORTHWHILE_TREND_MS, type Scatter } from './evidence';
import type { Finding } from './findings';
import type { GapReading } from './gaps';
import { beatTimesOf, missesFromLine } from './meantTaps';
import type { Reading } from './reading';

/** How the player kept time in the silent bars. */
export interface InnerClock {
    heldBpm: number;
    /** About a line through each gap's taps, so that a tempo of one's own is not counted. */
    aloneSpreadMs: number | null;
    aloneScatter: Scatter;
    /** A tempo of the player's own, or none that lasted. Its size is what it adds up to over a gap. */
    habit: Finding | null;
}

/** The ms that the offset gains in each ms, and the squared spread of the times that tell it. */
interface Slope {
    slope: number;
    weight: number;
}

const TENTHS_FROM_NOTES = 6;
/** Offsets alone wander more than a line through them shows, so the error of a held tempo is widened. */
const ALONE_ERROR_FACTOR = 1.6;
/** A few taps say little of their own spread, so it starts from a usual one, as if from this many. */
const USUAL_SPREAD_MS = 15;
const USUAL_SPREAD_TAPS = 3;

/** A gap of a few notes cannot give a tempo to 0.1 BPM. */
export const heldTempoDecimals = (setup: RunSetup): number => {
    const notesBefore = (bar: number): number => notesBeforeBar(patternOf(setup), bar);
    const gapNotes = notesBefore(PHRASE_BARS) - notesBefore(PHRASE_BARS - (setup.silentBars ?? 0));
    return gapNotes >= TENTHS_FROM_NOTES ? 1 : 0;
};

const bpmOf = ({ setup }: BeatSchedule, slope: number): number => setup.bpm / (1 + slope);

const habitOf = (
    schedule: BeatSchedule,
    each: readonly Slope[],
    all: Slope,
    { squares, freedom }: Scatter,
): Finding | null => {
    const { setup, barMs } = schedule;
    const spreadMs = Math.sqrt(
        (squares + USUAL_SPREAD_TAPS * USUAL_SPREAD_MS ** 2) / (freedom + USUAL_SPREAD_TAPS),
    );
    const gainedMs = (slope: number): number => Math.abs(slope) * (setup.silentBars ?? 0) * barMs;
    const isOwnTempo = ({ slope, weight }: Slope, decimals: number): boolean =>
        Math.abs(slope) * Math.sqrt(weight) >= SURE_Z * ALONE_ERROR_FACTOR * spreadMs &&
        gainedMs(slope) >= WORTHWHILE_TREND_MS &&
        // It has to show in the figure.
        Number(bpmOf(schedule, slope).toFixed(decimals)) !== setup.bpm;

    const slopes = each.filter((one) => isOwnTempo(one, 0)).map(({ slope }) => slope);
    const [fastest, slowest] = [Math.min(...slopes), Math.max(...slopes)];
    if (fastest < 0 && slowest > 0) {
        const wholeBpm = (slope: number): number => Math.round(bpmOf(schedule, slope));
        const ms = Math.max(gainedMs(fastest), gainedMs(slowest));
        return { kind: 'wavering', ms, range: [wholeBpm(slowest), wholeBpm(fastest)] };
    }
    if (!isOwnTempo(all, heldTempoDecimals(setup))) return null;
    return {
        kind: all.slope < 0 ? 'speeding' : 'slowing',
        ms: gainedMs(all.slope),
        bpm: bpmOf(schedule, all.slope),
        isAlone: true,
    };
};

/** Null where no gap was tapped through. */
export const innerClockOf = (schedule: BeatSchedule, { gaps }: Reading): InnerClock | null => {
    const held = gaps.flatMap(({ line, lineTaps }) =>
        line ? [{ lineTaps, slope: line.slope, weight: scatter(beatTimesOf(lineTaps)) }] : [],
    );
    if (held.length === 0) return null;
    const weight = sum(held.map((gap) => gap.weight));
    const slope = sum(held.map((gap) => gap.slope * gap.weight)) / weight;
    const aloneScatter = {
        squares: sum(held.map(({ lineTaps }) => scatter(missesFromLine(lineTaps)))),
        freedom: sum(held.map(({ lineTaps }) => lineTaps.length - 2)),
    };
    const { squares, freedom } = aloneScatter;
    return {
        heldBpm: bpmOf(schedule, slope),
        aloneSpreadMs: freedom > 0 ? Math.sqrt(squares / freedom) : null,
        aloneScatter,
        habit: habitOf(schedule, held, { slope, weight }, aloneScatter),
    };
};

/** Whether the player waited for the click in half of the gaps or more. One who had left off already did not. */
export const stopsInGaps = ({ notes }: BeatSchedule, { gaps, paced }: Reading): boolean => {
    const wasPlaying = ({ firstBar }: GapReading): boolean =>
        paced.some(
            ({ beat }) =>
                Math.floor(notes[beat].bar / PHRASE_BARS) === Math.floor(firstBar / PHRASE_BARS),
        );
    const stopped = gaps.filter((gap) => gap.outcome === 'stopped' && wasPlaying(gap)).length;
    return stopped > 0 && 2 * stopped >= gaps.filter(({ outcome }) => outcome !== 'sparse').length;
};
