const listen = (type: keyof WindowEventMap, listener: (event: Event) => void): (() => void) => {
    window.addEventListener(type, listener);
    return () => window.removeEventListener(type, listener);
};

let hasAsked = false;

export const askToKeepData = (): void => {
    // Firefox puts the question to the player, so it is asked once.
    if (hasAsked) return;
    hasAsked = true;
    // Plain HTTP, WebKitGTK and older Safari lack it.
    (navigator.storage as Partial<StorageManager> | undefined)?.persist?.().catch(() => undefined);
};

export const askBeforeLeaving = (hasUnsaved: () => boolean): (() => void) =>
    listen('beforeunload', (event) => {
        if (hasUnsaved()) event.preventDefault();
    });

export const watchOtherWindows = (onChange: () => void): (() => void) =>
    listen('storage', onChange);
