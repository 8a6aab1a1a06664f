import { useMemo, type ReactElement, type ReactNode } from 'react';

import type { Analysis } from '@/core/analysis/analysis';
import { scoreOffsets, standingOf } from '@/core/scoring/score';
import { readShareCode } from '@/core/runs/shareCode';
import { useI18n } from '@/hooks/useI18n';
import type { FinishedRun } from '@/state/progress';

import { Hint } from '../ui/Typography';
import { AdvicePanel } from './AdvicePanel';
import { Comparison } from './Comparison';
import { CountsPanel } from './CountsPanel';
import { Headline } from './Headline';
import { Histogram } from './Histogram';
import { InnerClockPanel } from './InnerClockPanel';
import { PositionsPanel } from './PositionsPanel';
import { ReplayPanel } from './ReplayPanel';
import { TendencyPanel } from './TendencyPanel';

interface RunReportProps extends FinishedRun {
    analysis: Analysis;
    /** Under the advice. */
    nextSteps?: ReactNode;
    /** Under the drift and the spread. */
    progress?: ReactNode;
}

/** A run in full, from what a saved run holds: the headline first, then the detail. */
export const RunReport = ({
    run,
    previousBestPct,
    analysis,
    nextSteps,
    progress,
}: RunReportProps): ReactElement => {
    const { t, format } = useI18n();
    const { schedule, reading, tendency } = analysis;
    const score = scoreOffsets(run.offsets, run.strayTimesMs.length);
    const shadow = useMemo(() => readShareCode(run.challengeOfRunCode ?? ''), [run]);
    const shadowScore = shadow && scoreOffsets(shadow.offsets, shadow.strayCount);
    return (
        <>
            {reading.gaps.length > 0 && <InnerClockPanel analysis={analysis} />}
            <Headline
                run={run}
                previousBestPct={previousBestPct}
                score={score}
                maxCombo={standingOf(schedule, run).maxCombo}
                shadowScore={shadowScore}
            />
            <AdvicePanel run={run} analysis={analysis}>
                {nextSteps}
            </AdvicePanel>
            {shadowScore && <Comparison score={score} theirs={shadowScore} />}
            <TendencyPanel run={run} scored={score} analysis={analysis} />
            {progress}
            <CountsPanel counts={score.counts} />
            <ReplayPanel
                schedule={schedule}
                matched={run}
                reading={reading}
                shadow={shadow?.offsets}
            />
            {tendency.driftMs === null ? (
                <Hint isCentred>{t('chart.noTaps')}</Hint>
            ) : (
                <>
                    <Histogram offsets={reading.offsets} driftMs={tendency.driftMs} />
                    <PositionsPanel schedule={schedule} offsets={reading.offsets} />
                </>
            )}
            <Hint isCentred testID="result-latency">
                {t('results.latency', { offset: format.ms(run.latencyMsUsed) })}
            </Hint>
        </>
    );
};
