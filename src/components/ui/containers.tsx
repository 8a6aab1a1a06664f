import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';

import { Heading } from './Typography';
import { useUiStyles } from './styles';

interface GroupProps extends ViewProps {
    title?: string;
}

const group = (layout: 'stack' | 'row' | 'wrap') => {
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

/** `style` is for the content, and the card takes its corners from it. */
export const Card = ({ title, style, children, ...rest }: GroupProps): ReactElement => {
    const content = [useUiStyles().cardContent, style];
    const { borderRadius } = StyleSheet.flatten(content);
    return (
        <PaperCard mode="contained" style={{ borderRadius }}>
            <PaperCard.Content style={content} {...rest}>
                {title !== undefined && <Heading>{title}</Heading>}
                {children}
            </PaperCard.Content>
        </PaperCard>
    );
};
