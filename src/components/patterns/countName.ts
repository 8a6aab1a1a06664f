import type { TFunction } from 'i18next';

import type { Meter, WrittenNote } from '@/core/patterns/rhythm';

/** A place in a bar, in words: "Beat 2" or "The “and” of 3". */
export const countName = (
    t: TFunction,
    { meterDen }: Meter,
    { count, subdivision }: Pick<WrittenNote, 'count' | 'subdivision'>,
): string => {
    const isEighth = meterDen === 8 && subdivision === 'beat';
    return t(isEighth ? 'note.eighth' : `note.${subdivision}`, { number: count });
};
