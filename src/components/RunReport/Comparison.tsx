import type { ReactElement } from 'react';

import { scoreOffsets, type Score } from '@/core/scoring/score';
import type { Shadow } from '@/core/shareCode';
import { useI18n } from '@/hooks/useI18n';

import { Card } from '../ui/containers';
import { ComparisonTable } from '../ui/ComparisonTable';
import { COUNTED } from './CountsPanel';

const OUTCOMES = ['challenge.lost', 'challenge.tied', 'challenge.won'] as const;

export const Comparison = ({ score, shadow }: { score: Score; shadow: Shadow }): ReactElement => {
    const { t, format } = useI18n();
    const theirs = scoreOffsets(shadow.offsets, shadow.strayCount);
    return (
        <Card
            title={t(OUTCOMES[Math.sign(score.accuracyPct - theirs.accuracyPct) + 1])}
            testID="comparison"
        >
            <ComparisonTable<Score>
                sides={[
                    { name: t('challenge.you'), of: score },
                    { name: t('challenge.shadow'), of: theirs, testID: 'shadow' },
                ]}
                rows={[
                    {
                        label: t('common.accuracy'),
                        valueOf: (side) => format.accuracy(side.accuracyPct),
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
