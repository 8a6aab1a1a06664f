import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { usePreference, useServices } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';
import type { Ad } from '@/services/ads/adSlot';
import { showIfLoadedInTime } from '@/services/ads/showIfLoadedInTime';

import { useHomeStyles } from '../styles';

const RUNS_PER_AD = 3;
const SHOWN_MS = 4000;

/** Comes on the way home from Results, so it never stands before a Retry or between steps. */
export const Interstitial = (): ReactElement | null => {
    const st = useHomeStyles();
    const { t } = useI18n();
    const { ads } = useServices();
    const [runs, setRuns] = usePreference('runsSinceInterstitial');
    const isFocused = useIsFocused();
    const [ad, setAd] = useState<Ad | null>(null);
    const runsAtLastVisit = useRef(Infinity);

    const showIfDue = useEffectEvent(() => {
        const isDue = runs > runsAtLastVisit.current && runs >= RUNS_PER_AD;
        runsAtLastVisit.current = runs;
        if (!isDue) return;
        return showIfLoadedInTime(ads.maybeShowInterstitial(), (loaded) => {
            setRuns(0);
            runsAtLastVisit.current = 0;
            setAd(loaded);
        });
    });
    useEffect(() => (isFocused ? showIfDue() : undefined), [isFocused]);

    useEffect(() => {
        if (!ad) return;
        const timer = setTimeout(() => setAd(null), SHOWN_MS);
        return () => clearTimeout(timer);
    }, [ad]);

    if (!ad) return null;
    return (
        <ConfirmDialog title={t('common.ad')} testID="ad-interstitial" onClose={() => setAd(null)}>
            <View style={st.interstitial}>{ad.content}</View>
        </ConfirmDialog>
    );
};
