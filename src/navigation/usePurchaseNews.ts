import { useEffect, useEffectEvent } from 'react';

import { useI18n } from '@/hooks/useI18n';
import { useSnackbar } from '@/hooks/useSnackbar';
import { usePro } from '@/hooks/useStores';

/** Hears of purchases and confirms them on whichever screen is in front, long after the Paywall has closed. */
export const usePurchaseNews = (): void => {
    const { t } = useI18n();
    const showSnackbar = useSnackbar();
    const followStore = usePro((state) => state.followStore);
    const confirm = useEffectEvent(() =>
        showSnackbar({ text: t('paywall.unlocked'), testID: 'pro-unlocked' }),
    );
    useEffect(() => followStore(() => confirm()), [followStore]);
};
