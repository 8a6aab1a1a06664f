import * as v from 'valibot';

import { PROFILE_SOURCES, ROUTE_KINDS, type LatencyProfile } from '@/core/calibration/latency';
import { isSlowForSpeaker, tappedSpeaker } from '@/core/calibration/lead';
import { withinLimits } from '@/core/calibration/profiles';
import { CALIBRATION_LIMITS } from '@/core/calibration/tapAlong';
import { INPUTS } from '@/core/input/inputs';
import { wholeWithin } from '@/core/schedule/setup';
import { isoTimeSchema, wholeSchema } from '@/core/utils/parsing';

import type { StoredFormat } from './envelope';

export interface StoredProfile extends LatencyProfile {
    /** Its delay still has to be worked out from the profiles beside it, by `withOwnDelays`. */
    isVersion1?: true;
}

const markVersion1 = (data: unknown): unknown =>
    v.is(v.object({}), data) ? { ...data, input: 'touch', leadMs: null, isVersion1: true } : data;

export const PROFILE_FORMAT: StoredFormat<StoredProfile> = {
    schema: v.object({
        routeId: v.string(),
        kind: v.fallback(v.picklist(ROUTE_KINDS), 'other'),
        label: v.string(),
        input: v.picklist(INPUTS),
        offsetMs: wholeWithin(CALIBRATION_LIMITS),
        medianMs: v.optional(wholeSchema),
        leadMs: v.nullable(wholeSchema),
        measuredAt: isoTimeSchema,
        source: v.picklist(PROFILE_SOURCES),
        isVersion1: v.optional(v.literal(true)),
    }),
    migrations: [markVersion1],
};

/**
 * Version 1 stored an output's median, and added the speaker's latest lead each time that it was used.
 * This gives each such profile the delay that it had, as its own.
 */
export const withOwnDelays = (stored: readonly StoredProfile[]): LatencyProfile[] =>
    stored.map(({ isVersion1, ...profile }) => {
        if (!isVersion1 || profile.medianMs === undefined) return profile;
        const speaker = profile.kind === 'speaker' ? profile : tappedSpeaker(stored, 'touch');
        if (speaker?.medianMs === undefined || isSlowForSpeaker(speaker.medianMs)) return profile;
        const leadMs = Math.max(0, -speaker.medianMs);
        return { ...profile, leadMs, offsetMs: withinLimits(profile.medianMs + leadMs) };
    });
