import { isShown, openApp, press, text } from '../helpers/app';

const WANDER_MS = [-9, 12, 3, -14, 6, 0, 11, -5];
const playLate = async (lateMs, beats) => {
    const app = await openApp({ preferences: null });
    await press('start-run');
    for (let beat = 0; beat < beats; beat++) await app.tapBeat(beat, lateMs + WANDER_MS[beat % 8]);
    return app;
};

it('says at the eighth tap that taps are steadily far late, and lets the run go on', async () => {
    const app = await playLate(200, 7);
    expect(isShown('delay-notice')).toBe(false);
    await app.tapBeat(7, 195);
    expect(text('delay-notice')).toMatch(/^Your taps land 20\d ms late/);
    for (let beat = 8; beat < 20; beat++) await app.tapBeat(beat, 200);
    expect([isShown('delay-notice'), text('tap-feedback')]).toEqual([true, 'STRAY +200 ms']);

    const run = app.clock();
    await press('suggested-calibration');
    expect([run.isPlaying, isShown('calibration-start')]).toEqual([false, true]);
});

it.each([60, -130])('says nothing to a player who is %i ms off', async (offsetMs) => {
    await playLate(offsetMs, 16);
    expect(isShown('delay-notice')).toBe(false);
});
