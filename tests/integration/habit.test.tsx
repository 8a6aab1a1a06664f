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
    ]).toEqual(['−35 ms early', '−35 ms early']);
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
