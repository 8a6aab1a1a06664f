import { setAudioModeAsync, setIsAudioActiveAsync, type AudioMode } from 'expo-audio';
import { Platform } from 'react-native';

import { renderTrack } from '@/core/audio/clickTrack';

import { startAudio, type StartedAudio } from './startAudio';
import { storeTrack } from './trackFile';

/** iOS refuses while the output winds down, and other apps' music should not blip between previews. */
const GIVE_BACK_AFTER_MS = 500;

let holds = 0;
let isModeSet = false;
let isActive = false;
let giveBackTimer: ReturnType<typeof setTimeout> | undefined;
let silence: StartedAudio | undefined;

const giveBack = (): void => {
    isActive = false;
    silence?.release();
    silence = undefined;
    // It fails only where the system has taken the session already, as in a call.
    setIsAudioActiveAsync(false).catch(() => undefined);
};

/**
 * Keeps other apps' sound paused between playbacks, until the function that it returns is called. It
 * takes nothing by itself: the first playback does that.
 */
export const holdAudioSession = (): (() => void) => {
    let isHeld = true;
    holds++;
    clearTimeout(giveBackTimer);
    return () => {
        if (!isHeld) return;
        isHeld = false;
        if (--holds === 0 && isActive) giveBackTimer = setTimeout(giveBack, GIVE_BACK_AFTER_MS);
    };
};

/** On Android expo-audio gives up the audio focus whenever it is playing nothing. */
const loopSilence = (): void => {
    // Another app's music may have paused it.
    if (silence) return silence.audio.play();
    const pieces = renderTrack({ clicks: [], lengthMs: 1000, sound: 'wood', sampleRate: 8000 });
    silence = startAudio(storeTrack(pieces, 'silence'), { loop: true });
};

/** Once before the first playback, and again as the microphone opens and closes. */
export const setAudioMode = async (
    recording?: Pick<AudioMode, 'allowsRecording'>,
): Promise<void> => {
    isModeSet = false;
    // Without doNotMix, Android takes no audio focus and a phone call raises nothing.
    await setAudioModeAsync({
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
        shouldPlayInBackground: false,
        ...recording,
    });
    isModeSet = true;
};

/** Takes the audio session for one playback, and gives the way to let go of it. */
export const takeAudioSession = async (): Promise<() => void> => {
    const letGo = holdAudioSession();
    try {
        if (!isModeSet) await setAudioMode();
        // Each time, since a call takes the session away. While it is off, play() does nothing.
        await setIsAudioActiveAsync(true);
        isActive = true;
        if (Platform.OS === 'android' && holds > 1) loopSilence();
    } catch (error) {
        letGo();
        throw error;
    }
    return letGo;
};
