import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { useI18n } from '@/hooks/useI18n';
import { useTapListener } from '@/hooks/useTapSource';
import type { TapSource } from '@/services/input/tapSource';

import { useInputStyles } from './styles';

/** How loud it is at the microphone. It moves with no render, which Paper's progress bar cannot. */
export const LevelMeter = ({ source }: { source: TapSource }): ReactElement => {
    const st = useInputStyles();
    const { t } = useI18n();
    const level = useSharedValue(0);
    useTapListener(source, { onLevel: (next) => level.set(next) });
    const levelStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: level.get() }] }));
    return (
        <View
            accessible
            role="img"
            aria-label={t('input.level')}
            testID="level-meter"
            style={st.meter}
        >
            <Animated.View testID="level-bar" style={[st.level, levelStyle]} />
        </View>
    );
};
