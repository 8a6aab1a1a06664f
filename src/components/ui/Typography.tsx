import type { ReactElement, ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { customText } from 'react-native-paper';

import { TYPE, type TypeSize } from '@/theme/metrics';
import { usePalette } from '@/theme/paletteContext';
import type { Tone } from '@/theme/palettes';

import { useUiStyles } from './styles';

interface TypographyProps extends TextProps {
    size?: TypeSize;
    tone?: Tone;
    isCentred?: boolean;
    children: ReactNode;
}

const Text = customText<TypeSize>();

/** The system's text size setting enlarges text up to about this; the big figures are there already. */
const LARGEST_SIZE = 48;

/** All of the app's text: Paper's, in one of the theme's sizes and tones. */
export const Typography = ({
    size = 'body',
    tone = 'text',
    isCentred,
    style,
    ...rest
}: TypographyProps): ReactElement => {
    const st = useUiStyles();
    const palette = usePalette();
    return (
        <Text
            variant={size}
            maxFontSizeMultiplier={Math.max(1, LARGEST_SIZE / TYPE[size].fontSize)}
            style={[st.shrink, { color: palette[tone] }, isCentred && st.centredText, style]}
            {...rest}
        />
    );
};

export const Heading = ({ children }: { children: string }): ReactElement => (
    <Typography size="heading" role="heading" aria-level={2}>
        {children}
    </Typography>
);

export const Hint = (props: TypographyProps): ReactElement => (
    <Typography size="small" tone="secondary" {...props} />
);

/** Says what went wrong, to screen readers too. */
export const ErrorText = (props: TypographyProps): ReactElement => (
    <Typography size="small" tone="danger" role="alert" {...props} />
);
