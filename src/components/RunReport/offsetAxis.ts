import type { Format } from '@/i18n/format';

import { ticksAt, type Axis } from '../charts/Plot';

/** Ticks at no offset, and at half and all of `reachMs` to each side. */
export const offsetTicks = (reachMs: number, format: Format): Axis['ticks'] =>
    ticksAt(
        [-1, -0.5, 0, 0.5, 1].map((share) => share * reachMs),
        format.signed,
    );
