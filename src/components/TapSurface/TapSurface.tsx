import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { eventNow, plausibleStamp, type EventTime } from '@/core/time';
import { useI18n } from '@/hooks/useI18n';

import { Typography } from '../ui/Typography';
import { usePadStyles } from './styles';
import { useTapInput } from './useTapInput';

interface TapSurfaceProps {
    onTap: (stampMs: EventTime) => void;
    children: ReactNode;
}

const FADE = { duration: 120 };

/** A whole screen, kept awake, with `children` on top and the tap pad in all the space below. */
export const TapSurface = ({ onTap, children }: TapSurfaceProps): ReactElement => {
    const st = usePadStyles();
    const { t } = useI18n();
    const { top } = useSafeAreaInsets();
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    const light = useSharedValue(0);
    const lightStyle = useAnimatedStyle(() => ({ opacity: light.get() }));
    // The gesture only lights the pad. It never activates, so it cancels none of the timed touches.
    const gesture = useMemo(
        () =>
            Gesture.Manual()
                .onTouchesDown(() => light.set(1))
                .onTouchesUp(() => light.set(withTiming(0, FADE)))
                .onTouchesCancelled(() => light.set(0)),
        [light],
    );

    const input = useTapInput({
        onTap: (stampMs) => onTap(plausibleStamp(stampMs, eventNow())),
        onKey: (isDown) => light.set(isDown ? 1 : withTiming(0, FADE)),
    });

    return (
        <View role="main" testID="tap-surface" style={st.surface} {...input.surface}>
            <View style={[st.above, { paddingTop: top }]}>{children}</View>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="group"
                    aria-label={t('play.pad')}
                    testID="tap-pad"
                    collapsable={false}
                    style={st.pad}
                    {...input.pad}
                >
                    <Animated.View style={[st.light, lightStyle]} />
                    <Typography size="title" tone="ink" isCentred>
                        {t('play.pad')}
                    </Typography>
                    {Platform.OS === 'web' && (
                        <Typography size="small" tone="ink" isCentred>
                            {t('play.keys')}
                        </Typography>
                    )}
                </View>
            </GestureDetector>
        </View>
    );
};
