import { act, screen } from '@testing-library/react-native';

import { isShown, openApp, press, text, view, wait } from '../helpers/app';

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

it('counts in again once a new tempo has settled, and Start plays a run at it', async () => {
    const app = await openApp();
    await press('open-learn');
    const first = app.clock();
    await press('tempo-up', 'tempo-up', 'tempo-up');
    expect(app.clock()).toBe(first);
    await wait(450);
    const second = app.clock();
    expect([first.isPlaying, second.isPlaying]).toEqual([false, true]);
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
    expect([app.clock().isPlaying, text('learn-stopped')]).toEqual([
        false,
        'The app went into the background.',
    ]);

    screen.unmount();
    const locked = await openApp({ preferences: { patternId: '7-8' } });
    await press('open-learn');
    expect([isShown('paywall'), locked.clock()]).toEqual([true, undefined]);
});
