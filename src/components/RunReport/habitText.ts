import type { HabitName } from '@/core/progress/habitSeries';
import type { RunSetup } from '@/core/schedule/setup';
import type { I18n } from '@/hooks/useI18n';

import { noteText } from './findingText';

/** "Rushing (35 ms)": a habit's name, and its size if it has one. */
export const habitText = (
    i18n: I18n,
    setup: RunSetup,
    { kind, note, ms }: HabitName & { ms?: number },
): string => {
    const name = i18n.t(`habit.${kind}`, { note: note ? noteText(i18n, setup, note) : '' });
    return ms === undefined ? name : `${name} (${i18n.format.ms(ms)})`;
};
