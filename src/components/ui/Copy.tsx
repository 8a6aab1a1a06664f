import type { ReactElement, ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { TYPE, type TypeSize } from '@/theme/metrics';
import { usePalette } from '@/theme/paletteContext';
import type { Tone } from '@/theme/palettes';

import { useUiStyles } from './styles';

interface CopyProps extends TextProps {
    size?: TypeSize;
    tone?: Tone;
    isCentred?: boolean;
    children: ReactNode;
}

/** The system's text size setting enlarges text up to about this; the big figures are there already. */
const LARGEST_SIZE = 48;

/** All of the app's text. */
export const Copy = ({
    size = 'body',
    tone = 'text',
    isCentred,
    style,
    ...rest
}: CopyProps): ReactElement => {
    const st = useUiStyles();
    const palette = usePalette();
    return (
        <Text
            maxFontSizeMultiplier={Math.max(1, LARGEST_SIZE / TYPE[size].fontSize)}
            style={[
                TYPE[size],
                st.shrink,
                { color: palette[tone] },
                isCentred && st.centredText,
                style,
            ]}
            {...rest}
        />
    );
};

export const Heading = ({ children }: { children: string }): ReactElement => (
    <Copy size="heading" role="heading" aria-level={2}>
        {children}
    </Copy>
);

export const Hint = (props: CopyProps): ReactElement => (
    <Copy size="small" tone="secondary" {...props} />
);

/** Says what went wrong, to screen readers too. */
export const Problem = (props: CopyProps): ReactElement => (
    <Copy size="small" tone="danger" role="alert" {...props} />
);
