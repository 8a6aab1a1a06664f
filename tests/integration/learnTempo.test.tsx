import { screen } from '@testing-library/react-native';

import { isShown, openApp, press, text, wait } from '../helpers/app';

/** When the playing track's clicks sound, on the test's own clock. */
const clickStamps = (clock) => clock.clicks.map(({ timeMs }) => clock.stampOf(timeMs));

it.each([40, 100, 239])(
    'carries on from %i BPM at once, in the same place in the bar',
    async (bpm) => {
        const app = await openApp({ preferences: { bpm } });
        await press('open-learn');
        await app.reach(app.beatsMs()[21] + 60);
        const old = app.clock();
        const dueMs = clickStamps(old)[4 + 22];
        await press('tempo-up');

        const [first, second] = clickStamps(app.clock());
        expect(old.isPlaying).toBe(false);
        expect(
            app
                .clock()
                .clicks.slice(0, 3)
                .map(({ accent }) => accent),
        ).toEqual(['plain', 'plain', 'downbeat']);
        expect(second - first).toBeCloseTo(60_000 / (bpm + 1));
        // This clock starts at once, where a real one takes 100 ms.
        expect(Math.abs(first + 100 - dueMs)).toBeLessThan(40);
    },
);

it('follows a held button within a quarter of a second, and then plays on for minutes', async () => {
    const app = await openApp({ preferences: { bpm: 100 } });
    await press('open-learn');
    await app.reach(app.beatsMs()[2]);
    const heardBpm = () => Math.round(60_000 / (app.beatsMs()[1] - app.beatsMs()[0]));
    for (let bpm = 101; bpm <= 130; bpm++) {
        await press('tempo-up');
        await wait(60);
        expect(bpm - heardBpm()).toBeLessThanOrEqual(4);
        expect(app.clock().clicks.some(({ accent }) => accent === 'countIn')).toBe(false);
    }
    await wait(500);
    expect([heardBpm(), app.clock().options.endMs > 550_000]).toEqual([130, true]);
});

it('leaves a silent bar for the next that sounds', async () => {
    const app = await openApp({ preferences: { bpm: 100, silentBars: 2 } });
    await press('open-learn');
    await app.reach(app.beatsMs()[9]);
    await press('tempo-down');
    expect(app.clock().clicks[0]).toEqual({ timeMs: expect.closeTo(30), accent: 'downbeat' });
});

it('rates no tap until the clock has settled', async () => {
    const app = await openApp({ preferences: { bpm: 119 } });
    await press('open-learn');
    await app.tapBeat(0, 5);
    await press('tempo-up');
    for (let beat = 1; beat < 7; beat++) await app.tapBeat(beat, 20);
    expect([text('tap-feedback'), isShown('miss-marks')]).toEqual(['', false]);
    expect(screen.getByText('New tempo')).toBeOnTheScreen();
    await app.tapBeat(8, 20);
    expect(text('tap-feedback')).toBe('GREAT +20 ms');
});
