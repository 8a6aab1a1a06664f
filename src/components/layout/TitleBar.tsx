import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

import { Typography } from '../ui/Typography';
import { RoundButton } from '../ui/RoundButton';
import { useLayoutStyles } from './styles';
import { usePageHeading } from './usePageHeading';

export const TitleBar = ({
    title,
    action,
}: {
    title: string;
    action?: ReactNode;
}): ReactElement => {
    const st = useLayoutStyles();
    const { t } = useI18n();
    const navigation = useAppNavigation();
    const heading = usePageHeading(title);
    return (
        <View style={st.bar}>
            <RoundButton
                icon="chevron-back"
                label={t('common.back')}
                testID="go-back"
                onPress={() => navigation.goBack()}
            />
            <View style={st.barMiddle}>
                <View ref={heading} style={st.titleShape}>
                    <Typography size="strong" tone="ink" role="heading" isCentred>
                        {title}
                    </Typography>
                </View>
            </View>
            <View style={[st.barSide, !action && st.barSpacer]}>{action}</View>
        </View>
    );
};
