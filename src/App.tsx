import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';

import { TrainerContext } from '@/hooks/useTrainer';
import { Presentation } from '@/navigation/Presentation';
import { Screens } from '@/navigation/Screens';
import { useStartUp } from '@/navigation/useStartUp';
import { CrashBoundary } from '@/screens/CrashScreen/CrashBoundary';
import { createTrainer, type Services } from '@/state/trainer';

export const RhythmTrainer = ({ services }: { services: Services }): ReactElement | null => {
    const [trainer] = useState(() => createTrainer(services));
    if (!useStartUp(trainer)) return null;
    return (
        <GestureHandlerRootView>
            <TrainerContext value={trainer}>
                <Presentation>
                    <CrashBoundary>
                        {/* Sheets and prompts render here, so that the boundary covers them too. */}
                        <Portal.Host>
                            <Screens />
                        </Portal.Host>
                    </CrashBoundary>
                </Presentation>
            </TrainerContext>
        </GestureHandlerRootView>
    );
};
