import { AppState } from 'react-native';

import { shareInput, type Connect } from '../input/sharedInput';
import { createInputStatus, type TapSource } from '../input/tapSource';
import type { StopCause } from '../playback';
import type { OpenCapture } from './capture';
import { startListening, type Listening } from './listening';

/** A microphone opens with silence or a thump, and its first blocks come unevenly. */
const SETTLE_MS = 300;
const WATCH_EVERY_MS = 250;
/** Counted in ticks, not by the time, so that a busy app is not taken for a dead stream. */
const MOST_SILENT_TICKS = 10;
/** A browser reports an unplugged microphone as a change of output too. That waits for the truer cause. */
const OWN_FAULT_WITHIN_MS = 200;

/**
 * The microphone as a source of taps. It is open only while something listens, and never in the
 * background. Its sound goes to the detector and nowhere else.
 */
export const createMicrophone = (openCapture: OpenCapture): TapSource => {
    const status = createInputStatus();
    let listening: Listening | null = null;
    /** One opening at a time, or closing an abandoned one would undo the audio session of the next. */
    let lastOpening: Promise<void> = Promise.resolve();

    const open = async (...[everyone, closing]: Parameters<Connect>): Promise<void> => {
        const { onReady, onFault } = everyone;
        let start: ((sampleRate: number) => Listening) | null = null;
        let settledMs = 0;
        let silentTicks = 0;

        const onSound = (samples: Float32Array, sampleRate: number): void => {
            silentTicks = 0;
            if (closing.aborted) return;
            if (listening) return listening.push(samples, sampleRate);
            settledMs += (samples.length * 1000) / sampleRate;
            if (!start || settledMs <= SETTLE_MS) return;
            listening = start(sampleRate);
            listening.push(samples, sampleRate);
            onReady();
        };
        if (closing.aborted) return;
        const capture = await openCapture({ onSound, onFault });
        if (typeof capture === 'string') return onFault(capture);
        if (closing.aborted) return capture.close();

        // Only from now on, since Android counts its permission prompt as the background.
        const leaveIfHidden = (): void => {
            if (AppState.currentState === 'background') onFault('background');
        };
        const appState = AppState.addEventListener('change', leaveIfHidden);
        // iOS stops the stream without a word when the session's rate changes.
        const watch = setInterval(() => {
            leaveIfHidden();
            if (++silentTicks > MOST_SILENT_TICKS) onFault(listening ? 'streamGap' : 'silence');
        }, WATCH_EVERY_MS);
        closing.addEventListener('abort', () => {
            listening = null;
            appState.remove();
            clearInterval(watch);
            capture.close();
        });

        const { name, isCallMode, delayDoubtMs } = capture;
        status.setState({ devices: name ? [name] : [], isCallMode });
        start = (sampleRate) => startListening({ ...everyone, sampleRate, delayDoubtMs, status });
    };

    return {
        input: 'microphone',
        status,
        start: shareInput(status, (everyone, closing) => {
            lastOpening = lastOpening.then(() => open(everyone, closing));
        }),
        accompany: ({ request, ...cue }) => {
            if (!listening) throw new Error('The microphone is not ready');
            let timer: ReturnType<typeof setTimeout> | undefined;
            const onAbandon = (cause: StopCause): void => {
                if (cause !== 'routeChanged') return request.onAbandon(cause);
                timer = setTimeout(() => request.onAbandon(cause), OWN_FAULT_WITHIN_MS);
            };
            const silence = listening.accompany({ ...cue, request: { ...request, onAbandon } });
            return () => {
                clearTimeout(timer);
                silence();
            };
        },
    };
};
