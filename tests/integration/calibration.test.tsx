import { act, screen } from '@testing-library/react-native';

import { isShown, mainButton, openApp, press, text, texts, wait } from '../helpers/app';
import { EARBUDS, SPEAKER } from '../helpers/fakeRoutes';

const calibrate = async (app, lateMs) => {
    await press('current-output', 'calibration-start');
    await app.tapAlong(lateMs);
    const shown = text('calibration-offset');
    await press('calibration-save');
    if (isShown('calibration-question')) await press('prompt-confirm');
    if (isShown('calibration-done')) await press('calibration-done');
    return shown;
};

it('acceptance 11, calibration: taps 150 ms late save 150 ms, and the next run is near 0', async () => {
    const app = await openApp();
    await press('open-settings', 'open-calibration', 'calibration-start');
    const beatsMs = app.beatsMs();
    expect([app.clock().clicks.length, beatsMs[15] - beatsMs[0]]).toEqual([16, 9000]);
    await app.tapAlong(150);
    expect(text('calibration-offset')).toBe('150 ms');
    await press('calibration-save');
    await app.restart();
    expect(text('current-output')).toContain('Calibrated: 150 ms');
    await app.playRun(150);
    expect(['result-drift', 'result-accuracy', 'result-latency'].map(text)).toEqual([
        '0 ms',
        '100%',
        'Output delay taken off: 150 ms',
    ]);
});

it('recovers 0, 150, 300 and 400 ms in turn, and the same value twice', async () => {
    const app = await openApp();
    for (const lateMs of [0, 150, 300, 400, 400])
        expect(await calibrate(app, lateMs)).toBe(`${lateMs} ms`);
    await app.playRun(400);
    expect(text('result-count-perfect')).toBe('16');
});

it('counts the automatic latency once, and never adds the system’s own figure', async () => {
    const app = await openApp({
        outputLatencyMs: 40,
        route: { ...SPEAKER, reportedLatencyMs: 25 },
    });
    await press('current-output');
    expect(text('profile-item')).toContain('Not calibrated. The system reports 25 ms.');
    await press('go-back');
    await app.playRun(40);
    expect(text('result-drift')).toBe('0 ms');
    await press('result-home');

    expect(await calibrate(app, 190)).toBe('150 ms');
    await app.restart();
    await app.playRun(190);
    expect(['result-drift', 'result-latency'].map(text)).toEqual([
        '0 ms',
        'Output delay taken off: 190 ms',
    ]);
});

it('keeps a profile for each route, and removes one on request', async () => {
    const app = await openApp();
    await calibrate(app, 20);
    await app.switchRoute(EARBUDS);
    expect(text('current-output')).toMatch(/Buds.*Not calibrated/);
    await calibrate(app, 220);
    await app.switchRoute(SPEAKER);
    await app.playRun(20);
    expect(text('result-drift')).toBe('0 ms');

    await press('result-home', 'current-output');
    expect(texts('profile-item')).toEqual([
        expect.stringMatching(/^SpeakerCalibrated: 20 msJan 6, 2027/),
        expect.stringMatching(/^BudsCalibrated: 220 ms/),
    ]);
    await press('profile-remove', 'prompt-confirm');
    expect(texts('profile-item')).toEqual([expect.stringMatching(/^Speaker/)]);
});

it('saves to the route that was measured, even if the output changes before Save', async () => {
    const app = await openApp({ route: EARBUDS });
    await press('current-output', 'calibration-start');
    await app.tapAlong(200);
    await app.switchRoute(SPEAKER);
    await press('calibration-save', 'calibration-done');
    expect(text('current-output')).toMatch(/Speaker.*Not calibrated/);
});

it('remembers an output picked by hand where the system names none', async () => {
    const app = await openApp({ route: null });
    await press('current-output', 'output-wired', 'go-back');
    await calibrate(app, 30);
    await app.restart();
    expect(text('current-output')).toMatch(/Wired headphones.*Calibrated: 30 ms/);
});

it.each([
    [-40, '−40 ms', /ahead of the click.*0 ms will be saved/, 0],
    [430, '430 ms', /400 ms will be saved/, 400],
])('explains a median of %i ms', async (lateMs, shown, meaning, savedMs) => {
    const app = await openApp();
    await press('current-output', 'calibration-start');
    await app.tapAlong(lateMs);
    expect([text('calibration-offset'), text('calibration-meaning')]).toEqual([
        shown,
        expect.stringMatching(meaning),
    ]);
    await press('calibration-save');
    expect(text('current-output')).toContain(`Calibrated: ${savedMs} ms`);
});

