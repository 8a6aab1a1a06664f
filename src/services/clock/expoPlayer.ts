import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { trackTime } from '@/core/time';

import type { PlayTrack } from './trackClock';
import { storeTrack } from './trackFile';

let isModeSet = false;

export const playWithExpoAudio: PlayTrack = async (pieces, onHalt) => {
    if (!isModeSet) {
        // Without doNotMix, Android takes no audio focus and a phone call raises nothing.
        await setAudioModeAsync({
            playsInSilentMode: true,
            interruptionMode: 'doNotMix',
            shouldPlayInBackground: false,
        });
        isModeSet = true;
    }
    const track = storeTrack(pieces);
    const player = createAudioPlayer({ uri: track.uri }, { keepAudioSessionActive: true });
    // A status event can be old by the time it arrives, so the player itself is asked.
    const subscription = player.addListener('playbackStatusUpdate', ({ playing }) => {
        if (!playing && !player.playing) onHalt();
    });
    // All three calls are needed, or the player resumes by itself after an interruption.
    const release = (): void => {
        subscription.remove();
        player.pause();
        player.remove();
        player.release();
        track.release();
    };
    try {
        player.play();
    } catch (error) {
        // iOS throws when it cannot activate the audio session, as during a call.
        release();
        throw error;
    }
    return { positionMs: () => trackTime(player.currentTime * 1000), release };
};
