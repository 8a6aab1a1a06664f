import { StackActions } from '@react-navigation/native';

import { openOverlays } from '@/components/ui/openOverlays';

import type { RootNavigation } from './browserHistory';

/** What an entry of the browser's history holds. Its address is always the page's own. */
interface Entry {
    /** How many of the page's entries lie behind it. */
    depth: number;
    /** The screen that Forward opens again. Home has none. */
    screen?: { name: string; params?: object };
}

const currentEntry = (): Entry => ({ depth: 0, ...(history.state as Partial<Entry> | null) });

/**
 * Keeps one entry for each open screen, so that Back and Forward step through them, until the returned
 * function is called. React Navigation's own linking tells entries apart by their addresses.
 */
export const followBrowserHistory = (navigation: RootNavigation): (() => void) => {
    let { depth } = currentEntry();
    /** The last entry that is known to be the page's. */
    let deepest = depth;
    /** From the first entry Back leaves the site unheard, so a sheet or a dialog there moves Home to the second. */
    let homeDepth = 0;
    let isTravelling = false;

    const screens = (): Entry['screen'][] =>
        (navigation.getRootState()?.routes ?? [undefined]).map((route, place) =>
            route && place > 0 ? { name: route.name, params: route.params } : undefined,
        );
    const frontDepth = (): number => homeDepth + screens().length - 1;

    const travelTo = (target: number): void => {
        isTravelling = true;
        history.go(target - depth);
    };

    const matchScreens = (): void => {
        if (isTravelling) return;
        if (frontDepth() === 0 && openOverlays.getState().closers.length > 0) {
            homeDepth = 1;
            // Chrome's Back skips the entries of a page that adds one unasked, as an ad would.
            if (depth === 0 && deepest > 0) return travelTo(homeDepth);
        }
        if (frontDepth() < depth) return travelTo(frontDepth());
        const entry = (): Entry => ({ depth, screen: screens()[depth - homeDepth] });
        history.replaceState(entry(), '');
        while (depth < frontDepth()) {
            deepest = ++depth;
            history.pushState(entry(), '');
        }
    };

    const stepBack = (steps: number): void => {
        const closeFront = openOverlays.getState().closers.at(-1);
        if (closeFront) return closeFront();
        if (screens().length > 1) navigation.dispatch(StackActions.pop(steps));
        else {
            homeDepth = 0;
            history.back();
        }
    };

    const stepForward = ({ screen }: Entry): void => {
        openOverlays.getState().closers.forEach((close) => close());
        if (screen) return navigation.dispatch(StackActions.push(screen.name, screen.params));
        homeDepth = depth;
        history.forward();
    };

    const onArrival = (): void => {
        const entry = currentEntry();
        const steps = entry.depth - depth;
        depth = entry.depth;
        deepest = Math.max(deepest, depth);
        if (isTravelling) {
            isTravelling = false;
            // Chrome's tab keeps the old entry's title until it is given another.
            const { title } = document;
            document.title = '';
            document.title = title;
            return matchScreens();
        }
        if (steps < 0) stepBack(-steps);
        if (steps > 0) stepForward(entry);
        // The screen has stayed, or asks first.
        if (frontDepth() !== depth) travelTo(frontDepth());
    };

    const listening = new AbortController();
    window.addEventListener('popstate', onArrival, { signal: listening.signal });
    // Another site may take the place of the entries ahead.
    window.addEventListener('pagehide', () => (deepest = depth), { signal: listening.signal });
    const stops = [
        () => listening.abort(),
        navigation.addListener('state', matchScreens),
        openOverlays.subscribe(({ closers }) => closers.length > 0 && matchScreens()),
    ];
    // After a reload the app is on Home, wherever the history was.
    matchScreens();
    return () => stops.forEach((stop) => stop());
};
