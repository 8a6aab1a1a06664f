import type { Accent, ClickSound } from '@/core/audio/clickSounds';
import type { MapFault } from '@/core/audio/timeMap';
import type { EventTime, TrackTime } from '@/core/utils/time';

export type ClockFault = MapFault | 'interrupted' | 'noAudio' | 'blurredTimer';

export interface ClockStart {
    sound: ClickSound;
    sampleRate: number;
    /** The times that taps are measured against, whether or not they sound. In time order. */
    scoredTimesMs: readonly TrackTime[];
    /** When the last tap can have arrived. */
    endMs: TrackTime;
    /** Time has held up until `endMs`. The clock has stopped. */
    onEnd: () => void;
    /** Time can no longer be trusted. The clock has stopped. */
    onFault: (fault: ClockFault) => void;
}

/** The audio clock of one playback. Times are in ms from the start of its sound. */
export interface Clock {
    /** Takes the audio session. Call it first: iOS knows its output only from then on. */
    open: (onOpen: () => void, onRefused: () => void) => void;
    /** Call before `start`. */
    scheduleClick: (timeMs: TrackTime, accent: Accent) => void;
    start: (options: ClockStart) => void;
    /** Silences it for good, and calls nothing back. */
    stop: () => void;
    /** Null until the sound has begun. */
    now: () => TrackTime | null;
    /** The clock's best estimate so far of its time at an input event. It still answers once stopped. */
    timeOfEvent: (stampMs: EventTime) => TrackTime | null;
    /** The output delay that `now()` does not include yet. */
    outputLatencyMs: () => number;
    /** Once it has ended, the typical error of `timeOfEvent`. Null where it cannot tell. */
    errorMs: () => number | null;
}
