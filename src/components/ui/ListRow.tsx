import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useWords } from '@/hooks/useWords';

import { Copy, Hint } from './Copy';
import { Glyph, type GlyphName } from './Glyph';
import { useUiStyles } from './styles';
import { Touch, type TouchProps } from './Touch';

interface CaptionedProps {
    title: string;
    detail?: string;
    children?: ReactNode;
}

/** A title over its detail, taking the free width of a row. */
export const Captioned = ({ title, detail, children }: CaptionedProps): ReactElement => {
    const st = useUiStyles();
    return (
        <View style={[st.fill, st.tightStack]}>
            <Copy size="strong">{title}</Copy>
            {detail !== undefined && <Hint>{detail}</Hint>}
            {children}
        </View>
    );
};

interface ListRowProps extends TouchProps, CaptionedProps {
    leading?: ReactNode;
    glyph?: GlyphName | null;
    isLocked?: boolean;
}

export const ListRow = ({
    title,
    detail,
    leading,
    glyph = 'chevron-forward',
    isLocked,
    children,
    ...rest
}: ListRowProps): ReactElement => {
    const st = useUiStyles();
    const { t } = useWords();
    const mark = isLocked ? 'lock-closed' : glyph;
    return (
        <Touch
            aria-label={isLocked ? t('common.locked', { name: title }) : undefined}
            style={st.listRow}
            contentStyle={st.listRowContent}
            {...rest}
        >
            {leading}
            <Captioned title={title} detail={detail}>
                {children}
            </Captioned>
            {mark && <Glyph name={mark} tone="secondary" size={18} />}
        </Touch>
    );
};
