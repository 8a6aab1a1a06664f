import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Typography, Hint, ErrorText } from '@/components/ui/Typography';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { usePro, useServices } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';
import { inTime, type Product } from '@/services/billing/billing';

const BENEFITS = ['meters', 'rhythms', 'routines', 'stats', 'noAds'] as const;

/** A sheet over whichever screen asked for it, so closing it returns there. */
export const Paywall = (): ReactElement => {
    const { t } = useI18n();
    const { billing } = useServices();
    const { hasPro, purchase, purchaseStatus, onUnlock, setPaywallOpen } = usePro((state) => state);
    const [products, setProducts] = useState<Product[] | 'loading' | 'failed'>('loading');
    const close = (): void => setPaywallOpen(false);

    useEffect(() => {
        if (products === 'loading')
            inTime(billing.getProducts()).then(setProducts, () => setProducts('failed'));
    }, [products, billing]);

    // By the entitlement, since a purchase can come from an earlier Paywall or after its time is up.
    const carryOn = useEffectEvent(() => {
        close();
        onUnlock?.();
    });
    useEffect(() => {
        if (hasPro) carryOn();
    }, [hasPro]);

    const isBusy = products === 'loading' || purchaseStatus === 'buying';
    return (
        <Sheet title={t('paywall.title')} testID="paywall" onClose={close}>
            <Column>
                {BENEFITS.map((benefit) => (
                    <Row key={benefit}>
                        <Icon name="checkmark-circle" tone="accent" />
                        <Typography>{t(`paywall.${benefit}`)}</Typography>
                    </Row>
                ))}
                {isBusy && <Spinner />}
                {(products === 'failed' || purchaseStatus === 'failed') && (
                    <ErrorText testID="paywall-error">{t('paywall.failed')}</ErrorText>
                )}
                {purchaseStatus === 'pending' && (
                    <Typography size="small" role="alert" testID="paywall-pending">
                        {t('paywall.pending')}
                    </Typography>
                )}
                {products === 'failed' && (
                    <PillButton
                        label={t('common.retry')}
                        testID="paywall-retry"
                        onPress={() => setProducts('loading')}
                    />
                )}
                {Array.isArray(products) &&
                    products.map(({ id, price }) => (
                        <PillButton
                            key={id}
                            look="primary"
                            label={`${t(`paywall.${id}`)} · ${price}`}
                            isDisabled={isBusy}
                            testID={`buy-${id}`}
                            onPress={() => void purchase(id)}
                        />
                    ))}
                <Hint isCentred>
                    {t(billing.takesMoney ? 'paywall.renews' : 'paywall.noCharge')}
                </Hint>
            </Column>
        </Sheet>
    );
};
