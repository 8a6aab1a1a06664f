import type { Click } from '../audio/clickSounds';
import { narrowVoice } from '../audio/narrowClick';
import { createClickTracker, type ClickTracker } from './clickTracker';
import type { Recording } from './recording';
import { EARLIEST_MS, LATEST_MS } from './soundCheck';
import { createTrackSearch, type TrackSearch } from './trackSearch';
import type { HeardTrack } from './types';
import { PRINT_LEAD_MS, type DueClick, type VoicePrint } from './voicePrint';

/** How clicks reach the microphone. A sound check learns it, and each track keeps it up to date. */
export interface ClickPath {
    /** By pitch. */
    prints: ReadonlyMap<number, VoicePrint>;
    /** The most that any pitch spills into each side band, as a share of its own power. */
    spill: Float32Array;
    /** In samples, from where a click roughly lies to where it is heard. */
    delay: number;
    /** Against the prints'. */
    volume: number;
}

export interface Follower extends Pick<HeardTrack, 'timeOf' | 'errorMs'> {
    /** The first click may have sounded, and has not been found. */
    isSearching: () => boolean;
    /** Null until the track has been found. */
    tracker: () => ClickTracker | null;
    /** Call it as the stream grows. False if the track cannot be found, or has been lost. */
    advance: (path: ClickPath) => boolean;
}

/** A search gains nothing from being asked more often. */
const SEARCH_EVERY_MS = 15;

/** Finds a track and then tracks it. Until `stoppedAt` of the stream another may have been playing. */
export const createFollower = (
    recording: Recording,
    clicks: readonly Click[],
    roughZero: number,
    stoppedAt: number,
): Follower => {
    const { samplesIn, msIn } = recording;
    let due: DueClick[] = [];
    let search: TrackSearch | null = null;
    let searchAt = 0;
    let hasSearched = false;
    let tracker: ClickTracker | null = null;

    const begin = ({ prints, delay, volume }: ClickPath): TrackSearch => {
        due = clicks.flatMap(({ timeMs, accent }) => {
            const { hertz, level } = narrowVoice(accent);
            const print = prints.get(hertz);
            const start = samplesIn(timeMs - PRINT_LEAD_MS);
            return print ? { start, print, gain: level / print.level } : [];
        });
        const likely = roughZero + delay;
        const afterLastTrack = Math.min(
            likely + samplesIn(EARLIEST_MS) / 2,
            stoppedAt + delay - due[0].start,
        );
        const earliest = Math.max(roughZero + samplesIn(EARLIEST_MS), afterLastTrack);
        searchAt = earliest + due[0].start;
        const latest = roughZero + samplesIn(LATEST_MS);
        return createTrackSearch(recording, due, { earliest, likely, latest }, volume);
    };

    return {
        timeOf: (streamMs) =>
            tracker && streamMs - msIn(tracker.drift.at(samplesIn(streamMs) - roughZero).zero),
        errorMs: () => tracker && msIn(tracker.drift.at(recording.length() - roughZero).error),
        isSearching: () => hasSearched && !tracker,
        tracker: () => tracker,
        advance: (path) => {
            if (clicks.length === 0) return true;
            if (tracker) {
                path.volume = tracker.volume();
                return tracker.advance();
            }
            search ??= begin(path);
            if (recording.length() < searchAt) return true;
            searchAt = recording.length() + samplesIn(SEARCH_EVERY_MS);
            hasSearched = true;
            const zero = search();
            if (typeof zero !== 'number') return zero === 'searching';
            path.delay = zero - roughZero;
            tracker = createClickTracker(recording, due, zero, path.volume);
            return tracker.advance();
        },
    };
};
