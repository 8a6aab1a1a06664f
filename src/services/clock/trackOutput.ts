import { Platform } from 'react-native';

import { trackTime } from '@/core/utils/time';

import { takeAudioSession } from './audioSession';
import { startAudio } from './startAudio';
import type { TrackOutput } from './trackClock';
import { storeTrack } from './trackFile';

/** Media3's AudioTimestampPoller takes one hardware time stamp this often, and extrapolates from it. */
const ANDROID_STAMP_EVERY_MS = 10_000;

const play: TrackOutput['play'] = (pieces, onHalt) => {
    const { audio, release } = startAudio(storeTrack(pieces));
    const subscription = audio.addListener('playbackStatusUpdate', ({ playing }) => {
        // A status event can be old by the time it arrives, so the present state is asked for too.
        if (!playing && !audio.playing) onHalt();
    });
    return {
        positionMs: () => trackTime(audio.currentTime * 1000),
        release: () => {
            subscription.remove();
            release();
        },
    };
};

export const openTrackOutput = async (): Promise<TrackOutput> => ({
    play,
    stampEveryMs: Platform.OS === 'android' ? ANDROID_STAMP_EVERY_MS : null,
    close: await takeAudioSession(),
});
