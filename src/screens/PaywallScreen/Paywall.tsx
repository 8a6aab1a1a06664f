import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';

import { Typography, Hint, ErrorText } from '@/components/ui/Typography';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/containers';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import type { ProductId } from '@/core/access';
import { usePro, useServices } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';
import type { Product } from '@/services/billing/billing';

const BENEFITS = ['meters', 'routines', 'stats', 'noAds'] as const;

/** A sheet over whichever screen asked for it, so closing it returns there. */
export const Paywall = (): ReactElement => {
    const { t } = useI18n();
    const { billing } = useServices();
    const purchase = usePro((state) => state.purchase);
    const setPaywallOpen = usePro((state) => state.setPaywallOpen);
    const [products, setProducts] = useState<Product[]>([]);
    const [status, setStatus] = useState<'busy' | 'ready' | 'failed'>('busy');
    // State alone would let a second press in before the next render.
    const isBuying = useRef(false);
    const close = (): void => setPaywallOpen(false);

    const loadProducts = useCallback(() => {
        billing.getProducts().then(
            (loaded) => {
                setProducts(loaded);
                setStatus('ready');
            },
            () => setStatus('failed'),
        );
    }, [billing]);
    useEffect(loadProducts, [loadProducts]);

    const reloadProducts = (): void => {
        setStatus('busy');
        loadProducts();
    };
    const buy = async (productId: ProductId): Promise<void> => {
        if (isBuying.current) return;
        isBuying.current = true;
        setStatus('busy');
        const outcome = await purchase(productId);
        isBuying.current = false;
        if (outcome === 'pro') close();
        else setStatus(outcome === 'cancelled' ? 'ready' : 'failed');
    };

    return (
        <Sheet title={t('paywall.title')} testID="paywall" onClose={close}>
            <Column>
                {BENEFITS.map((benefit) => (
                    <Row key={benefit}>
                        <Icon name="checkmark-circle" tone="accent" />
                        <Typography>{t(`paywall.${benefit}`)}</Typography>
                    </Row>
                ))}
                {status === 'busy' && <Spinner />}
                {status === 'failed' && (
                    <ErrorText testID="paywall-error">{t('paywall.failed')}</ErrorText>
                )}
                {status === 'failed' && products.length === 0 && (
                    <PillButton
                        label={t('common.retry')}
                        testID="paywall-retry"
                        onPress={reloadProducts}
                    />
                )}
                {products.map(({ id, price }) => (
                    <PillButton
                        key={id}
                        look="primary"
                        label={`${t(`paywall.${id}`)} · ${price}`}
                        isDisabled={status === 'busy'}
                        testID={`buy-${id}`}
                        onPress={() => void buy(id)}
                    />
                ))}
                {!billing.takesMoney && <Hint isCentred>{t('paywall.noCharge')}</Hint>}
            </Column>
        </Sheet>
    );
};
