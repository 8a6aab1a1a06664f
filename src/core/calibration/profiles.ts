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
const withTaps = (speaker: LatencyProfile, medianMs: number): LatencyProfile => ({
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
    // A microphone times taps to a speaker against its sound, so they never had this delay in them.
    return profile.kind === 'speaker' && profile.input !== 'microphone' && medianMs !== undefined
        ? withTaps(profile, medianMs)
        : profile;
};

/**
 * After the speaker step, which is there to learn the lead. A measured speaker keeps its delay. So does one
 * whose click a microphone heard: those taps hold no delay at all.
 */
export const speakerStepProfile = (
    profiles: Profiles,
    target: Target,
    medianMs: number,
    isClickHeard: boolean,
): LatencyProfile => {
    const own = calibratedProfile(profiles, target.route.id, target.input);
    if (!isClickHeard)
        return own?.source === 'measured'
            ? withTaps(own, medianMs)
            : tappedProfile(profiles, target, medianMs);
    const speaker = own ?? profileFor(target, 0, 'calibration');
    return withTaps(speaker, speaker.offsetMs + medianMs);
};

/** An output's delay drifts by less than this. */
const SAME_OUTPUT_MS = 80;

export type ReplaceQuestion = 'isSameOutput' | 'replacesMeasured';

/** What to ask before `next` takes the place of `last`, the weightier first. */
export const questionsBefore = (last: LatencyProfile, next: LatencyProfile): ReplaceQuestion[] => [
    ...(Math.abs(next.offsetMs - last.offsetMs) > SAME_OUTPUT_MS ? ['isSameOutput' as const] : []),
    ...(last.source === 'measured' && next.source !== 'measured'
        ? ['replacesMeasured' as const]
        : []),
];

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
