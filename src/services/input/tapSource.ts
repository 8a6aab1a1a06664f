import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Input } from '@/core/input/inputs';
import type { EventTime } from '@/core/utils/time';

import type { Playback, PlayRequest, StopCause } from '../playback';

export interface TapListener {
    /** The input is open. That may be at once, or after the player has been asked. */
    onReady?: () => void;
    /** Gets the moment of the tap, however late the news of it comes. */
    onTap?: (stampMs: EventTime) => void;
    /** How loud it is at a microphone, from 0 to 1. */
    onLevel?: (level: number) => void;
    /** The input has closed. It opens again for the next listener. */
    onFault?: (cause: StopCause) => void;
}

export interface InputStatus {
    /** `heard` and `unheard` are what the sound check made of the click. */
    phase: 'closed' | 'opening' | 'open' | 'checking' | 'checkingAgain' | 'heard' | 'unheard';
    /** The names of the instruments, or of the microphone. */
    devices: readonly string[];
    /** Whether opening the microphone has made a headset play as in a call, with another delay. */
    isCallMode: boolean;
}

export const CLOSED: InputStatus = { phase: 'closed', devices: [], isCallMode: false };

export const createInputStatus = (): StoreApi<InputStatus> => createStore(() => CLOSED);

/** A playback, with what only a microphone knows of it. */
export interface InputPlayback extends Playback {
    /** Whether `now` and `timeOfTap` go by the click in the microphone's own stream. */
    isClickHeard?: boolean;
    /** Where they do, any stamp's time by the clock alone. */
    timeOnClock?: Playback['timeOfTap'];
    /** How long the news of a tap takes when all is well. */
    tapLagMs?: number;
}

/** A sound that is to be tapped to. */
export interface Cue {
    request: PlayRequest;
    play: (request: PlayRequest) => Playback;
    /** The request has begun to play. */
    onPlaying: (playback: InputPlayback) => void;
}

export interface TapSource {
    readonly input: Input;
    readonly status: StoreApi<InputStatus>;
    /** Listens until the function that it returns is called. The input is open while anyone does. */
    start: (listener: TapListener) => () => void;
    /** Once it is ready, plays a cue as this input needs it played. Returns the way to silence it. */
    accompany: (cue: Cue) => () => void;
}

/** For an input that leaves the sound as it is. */
export const playAsItIs: TapSource['accompany'] = ({ request, play, onPlaying }) => {
    const playback = play(request);
    onPlaying(playback);
    return playback.stop;
};
