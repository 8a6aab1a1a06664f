import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Hint } from '@/components/ui/Typography';
import { useServices } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';
import type { Ad } from '@/services/ads/adSlot';
import { showIfLoadedInTime } from '@/services/ads/showIfLoadedInTime';

import { useHomeStyles } from '../styles';

export const AdBanner = (): ReactElement | null => {
    const st = useHomeStyles();
    const { t } = useI18n();
    const { ads } = useServices();
    const [ad, setAd] = useState<Ad | null>(null);
    useEffect(() => showIfLoadedInTime(ads.showBanner(), setAd), [ads]);
    if (!ad) return null;
    return (
        <View testID="ad-banner" style={st.banner}>
            <Hint size="caption">{t('common.ad')}</Hint>
            {ad.content}
        </View>
    );
};
