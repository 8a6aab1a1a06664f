const INPUT_FAULTS = [
    'insecure',
    'notLoaded',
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
