/** SVG path pieces of the timeline. */

/** An upright stroke with round ends, as an outline that can be filled or left hollow. */
export const capsule = (x: number, top: number, bottom: number, width: number): string => {
    const r = width / 2;
    return `M${(x - r).toFixed(2)} ${top + r}a${r} ${r} 0 0 1 ${width} 0V${bottom - r}a${r} ${r} 0 0 1 ${-width} 0z`;
};

/** Points left for a `side` of −1, and right for 1. Its back stands a little behind `x`. */
export const arrowhead = (x: number, y: number, r: number, side: number): string =>
    `M${(x - side * r * 0.4).toFixed(2)} ${y - r}v${2 * r}l${side * r * 1.6} ${-r}z`;

/** Open at the top. */
export const bracket = (fromX: number, toX: number, y: number): string =>
    `M${fromX.toFixed(2)} ${y - 6}v2q0 4 4 4H${(toX - 4).toFixed(2)}q4 0 4 -4v-2`;
