import { screen } from '@testing-library/react-native';

import { isShown, mainButton, openApp, press, text, texts, view } from '../helpers/app';
import { calibratePicked, playing, tapToClicks } from '../helpers/calibrating';
import { EARBUDS, SPEAKER } from '../helpers/fakeRoutes';
import { createFaultyStore } from '../helpers/faultyStore';

const AHEAD_MS = -35;
const DELAY_MS = 250;
const parts = () => ['measured', 'habit', 'delay'].map((part) => text(`calibration-part-${part}`));

const driftOn = async (app, route, offsetMs) => {
    await app.restart();
    await app.switchRoute(route);
    await app.playRun(offsetMs);
    return text('result-drift');
};

const expectOneScoreOnBoth = async (app) => {
    expect([
        await driftOn(app, SPEAKER, AHEAD_MS),
        await driftOn(app, EARBUDS, DELAY_MS + AHEAD_MS),
    ]).toEqual(['−35 ms', '−35 ms']);
    expect(isShown('result-relative')).toBe(false);
};

it('adds the lead back when the speaker was tapped to first', async () => {
    const app = await openApp();
    await press('current-output');
    await tapToClicks(app, AHEAD_MS);
    await press('calibration-save');
    await app.switchRoute(EARBUDS);
    await press('current-output');
    await tapToClicks(app, DELAY_MS + AHEAD_MS);
    expect(parts()).toEqual(['+215 ms', '35 ms', '250 ms']);
    await press('calibration-save');
    expect(text('current-output')).toMatch(/Buds.*Calibrated: 250 ms · today/);
    await expectOneScoreOnBoth(app);
});

it('leads on to the speaker, waits for it, and leads back', async () => {
    const app = await openApp({ route: EARBUDS });
    await press('current-output');
    await tapToClicks(app, DELAY_MS + AHEAD_MS);
    expect(parts()).toEqual(['+215 ms', '–', '215 ms']);
    await press('calibration-save');
    expect(view('calibration-start')).toBeDisabled();
    await app.switchRoute(SPEAKER);
    await tapToClicks(app, AHEAD_MS);
    await press('calibration-save');
    expect(parts()).toEqual(['+215 ms', '35 ms', '250 ms']);
    expect(screen.getByText('Switch the sound back to Buds.')).toBeOnTheScreen();
    await expectOneScoreOnBoth(app);
});

it('does not call a run centred while the speaker step has been skipped', async () => {
    const app = await openApp({ route: EARBUDS });
    await press('current-output');
    await tapToClicks(app, 215);
    await press('calibration-save', 'calibration-done');
    await app.playRun(215);
    expect(text('result-tendency')).toMatch(/0 msAs calibrated.*against a tapped calibration/);
    expect(text('result-tendency')).not.toMatch(/Centred/);
});

it('keeps a calibration of format 1 as it is when the speaker is tapped to, and shows its age', async () => {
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
    await tapToClicks(app, AHEAD_MS);
    await press('calibration-save');
    await app.switchRoute(EARBUDS);
    expect(text('current-output')).toContain('Calibrated: 181 ms · 3 days ago');
});

