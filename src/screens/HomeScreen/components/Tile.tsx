import type { ReactElement } from 'react';

import { Copy } from '@/components/ui/Copy';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { Touch, type TouchProps } from '@/components/ui/Touch';

import { useHomeStyles } from '../styles';

export const Tile = ({
    label,
    glyph,
    ...rest
}: TouchProps & { label: string; glyph: GlyphName }): ReactElement => {
    const st = useHomeStyles();
    return (
        <Touch aria-label={label} style={st.tile} contentStyle={st.tileContent} {...rest}>
            <Glyph name={glyph} tone="accent" />
            <Copy size="strong">{label}</Copy>
        </Touch>
    );
};
