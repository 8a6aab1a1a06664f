import { Component, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Message } from '@/components/layout/Message';
import { useLayoutStyles } from '@/components/layout/styles';
import { Typography } from '@/components/ui/Typography';
import { Wrap } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { useI18n } from '@/hooks/useI18n';

const Crash = ({ onRestart }: { onRestart: () => void }): ReactElement => {
    const st = useLayoutStyles();
    const { t } = useI18n();
    return (
        <SafeAreaView style={st.ground}>
            <ScrollView role="main" contentContainerStyle={st.content}>
                <Message icon="alert-circle-outline">
                    <Typography size="title" role="alert" isCentred>
                        {t('crash.title')}
                    </Typography>
                    <Typography isCentred>{t('crash.body')}</Typography>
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
