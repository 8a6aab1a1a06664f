import type { ReactElement } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import { easierOptions, harderOptions } from '@/core/schedule/clickLadder';
import { runAccuracy, type Run } from '@/core/runs/run';
import { gradeOf, isClean } from '@/core/scoring/ratings';
import { useI18n } from '@/hooks/useI18n';

import { usePlayAgain } from '../usePlayAgain';

/** A harder click option after an A, and an easier one after an F. */
export const NextOption = ({ run }: { run: Run }): ReactElement | null => {
    const { t, format } = useI18n();
    const playAgain = usePlayAgain(run);
    const accuracyPct = runAccuracy(run);
    const way = isClean(accuracyPct) ? 'harder' : 'easier';
    const options =
        way === 'harder' ? harderOptions(run) : gradeOf(accuracyPct) === 'F' && easierOptions(run);
    if (!options) return null;
    return (
        <PillButton
            label={t(`results.${way}`, {
                options: format.clickOptions({ ...run, ...options }) || t('click.note'),
            })}
            testID={`result-${way}`}
            onPress={() => playAgain({ ...run, ...options })}
        />
    );
};
