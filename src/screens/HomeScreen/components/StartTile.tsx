import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { asChoice } from '@/core/pro/access';
import { asSounded } from '@/core/schedule/clickOptions';
import { hasOptions } from '@/core/schedule/setup';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { useLocks } from '@/hooks/useLocks';
import { usePreference } from '@/hooks/useStores';

import { useHomeStyles } from '../styles';

/** Start, with Learn beside it. */
export const StartTile = (): ReactElement => {
    const st = useHomeStyles();
    const { t, format } = useI18n();
    const navigation = useAppNavigation();
    const { isLocked, unlessLocked } = useLocks();
    const [setup] = usePreference('setup');
    const lock = asChoice(setup);
    return (
        <View style={st.actions}>
            <Touchable
                testID="open-learn"
                style={st.learnTile}
                contentStyle={st.learnContent}
                onPress={() => unlessLocked(lock, () => navigation.navigate('Learn'))}
            >
                <Icon name="ear-outline" tone="accent" />
                <Typography size="strong">{t('learn.title')}</Typography>
            </Touchable>
            <Touchable
                testID="start-run"
                style={st.startTile}
                contentStyle={st.startContent}
                onPress={() => unlessLocked(lock, () => navigation.navigate('Play', { setup }))}
            >
                <View style={st.startWords}>
                    <Typography size="title" tone="ink">
                        {t('common.start')}
                    </Typography>
                    <Typography
                        size={hasOptions(asSounded(setup)) ? 'caption' : 'small'}
                        tone="ink"
                    >
                        {format.length(setup)}
                    </Typography>
                </View>
                <Icon name={isLocked(lock) ? 'lock-closed' : 'play-circle'} tone="ink" size={40} />
            </Touchable>
        </View>
    );
};
