import type { Input } from '@/core/input/inputs';
import type { EventTime } from '@/core/utils/time';

export type InputFault = 'inputLost';

export interface TapListener {
    /** Gets the moment of the tap, however late the news of it comes. */
    onTap: (stampMs: EventTime) => void;
    /** Taps can no longer be heard, or no longer timed. */
    onFault: (fault: InputFault) => void;
}

export interface TapSource {
    readonly input: Input;
    /** Gives taps until the function that it returns is called. */
    start: (listener: TapListener) => () => void;
}
