import type { TrackPiece } from '@/core/audio/clickTrack';
import { foldRepeats } from '@/core/audio/foldRepeats';

import type { StoredTrack } from './trackFile';

export const storeTrack = (pieces: TrackPiece[]): StoredTrack => {
    // A Blob copies bytes but refers to other Blobs, and each part costs time, so repeats are joined once.
    const parts = foldRepeats<BlobPart>(pieces, (first, second) => new Blob([first, second]));
    const uri = URL.createObjectURL(new Blob(parts, { type: 'audio/wav' }));
    return { uri, release: () => URL.revokeObjectURL(uri) };
};
