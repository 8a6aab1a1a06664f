import type { ReactElement, ReactNode } from 'react';

import { useI18n } from '@/hooks/useI18n';
import { usePreferences } from '@/hooks/useStores';

import { RepeatButton } from './RepeatButton';

interface TempoStepperProps {
    /** In place of changing Home's tempo. */
    onNudge?: (byBpm: number) => void;
    children: ReactNode;
}

/** Slower and Faster, on either side of `children`. */
export const TempoStepper = ({ onNudge, children }: TempoStepperProps): ReactElement => {
    const { t } = useI18n();
    const nudgeHome = usePreferences((state) => state.nudgeTempo);
    const nudge = onNudge ?? nudgeHome;
    return (
        <>
            <RepeatButton
                icon="remove"
                label={t('home.slower')}
                testID="tempo-down"
                onPress={() => nudge(-1)}
            />
            {children}
            <RepeatButton
                icon="add"
                label={t('home.faster')}
                testID="tempo-up"
                onPress={() => nudge(1)}
            />
        </>
    );
};
