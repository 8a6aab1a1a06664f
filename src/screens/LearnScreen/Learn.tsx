import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Halted } from '@/components/Stage/Halted';
import { StageLayout } from '@/components/Stage/StageLayout';
import { TapSurface } from '@/components/TapSurface/TapSurface';
import { Untouchable } from '@/components/TapSurface/Untouchable';
import { noteRates } from '@/components/tempo/noteRates';
import { TempoStepper } from '@/components/tempo/TempoStepper';
import { PillButton } from '@/components/ui/PillButton';
import { Hint, Typography } from '@/components/ui/Typography';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { useIsDrawable } from '@/hooks/useIsDrawable';
import { useKey } from '@/hooks/useKey';
import { useLocks } from '@/hooks/useLocks';

import { LoopBar } from './components/LoopBar';
import { LoopFigures } from './components/LoopFigures';
import { LoopFootnote } from './components/LoopFootnote';
import { useLearnStyles } from './styles';
import { useLearnSession } from './useLearnSession';
import { useLoopedSetup } from './useLoopedSetup';

/** A setup on a loop, to hear and to tap along with. Nothing here is scored or saved. */
export const Learn = ({ navigation, route }: ScreenProps<'Learn'>): ReactElement | null => {
    const st = useLearnStyles();
    const { t, format } = useI18n();
    const { isLocked, unlessLocked } = useLocks();
    const isDrawable = useIsDrawable();
    const { setup, lock, nudgeTempo } = useLoopedSetup(route.params?.setup);
    // A browser's Forward button can reopen this screen after Pro has lapsed.
    const { loop, cause, start, pause } = useLearnSession(setup, !isLocked(lock));
    useKey('Escape', pause);

    const title = format.pattern(setup.patternId);
    const startButton = (look?: 'primary'): ReactElement => (
        <PillButton
            look={look}
            label={t('common.start')}
            testID="learn-start"
            onPress={() =>
                unlessLocked(lock, () => {
                    pause();
                    navigation.replace('Play', { setup });
                })
            }
        />
    );
    const calibrate = (hasFoundDelay: boolean): void => {
        pause();
        navigation.navigate('Calibration', { hasFoundDelay });
    };

    if (cause) {
        const isFault = cause !== 'paused' && cause !== 'timeUp';
        const heading = t(cause === 'timeUp' ? 'learn.timeUp' : 'play.paused');
        return (
            <Halted
                title={title}
                reason={
                    isFault
                        ? cause
                        : {
                              heading,
                              hint: t('learn.streak'),
                              testID: 'learn-stopped',
                              continueTestID: 'learn-continue',
                          }
                }
                leave={startButton()}
                onResume={() => unlessLocked(lock, () => start(setup))}
            />
        );
    }
    if (!loop || !isDrawable) return null;

    const [quarters, ...eighths] = noteRates(setup);
    return (
        <TapSurface>
            <StageLayout
                title={title}
                status={
                    <>
                        <Untouchable>
                            <Typography
                                size="caption"
                                tone="accent"
                                allowFontScaling={false}
                                testID="learn-unscored"
                                style={st.unscored}
                                isCentred
                            >
                                {t('learn.unscored')}
                            </Typography>
                        </Untouchable>
                        <View style={st.controls}>
                            <TempoStepper onNudge={nudgeTempo}>
                                <Untouchable accessible style={st.tempo}>
                                    <Typography size="strong" testID="learn-tempo">
                                        {quarters}
                                    </Typography>
                                    <Hint size="caption">{eighths.at(0) ?? t('unit.bpm')}</Hint>
                                </Untouchable>
                            </TempoStepper>
                            <View style={st.start}>{startButton('primary')}</View>
                        </View>
                    </>
                }
                figures={<LoopFigures key={loop.id} loop={loop} />}
                timeline={<LoopBar key={loop.id} loop={loop} />}
                footnote={<LoopFootnote key={loop.id} loop={loop} onCalibrate={calibrate} />}
            />
        </TapSurface>
    );
};
