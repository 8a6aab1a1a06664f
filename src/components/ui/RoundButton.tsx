import type { ReactElement } from 'react';

import { Glyph, type GlyphName } from './Glyph';
import { useUiStyles } from './styles';
import { Touch, type TouchProps } from './Touch';

export interface RoundButtonProps extends TouchProps {
    label: string;
    glyph: GlyphName;
    isFilled?: boolean;
}

export const RoundButton = ({
    label,
    glyph,
    isFilled,
    ...rest
}: RoundButtonProps): ReactElement => {
    const st = useUiStyles();
    return (
        <Touch
            aria-label={label}
            style={[st.round, isFilled && st.primary]}
            contentStyle={st.roundContent}
            {...rest}
        >
            <Glyph name={glyph} tone={isFilled ? 'ink' : 'text'} size={24} />
        </Touch>
    );
};
