import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/core/utils/numbers';
import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';

import { PLOT_INSET, PLOT_MARGIN } from './Plot';
import { useChartStyles } from './styles';

interface ScrubberProps extends ViewProps {
    /** Gets how far along the plot's x axis the finger is, from 0 to 1. */
    onScrub: (share: number) => void;
    /** Where to draw a cursor, likewise. */
    cursor?: number;
}

const SLOP = 10;

/** Lets a tap or a sideways drag choose a place on the plot inside. A swipe up or down only scrolls. */
export const Scrubber = ({ onScrub, cursor, children, ...view }: ScrubberProps): ReactElement => {
    const st = useChartStyles();
    const [width, onLayout] = useMeasuredWidth(PLOT_INSET);
    const plotWidth = width - PLOT_MARGIN.left - PLOT_MARGIN.right;
    const scrub = ({ x }: { x: number }): void =>
        onScrub(clamp((x - PLOT_MARGIN.left) / plotWidth, 0, 1));
    const gesture = Gesture.Race(
        Gesture.Pan()
            .runOnJS(true)
            .activeOffsetX([-SLOP, SLOP])
            .failOffsetY([-SLOP, SLOP])
            .onStart(scrub)
            .onUpdate(scrub),
        Gesture.Tap().runOnJS(true).maxDistance(SLOP).maxDuration(3000).onStart(scrub),
    );
    return (
        <GestureDetector gesture={gesture} touchAction="pan-y">
            <View collapsable={false} onLayout={onLayout} {...view}>
                {children}
                {cursor !== undefined && (
                    <View
                        style={[
                            st.cursor,
                            { transform: [{ translateX: PLOT_MARGIN.left + plotWidth * cursor }] },
                        ]}
                    />
                )}
            </View>
        </GestureDetector>
    );
};
