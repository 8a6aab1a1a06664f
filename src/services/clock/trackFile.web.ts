import type { TrackPiece } from '@/core/audio/clickTrack';

import type { StoredTrack } from './trackFile';

export const storeTrack = (pieces: TrackPiece[]): StoredTrack => {
    // A Blob copies bytes but refers to other Blobs, so each distinct piece is held once.
    const blobs = new Map([...new Set(pieces)].map((piece) => [piece, new Blob([piece])]));
    const parts = pieces.flatMap((piece) => blobs.get(piece) ?? []);
    const uri = URL.createObjectURL(new Blob(parts, { type: 'audio/wav' }));
    return { uri, release: () => URL.revokeObjectURL(uri) };
};
