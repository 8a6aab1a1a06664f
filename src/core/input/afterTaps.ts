import { BPM_LIMITS } from '../schedule/setup';

/** Takes the times of the latest touches, and says until when another tap in time could come. */
export type AfterTaps = (timesMs: readonly number[]) => number;

/** How far a tap in time can be from where it is due, as a share of the interval before it. */
const WANDER = 0.2;
const LEAST_WANDER_MS = 70;
/** Taps closer than this are one finger's bounce. */
const BOUNCE_MS = 50;
const LONGEST_WAIT_MS = (60_000 / BPM_LIMITS.min) * (1 + WANDER);

/**
 * Follows a player who taps on after the sound has ended. A tap is in time if it follows the last by
 * one of the player's own intervals, or by two where a note is skipped.
 */
export const followAfterTaps = (padTimesMs: readonly number[]): AfterTaps => {
    const intervalsMs = padTimesMs
        .slice(1)
        .map((timeMs, index) => timeMs - padTimesMs[index])
        .filter((intervalMs) => intervalMs > BOUNCE_MS && intervalMs <= LONGEST_WAIT_MS);
    const due = intervalsMs.flatMap((intervalMs, index) => {
        const slackMs = Math.max(LEAST_WANDER_MS, intervalMs * WANDER);
        return [intervalMs, intervalMs + (intervalsMs[index + 1] ?? 0)].map((afterMs) => ({
            afterMs,
            slackMs,
        }));
    });
    const waitMs = Math.min(
        LONGEST_WAIT_MS,
        Math.max(0, ...due.map(({ afterMs, slackMs }) => afterMs + slackMs)),
    );
    let lastMs = padTimesMs.at(-1) ?? -Infinity;
    return (timesMs) => {
        for (const timeMs of timesMs) {
            if (due.some(({ afterMs, slackMs }) => Math.abs(timeMs - lastMs - afterMs) <= slackMs))
                lastMs = Math.max(lastMs, timeMs);
        }
        return lastMs + waitMs;
    };
};
