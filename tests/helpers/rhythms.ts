import * as fc from 'fast-check';

import { readPatternId } from '@/core/patterns/patterns';
import { groupingsOf, meterOf, METERS, meterText } from '@/core/patterns/rhythmText';

const exactly = (length, item) => fc.array(item, { minLength: length, maxLength: length });

/** The signs of each count of each bar, in any spelling. */
export const anyRhythm = fc
    .tuple(fc.constantFrom(...METERS), fc.integer({ min: 1, max: 4 }))
    .chain(([{ meterNum, meterDen }, bars]) => {
        const unit = fc.constantFrom('-', '-', 'x', 'X');
        const count = fc.string({ unit, minLength: 1, maxLength: meterDen === 4 ? 4 : 2 });
        const groupings = meterDen === 8 ? groupingsOf(meterNum) : [[meterNum]];
        return fc.record({
            meter: fc.constantFrom(...groupings.map((grouping) => meterOf(grouping, meterDen))),
            cells: exactly(bars, exactly(meterNum, count)),
        });
    })
    .filter(({ cells }) => /x/i.test(cells[0].join()));

export const textOf = (meter, cells) =>
    `${meterText(meter)}:${cells.map((bar) => bar.join()).join('|')}`;

/** The id of a rhythm. Many keep only some of their counts, down to one note among empty bars. */
export const anyOwnRhythm = fc
    .tuple(anyRhythm, fc.constantFrom(1, 1, 2, 3, 7, 50))
    .map(([{ meter, cells }, keptEvery]) => {
        const thinned = cells.map((counts, bar) =>
            counts.map((signs, count) => ((bar * counts.length + count) % keptEvery ? '-' : signs)),
        );
        return readPatternId(textOf(meter, thinned));
    })
    .filter((id) => id !== null);
