import type { StoreApi } from 'zustand/vanilla';

import { appliedProfile, profileIdOf, type LatencyProfile } from '@/core/calibration/latency';
import { withLeadAdded } from '@/core/calibration/profiles';
import { rescored, type Run } from '@/core/runs/run';

import type { AppStores } from './appStores';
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

/** The runs whose delay hid the lead, as they score with it added. Nothing is stored. */
export const runsWithLeadAdded = async (
    { profiles, progress }: AppStores,
    additions: readonly LeadAddition[],
): Promise<Run[]> => {
    const addedMsById = new Map(
        additions.map(({ profile, addedMs }) => [profileIdOf(profile), addedMs]),
    );
    if (additions.every(({ addedMs }) => addedMs === 0)) return [];
    const stored = await progress.getState().recent(Infinity, 0);
    return (stored?.runs ?? []).flatMap((run) => {
        const profile = appliedProfile(profiles.getState().items, run.routeId ?? '', run.input);
        const addedMs = profile && addedMsById.get(profileIdOf(profile));
        return run.isDriftRelative && addedMs
            ? { ...rescored(run, addedMs), isDriftRelative: false }
            : [];
    });
};
