import { useState, type ReactElement } from 'react';

import { Typography, Hint } from '@/components/ui/Typography';
import { Column } from '@/components/ui/containers';
import { ListRow } from '@/components/ui/ListRow';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Spinner } from '@/components/ui/Spinner';
import { usePro, useServices } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';
import type { StoreOutcome } from '@/state/pro';

const RESTORE_MESSAGES = {
    pro: 'settings.restored',
    free: 'settings.nothingToRestore',
    failed: 'paywall.failed',
} as const;

export const ProSection = (): ReactElement => {
    const { t, format } = useI18n();
    const { billing } = useServices();
    const entitlement = usePro((state) => state.entitlement);
    const hasPro = usePro((state) => state.hasPro);
    const restore = usePro((state) => state.restore);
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
                icon="refresh"
                isDisabled={restoring === 'busy'}
                testID="restore-purchases"
                onPress={restorePurchases}
            />
            {restoring === 'busy' && <Spinner />}
            {restoring !== null && restoring !== 'busy' && restoring !== 'cancelled' && (
                <Typography
                    size="small"
                    role="alert"
                    tone={restoring === 'failed' ? 'danger' : 'text'}
                    testID="restore-outcome"
                >
                    {t(RESTORE_MESSAGES[restoring])}
                </Typography>
            )}
            <ListRow
                title={t('settings.manage')}
                testID="manage-subscription"
                onPress={() => setIsPlanShown(true)}
            />
            {isPlanShown && (
                <ConfirmDialog
                    title={t('settings.manage')}
                    body={describePlan()}
                    onClose={() => setIsPlanShown(false)}
                >
                    {!billing.takesMoney && <Hint>{t('paywall.noCharge')}</Hint>}
                </ConfirmDialog>
            )}
        </Column>
    );
};
