import { useState, type ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Stopped } from '@/components/output/Stopped';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import type { Run } from '@/core/run';
import { readShareCode } from '@/core/shareCode';
import { useLocks } from '@/hooks/useLocks';
import { useOutput } from '@/hooks/useOutput';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useStores } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';
import type { StopCause } from '@/services/playback';

import { RunStage } from './components/RunStage';
import { StepBreak } from './components/StepBreak';
import type { PlayedRun } from './useLiveRun';

/** A single run, a challenge, or the steps of a routine with breaks between them. */
export const Play = ({ navigation, route: { params } }: ScreenProps<'Play'>): ReactElement => {
    const { t } = useI18n();
    const { progress, preferences, services } = useStores();
    const { hasPro, isLocked, unlessLocked } = useLocks();
    const { isCalibrated } = useOutput();

    const routine = 'routine' in params ? params.routine : null;
    const steps = 'routine' in params ? params.routine.steps : [params.setup];
    const shadowCode = 'setup' in params ? (params.shadowCode ?? null) : null;
    const [runs, setRuns] = useState<Run[]>([]);
    const setup = steps[runs.length];
    const item = routine ?? setup;
    // A browser's Forward button can reopen this screen after Pro has lapsed.
    const [stage, setStage] = useState<'playing' | 'break' | StopCause>(
        isLocked(item) ? 'paused' : 'playing',
    );

    const finish = async (played: PlayedRun): Promise<void> => {
        const run = {
            ...played,
            id: services.newId(),
            routineId: routine?.id ?? null,
            challengeOfRunCode: shadowCode,
        };
        const finished = await progress.getState().saveRun(run);
        const { runsSinceInterstitial, change } = preferences.getState();
        if (!hasPro) change({ runsSinceInterstitial: runsSinceInterstitial + 1 });
        if (!navigation.isFocused()) return;
        if (!routine) return navigation.replace('Results', finished);
        if (runs.length + 1 === steps.length)
            return navigation.replace('RoutineSummary', { routine, runs: [...runs, run] });
        setRuns([...runs, run]);
        setStage('break');
    };

    const stepTitle = t('routines.step', { step: runs.length + 1, steps: steps.length });
    if (stage === 'playing') {
        return (
            <RunStage
                setup={setup}
                shadow={readShareCode(shadowCode ?? '')?.offsets}
                onFinish={(played) => void finish(played)}
                onAbandon={setStage}
            />
        );
    }
    if (stage === 'break') {
        return (
            <StepBreak
                title={stepTitle}
                next={setup}
                onOver={() => setStage('playing')}
                onPause={() => setStage('paused')}
            />
        );
    }
    return (
        <ScreenLayout
            isAfterPad={stage !== 'paused'}
            title={routine ? stepTitle : t('stopped.title')}
            footer={
                <Wrap>
                    {routine && runs.length > 0 ? (
                        <PillButton
                            label={t('routines.finish')}
                            testID="routine-end"
                            onPress={() => navigation.replace('RoutineSummary', { routine, runs })}
                        />
                    ) : (
                        <PillButton
                            label={t('common.home')}
                            testID="abandoned-home"
                            onPress={() => navigation.popToTop()}
                        />
                    )}
                    {stage === 'routeChanged' && !isCalibrated && (
                        <PillButton
                            label={t('common.calibrate')}
                            testID="abandoned-calibrate"
                            onPress={() => navigation.navigate('Calibration')}
                        />
                    )}
                    <PillButton
                        look="primary"
                        label={t('common.retry')}
                        testID="abandoned-retry"
                        onPress={() => unlessLocked(item, () => setStage('playing'))}
                    />
                </Wrap>
            }
        >
            <Stopped cause={stage} />
        </ScreenLayout>
    );
};
