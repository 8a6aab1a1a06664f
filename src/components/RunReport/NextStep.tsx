import type { ReactElement } from 'react';

import type { NextStep } from '@/core/progress/nextStep';
import type { RunSetup } from '@/core/schedule/setup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n, type I18n } from '@/hooks/useI18n';
import { useLocks } from '@/hooks/useLocks';

import { PillButton } from '../ui/PillButton';
import { Typography } from '../ui/Typography';

export const NextTip = ({ step }: { step: NextStep }): ReactElement => (
    <Typography size="small" tone="accent" testID="result-tip">
        {useI18n().t(`tip.${step.way}`)}
    </Typography>
);

const labelOf = ({ t, format }: I18n, { way, setup }: NextStep): string => {
    switch (way) {
        case 'slower':
        case 'faster':
            return t(`next.${way}`, { tempo: format.tempo(setup.bpm) });
        case 'again':
            return t('next.again');
        case 'learn':
            return t('learn.title');
        case 'sparser':
            return format.clickOptions({ ...setup, silentBars: undefined });
        case 'silent':
            return format.clickOptions({ ...setup, clickOn: undefined });
        case 'easier':
            return format.clickOptions(setup) || t('click.note');
    }
};

/** Does what the tip says. */
export const NextButton = ({
    step,
    onPlay,
}: {
    step: NextStep;
    onPlay: (setup: RunSetup) => void;
}): ReactElement => {
    const i18n = useI18n();
    const navigation = useAppNavigation();
    const { unlessLocked } = useLocks();
    const learn = (): void => navigation.replace('Learn', { setup: step.setup });
    return (
        <PillButton
            look="primary"
            icon={step.way === 'learn' ? 'ear-outline' : undefined}
            label={labelOf(i18n, step)}
            testID="result-next"
            onPress={() =>
                unlessLocked(step.setup, step.way === 'learn' ? learn : () => onPlay(step.setup))
            }
        />
    );
};
