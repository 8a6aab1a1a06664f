import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import type { StoredTrack } from './trackFile';

export interface StartedPlayer {
    player: AudioPlayer;
    /** Silences the player and frees its track. */
    release: () => void;
}

export const startPlayer = (track: StoredTrack, { loop = false } = {}): StartedPlayer => {
    const player = createAudioPlayer({ uri: track.uri }, { keepAudioSessionActive: true });
    // All three calls are needed, or the player resumes by itself after an interruption.
    const release = (): void => {
        player.pause();
        player.remove();
        player.release();
        track.release();
    };
    try {
        player.loop = loop;
        player.play();
    } catch (error) {
        // iOS throws when it cannot activate the audio session, as during a call.
        release();
        throw error;
    }
    return { player, release };
};
