import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { usePageHeading } from '@/components/layout/usePageHeading';
import { Typography, Hint } from '@/components/ui/Typography';
import { Row } from '@/components/ui/containers';
import { RoundButton } from '@/components/ui/RoundButton';
import { useIsShort } from '@/hooks/useIsShort';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { EMBLEM, WORDMARK } from '@/theme/emblem';
import { usePalette } from '@/theme/paletteContext';

import { useHomeStyles } from '../styles';

export const HomeHeader = (): ReactElement => {
    const st = useHomeStyles();
    const { sand, ink } = usePalette();
    const { t } = useI18n();
    const navigation = useAppNavigation();
    const isShort = useIsShort();
    const heading = usePageHeading();
    return (
        <Row style={st.header}>
            <Svg width={44} height={44} viewBox="0 0 100 100" aria-hidden>
                <Rect width={100} height={100} rx={28} fill={sand} />
                <Path
                    d={EMBLEM.beats}
                    stroke={ink}
                    strokeWidth={EMBLEM.strokeWidth}
                    strokeLinecap="round"
                />
                <Circle {...EMBLEM.tap} fill={ink} />
            </Svg>
            <View ref={heading} style={st.wordmark}>
                <Typography size="display" role="heading">
                    {WORDMARK}
                </Typography>
                {!isShort && <Hint size="caption">{t('home.greeting')}</Hint>}
            </View>
            <RoundButton
                icon="settings-outline"
                label={t('settings.title')}
                testID="open-settings"
                onPress={() => navigation.navigate('Settings')}
            />
        </Row>
    );
};
