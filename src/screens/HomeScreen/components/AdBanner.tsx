import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Hint } from '@/components/ui/Typography';
import { useTrainer } from '@/hooks/useTrainer';
import { useWords } from '@/hooks/useWords';
import type { Ad } from '@/services/ads/adSlot';
import { ifPrompt } from '@/services/ads/ifPrompt';

import { useHomeStyles } from '../styles';

export const AdBanner = (): ReactElement | null => {
    const st = useHomeStyles();
    const { t } = useWords();
    const { ads } = useTrainer().services;
    const [ad, setAd] = useState<Ad | null>(null);
    useEffect(() => ifPrompt(ads.showBanner(), setAd), [ads]);
    if (!ad) return null;
    return (
        <View testID="ad-banner" style={st.banner}>
            <Hint size="caption">{t('common.ad')}</Hint>
            {ad.content}
        </View>
    );
};
