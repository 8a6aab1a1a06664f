const listen = (type: keyof WindowEventMap, listener: (event: Event) => void): (() => void) => {
    window.addEventListener(type, listener);
    return () => window.removeEventListener(type, listener);
};

/** Plain HTTP, WebKitGTK and older Safari lack it. */
const storageManager = (): Partial<StorageManager> | undefined => navigator.storage;

let answer: Promise<unknown> | undefined;

export const askToKeepData = (): void => {
    // Firefox puts the question to the player, so it is asked once.
    answer ??= storageManager()
        ?.persist?.()
        .catch(() => undefined);
};

export const mayEraseData = async (): Promise<boolean> => {
    if (matchMedia('(display-mode: standalone)').matches) return false;
    await answer;
    return !(await storageManager()
        ?.persisted?.()
        .catch(() => false));
};

export const askBeforeLeaving = (hasUnsaved: () => boolean): (() => void) =>
    listen('beforeunload', (event) => {
        if (hasUnsaved()) event.preventDefault();
    });

export const watchOtherWindows = (onChange: () => void): (() => void) =>
    listen('storage', onChange);
