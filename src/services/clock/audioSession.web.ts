/** A page has no audio session to hold: the browser decides what else may sound. */
export const holdAudioSession = (): (() => void) => () => undefined;
