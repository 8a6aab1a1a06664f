import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { Contact, PressLog } from '@/core/input/presses';
import { eventNow, plausibleStamp } from '@/core/utils/time';

const contactOf = ({ nativeEvent }: GestureResponderEvent): Contact => ({
    timeMs: plausibleStamp(nativeEvent.timestamp, eventNow()),
    x: nativeEvent.pageX,
    y: nativeEvent.pageY,
    control: nativeEvent.target,
});

/**
 * Props for the root view, which takes a touch that does not count before any button can. The pad
 * listens to touches and not to the responder, so it hears them all the same.
 */
export const useTouchFilter = (log: PressLog): ViewProps => ({
    onStartShouldSetResponderCapture: (event) => !log.down(contactOf(event)),
    // The root is asked last, and only if no view inside wants the touch.
    onStartShouldSetResponder: () => {
        log.miss();
        return false;
    },
    onTouchEnd: (event) => log.up(contactOf(event)),
});
