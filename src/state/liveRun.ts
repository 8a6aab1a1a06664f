import { createStore, type StoreApi } from 'zustand/vanilla';

import type { GapReading } from '@/core/analysis/gaps';
import { createPhraseReader, type PhraseReader } from '@/core/analysis/phrases';
import type { SoundPath } from '@/core/analysis/steadyOffset';
import { gapsOf, type Gap } from '@/core/schedule/clickOptions';
import {
    barAt,
    beatsUpTo,
    COUNT_IN_BEATS,
    firstBeatOf,
    type BeatSchedule,
} from '@/core/schedule/schedule';
import { createJudge, tapTimesOf, type MatchedTaps, type Verdict } from '@/core/scoring/judge';
import { MATCH_WINDOW_MS } from '@/core/scoring/ratings';
import type { HeardTime } from '@/core/utils/time';

/** What Play and Learn show. It changes on a tap or a beat, never with a frame, and not at all in a gap. */
export interface LiveState {
    phase: 'waiting' | 'countIn' | 'playing' | 'gap';
    /** Until the clock can be trusted after a change of tempo, taps are not rated. */
    isSettling: boolean;
    /** 4, 3, 2, 1. */
    countIn: number;
    /** From 0. */
    bar: number;
    /** How many whole bars can no longer be hit. */
    closedBars: number;
    /** An untapped beat is a miss from this one on. Infinity while the player is waited for. */
    firstOwedBeat: number;
    /** How many beats there are up to the last miss, and with it. */
    beatsToLastMiss: number;
    matched: MatchedTaps;
    tapCount: number;
    /** The latest taps, newest first. */
    verdicts: readonly Verdict[];
    /** What happened last. */
    latest: Verdict | 'miss' | null;
    /** Outlasts `latest`, which in a dense pattern the next tap replaces before it can be read. */
    hasFreshMiss: boolean;
    /** The bar on which the click last returned, or 0. */
    returnBar: number;
    comeback: Comeback | null;
}

/** A gap that has just ended, and every tap so far. */
interface Comeback {
    gap: Gap;
    matched: MatchedTaps;
}

/** Follows one run. */
export interface LiveRun extends StoreApi<LiveState> {
    /** Taps of the last `lagMs` may still be on their way, so their beats are not missed yet. */
    advance: (nowMs: HeardTime, lagMs?: number) => void;
    tap: (timeMs: HeardTime) => void;
    /** As Results will read it. Null where there is nothing to say: the player only listens, or it has too few notes. */
    readComeback: (comeback: Comeback) => GapReading | null;
}

const KEPT_VERDICTS = 6;
const FRESH_MISS_MS = 700;
const COMEBACK_MS = 3000;

interface LiveRunOptions {
    /** No beat is missed before the first tap, nor once the player has only listened for a bar. */
    waitsForPlayer?: boolean;
    /** Earlier taps are not rated. */
    ratedFromMs?: number;
    /** Asked once the sound has begun. */
    soundPath?: () => SoundPath;
}

