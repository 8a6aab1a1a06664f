import type { ReactElement } from 'react';

import { currentStreak, practiceOn } from '@/core/progress/practice';
import { useProgress } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { Figure } from './ui/Figure';
import { Card, Wrap } from './ui/containers';

/** The daily streak and the total run count. `idPrefix` keeps the testIDs apart between screens. */
export const PracticeFigures = ({ idPrefix = '' }: { idPrefix?: string }): ReactElement => {
    const { t } = useI18n();
    const summary = useProgress((state) => state.summary);
    const today = useProgress((state) => state.today);
    return (
        <Card>
            <Wrap>
                <Figure
                    label={t('home.streak')}
                    value={currentStreak(summary.practice, today)}
                    testID={`${idPrefix}streak-value`}
                />
                <Figure
                    label={t('home.runs')}
                    value={practiceOn(summary.practice).runs}
                    testID={`${idPrefix}run-count-value`}
                />
            </Wrap>
        </Card>
    );
};
