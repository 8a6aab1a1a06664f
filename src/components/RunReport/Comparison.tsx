import type { ReactElement } from 'react';

import type { Score } from '@/core/scoring/score';

import { useI18n } from '@/hooks/useI18n';

import { Card } from '../ui/containers';
import { ComparisonTable } from '../ui/ComparisonTable';
import { COUNTED } from './CountsPanel';

const OUTCOMES = ['challenge.lost', 'challenge.tied', 'challenge.won'] as const;

export const outcomeKey = (score: Score, theirs: Score): (typeof OUTCOMES)[number] =>
    OUTCOMES[Math.sign(score.accuracyPct - theirs.accuracyPct) + 1];

export const Comparison = ({ score, theirs }: { score: Score; theirs: Score }): ReactElement => {
    const { t, format } = useI18n();

    return (
        <Card title={t(outcomeKey(score, theirs))} testID="comparison">
            <ComparisonTable<Score>
                sides={[
                    { name: t('challenge.you'), of: score },
                    { name: t('challenge.shadow'), of: theirs, testID: 'shadow' },
                ]}
                rows={[
                    {
                        label: t('common.accuracy'),
                        valueOf: (side) =>
                            format.accuracyBeside(
                                side.accuracyPct,
                                (side === score ? theirs : score).accuracyPct,
                            ),
                        testID: 'accuracy',
                    },
                    { label: t('common.grade'), valueOf: (side) => side.grade, testID: 'grade' },
                    ...COUNTED.map((rating) => ({
                        label: t(`rating.${rating}`),
                        valueOf: (side: Score) => side.counts[rating],
                    })),
                    { label: t('results.drift'), valueOf: (side) => format.offset(side.driftMs) },
                    { label: t('results.spread'), valueOf: (side) => format.ms(side.spreadMs) },
                ]}
            />
        </Card>
    );
};
