import { useState, type ReactElement } from 'react';

import { Typography } from '@/components/ui/Typography';
import { Column } from '@/components/ui/containers';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/Spinner';
import { usePro } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';
import type { StoreOutcome } from '@/state/pro';

import { PlanDialog } from './PlanDialog';

const RESTORE_MESSAGES = {
    pro: 'settings.restored',
    free: 'settings.nothingToRestore',
    pending: 'paywall.pending',
    failed: 'paywall.failed',
} as const;

export const ProSection = (): ReactElement => {
    const { t } = useI18n();
    const restore = usePro((state) => state.restore);
    const [restoring, setRestoring] = useState<StoreOutcome | 'busy' | null>(null);
    const [isPlanShown, setIsPlanShown] = useState(false);

    const restorePurchases = (): void => {
        setRestoring('busy');
        void restore().then(setRestoring);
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
            {isPlanShown && <PlanDialog onClose={() => setIsPlanShown(false)} />}
        </Column>
    );
};
