import { mean } from '../utils/numbers';
import type { Run } from '../runs/run';
import type { BeatSchedule } from '../schedule/schedule';
import { CENTRED_WITHIN_MS, spreadWord } from './breakdown';
import { HUMAN_LATE_MS } from './delay';
import type { Column, Evidence } from './evidence';
import type { Finding } from './findings';
import { lineThrough } from './gaps';
import type { InnerClock } from './innerClock';
import { isSwung, noteGroupsOf } from './noteGroups';
import { beatTimesOf, LONGEST_DELAY_MS, type MeantTap } from './pacedTaps';

/** About 1% by chance. */
const SURE_Z = 2.6;
/** Stricter, since up to fifteen groups of notes each get a try. */
const SURE_NOTE_Z = 3.3;
/** A second such habit in one run is rarer still. */
const SURE_SECOND_NOTE_Z = 3.6;
const WORTHWHILE_NOTE_MS = 12;
const WORTHWHILE_TREND_MS = 25;
const FEWEST_NOTE_TAPS = 3;
const MOST_NOTE_HABITS = 2;
/** Uneven means surely wider than this: the lower end of a one-sided 95% interval is above it. */
const ORDINARY_SPREAD_MS = 20;
const ONE_SIDED_Z = 1.65;
/** Offsets alone wander more than a line through them shows, so the error of a held tempo is widened. */
const ALONE_ERROR_FACTOR = 1.6;

/** A straight eighth comes a sixth of a beat before a swung one. */
const isPlayedStraight = (sizeMs: number, quarterMs: number): boolean =>
    Math.abs(sizeMs / (quarterMs / 6) + 1) < 0.4;

/** The notes that stand apart from the rest, the clearest first, each tested with the earlier ones taken out. */
const noteHabits = (
    { pattern, notes, quarterMs }: BeatSchedule,
    taps: readonly MeantTap[],
    evidence: Evidence,
    known: readonly Column[],
): { finding: Finding; column: Column }[] => {
    const groups = noteGroupsOf(pattern).map((group) => ({
        group,
        column: taps.map(({ beat }) => (group.members[notes[beat].position] ? 1 : 0)),
    }));
    const found: { finding: Finding; column: Column }[] = [];
    while (found.length < MOST_NOTE_HABITS) {
        const test = evidence.given([...known, ...found.map(({ column }) => column)]);
        const sureZ = found.length === 0 ? SURE_NOTE_Z : SURE_SECOND_NOTE_Z;
        const clearest = groups
            .map((candidate) => ({ ...candidate, ...test(candidate.column) }))
            .filter(({ group, column, sizeMs, z }) => {
                if (z < sureZ || Math.abs(sizeMs) < WORTHWHILE_NOTE_MS) return false;
                const own = taps.filter((_, at) => column[at] === 1);
                // The one note that is on time, among others that are not, is not the weak one.
                const isOnTime =
                    'position' in group.name &&
                    Math.abs(mean(own.map(({ offsetMs }) => offsetMs))) < Math.abs(sizeMs) / 3;
                return (
                    !isOnTime && Math.min(own.length, taps.length - own.length) >= FEWEST_NOTE_TAPS
                );
            })
            .sort((a, b) => b.z - a.z)
            .at(0);
        if (!clearest) break;
        const { group, column, sizeMs } = clearest;
        found.push({
            column,
            finding: {
                kind: sizeMs < 0 ? 'note-early' : 'note-late',
                ms: Math.abs(sizeMs),
                note: group.name,
                isStraight: isSwung(pattern, group.name) && isPlayedStraight(sizeMs, quarterMs),
            },
        });
    }
    return found;
};

/** How a run's taps were timed. Against the heard click, no delay is left in them. */
export type Timing = Pick<Run, 'latencyMsUsed'> & Partial<Pick<Run, 'isClickHeard'>>;

