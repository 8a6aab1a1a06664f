import type { ReactElement } from 'react';

import { runAccuracy, type Run } from '@/core/run';
import { gradeOf } from '@/core/scoring/ratings';
import { useWords } from '@/hooks/useWords';

import { Copy, Hint } from '../ui/Copy';
import { ListRow } from '../ui/ListRow';
import type { TouchProps } from '../ui/Touch';
import { useReportStyles } from './styles';

/** A run in a list: its grade, accuracy and plan. */
export const RunRow = ({
    run,
    note,
    ...rest
}: TouchProps & { run: Run; note: string }): ReactElement => {
    const st = useReportStyles();
    const { t, format } = useWords();
    const accuracyPct = runAccuracy(run);
    return (
        <ListRow
            title={`${format.accuracy(accuracyPct)} · ${t(`pattern.${run.patternId}`)}`}
            detail={format.length(run)}
            leading={
                <Copy size="display" tone="accent" style={st.rowGrade}>
                    {gradeOf(accuracyPct)}
                </Copy>
            }
            {...rest}
        >
            <Hint>{note}</Hint>
        </ListRow>
    );
};
