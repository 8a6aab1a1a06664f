import * as v from 'valibot';

import { CALIBRATION_LIMITS } from '@/core/calibration/tapAlong';
import { ROUTE_KINDS, type LatencyProfile } from '@/core/calibration/latency';
import { isoTimeSchema, wholeSchema } from '@/core/utils/parsing';
import { wholeWithin } from '@/core/schedule/setup';

import type { StoredFormat } from './envelope';

export const PROFILE_FORMAT: StoredFormat<LatencyProfile> = {
    schema: v.object({
        routeId: v.string(),
        kind: v.picklist(ROUTE_KINDS),
        label: v.string(),
        offsetMs: wholeWithin(CALIBRATION_LIMITS),
        medianMs: v.optional(wholeSchema),
        measuredAt: isoTimeSchema,
        source: v.picklist(['auto', 'calibration']),
    }),
    migrations: [],
};
