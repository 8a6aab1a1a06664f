import { trackTime } from '@/core/time';

import { takeAudioSession } from './audioSession';
import { startPlayer } from './startPlayer';
import type { PlayTrack } from './trackClock';
import { storeTrack } from './trackFile';

export const playWithExpoAudio: PlayTrack = async (pieces, onHalt) => {
    const letGo = await takeAudioSession();
    try {
        const { player, release } = startPlayer(storeTrack(pieces));
        // A status event can be old by the time it arrives, so the player itself is asked.
        const subscription = player.addListener('playbackStatusUpdate', ({ playing }) => {
            if (!playing && !player.playing) onHalt();
        });
        return {
            positionMs: () => trackTime(player.currentTime * 1000),
            release: () => {
                subscription.remove();
                release();
                letGo();
            },
        };
    } catch (error) {
        letGo();
        throw error;
    }
};
