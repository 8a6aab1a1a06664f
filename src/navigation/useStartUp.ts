import { DaysOne_400Regular } from '@expo-google-fonts/days-one';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { askBeforeLeaving } from '@/services/browser/page';
import type { AppStores } from '@/state/appStores';
import { DISPLAY_FONT } from '@/theme/metrics';

/** For what raises no event: midnight, and an output switched by hand. */
const WATCH_MS = 2000;

/** Loads the fonts and the stored data, keeps the data fresh, and says when the first screen can show. */
export const useStartUp = (stores: AppStores): boolean => {
    const [hasFonts, fontError] = useFonts({
        [DISPLAY_FONT]: DaysOne_400Regular,
        ...Ionicons.font,
    });
    const [hasData, setHasData] = useState(false);
    const isReady = hasData && (hasFonts || fontError !== null);

    useEffect(() => {
        const { refresh } = stores.output.getState();
        void stores.load().then(() => setHasData(true));
        // Days may have passed, and a page that was frozen hears of no changes.
        const appState = AppState.addEventListener('change', (state) => {
            if (state === 'active') void stores.load();
        });
        const stopWatching = stores.services.routes.subscribe(refresh);
        const timer = setInterval(() => {
            refresh();
            stores.progress.getState().noteDate();
        }, WATCH_MS);
        return () => {
            appState.remove();
            stopWatching();
            clearInterval(timer);
        };
    }, [stores]);

    useEffect(() => stores.followOtherWindows(), [stores]);

    useEffect(
        () => askBeforeLeaving(() => stores.progress.getState().unsaved.length > 0),
        [stores],
    );

    return isReady;
};