it.each([
    [/^Too few/, (beat) => (beat > 10 ? 100 : null)],
    [/170 ms early or 430 ms late/, (beat) => (beat < 3 ? null : 430)],
    [/too uneven/, (beat) => (beat * 137) % 450],
])('refuses with %p and offers only Retry', async (message, offsets) => {
    const app = await openApp();
    await press('current-output', 'calibration-start');
    await app.tapAlong(offsets);
    expect(text('calibration-refused')).toMatch(message);
    expect(['calibration-save', 'calibration-retry'].map(isShown)).toEqual([false, true]);
});

it('says when a measurement is unsure, and by how much, and makes Retry the main button', async () => {
    const app = await openApp({ route: EARBUDS });
    await press('current-output', 'calibration-start');
    await app.tapAlong((beat) => 100 + [-45, 0, 45][beat % 3]);
    expect([text('calibration-unsure'), mainButton()]).toEqual([
        expect.stringContaining('±58 ms'),
        'calibration-retry',
    ]);
    await press('calibration-retry');
    await app.tapAlong((beat) => 100 + [-15, 0, 15][beat % 3]);
    expect([isShown('calibration-unsure'), mainButton()]).toEqual([false, 'calibration-save']);
});

it('suggests calibrating once on a new Bluetooth output, and plays on', async () => {
    const app = await openApp({ route: EARBUDS });
    await press('start-run');
    expect([isShown('calibration-suggestion'), app.clock().isPlaying]).toEqual([true, true]);
    await app.restart();
    await press('start-run');
    expect(isShown('calibration-suggestion')).toBe(false);
});

describe('interruptions', () => {
    const fault = (name) => (app) => act(() => app.clock().options.onFault(name));
    const unannouncedSwitch = (app) => {
        app.routes.current = EARBUDS;
        return wait(500);
    };
    const unplugging = (app) => {
        app.routes.current = EARBUDS;
        return fault('interrupted')(app);
    };
    const leavingFor = (state) => async (app) => {
        await app.setAppState(state);
        await app.setAppState('active');
    };

    it.each([
        ['a route change', (app) => app.switchRoute(EARBUDS), /output changed/],
        ['a switch that raises no event', unannouncedSwitch, /output changed/],
        ['a route change that pauses the player first', unplugging, /output changed/],
        ['a call or an alarm', fault('interrupted'), /A call, an alarm/],
        ['going to the background', leavingFor('background'), /background/],
        ['a system sheet over the app', leavingFor('inactive'), /background/],
        ['a stall', fault('stalled'), /stalled/],
        ['a jump', fault('jumped'), /skipped/],
        ['sound that never starts', fault('noAudio'), /did not start/],
    ])('%s abandons the run, names the cause, and Retry works', async (_, interrupt, message) => {
        const app = await openApp();
        await press('start-run');
        await app.tapBeat(0, 0);
        await interrupt(app);
        expect([text('run-abandoned'), app.clock().isPlaying]).toEqual([
            expect.stringMatching(message),
            false,
        ]);
        expect(isShown('abandoned-calibrate')).toBe(message.source === 'output changed');
        await wait(8000);
        expect(app.clock().isPlaying).toBe(false);

        await press('abandoned-retry');
        await app.tapAlong(null);
        await press('result-home');
        expect(text('run-count-value')).toBe('1');
    });

    it('ignores an event that leaves the output as it was', async () => {
        const app = await openApp();
        await press('start-run');
        await app.switchRoute(SPEAKER);
        expect(app.clock().isPlaying).toBe(true);
    });

    it('abandons a calibration, and any event counts where outputs have no names', async () => {
        const app = await openApp({ route: null });
        await press('current-output', 'calibration-start');
        await app.switchRoute(null);
        expect(text('run-abandoned')).toMatch(/output changed/);
        expect(screen.getByLabelText('Bluetooth')).toBeOnTheScreen();
        await press('calibration-retry');
        expect(app.clock().isPlaying).toBe(true);
    });
});
