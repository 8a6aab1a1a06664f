import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Heading } from './Typography';
import { useUiStyles } from './styles';

interface GroupProps extends ViewProps {
    title?: string;
}

const group = (layout: 'stack' | 'row' | 'wrap' | 'panel') => {
    const Group = ({ title, style, children, ...rest }: GroupProps): ReactElement => (
        <View style={[useUiStyles()[layout], style]} {...rest}>
            {title !== undefined && <Heading>{title}</Heading>}
            {children}
        </View>
    );
    return Group;
};

/** Children one under another. */
export const Column = group('stack');
/** Children side by side. */
export const Row = group('row');
/** Children side by side, on as many lines as they need. */
export const Wrap = group('wrap');
/** A card. */
export const Card = group('panel');
