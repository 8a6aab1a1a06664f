import type { Click } from './clickSounds';

/** What to play. Its times are in ms from the first downbeat, so a count-in's are negative. */
export interface Programme {
    /** What sounds, earliest first. */
    clicks: readonly Click[];
    /** The beats that taps are measured against, whether or not they sound. */
    scoredTimesMs?: readonly number[];
    /** From when taps are measured. Left out where none are. */
    measuredFromMs?: number;
    /** Where to come in at once, with no lead-in, as when one playback takes over from another. */
    startMs?: number;
    endMs: number;
}

/** Bluetooth links and cold speakers swallow the first sound. */
const LEAD_IN_MS = 700;
/** This far into its sound, the clock has settled. */
export const TRUSTED_FROM_MS = 3500;

export const firstBeatInTrackMs = ({
    clicks,
    startMs,
    measuredFromMs = Infinity,
}: Programme): number =>
    startMs === undefined
        ? Math.max(LEAD_IN_MS - clicks[0].timeMs, TRUSTED_FROM_MS - measuredFromMs)
        : -startMs;

/** From the start of its sound to its end, the lead-in included. */
export const playbackLengthMs = (programme: Programme): number =>
    firstBeatInTrackMs(programme) + programme.endMs;
