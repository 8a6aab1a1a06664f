import {
    useAnimatedStyle,
    useSharedValue,
    withSequence,
    withTiming,
} from 'react-native-reanimated';

interface Flash {
    style: ReturnType<typeof useAnimatedStyle<{ opacity: number }>>;
    flash: () => void;
}

const AT_ONCE = { duration: 0 };
const FADE = { duration: 200 };

/** A light that marks a tap which has no finger to hold it lit. */
export const useFlash = (): Flash => {
    const light = useSharedValue(0);
    return {
        style: useAnimatedStyle(() => ({ opacity: light.get() })),
        flash: () => light.set(withSequence(withTiming(1, AT_ONCE), withTiming(0, FADE))),
    };
};
