import type { Run } from '../runs/run';
import { scheduleBeats, type BeatSchedule } from '../schedule/schedule';
import type { MatchedTaps } from '../scoring/judge';
import { isClean } from '../scoring/ratings';
import { accuracyOf, matchedOffsets, tendencyOf, type Tendency } from '../scoring/score';
import type { RunSetup } from '../schedule/setup';
import { driftWord, spreadWord } from './breakdown';
import { countHabits } from './countHabits';
import { evidenceIn } from './evidence';
import { isHabit, isOutputFault, isUnreadable, type Finding } from './findings';
import { innerClockOf, type InnerClock } from './innerClock';
import { readTaps, type Reading } from './reading';
import { aloneHabits, timingHabits, type Timing } from './timingHabits';

export type PlayedRun = RunSetup & MatchedTaps & Timing & Pick<Run, 'clockErrorMs'>;

/** All that is said about a run. The words come from the reading, and none of them changes the score. */
export interface Analysis {
    schedule: BeatSchedule;
    reading: Reading;
    /** Over every tap that the reading gave a beat. */
    tendency: Tendency;
    innerClock: InnerClock | null;
    /** The larger first. Results tells of the first two. */
    findings: Finding[];
    /** False where the figures tell of a wrong calibration, or of taps that follow no pattern. */
    reflectsPlayer: boolean;
    /** What to call the drift. A lean that could be chance is `unclear`, and a run with no pulse has none. */
    lean: 'early' | 'late' | 'centred' | 'unclear' | 'delay' | null;
    /** What went well in a run that has something to work on. */
    praise: { kind: 'tight' | 'steady' | 'centred'; ms: number } | null;
}

export const FEWEST_TAPS = 8;
export const TOLD_FINDINGS = 2;
/** Taps that scatter by more than this share of the time between notes follow no pulse. */
const LOST_SHARE = 0.16;
const LOST_FROM_MS = 30;

/** A missing or doubled note has no size in ms, and costs more than any lean. */
const sizeOf = (finding: Finding): number => ('ms' in finding ? finding.ms : Number.MAX_VALUE);

const leanOf = (findings: readonly Finding[], { driftMs }: Tendency): Analysis['lean'] => {
    if (driftMs === null || findings.some(isUnreadable)) return null;
    if (findings.some(isOutputFault)) return 'delay';
    const word = driftWord(driftMs);
    return word === 'centred' ||
        findings.some((finding) => 'ms' in finding && finding.kind !== 'uneven')
        ? word
        : 'unclear';
};

const praiseFor = (
    findings: readonly Finding[],
    noiseMs: number,
    { driftMs, spreadMs }: Tendency,
): Analysis['praise'] => {
    if (driftMs === null || spreadMs === null || !findings.some(isHabit)) return null;
    const evenness = spreadWord(spreadMs);
    if (evenness !== 'uneven') return { kind: evenness, ms: spreadMs };
    return spreadWord(noiseMs) === 'uneven' && driftWord(driftMs) === 'centred'
        ? { kind: 'centred', ms: Math.abs(driftMs) }
        : null;
};

/** Names a habit only when the taps show it beyond chance, and beyond the clock's own error. */
const analyse = (run: PlayedRun): Analysis => {
    const schedule = scheduleBeats(run);
    const reading = readTaps(schedule, run);
    const tendency = tendencyOf(reading.offsets);
    const innerClock = innerClockOf(schedule, reading);
    const analysis = (findings: Finding[], praise: Analysis['praise'] = null): Analysis => ({
        schedule,
        reading,
        tendency,
        innerClock,
        findings,
        reflectsPlayer: !findings.some(
            (finding) => isUnreadable(finding) || isOutputFault(finding),
        ),
        lean: leanOf(findings, tendency),
        praise,
    });

    if (reading.isMashed) return analysis([{ kind: 'too-many' }]);
    if (matchedOffsets(reading.offsets).length + reading.extraTimesMs.length < FEWEST_TAPS)
        return analysis([{ kind: 'too-few' }]);

    const counted = countHabits(schedule, reading);
    const evidence =
        reading.paced.length >= FEWEST_TAPS ? evidenceIn(schedule, reading.paced) : null;
    const isScattered =
        (evidence?.noiseMs ?? 0) > Math.max(LOST_FROM_MS, LOST_SHARE * schedule.spacingMs);
    const isJumbled = ['skipping', 'extra-taps'].every((kind) =>
        counted.some((finding) => finding.kind === kind),
    );
    if (isScattered || isJumbled) return analysis([{ kind: 'off-beat' }]);

    const findings = [
        ...counted,
        ...(evidence ? timingHabits(schedule, reading.paced, evidence, run) : []),
        ...aloneHabits(schedule, innerClock),
    ]
        .filter((finding) => sizeOf(finding) >= (run.clockErrorMs ?? 0))
        .sort((a, b) => sizeOf(b) - sizeOf(a));
    if (findings.length > 0)
        return analysis(findings, praiseFor(findings, evidence?.noiseMs ?? 0, tendency));
    return analysis([
        { kind: isClean(accuracyOf(run.offsets, run.strayTimesMs.length)) ? 'clean' : 'no-habit' },
    ]);
};

const analyses = new WeakMap<PlayedRun, Analysis>();

/** The one way to a run's analysis. A run never changes, so it is worked out once however many ask. */
export const analysisOf = (run: PlayedRun): Analysis => {
    const analysis = analyses.get(run) ?? analyse(run);
    analyses.set(run, analysis);
    return analysis;
};
