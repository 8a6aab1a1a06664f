import type { Click } from '../audio/clickSounds';
import { patternOf, type Pattern } from '../patterns/patterns';
import { isSilentBar, PHRASE_BARS } from './clickOptions';
import { barAt, clicksOf, COUNT_IN_BEATS, type BeatSchedule } from './schedule';
import { setupDurationMs, type RunSetup } from './setup';

/** About how long a new track takes to sound. */
const RESTART_MS = 100;
/** A track's first moments can be faded in. */
const FIRST_CLICK_MS = 30;

/** After this many bars, the pattern and the phrase of silent bars begin together again. */
const barsPerRound = ({ bars }: Pattern): number =>
    PHRASE_BARS % bars === 0 ? PHRASE_BARS : PHRASE_BARS * bars;

/** As many whole rounds of the setup as fit the time, and at least one. */
export const looped = (setup: RunSetup, lengthMs: number): RunSetup => {
    const bars = barsPerRound(patternOf(setup));
    const rounds = Math.floor(lengthMs / setupDurationMs({ ...setup, bars }));
    return { ...setup, bars: bars * Math.max(1, rounds) };
};

/** The clicks of a loop from a time on. Beat 1 has a voice of its own, since many patterns accent every beat. */
export const loopClicks = (schedule: BeatSchedule, fromMs = -Infinity): Click[] =>
    clicksOf(schedule)
        .filter(({ timeMs }) => timeMs >= fromMs)
        .map((click) => {
            const bars = click.timeMs / schedule.barMs;
            const isNote = click.accent === 'strong' || click.accent === 'plain';
            return isNote && Math.abs(bars - Math.round(bars)) < 1e-6
                ? { ...click, accent: 'downbeat' }
                : click;
        });

/**
 * Where a loop at another tempo comes in, so as to carry on from `nowMs` without losing a click. From a
 * silent bar it goes to the next that sounds.
 */
export const resumeAtMs = (schedule: BeatSchedule, nowMs: number, bpm: number): number => {
    const { setup, pattern, barMs, quarterMs } = schedule;
    const fromMs = Math.max(nowMs, -COUNT_IN_BEATS * quarterMs - 1);
    const nextMs =
        clicksOf(schedule).find(({ timeMs }) => timeMs > fromMs)?.timeMs ?? schedule.durationMs;
    const isSilent = isSilentBar(setup, barAt(schedule, fromMs));
    const roundMs = barsPerRound(pattern) * barMs;
    const passedMs = Math.max(0, Math.floor(nextMs / roundMs + 1e-9)) * roundMs;
    const atNewTempo = (timeMs: number): number => ((timeMs - passedMs) * setup.bpm) / bpm;
    const latestMs = atNewTempo(nextMs) - FIRST_CLICK_MS;
    return isSilent ? latestMs : Math.min(atNewTempo(fromMs) + RESTART_MS, latestMs);
};
