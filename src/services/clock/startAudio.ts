import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import type { StoredTrack } from './trackFile';

export interface StartedAudio {
    audio: AudioPlayer;
    /** Silences it and frees its track. */
    release: () => void;
}

export const startAudio = (track: StoredTrack, { loop = false } = {}): StartedAudio => {
    const audio = createAudioPlayer({ uri: track.uri }, { keepAudioSessionActive: true });
    // All three calls are needed, or the sound resumes by itself after an interruption.
    const release = (): void => {
        audio.pause();
        audio.remove();
        audio.release();
        track.release();
    };
    try {
        audio.loop = loop;
        audio.play();
    } catch (error) {
        // iOS throws when it cannot activate the audio session, as during a call.
        release();
        throw error;
    }
    return { audio, release };
};
