import { useState, type ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { isTogether, togetherWithinMs } from '@/core/input/together';
import { useI18n } from '@/hooks/useI18n';
import { useInputStatus, useTapListener } from '@/hooks/useTapSource';
import type { TapSource } from '@/services/input/tapSource';
import type { StopCause } from '@/services/playback';

import { Row, Wrap } from '../ui/containers';
import { PillButton } from '../ui/PillButton';
import { ErrorText, Hint, Typography } from '../ui/Typography';
import { LevelMeter } from './LevelMeter';
import { useInputStyles } from './styles';
import { TouchOffer } from './TouchOffer';
import { useFlash } from './useFlash';

interface HitsProps {
    source: TapSource;
    onFault: (cause: StopCause) => void;
}

const CHORD_MS = togetherWithinMs([]);

const Hits = ({ source, onFault }: HitsProps): ReactElement => {
    const st = useInputStyles();
    const { t } = useI18n();
    const { phase, devices } = useInputStatus(source);
    const { style, flash } = useFlash();
    const [hits, setHits] = useState({ count: 0, lastMs: -Infinity });
    useTapListener(source, {
        onFault,
        onTap: (stampMs) => {
            flash();
            setHits((before) =>
                isTogether(before.lastMs, stampMs, CHORD_MS)
                    ? before
                    : { count: before.count + 1, lastMs: stampMs },
            );
        },
    });

    const isMicrophone = source.input === 'microphone';
    const midiAdvice = devices.length > 0 ? 'input.tryMidi' : 'stopped.midiMissing';
    const advice = isMicrophone ? 'input.tryMicrophone' : midiAdvice;
    return (
        <>
            {isMicrophone && <LevelMeter source={source} />}
            <Row>
                <View style={st.lamp}>
                    <Animated.View style={[st.light, style]} />
                </View>
                <View style={st.fill}>
                    <Typography size="strong" testID="input-hits" style={st.count}>
                        {t('input.count', { number: hits.count })}
                    </Typography>
                    {devices.length > 0 && <Hint testID="input-devices">{devices.join(', ')}</Hint>}
                </View>
            </Row>
            <Hint testID="input-advice">
                {t(phase === 'opening' || phase === 'closed' ? 'input.opening' : advice)}
            </Hint>
        </>
    );
};

/** Opens an input, which is when its permission is asked for, and marks each tap that it gives. */
export const InputTrial = ({ source }: { source: TapSource }): ReactElement => {
    const st = useInputStyles();
    const { t } = useI18n();
    const [cause, setCause] = useState<StopCause | null>(null);
    return (
        <View style={st.trial}>
            {cause === null ? (
                <Hits source={source} onFault={setCause} />
            ) : (
                <>
                    <ErrorText testID="input-fault">{t(`stopped.${cause}`)}</ErrorText>
                    <Wrap>
                        <TouchOffer />
                        {cause === 'microphoneDenied' && Platform.OS !== 'web' && (
                            <PillButton
                                label={t('input.openSettings')}
                                testID="input-settings"
                                onPress={() => void Linking.openSettings()}
                            />
                        )}
                        <PillButton
                            look="primary"
                            label={t('common.retry')}
                            testID="input-retry"
                            onPress={() => setCause(null)}
                        />
                    </Wrap>
                </>
            )}
        </View>
    );
};
