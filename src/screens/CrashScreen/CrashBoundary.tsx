import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Message } from '@/components/layout/Message';
import { useLayoutStyles } from '@/components/layout/styles';
import { Copy } from '@/components/ui/Copy';
import { Wrap } from '@/components/ui/Groups';
import { PillButton } from '@/components/ui/PillButton';
import { useWords } from '@/hooks/useWords';

const Crash = ({ onRestart }: { onRestart: () => void }): ReactElement => {
    const st = useLayoutStyles();
    const { t } = useWords();
    return (
        <SafeAreaView style={st.ground}>
            <ScrollView role="main" contentContainerStyle={st.content}>
                <Message glyph="alert-circle-outline">
                    <Copy size="title" role="alert" isCentred>
                        {t('crash.title')}
                    </Copy>
                    <Copy isCentred>{t('crash.body')}</Copy>
                    <Wrap>
                        <PillButton
                            look="primary"
                            label={t('crash.restart')}
                            testID="crash-restart"
                            onPress={onRestart}
                        />
                    </Wrap>
                </Message>
            </ScrollView>
        </SafeAreaView>
    );
};

/** Restarting mounts the screens afresh from Home. Stored data, and runs waiting to be saved, stay as they are. */
export class CrashBoundary extends Component<{ children: ReactNode }, { didCrash: boolean }> {
    override state = { didCrash: false };

    static getDerivedStateFromError = (): { didCrash: boolean } => ({ didCrash: true });

    override render(): ReactNode {
        return this.state.didCrash ? (
            <Crash onRestart={() => this.setState({ didCrash: false })} />
        ) : (
            this.props.children
        );
    }
}
