import { useEffect, type ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Stopped } from '@/components/output/Stopped';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';

import { readShareCode } from '@/core/shareCode';
import { useLocks } from '@/hooks/useLocks';
import { useRoutine } from '@/hooks/useRoutine';
import { useOutput } from '@/hooks/useOutput';
import type { ScreenProps } from '@/hooks/useAppNavigation';

import { useI18n } from '@/hooks/useI18n';

import { RunStage } from './components/RunStage';
import { StepBreak } from './components/StepBreak';
import { useRunSession } from './useRunSession';

/** A single run, a challenge, or the steps of a routine with breaks between them. */
export const Play = ({
    navigation,
    route: { params },
}: ScreenProps<'Play'>): ReactElement | null => {
    const { t } = useI18n();

    const { isLocked, unlessLocked } = useLocks();
    const { isCalibrated } = useOutput();

    const routine = useRoutine('routineId' in params ? params.routineId : undefined);
    const steps = 'setup' in params ? [params.setup] : (routine?.steps ?? []);
    const shadowCode = 'setup' in params ? (params.shadowCode ?? null) : null;
    const item = routine ?? steps.at(0) ?? 'editor';
    const { stage, runs, start, pause } = useRunSession(
        { steps, routineId: routine?.id ?? null, challengeOfRunCode: shadowCode },
        // A browser's Forward button can reopen this screen after Pro has lapsed.
        steps.length > 0 && !isLocked(item),
    );

    useEffect(() => {
        if (stage.name !== 'finished' || !navigation.isFocused()) return;
        if (routine) navigation.replace('RoutineSummary', { routineId: routine.id, runs });
        else navigation.replace('Results', stage.last);
    }, [stage, routine, runs, navigation]);

    useEffect(() => {
        if (steps.length === 0) navigation.goBack();
    }, [steps.length, navigation]);

    const stepTitle = t('routines.step', { step: runs.length + 1, steps: steps.length });
    if (stage.name === 'playing') {
        return (
            <RunStage
                attempt={stage.attempt}
                shadow={readShareCode(shadowCode ?? '')?.offsets}
                onPause={pause}
            />
        );
    }
    if (stage.name === 'break')
        return (
            <StepBreak title={stepTitle} next={steps[runs.length]} onOver={start} onPause={pause} />
        );
    if (stage.name !== 'stopped') return null;
    return (
        <ScreenLayout
            isAfterPad={stage.cause !== 'paused'}
            title={routine ? stepTitle : t('stopped.title')}
            footer={
                <Wrap>
                    {routine && runs.length > 0 ? (
                        <PillButton
                            label={t('routines.finish')}
                            testID="routine-end"
                            onPress={() =>
                                navigation.replace('RoutineSummary', {
                                    routineId: routine.id,
                                    runs,
                                })
                            }
                        />
                    ) : (
                        <PillButton
                            label={t('common.home')}
                            testID="abandoned-home"
                            onPress={() => navigation.popToTop()}
                        />
                    )}
                    {stage.cause === 'routeChanged' && !isCalibrated && (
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
                        onPress={() => unlessLocked(item, start)}
                    />
                </Wrap>
            }
        >
            <Stopped cause={stage.cause} />
        </ScreenLayout>
    );
};
