/** A timer with steps of this size or finer always moves during a wait this long. */
const WAIT_MS = 5;
/** Enough to outlast the work of opening a screen, and over well before the first beat. */
const WAITS = 100;
const STILL_WAITS = 3;

/**
 * Calls back if `performance.now()` stands still while time passes, as it does under some browsers'
 * privacy settings. Taps' stamps are then as coarse. Returns the way to stop watching.
 */
export const watchForTimerBlur = (onBlur: () => void): (() => void) => {
    let timer: ReturnType<typeof setTimeout>;
    let stillWaits = 0;
    const wait = (waitsLeft: number): void => {
        const beforeMs = performance.now();
        timer = setTimeout(() => {
            if (performance.now() === beforeMs) stillWaits++;
            if (stillWaits === STILL_WAITS) onBlur();
            else if (waitsLeft > 1) wait(waitsLeft - 1);
        }, WAIT_MS);
    };
    wait(WAITS);
    return () => clearTimeout(timer);
};
