import { screen } from '@testing-library/react-native';

import { isShown, mainButton, openApp, press, text, view } from '../helpers/app';
import { EARBUDS, SPEAKER } from '../helpers/fakeRoutes';
import { createFaultyStore } from '../helpers/faultyStore';

const HABIT_MS = -35;
const DELAY_MS = 250;
const parts = () => ['measured', 'habit', 'delay'].map((part) => text(`calibration-part-${part}`));

const measure = async (app, offsetMs) => {
    await press('calibration-start');
    await app.tapAlong(offsetMs);
};

const driftOn = async (app, route, offsetMs) => {
    await app.restart();
    await app.switchRoute(route);
    await app.playRun(offsetMs);
    return text('result-drift');
};

const expectOneScoreOnBoth = async (app) => {
    expect([
        await driftOn(app, SPEAKER, HABIT_MS),
        await driftOn(app, EARBUDS, DELAY_MS + HABIT_MS),
    ]).toEqual(['−35 ms', '−35 ms']);
    expect(isShown('result-relative')).toBe(false);
};

it('adds the habit back when the speaker was measured first', async () => {
    const app = await openApp();
    await press('current-output');
    await measure(app, HABIT_MS);
    await press('calibration-save');
    await app.switchRoute(EARBUDS);
    await press('current-output');
    await measure(app, DELAY_MS + HABIT_MS);
    expect(parts()).toEqual(['+215 ms', '35 ms', '250 ms']);
    await press('calibration-save');
    expect(text('current-output')).toMatch(/Buds.*Calibrated: 250 ms · today/);
    await expectOneScoreOnBoth(app);
});

it('leads on to the speaker, waits for it, and leads back', async () => {
    const app = await openApp({ route: EARBUDS });
    await press('current-output');
    await measure(app, DELAY_MS + HABIT_MS);
    expect(parts()).toEqual(['+215 ms', '–', '215 ms']);
    await press('calibration-save');
    expect(view('calibration-start')).toBeDisabled();
    await app.switchRoute(SPEAKER);
    await measure(app, HABIT_MS);
    await press('calibration-save');
    expect(parts()).toEqual(['+215 ms', '35 ms', '250 ms']);
    expect(screen.getByText('Switch the sound back to Buds.')).toBeOnTheScreen();
    await expectOneScoreOnBoth(app);
});

it('does not call a run centred while the speaker step has been skipped', async () => {
    const app = await openApp({ route: EARBUDS });
    await press('current-output');
    await measure(app, 215);
    await press('calibration-save', 'calibration-done');
    await app.playRun(215);
    expect(text('result-tendency')).toMatch(/0 msAs calibrated.*against this output’s calibration/);
    expect(text('result-tendency')).not.toMatch(/Centred/);
});

it('keeps a calibration of format 1 as it is when the speaker is measured, and shows its age', async () => {
    const data = {
        routeId: EARBUDS.id,
        kind: 'bluetooth',
        label: 'Buds',
        offsetMs: 181,
        measuredAt: new Date(2027, 0, 3, 20).toISOString(),
        source: 'calibration',
    };
    const app = await openApp({
        storage: createFaultyStore(
            new Map([[`rt:profile:${EARBUDS.id}`, JSON.stringify({ v: 1, data })]]),
        ),
    });
    await press('current-output');
    await measure(app, HABIT_MS);
    await press('calibration-save');
    await app.switchRoute(EARBUDS);
    expect(text('current-output')).toContain('Calibrated: 181 ms · 3 days ago');
});

it('asks whether a slow speaker is Bluetooth, and saves to the output that is then picked', async () => {
    const app = await openApp({ route: null });
    await press('current-output');
    await measure(app, 193);
    expect([isShown('calibration-is-bluetooth'), mainButton()]).toEqual([true, 'calibration-save']);
    await press('output-bluetooth');
    expect(isShown('calibration-is-bluetooth')).toBe(false);
    await press('calibration-save', 'calibration-done');
    expect(text('current-output')).toMatch(/Bluetooth.*Calibrated: 193 ms/);
    await press('current-output', 'output-speaker', 'go-back');
    expect(text('current-output')).toMatch(/Speaker.*Not calibrated/);
});

