import type { ReactElement } from 'react';

import { Copy } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { useUiStyles } from './styles';
import { Touch, type TouchProps } from './Touch';

interface PillButtonProps extends TouchProps {
    label: string;
    glyph?: GlyphName;
    look?: 'primary' | 'plain' | 'danger';
}

const TONES = { primary: 'ink', plain: 'text', danger: 'danger' } as const;

/** Paper's own button cuts its label at one line, which long words and large text need more than. */
export const PillButton = ({
    label,
    glyph,
    look = 'plain',
    ...rest
}: PillButtonProps): ReactElement => {
    const st = useUiStyles();
    return (
        <Touch
            aria-label={label}
            style={[st.pill, look === 'primary' ? st.primary : st.plain]}
            contentStyle={st.pillContent}
            {...rest}
        >
            {glyph && <Glyph name={glyph} tone={TONES[look]} size={18} />}
            <Copy size="strong" tone={TONES[look]} isCentred>
                {label}
            </Copy>
        </Touch>
    );
};
