import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph, type GlyphName } from '../ui/Glyph';
import { useLayoutStyles } from './styles';

/** Fills a screen that has one thing to say. */
export const Message = ({
    glyph,
    children,
}: {
    glyph?: GlyphName;
    children: ReactNode;
}): ReactElement => (
    <View style={useLayoutStyles().message}>
        {glyph && <Glyph name={glyph} tone="accent" size={48} />}
        {children}
    </View>
);
