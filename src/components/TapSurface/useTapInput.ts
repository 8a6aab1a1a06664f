import { useRef } from 'react';
import type { ViewProps } from 'react-native';

export interface TapInput {
    /** For the view that fills the screen. */
    surface: ViewProps;
    pad: ViewProps;
    hasKeyboard: boolean;
}

export interface TapListeners {
    /** Gets the touch's own time stamp, on the base of `performance.now()`. */
    onTap: (stampMs: number) => void;
    /** On the web, a tapping key, a finger or the mouse went down or up. On phones the pad's gesture tells. */
    onPressed: (isDown: boolean) => void;
}

/**
 * Touches are heard on the whole screen and sorted by place, because Android sends later fingers to
 * the first finger's view: a thumb resting above the pad would take every tap.
 */
export const useTapInput = ({ onTap }: TapListeners): TapInput => {
    const padTop = useRef(Infinity);
    // iOS repeats the changed touches for each view that they landed on.
    const countedStamps = useRef(new Map<string, number>());
    return {
        hasKeyboard: false,
        surface: {
            onTouchStart: ({ nativeEvent }) => {
                for (const { identifier, timestamp, pageY } of nativeEvent.changedTouches) {
                    if (
                        pageY < padTop.current ||
                        countedStamps.current.get(identifier) === timestamp
                    )
                        continue;
                    countedStamps.current.set(identifier, timestamp);
                    onTap(timestamp);
                }
            },
        },
        pad: {
            onLayout: ({ nativeEvent }) => {
                padTop.current = nativeEvent.layout.y;
            },
        },
    };
};
