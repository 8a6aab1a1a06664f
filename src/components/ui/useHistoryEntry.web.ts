import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { closeFrontOverlay, isOverlayOpen } from './openOverlays';

/** React Navigation knows an entry of the browser's history by its `id`. */
interface Entry {
    id?: string;
    isSpare?: boolean;
}

const currentEntry = (): Entry => (history.state as Entry | null) ?? {};

let idAboveSpare: string | undefined;

/** Nobody stays on the spare entry: Back either closes the sheet, or goes on out of the site. */
window.addEventListener('popstate', (event) => {
    const { isSpare, id } = currentEntry();
    if (!isSpare) return;
    if (isOverlayOpen()) {
        // React Navigation would write its own state over the entry's.
        event.stopImmediatePropagation();
        closeFrontOverlay();
        history.forward();
    } else {
        idAboveSpare = undefined;
        history.replaceState({ id }, '');
        history.back();
    }
});

/** From the first screen a browser's Back leaves the site unheard, so a sheet there puts a spare entry behind it. */
export const useHistoryEntry = (): void => {
    const navigation = use(NavigationContainerRefContext);
    useEffect(() => {
        const { id } = currentEntry();
        if (navigation?.canGoBack() || id === idAboveSpare) return;
        idAboveSpare = id;
        history.replaceState({ id, isSpare: true }, '');
        history.pushState({ id }, '');
    }, [navigation]);
};
