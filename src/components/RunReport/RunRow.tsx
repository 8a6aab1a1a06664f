import type { ReactElement } from 'react';

import { runAccuracy, type Run } from '@/core/runs/run';
import { gradeOf } from '@/core/scoring/ratings';
import { useI18n } from '@/hooks/useI18n';

import { Typography, Hint } from '../ui/Typography';
import { ListRow } from '../ui/ListRow';
import type { TouchableProps } from '../ui/Touchable';
import { useReportStyles } from './styles';

/** A run in a list: its grade, accuracy and setup. */
export const RunRow = ({
    run,
    note,
    ...rest
}: TouchableProps & { run: Run; note: string }): ReactElement => {
    const st = useReportStyles();
    const { t, format } = useI18n();
    const accuracyPct = runAccuracy(run);
    return (
        <ListRow
            title={`${format.accuracy(accuracyPct)} · ${format.pattern(run.patternId)}`}
            detail={`${format.length(run)} · ${t(`input.${run.input}`)}`}
            leading={
                <Typography size="display" tone="accent" style={st.rowGrade}>
                    {gradeOf(accuracyPct)}
                </Typography>
            }
            {...rest}
        >
            <Hint>{note}</Hint>
        </ListRow>
    );
};
