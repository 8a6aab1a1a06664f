import type { ReactElement } from 'react';

import { driftWord, spreadWord } from '@/core/analysis/breakdown';
import { roundMs } from '@/core/numbers';
import type { Tendency } from '@/core/scoring/score';
import { useI18n } from '@/hooks/useI18n';

import { Typography } from '../ui/Typography';
import { Figure } from '../ui/Figure';
import { Card, Wrap } from '../ui/containers';
import { useReportStyles } from './styles';

const DRIFT_NOTES = {
    early: 'results.rushing',
    centred: 'results.centred',
    late: 'results.dragging',
} as const;

export const TendencyPanel = ({ driftMs, spreadMs }: Tendency): ReactElement => {
    const st = useReportStyles();
    const { t, format } = useI18n();
    const side = Math.sign(roundMs(driftMs ?? 0));
    const sideWord = t(side < 0 ? 'results.driftEarly' : 'results.driftLate');
    return (
        <Card>
            <Wrap>
                <Figure
                    label={t('results.drift')}
                    value={format.offset(driftMs)}
                    suffix={side === 0 ? undefined : sideWord}
                    note={driftMs === null ? undefined : t(DRIFT_NOTES[driftWord(driftMs)])}
                    style={st.half}
                    testID="result-drift"
                />
                <Figure
                    label={t('results.spread')}
                    value={format.ms(spreadMs)}
                    note={spreadMs === null ? undefined : t(`results.${spreadWord(spreadMs)}`)}
                    style={st.half}
                    testID="result-spread"
                />
            </Wrap>
            <Typography size="caption" tone="secondary">
                {t('results.explain')}
            </Typography>
        </Card>
    );
};
