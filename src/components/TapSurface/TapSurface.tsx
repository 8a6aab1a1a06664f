import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useI18n } from '@/hooks/useI18n';
import { useIsLandscape } from '@/hooks/useIsShort';
import { useServices } from '@/hooks/useStores';
import { useTapSource } from '@/hooks/useTapSource';

import { ListeningPad } from '../input/ListeningPad';
import { useShieldAfterwards } from '../layout/PadShield';
import { Typography } from '../ui/Typography';
import { usePadStyles } from './styles';
import { useTapInput } from './useTapInput';

interface TapSurfaceProps {
    /** Whatever is not a button belongs in an `Untouchable`. */
    children: ReactNode;
}

const LIGHT_FADE = { duration: 120 };
const WORDS_FADE = { duration: 260 };

/** A whole screen, kept awake, with `children` on top and the tap pad in all the space below. */
export const TapSurface = ({ children }: TapSurfaceProps): ReactElement => {
    const st = usePadStyles();
    const { t } = useI18n();
    const { touch } = useServices();
    const source = useTapSource();
    const { top } = useSafeAreaInsets();
    const isLandscape = useIsLandscape();
    useShieldAfterwards();
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });

    const light = useSharedValue(0);
    const lightStyle = useAnimatedStyle(() => ({ opacity: light.get() }));
    // The gesture only lights the pad. Activating or ending it would cancel the timed touches, and
    // left open it holds iOS's recogniser in `Possible` for good, so it fails.
    const gesture = useMemo(
        () =>
            Gesture.Manual()
                .withTestId('pad-gesture')
                .onTouchesDown(() => light.set(1))
                .onTouchesUp(({ numberOfTouches }, state) => {
                    light.set(withTiming(0, LIGHT_FADE));
                    if (numberOfTouches === 0) state.fail();
                })
                .onTouchesCancelled((_, state) => {
                    light.set(withTiming(0, LIGHT_FADE));
                    state.fail();
                }),
        [light],
    );

    const words = useSharedValue(1);
    const wordsStyle = useAnimatedStyle(() => ({ opacity: words.get() }));
    const ringStyle = useAnimatedStyle(() => ({ opacity: 1 - words.get() }));
    const hasTapped = useRef(false);
    const touches = useTapInput({
        onTap: (stampMs) => {
            touch.press(stampMs);
            if (!hasTapped.current) words.set(withTiming(0, WORDS_FADE));
            hasTapped.current = true;
        },
        onPressed: (isDown) => light.set(isDown ? 1 : withTiming(0, LIGHT_FADE)),
    });

    return (
        <View role="main" testID="tap-surface" style={st.surface} {...touches.surface}>
            <View style={[st.above, isLandscape && st.wide, { paddingTop: top }]}>{children}</View>
            {source.input !== 'touch' ? (
                <ListeningPad source={source} />
            ) : (
                <GestureDetector gesture={gesture}>
                    <View
                        accessible
                        role="group"
                        aria-label={t('play.pad')}
                        testID="tap-pad"
                        collapsable={false}
                        style={st.pad}
                        {...touches.pad}
                    >
                        <Animated.View style={[st.light, lightStyle]} />
                        <Animated.View style={[st.ring, ringStyle]}>
                            <View style={st.ringCentre} />
                        </Animated.View>
                        <Animated.View testID="pad-words" style={[st.words, wordsStyle]}>
                            <Typography size="title" tone="ink" isCentred>
                                {t('play.pad')}
                            </Typography>
                            {touches.hasKeyboard && (
                                <Typography size="small" tone="ink" isCentred>
                                    {t('play.keys')}
                                </Typography>
                            )}
                        </Animated.View>
                    </View>
                </GestureDetector>
            )}
        </View>
    );
};
