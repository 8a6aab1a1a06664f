import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Copy, Hint } from '@/components/ui/Copy';
import { Column } from '@/components/ui/Groups';
import { ListRow } from '@/components/ui/ListRow';
import { Prompt } from '@/components/ui/Prompt';
import { Spinner } from '@/components/ui/Spinner';
import { useTrainer } from '@/hooks/useTrainer';
import { useWords } from '@/hooks/useWords';
import type { StoreOutcome } from '@/state/pro';

const RESTORE_MESSAGES = {
    pro: 'settings.restored',
    free: 'settings.nothingToRestore',
    failed: 'paywall.failed',
} as const;

export const ProSection = (): ReactElement => {
    const { t, format } = useWords();
    const { pro, services } = useTrainer();
    const { entitlement, hasPro, restore } = useStore(pro);
    const [restoring, setRestoring] = useState<StoreOutcome | 'busy' | null>(null);
    const [isPlanShown, setIsPlanShown] = useState(false);

    const restorePurchases = (): void => {
        setRestoring('busy');
        void restore().then(setRestoring);
    };
    const describePlan = (): string => {
        if (!hasPro || !entitlement?.productId) return t('settings.noPlan');
        if (entitlement.expiresAt === null) return t('settings.lifetimePlan');
        return t('settings.timedPlan', {
            plan: t(`paywall.${entitlement.productId}`),
            date: format.date(new Date(entitlement.expiresAt)),
        });
    };

    return (
        <Column title={t('paywall.title')}>
            <ListRow
                title={t('settings.restore')}
                glyph="refresh"
                isDisabled={restoring === 'busy'}
                testID="restore-purchases"
                onPress={restorePurchases}
            />
            {restoring === 'busy' && <Spinner />}
            {restoring !== null && restoring !== 'busy' && restoring !== 'cancelled' && (
                <Copy
                    size="small"
                    role="alert"
                    tone={restoring === 'failed' ? 'danger' : 'text'}
                    testID="restore-outcome"
                >
                    {t(RESTORE_MESSAGES[restoring])}
                </Copy>
            )}
            <ListRow
                title={t('settings.manage')}
                testID="manage-subscription"
                onPress={() => setIsPlanShown(true)}
            />
            {isPlanShown && (
                <Prompt
                    title={t('settings.manage')}
                    body={describePlan()}
                    onClose={() => setIsPlanShown(false)}
                >
                    {!services.billing.takesMoney && <Hint>{t('paywall.noCharge')}</Hint>}
                </Prompt>
            )}
        </Column>
    );
};
