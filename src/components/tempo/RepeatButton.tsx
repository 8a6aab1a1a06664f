import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RoundButton, type RoundButtonProps } from '@/components/ui/RoundButton';
import { eventNow } from '@/core/utils/time';

const HOLD_MS = 400;
const REPEAT_MS = 60;

/** A browser's click can come this long after the finger has lifted. */
const CLICK_WITHIN_MS = 500;

const followFinger = () => {
    let didHold = false;
    let liftedAtMs = -Infinity;
    return {
        down: () => {
            didHold = false;
            liftedAtMs = Infinity;
        },
        hold: () => (didHold = true),
        up: () => (liftedAtMs = eventNow()),
        didHold: () => didHold,
        /** Whether a press of the button is this finger's, and so has been counted. */
        isNear: () => eventNow() - liftedAtMs <= CLICK_WITHIN_MS,
    };
};

/**
 * Acts once for a press, and again and again while it is held. Fingers go by the gesture, since no
 * button hears a press while another finger is down, as one is on Learn's pad.
 */
export const RepeatButton = ({ onPress, ...button }: RoundButtonProps): ReactElement => {
    const [isHeld, setIsHeld] = useState(false);
    const [finger] = useState(followFinger);
    const repeat = useEffectEvent(onPress);

    useEffect(() => {
        if (!isHeld) return;
        repeat();
        const timer = setInterval(() => repeat(), REPEAT_MS);
        return () => clearInterval(timer);
    }, [isHeld]);

    const gesture = Gesture.LongPress()
        .runOnJS(true)
        .minDuration(HOLD_MS)
        .maxDistance(40)
        .onBegin(finger.down)
        .onStart(() => {
            finger.hold();
            setIsHeld(true);
        })
        .onTouchesUp(() => !finger.didHold() && onPress())
        .onFinalize(() => {
            finger.up();
            setIsHeld(false);
        });

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false}>
                <RoundButton {...button} isFilled onPress={() => !finger.isNear() && onPress()} />
            </View>
        </GestureDetector>
    );
};
