import { eventNow, plausibleStamp } from '@/core/utils/time';

import { shareInput, type Connect } from './sharedInput';
import { createInputStatus, playAsItIs, type TapSource } from './tapSource';

const KIND_BITS = 0xf0;
const NOTE_ON = 0x90;

/** On any channel. Many instruments send a velocity of 0 for a note-off. */
const isNoteOn = ([status, , velocity]: Uint8Array): boolean =>
    (status & KIND_BITS) === NOTE_ON && velocity > 0;

/** Linux lists this loop-back whether or not anything is plugged in. It is heard, but is no device. */
const LOOP_BACK = /^Midi Through/;

/** Takes a tap from every note of every device, at the message's own time stamp. */
export const createMidiSource = (requestAccess: () => Promise<MIDIAccess>): TapSource => {
    const status = createInputStatus();
    let ports: MIDIInput[] = [];
    /** Those that have given a tap since the input was opened. */
    const playedIds = new Set<string>();

    const connect: Connect = ({ onReady, onTap, onFault }, closing) => {
        const listenTo = (next: MIDIInput[]): void => {
            for (const port of ports) if (!next.includes(port)) port.onmidimessage = null;
            ports = next;
            // Setting this handler is what opens a port.
            for (const port of ports)
                port.onmidimessage = ({ data, timeStamp }) => {
                    if (!data || !isNoteOn(data)) return;
                    playedIds.add(port.id);
                    onTap(plausibleStamp(timeStamp, eventNow()));
                };
        };
        const follow = (access: MIDIAccess): void => {
            if (closing.aborted) return;
            const findDevices = (): void => {
                const connected: MIDIInput[] = [];
                access.inputs.forEach((port) => port.state === 'connected' && connected.push(port));
                listenTo(connected);
                const names = ports.map(({ name }) => name ?? 'MIDI');
                status.setState({ devices: names.filter((name) => !LOOP_BACK.test(name)) });
            };
            access.onstatechange = findDevices;
            closing.addEventListener('abort', () => {
                access.onstatechange = null;
                listenTo([]);
                playedIds.clear();
            });
            findDevices();
            onReady();
        };
        requestAccess().then(follow, () => onFault('midiDenied'));
    };

    const faultNow = (): 'midiLost' | 'midiMissing' | null => {
        if ([...playedIds].some((playedId) => !ports.some(({ id }) => id === playedId)))
            return 'midiLost';
        return status.getState().devices.length === 0 ? 'midiMissing' : null;
    };

    return {
        input: 'midi',
        status,
        start: shareInput(status, connect),
        // Trying the input can wait for a device to be plugged in, but a run cannot.
        accompany: (cue) => {
            const { onAbandon } = cue.request;
            const fault = faultNow();
            if (fault) {
                const timer = setTimeout(() => onAbandon(fault));
                return () => clearTimeout(timer);
            }
            const silence = playAsItIs(cue);
            const stopWatching = status.subscribe(({ phase }) => {
                if (phase === 'open' && faultNow()) onAbandon('midiLost');
            });
            return () => {
                stopWatching();
                silence();
            };
        },
    };
};

/** Null where there is no Web MIDI: on phones, in Safari, and on a page that is not secure. */
export const createSystemMidi = (): TapSource | null =>
    'requestMIDIAccess' in navigator ? createMidiSource(() => navigator.requestMIDIAccess()) : null;
