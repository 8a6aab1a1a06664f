import { useMemo, type ReactElement } from 'react';

import { scheduleBeats } from '@/core/schedule';
import { scoreOffsets, standingOf } from '@/core/scoring/score';
import { readShareCode } from '@/core/shareCode';
import { useI18n } from '@/hooks/useI18n';
import type { FinishedRun } from '@/state/progress';

import { Hint } from '../ui/Typography';
import { AdvicePanel } from './AdvicePanel';
import { Comparison } from './Comparison';
import { CountsPanel } from './CountsPanel';
import { Headline } from './Headline';
import { Histogram } from './Histogram';
import { PositionsPanel } from './PositionsPanel';
import { ReplayPanel } from './ReplayPanel';
import { TendencyPanel } from './TendencyPanel';

/** A run in full, from what a saved run holds: the headline first, then the detail. */
export const RunReport = ({ run, previousBestPct }: FinishedRun): ReactElement => {
    const { t, format } = useI18n();
    const schedule = useMemo(() => scheduleBeats(run), [run]);
    const score = scoreOffsets(run.offsets, run.strayTimesMs.length);
    const shadow = readShareCode(run.challengeOfRunCode ?? '');
    return (
        <>
            <Headline run={run} previousBestPct={previousBestPct} score={score} />
            <AdvicePanel run={run} />
            {shadow && <Comparison score={score} shadow={shadow} />}
            <TendencyPanel driftMs={score.driftMs} spreadMs={score.spreadMs} />
            <CountsPanel counts={score.counts} maxCombo={standingOf(schedule, run).maxCombo} />
            <ReplayPanel schedule={schedule} matched={run} shadow={shadow?.offsets} />
            {score.driftMs === null ? (
                <Hint isCentred>{t('chart.noTaps')}</Hint>
            ) : (
                <>
                    <Histogram offsets={run.offsets} driftMs={score.driftMs} />
                    <PositionsPanel pattern={schedule.pattern} offsets={run.offsets} />
                </>
            )}
            <Hint isCentred testID="result-latency">
                {t('results.latency', { offset: format.ms(run.latencyMsUsed) })}
            </Hint>
        </>
    );
};
