import type { Tendency } from '../scoring/score';
import { roundMs } from '../utils/numbers';
import { driftWord, spreadWord } from './breakdown';
import { isHabit, isOneOf, isUnreadable, type Finding } from './findings';

/** The words beside the figures. They follow from the findings, so they cannot disagree with the advice. */
export interface Words {
    /**
     * What to call the drift. One that is no lean of its own comes from some `notes` or from the `tempo`,
     * or could be chance and is `unclear`. A run with no pulse has none.
     */
    lean:
        | 'early'
        | 'late'
        | 'centred'
        | 'notes'
        | 'tempo'
        | 'unclear'
        | 'delay'
        | 'maybe-delay'
        | null;
    /** The lean that the advice gives, where that is not the drift because some notes stand apart. */
    restDriftMs: number | null;
    /** What to call the spread. */
    evenness: ReturnType<typeof spreadWord> | null;
    /** What went well in a run that has something to work on. */
    praise: { kind: 'tight' | 'steady' | 'centred'; ms: number } | null;
}

const LEANS: Partial<Record<Finding['kind'], Words['lean']>> = {
    rushing: 'early',
    dragging: 'late',
    delay: 'delay',
    'over-calibrated': 'delay',
    'maybe-delay': 'maybe-delay',
};

const isNoteHabit = isOneOf('note-early', 'note-late');
const isPacedTrend = (finding: Finding): boolean => 'isAlone' in finding && !finding.isAlone;

/** Taps are not praised where the pattern or the tempo was not kept, or where the output is in doubt. */
const spoilsPraise = isOneOf(
    'speeding',
    'slowing',
    'wavering',
    'stopping',
    'skipping',
    'note-missed',
    'extra-taps',
    'maybe-delay',
);

const leanOf = (findings: readonly Finding[], driftMs: number): Words['lean'] => {
    const named = findings.map(({ kind }) => LEANS[kind]).find(Boolean);
    if (named) return named;
    if (driftWord(driftMs) === 'centred') return 'centred';
    if (findings.some(isPacedTrend)) return 'tempo';
    const pulling = driftMs < 0 ? 'note-early' : 'note-late';
    return findings.some(isOneOf(pulling)) ? 'notes' : 'unclear';
};

const restDriftOf = (findings: readonly Finding[], driftMs: number): number | null => {
    const lean = findings.find(isOneOf('rushing', 'dragging', 'delay', 'over-calibrated'));
    const leanMs = lean && 'ms' in lean ? Math.sign(driftMs) * lean.ms : driftMs;
    return roundMs(leanMs) === roundMs(driftMs) ? null : leanMs;
};

const praiseFor = (
    findings: readonly Finding[],
    driftMs: number,
    spreadMs: number,
): Words['praise'] => {
    if (!findings.some(isHabit) || findings.some(spoilsPraise)) return null;
    const evenness = spreadWord(spreadMs);
    if (evenness !== 'uneven') return { kind: evenness, ms: spreadMs };
    return leanOf(findings, driftMs) === 'centred' && !findings.some(isNoteHabit)
        ? { kind: 'centred', ms: Math.abs(driftMs) }
        : null;
};

export const wordsFor = (findings: readonly Finding[], { driftMs, spreadMs }: Tendency): Words =>
    driftMs === null || findings.some(isUnreadable)
        ? { lean: null, restDriftMs: null, evenness: null, praise: null }
        : {
              lean: leanOf(findings, driftMs),
              restDriftMs: restDriftOf(findings, driftMs),
              evenness: spreadMs === null ? null : spreadWord(spreadMs),
              praise: spreadMs === null ? null : praiseFor(findings, driftMs, spreadMs),
          };
