import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { useKey } from '@/hooks/useKey';

import { PillButton } from '../ui/PillButton';
import { RoundButton } from '../ui/RoundButton';
import { useReportStyles } from './styles';

/** For the title bar, which leaves the footer to what is played next. */
export const HomeButton = (): ReactElement => {
    const navigation = useAppNavigation();
    return (
        <RoundButton
            icon="home-outline"
            label={useI18n().t('common.home')}
            testID="result-home"
            onPress={() => navigation.popToTop()}
        />
    );
};

/** Retry, and the main button in the rest of a footer's row. */
export const RetryAndMain = ({
    onRetry,
    children,
}: {
    onRetry: (() => void) | undefined;
    children: ReactNode;
}): ReactElement => {
    const st = useReportStyles();
    const { t } = useI18n();
    useKey('Enter', () => onRetry?.());
    return (
        <>
            {onRetry && (
                <PillButton label={t('common.retry')} testID="result-retry" onPress={onRetry} />
            )}
            <View style={st.mainAction}>{children}</View>
        </>
    );
};
