import { useState, type ReactElement } from 'react';

import { Frame } from '@/components/layout/Frame';
import { Message } from '@/components/layout/Message';
import { OutputPicker } from '@/components/output/OutputPicker';
import { ROUTE_GLYPHS } from '@/components/output/OutputRow';
import { Stopped } from '@/components/output/Stopped';
import { Copy, Hint, Problem } from '@/components/ui/Copy';
import { Wrap } from '@/components/ui/Groups';
import { PillButton } from '@/components/ui/PillButton';
import type { CalibrationResult } from '@/core/calibration';
import type { OutputRoute } from '@/core/latency';
import { useOutput } from '@/hooks/useOutput';
import type { ScreenProps } from '@/hooks/useStack';
import { useTrainer } from '@/hooks/useTrainer';
import { useWords } from '@/hooks/useWords';
import type { StopCause } from '@/services/playback';
import { profileFor } from '@/state/output';

import { Listening } from './components/Listening';
import { MeasuredDelay } from './components/MeasuredDelay';
import { ProfileList } from './components/ProfileList';

type Stage =
    | { outcome: 'intro' | 'listening' }
    | { outcome: 'stopped'; cause: StopCause }
    // The result keeps its route, in case the output changes before Save.
    | (CalibrationResult & { route: OutputRoute; didSaveFail?: boolean });

export const Calibration = ({ navigation }: ScreenProps<'Calibration'>): ReactElement => {
    const { t, format } = useWords();
    const { profiles, currentRoute } = useTrainer();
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
            <Frame
                title={title}
                footer={
                    <PillButton
                        look="primary"
                        glyph="play"
                        label={t('common.start')}
                        testID="calibration-start"
                        onPress={listen}
                    />
                }
            >
                <Message glyph={ROUTE_GLYPHS[output.route.kind]}>
                    <Copy size="title" isCentred>
                        {output.name}
                    </Copy>
                    <Hint isCentred>{output.status}</Hint>
                    <Copy isCentred>{t('calibration.instruction')}</Copy>
                </Message>
                <OutputPicker />
                <ProfileList />
            </Frame>
        );
    }

    const retry = { label: t('common.retry'), testID: 'calibration-retry', onPress: listen };
    if (stage.outcome !== 'measured') {
        return (
            <Frame isAfterPad title={title} footer={<PillButton look="primary" {...retry} />}>
                {stage.outcome === 'stopped' ? (
                    <Stopped cause={stage.cause} />
                ) : (
                    <Message glyph="alert-circle-outline">
                        <Copy size="heading" role="alert" testID="calibration-refused" isCentred>
                            {t(
                                stage.outcome === 'tooFew'
                                    ? 'calibration.tooFew'
                                    : 'calibration.tooUneven',
                            )}
                        </Copy>
                    </Message>
                )}
            </Frame>
        );
    }

    const save = async (): Promise<void> => {
        const isSaved = await profiles
            .getState()
            .update(stage.route.id, () => profileFor(stage.route, stage.savedMs, 'calibration'));
        if (!isSaved) setStage({ ...stage, didSaveFail: true });
        else if (navigation.isFocused()) navigation.goBack();
    };
    return (
        <Frame
            isAfterPad
            title={title}
            footer={
                <>
                    {stage.didSaveFail && <Problem>{t('storage.saveFailed')}</Problem>}
                    <Wrap>
                        <PillButton {...retry} />
                        <PillButton
                            look="primary"
                            label={t('common.save')}
                            testID="calibration-save"
                            onPress={() => void save()}
                        />
                    </Wrap>
                </>
            }
        >
            <MeasuredDelay outputName={format.route(stage.route)} measurement={stage} />
        </Frame>
    );
};
