import { act, screen } from '@testing-library/react-native';

import { isShown, openApp, press, text, texts, touch, type, until, wait } from '../helpers/app';
import { EARBUDS } from '../helpers/fakeRoutes';

const SHORT = { bars: 4, bpm: 240, input: 'microphone' };

const openRoom = async (room, options) => {
    const app = await openApp({ preferences: SHORT, ...options });
    Object.assign(app.room, room);
    return app;
};
const untilTrack = (app) => until(() => app.clock()?.isPlaying && app.beatsMs().length > 0);
const checksOf = (app) => app.clocks.filter(({ options }) => options.scoredTimesMs.length === 0);
/** Strikes that far from each beat as it is heard. */
const strikeAlong = (app, offsetMs, beatsMs = app.beatsMs()) =>
    beatsMs.forEach((beatMs) =>
        app.room.strikeAt(app.clock().stampOf(beatMs) + app.room.delayMs + offsetMs),
    );
const figure = (testID) => parseFloat(text(testID).replace('−', '-'));
const expectNear = (testID, ms) => expect(Math.abs(figure(testID) - ms)).toBeLessThanOrEqual(1);

it('opens when it is chosen, marks each stroke, and closes with the sheet or the app', async () => {
    const app = await openApp();
    const { room } = app;
    await press('input-picker');
    expect(text('input-microphone')).toContain('never stored or sent');
    expect(room.openings).toBe(0);

    await press('input-microphone');
    [600, 900, 1200].forEach((ms) => room.strikeAt(performance.now() + ms, 'stick', 0.05));
    await wait(1500);
    expect([isShown('level-meter'), text('input-hits')]).toEqual([true, 'Heard: 3']);

    await app.setAppState('background');
    expect(room.listener).toBeNull();
    await app.setAppState('active');
    await press('input-retry');
    expect(room.listener).not.toBeNull();
    await press('go-back');
    expect(room.listener).toBeNull();

    await app.restart();
    expect(text('input-picker')).toContain('Input: Microphone');
    expect(room.openings).toBe(2);
});

it('says in the sheet that permission was refused, and offers Touch', async () => {
    await openRoom({ refusal: 'microphoneDenied' });
    await press('input-picker');
    expect(text('input-fault')).toMatch(/^The microphone is not allowed/);
    await press('use-touch', 'go-back');
    expect(text('input-picker')).toContain('Input: Touch');
});

it('times strokes against the click as heard, through 200 ms that nothing reports', async () => {
    const app = await openRoom({ delayMs: 200, inputDelayMs: 30 }, { route: EARBUDS });
    await press('start-run');
    await wait(500);
    expect([text('pad-status'), isShown('count-in')]).toEqual(['Checking the sound', false]);
    await untilTrack(app);
    expect([text('pad-status'), isShown('calibration-suggestion')]).toEqual(['Listening', false]);

    strikeAlong(app, -9);
    // By the clock the second bar has begun, but not as it is heard.
    await app.reach(app.beatsMs()[4] + 150);
    expect(isShown('tap-pad') && text('tap-surface')).toContain('Bar 1 of 4');
    touch({ timestamp: performance.now() });
    await until(() => isShown('result-accuracy'));

    expect([text('result-accuracy'), text('result-input')]).toEqual(['100%', 'Microphone']);
    expectNear('result-drift', -9);
    expect(app.room.listener).toBeNull();
});

it('never blames a delay for a player who is heard to be far late', async () => {
    const app = await openRoom({}, { preferences: { ...SHORT, bpm: 140 } });
    await press('start-run');
    await untilTrack(app);
    strikeAlong(app, 140);
    await app.reach(app.beatsMs().at(-1));
    expect(isShown('delay-notice')).toBe(false);
    await until(() => isShown('result-accuracy'));
    expect(['advice-dragging', 'advice-delay', 'result-calibrate'].map(isShown)).toEqual([
        true,
        false,
        false,
    ]);
});

it('gives a silent player nothing for the app’s own click', async () => {
    await openRoom({});
    await press('start-run');
    await until(() => isShown('result-accuracy'));
    expect(text('result-accuracy')).toBe('0%');
    expect([figure('result-count-miss'), figure('result-count-stray')]).toEqual([16, 0]);
});

it('takes strokes as stamped taps on headphones, and calibrates for them', async () => {
    const app = await openRoom({ clickGain: 0, delayMs: 130, inputDelayMs: 20 });
    await press('current-output', 'calibration-start');
    await untilTrack(app);
    strikeAlong(app, 0);
    await until(() => isShown('calibration-offset'));
    expectNear('calibration-offset', 150);
    await press('calibration-save');

    await app.restart();
    await press('start-run');
    await untilTrack(app);
    expect(text('pad-detail')).toMatch(/your calibration applies/);
    strikeAlong(app, 12);
    await until(() => isShown('result-accuracy'));
    expectNear('result-drift', 12);
});

