import type { Input } from '../input/inputs';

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

/** Tapping along is `calibration`. An `auto` profile is only for display: the clock has counted it. */
export const PROFILE_SOURCES = ['auto', 'calibration', 'measured'] as const;

/** The delay of one output with one input. */
export interface LatencyProfile {
    routeId: string;
    kind: RouteKind;
    label: string;
    input: Input;
    /** What runs take off. */
    offsetMs: number;
    /** The signed median of the taps, where the player has tapped along. Format 1 did not keep it. */
    medianMs?: number;
    /**
     * How far ahead of the click those taps were: the delay less their median. The speaker shows it,
     * and other outputs have it added. Null while it is unknown.
     */
    leadMs: number | null;
    measuredAt: string;
    source: (typeof PROFILE_SOURCES)[number];
}

type Profiles = readonly LatencyProfile[];

export const pickedRoute = (kind: PickedKind): OutputRoute => ({
    id: `picked:${kind}`,
    kind,
    label: '',
    reportedLatencyMs: null,
});

/** Touch goes by the route's id alone, as it did before there were other inputs. */
export const profileIdOf = ({ routeId, input }: LatencyProfile): string =>
    input === 'touch' ? routeId : `${input}/${routeId}`;

export const isCalibration = ({ source }: LatencyProfile): boolean => source !== 'auto';

/** The output's calibration with this very input. Without one, it counts as uncalibrated. */
export const calibratedProfile = (
    profiles: Profiles,
    routeId: string,
    input: Input,
): LatencyProfile | undefined =>
    profiles.find((own) => own.routeId === routeId && own.input === input && isCalibration(own));

/** The calibration that runs use: the input's own, or else that of touch. */
export const appliedProfile = (
    profiles: Profiles,
    routeId: string,
    input: Input,
): LatencyProfile | undefined =>
    calibratedProfile(profiles, routeId, input) ?? calibratedProfile(profiles, routeId, 'touch');

/** The delay that runs take off, or null where there is no calibration to use. */
export const calibrationOf = (profiles: Profiles, routeId: string, input: Input): number | null =>
    appliedProfile(profiles, routeId, input)?.offsetMs ?? null;
