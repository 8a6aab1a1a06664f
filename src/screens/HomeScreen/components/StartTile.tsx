import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLocks } from '@/hooks/useLocks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePreference } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { useHomeStyles } from '../styles';

export const StartTile = (): ReactElement => {
    const st = useHomeStyles();
    const { t, format } = useI18n();
    const navigation = useAppNavigation();
    const { isLocked, unlessLocked } = useLocks();
    const [setup] = usePreference('setup');
    return (
        <Touchable
            testID="start-run"
            style={st.startTile}
            contentStyle={st.startContent}
            onPress={() => unlessLocked(setup, () => navigation.navigate('Play', { setup }))}
        >
            <View style={st.wordmark}>
                <Typography size="title" tone="ink">
                    {t('common.start')}
                </Typography>
                <Typography size="small" tone="ink">
                    {format.length(setup)}
                </Typography>
            </View>
            <Icon name={isLocked(setup) ? 'lock-closed' : 'play-circle'} tone="ink" size={40} />
        </Touchable>
    );
};
