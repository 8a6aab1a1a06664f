/** As much of a pointer event as tells its time. */
type Stamped = Pick<PointerEvent, 'timeStamp' | 'isPrimary'>;

/** An iPad calls itself a Mac. */
export const isIosBrowser = ({
    userAgent,
    maxTouchPoints,
}: Pick<Navigator, 'userAgent' | 'maxTouchPoints'>): boolean =>
    /iPhone|iPad|Macintosh/.test(userAgent) && maxTouchPoints > 1;

/**
 * On iOS, WebKit stamps an event with the time of any one finger that is down, so a second finger can get
 * the first one's old stamp. Give this every pointer event: it returns the stamp, or the present in its place.
 */
export const createStampCheck = (): ((event: Stamped) => number) => {
    let newestMs = -Infinity;
    return ({ timeStamp, isPrimary }) => {
        const isStale = !isPrimary && timeStamp <= newestMs;
        newestMs = Math.max(newestMs, timeStamp);
        return isStale ? performance.now() : timeStamp;
    };
};
