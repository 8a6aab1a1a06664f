import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { RoundButton, type RoundButtonProps } from '@/components/ui/RoundButton';

const HOLD_MS = 400;
const REPEAT_MS = 60;

/** Acts once for a press, and again and again while it is held. */
export const RepeatButton = ({ onPress, ...button }: RoundButtonProps): ReactElement => {
    // The release that ends a hold is not one more press, so `released` lasts until the next press.
    const [hold, setHold] = useState<'none' | 'held' | 'released'>('none');
    const repeat = useEffectEvent(onPress);

    useEffect(() => {
        if (hold !== 'held') return;
        repeat();
        const timer = setInterval(() => repeat(), REPEAT_MS);
        return () => clearInterval(timer);
    }, [hold]);

    const gesture = useMemo(
        () =>
            Gesture.LongPress()
                .runOnJS(true)
                .minDuration(HOLD_MS)
                .maxDistance(40)
                .onStart(() => setHold('held'))
                .onFinalize((_, didHold) =>
                    setHold((was) => (didHold || was === 'held' ? 'released' : 'none')),
                ),
        [],
    );

    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false}>
                <RoundButton
                    {...button}
                    isFilled
                    onPressIn={() => setHold((was) => (was === 'held' ? was : 'none'))}
                    onPress={() => (hold === 'none' ? onPress() : setHold('none'))}
                />
            </View>
        </GestureDetector>
    );
};
