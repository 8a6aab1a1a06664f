import type { StoreApi } from 'zustand/vanilla';

import { profileIdOf, type LatencyProfile } from '@/core/calibration/latency';
import { withLeadAdded } from '@/core/calibration/profiles';

import type { CollectionState } from './collectionStore';

/** A calibration that has just had the player's lead added, and how far that moved it. */
export interface LeadAddition {
    profile: LatencyProfile;
    addedMs: number;
}

/** Resolves to what it added to other outputs, or to null if a write failed. It can then be repeated. */
export const saveCalibration = async (
    profiles: StoreApi<CollectionState<LatencyProfile>>,
    saved: LatencyProfile,
): Promise<LeadAddition[] | null> => {
    const { update } = profiles.getState();
    if (!(await update(profileIdOf(saved), () => saved))) return null;

    const additions: LeadAddition[] = [];
    for (const other of profiles.getState().items) {
        const profile = withLeadAdded(other, saved);
        if (!profile) continue;
        if (!(await update(profileIdOf(profile), () => profile))) return null;
        additions.push({ profile, addedMs: profile.offsetMs - other.offsetMs });
    }
    return additions;
};
