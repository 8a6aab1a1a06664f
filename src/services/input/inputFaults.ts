import type { Input } from '@/core/input/inputs';

const INPUT_FAULTS = [
    'insecure',
    'microphoneDenied',
    'microphoneMissing',
    'microphoneLost',
    'silence',
    'streamGap',
    'tooNoisy',
    'clickTooLoud',
    'clickLost',
    'processed',
    'midiDenied',
    'midiMissing',
    'midiLost',
] as const;

/** Why taps can no longer be heard, or no longer timed. Touch has none of them. */
export type InputFault = (typeof INPUT_FAULTS)[number];

export const isInputFault = (cause: string): cause is InputFault =>
    INPUT_FAULTS.some((fault) => fault === cause);

export const inputOfFault = (cause: string): Input | null => {
    if (!isInputFault(cause)) return null;
    return cause.startsWith('midi') ? 'midi' : 'microphone';
};
