import type { ReactElement } from 'react';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { PillButton } from '@/components/ui/PillButton';
import { BUILT_IN_ROUTINES } from '@/core/routines/routines';
import { useLocks } from '@/hooks/useLocks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useRoutines } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { RoutineRow } from './components/RoutineRow';

export const Routines = ({ navigation }: ScreenProps<'Routines'>): ReactElement => {
    const { t } = useI18n();
    const { isLocked, unlessLocked } = useLocks();
    const own = useRoutines((state) => state.items);
    const all = [
        ...BUILT_IN_ROUTINES,
        ...[...own].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    ];
    return (
        <ScreenLayout
            title={t('routines.title')}
            footer={
                <PillButton
                    look="primary"
                    icon={isLocked('editor') ? 'lock-closed' : 'add'}
                    label={t('routines.new')}
                    testID="routine-new"
                    onPress={() =>
                        unlessLocked('editor', () => navigation.navigate('RoutineEditor', {}), {
                            resumesAfterPurchase: true,
                        })
                    }
                />
            }
        >
            {all.map((routine) => (
                <RoutineRow key={routine.id} routine={routine} />
            ))}
        </ScreenLayout>
    );
};
