import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { COLUMN_WIDTH } from '@/theme/metrics';

/** A view's width. Until it is laid out, that is taken to be the column less `inset` on each side. */
export const useMeasuredWidth = (inset: number): [number, (event: LayoutChangeEvent) => void] => {
    const [width, setWidth] = useState(
        Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * inset,
    );
    // A screen that is hidden under another measures 0.
    return [width, ({ nativeEvent: { layout } }) => setWidth((known) => layout.width || known)];
};
