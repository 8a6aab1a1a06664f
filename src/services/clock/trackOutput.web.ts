import { wanderCorrection } from '@/core/audio/wander';
import { trackTime } from '@/core/utils/time';

import type { TrackOutput } from './trackClock';
import { storeTrack } from './trackFile';

/** WebKitGTK fails at random to open about one Blob in four, and opens the same one when asked again. */
const MOST_RELOADS = 8;

/**
 * Safari lets an element play only within a few seconds of a gesture, unless it has done so before.
 * So one element plays every track, which expo-audio cannot do: it makes one for each source.
 */
let element: HTMLAudioElement | undefined;
/** Stops the track that has the element, and tells its clock. */
let displace: (() => void) | undefined;

const play: TrackOutput['play'] = (pieces, onHalt) => {
    displace?.();
    const audio = (element ??= new Audio());
    const track = storeTrack(pieces);
    let isReleased = false;
    let reloads = 0;

    const load = async (): Promise<void> => {
        audio.src = track.uri;
        try {
            await audio.play();
        } catch {
            // Either the next track has come already, or the clock will find that this one never began.
        }
    };
    const release = (): void => {
        if (isReleased) return;
        isReleased = true;
        displace = undefined;
        audio.onpause = audio.onerror = null;
        audio.pause();
        // Without its source it cannot be resumed by a media key, and the browser frees the track.
        audio.removeAttribute('src');
        audio.load();
        track.release();
    };

    displace = () => {
        onHalt();
        release();
    };
    audio.onpause = onHalt;
    audio.onerror = () => {
        if (audio.currentTime === 0 && reloads++ < MOST_RELOADS) void load();
        else onHalt();
    };
    void load();
    return { positionMs: () => trackTime(isReleased ? 0 : audio.currentTime * 1000), release };
};

export const openTrackOutput = (): Promise<TrackOutput> =>
    Promise.resolve({
        play,
        stampEveryMs: null,
        correctionFrom: wanderCorrection,
        close: () => undefined,
    });
