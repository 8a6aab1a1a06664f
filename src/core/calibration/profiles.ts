import type { Input } from '../input/inputs';
import { clamp, roundMs } from '../utils/numbers';
import { calibratedProfile, isCalibration, type LatencyProfile, type OutputRoute } from './latency';
import { isSlowForSpeaker, leadAgainst, leadOf } from './lead';
import { CALIBRATION_LIMITS } from './tapAlong';

type Profiles = readonly LatencyProfile[];

/** What a calibration belongs to. */
export interface Target {
    route: OutputRoute;
    input: Input;
}

export const withinLimits = (ms: number): number =>
    clamp(roundMs(ms), CALIBRATION_LIMITS.min, CALIBRATION_LIMITS.max);

const profileFor = (
    { route: { id, kind, label }, input }: Target,
    delayMs: number,
    source: LatencyProfile['source'],
): LatencyProfile => ({
    routeId: id,
    kind,
    label,
    input,
    offsetMs: withinLimits(delayMs),
    leadMs: null,
    measuredAt: new Date().toISOString(),
    source,
});

/** The system's own figure for an output. */
export const automaticProfile = (route: OutputRoute, reportedMs: number): LatencyProfile =>
    profileFor({ route, input: 'touch' }, reportedMs, 'auto');

/** Taps fall the player's lead ahead of what is heard, so their median is the delay less that lead. */
export const tappedProfile = (
    profiles: Profiles,
    target: Target,
    medianMs: number,
): LatencyProfile => {
    const speakerLeadMs = isSlowForSpeaker(medianMs) ? null : Math.max(0, -medianMs);
    const leadMs = target.route.kind === 'speaker' ? speakerLeadMs : leadOf(profiles, target.input);
    return { ...profileFor(target, medianMs + (leadMs ?? 0), 'calibration'), medianMs, leadMs };
};

/** A measured speaker with the lead that taps to it show. Its delay stays as it is. */
export const withTaps = (speaker: LatencyProfile, medianMs: number): LatencyProfile => ({
    ...speaker,
    medianMs,
    leadMs: leadAgainst(speaker.offsetMs, medianMs),
});

/** It holds no lead and takes none. A speaker keeps its last taps, which now show the true lead. */
export const measuredProfile = (
    profiles: Profiles,
    target: Target,
    delayMs: number,
    medianMs = calibratedProfile(profiles, target.route.id, target.input)?.medianMs,
): LatencyProfile => {
    const profile = profileFor(target, delayMs, 'measured');
    return profile.kind === 'speaker' && medianMs !== undefined
        ? withTaps(profile, medianMs)
        : profile;
};

/**
 * The one change that a calibration makes to another output: one that was tapped to before the lead was
 * known has the lead of the `saved` speaker added, once. Null where `other` stays as it is.
 */
export const withLeadAdded = (
    other: LatencyProfile,
    saved: LatencyProfile,
): LatencyProfile | null => {
    const { leadMs } = saved;
    const isWaiting = other.kind !== 'speaker' && other.leadMs === null;
    const isGiven = saved.kind === 'speaker' && saved.input === other.input;
    return isWaiting && isGiven && leadMs !== null && other.medianMs !== undefined
        ? { ...other, leadMs, offsetMs: withinLimits(other.medianMs + leadMs) }
        : null;
};

/** What to take from a backup: the calibrations that the device lacks, each with the delay that it has. */
export const profilesToImport = (theirs: Profiles, ours: Profiles): LatencyProfile[] =>
    theirs.filter(
        (profile) =>
            isCalibration(profile) && !calibratedProfile(ours, profile.routeId, profile.input),
    );
