import type { StoreApi } from 'zustand/vanilla';

import type { InputStatus, TapSource } from '../input/tapSource';
import type { Capture } from './capture';
import { checkSound } from './checkSound';
import { createEar, type Ear, type EarOptions } from './ear';
import { playToEar } from './heardPlayback';

export type Listening = Pick<Ear, 'push'> & Pick<TapSource, 'accompany'>;

type StartListening = (
    options: EarOptions & Pick<Capture, 'delayDoubtMs'> & { status: StoreApi<InputStatus> },
) => Listening;

/** A stroke spoils a check. When this many are spoiled, it is the room and not the player. */
const MOST_CHECKS = 4;

/** The sound is checked before the first cue, and that holds for as long as the microphone stays open. */
export const startListening: StartListening = ({ status, delayDoubtMs, ...options }) => {
    const ear = createEar(options);
    let isClickHeard: boolean | null = null;

    const accompany: Listening['accompany'] = (cue) => {
        let silence: () => void;
        const playOrCheck = (checks: number): void => {
            if (isClickHeard !== null) {
                status.setState({ phase: isClickHeard ? 'heard' : 'unheard' });
                silence = playToEar(ear, cue, { isClickHeard, delayDoubtMs });
                return;
            }
            if (checks === MOST_CHECKS) return cue.request.onAbandon('tooNoisy');
            status.setState({ phase: checks === 0 ? 'checking' : 'checkingAgain' });
            silence = checkSound(ear, cue.play, (outcome) => {
                if (outcome === 'heard' || outcome === 'unheard')
                    isClickHeard = outcome === 'heard';
                else if (outcome !== 'spoiled') return cue.request.onAbandon(outcome);
                playOrCheck(checks + 1);
            });
        };
        playOrCheck(0);
        return () => silence();
    };
    return { push: ear.push, accompany };
};
