import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Halted } from '@/components/Stage/Halted';
import { PillButton } from '@/components/ui/PillButton';
import { practiceRoutine } from '@/core/routines/routines';
import { runAccuracy } from '@/core/runs/run';
import { gradeOf } from '@/core/scoring/ratings';
import { readShareCode } from '@/core/runs/shareCode';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { useIsDrawable } from '@/hooks/useIsDrawable';
import { useLocks } from '@/hooks/useLocks';
import { useRoutine } from '@/hooks/useRoutine';

import { RunStage } from './components/RunStage';
import { useRunSession } from './useRunSession';

/** A single run, a challenge, or the steps of a routine with breaks between them. */
export const Play = ({
    navigation,
    route: { params },
}: ScreenProps<'Play'>): ReactElement | null => {
    const { t, format } = useI18n();
    const { isLocked, unlessLocked } = useLocks();
    const isDrawable = useIsDrawable();

    // As it was when it began: another window may edit or delete it meanwhile.
    const stored = useRoutine('routineId' in params ? params.routineId : undefined);
    const [routine] = useState('practice' in params ? practiceRoutine(params.practice) : stored);
    const steps = 'setup' in params ? [params.setup] : (routine?.steps ?? []);
    const shadowCode = 'setup' in params ? (params.shadowCode ?? null) : null;
    const item = routine ?? steps.at(0) ?? 'editor';
    const { stage, runs, start, pause, end } = useRunSession(
        { steps, routineId: routine?.id ?? null, challengeOfRunCode: shadowCode },
        // A browser's Forward button can reopen this screen after Pro has lapsed.
        steps.length > 0 && !isLocked(item),
    );

    const lastRun = runs.at(-1);
    usePreventRemove(lastRun !== undefined && stage.name !== 'finished', end);

    useEffect(() => {
        if (stage.name !== 'finished' || !navigation.isFocused()) return;
        if (!routine) return navigation.replace('Results', stage.last);
        navigation.replace('RoutineSummary', {
            routineId: routine.id,
            name: format.routine(routine),
            runs,
            unplayed: routine.steps.slice(runs.length),
        });
    }, [stage, routine, runs, navigation, format]);

    useEffect(() => {
        if (steps.length === 0) navigation.goBack();
    }, [steps.length, navigation]);

    if (!isDrawable || steps.length === 0 || stage.name === 'ready' || stage.name === 'finished')
        return null;
    const setup = steps[runs.length];
    const step = routine && {
        label: t('routines.step', { step: runs.length + 1, steps: steps.length }),
        lastGrade: lastRun && gradeOf(runAccuracy(lastRun)),
    };

    if (stage.name === 'stopped' || stage.name === 'resting') {
        return (
            <Halted
                title={step?.label ?? t('stopped.title')}
                reason={
                    stage.name === 'stopped'
                        ? stage.cause
                        : {
                              heading: t('play.paused'),
                              hint: t('play.nextStep', { setup: format.setup(setup) }),
                              testID: 'routine-paused',
                              continueTestID: 'routine-continue',
                          }
                }
                onResume={() => unlessLocked(item, start)}
                leave={
                    lastRun ? (
                        <PillButton
                            label={t('routines.finish')}
                            testID="routine-end"
                            onPress={end}
                        />
                    ) : (
                        <PillButton
                            label={t('common.home')}
                            testID="abandoned-home"
                            onPress={() => navigation.popToTop()}
                        />
                    )
                }
            />
        );
    }
    return (
        <RunStage
            title={routine ? format.routine(routine) : format.pattern(setup.patternId)}
            step={step}
            setup={setup}
            stage={stage}
            shadow={readShareCode(shadowCode ?? '')?.offsets}
            onPause={pause}
            onCalibrate={(hasFoundDelay) => {
                pause();
                navigation.navigate('Calibration', { hasFoundDelay });
            }}
        />
    );
};
