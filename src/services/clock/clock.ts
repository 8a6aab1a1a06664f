import type { Accent, ClickSound } from '@/core/audio/clickSounds';
import type { MapFault } from '@/core/audio/timeMap';

export type ClockFault = MapFault | 'interrupted' | 'noAudio';

export interface ClockStart {
    sound: ClickSound;
    sampleRate: number;
    /** When the last tap can have arrived. */
    endMs: number;
    /** Time has held up until `endMs`. The clock has stopped. */
    onEnd: () => void;
    /** Time can no longer be trusted. The clock has stopped. */
    onFault: (fault: ClockFault) => void;
}

/** The audio clock of one playback. Times are in ms from the start of its sound. */
export interface Clock {
    /** Call before `start`, in time order. */
    scheduleClick: (timeMs: number, accent: Accent) => void;
    start: (options: ClockStart) => void;
    /** Silences it for good, and calls nothing back. */
    stop: () => void;
    /** Null until the sound has begun. */
    now: () => number | null;
    /** The clock's time at an input event's time stamp, which is on the base of `performance.now()`. */
    timeOfEvent: (stampMs: number) => number | null;
    /** The output delay that `now()` does not include yet. */
    outputLatencyMs: () => number;
}
