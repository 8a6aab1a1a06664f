import type { InputFault } from '../input/inputFaults';

export interface CaptureListener {
    /** The next mono samples, from −1 to 1. They are not to be kept. */
    onSound: (samples: Float32Array, sampleRate: number) => void;
    onFault: (fault: InputFault) => void;
}

/** The platform's open microphone, with nothing done to its sound. */
export interface Capture {
    /** Null where the system does not name it. */
    name: string | null;
    isCallMode: boolean;
    /** How far its own delay may differ from one opening to the next. */
    delayDoubtMs: number;
    close: () => void;
}

/** Asks for permission where it is needed. Gives the fault in place of a capture, and never rejects. */
export type OpenCapture = (listener: CaptureListener) => Promise<Capture | InputFault>;

/** Headsets in call mode run at 8, 16 or 24 kHz. */
export const isCallRate = (sampleRate: number): boolean => sampleRate <= 24_000;

/** An AudioWorklet's delay was 19 to 36 ms in ten openings. A phone's is taken to be no surer. */
export const UNSTEADY_DELAY_DOUBT_MS = 9;
