import type { OutputRoute } from '@/core/calibration/latency';

/** What the system tells of its sound output. */
export interface RouteSource {
    /** Null where the system cannot name its output, and the player picks it by hand. */
    read: () => OutputRoute | null;
    /** A track at any other rate is resampled, which adds a delay that nothing reports. */
    sampleRate: () => number;
    /** Calls back when the output may have changed. Returns the way to stop. */
    subscribe: (onHint: () => void) => () => void;
}
