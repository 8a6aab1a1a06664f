import { createStore, type StoreApi } from 'zustand/vanilla';

import { gapsOf, type Gap } from '@/core/schedule/clickOptions';
import {
    barAt,
    beatsUpTo,
    COUNT_IN_BEATS,
    firstBeatOf,
    type BeatSchedule,
} from '@/core/schedule/schedule';
import { createJudge, type MatchedTaps, type Verdict } from '@/core/scoring/judge';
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
    /** A gap that has just ended, and the taps up to the first one after it. */
    comeback: { gap: Gap; matched: MatchedTaps; hasTapAfter: boolean } | null;
}

/** Follows one run. */
export interface LiveRun extends StoreApi<LiveState> {
    /** Taps of the last `lagMs` may still be on their way, so their beats are not missed yet. */
    advance: (nowMs: HeardTime, lagMs?: number) => void;
    tap: (timeMs: HeardTime) => void;
}

const KEPT_VERDICTS = 6;
const FRESH_MISS_MS = 700;
const COMEBACK_MS = 3000;

interface LiveRunOptions {
    /** No beat is missed before the first tap, nor once the player has only listened for a bar. */
    waitsForPlayer?: boolean;
    /** Earlier taps are not rated. */
    ratedFromMs?: number;
}

export const createLiveRun = (
    schedule: BeatSchedule,
    { waitsForPlayer = false, ratedFromMs = -Infinity }: LiveRunOptions = {},
): LiveRun => {
    const { beatTimesMs, barMs, quarterMs } = schedule;
    const judge = createJudge(schedule);
    const gapsToCome = gapsOf(schedule.setup);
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
        const comeback = { gap, matched: state.matched, hasTapAfter: false };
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
        tap: (timeMs) => {
            const verdict = timeMs < ratedFromMs ? null : judge.tap(timeMs);
            if (!verdict) return;
            tappedAtMs = Math.max(tappedAtMs, timeMs);
            reach(timeMs);
            // A tap made in time can arrive after its beat has been called a miss.
            if (verdict.rating !== 'stray' && verdict.beat === state.beatsToLastMiss - 1)
                missedAtMs = -Infinity;
            const matched = judge.matched();
            if (state.comeback?.hasTapAfter === false)
                change({ comeback: { ...state.comeback, matched, hasTapAfter: true } });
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
