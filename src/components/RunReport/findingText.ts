import { FEWEST_TAPS } from '@/core/analysis/analysis';
import type { Finding, TempoRange } from '@/core/analysis/findings';
import { heldTempoDecimals, type InnerClock } from '@/core/analysis/innerClock';
import { isSwung, type NoteName } from '@/core/analysis/noteGroups';
import { patternOf } from '@/core/patterns/patterns';
import { beatCount, type RunSetup } from '@/core/schedule/setup';
import type { I18n } from '@/hooks/useI18n';

import { countName } from '../patterns/countName';

const GROUP_KEYS = {
    e: 'note.everyE',
    and: 'note.everyAnd',
    a: 'note.everyA',
    trip: 'note.everyTrip',
    let: 'note.everyLastTriplet',
    between: 'note.between',
} as const;

/** Where one of the pattern's notes falls in its own bar. */
export const countText = ({ t }: I18n, setup: RunSetup, position: number): string => {
    const pattern = patternOf(setup);
    return countName(t, pattern, pattern.notes[position]);
};

export const noteText = (i18n: I18n, setup: RunSetup, note: NoteName): string => {
    const pattern = patternOf(setup);
    if ('subdivision' in note)
        return i18n.t(isSwung(pattern, note) ? 'note.everyLet' : GROUP_KEYS[note.subdivision]);
    const count = countText(i18n, setup, note.position);
    return pattern.bars > 1
        ? i18n.t('note.inBar', { note: count, bar: pattern.notes[note.position].bar + 1 })
        : count;
};

/** The one spelling of a tempo held in silent bars. Its decimals stay, so that "100.0" is seen to be that exact. */
export const heldTempoText = ({ t }: I18n, setup: RunSetup, bpm: number): string => {
    const digits = heldTempoDecimals(setup);
    return t('results.fineTempo', {
        bpm,
        formatParams: { bpm: { minimumFractionDigits: digits, maximumFractionDigits: digits } },
    });
};

const tempoRangeText = ({ format }: I18n, [slowest, fastest]: TempoRange): string =>
    `${slowest}–${format.tempo(fastest)}`;

/** The tempo held in the silent bars, or its range where it wavered. */
export const innerClockText = (
    i18n: I18n,
    setup: RunSetup,
    { habit, heldBpm }: InnerClock,
): string =>
    habit?.kind === 'wavering'
        ? tempoRangeText(i18n, habit.range)
        : heldTempoText(i18n, setup, heldBpm);

const tempoText = (i18n: I18n, setup: RunSetup, finding: Finding): string => {
    if ('range' in finding) return tempoRangeText(i18n, finding.range);
    if (!('bpm' in finding)) return '';
    return finding.isAlone
        ? heldTempoText(i18n, setup, finding.bpm)
        : `${i18n.format.number(finding.bpm)} ${i18n.t('unit.bpm')}`;
};

const keyOf = (finding: Finding, setup: RunSetup) => {
    if (finding.kind === 'too-few' && beatCount(setup) < FEWEST_TAPS) return 'tooShort';
    if ('isStraight' in finding && finding.isStraight) return 'straight';
    return 'isAlone' in finding && finding.isAlone
        ? (`${finding.kind}Alone` as const)
        : finding.kind;
};

export const findingText = (i18n: I18n, setup: RunSetup, finding: Finding): string =>
    i18n.t(`advice.${keyOf(finding, setup)}`, {
        size: 'ms' in finding ? i18n.format.ms(finding.ms) : '',
        note: 'note' in finding ? noteText(i18n, setup, finding.note) : '',
        tempo: tempoText(i18n, setup, finding),
        part: 'count' in finding ? finding.count : '',
        whole: 'of' in finding ? finding.of : '',
    });
