import { analysisOf } from '../analysis/analysis';
import { isHabit, isOutputFault, isSameFinding, type Finding } from '../analysis/findings';
import { runAccuracy, type Run } from '../runs/run';
import { bestOf } from '../utils/groups';
import { mean } from '../utils/numbers';
import { nextStepAfter, type NextStep } from './nextStep';

export interface RoutineLesson {
    /** The finding that ran through the steps, with the first step that showed it. */
    thread: { finding: Finding; run: Run; count: number; of: number } | undefined;
    /** A lean's size over all the steps, and not only those in which it stood out. */
    leanMs: number | undefined;
    /** From the weakest step that showed it. */
    step: NextStep;
}

/** Only the last steps are read, since each takes a while on a phone. */
export const READ_STEPS = 12;

/** What a routine's steps teach together. There has to be one. */
export const lessonOfRoutine = (played: readonly Run[]): RoutineLesson => {
    const runs = played.slice(-READ_STEPS);
    const threads = runs.flatMap((run) =>
        analysisOf(run)
            .findings.filter((finding) => isHabit(finding) || isOutputFault(finding))
            .map((finding) => {
                // A note means nothing in another pattern.
                const showing = runs.filter(
                    (other) =>
                        (!('note' in finding) || other.patternId === run.patternId) &&
                        analysisOf(other).findings.some((one) => isSameFinding(one, finding)),
                );
                return { finding, run, showing, count: showing.length, of: runs.length };
            }),
    );
    const thread = bestOf(
        threads.filter(({ count, of }) => count >= Math.min(of, Math.max(2, of / 3))),
        ({ count }) => count,
    );
    const weakest = bestOf(thread?.showing ?? runs, (run) => -runAccuracy(run)) ?? runs[0];
    const analysis = analysisOf(weakest);
    const kind = thread?.finding.kind;
    const driftsMs = runs
        .map(analysisOf)
        .flatMap(({ reflectsPlayer, tendency }) =>
            reflectsPlayer ? (tendency.driftMs ?? []) : [],
        );
    const leanMs = mean(driftsMs) * (kind === 'rushing' ? -1 : 1);
    return {
        thread,
        leanMs: (kind === 'rushing' || kind === 'dragging') && leanMs >= 1 ? leanMs : undefined,
        step: nextStepAfter(weakest, analysis, thread?.finding ?? analysis.findings[0]),
    };
};
