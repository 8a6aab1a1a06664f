import { File, FileMode, Paths } from 'expo-file-system';

import type { TrackPiece } from '@/core/audio/clickTrack';

export interface StoredTrack {
    uri: string;
    release: () => void;
}

/** Each write blocks JavaScript for a call into native code, and a long track has thousands of pieces. */
const BLOCK_BYTES = 2 ** 20;

/** Gives `write` the pieces' bytes in whole blocks, and then the rest. It may not keep a block. */
const writeInBlocks = (pieces: TrackPiece[], write: (block: Uint8Array) => void): void => {
    const block = new Uint8Array(BLOCK_BYTES);
    let filled = 0;
    for (let piece of pieces) {
        while (filled + piece.length > BLOCK_BYTES) {
            block.set(piece.subarray(0, BLOCK_BYTES - filled), filled);
            piece = piece.subarray(BLOCK_BYTES - filled);
            write(block);
            filled = 0;
        }
        block.set(piece, filled);
        filled += piece.length;
    }
    write(block.slice(0, filled));
};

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
        writeInBlocks(pieces, (block) => handle.writeBytes(block));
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
