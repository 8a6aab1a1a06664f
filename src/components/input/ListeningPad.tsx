import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useI18n } from '@/hooks/useI18n';
import { useInputStatus, useTapListener } from '@/hooks/useTapSource';
import type { InputStatus, TapSource } from '@/services/input/tapSource';

import { usePadStyles } from '../TapSurface/styles';
import { Row } from '../ui/containers';
import { Icon } from '../ui/Icon';
import { Typography } from '../ui/Typography';
import { INPUT_ICONS } from './inputIcons';
import { useInputStyles } from './styles';
import { useFlash } from './useFlash';

const WORDS = {
    closed: ['opening', null],
    opening: ['opening', null],
    open: ['listening', null],
    checking: ['checking', 'keepStill'],
    checkingAgain: ['checking', 'checkingAgain'],
    heard: ['listening', 'heard'],
    unheard: ['listening', 'unheard'],
} as const satisfies Record<InputStatus['phase'], unknown>;

/**
 * The pad of an input that needs no finger. It lights with each tap, and shows no level, which would
 * mark the beat. While it is on screen the input stays open, so a routine's sound is checked once.
 */
export const ListeningPad = ({ source }: { source: TapSource }): ReactElement => {
    const pad = usePadStyles();
    const st = useInputStyles();
    const { t } = useI18n();
    const { phase, devices } = useInputStatus(source);
    const { style, flash } = useFlash();
    useTapListener(source, { onTap: flash });

    const [title, note] = WORDS[phase];
    const isInstrument = source.input === 'midi' && phase === 'open';
    const detail = isInstrument ? devices.join(', ') : note && t(`input.${note}`);
    return (
        <View accessible testID="tap-pad" style={pad.pad}>
            <Animated.View style={[pad.light, style]} />
            <View testID="pad-words" style={st.padWords}>
                <Row style={st.padTitle}>
                    <Icon name={INPUT_ICONS[source.input]} tone="ink" size={26} />
                    <Typography size="title" tone="ink" testID="pad-status" isCentred>
                        {t(`input.${isInstrument ? 'playMidi' : title}`)}
                    </Typography>
                </Row>
                {detail ? (
                    <Typography size="small" tone="ink" testID="pad-detail" isCentred>
                        {detail}
                    </Typography>
                ) : null}
            </View>
        </View>
    );
};