/** A steady offset is the player's, unless it is what a wrong calibration would give. */
const leanFinding = (leanMs: number, { latencyMsUsed, isClickHeard }: Timing): Finding => {
    const ms = Math.abs(leanMs);
    if (isClickHeard) return { kind: leanMs > 0 ? 'dragging' : 'rushing', ms };
    if (leanMs > 0)
        return {
            kind: leanMs > HUMAN_LATE_MS && leanMs < LONGEST_DELAY_MS ? 'delay' : 'dragging',
            ms,
        };
    const isDelayGone =
        ms > HUMAN_LATE_MS &&
        latencyMsUsed > HUMAN_LATE_MS &&
        ms < latencyMsUsed + HUMAN_LATE_MS * 1.5;
    return { kind: isDelayGone ? 'over-calibrated' : 'rushing', ms };
};

/** Habits in when the taps made to the click fall: single notes, a trend, a lean and unevenness. */
export const timingHabits = (
    schedule: BeatSchedule,
    taps: readonly MeantTap[],
    evidence: Evidence,
    timing: Timing,
): Finding[] => {
    const timesMs = beatTimesOf(taps);
    const [firstMs, lastMs] = [timesMs[0], timesMs[timesMs.length - 1]];
    const middleMs = mean(timesMs);
    const level = taps.map(() => 1);
    const rise = timesMs.map((timeMs) => (timeMs - middleMs) / (lastMs - firstMs));

    const notes = noteHabits(schedule, taps, evidence, [level, rise]);
    const noteColumns = notes.map(({ column }) => column);
    const findings = notes.map(({ finding }) => finding);
    const others = taps.filter((_, at) => noteColumns.every((column) => column[at] === 0));
    if (others.length < FEWEST_NOTE_TAPS) return findings;

    const line = lineThrough(others);
    const trend = evidence.given([level, ...noteColumns])(rise);
    const hasTrend = trend.z >= SURE_Z && Math.abs(trend.sizeMs) >= WORTHWHILE_TREND_MS;
    if (hasTrend) {
        findings.push({
            kind: trend.sizeMs < 0 ? 'speeding' : 'slowing',
            ms: Math.abs(line.slope) * (lastMs - firstMs),
            bpm: schedule.setup.bpm / (1 + line.slope),
            isAlone: false,
        });
    }

    // A player who drifts away from the click is early or late because of that, not besides it.
    const leanMs = mean(others.map(({ offsetMs }) => offsetMs));
    const isFromTrend = hasTrend && line.at(firstMs) / leanMs < 0.5;
    const lean = evidence.given([rise, ...noteColumns])(level);
    if (lean.z >= SURE_Z && Math.round(Math.abs(leanMs)) >= CENTRED_WITHIN_MS && !isFromTrend)
        findings.push(leanFinding(leanMs, timing));

    const { noiseMs, freedom } = evidence;
    if (
        spreadWord(noiseMs) === 'uneven' &&
        noiseMs * (1 - ONE_SIDED_Z / Math.sqrt(2 * freedom)) > ORDINARY_SPREAD_MS
    )
        findings.push({ kind: 'uneven', ms: noiseMs });
    return findings;
};

/** A tempo of the player's own in the silent bars. Its size is what it adds up to over a gap. */
export const aloneHabits = (
    { setup, barMs }: BeatSchedule,
    innerClock: InnerClock | null,
): Finding[] => {
    if (!innerClock || innerClock.heldErrorBpm === null) return [];
    const { heldBpm, heldErrorBpm } = innerClock;
    const ms = Math.abs(setup.bpm / heldBpm - 1) * (setup.silentBars ?? 0) * barMs;
    const isSure = Math.abs(heldBpm - setup.bpm) >= SURE_Z * ALONE_ERROR_FACTOR * heldErrorBpm;
    return isSure && ms >= WORTHWHILE_TREND_MS
        ? [{ kind: heldBpm > setup.bpm ? 'speeding' : 'slowing', ms, bpm: heldBpm, isAlone: true }]
        : [];
};
