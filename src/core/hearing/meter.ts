import { clamp } from '../utils/numbers';
import { amplitudeDb } from './recording';

const RANGE_DB = 60;
const FALL_MS = 1000;
/** A working microphone always hisses. This leaves time for one to wake. */
const SILENCE_MS = 1500;

/** From 0 to 1. */
export const onMeter = (peakDb: number): number => clamp(1 + peakDb / RANGE_DB, 0, 1);

export interface Meter {
    add: (peak: number, lengthMs: number) => void;
    level: () => number;
}

export const createMeter = (onSilence: () => void): Meter => {
    let level = 0;
    let silentMs = 0;
    return {
        add: (peak, lengthMs) => {
            level = Math.max(onMeter(amplitudeDb(peak)), level - lengthMs / FALL_MS);
            silentMs = peak > 0 ? 0 : silentMs + lengthMs;
            if (silentMs >= SILENCE_MS && silentMs - lengthMs < SILENCE_MS) onSilence();
        },
        level: () => level,
    };
};
