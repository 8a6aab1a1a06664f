import { Platform } from 'react-native';

import { trackTime } from '@/core/utils/time';

import { takeAudioSession } from './audioSession';
import { startPlayer } from './startPlayer';
import type { TrackOutput } from './trackClock';
import { storeTrack } from './trackFile';

/** Media3's AudioTimestampPoller takes one hardware time stamp this often, and extrapolates from it. */
const ANDROID_STAMP_EVERY_MS = 10_000;
/** WebKitGTK fails at random to open about one Blob in four, and opens the same one when asked again. */
const MOST_RELOADS = 8;

const play: TrackOutput['play'] = (pieces, onHalt) => {
    const track = storeTrack(pieces);
    const { player, release } = startPlayer(track);
    let reloads = 0;
    const subscription = player.addListener('playbackStatusUpdate', ({ playing, error }) => {
        if (error && player.currentTime === 0 && reloads++ < MOST_RELOADS) {
            player.replace({ uri: track.uri });
            player.play();
        }
        // A status event can be old by the time it arrives, so the player itself is asked.
        else if (!playing && !player.playing) onHalt();
    });
    return {
        positionMs: () => trackTime(player.currentTime * 1000),
        release: () => {
            subscription.remove();
            release();
        },
    };
};

export const playWithExpoAudio = async (): Promise<TrackOutput> => ({
    play,
    stampEveryMs: Platform.OS === 'android' ? ANDROID_STAMP_EVERY_MS : null,
    close: await takeAudioSession(),
});
