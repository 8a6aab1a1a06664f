import type { Input } from '../input/inputs';
import { appliedProfile, type LatencyProfile } from './latency';

type Profiles = readonly LatencyProfile[];

/** Taps this close to the click are on it, whatever the cause. */
const ON_THE_CLICK_MS = 15;
/** No player drags by more, and few speakers are this slow: headphones are the likelier cause. */
const LATEST_ON_SPEAKER_MS = 120;
const LONGEST_LEAD_MS = 200;

export const isSlowForSpeaker = (lateMs: number): boolean => lateMs > LATEST_ON_SPEAKER_MS;

/** Whether taps this late on a speaker could as well be a dragging player as a delay. */
export const mayBeDrag = (lateMs: number): boolean =>
    lateMs > ON_THE_CLICK_MS && !isSlowForSpeaker(lateMs);

/** The lead that taps show on a speaker of known delay. Null if they cannot have been made to it. */
export const leadAgainst = (delayMs: number, medianMs: number): number | null => {
    const leadMs = delayMs - medianMs;
    return isSlowForSpeaker(-leadMs) || leadMs > LONGEST_LEAD_MS ? null : leadMs;
};

/** The speaker that was last tapped to with this input. */
export const tappedSpeaker = (profiles: Profiles, input: Input): LatencyProfile | undefined =>
    profiles
        .filter(
            (own) => own.kind === 'speaker' && own.input === input && own.medianMs !== undefined,
        )
        .sort((a, b) => Date.parse(b.measuredAt) - Date.parse(a.measuredAt))
        .at(0);

/** How far ahead of the click the player taps with this input. Null until the speaker has shown it. */
export const leadOf = (profiles: Profiles, input: Input): number | null =>
    tappedSpeaker(profiles, input)?.leadMs ?? null;

/** Whether the delay that runs take off may hold the player's own lead, or their drag. */
export const hidesLead = (profiles: Profiles, routeId: string, input: Input): boolean => {
    const profile = appliedProfile(profiles, routeId, input);
    if (profile?.source !== 'calibration') return false;
    if (profile.kind === 'speaker') return profile.offsetMs > ON_THE_CLICK_MS;
    // A speaker that was tapped to late gives a lead of 0, which is only a guess.
    const speakerMs = tappedSpeaker(profiles, profile.input)?.medianMs ?? 0;
    return profile.leadMs === null || (profile.leadMs === 0 && mayBeDrag(speakerMs));
};
