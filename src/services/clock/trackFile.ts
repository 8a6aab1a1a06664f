import { File, FileMode, Paths } from 'expo-file-system';

import type { TrackPiece } from '@/core/audio/clickTrack';

export interface StoredTrack {
    uri: string;
    release: () => void;
}

/** Which write each file holds. */
const latestWrites = new Map<string, symbol>();

/** Writes a cache file that every playback reuses, so a crash leaves at most one of a name behind. */
export const storeTrack = (pieces: TrackPiece[], name = 'click-track'): StoredTrack => {
    const write = Symbol();
    latestWrites.set(name, write);
    const file = new File(Paths.cache, `${name}.wav`);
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
            if (write === latestWrites.get(name) && file.exists) file.delete();
        },
    };
};
