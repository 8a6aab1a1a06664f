import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScrollToContext } from './ScrollTarget';
import { useLayoutStyles } from './styles';

const MARGIN_ABOVE_TARGET = 6;

/** A screen's content, which a ScrollTarget inside it can scroll. */
export const ScrollingContent = ({ children }: { children: ReactNode }): ReactElement => {
    const st = useLayoutStyles();
    const animated = !useReducedMotion();
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const scrollTo = useCallback(
        (target: View) => {
            if (!content.current) return;
            target.measureLayout(content.current, (_, y) =>
                scroller.current?.scrollTo({ y: y - MARGIN_ABOVE_TARGET, animated }),
            );
        },
        [animated],
    );
    return (
        <ScrollView
            ref={scroller}
            tabIndex={0}
            contentContainerStyle={st.grow}
            keyboardShouldPersistTaps="handled"
        >
            <View ref={content} collapsable={false} style={st.content}>
                <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
            </View>
        </ScrollView>
    );
};
