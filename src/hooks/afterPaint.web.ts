/** A timer set in a frame's callback fires once that frame has been painted. */
export const afterPaint = (work: () => void): void =>
    void requestAnimationFrame(() => setTimeout(work));
