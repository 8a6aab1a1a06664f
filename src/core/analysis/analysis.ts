import type { Run } from '../runs/run';
import { scheduleBeats, type BeatSchedule } from '../schedule/schedule';
import type { RunSetup } from '../schedule/setup';
import type { MatchedTaps } from '../scoring/judge';
import { isClean, type Offset } from '../scoring/ratings';
import { accuracyOf, matchedOffsets, tendencyOf, type Tendency } from '../scoring/score';
import { spreadWord } from './breakdown';
import { countHabits } from './countHabits';
import { evidenceIn, withoutWildTaps } from './evidence';
import { isOutputFault, isUnreadable, type Finding } from './findings';
import { innerClockOf, stopsInGaps, type InnerClock } from './innerClock';
import { leanFinding } from './lean';
import type { MeantTap } from './meantTaps';
import { readTaps, type Reading } from './reading';
import type { SoundPath } from './steadyOffset';
import { timingHabits } from './timingHabits';
import { missesPattern } from './unreadable';
import { wordsFor, type Words } from './words';

export type PlayedRun = RunSetup & MatchedTaps & SoundPath & Pick<Run, 'clockErrorMs'>;

/** The figures that the words are about. */
interface Figures {
    /** The reading's offsets, but only of the taps made to the click, and without a few wild ones. */
    pacedOffsets: Offset[];
    /** Of those. Where the score's own drift and spread are much the same, it is them, so that one pair is shown. */
    tendency: Tendency;
    differsFromScore: boolean;
}

/** All that is said about a run. The words come from the reading, and none of them changes the score. */
export interface Analysis extends Figures, Words {
    schedule: BeatSchedule;
    reading: Reading;
    innerClock: InnerClock | null;
    /** The larger first. Results tells of the first two. */
    findings: Finding[];
    /** False where the figures tell of a wrong calibration, or of taps that follow no pattern. */
    reflectsPlayer: boolean;
}

export const FEWEST_TAPS = 8;
export const TOLD_FINDINGS = 2;
/** With silent bars most of a run's taps may be made alone. They still tell how much the player scatters. */
const FEWEST_PACED_TAPS = 3;
const SAME_WITHIN_MS = 5;
/** Everybody's taps vary, so a spread counts by what it has over this. */
export const ORDINARY_SPREAD_MS = 20;

/** A missing or doubled note has no size in ms, and costs more than any lean. */
const sizeOf = (finding: Finding): number => ('ms' in finding ? finding.ms : Number.MAX_VALUE);
const weightOf = (finding: Finding): number =>
    sizeOf(finding) - (finding.kind === 'uneven' ? ORDINARY_SPREAD_MS : 0);

const figuresOf = (run: PlayedRun, reading: Reading, paced: readonly MeantTap[]): Figures => {
    const beats = new Set(paced.map(({ beat }) => beat));
    const pacedOffsets = reading.offsets.map((offset, beat) =>
        paced.length < 2 || beats.has(beat) ? offset : null,
    );
    const [own, scored] = [pacedOffsets, run.offsets].map(tendencyOf);
    const differsFromScore = (['driftMs', 'spreadMs'] as const).some(
        (key) =>
            own[key] !== null && Math.abs(own[key] - (scored[key] ?? Infinity)) > SAME_WITHIN_MS,
    );
    return { pacedOffsets, tendency: differsFromScore ? own : scored, differsFromScore };
};

/** Names a habit only when the taps show it beyond chance, and beyond the clock's own error. */
const findingsIn = (
    run: PlayedRun,
    paced: readonly MeantTap[],
    {
        schedule,
        reading,
        innerClock,
        tendency,
    }: Pick<Analysis, 'schedule' | 'reading' | 'innerClock' | 'tendency'>,
): Finding[] => {
    if (reading.isMashed) return [{ kind: 'too-many' }];
    const isStopping = stopsInGaps(schedule, reading);
    const tapCount = matchedOffsets(reading.offsets).length + reading.extraTimesMs.length;
    if (tapCount < FEWEST_TAPS && !isStopping) return [{ kind: 'too-few' }];

    const counted = countHabits(schedule, reading);
    const evidence =
        paced.length >= (innerClock ? FEWEST_PACED_TAPS : FEWEST_TAPS)
            ? evidenceIn(schedule, paced, innerClock?.aloneScatter)
            : null;
    const driftMs = tendency.driftMs ?? 0;
    const { habits, leanMs } = evidence
        ? timingHabits(schedule, paced, evidence, driftMs)
        : { habits: [], leanMs: null };
    const noiseMs = evidence?.noiseMs ?? 0;

    if (missesPattern(schedule, reading, [...counted, ...habits], noiseMs))
        return [{ kind: 'off-beat' }];

    const spreadMs = tendency.spreadMs ?? 0;
    // A wide spread needs no finding of its own where a note or a trend accounts for it.
    const isUneven = [spreadMs, habits.length > 0 ? noiseMs : spreadMs].every(
        (ms) => spreadWord(ms) === 'uneven',
    );
    const findings = [
        ...(isStopping ? [{ kind: 'stopping' } as const] : []),
        ...counted,
        ...habits,
        ...leanFinding(schedule, { leanMs, driftMs, rivalOffsetMs: reading.rivalOffsetMs }, run),
        ...(isUneven ? [{ kind: 'uneven', ms: spreadMs } as const] : []),
        ...(innerClock?.habit ? [innerClock.habit] : []),
    ]
        .filter((finding) => sizeOf(finding) >= (run.clockErrorMs ?? 0))
        .sort((a, b) => weightOf(b) - weightOf(a));
    if (findings.length > 0) return findings;
    const isPlayedClean = isClean(accuracyOf(run.offsets, run.strayTimesMs.length));
    return [{ kind: isPlayedClean && spreadWord(spreadMs) !== 'uneven' ? 'clean' : 'no-habit' }];
};

const analyse = (run: PlayedRun): Analysis => {
    const schedule = scheduleBeats(run);
    const reading = readTaps(schedule, run);
    const paced = withoutWildTaps(schedule, reading.paced);
    const facts = {
        schedule,
        reading,
        innerClock: innerClockOf(schedule, reading),
        ...figuresOf(run, reading, paced),
    };
    const findings = findingsIn(run, paced, facts);
    return {
        ...facts,
        ...wordsFor(findings, facts.tendency),
        findings,
        reflectsPlayer: !findings.some((one) => isUnreadable(one) || isOutputFault(one)),
    };
};

const analyses = new WeakMap<PlayedRun, Analysis>();

/** The one way to a run's analysis. A run never changes, so it is worked out once however many ask. */
export const analysisOf = (run: PlayedRun): Analysis => {
    const analysis = analyses.get(run) ?? analyse(run);
    analyses.set(run, analysis);
    return analysis;
};
