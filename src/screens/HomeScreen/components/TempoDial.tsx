import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { adjustable } from '@/components/ui/adjustable';
import { Typography, Hint } from '@/components/ui/Typography';
import { Card, Row } from '@/components/ui/containers';
import { clamp } from '@/core/numbers';
import { BPM_LIMITS } from '@/core/setup';
import { usePreferences } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';
import { usePalette } from '@/theme/paletteContext';

import { useHomeStyles } from '../styles';
import { RepeatButton } from './RepeatButton';

export const TempoDial = (): ReactElement => {
    const st = useHomeStyles();
    const palette = usePalette();
    const { t, format } = useI18n();
    const bpm = usePreferences((state) => state.setup.bpm);
    const changeSetup = usePreferences((state) => state.changeSetup);
    const nudge = usePreferences((state) => state.nudgeTempo);
    const choose = (value: number): void =>
        changeSetup({ bpm: clamp(Math.round(value), BPM_LIMITS.min, BPM_LIMITS.max) });
    return (
        <Card style={st.tempo}>
            <Row>
                <RepeatButton
                    icon="remove"
                    label={t('home.slower')}
                    testID="tempo-down"
                    onPress={() => nudge(-1)}
                />
                <View accessible style={st.tempoFigure}>
                    <Typography size="large" testID="tempo-value">
                        {bpm}
                    </Typography>
                    <Hint>{t('unit.bpm')}</Hint>
                </View>
                <RepeatButton
                    icon="add"
                    label={t('home.faster')}
                    testID="tempo-up"
                    onPress={() => nudge(1)}
                />
            </Row>
            <View
                testID="tempo-slider"
                {...adjustable({
                    label: t('common.tempo'),
                    value: bpm,
                    valueText: format.tempo(bpm),
                    limits: BPM_LIMITS,
                    onChange: choose,
                })}
            >
                <View aria-hidden>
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
                </View>
            </View>
        </Card>
    );
};
