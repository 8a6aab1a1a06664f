import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Message } from '@/components/layout/Message';
import { PatternSketch } from '@/components/patterns/PatternSketch';
import { Typography, Hint } from '@/components/ui/Typography';
import type { RunSetup } from '@/core/setup';
import { useI18n } from '@/hooks/useI18n';

import { PauseButton } from './PauseButton';

interface StepBreakProps {
    title: string;
    next: RunSetup;
    onOver: () => void;
    onPause: () => void;
}

const BREAK_SECONDS = 3;

export const StepBreak = ({ title, next, onOver, onPause }: StepBreakProps): ReactElement => {
    const { t, format } = useI18n();
    const [secondsLeft, setSecondsLeft] = useState(BREAK_SECONDS);
    const end = useEffectEvent(onOver);
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    useEffect(() => {
        const countdown = setInterval(() => setSecondsLeft((left) => Math.max(1, left - 1)), 1000);
        const timer = setTimeout(() => end(), BREAK_SECONDS * 1000);
        return () => {
            clearInterval(countdown);
            clearTimeout(timer);
        };
    }, []);

    return (
        <ScreenLayout title={title} action={<PauseButton onPress={onPause} />}>
            <Message>
                <Typography size="huge">{secondsLeft}</Typography>
                <Hint>{t('routines.next')}</Hint>
                <PatternSketch patternId={next.patternId} />
                <Typography size="heading" testID="routine-break" isCentred>
                    {format.setup(next)}
                </Typography>
            </Message>
        </ScreenLayout>
    );
};
