import type { Ad } from './adSlot';

/** A later ad would move or cover what the player is reaching for. */
const PATIENCE_MS = 1000;

/** Shows an ad only if it loads promptly. Returns the way to withdraw the request. */
export const showIfLoadedInTime = (request: Promise<Ad>, show: (ad: Ad) => void): (() => void) => {
    let deadline = performance.now() + PATIENCE_MS;
    request.then(
        (ad) => performance.now() <= deadline && show(ad),
        () => undefined,
    );
    return () => {
        deadline = -Infinity;
    };
};
