import type { InputFault } from '../input/inputFaults';
import { isCallRate, type CaptureListener, type Capture, type OpenCapture } from './capture';
import { readTrack } from './readTrack';

const PROCESSING = [
    'echoCancellation',
    'noiseSuppression',
    'autoGainControl',
    'voiceIsolation',
] as const;
const RAW = Object.fromEntries(PROCESSING.map((name) => [name, false]));

const FAULTS: Partial<Record<string, InputFault>> = {
    NotAllowedError: 'microphoneDenied',
    SecurityError: 'microphoneDenied',
    NotFoundError: 'microphoneMissing',
    OverconstrainedError: 'microphoneMissing',
};

/** A browser tells a headset only by its name. */
const HEADSET = /bluetooth|airpods|hands-?free|buds/i;
/** Chromium lists the chosen device again under these ids. */
const ALIASES = ['default', 'communications'];

/** Another microphone where the system's is a headset's, which would go into call mode. */
const insteadOfHeadset = async (): Promise<string | undefined> => {
    const devices = await navigator.mediaDevices.enumerateDevices();
    const microphones = devices.filter(({ kind }) => kind === 'audioinput');
    if (!HEADSET.test(microphones.at(0)?.label ?? '')) return undefined;
    return microphones.find(
        ({ label, deviceId }) => !HEADSET.test(label) && !ALIASES.includes(deviceId),
    )?.deviceId;
};

const openTrack = async (): Promise<MediaStreamTrack> => {
    const open = async (exact?: string): Promise<MediaStreamTrack> => {
        const audio = { ...RAW, channelCount: 1, ...(exact && { deviceId: { exact } }) };
        return (await navigator.mediaDevices.getUserMedia({ audio })).getAudioTracks()[0];
    };
    const track = await open(await insteadOfHeadset());
    // Devices have no names until permission has been given.
    const otherId = HEADSET.test(track.label) && (await insteadOfHeadset());
    if (!otherId) return track;
    track.stop();
    return open(otherId);
};

/** A track ends alike when its device is unplugged and when permission is withdrawn. */
const whyEnded = async (): Promise<InputFault> => {
    try {
        const { state } = await navigator.permissions.query({ name: 'microphone' });
        return state === 'granted' ? 'microphoneLost' : 'microphoneDenied';
    } catch {
        return 'microphoneLost';
    }
};

const capture = async (
    track: MediaStreamTrack,
    { onSound, onFault }: CaptureListener,
): Promise<Capture | InputFault> => {
    const settings: MediaTrackSettings & { voiceIsolation?: boolean } = track.getSettings();
    if (PROCESSING.some((name) => settings[name])) return 'processed';
    track.onended = () => void whyEnded().then(onFault);
    const { delayDoubtMs, stop } = await readTrack(track, onSound);
    return {
        name: track.label || null,
        isCallMode: HEADSET.test(track.label) || isCallRate(settings.sampleRate ?? Infinity),
        delayDoubtMs,
        close: () => {
            stop();
            track.stop();
        },
    };
};

export const createSystemCapture = (): OpenCapture => async (listener) => {
    if (!isSecureContext) return 'insecure';
    if (!('mediaDevices' in navigator)) return 'microphoneMissing';
    let track: MediaStreamTrack | undefined;
    let opened: Capture | InputFault;
    try {
        track = await openTrack();
        opened = await capture(track, listener);
    } catch (error) {
        // What is left is a device that the system or another app holds.
        opened = FAULTS[(error as Error).name] ?? 'silence';
    }
    if (typeof opened === 'string') track?.stop();
    return opened;
};
