/** Where taps come from. Keys and the mouse count as touch. */
export const INPUTS = ['touch', 'microphone', 'midi'] as const;
export type Input = (typeof INPUTS)[number];