it('checks again after a stroke, and shows no miss while a stroke is on its way', async () => {
    const app = await openRoom({ blockMs: 100 }, { preferences: { ...SHORT, bpm: 190 } });
    await press('start-run');
    await until(() => app.clock());
    app.room.strikeAt(app.clock().stampOf(app.clock().clicks[1].timeMs + 170));
    await until(() => app.clocks.length === 2);
    expect(text('pad-detail')).toMatch(/^Something made a sound/);
    await untilTrack(app);
    expect(checksOf(app)).toHaveLength(2);

    strikeAlong(app, 55);
    await app.reach(app.beatsMs()[0]);
    while (app.clock().now() < app.beatsMs()[8]) {
        await wait(30);
        expect(text('tap-feedback')).not.toMatch(/miss/i);
    }
    expect(text('tap-feedback')).toMatch(/^GOOD \+5[456] ms/);
});

it('plays a routine to its end with one sound check, and no touch', async () => {
    const app = await openRoom({ delayMs: 120, blockMs: 50 }, { purchase: 'lifetime' });
    const steps = [230, 240];
    await press('open-routines', 'routine-new', 'ladder-open');
    Object.entries({ start: '230', end: '240', step: '10', bars: '1' }).forEach(([field, value]) =>
        type(`ladder-${field}`, value),
    );
    type('routine-name', 'Sprint');
    await press('ladder-apply', 'routine-save');
    await press(screen.getByText('Sprint'));
    for (let step = 0; step < steps.length; step++) {
        await untilTrack(app);
        strikeAlong(app, 4);
        await app.reach(app.clock().options.endMs + 100);
    }
    expect(texts('summary-step')).toEqual(steps.map(() => expect.stringContaining('100%')));
    expect([app.room.openings, checksOf(app).length, app.room.listener]).toEqual([1, 1, null]);
});

it('follows Learn to a new tempo with no second check', async () => {
    const app = await openRoom({ delayMs: 200 }, { preferences: { ...SHORT, bpm: 150 } });
    await press('open-learn');
    await untilTrack(app);
    await app.reach(app.beatsMs()[2]);
    await press('tempo-up');
    await wait(1000);
    const beatsMs = app
        .beatsMs()
        .filter((beatMs) => beatMs > 4000)
        .slice(0, 2);
    strikeAlong(app, -24, beatsMs);
    await app.reach(beatsMs[1] + 300);
    expect(text('tap-feedback')).toMatch(/^GREAT −2[345] ms/);
    expect([app.room.openings, checksOf(app).length]).toEqual([1, 1]);
});

it('names each failure with its cure, saves nothing, and offers Touch', async () => {
    const app = await openRoom({ refusal: 'microphoneMissing' });
    const { room } = app;
    const sound = { ...room, refusal: null, listener: null };
    await press('start-run');
    expect(text('run-abandoned')).toBe('No microphone was found. Connect one.');

    const afterRetry = async (before, during) => {
        Object.assign(room, sound, before);
        await press('abandoned-retry');
        if (during) {
            await untilTrack(app);
            await app.reach(app.beatsMs()[during.beat ?? 1]);
            await during.happen();
        }
        await until(() => isShown('run-abandoned'));
        expect([room.listener, app.clock().isPlaying, isShown('use-touch')]).toEqual([
            null,
            false,
            true,
        ]);
        return text('run-abandoned');
    };
    const drop = async () => {
        room.isDropping = true;
        await wait(100);
        room.isDropping = false;
    };
    const unplug = async () => {
        await app.switchRoute(EARBUDS);
        act(() => room.listener.onFault('microphoneLost'));
    };
    const headphones = { clickGain: 0 };
    expect(await afterRetry({ noise: 0, clickGain: 0 })).toMatch(/only silence/);
    expect(await afterRetry({ isDropping: true })).toMatch(/only silence/);
    expect(await afterRetry({ noise: 0.5 })).toMatch(/room is too loud/);
    expect(await afterRetry({ clickGain: 30 })).toMatch(/click drowns/);
    expect(await afterRetry({}, { happen: unplug })).toMatch(/was disconnected/);
    expect(await afterRetry({}, { happen: () => (room.clickGain = 0) })).toMatch(/lost the click/);
    expect(await afterRetry({}, { happen: drop })).toMatch(/broke off/);
    expect(await afterRetry({}, { happen: drop, beat: 14 })).toMatch(/broke off/);
    expect(await afterRetry(headphones, { happen: drop, beat: 14 })).toMatch(/broke off/);
    expect(await afterRetry(headphones, { happen: () => (room.isDropping = true) })).toMatch(
        /broke off/,
    );

    await press('use-touch');
    await app.tapAlong();
    await press('result-home');
    expect(text('run-count-value')).toBe('1');
});