export const createLiveRun = (
    schedule: BeatSchedule,
    { waitsForPlayer = false, ratedFromMs = -Infinity, soundPath }: LiveRunOptions = {},
): LiveRun => {
    const { beatTimesMs, barMs, quarterMs } = schedule;
    const judge = createJudge(schedule);
    const gapsToCome = gapsOf(schedule.setup);
    let readPhrases: PhraseReader | undefined;
    let closedBeats = 0;
    let missedAtMs = -Infinity;
    let tappedAtMs = -Infinity;
    let reachedMs = -Infinity;
    let tapLagMs = 0;
    // Runs ahead of the store through a gap.
    let state: LiveState = {
        phase: 'waiting',
        isSettling: ratedFromMs > -Infinity,
        countIn: COUNT_IN_BEATS,
        bar: 0,
        closedBars: 0,
        firstOwedBeat: waitsForPlayer ? Infinity : 0,
        beatsToLastMiss: 0,
        matched: judge.matched(),
        tapCount: 0,
        verdicts: [],
        latest: null,
        hasFreshMiss: false,
        returnBar: 0,
        comeback: null,
    };
    const store = createStore<LiveState>(() => state);

    const change = (patch: Partial<LiveState>): void => {
        const keys = Object.keys(patch) as (keyof LiveState)[];
        if (keys.some((key) => patch[key] !== state[key])) state = { ...state, ...patch };
    };
    const publish = (): void => {
        if (state.phase !== 'gap' || store.getState().phase !== 'gap') store.setState(state, true);
    };

    /** Half-way from the last note that sounds, so that the change itself marks no beat. */
    const hiddenFromMs = ({ firstBar }: Gap): number =>
        (beatTimesMs[firstBeatOf(schedule, firstBar) - 1] + firstBar * barMs) / 2;

    const followCountIn = (): void => {
        if (state.phase !== 'waiting' && state.phase !== 'countIn') return;
        const quartersToGo = Math.ceil(-reachedMs / quarterMs);
        if (quartersToGo <= 0) change({ phase: 'playing' });
        else if (quartersToGo <= COUNT_IN_BEATS)
            change({ phase: 'countIn', countIn: quartersToGo });
    };

    const closeBeats = (): void => {
        const closing = beatsUpTo(schedule, reachedMs - tapLagMs - MATCH_WINDOW_MS - 1);
        for (; closedBeats < closing; closedBeats++) {
            const { matched, firstOwedBeat, latest } = state;
            if (matched.offsets[closedBeats] !== null || closedBeats < firstOwedBeat) continue;
            if (
                waitsForPlayer &&
                beatTimesMs[closedBeats] - tappedAtMs > barMs + MATCH_WINDOW_MS &&
                latest === 'miss'
            ) {
                missedAtMs = -Infinity;
                change({ firstOwedBeat: Infinity, latest: null });
                continue;
            }
            missedAtMs = reachedMs;
            // A stray meant for this beat says more than "miss" would, and a later tap is owed its rating.
            const staysShown = latest !== null && latest !== 'miss' && latest.beat >= closedBeats;
            change({ beatsToLastMiss: closedBeats + 1, latest: staysShown ? latest : 'miss' });
        }
    };

    const followGaps = (): void => {
        if (reachedMs > state.returnBar * barMs + COMEBACK_MS) change({ comeback: null });
        const gap = gapsToCome.at(0);
        if (!gap || reachedMs < hiddenFromMs(gap)) return;
        if (reachedMs < gap.endBar * barMs) return change({ phase: 'gap', comeback: null });
        gapsToCome.shift();
        missedAtMs = -Infinity;
        // A tap just ahead of the returning click is owed its rating.
        const early = state.verdicts.at(0);
        const latest = early && early.beat >= firstBeatOf(schedule, gap.endBar) ? early : null;
        const comeback = { gap, matched: judge.matched() };
        change({ phase: 'playing', returnBar: gap.endBar, comeback, latest });
    };

    const reach = (timeMs: HeardTime): void => {
        reachedMs = Math.max(reachedMs, timeMs);
        followCountIn();
        closeBeats();
        followGaps();
        change({
            isSettling: reachedMs < ratedFromMs,
            bar: barAt(schedule, reachedMs),
            closedBars: schedule.notes.at(closedBeats)?.bar ?? schedule.bars,
            hasFreshMiss: reachedMs < missedAtMs + FRESH_MISS_MS,
        });
    };

    return {
        ...store,
        advance: (nowMs, lagMs = 0) => {
            tapLagMs = lagMs;
            reach(nowMs);
            publish();
        },
        readComeback: ({ gap: { endBar }, matched }) => {
            readPhrases ??= createPhraseReader(schedule, soundPath?.() ?? { latencyMsUsed: 0 });
            const phrase = readPhrases(tapTimesOf(schedule, matched), endBar).at(-1);
            if (!phrase?.gap || phrase.gap.outcome === 'sparse') return null;
            return phrase.taps.length + phrase.gap.taps.length > 0 ? phrase.gap : null;
        },
        tap: (timeMs) => {
            const verdict = timeMs < ratedFromMs ? null : judge.tap(timeMs);
            // The downbeat that closes a run is not scored, but it tells how the player came back.
            if (state.comeback)
                change({ comeback: { ...state.comeback, matched: judge.matched() } });
            if (!verdict) return publish();
            tappedAtMs = Math.max(tappedAtMs, timeMs);
            reach(timeMs);
            // A tap made in time can arrive after its beat has been called a miss.
            if (verdict.rating !== 'stray' && verdict.beat === state.beatsToLastMiss - 1)
                missedAtMs = -Infinity;
            const matched = judge.matched();
            change({
                phase: state.phase === 'gap' ? 'gap' : 'playing',
                firstOwedBeat: Math.min(state.firstOwedBeat, verdict.beat),
                matched,
                tapCount: state.tapCount + 1,
                verdicts: [verdict, ...state.verdicts].slice(0, KEPT_VERDICTS),
                latest: verdict,
                hasFreshMiss: reachedMs < missedAtMs + FRESH_MISS_MS,
            });
            publish();
        },
    };
};
