import { FEWEST_TAPS, ORDINARY_SPREAD_MS } from '../analysis/analysis';
import { CENTRED_WITHIN_MS } from '../analysis/breakdown';
import { evidenceIn } from '../analysis/evidence';
import { isHabit, isSameFinding, type Finding, type Habit } from '../analysis/findings';
import { noteGroupsOf, type NoteName } from '../analysis/noteGroups';
import { beatTimesOf } from '../analysis/meantTaps';
import { bestOf } from '../utils/groups';
import { mean } from '../utils/numbers';
import { calibrationKeyOf, VARIATION } from './likeness';
import { pool, type Sample, type Series } from './pooling';
import type { PacedRun } from './quickReading';

/** Without findings, only the habits that have a size can show. */
export type ReadRun = PacedRun & { findings?: readonly Finding[] };

export interface HabitName {
    kind: Habit['kind'];
    note?: NoteName;
}

export interface HabitSeries extends Series {
    habit: HabitName;
    hasSize: boolean;
}

const WORTHWHILE_NOTE_MS = 5;
/** Uneven means over this on average, and surely over the ordinary. */
const UNEVEN_MS = 25.5;
/** About 1% by chance. */
const SURE_Z = 2.5;

const negated = (samples: readonly Sample[]): Sample[] =>
    samples.map((sample) => ({ ...sample, value: -sample.value }));

/** Every habit that the runs could show, with its size in each. `runs` are alike, and newest first. */
export const habitSeriesOf = (runs: readonly ReadRun[]): HabitSeries[] => {
    const timed = runs
        .filter(({ taps }) => taps.length >= FEWEST_TAPS)
        .map((read) => {
            const evidence = evidenceIn(read.schedule, read.taps);
            const testNotes = evidence.given([read.taps.map(() => 1), beatTimesOf(read.taps)]);
            const isIn = (members: readonly boolean[]): boolean[] =>
                read.taps.map(({ beat }) => members[read.schedule.notes[beat].position]);
            return { ...read, noiseMs: evidence.noiseMs, testNotes, isIn };
        });
    const groups = runs.length > 0 ? noteGroupsOf(runs[0].schedule.pattern) : [];

    const notes = groups.flatMap(({ name, members }) => {
        const samples = timed.flatMap(({ run, testNotes, isIn }) => {
            const { sizeMs, errorMs } = testNotes(isIn(members).map(Number));
            return errorMs < Infinity ? { day: run.day, value: sizeMs, error: errorMs } : [];
        });
        const rest = {
            members,
            hasSize: true,
            worthwhile: WORTHWHILE_NOTE_MS,
            // Each group of notes gets a try.
            sureZ: SURE_Z + 0.2 * Math.log(groups.length),
        };
        return [
            { ...rest, habit: { kind: 'note-late', note: name } as const, samples },
            {
                ...rest,
                habit: { kind: 'note-early', note: name } as const,
                samples: negated(samples),
            },
        ];
    });
    // Against one note that is early, all the others seem late. So only the clearest is followed.
    const note = bestOf(
        notes.filter(({ samples }) => samples.length > 0),
        (series) => pool(series, series.samples).z,
    );
    const isNoteOff = note !== undefined && pool(note, note.samples).z >= note.sureZ;

    const leans = timed
        .filter(({ run }) => calibrationKeyOf(run) === calibrationKeyOf(runs[0].run))
        .flatMap(({ run, taps, isIn }) => {
            const isOff = isNoteOff ? isIn(note.members) : [];
            const offsetsMs = taps.filter((_, at) => !isOff[at]).map(({ offsetMs }) => offsetMs);
            return offsetsMs.length > 0
                ? { day: run.day, value: mean(offsetsMs), error: VARIATION.driftMs.run }
                : [];
        });
    const lean = {
        hasSize: true,
        worthwhile: CENTRED_WITHIN_MS,
        dayError: VARIATION.driftMs.day,
        sureZ: SURE_Z,
    };
    const measured: HabitSeries[] = [
        ...(note ? [note] : []),
        { ...lean, habit: { kind: 'dragging' }, samples: leans },
        { ...lean, habit: { kind: 'rushing' }, samples: negated(leans) },
        {
            habit: { kind: 'uneven' },
            hasSize: true,
            worthwhile: UNEVEN_MS,
            ordinary: ORDINARY_SPREAD_MS,
            dayError: VARIATION.spreadShare.day * UNEVEN_MS,
            sureZ: SURE_Z,
            samples: timed.map(({ run, noiseMs }) => ({
                day: run.day,
                value: noiseMs,
                error: VARIATION.spreadShare.run * UNEVEN_MS,
            })),
        },
    ];
    return [...measured, ...countedSeriesOf(runs)];
};

const MEASURED_KINDS = new Set(['note-early', 'note-late', 'rushing', 'dragging', 'uneven']);

/** The other habits count 1 in a run that shows them, and 0 in one that does not. */
const countedSeriesOf = (runs: readonly ReadRun[]): HabitSeries[] =>
    runs
        .flatMap(({ findings = [] }) => findings.filter(isHabit))
        .filter(({ kind }) => !MEASURED_KINDS.has(kind))
        .filter((habit, at, all) => all.findIndex((other) => isSameFinding(other, habit)) === at)
        .map((habit) => ({
            habit: { kind: habit.kind, note: 'note' in habit ? habit.note : undefined },
            hasSize: false,
            worthwhile: 0.25,
            sureZ: SURE_Z,
            samples: runs.map(({ run, findings = [] }) => ({
                day: run.day,
                value: Number(findings.some((finding) => isSameFinding(finding, habit))),
                error: 0.5,
            })),
        }));
