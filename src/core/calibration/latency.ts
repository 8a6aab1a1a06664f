import { CALIBRATION_LIMITS } from './tapAlong';
import { clamp, roundMs } from '../utils/numbers';

export const ROUTE_KINDS = ['speaker', 'wired', 'bluetooth', 'other'] as const;
export type RouteKind = (typeof ROUTE_KINDS)[number];

/** The outputs that a player picks from where the system cannot name its own. */
export const PICKED_KINDS = ['speaker', 'wired', 'bluetooth'] as const;
export type PickedKind = (typeof PICKED_KINDS)[number];

/** Where the sound comes out. */
export interface OutputRoute {
    id: string;
    kind: RouteKind;
    /** The device's own name. Empty where the kind says it all. */
    label: string;
    /** The delay that the system knows of, which the audio clock already includes. */
    reportedLatencyMs: number | null;
}

export interface LatencyProfile {
    routeId: string;
    kind: RouteKind;
    label: string;
    /** What was measured, held within the limits. `delayOf` gives what is taken off. */
    offsetMs: number;
    /** The signed median of the calibration's taps. Format 1 did not keep it. */
    medianMs?: number;
    measuredAt: string;
    source: 'auto' | 'calibration';
}

export const pickedRoute = (kind: PickedKind): OutputRoute => ({
    id: `picked:${kind}`,
    kind,
    label: '',
    reportedLatencyMs: null,
});

const withinLimits = (ms: number): number =>
    clamp(roundMs(ms), CALIBRATION_LIMITS.min, CALIBRATION_LIMITS.max);

export const profileFor = (
    { id, kind, label }: OutputRoute,
    measuredMs: number,
    source: LatencyProfile['source'],
): LatencyProfile => ({
    routeId: id,
    kind,
    label,
    offsetMs: withinLimits(measuredMs),
    medianMs: source === 'calibration' ? roundMs(measuredMs) : undefined,
    measuredAt: new Date().toISOString(),
    source,
});

/** An `auto` profile is not a calibration. It is for display: the clock has counted it. */
export const calibratedProfile = (
    profiles: readonly LatencyProfile[],
    routeId: string,
): LatencyProfile | undefined =>
    profiles.find((profile) => profile.routeId === routeId && profile.source === 'calibration');

/** How far ahead of the click the player taps, as measured on the speaker. Null until it has been. */
export const habitOf = (profiles: readonly LatencyProfile[]): number | null => {
    const medianMs = profiles
        .filter(({ kind, medianMs }) => kind === 'speaker' && medianMs !== undefined)
        .sort((a, b) => Date.parse(b.measuredAt) - Date.parse(a.measuredAt))
        .at(0)?.medianMs;
    return medianMs === undefined ? null : Math.max(0, -medianMs);
};

/**
 * What runs on the profile's output take off. A median measured on any output but the speaker is the
 * delay less the player's habit, so the habit is added back, whichever of the two was measured first.
 */
export const delayOf = (
    profiles: readonly LatencyProfile[],
    { kind, offsetMs, medianMs }: LatencyProfile,
): number =>
    kind === 'speaker' || medianMs === undefined
        ? offsetMs
        : withinLimits(medianMs + (habitOf(profiles) ?? 0));

/** The delay that the route is calibrated to, or null. */
export const calibrationOf = (
    profiles: readonly LatencyProfile[],
    routeId: string,
): number | null => {
    const profile = calibratedProfile(profiles, routeId);
    return profile ? delayOf(profiles, profile) : null;
};

/** Whether the route's calibration takes off the player's own habit along with the output's delay. */
export const hidesHabit = (profiles: readonly LatencyProfile[], routeId: string): boolean => {
    const profile = calibratedProfile(profiles, routeId);
    return (
        profile !== undefined &&
        profile.kind !== 'speaker' &&
        (profile.medianMs === undefined || habitOf(profiles) === null)
    );
};
