import { requireOptionalNativeModule } from 'expo';

import type { OutputRoute, RouteKind } from '@/core/calibration/latency';

import type { RouteSource } from './routeSource';

export interface NativeOutput {
    /** An `AVAudioSession.Port` on iOS, an `AudioDeviceInfo` type on Android. */
    type: string;
    name: string;
    uid?: string;
    latencyMs?: number;
}

interface AudioRouteModule {
    getOutputs: () => NativeOutput[];
    getSampleRate: () => number;
    addListener: (event: 'onRouteChange', listener: () => void) => { remove: () => void };
}

/** In the order in which Android prefers them, which older versions leave to the app to apply. */
const KNOWN_TYPES: [RouteKind, string[]][] = [
    // Android: A2DP, hearing aid, LE headset, LE speaker, LE broadcast, SCO.
    [
        'bluetooth',
        ['BluetoothA2DPOutput', 'BluetoothLE', 'BluetoothHFP', '8', '23', '26', '27', '30', '7'],
    ],
    // Android: headset, headphones, analogue line, USB device, USB headset.
    ['wired', ['Headphones', 'LineOut', 'USBAudio', '3', '4', '5', '11', '22']],
    ['speaker', ['Speaker', '2']],
];
/** Android's Bluetooth SCO. */
const CALLS_ONLY = '7';
const USUAL_SAMPLE_RATE = 48_000;

const describe = ({ name, uid, latencyMs }: NativeOutput, kind: RouteKind): OutputRoute => ({
    // Android's own id changes with each connection.
    id: uid ?? `${kind}:${name}`,
    kind,
    // Android names its speaker and its jack after the phone's model.
    label: kind === 'bluetooth' || kind === 'other' ? name : '',
    reportedLatencyMs: latencyMs ?? null,
});

export const chooseRoute = (listed: NativeOutput[]): OutputRoute | null => {
    // Android 12 and older list every device. One that only takes calls, such as a watch, plays no media.
    const outputs = listed.length > 1 ? listed.filter(({ type }) => type !== CALLS_ONLY) : listed;
    for (const [kind, types] of KNOWN_TYPES) {
        const output = outputs.find(({ type }) => types.includes(type));
        if (output) return describe(output, kind);
    }
    return outputs.length > 0 ? describe(outputs[0], 'other') : null;
};

/** Expo Go lacks the module in modules/audio-route. */
export const createSystemRoute = (): RouteSource => {
    const native = requireOptionalNativeModule<AudioRouteModule>('AudioRoute');
    return {
        read: () => chooseRoute(native?.getOutputs() ?? []),
        sampleRate: () => Math.round(native?.getSampleRate() ?? 0) || USUAL_SAMPLE_RATE,
        subscribe: (onHint) => {
            const subscription = native?.addListener('onRouteChange', onHint);
            return () => subscription?.remove();
        },
    };
};
