import type { Click } from '@/core/audio/clickSounds';
import { renderTrack, type TrackPiece } from '@/core/audio/clickTrack';
import { createTimeMap, type PositionTraits, type TimeMap } from '@/core/audio/timeMap';
import { eventNow, type TrackTime } from '@/core/utils/time';

import type { Clock, ClockFault, ClockStart } from './clock';
import { watchForTimerBlur } from './timerBlur';

export interface PlayingTrack {
    positionMs: () => TrackTime;
    /** Silences it and frees its file. */
    release: () => void;
}

/** The sound output, held for one playback. */
export interface TrackOutput extends PositionTraits {
    /** Starts playing a WAV file. `onHalt` is called whenever the sound is found to have stopped. */
    play: (pieces: TrackPiece[], onHalt: () => void) => PlayingTrack;
    close: () => void;
}

const POLL_MS = 45;
/** Catches a coarse position soon after it moves, and gathers polls when time is short. */
const QUICK_POLL_MS = 4;
const START_TIMEOUT_MS = 4000;
/** Keeps the position running while the last polls are taken. */
const TAIL_MS = 2000;
/** Outputs come to rest a little short of the track's length. */
const END_SLACK_MS = 50;

/**
 * A clock that renders every click into one track and reads the time from the output's position, so
 * that no JavaScript stall can move a click.
 */
export const createTrackClock = (openOutput: () => Promise<TrackOutput>): Clock => {
    const clicks: Click[] = [];
    let timeMap: TimeMap | undefined;
    let output: TrackOutput | undefined;
    let track: PlayingTrack | undefined;
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    let startTimer: ReturnType<typeof setTimeout> | undefined;
    let stopWatchingTimer: (() => void) | undefined;
    let isStopped = false;

    const timeOfEvent: Clock['timeOfEvent'] = (stampMs) => timeMap?.toTrackTime(stampMs) ?? null;
    const now = (): TrackTime | null => timeOfEvent(eventNow());

    const stop = (): void => {
        if (isStopped) return;
        isStopped = true;
        clearTimeout(pollTimer);
        clearTimeout(startTimer);
        stopWatchingTimer?.();
        track?.release();
        track = undefined;
        output?.close();
    };

    const open: Clock['open'] = (onOpen, onRefused) =>
        void openOutput().then(
            (opened) => {
                if (isStopped) return opened.close();
                output = opened;
                onOpen();
            },
            () => {
                if (!isStopped) onRefused();
            },
        );

    const start = ({
        sound,
        sampleRate,
        scoredTimesMs,
        endMs,
        onEnd,
        onFault,
    }: ClockStart): void => {
        const lengthMs = endMs + TAIL_MS;
        const isMeasured = scoredTimesMs.length > 0;
        const map = (timeMap = createTimeMap({
            isMeasured,
            stampEveryMs: output?.stampEveryMs ?? null,
            correctionFrom: output?.correctionFrom,
        }));

        const finish = (fault: ClockFault | null): void => {
            if (isStopped) return;
            stop();
            map.close();
            if (fault) onFault(fault);
            else onEnd();
        };
        const isPlayedOut = (positionMs: number): boolean => positionMs >= lengthMs - END_SLACK_MS;

        const poll = (): void => {
            if (!track) return;
            const positionMs = track.positionMs();
            if (isPlayedOut(positionMs)) return finish(null);
            const fault = map.add(positionMs, eventNow());
            if (fault) return finish(fault);
            if (positionMs > 0) clearTimeout(startTimer);

            const isOver = positionMs >= endMs;
            if (isOver && (!isMeasured || map.hasChecked(scoredTimesMs[scoredTimesMs.length - 1])))
                return finish(null);
            // The jitter keeps the polls out of step with the output's own refresh.
            pollTimer = setTimeout(
                poll,
                (isOver || map.needsQuickPolls() ? QUICK_POLL_MS : POLL_MS) * (0.5 + Math.random()),
            );
        };

        const onHalt = (): void => {
            if (track && now() !== null)
                finish(isPlayedOut(track.positionMs()) ? null : 'interrupted');
        };

        // A refused play() raises nothing on Android, and a browser may hold it back.
        startTimer = setTimeout(() => finish('noAudio'), START_TIMEOUT_MS);
        if (isMeasured) stopWatchingTimer = watchForTimerBlur(() => finish('blurredTimer'));
        try {
            track = output?.play(renderTrack({ clicks, lengthMs, sound, sampleRate }), onHalt);
        } catch {
            return finish('noAudio');
        }
        poll();
    };

    return {
        open,
        scheduleClick: (timeMs, accent) => void clicks.push({ timeMs, accent }),
        start,
        stop,
        now,
        timeOfEvent,
        // The output's position already allows for the output delay that the system knows.
        outputLatencyMs: () => 0,
        errorMs: () => timeMap?.errorMs() ?? null,
    };
};