it('goes from a fresh install on Bluetooth to a true score for the first run, by the main buttons alone', async () => {
    const app = await openApp({ route: null, preferences: null });
    const wobbleMs = (beat) => [-6, 4, 0, 6, -4][beat % 5];
    const playing = (delayMs) => (beat) => delayMs - 25 + wobbleMs(beat);
    await app.playRun(playing(220));
    expect(text('result-grade')).toBe('F');
    const pressed = [];
    // The ear follows the screen: Bluetooth first, and then the speaker.
    const delaysMs = [220, 0];
    while (mainButton() !== 'result-next') {
        pressed.push(mainButton());
        await press(mainButton());
        if (isShown('tap-pad')) await app.tapAlong(playing(delaysMs.shift()));
    }
    expect(pressed.join(' ').replaceAll('calibration-', '')).toBe(
        'result-calibrate start save start save done result-rescore',
    );
    expect(
        [
            'result-grade',
            'result-count-great',
            'result-drift',
            'result-latency',
            'advice-rushing',
        ].map(text),
    ).toEqual([
        'B',
        '32',
        '−25 ms',
        'Output delay taken off: 220 ms',
        expect.stringContaining('25 ms'),
    ]);
    await app.restart();
    expect([text('run-count-value'), text('current-output')]).toEqual([
        '1',
        expect.stringMatching(/Bluetooth.*220 ms/),
    ]);
    await press('open-stats');
    expect(text('record-classic@100')).toBe('80%');
});

it('scores a run again at 400 ms, its last tap included, and says so if that cannot be saved', async () => {
    const app = await openApp({
        outputLatencyMs: 20,
        preferences: { patternId: 'gallop', bars: 4 },
    });
    await app.playRun(420);
    await press('result-calibrate');
    await measure(app, 420);
    await press('calibration-save');
    app.storage.writesLeft = 0;
    await press('result-rescore');
    expect(screen.getByText(/Your change is not saved/)).toBeOnTheScreen();
    app.storage.writesLeft = Infinity;
    await press('result-rescore');
    expect(['result-accuracy', 'result-count-perfect', 'result-latency'].map(text)).toEqual([
        '100%',
        '48',
        'Output delay taken off: 420 ms',
    ]);
    expect(isShown('result-rescore')).toBe(false);
});

it('says that the calibration no longer fits when the headphones come off', async () => {
    const app = await openApp({ route: null });
    await press('current-output', 'output-bluetooth');
    await measure(app, 150);
    await press('calibration-save', 'calibration-done');
    await app.playRun(0);
    expect([text('advice-over-calibrated'), mainButton()]).toEqual([
        expect.stringMatching(/150 ms early.*no longer fits/),
        'result-switch-output',
    ]);
    await press('result-calibrate', 'output-speaker', 'go-back', 'result-rescore');
    expect(text('result-accuracy')).toBe('100%');
});

it('offers to calibrate again once three runs in a row have moved by 40 ms', async () => {
    const app = await openApp({ route: EARBUDS, preferences: { bars: 4, bpm: 240 } });
    await press('current-output');
    await measure(app, 200);
    await press('calibration-save', 'calibration-done');
    await app.playRun(195);
    const offers = [];
    for (const offsetMs of [205, 250, 245, 255]) {
        await press('result-retry');
        await app.tapAlong(offsetMs);
        offers.push(isShown('result-calibrate'));
    }
    expect([offers, text('result-stale')]).toEqual([
        [false, false, false, true],
        expect.stringContaining('+50 ms'),
    ]);
});

it('asks for a Retry when the speaker step was still heard on Bluetooth', async () => {
    const app = await openApp({ route: null });
    await press('current-output', 'output-bluetooth');
    await measure(app, 200);
    await press('calibration-save');
    await measure(app, 200);
    expect([text('calibration-is-bluetooth'), mainButton()]).toEqual([
        expect.stringMatching(/Switch the sound/),
        'calibration-retry',
    ]);
});
