import { File, FileMode, Paths } from 'expo-file-system';

import type { TrackPiece } from '@/core/audio/clickTrack';

export interface StoredTrack {
    uri: string;
    release: () => void;
}

let latestTrack = 0;

/** Writes the one cache file that every playback reuses, so a crash leaves at most one behind. */
export const storeTrack = (pieces: TrackPiece[]): StoredTrack => {
    const track = ++latestTrack;
    const file = new File(Paths.cache, 'click-track.wav');
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
        for (const piece of pieces) handle.writeBytes(piece);
    } finally {
        handle.close();
    }
    return {
        uri: file.uri,
        release: () => {
            // The file may belong to a later playback by now, or the system may have cleared it.
            if (track === latestTrack && file.exists) file.delete();
        },
    };
};
