import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { PillButton } from '@/components/ui/PillButton';
import { ErrorText, Hint } from '@/components/ui/Typography';
import { isOverdue } from '@/core/pro/access';
import { useI18n } from '@/hooks/useI18n';
import { usePro, useServices } from '@/hooks/useStores';

/** The player's plan, and the way to the store's own page for it. */
export const PlanDialog = ({ onClose }: { onClose: () => void }): ReactElement => {
    const { t, format } = useI18n();
    const { takesMoney, openSubscriptions } = useServices().billing;
    const entitlement = usePro((state) => state.entitlement);
    const hasPro = usePro((state) => state.hasPro);
    const [openedAtMs] = useState(Date.now);
    const [didLinkFail, setDidLinkFail] = useState(false);

    const describePlan = (): string => {
        if (!hasPro || !entitlement?.productId) return t('settings.noPlan');
        if (entitlement.expiresAt === null) return t('settings.lifetimePlan');
        const plan = t(`paywall.${entitlement.productId}`);
        return isOverdue(entitlement, openedAtMs)
            ? t('settings.unconfirmedPlan', { plan })
            : t('settings.timedPlan', { plan, date: format.date(new Date(entitlement.expiresAt)) });
    };

    return (
        <ConfirmDialog title={t('settings.manage')} body={describePlan()} onClose={onClose}>
            {!takesMoney && <Hint>{t('paywall.noCharge')}</Hint>}
            {didLinkFail && <ErrorText>{t('paywall.failed')}</ErrorText>}
            {openSubscriptions && (
                <PillButton
                    look="primary"
                    icon="open-outline"
                    label={t('settings.openStore')}
                    testID="open-subscriptions"
                    onPress={() =>
                        void openSubscriptions().then(onClose, () => setDidLinkFail(true))
                    }
                />
            )}
        </ConfirmDialog>
    );
};
