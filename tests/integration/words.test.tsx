import { isShown, openApp, text, texts } from '../helpers/app';

it('tells both stories of taps that are a note late, or came in a note late', async () => {
    const app = await openApp({ preferences: { bpm: 180, bars: 4 } });
    await app.playRun(320);
    expect(texts(/^advice-/)).toEqual([
        expect.stringMatching(/^There may be about 320 ms of headphone delay, or/),
    ]);
    expect(text('result-either')).toMatch(/^The taps fit −13 ms and \+320 ms about equally/);
    expect(text('result-tendency')).toMatch(/−13 msCould be delay/);
});

it('keeps the score of even taps over a fast Gallop, and says that they were not the pattern', async () => {
    const app = await openApp({ preferences: { patternId: 'gallop', bpm: 240, bars: 2 } });
    await app.playRun((beat) => [0, -42, -21][beat % 3]);
    expect([text('result-accuracy'), isShown('advice-off-beat'), isShown('result-praise')]).toEqual(
        ['76.6%', true, false],
    );
    expect(text('result-tendency')).not.toMatch(/Steady|Tight/);
});

it('has one word for the spread of a delayed run', async () => {
    const app = await openApp();
    await app.playRun(
        (beat) => 150 + [30, -30, 30, 30, -30, -30, 30, -30][(beat + (beat >> 3)) % 8],
    );
    expect(text('advice-uneven')).toMatch(/^Your taps vary by 31 ms/);
    expect(text('result-tendency')).toMatch(/31 msUneven/);
    expect(text('result-advice') + text('result-tendency')).not.toMatch(/steady/i);
});

it('shows the lean that the advice gives, where a note pulls the drift further', async () => {
    const app = await openApp({ preferences: { patternId: 'gallop', bpm: 100, bars: 4 } });
    await app.playRun((beat) => (beat % 3 === 2 ? -47 : -25));
    expect([text('result-drift'), text('result-rest-drift')]).toEqual([
        '−32 ms',
        'Without the notes that stand out, the drift is −25 ms.',
    ]);
    expect(text('advice-rushing')).toMatch(/^You are rushing by 25 ms/);
});
