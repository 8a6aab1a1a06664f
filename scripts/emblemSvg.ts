import { EMBLEM } from '@/theme/emblem';
import { LIGHT } from '@/theme/palettes';

/** `margin` is in the emblem's units. `radius` is that of the sand ground; null leaves it clear. */
export const emblemSvg = (margin: number, radius: number | null): string => {
    const { beats, strokeWidth, tap } = EMBLEM;
    const side = 100 + 2 * margin;
    const ground = `<rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" rx="${radius}" fill="${LIGHT.sand}"/>`;
    return `<svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}">
    ${radius === null ? '' : ground}
    <path d="${beats}" stroke="${LIGHT.ink}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
    <circle cx="${tap.cx}" cy="${tap.cy}" r="${tap.r}" fill="${LIGHT.ink}"/>
</svg>`;
};
