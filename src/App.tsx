import { useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Portal } from 'react-native-paper';

import { PadShield } from '@/components/layout/PadShield';
import { SnackbarProvider } from '@/components/layout/Snackbar';
import { PressGuard } from '@/components/PressGuard/PressGuard';
import { StoresContext } from '@/hooks/useStores';
import { Presentation } from '@/navigation/Presentation';
import { Screens } from '@/navigation/Screens';
import { useStartUp } from '@/navigation/useStartUp';
import { CrashBoundary } from '@/screens/CrashScreen/CrashBoundary';
import { createAppStores, type Services } from '@/state/appStores';

export const RhythmTrainer = ({ services }: { services: Services }): ReactElement | null => {
    const [stores] = useState(() => createAppStores(services));
    if (!useStartUp(stores)) return null;
    return (
        <GestureHandlerRootView>
            <StoresContext value={stores}>
                <Presentation>
                    <PressGuard>
                        <CrashBoundary>
                            {/* Sheets and prompts render here, so that the boundary covers them too. */}
                            <SnackbarProvider>
                                <Portal.Host>
                                    <PadShield>
                                        <Screens />
                                    </PadShield>
                                </Portal.Host>
                            </SnackbarProvider>
                        </CrashBoundary>
                    </PressGuard>
                </Presentation>
            </StoresContext>
        </GestureHandlerRootView>
    );
};
