import type { Click } from '@/core/audio/clickSounds';
import { renderTrack, type TrackPiece } from '@/core/audio/clickTrack';
import { createTimeMap, SETTLED_AT_MS, WINDOW_READINGS } from '@/core/audio/timeMap';
import { eventNow, type TrackTime } from '@/core/time';

import type { Clock, ClockFault, ClockStart } from './clock';

export interface TrackPlayer {
    positionMs: () => TrackTime;
    /** Silences the player and frees its track. */
    release: () => void;
}

/** Starts playing a WAV file. `onHalt` is called whenever the player is found not to be playing. */
export type PlayTrack = (pieces: TrackPiece[], onHalt: () => void) => Promise<TrackPlayer>;

const POLL_MS = 45;
/** Used to fill the window before the first beat, and to check it after the last. */
const QUICK_POLL_MS = 4;
const START_TIMEOUT_MS = 4000;
/** Keeps the position running while the last readings are taken. */
const TAIL_MS = 2000;
/** Players come to rest a little short of the track's length. */
const END_SLACK_MS = 50;

/**
 * A clock that renders every click into one track and reads the time from the player's position, so
 * that no JavaScript stall can move a click.
 */
export const createTrackClock = (playTrack: PlayTrack): Clock => {
    const clicks: Click[] = [];
    const timeMap = createTimeMap();
    let player: TrackPlayer | undefined;
    let pollTimer: ReturnType<typeof setTimeout> | undefined;
    let startTimer: ReturnType<typeof setTimeout> | undefined;
    let isStopped = false;

    const now = (): TrackTime | null => timeMap.toTrackTime(eventNow());

    const stop = (): void => {
        isStopped = true;
        clearTimeout(pollTimer);
        clearTimeout(startTimer);
        player?.release();
        player = undefined;
    };

    const start = ({
        sound,
        sampleRate,
        scoredTimesMs,
        endMs,
        onEnd,
        onFault,
    }: ClockStart): void => {
        const lengthMs = endMs + TAIL_MS;
        const lastBeatMs = scoredTimesMs.at(-1) ?? 0;
        let readingsSinceLastBeat = 0;

        const finish = (fault: ClockFault | null): void => {
            if (isStopped) return;
            stop();
            if (fault) onFault(fault);
            else onEnd();
        };
        const isPlayedOut = (positionMs: number): boolean => positionMs >= lengthMs - END_SLACK_MS;

        const poll = (): void => {
            if (!player) return;
            const positionMs = player.positionMs();
            if (isPlayedOut(positionMs)) return finish(null);
            const fault = timeMap.add(positionMs, eventNow());
            if (fault) return finish(fault);
            if (positionMs > 0) clearTimeout(startTimer);

            // A slip shows only once it fills the window, so the last beats need one of their own.
            if (positionMs > lastBeatMs) readingsSinceLastBeat++;
            const isChecked = readingsSinceLastBeat >= WINDOW_READINGS;
            if (isChecked && positionMs >= endMs) return finish(null);

            const isFilling = positionMs >= SETTLED_AT_MS && !timeMap.isFirm();
            const isChecking = readingsSinceLastBeat > 0 && !isChecked;
            // The jitter keeps the readings out of step with the player's own refresh.
            pollTimer = setTimeout(
                poll,
                (isFilling || isChecking ? QUICK_POLL_MS : POLL_MS) * (0.5 + Math.random()),
            );
        };

        const onHalt = (): void => {
            if (player && now() !== null)
                finish(isPlayedOut(player.positionMs()) ? null : 'interrupted');
        };

        // A refused play() raises nothing on Android or through expo-audio on the web.
        startTimer = setTimeout(() => finish('noAudio'), START_TIMEOUT_MS);
        playTrack(renderTrack({ clicks, lengthMs, sound, sampleRate }), onHalt).then(
            (started) => {
                player = started;
                if (isStopped) stop();
                else poll();
            },
            () => finish('noAudio'),
        );
    };

    return {
        scheduleClick: (timeMs, accent) => void clicks.push({ timeMs, accent }),
        start,
        stop,
        now,
        timeOfEvent: timeMap.toTrackTime,
        // The player's position already allows for the output delay that the system knows.
        outputLatencyMs: () => 0,
        errorMs: () => null,
    };
};
