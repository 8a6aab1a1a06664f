import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RoutineSteps } from '@/components/RoutineSteps';
import { Row } from '@/components/ui/containers';
import { ListRow } from '@/components/ui/ListRow';
import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { Sheet } from '@/components/ui/Sheet';
import type { Routine } from '@/core/routines/routines';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';
import { useLocks } from '@/hooks/useLocks';

import { routineLengthMs } from '../routineLength';
import { useRoutinesStyles } from '../styles';

/** The row plays the routine. The button beside it shows its steps: in the editor, if it is the player's own. */
export const RoutineRow = ({ routine }: { routine: Routine }): ReactElement => {
    const st = useRoutinesStyles();
    const { t, format } = useI18n();
    const navigation = useAppNavigation();
    const { isLocked, unlessLocked } = useLocks();
    const [areStepsShown, setAreStepsShown] = useState(false);
    const lengthMs = useMemo(() => routineLengthMs(routine), [routine]);

    const { id: routineId, builtIn, steps } = routine;
    const name = format.routine(routine);
    const canEdit = !builtIn && !isLocked('editor');
    const play = (): void => {
        setAreStepsShown(false);
        unlessLocked(routine, () => navigation.navigate('Play', { routineId }));
    };
    return (
        <Row style={st.row}>
            <View style={st.item}>
                <ListRow
                    title={name}
                    detail={`${t('unit.steps', { count: steps.length })} · ${format.duration(lengthMs)}`}
                    icon="play"
                    isLocked={isLocked(routine)}
                    testID="routine-item"
                    onPress={play}
                />
            </View>
            <RoundButton
                icon={canEdit ? 'create-outline' : 'eye-outline'}
                label={t(canEdit ? 'routines.edit' : 'routines.view', { name })}
                testID={builtIn ? 'routine-view' : 'routine-edit'}
                onPress={() =>
                    builtIn
                        ? setAreStepsShown(true)
                        : navigation.navigate('RoutineEditor', { routineId })
                }
            />
            {areStepsShown && (
                <Sheet title={name} onClose={() => setAreStepsShown(false)}>
                    <RoutineSteps steps={steps} />
                    <PillButton
                        look="primary"
                        icon={isLocked(routine) ? 'lock-closed' : 'play'}
                        label={t('common.start')}
                        testID="routine-start"
                        onPress={play}
                    />
                </Sheet>
            )}
        </Row>
    );
};
