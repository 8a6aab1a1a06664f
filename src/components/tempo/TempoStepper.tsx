import type { ReactElement, ReactNode } from 'react';

import { useI18n } from '@/hooks/useI18n';
import { usePreferences } from '@/hooks/useStores';

import { RepeatButton } from './RepeatButton';

/** Slower and Faster for the chosen tempo, on either side of `children`. */
export const TempoStepper = ({ children }: { children: ReactNode }): ReactElement => {
    const { t } = useI18n();
    const nudge = usePreferences((state) => state.nudgeTempo);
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
