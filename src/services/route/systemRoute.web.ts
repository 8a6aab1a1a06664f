import type { RouteSource } from './routeSource';

export const createSystemRoute = (): RouteSource => ({
    read: () => null,
    // Read afresh each time: the rate follows the output device.
    sampleRate: () => {
        const context = new AudioContext();
        const { sampleRate } = context;
        void context.close();
        return sampleRate;
    },
    subscribe: (onHint) => {
        // Pages served over plain HTTP have no mediaDevices.
        const devices = navigator.mediaDevices as MediaDevices | undefined;
        devices?.addEventListener('devicechange', onHint);
        return () => devices?.removeEventListener('devicechange', onHint);
    },
});
