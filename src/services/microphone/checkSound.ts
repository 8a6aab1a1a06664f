import { SOUND_CHECK } from '@/core/hearing/soundCheck';
import type { CheckOutcome } from '@/core/hearing/types';

import type { Cue } from '../input/tapSource';
import type { StopCause } from '../playback';
import type { Ear } from './ear';

/** The outcome is due at the check's end, and a busy app gets this much longer to hear it. */
const PATIENCE_MS = 3000;

/** Plays the sound check once, and tells what came of it. Returns the way to silence it. */
export const checkSound = (
    ear: Ear,
    play: Cue['play'],
    onOutcome: (outcome: CheckOutcome | StopCause) => void,
): (() => void) => {
    let isOver = false;
    let stopWaiting: (() => void) | undefined = undefined;

    const finish = (outcome: CheckOutcome | StopCause): void => {
        if (isOver) return;
        stop();
        onOutcome(outcome);
    };
    const playback = play({
        clicks: SOUND_CHECK.clicks,
        endMs: SOUND_CHECK.endMs + PATIENCE_MS,
        sound: 'narrow',
        calibrationMs: 0,
        onEnd: () => finish('streamGap'),
        onAbandon: finish,
    });
    const stop = (): void => {
        isOver = true;
        stopWaiting?.();
        playback.stop();
    };
    stopWaiting = ear.whenSounding(playback, (zeroMs) => ear.hearing.check(zeroMs, finish));
    return stop;
};
