/** SVG path pieces. One path holds many marks, which draws far faster than an element for each. */

const at = (x: number, y: number): string => `M${x.toFixed(2)} ${y.toFixed(2)}`;

export const upright = (x: number, fromY: number, toY: number): string =>
    `${at(x, fromY)}V${toY.toFixed(2)}`;

export const level = (y: number, fromX: number, toX: number): string =>
    `${at(fromX, y)}H${toX.toFixed(2)}`;

export const dot = (x: number, y: number, r: number): string =>
    `${at(x - r, y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

export const cross = (x: number, y: number, r: number): string =>
    `${at(x - r, y - r)}l${2 * r} ${2 * r}m0 ${-2 * r}l${-2 * r} ${2 * r}`;

export const diamond = (x: number, y: number, r: number): string =>
    `${at(x - r, y)}l${r} ${-r}l${r} ${r}l${-r} ${r}z`;

export const polyline = (points: readonly (readonly [x: number, y: number])[]): string =>
    points
        .map(([x, y], index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(2)} ${y.toFixed(2)}`)
        .join('');
