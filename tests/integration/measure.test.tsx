import { act } from '@testing-library/react-native';

import { createInputStatus, playAsItIs } from '@/services/input/tapSource';

import {
    isShown,
    mainButton,
    openApp,
    press,
    text,
    texts,
    touch,
    until,
    wait,
} from '../helpers/app';
import { playing, tapToClicks } from '../helpers/calibrating';
import { EARBUDS, SPEAKER } from '../helpers/fakeRoutes';

/** The touch screen's own delay, which belongs to the result. */
const TOUCH_MS = 18;
const GAPS_MS = [430, 910, 620, 1130, 380, 770, 540, 860];

const openRoom = async (room, options) => {
    const app = await openApp(options);
    Object.assign(app.room, { inputDelayMs: 45, blockMs: 100, ...room });
    await press('current-output');
    return app;
};
const figure = (testID) => parseFloat(text(testID).replace('−', '-'));
const expectNear = (testID, ms) => expect(Math.abs(figure(testID) - ms)).toBeLessThanOrEqual(1);

const knockOnPad = async (app) => {
    app.room.strikeAt(performance.now() - TOUCH_MS + 20, 'stick', 0.1);
    await wait(20);
    touch({ timestamp: performance.now() });
};
/** Presses Measure, and knocks with no rhythm from 3 s after the first sound. Gives how long it took. */
const measure = async (app, { knock = knockOnPad, gapsMs = GAPS_MS, onKnocked } = {}) => {
    const pressedMs = performance.now();
    await press('calibration-measure');
    await wait(4100);
    for (const [index, gapMs] of gapsMs.entries()) {
        await knock(app, index);
        await wait(gapMs);
    }
    onKnocked?.();
    await until(() => !isShown('measure-prompt'));
    return performance.now() - pressedMs;
};
const driftOf = async (app, offsets) => {
    await app.playRun(offsets);
    const driftMs = figure('result-drift');
    expect(isShown('result-relative')).toBe(false);
    await press('result-home');
    return driftMs;
};

it('measures headphones in under 15 s, shows each knock, and an early or late player then reads true', async () => {
    const app = await openRoom({ delayMs: 212 }, { route: EARBUDS });
    expect([isShown('measure-earpiece'), app.room.openings]).toEqual([true, 0]);
    const tookMs = await measure(app, {
        onKnocked: () => expect(text('measure-knocks')).toBe('Knocks heard: 8'),
    });
    expect([tookMs < 15_000, app.room.listener]).toEqual([true, null]);
    expectNear('calibration-offset', 230);
    expect(text('calibration-doubt')).toBe('±1 ms');
    await press('calibration-save');

    for (const leanMs of [-35, 40])
        expect(Math.abs((await driftOf(app, playing(230, leanMs))) - leanMs)).toBeLessThanOrEqual(
            1,
        );

    await press('current-output');
    await tapToClicks(app, 200);
    await press('calibration-save');
    expect(text('calibration-question')).toMatch(/^Replace the measured delay\?/);
    await press('prompt-confirm', 'calibration-done');
    expect(text('current-output')).toContain('Calibrated: 200 ms');
});

it('tells drag from delay in the speaker step, and takes the drag out of the headphones too', async () => {
    const app = await openRoom({ delayMs: 0 }, { route: EARBUDS });
    await tapToClicks(app, 200 + 40);
    await press('calibration-save');
    await app.switchRoute(SPEAKER);
    await tapToClicks(app, TOUCH_MS + 40);
    await measure(app);
    await press('calibration-save');
    expectNear('calibration-part-delay', 200);
    await press('calibration-done');
    expect(Math.abs((await driftOf(app, TOUCH_MS + 40)) - 40)).toBeLessThanOrEqual(1);

    await app.switchRoute({ ...EARBUDS, id: 'bluetooth:Car' });
    await press('current-output');
    await tapToClicks(app, 300 + 40);
    expectNear('calibration-part-delay', 300);
});

it('keeps a measured speaker’s delay through the speaker step', async () => {
    const app = await openRoom({ delayMs: 30 });
    await measure(app);
    const speakerMs = figure('calibration-offset');
    await press('calibration-save');
    await app.switchRoute(EARBUDS);
    await press('current-output');
    await tapToClicks(app, 250 - 35);
    await press('calibration-save');
    await app.switchRoute(SPEAKER);
    await tapToClicks(app, speakerMs - 35);
    await press('calibration-save');
    expect(text('calibration-part-delay')).toBe('250 ms');
    await press('calibration-done');
    expect(text('current-output')).toContain(`Calibrated: ${speakerMs} ms`);
});

