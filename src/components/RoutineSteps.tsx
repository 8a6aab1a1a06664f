import type { ReactElement } from 'react';

import type { RunSetup } from '@/core/schedule/setup';
import { useI18n } from '@/hooks/useI18n';

import { Card } from './ui/containers';
import { Typography } from './ui/Typography';

/** A routine's steps, to read. */
export const RoutineSteps = ({ steps }: { steps: readonly RunSetup[] }): ReactElement => {
    const { format } = useI18n();
    return (
        <>
            {steps.map((step, index) => (
                <Card key={index} testID="routine-step">
                    <Typography>{format.setup(step)}</Typography>
                </Card>
            ))}
        </>
    );
};
