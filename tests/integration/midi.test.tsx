import { act } from '@testing-library/react-native';

import { isShown, openApp, press, text, touch, wait } from '../helpers/app';
import { createFakeMidi } from '../helpers/fakeMidi';

const KIT = 'TD-17';
const SNARE = [0x99, 38, 90];
const SHORT = { bars: 4, bpm: 240, input: 'midi' };

const openWith = async (midi, preferences = SHORT) =>
    openApp({ midi: midi.source, preferences, purchase: 'lifetime' });

it('is offered only where there is Web MIDI', async () => {
    await openApp({ preferences: SHORT });
    expect(text('input-picker')).toContain('Input: Touch');
    await press('input-picker');
    expect([isShown('input-microphone'), isShown('input-midi')]).toEqual([true, false]);
});

it('is asked for when chosen, picks up a device plugged in later, and marks each hit', async () => {
    const midi = createFakeMidi('Midi Through Port-0');
    const app = await openWith(midi, {});
    await press('input-picker');
    expect(midi.requests).toBe(0);
    await press('input-midi');
    expect(text('input-advice')).toBe('No MIDI device was found. Plug one in.');

    act(() => midi.plugIn(KIT));
    expect(text('input-devices')).toBe(KIT);
    const chord = [60, 64, 67].map((note) => [0x90, note, 80]);
    const others = [[0xf8], [0xfe], [0xb0, 64, 127], [0x80, 60, 64], [0x90, 60, 0], [0xa9, 38, 9]];
    for (const messages of [[SNARE], chord, ...others.map((message) => [message])]) {
        act(() => messages.forEach((message) => midi.send(KIT, message)));
        await wait(50);
    }
    expect(text('input-hits')).toBe('Heard: 2');

    await press('go-back');
    expect(midi.isOpen()).toBe(false);
    await app.restart();
    expect(text('input-picker')).toContain('Input: MIDI');
    expect(midi.requests).toBe(1);
});

it('scores messages that come 35 ms late at their stamps, a flam as one, and no touch', async () => {
    const midi = createFakeMidi(KIT, 'Keys');
    const app = await openWith(midi);
    await press('start-run');
    expect(text('pad-detail')).toBe('TD-17, Keys');
    for (const [beat, beatMs] of app.beatsMs().entries()) {
        await app.reach(beatMs - 7 + 35);
        act(() => {
            midi.send(
                beat % 2 ? KIT : 'Keys',
                [0x90 + beat, 38, 1],
                app.clock().stampOf(beatMs - 7),
            );
            midi.send(KIT, SNARE, app.clock().stampOf(beatMs + 18));
        });
        expect(text('tap-feedback')).toBe('PERFECT −7 ms');
        await app.reach(beatMs + 120);
        touch({ timestamp: performance.now() });
    }
    await app.reach(app.clock().options.endMs + 1);
    expect(['accuracy', 'drift', 'input'].map((part) => text(`result-${part}`))).toEqual([
        '100%',
        '−7 ms',
        'MIDI',
    ]);
    expect(midi.isOpen()).toBe(false);
    await app.restart();
    await press('open-stats');
    expect(text('history-item')).toContain('240 BPM · 4 bars · MIDI');
});

it('names each failure, saves nothing, and offers Touch', async () => {
    const midi = createFakeMidi('Midi Through Port-0');
    midi.isAllowed = false;
    const app = await openWith(midi);
    await press('start-run');
    expect(text('run-abandoned')).toMatch(/^MIDI is not allowed/);

    midi.isAllowed = true;
    await press('abandoned-retry');
    await wait(1);
    expect(text('run-abandoned')).toMatch(/^No MIDI device/);
    expect(app.clocks).toEqual([]);

    [KIT, 'Keys', 'Pedal'].forEach(midi.plugIn);
    await press('abandoned-retry');
    await app.reach(app.beatsMs()[0]);
    act(() => midi.send(KIT, SNARE));
    act(() => midi.unplug('Pedal'));
    expect(isShown('run-abandoned')).toBe(false);
    act(() => midi.unplug(KIT));
    expect(text('run-abandoned')).toMatch(/^The MIDI device was unplugged/);
    expect(app.clock().isPlaying).toBe(false);

    await press('use-touch');
    await app.tapAlong();
    expect([text('result-accuracy'), text('result-input')]).toEqual(['100%', 'Touch']);
    await press('result-home');
    expect(text('run-count-value')).toBe('1');
});

it('stops a routine whose instrument is unplugged in a break', async () => {
    const midi = createFakeMidi(KIT, 'Pedal');
    const app = await openWith(midi);
    await press('start-practice');
    await app.reach(app.beatsMs()[0]);
    act(() => midi.send(KIT, SNARE));
    await app.reach(app.clock().options.endMs + 1);
    act(() => midi.unplug(KIT));
    await wait(3100);
    expect([text('run-abandoned'), app.clocks.length]).toEqual([
        expect.stringMatching(/unplugged/),
        1,
    ]);
});
