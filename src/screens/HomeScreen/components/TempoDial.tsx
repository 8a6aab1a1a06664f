import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { EIGHTH_NOTE, eighthsPerMinute, QUARTER_NOTE } from '@/components/tempo/noteRates';
import { TapTempoButton } from '@/components/tempo/TapTempoButton';
import { TempoFigure } from '@/components/tempo/TempoFigure';
import { TempoStepper } from '@/components/tempo/TempoStepper';
import { useTypedTempo } from '@/components/tempo/useTypedTempo';
import { adjustable } from '@/components/ui/adjustable';
import { ErrorText, Hint } from '@/components/ui/Typography';
import { Card, Row } from '@/components/ui/containers';
import { clamp } from '@/core/utils/numbers';
import { BPM_LIMITS } from '@/core/schedule/setup';
import { usePreferences } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

import { useHomeStyles } from '../styles';
import { SliderTouch } from './SliderTouch';

export const TempoDial = (): ReactElement => {
    const st = useHomeStyles();
    const palette = usePalette();
    const { t, format } = useI18n();
    const setup = usePreferences((state) => state.setup);
    const { bpm } = setup;
    const eighths = eighthsPerMinute(setup);
    const changeSetup = usePreferences((state) => state.changeSetup);
    const choose = (value: number): void =>
        changeSetup({ bpm: clamp(Math.round(value), BPM_LIMITS.min, BPM_LIMITS.max) });
    const typing = useTypedTempo(bpm, choose);
    return (
        <Card style={st.tempo}>
            <Row>
                <TempoStepper>
                    <TempoFigure bpm={bpm} typing={typing} />
                </TempoStepper>
            </Row>
            {typing.mistake && (
                <ErrorText testID="tempo-error" isCentred>
                    {t(`tempo.${typing.mistake}`, {
                        min: BPM_LIMITS.min,
                        max: format.tempo(BPM_LIMITS.max),
                    })}
                </ErrorText>
            )}
            <Hint testID="tempo-unit" isCentred>
                {`${QUARTER_NOTE} ${t('home.quarters')}`}
                {eighths !== null && `\n${EIGHTH_NOTE} ${t('home.eighths', { rate: eighths })}`}
            </Hint>
            <Row>
                <View
                    style={st.half}
                    testID="tempo-slider"
                    {...adjustable({
                        label: t('common.tempo'),
                        value: bpm,
                        valueText: format.tempo(bpm),
                        limits: BPM_LIMITS,
                        onChange: choose,
                    })}
                >
                    <SliderTouch
                        onSlide={(share) =>
                            choose(BPM_LIMITS.min + share * (BPM_LIMITS.max - BPM_LIMITS.min))
                        }
                    >
                        <Slider
                            style={st.slider}
                            value={bpm}
                            minimumValue={BPM_LIMITS.min}
                            maximumValue={BPM_LIMITS.max}
                            step={1}
                            tapToSeek
                            onValueChange={choose}
                            minimumTrackTintColor={palette.sandStrong}
                            maximumTrackTintColor={palette.outline}
                            thumbTintColor={palette.accent}
                        />
                    </SliderTouch>
                </View>
                <View>
                    <TapTempoButton onTempo={choose} />
                </View>
            </Row>
        </Card>
    );
};
