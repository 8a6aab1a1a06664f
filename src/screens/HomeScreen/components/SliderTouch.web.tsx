import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Untouchable } from '@/components/TapSurface/Untouchable';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { GUTTER } from '@/theme/metrics';

import type { SliderTouchProps } from './SliderTouch';

const THUMB_WIDTH = 20;

/**
 * On the web the slider follows any touch, a scroll's too, and leaves sideways drags to the browser,
 * which takes them for Back. So it only draws, and these gestures move it.
 */
export const SliderTouch = ({ onSlide, children }: SliderTouchProps): ReactElement => {
    const [width, onLayout] = useMeasuredWidth(2 * GUTTER);
    const slideTo = ({ x }: { x: number }): void =>
        onSlide((x - THUMB_WIDTH / 2) / (width - THUMB_WIDTH));
    const gesture = Gesture.Race(
        Gesture.Pan()
            .runOnJS(true)
            .activeOffsetX([-5, 5])
            .failOffsetY([-10, 10])
            .onStart(slideTo)
            .onUpdate(slideTo),
        Gesture.Tap().runOnJS(true).maxDistance(8).maxDuration(5000).onStart(slideTo),
    );
    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View aria-hidden onLayout={onLayout}>
                <Untouchable>{children}</Untouchable>
            </View>
        </GestureDetector>
    );
};