it('measures a MIDI pad, and leaves touch uncalibrated', async () => {
    const listeners = new Set();
    const midi = {
        input: 'midi',
        status: createInputStatus(),
        accompany: playAsItIs,
        start: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
    };
    const app = await openRoom({ delayMs: 60 }, { midi, preferences: { input: 'midi' } });
    await measure(app, {
        knock: () => {
            app.room.strikeAt(performance.now(), 'stick', 0.2);
            act(() => listeners.forEach(({ onTap }) => onTap?.(performance.now() + 4)));
        },
    });
    expectNear('calibration-offset', 64);
    await press('calibration-save', 'current-output');
    expect(texts('profile-item')).toEqual([
        expect.stringMatching(/^Speaker · MIDI.*Measured delay/),
    ]);
});

describe('a microphone player', () => {
    const preferences = { bars: 4, bpm: 240, input: 'microphone' };

    it('measures headphones from the clicks alone, in call mode too, and then reads true', async () => {
        const app = await openRoom(
            { delayMs: 190, isCallMode: true },
            { route: EARBUDS, preferences },
        );
        await measure(app, { gapsMs: [] });
        expectNear('calibration-offset', 190 + 45);
        await press('calibration-save');

        app.room.clickGain = 0;
        await press('start-run');
        await until(() => app.clock().isPlaying && app.beatsMs().length > 0);
        for (const beatMs of app.beatsMs())
            app.room.strikeAt(app.clock().stampOf(beatMs) + 190 - 35);
        await until(() => isShown('result-drift'));
        expectNear('result-drift', -35);
    });

    it('is told that a click which it hears needs no tapping along', async () => {
        await openRoom({}, { preferences });
        await press('calibration-start');
        await wait(4000);
        expect([text('calibration-refused'), mainButton()]).toEqual([
            expect.stringMatching(/need no calibration/),
            'calibration-done',
        ]);
    });
});

describe('saves nothing, says why and offers tapping along', () => {
    const NO_KNOCKS = { gapsMs: [] };
    const silently = () => touch({ timestamp: performance.now() });
    const outOfStep = (app, index) => {
        app.room.strikeAt(performance.now() + 31 * index, 'stick', 0.1);
        silently();
    };

    it.each([
        ['with no permission', { refusal: 'microphoneDenied' }, NO_KNOCKS, /not allowed/, 'start'],
        ['in call mode', { isCallMode: true }, NO_KNOCKS, /call mode/, 'start'],
        ['with no click heard', { clickGain: 0 }, NO_KNOCKS, /did not hear the click/, 'retry'],
        ['with too few knocks', {}, { gapsMs: [700, 900, 600, 800] }, /^Too few knocks/, 'retry'],
        ['with knocks that make no sound', {}, { knock: silently }, /Knock harder/, 'retry'],
        ['with knocks that disagree', {}, { knock: outOfStep }, /disagree/, 'retry'],
    ])('%s', async (_, room, how, reason, main) => {
        const app = await openRoom({ delayMs: 200, ...room }, { route: EARBUDS });
        await measure(app, how);
        expect([...texts('calibration-refused'), ...texts('run-abandoned')]).toEqual([
            expect.stringMatching(reason),
        ]);
        expect([mainButton(), isShown('calibration-save'), app.room.listener]).toEqual([
            `calibration-${main}`,
            false,
            null,
        ]);
        expect([...app.storage.values.keys()].filter((key) => key.includes('profile'))).toEqual([]);
        await tapToClicks(app, 180);
        expect(text('calibration-offset')).toBe('180 ms');
    });

    it('when opening the microphone gives the headset another route', async () => {
        const app = await openRoom({ delayMs: 120 }, { route: EARBUDS });
        await press('calibration-measure');
        await app.switchRoute({ ...EARBUDS, id: 'bluetooth:Buds in a call' });
        await wait(1000);
        expect(text('calibration-refused')).toMatch(/call mode/);
    });
});

it('closes the microphone and stops the clicks when the player goes back', async () => {
    const app = await openRoom({});
    await press('calibration-measure');
    await wait(3500);
    await press('go-back');
    await wait(500);
    expect([app.room.listener, app.clock().isPlaying]).toEqual([null, false]);
});
