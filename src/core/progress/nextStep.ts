import isEqual from 'fast-deep-equal';

import type { Analysis } from '../analysis/analysis';
import type { Finding } from '../analysis/findings';
import { runAccuracy, type Run } from '../runs/run';
import { easierOptions, harderOptions } from '../schedule/clickLadder';
import { asSounded, clickOptions, SILENT_BAR_CHOICES } from '../schedule/clickOptions';
import { atTempo, BPM_LIMITS, hasOptions, setupOf, type RunSetup } from '../schedule/setup';
import { gradeOf, isClean } from '../scoring/ratings';

export type Way = 'slower' | 'faster' | 'sparser' | 'silent' | 'easier' | 'again' | 'learn';

/** What to do next. The tip and the button are both worded from it, so they cannot disagree. */
export interface NextStep {
    way: Way;
    setup: RunSetup;
}

export const TEMPO_STEP_BPM = 5;

const CHANGES: Record<Way, (setup: RunSetup) => RunSetup> = {
    slower: (setup) => atTempo(setup, setup.bpm - 2 * TEMPO_STEP_BPM),
    faster: (setup) => atTempo(setup, setup.bpm + TEMPO_STEP_BPM),
    sparser: (setup) => ({
        ...setup,
        clickOn: harderOptions({ ...setup, silentBars: undefined })?.clickOn ?? setup.clickOn,
    }),
    silent: (setup) => {
        const more = SILENT_BAR_CHOICES.at((setup.silentBars ?? 0) + 1);
        return more ? { ...setup, ...clickOptions(setup.clickOn ?? 'note', more) } : setup;
    },
    easier: (setup) => ({ ...setup, ...easierOptions(setup) }),
    again: (setup) => setup,
    learn: (setup) => setup,
};

/** The first of the ways that leads somewhere from this setup. Learn always does. */
export const firstStepOf = (from: RunSetup, ways: readonly Way[]): NextStep => {
    const setup = asSounded(from);
    return (
        ways
            .map((way) => ({ way, setup: asSounded(CHANGES[way](setup)) }))
            .find((step) => step.way === 'learn' || !isEqual(step.setup, setup)) ?? {
            way: 'learn',
            setup,
        }
    );
};

/** For each habit, the first thing to try and then the others. */
const REMEDIES: Partial<Record<Finding['kind'], Way[]>> = {
    rushing: ['learn', 'slower', 'sparser', 'silent'],
    dragging: ['learn', 'sparser', 'slower', 'silent'],
    speeding: ['slower', 'silent', 'learn', 'sparser'],
    slowing: ['slower', 'silent', 'learn', 'sparser'],
    uneven: ['slower', 'learn', 'sparser'],
};
const USUAL_REMEDIES: Way[] = ['slower', 'learn'];

/** A habit's remedies, from the one whose turn it is. Turn 0 is the first try. */
export const remediesFor = ({ kind }: Pick<Finding, 'kind'>, turn: number): Way[] => {
    const ways = REMEDIES[kind] ?? USUAL_REMEDIES;
    const first = turn % ways.length;
    return [...ways.slice(first), ...ways.slice(0, first)];
};

/** On from an A: further up the click ladder for a player who is on it, and otherwise faster. */
export const stepUpFrom = (setup: RunSetup): NextStep => {
    const canGoFaster = !hasOptions(setup) && setup.bpm < BPM_LIMITS.max;
    const harder = canGoFaster ? null : harderOptions(setup);
    if (!harder) return firstStepOf(setup, ['faster']);
    const way = harder.silentBars === setup.silentBars ? 'sparser' : 'silent';
    return { way, setup: asSounded({ ...setup, ...harder }) };
};

/** `turn` is above 0 once the first tip for the finding has not helped. */
export const nextStepAfter = (
    run: Run,
    { reflectsPlayer }: Analysis,
    finding: Pick<Finding, 'kind'>,
    turn = 0,
): NextStep => {
    const setup = setupOf(run);
    const accuracyPct = runAccuracy(run);
    if (!reflectsPlayer) return { way: 'learn', setup };
    if (finding.kind === 'stopping') return { way: 'again', setup };
    if (isClean(accuracyPct)) return stepUpFrom(setup);
    const remedies = remediesFor(finding, turn);
    // That finding's own words say to slow down.
    const needsMoreClick = gradeOf(accuracyPct) === 'F' && finding.kind !== 'skipping';
    return firstStepOf(setup, needsMoreClick ? ['easier', ...remedies] : remedies);
};
