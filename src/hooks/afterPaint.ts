/** A phone paints on a thread of its own, so nothing that follows a render can hold it up. */
export const afterPaint = (work: () => void): void => work();
