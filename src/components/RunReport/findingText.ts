import type { Finding } from '@/core/analysis/findings';
import type { NoteName } from '@/core/analysis/noteGroups';
import { patternOf } from '@/core/patterns/patterns';
import type { RunSetup } from '@/core/schedule/setup';
import type { I18n } from '@/hooks/useI18n';

const GROUP_KEYS = {
    e: 'note.everyE',
    and: 'note.everyAnd',
    a: 'note.everyA',
    trip: 'note.everyTrip',
    let: 'note.everyLet',
    between: 'note.between',
} as const;

export const noteText = ({ t }: I18n, setup: RunSetup, note: NoteName): string => {
    if ('subdivision' in note) return t(GROUP_KEYS[note.subdivision]);
    const pattern = patternOf(setup);
    const { count, subdivision } = pattern.notes[note.position];
    return t(pattern.meterDen === 8 ? 'note.eighth' : `note.${subdivision}`, { number: count });
};

/** Always to 0.1 BPM, so that "100.0" is seen to be that exact. */
export const fineTempo = ({ t }: I18n, bpm: number): string =>
    t('results.fineTempo', {
        bpm,
        formatParams: { bpm: { minimumFractionDigits: 1, maximumFractionDigits: 1 } },
    });

const keyOf = (finding: Finding) => {
    if ('isStraight' in finding && finding.isStraight) return 'straight';
    return 'isAlone' in finding && finding.isAlone
        ? (`${finding.kind}Alone` as const)
        : finding.kind;
};

export const findingText = (i18n: I18n, setup: RunSetup, finding: Finding): string =>
    i18n.t(`advice.${keyOf(finding)}`, {
        size: 'ms' in finding ? i18n.format.ms(finding.ms) : '',
        note: 'note' in finding ? noteText(i18n, setup, finding.note) : '',
        tempo: 'bpm' in finding ? `${i18n.format.number(finding.bpm)} ${i18n.t('unit.bpm')}` : '',
        part: 'count' in finding ? finding.count : '',
        whole: 'of' in finding ? finding.of : '',
    });
