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
    offsetMs: number;
    measuredAt: string;
    source: 'auto' | 'calibration';
}

export const pickedRoute = (kind: PickedKind): OutputRoute => ({
    id: `picked:${kind}`,
    kind,
    label: '',
    reportedLatencyMs: null,
});

/** The route's calibration, or null. An `auto` profile is for display: the clock has counted it. */
export const calibrationOf = (
    profiles: readonly LatencyProfile[],
    routeId: string,
): number | null =>
    profiles.find((profile) => profile.routeId === routeId && profile.source === 'calibration')
        ?.offsetMs ?? null;

/** Whether the route's calibration holds the player's own habit as well as the output's delay. */
export const hidesHabit = (profiles: readonly LatencyProfile[], routeId: string): boolean =>
    profiles.some(
        (profile) =>
            profile.routeId === routeId &&
            profile.source === 'calibration' &&
            profile.kind !== 'speaker',
    );
