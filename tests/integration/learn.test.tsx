import { act, screen } from '@testing-library/react-native';

import { OVERHANG } from '@/components/Timeline/geometry';

import { isShown, mainButton, openApp, press, text, view, wait } from '../helpers/app';
import { EARBUDS } from '../helpers/fakeRoutes';

const lightX = () => view('lit-note').props.jestAnimatedStyle.value.transform[0].translateX;

it('loops the pattern for under ten minutes, and calls no miss until the player joins in', async () => {
    const app = await openApp({ preferences: { bpm: 200, clickOn: 'bar' } });
    await press('open-learn');
    const { clicks, options } = app.clock();
    expect(options.endMs).toBeGreaterThan(570_000);
    expect(options.endMs).toBeLessThan(600_000);
    expect(clicks).toHaveLength(4 + app.beatsMs().length / 4);

    await app.reach(app.beatsMs()[3] + 200);
    expect([text('tap-feedback'), isShown('miss-marks')]).toEqual(['', false]);
    expect(screen.getByText('Listen, then join in')).toBeOnTheScreen();

    for (const [at, offsetMs] of [-30, -10, -10, -30].entries())
        await app.tapBeat(4 + at, offsetMs);
    expect(text('tap-feedback')).toBe('GREAT −30 ms');
    await app.reach(app.beatsMs()[8] + 150);
    expect(['tap-feedback', 'learn-drift', 'learn-spread'].map(text)).toEqual([
        'MISS',
        '−20 ms',
        '12 ms',
    ]);
    expect(view('miss-marks').props.d.split('M')).toHaveLength(2);
});

it('lights each note as it is heard', async () => {
    const app = await openApp({ preferences: { patternId: 'waltz', bpm: 200 } });
    await press('open-learn');
    const lit = [];
    for (const beatMs of app.beatsMs().slice(0, 4)) {
        await app.reach(beatMs + 70);
        const early = lightX();
        await app.reach(beatMs + 280);
        expect(lightX()).toBe(early);
        lit.push(early);
    }
    expect(lit[1]).toBeGreaterThan(lit[0]);
    expect(lit[2] - lit[1]).toBeCloseTo(lit[1] - lit[0]);
    expect(lit[3]).toBe(lit[0]);
});

it('plays a run at the tempo that it has reached', async () => {
    const app = await openApp();
    await press('open-learn', 'tempo-up', 'tempo-up', 'tempo-up');
    await wait(450);
    const second = app.clock();
    expect(app.beatsMs()[1] - app.beatsMs()[0]).toBeCloseTo(60_000 / 203);

    await press('tempo-up', 'learn-start');
    await wait(500);
    expect([second.isPlaying, app.beatsMs().length, text('run-tempo')]).toEqual([
        false,
        16,
        '204 BPM',
    ]);
});

it('saves nothing and counts no ad, whether it runs out or is left', async () => {
    const app = await openApp({ preferences: { bpm: 200, runsSinceInterstitial: 2 } });
    const before = [...app.storage.values];
    await press('open-learn');
    await app.tapBeat(0, 5);
    act(() => app.clock().options.onEnd());
    expect(text('learn-stopped')).toBe('That was ten minutes.');
    await press('learn-continue');
    await app.tapBeat(0, 5);
    await press('go-back');
    expect([app.clock().isPlaying, isShown('ad-interstitial')]).toEqual([false, false]);
    expect([...app.storage.values]).toEqual(before);
});

it('stops with its cause in the background, and stays behind Pro for a Pro pattern', async () => {
    const app = await openApp();
    await press('open-learn');
    await app.setAppState('background');
    expect([app.clock().isPlaying, text('run-abandoned')]).toEqual([
        false,
        'The app went into the background.',
    ]);

    screen.unmount();
    const locked = await openApp({ preferences: { patternId: '7-8' } });
    await press('open-learn');
    expect([isShown('paywall'), locked.clock()]).toEqual([true, undefined]);
});

it('says that it is unscored, and gives beat 1 alone its own voice', async () => {
    const app = await openApp({ preferences: { patternId: 'gallop', bpm: 200 } });
    await press('open-learn');
    expect(['learn-unscored', 'learn-streak'].map(text)).toEqual([
        'Learn · not scored',
        'Only a scored run keeps your streak.',
    ]);
    const voices = app
        .clock()
        .clicks.slice(4, 17)
        .map(({ accent }) => accent[0]);
    expect(voices.join('')).toBe('dppsppsppsppd');
});

it('asks a player who has stopped for a bar to join in, and calls no more misses', async () => {
    const app = await openApp();
    await press('open-learn');
    await app.tapBeat(0, 10);
    await app.reach(app.beatsMs()[4] + 150);
    expect(text('tap-feedback')).toBe('MISS');
    for (const beat of [5, 11]) {
        await app.reach(app.beatsMs()[beat] + 150);
        expect([text('tap-feedback'), isShown('miss-marks')]).toEqual(['', false]);
        expect(screen.getByText('Listen, then join in')).toBeOnTheScreen();
    }
    await app.tapBeat(12, -20);
    expect(text('tap-feedback')).toBe('GREAT −20 ms');
    expect(screen.queryByText('Listen, then join in')).toBeNull();
});

it('marks a tap 130 ms early before its note, on beat 1 too', async () => {
    const app = await openApp({ preferences: { bpm: 100 } });
    await press('open-learn');
    for (let beat = 0; beat < 7; beat++) await app.tapBeat(beat, -130);
    await wait(20);
    const xs = [...view('stray-marks').props.d.matchAll(/M(-?[\d.]+)/g)]
        .map(([, x]) => Number(x))
        .sort((a, b) => a - b);
    expect(xs).toHaveLength(4);
    // Evenly spaced, so the first is before beat 1 and not after beat 4.
    expect(xs[0]).toBeLessThan(OVERHANG);
    expect(xs[1] - xs[0]).toBeCloseTo(xs[3] - xs[2], 0);
});

it.each([0, 3])(
    'names the delay of uncalibrated Bluetooth to a player who joins in bar %i',
    async (bar) => {
        const app = await openApp({
            route: EARBUDS,
            purchase: 'lifetime',
            preferences: { patternId: '7-8', bpm: 100 },
        });
        await press('open-learn');
        expect(text('calibration-suggestion')).toContain('Bluetooth delays the click.');
        for (const [at, wanderMs] of [-9, 12, 3, -14, 6, 0, 11, -5].entries())
            await app.tapBeat(7 * bar + at, 220 + wanderMs);
        await wait(20);
        expect(text('delay-notice')).toMatch(/^Your taps land 22\d ms late/);
        const loop = app.clock();
        await press('suggested-calibration');
        expect([loop.isPlaying, isShown('calibration-start')]).toEqual([false, true]);
    },
);

it('tells no delay to a player on the speaker who joins anywhere, 80 ms early', async () => {
    const app = await openApp({ preferences: { bpm: 200 } });
    await press('open-learn');
    for (let beat = 9; beat < 24; beat++) await app.tapBeat(beat, -80 + (beat % 3) * 6);
    expect([isShown('delay-notice'), text('tap-feedback')]).toEqual([false, 'OKAY −68 ms']);
});

it('stops as Play does when the output changes, and names its own button when the sound fails', async () => {
    const app = await openApp({ route: null });
    await press('open-learn');
    await app.switchRoute(null);
    expect([text('run-abandoned'), isShown('output-bluetooth')]).toEqual([
        'The sound output changed.',
        true,
    ]);
    await press('abandoned-retry');
    act(() => app.clock().options.onFault('noAudio'));
    expect(text('run-abandoned')).toContain(`press ${text(mainButton())}.`);
});
