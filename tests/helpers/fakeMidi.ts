import { createMidiSource } from '@/services/input/midiSource';

/** Web MIDI as a browser gives it, with the app's own source on top. */
export const createFakeMidi = (...names) => {
    const access = { inputs: new Map(), onstatechange: null };
    const setState = (name, state) => {
        const port = access.inputs.get(name) ?? { id: name, name, onmidimessage: null };
        access.inputs.set(name, Object.assign(port, { state }));
        access.onstatechange?.({ port });
    };
    const midi = {
        isAllowed: true,
        requests: 0,
        source: createMidiSource(async () => {
            midi.requests++;
            if (!midi.isAllowed) throw new Error('NotAllowedError');
            return access;
        }),
        plugIn: (name) => setState(name, 'connected'),
        unplug: (name) => setState(name, 'disconnected'),
        isOpen: () => [...access.inputs.values()].some((port) => port.onmidimessage),
        send: (name, bytes, timeStamp = performance.now()) =>
            access.inputs.get(name).onmidimessage?.({ data: Uint8Array.from(bytes), timeStamp }),
    };
    names.forEach(midi.plugIn);
    return midi;
};
