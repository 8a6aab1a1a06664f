import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { StackParams } from '@/hooks/useAppNavigation';
import { usePro } from '@/hooks/useStores';
import { Calibration } from '@/screens/CalibrationScreen/Calibration';
import { Challenge } from '@/screens/ChallengeScreen/Challenge';
import { Home } from '@/screens/HomeScreen/Home';
import { Learn } from '@/screens/LearnScreen/Learn';
import { Paywall } from '@/screens/PaywallScreen/Paywall';
import { Play } from '@/screens/PlayScreen/Play';
import { Results } from '@/screens/ResultsScreen/Results';
import { RhythmEditor } from '@/screens/RhythmEditorScreen/RhythmEditor';
import { RoutineEditor } from '@/screens/RoutineEditorScreen/RoutineEditor';
import { Routines } from '@/screens/RoutinesScreen/Routines';
import { RoutineSummary } from '@/screens/RoutineSummaryScreen/RoutineSummary';
import { RunDetail } from '@/screens/RunDetailScreen/RunDetail';
import { Settings } from '@/screens/SettingsScreen/Settings';
import { Stats } from '@/screens/StatsScreen/Stats';
import { navigationThemeOf } from '@/theme/libraryThemes';
import { usePalette } from '@/theme/paletteContext';

import { followBrowserHistory } from './browserHistory';
import { usePurchaseNews } from './usePurchaseNews';

const Stack = createNativeStackNavigator<StackParams>();

/** A tap near the edge of the pad must not swipe the screen away. */
const WITH_PAD = { gestureEnabled: false };

export const Screens = (): ReactElement => {
    const setPaywallOpen = usePro((state) => state.setPaywallOpen);
    const checkExpiry = usePro((state) => state.checkExpiry);
    const isPaywallOpen = usePro((state) => state.isPaywallOpen);
    const animation = useReducedMotion() ? 'none' : 'default';
    const navigation = useNavigationContainerRef<StackParams>();
    useEffect(() => followBrowserHistory(navigation), [navigation]);
    usePurchaseNews();
    // After a crash the app restarts on Home, with nothing over it.
    useEffect(() => () => setPaywallOpen(false), [setPaywallOpen]);
    return (
        <NavigationContainer
            ref={navigation}
            theme={navigationThemeOf(usePalette())}
            documentTitle={{ enabled: false }}
            onStateChange={checkExpiry}
        >
            <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
                <Stack.Screen name="Home" component={Home} />
                <Stack.Screen name="Play" component={Play} options={WITH_PAD} />
                <Stack.Screen name="Learn" component={Learn} options={WITH_PAD} />
                <Stack.Screen name="Results" component={Results} />
                <Stack.Screen name="RunDetail" component={RunDetail} />
                <Stack.Screen name="Calibration" component={Calibration} options={WITH_PAD} />
                <Stack.Screen name="Settings" component={Settings} />
                <Stack.Screen name="Stats" component={Stats} />
                <Stack.Screen name="Challenge" component={Challenge} />
                <Stack.Screen name="Routines" component={Routines} />
                <Stack.Screen name="RhythmEditor" component={RhythmEditor} />
                <Stack.Screen name="RoutineEditor" component={RoutineEditor} />
                <Stack.Screen name="RoutineSummary" component={RoutineSummary} />
            </Stack.Navigator>
            {isPaywallOpen && <Paywall />}
        </NavigationContainer>
    );
};
