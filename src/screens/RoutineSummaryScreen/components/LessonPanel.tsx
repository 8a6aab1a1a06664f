import type { ReactElement } from 'react';

import { findingText } from '@/components/RunReport/findingText';
import { habitText } from '@/components/RunReport/habitText';
import { NextTip } from '@/components/RunReport/NextStep';
import { useReportStyles } from '@/components/RunReport/styles';
import { Card } from '@/components/ui/containers';
import { Hint, Typography } from '@/components/ui/Typography';
import { isHabit, isOutputFault } from '@/core/analysis/findings';
import type { RoutineLesson } from '@/core/progress/routineLesson';
import { useI18n } from '@/hooks/useI18n';

export const LessonPanel = ({ thread, leanMs, step }: RoutineLesson): ReactElement => {
    const st = useReportStyles();
    const i18n = useI18n();
    const { t, format } = i18n;
    const threadText = (): string => {
        if (!thread) return t('summary.noThread');
        const { finding, run, count, of } = thread;
        if (of === 1 || !isHabit(finding)) return findingText(i18n, run, finding);
        const habit = habitText(i18n, run, { ...finding, ms: leanMs });
        return t('summary.thread', { habit, part: count, whole: of });
    };
    return (
        <Card style={st.advice}>
            <Typography testID="summary-finding">{threadText()}</Typography>
            {!(thread && isOutputFault(thread.finding)) && (
                <>
                    <NextTip step={step} />
                    <Hint testID="summary-next">{format.setup(step.setup)}</Hint>
                </>
            )}
        </Card>
    );
};