it('asks whether a slow speaker is Bluetooth, and saves to the output that is then picked', async () => {
    const app = await openApp({ route: null });
    await press('current-output');
    await tapToClicks(app, 193);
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
    await app.playRun(playing(220, -25));
    expect(text('result-grade')).toBe('F');
    const pressed = [];
    // The ear follows the screen: Bluetooth first, and then the speaker.
    const delaysMs = [220, 0];
    while (mainButton() !== 'result-next') {
        pressed.push(mainButton());
        await press(mainButton());
        if (isShown('tap-pad')) await app.tapAlong(playing(delaysMs.shift(), -25));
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
    await tapToClicks(app, 420);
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
    await tapToClicks(app, 150);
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
    await tapToClicks(app, 200);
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

const throughSpeakerStep = async (bluetoothMs, speakerMs) => {
    const app = await openApp({ route: null });
    await press('current-output', 'output-bluetooth');
    await tapToClicks(app, bluetoothMs);
    await press('calibration-save');
    await tapToClicks(app, speakerMs);
    return app;
};

it('learns no lead from a speaker step that was still heard on Bluetooth, even if it is saved', async () => {
    const app = await throughSpeakerStep(195, 195);
    expect([text('calibration-is-bluetooth'), mainButton()]).toEqual([
        expect.stringMatching(/Switch the sound/),
        'calibration-retry',
    ]);
    await press('calibration-save');
    expect(parts()).toEqual(['+195 ms', '–', '195 ms']);
    await press('calibration-done');
    await app.playRun(playing(220, -25));
    expect(text('result-tendency')).toMatch(/As calibrated/);
    expect(text('result-tendency')).not.toMatch(/Centred/);
});

it('leaves Bluetooth at 223 ms when the speaker is tapped to again, no longer rushing', async () => {
    const app = await throughSpeakerStep(198, -25);
    await press('calibration-save', 'calibration-done');
    await calibratePicked(app, 'speaker', 0);
    await press('current-output', 'output-bluetooth', 'go-back');
    expect(text('current-output')).toContain('Calibrated: 223 ms');
    await app.playRun(223);
    expect(text('result-drift')).toBe('0 ms');
});

it('says that 40 ms late on the speaker may be delay or drag, saves it, and calls no run centred', async () => {
    const app = await openApp();
    await press('current-output');
    await tapToClicks(app, playing(0, 40));
    expect([text('calibration-may-be-drag'), mainButton()]).toEqual([
        expect.stringMatching(/speaker’s delay, or you may be tapping late/),
        'calibration-measure',
    ]);
    await press('calibration-save');
    expect(text('current-output')).toContain('Calibrated: 40 ms');
    await app.playRun(playing(0, 40));
    expect(text('result-tendency')).toMatch(/As calibrated/);
});

it('asks whether it is the same output before it saves a value over 80 ms from the last', async () => {
    const app = await openApp({ route: null });
    await calibratePicked(app, 'bluetooth', 217);
    await calibratePicked(app, 'bluetooth', 137);
    await press('current-output');
    await tapToClicks(app, 56);
    await press('calibration-save');
    expect(text('calibration-question')).toMatch(
        /same output\?Bluetooth would go from 137 ms to 56 ms/,
    );
    await press(
        'prompt-close',
        'output-wired',
        'calibration-save',
        'calibration-done',
        'current-output',
    );
    expect(texts('profile-item')).toEqual([
        expect.stringMatching(/^BluetoothCalibrated: 137 ms/),
        expect.stringMatching(/^Wired headphonesCalibrated: 56 ms/),
    ]);
});

it('offers the runs since a skipped speaker step for scoring again, and the inflated record goes', async () => {
    const app = await openApp({ route: null, preferences: { bars: 4, bpm: 100 } });
    await app.playRun(playing(220, -25));
    await press('result-calibrate');
    await tapToClicks(app, 195);
    await press('calibration-save', 'calibration-done', 'result-rescore');
    expect(text('result-accuracy')).toBe('100%');
    await press('result-retry');
    await app.tapAlong(playing(220, -25));

    await app.restart();
    await press('current-output', 'output-speaker');
    await tapToClicks(app, -25);
    await press('calibration-save');
    expect([parts(), text('calibration-earlier-runs'), mainButton()]).toEqual([
        ['+195 ms', '25 ms', '220 ms'],
        expect.stringMatching(/: 2$/),
        'calibration-rescore',
    ]);
    app.storage.writesLeft = 0;
    await press('calibration-rescore');
    expect(screen.getByText(/Your change is not saved/)).toBeOnTheScreen();
    app.storage.writesLeft = Infinity;
    await press('calibration-rescore');
    expect(text('calibration-earlier-runs')).toBe('Scored again: 2');

    await app.restart();
    await press('open-stats');
    expect(text('record-classic@100')).toBe('80%');
});
