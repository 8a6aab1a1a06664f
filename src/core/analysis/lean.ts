import type { BeatSchedule } from '../schedule/schedule';
import type { Finding } from './findings';
import { looksLikeDelay, looksOverCalibrated, type SoundPath } from './steadyOffset';

interface Offsets {
    /** A steady offset that stands clear of chance. */
    leanMs: number | null;
    /** The mean offset in the reading's story, and in a second one that fits about as well. */
    driftMs: number;
    rivalOffsetMs: number | null;
}

/** People who fall onto the beat are this far ahead of it and behind it. */
const ON_THE_BEAT_MS = { early: 50, late: 20 };

/** Whether this offset puts the notes of a pattern of offbeats on the beats, where beginners tend to tap them. */
const landsOnBeats = ({ pattern, quarterMs }: BeatSchedule, offsetMs: number): boolean =>
    pattern.notes.every(({ quarters }) => {
        const pastBeatMs = offsetMs - (Math.ceil(quarters) - quarters) * quarterMs;
        return (
            !Number.isInteger(quarters) &&
            pastBeatMs > -ON_THE_BEAT_MS.early &&
            pastBeatMs < ON_THE_BEAT_MS.late
        );
    });

/** A steady offset is the player's, unless it is what a delay or a wrong calibration would give. */
export const leanFinding = (
    schedule: BeatSchedule,
    { leanMs, driftMs, rivalOffsetMs }: Offsets,
    path: SoundPath,
): Finding[] => {
    const storiesMs = rivalOffsetMs === null ? [driftMs] : [driftMs, rivalOffsetMs];
    const delaysMs = storiesMs.filter((offsetMs) => looksLikeDelay(offsetMs, path));
    if (delaysMs.length === 1 && storiesMs.length === 2)
        return [{ kind: 'maybe-delay', ms: delaysMs[0] }];
    if (leanMs === null) return [];
    const ms = Math.abs(leanMs);
    if (looksLikeDelay(leanMs, path))
        return [{ kind: landsOnBeats(schedule, leanMs) ? 'maybe-delay' : 'delay', ms }];
    if (looksOverCalibrated(leanMs, path)) return [{ kind: 'over-calibrated', ms }];
    return [{ kind: leanMs < 0 ? 'rushing' : 'dragging', ms }];
};
