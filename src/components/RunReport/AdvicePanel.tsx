import type { ReactElement, ReactNode } from 'react';

import { TOLD_FINDINGS, type Analysis } from '@/core/analysis/analysis';
import { isOutputFault, isUnreadable, type Finding, type Habit } from '@/core/analysis/findings';
import type { Run } from '@/core/runs/run';
import { useI18n } from '@/hooks/useI18n';

import { Card, Column, Row } from '../ui/containers';
import { Icon, type IconName } from '../ui/Icon';
import { Hint, Typography } from '../ui/Typography';
import { findingText } from './findingText';
import { habitText } from './habitText';
import { useReportStyles } from './styles';

interface AdvicePanelProps {
    run: Run;
    analysis: Analysis;
    /** A finding whose tip has not helped, and is left off. */
    stubborn?: Habit;
    /** What earlier runs add, and what to do next. */
    children?: ReactNode;
}

const iconOf = (finding: Finding): IconName => {
    if (isOutputFault(finding)) return 'headset-outline';
    return finding.kind === 'clean' ? 'checkmark-circle-outline' : 'bulb-outline';
};

export const AdvicePanel = ({
    run,
    analysis,
    stubborn,
    children,
}: AdvicePanelProps): ReactElement => {
    const st = useReportStyles();
    const i18n = useI18n();
    const { t, format } = i18n;
    const { findings, praise, reading, tendency } = analysis;
    const hasRival = reading.rivalOffsetMs !== null && !findings.some(isUnreadable);
    return (
        <Card style={st.advice}>
            <Row style={st.adviceRow}>
                <Icon name={iconOf(findings[0])} tone="accent" />
                <Column testID="result-advice" style={st.findings}>
                    {findings.slice(0, TOLD_FINDINGS).map((finding, index) => (
                        <Typography key={index} testID={`advice-${finding.kind}`}>
                            {finding === stubborn
                                ? t('lastRuns.still', { habit: habitText(i18n, run, stubborn) })
                                : findingText(i18n, run, finding)}
                        </Typography>
                    ))}
                    {hasRival && (
                        <Hint testID="result-either">
                            {t('advice.either', {
                                first: format.offset(tendency.driftMs),
                                second: format.offset(reading.rivalOffsetMs),
                            })}
                        </Hint>
                    )}
                    {praise && !(praise.kind === 'centred' && run.isDriftRelative) && (
                        <Typography size="small" tone="perfect" testID="result-praise">
                            {t(`praise.${praise.kind}`, { size: format.ms(praise.ms) })}
                        </Typography>
                    )}
                    {children}
                </Column>
            </Row>
        </Card>
    );
};
