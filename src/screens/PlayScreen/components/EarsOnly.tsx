import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { CountIn } from '@/components/Stage/CountIn';
import { silenceOf } from '@/components/Stage/silence';
import { StillBar } from '@/components/Timeline/StillBar';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import { useI18n } from '@/hooks/useI18n';
import type { Attempt } from '@/state/attempt';

/** The count-in, and then a word on why no rating follows. */
export const EarsOnlyFigure = ({ attempt: { live } }: { attempt: Attempt }): ReactElement => {
    const { t } = useI18n();
    if (useStore(live, (state) => state.phase === 'countIn')) return <CountIn live={live} />;
    return (
        <>
            <Icon name="ear-outline" tone="accent" size={32} />
            <Typography
                size="heading"
                tone="secondary"
                allowFontScaling={false}
                testID="ears-only-note"
            >
                {t('settings.earsOnly')}
            </Typography>
        </>
    );
};

/** The pattern's first bar as it is written. Nothing moves on it, and no tap marks it. */
export const EarsOnlyBar = ({
    attempt: { live, schedule },
}: {
    attempt: Attempt;
}): ReactElement => (
    <StillBar
        schedule={schedule}
        silence={useDeferredStore(live, (state) => silenceOf(schedule.setup, state))}
    />
);
