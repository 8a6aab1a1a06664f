import { AudioModule, requestRecordingPermissionsAsync, type NativeAudioModule } from 'expo-audio';

import { holdAudioSession, setAudioMode } from '../clock/audioSession';
import type { RouteSource } from '../route/routeSource';
import {
    isCallRate,
    UNSTEADY_DELAY_DOUBT_MS,
    type Capture,
    type CaptureListener,
    type OpenCapture,
} from './capture';

/** Named apart, since on the web the same import is a module that has no stream. */
const native: NativeAudioModule = AudioModule;

const startStream = async (routes: RouteSource, { onSound }: CaptureListener): Promise<Capture> => {
    // At the output's rate, since iOS makes this the whole session's, and stops the stream if it changes.
    const stream = new native.AudioStream({
        sampleRate: routes.sampleRate(),
        channels: 1,
        encoding: 'float32',
    });
    // Giving the session back after a playback would stop the stream too.
    const letGo = holdAudioSession();
    const subscription = stream.addListener(
        'audioStreamBuffer',
        ({ data, sampleRate, channels }) => {
            const samples = new Float32Array(data);
            // Where iOS cannot convert, it sends the hardware's channels one after another.
            onSound(samples.subarray(0, samples.length / channels), sampleRate);
        },
    );
    const close = (): void => {
        subscription.remove();
        stream.stop();
        stream.release();
        // Should this fail, the next playback sets the mode.
        setAudioMode({ allowsRecording: false }).catch(() => undefined);
        letGo();
    };
    try {
        await stream.start();
        // Only now: on iOS starting the stream forces a session that records and cannot play.
        await setAudioMode({ allowsRecording: true });
    } catch (error) {
        close();
        throw error;
    }
    return {
        name: null,
        isCallMode: isCallRate(routes.sampleRate()),
        delayDoubtMs: UNSTEADY_DELAY_DOUBT_MS,
        close,
    };
};

/** expo-audio's stream, which Expo Go has too. Its own time stamps are wrong on iOS and late on Android. */
export const createSystemCapture =
    (routes: RouteSource): OpenCapture =>
    async (listener) => {
        try {
            const { granted } = await requestRecordingPermissionsAsync();
            return granted ? await startStream(routes, listener) : 'microphoneDenied';
        } catch {
            // A call or another app holds the microphone.
            return 'silence';
        }
    };
