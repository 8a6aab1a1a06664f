import { mean } from '../utils/numbers';
import type { BeatSchedule } from '../schedule/schedule';
import { driftWord } from './breakdown';
import { SURE_Z, WORTHWHILE_TREND_MS, type Column, type Evidence } from './evidence';
import type { Finding } from './findings';
import { beatTimesOf, lineThrough, offsetsOf, type MeantTap } from './meantTaps';
import { isSwung, noteGroupsOf } from './noteGroups';

/** Stricter than for one test, since this many groups of notes each get a try. More make it stricter still. */
const SURE_NOTE_Z = 3.3;
const USUAL_GROUPS = 15;
/** A second such habit in one run is rarer still. */
const SURE_SECOND_NOTE_Z = 3.6;
/** Taps that are picked for having found the click again look steadier than the player is. */
const SURE_BETWEEN_GAPS_Z = 3;
const WORTHWHILE_NOTE_MS = 12;
const FEWEST_NOTE_TAPS = 3;
const MOST_NOTE_HABITS = 2;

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
        const sureZ = Math.sqrt(
            (found.length === 0 ? SURE_NOTE_Z : SURE_SECOND_NOTE_Z) ** 2 +
                2 * Math.log(Math.max(1, groups.length / USUAL_GROUPS)),
        );
        const clearest = groups
            .map((candidate) => ({ ...candidate, ...test(candidate.column) }))
            .filter(({ group, column, sizeMs, z }) => {
                if (z < sureZ || Math.abs(sizeMs) < WORTHWHILE_NOTE_MS) return false;
                const own = taps.filter((_, at) => column[at] === 1);
                // The one note that is on time, among others that are not, is not the weak one.
                const isOnTime =
                    'position' in group.name &&
                    Math.abs(mean(offsetsOf(own))) < Math.abs(sizeMs) / 3;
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

/**
 * Habits in when the taps made to the click fall: single notes and a trend. `leanMs` is a steady offset
 * besides them, if there surely is one. Where no note stands apart it is `driftMs`, the figure on show.
 */
export const timingHabits = (
    schedule: BeatSchedule,
    taps: readonly MeantTap[],
    evidence: Evidence,
    driftMs: number,
): { habits: Finding[]; leanMs: number | null } => {
    const timesMs = beatTimesOf(taps);
    const [firstMs, lastMs] = [timesMs[0], timesMs[timesMs.length - 1]];
    const middleMs = mean(timesMs);
    const level = taps.map(() => 1);
    const rise = timesMs.map((timeMs) => (timeMs - middleMs) / (lastMs - firstMs));

    const notes = noteHabits(schedule, taps, evidence, [level, rise]);
    const noteColumns = notes.map(({ column }) => column);
    const habits = notes.map(({ finding }) => finding);
    const others = taps.filter((_, at) => noteColumns.every((column) => column[at] === 0));
    if (others.length < FEWEST_NOTE_TAPS) return { habits, leanMs: null };

    const sureZ = schedule.setup.silentBars ? SURE_BETWEEN_GAPS_Z : SURE_Z;
    const line = lineThrough(others);
    const trend = evidence.given([level, ...noteColumns])(rise);
    const hasTrend =
        trend.z >= sureZ &&
        Math.abs(trend.sizeMs) >= WORTHWHILE_TREND_MS &&
        trend.sizeMs * line.slope > 0;
    if (hasTrend) {
        habits.push({
            kind: trend.sizeMs < 0 ? 'speeding' : 'slowing',
            ms: Math.abs(line.slope) * (lastMs - firstMs),
            bpm: schedule.setup.bpm / (1 + line.slope),
            isAlone: false,
        });
    }

    const leanMs = notes.length > 0 ? mean(offsetsOf(others)) : driftMs;
    // A player who drifts away from the click is early or late because of that, not besides it.
    const isFromTrend = hasTrend && line.at(firstMs) / leanMs < 0.5;
    // Where the notes that stand apart pull the other way, they are all that there is to say.
    const isShown = driftWord(leanMs) !== 'centred' && driftWord(leanMs) === driftWord(driftMs);
    const isSure = evidence.given([rise, ...noteColumns])(level).z >= sureZ;
    return { habits, leanMs: isSure && isShown && !isFromTrend ? leanMs : null };
};
