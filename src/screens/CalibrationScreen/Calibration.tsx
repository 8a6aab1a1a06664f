import { useState, type ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Message } from '@/components/layout/Message';
import { OutputPicker } from '@/components/output/OutputPicker';
import { ROUTE_ICONS } from '@/components/output/OutputRow';
import { Stopped } from '@/components/output/Stopped';
import { Typography, Hint, ErrorText } from '@/components/ui/Typography';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { isUnsure, type CalibrationResult } from '@/core/calibration';
import type { OutputRoute } from '@/core/latency';
import { useOutput } from '@/hooks/useOutput';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useProfiles, useStores } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';
import type { StopCause } from '@/services/playback';
import { profileFor } from '@/state/output';

import { Listening } from './components/Listening';
import { MeasuredDelay } from './components/MeasuredDelay';
import { ProfileList } from './components/ProfileList';
import { Refused } from './components/Refused';

type Stage =
    | { outcome: 'intro' }
    | { outcome: 'listening' }
    | { outcome: 'stopped'; cause: StopCause }
    // The result keeps its route, in case the output changes before Save.
    | (CalibrationResult & { route: OutputRoute; didSaveFail?: boolean });

export const Calibration = ({ navigation }: ScreenProps<'Calibration'>): ReactElement => {
    const { t, format } = useI18n();
    const { currentRoute } = useStores();
    const updateProfile = useProfiles((state) => state.update);
    const output = useOutput();
    const [stage, setStage] = useState<Stage>({ outcome: 'intro' });
    const listen = (): void => setStage({ outcome: 'listening' });
    const title = t('calibration.title');

    if (stage.outcome === 'listening') {
        return (
            <Listening
                onResult={(result) => setStage({ ...result, route: currentRoute() })}
                onAbandon={(cause) => setStage({ outcome: 'stopped', cause })}
            />
        );
    }

    if (stage.outcome === 'intro') {
        return (
            <ScreenLayout
                title={title}
                footer={
                    <PillButton
                        look="primary"
                        icon="play"
                        label={t('common.start')}
                        testID="calibration-start"
                        onPress={listen}
                    />
                }
            >
                <Message icon={ROUTE_ICONS[output.route.kind]}>
                    <Typography size="title" isCentred>
                        {output.name}
                    </Typography>
                    <Hint isCentred>{output.status}</Hint>
                    <Typography isCentred>{t('calibration.instruction')}</Typography>
                </Message>
                <OutputPicker />
                <ProfileList />
            </ScreenLayout>
        );
    }

    const retry = { label: t('common.retry'), testID: 'calibration-retry', onPress: listen };
    if (stage.outcome !== 'measured') {
        return (
            <ScreenLayout
                isAfterPad
                title={title}
                footer={<PillButton look="primary" {...retry} />}
            >
                {stage.outcome === 'stopped' ? (
                    <Stopped cause={stage.cause} />
                ) : (
                    <Refused refusal={stage} />
                )}
            </ScreenLayout>
        );
    }

    const save = async (): Promise<void> => {
        const isSaved = await updateProfile(stage.route.id, () =>
            profileFor(stage.route, stage.savedMs, 'calibration'),
        );
        if (!isSaved) setStage({ ...stage, didSaveFail: true });
        else if (navigation.isFocused()) navigation.goBack();
    };
    return (
        <ScreenLayout
            isAfterPad
            title={title}
            footer={
                <>
                    {stage.didSaveFail && <ErrorText>{t('storage.saveFailed')}</ErrorText>}
                    <Wrap>
                        <PillButton look={isUnsure(stage) ? 'primary' : 'plain'} {...retry} />
                        <PillButton
                            look={isUnsure(stage) ? 'plain' : 'primary'}
                            label={t('common.save')}
                            testID="calibration-save"
                            onPress={() => void save()}
                        />
                    </Wrap>
                </>
            }
        >
            <MeasuredDelay outputName={format.route(stage.route)} measurement={stage} />
        </ScreenLayout>
    );
};
