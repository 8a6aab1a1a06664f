import type { Click } from '../audio/clickSounds';
import { clicksOf, type BeatSchedule } from '../schedule/schedule';
import { tapTimesOf, type MatchedTaps } from '../scoring/judge';

/** An early tap for the bar's first note comes before the bar does. */
const EARLY_TAP_MS = 200;
const TAIL_MS = 400;

/** The run's click and the player's own taps, from the start of a bar. The first bar has its count-in. */
export const replayOf = (
    schedule: BeatSchedule,
    matched: MatchedTaps,
    fromBar: number,
): { clicks: Click[]; endMs: number } => {
    const fromMs = fromBar === 0 ? -Infinity : fromBar * schedule.barMs - 1;
    const taps = tapTimesOf(schedule, matched).map((timeMs): Click => ({ timeMs, accent: 'tap' }));
    const clicks = [
        ...clicksOf(schedule).filter(({ timeMs }) => timeMs >= fromMs),
        ...taps.filter(({ timeMs }) => timeMs >= fromMs - EARLY_TAP_MS),
    ].sort((a, b) => a.timeMs - b.timeMs);
    return { clicks, endMs: Math.max(schedule.durationMs, (clicks.at(-1)?.timeMs ?? 0) + TAIL_MS) };
};
