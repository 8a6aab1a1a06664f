import type { ReactElement } from 'react';
import { View } from 'react-native';

export interface SliderTouchProps {
    /** Gets the place that was chosen, from 0 at the left to 1 at the right. */
    onSlide: (share: number) => void;
    children: ReactElement;
}

/** A phone's own slider tells a drag from a scroll by itself. */
export const SliderTouch = ({ children }: SliderTouchProps): ReactElement => (
    <View aria-hidden>{children}</View>
);
