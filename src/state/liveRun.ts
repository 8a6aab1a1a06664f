import { createStore, type StoreApi } from 'zustand/vanilla';

import { barAt, beatsUpTo, COUNT_IN_BEATS, type BeatSchedule } from '@/core/schedule';
import { createJudge, type MatchedTaps, type Verdict } from '@/core/scoring/judge';
import { MATCH_WINDOW_MS } from '@/core/scoring/ratings';
import { standingOf, type Standing } from '@/core/scoring/score';
import type { HeardTime } from '@/core/time';

/** What Play shows. It changes on a tap or a beat, never with a frame. */
export interface LiveState extends Standing {
    phase: 'waiting' | 'countIn' | 'playing';
    /** 4, 3, 2, 1. */
    countIn: number;
    /** From 0. */
    bar: number;
    /** How many beats can no longer be hit. */
    closedBeats: number;
    matched: MatchedTaps;
    /** The latest taps, newest first. */
    verdicts: readonly Verdict[];
    /** Whether a beat has been missed since the latest tap. */
    didMiss: boolean;
}

/** Follows one run.  */
export interface LiveRun extends StoreApi<LiveState> {
    advance: (nowMs: HeardTime) => void;
    tap: (timeMs: HeardTime) => void;
}

export const KEPT_VERDICTS = 6;

export const createLiveRun = (schedule: BeatSchedule): LiveRun => {
    const judge = createJudge(schedule);
    const store = createStore<LiveState>(() => ({
        phase: 'waiting',
        countIn: COUNT_IN_BEATS,
        bar: 0,
        closedBeats: 0,
        matched: judge.matched(),
        verdicts: [],
        didMiss: false,
        accuracyPct: null,
        combo: 0,
        maxCombo: 0,
    }));
    let lastTapMs = -Infinity;

    const advance = (nowMs: HeardTime): void => {
        const state = store.getState();
        const quartersToGo = Math.ceil(-nowMs / schedule.quarterMs);
        if (state.phase !== 'playing' && quartersToGo <= COUNT_IN_BEATS) {
            if (quartersToGo <= 0) store.setState({ phase: 'playing' });
            else if (state.phase === 'waiting' || quartersToGo < state.countIn) {
                store.setState({ phase: 'countIn', countIn: quartersToGo });
            }
        }

        const bar = barAt(schedule, nowMs);
        if (bar > state.bar) store.setState({ bar });

        const closedBeats = beatsUpTo(schedule, nowMs - MATCH_WINDOW_MS - 1);
        if (closedBeats <= state.closedBeats) return;
        const beat = closedBeats - 1;
        // A stray near the beat says more than "miss" would, so it stays on screen.
        const isUntapped =
            state.matched.offsets[beat] === null &&
            lastTapMs < schedule.beatTimesMs[beat] - schedule.quarterMs / 2;
        store.setState({
            closedBeats,
            didMiss: state.didMiss || isUntapped,
            ...standingOf(schedule, state.matched, closedBeats),
        });
    };

    const tap = (timeMs: HeardTime): void => {
        const verdict = judge.tap(timeMs);
        if (!verdict) return;
        lastTapMs = timeMs;
        const { verdicts, closedBeats } = store.getState();
        const matched = judge.matched();
        store.setState({
            phase: 'playing',
            matched,
            verdicts: [verdict, ...verdicts].slice(0, KEPT_VERDICTS),
            didMiss: false,
            ...standingOf(schedule, matched, closedBeats),
        });
    };

    return { ...store, advance, tap };
};
