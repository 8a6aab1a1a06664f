// What only a web page needs. A phone has one window, and keeps an app's data until it is removed.

/** Asks the browser not to clear the site's data when the disk runs low. */
export const askToKeepData = (): void => undefined;

/** Whether the browser has not agreed to that, and the app is not installed. */
export const mayEraseData = (): Promise<boolean> => Promise.resolve(false);

/** Has the browser ask before the page is left while `hasUnsaved`. Returns the way to stop. */
export const askBeforeLeaving: (hasUnsaved: () => boolean) => () => void = () => () => undefined;

/** Calls back when another window changes the stored data. Returns the way to stop. */
export const watchOtherWindows: (onChange: () => void) => () => void = () => () => undefined;
