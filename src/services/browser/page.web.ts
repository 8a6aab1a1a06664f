const listen = (type: keyof WindowEventMap, listener: (event: Event) => void): (() => void) => {
    window.addEventListener(type, listener);
    return () => window.removeEventListener(type, listener);
};

let hasAsked = false;

export const askToKeepData = (): void => {
    // Firefox puts the question to the player, so it is asked once. A page on plain HTTP cannot ask.
    if (hasAsked || !isSecureContext) return;
    hasAsked = true;
    navigator.storage.persist().catch(() => undefined);
};

export const askBeforeLeaving = (hasUnsaved: () => boolean): (() => void) =>
    listen('beforeunload', (event) => {
        if (hasUnsaved()) event.preventDefault();
    });

export const watchOtherWindows = (onChange: () => void): (() => void) =>
    listen('storage', onChange);
