import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import type { Analysis } from '@/core/analysis/analysis';
import { scoreOffsets, standingOf } from '@/core/scoring/score';
import { readShareCode } from '@/core/runs/shareCode';
import { useI18n } from '@/hooks/useI18n';
import type { FinishedRun } from '@/state/progress';

import { ScrollTarget } from '../layout/ScrollTarget';
import { KeepRhythmButton } from '../patterns/KeepRhythmButton';
import { Card, Wrap } from '../ui/containers';
import { Figure } from '../ui/Figure';
import { PillButton } from '../ui/PillButton';
import { Hint } from '../ui/Typography';
import { Comparison } from './Comparison';
import { CountsPanel } from './CountsPanel';
import { Headline } from './Headline';
import { Histogram } from './Histogram';
import { InnerClockPanel } from './InnerClockPanel';
import { PositionsPanel } from './PositionsPanel';
import { ReplayPanel } from './ReplayPanel';
import { useReportStyles } from './styles';
import { TendencyPanel } from './TendencyPanel';

interface RunReportProps extends FinishedRun {
    analysis: Analysis;
    /** Under the score. */
    advice: ReactNode;
    /** With this the detail is folded away, behind a button that has `beside` in its row. */
    fold?: { beside: ReactNode; detail: ReactNode };
}

/** A run, from what a saved run holds: the score and the advice first, then the detail and the replay. */
export const RunReport = ({
    run,
    previousBestPct,
    analysis,
    advice,
    fold,
}: RunReportProps): ReactElement => {
    const st = useReportStyles();
    const { t, format } = useI18n();
    const [isOpen, setIsOpen] = useState(!fold);
    const { schedule, reading, pacedOffsets, tendency } = analysis;
    const score = scoreOffsets(run.offsets, run.strayTimesMs.length);
    const shadow = useMemo(() => readShareCode(run.challengeOfRunCode ?? ''), [run]);
    const shadowScore = shadow && scoreOffsets(shadow.offsets, shadow.strayCount);
    return (
        <>
            <Card style={st.score}>
                <Headline
                    run={run}
                    previousBestPct={previousBestPct}
                    score={score}
                    shadowScore={shadowScore}
                />
                <CountsPanel counts={score.counts} />
                <TendencyPanel run={run} scored={score} analysis={analysis}>
                    <Figure
                        label={t('results.maxCombo')}
                        value={standingOf(schedule, run).maxCombo}
                        style={st.third}
                        testID="result-max-combo"
                    />
                </TendencyPanel>
            </Card>
            {advice}
            {reading.gaps.length > 0 && <InnerClockPanel analysis={analysis} />}
            {shadowScore && <Comparison score={score} theirs={shadowScore} />}
            {shadow && <KeepRhythmButton patternId={run.patternId} />}
            {fold && (
                <ScrollTarget request={isOpen ? 1 : 0}>
                    <Wrap>
                        <PillButton
                            icon={isOpen ? 'chevron-up' : 'chevron-down'}
                            label={t('results.detail')}
                            aria-expanded={isOpen}
                            testID="result-detail"
                            onPress={() => setIsOpen(!isOpen)}
                        />
                        {fold.beside}
                    </Wrap>
                </ScrollTarget>
            )}
            {isOpen && (
                <>
                    {fold?.detail}
                    {tendency.driftMs === null ? (
                        <Hint isCentred>{t('chart.noTaps')}</Hint>
                    ) : (
                        <>
                            <Hint>{t('results.explain')}</Hint>
                            <Histogram offsets={pacedOffsets} driftMs={tendency.driftMs} />
                            <PositionsPanel schedule={schedule} offsets={pacedOffsets} />
                        </>
                    )}
                </>
            )}
            <ReplayPanel
                schedule={schedule}
                matched={run}
                reading={reading}
                shadow={shadow?.offsets}
            />
            <Hint isCentred testID="result-latency">
                {run.isClickHeard
                    ? t('input.heard')
                    : t('results.latency', { offset: format.ms(run.latencyMsUsed) })}
            </Hint>
        </>
    );
};
