import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Row } from '@/components/ui/containers';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { sum } from '@/core/numbers';
import { setupDurationMs } from '@/core/setup';
import { BUILT_IN_ROUTINES } from '@/core/routines';
import { useLocks } from '@/hooks/useLocks';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useRoutines } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { useRoutinesStyles } from './styles';

export const Routines = ({ navigation }: ScreenProps<'Routines'>): ReactElement => {
    const st = useRoutinesStyles();
    const { t, format } = useI18n();
    const { isLocked, unlessLocked } = useLocks();
    const own = useRoutines((state) => state.items);
    const all = [
        ...BUILT_IN_ROUTINES,
        ...[...own].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)),
    ];
    const canEdit = !isLocked('editor');
    return (
        <ScreenLayout
            title={t('routines.title')}
            footer={
                <PillButton
                    look="primary"
                    icon={canEdit ? 'add' : 'lock-closed'}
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
                <Row key={routine.id}>
                    <View style={st.item}>
                        <ListRow
                            title={format.routine(routine)}
                            detail={`${t('unit.steps', { count: routine.steps.length })} · ${format.minutes(sum(routine.steps.map(setupDurationMs)))}`}
                            icon="play"
                            isLocked={isLocked(routine)}
                            testID="routine-item"
                            onPress={() =>
                                unlessLocked(routine, () =>
                                    navigation.navigate('Play', { routineId: routine.id }),
                                )
                            }
                        />
                    </View>
                    {!routine.builtIn && (
                        <RoundButton
                            icon={canEdit ? 'create-outline' : 'eye-outline'}
                            label={t(canEdit ? 'routines.edit' : 'routines.view', {
                                name: routine.name,
                            })}
                            testID="routine-edit"
                            onPress={() =>
                                navigation.navigate('RoutineEditor', { routineId: routine.id })
                            }
                        />
                    )}
                </Row>
            ))}
        </ScreenLayout>
    );
};
