import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ScrollingContent } from './ScrollingContent';
import { Snackbar } from './Snackbar';
import { StorageNotice } from './StorageNotice';
import { useLayoutStyles } from './styles';
import { TitleBar } from './TitleBar';

interface ScreenLayoutProps {
    /** Without a title there is no bar, and no way back. */
    title?: string;
    /** For the right of the title bar. */
    action?: ReactNode;
    footer?: ReactNode;
    /** For content that scrolls by itself. */
    isList?: boolean;
    children: ReactNode;
}

/** A screen: the title, any trouble with storage, content that scrolls, and the main actions within reach of a thumb. */
export const ScreenLayout = ({
    title,
    action,
    footer,
    isList,
    children,
}: ScreenLayoutProps): ReactElement => {
    const st = useLayoutStyles();
    return (
        <SafeAreaView style={st.ground}>
            <KeyboardAvoidingView behavior="padding" role="main" style={st.column}>
                {title !== undefined && <TitleBar title={title} action={action} />}
                <ScrollView style={st.notices} contentContainerStyle={st.noticesContent}>
                    <StorageNotice />
                </ScrollView>
                {isList ? children : <ScrollingContent>{children}</ScrollingContent>}
                <Snackbar />
                {footer ? <View style={st.footer}>{footer}</View> : null}
            </KeyboardAvoidingView>
        </SafeAreaView>
    );
};
