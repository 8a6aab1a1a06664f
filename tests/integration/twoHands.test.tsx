import { openApp, press, text, touch } from '../helpers/app';

/** Taps every note 5 ms late, and the other hand follows on the notes that `isMeeting` picks. */
const playWithBothHands = async (preferences, afterMs, isMeeting) => {
    const app = await openApp({ preferences: { bars: 4, ...preferences } });
    await press('start-run');
    const shown = [];
    for (const [beat, timeMs] of app.beatsMs().entries()) {
        await app.tapBeat(beat, 5);
        if (!isMeeting(beat)) continue;
        await app.reach(timeMs + 5 + afterMs);
        touch({ identifier: 1, timestamp: app.clock().stampOf(timeMs + 5 + afterMs) });
        shown.push(text('tap-feedback'));
    }
    await app.reach(app.clock().options.endMs + 1);
    return [...new Set(shown)];
};

it.each([0, 12, 30])('takes two hands that meet within %i ms for one tap', async (afterMs) => {
    const shown = await playWithBothHands(
        { patternId: 'poly', bpm: 120 },
        afterMs,
        (beat) => beat % 6 === 0,
    );
    expect(shown).toEqual(['PERFECT +5 ms']);
    expect(['result-accuracy', 'result-count-stray'].map(text)).toEqual(['100%', '0']);
});

it('still calls a later bounce a stray, and names it', async () => {
    expect(await playWithBothHands({ bpm: 200 }, 31, () => true)).toEqual(['STRAY +36 ms']);
    expect(text('result-count-stray')).toBe('16');
    expect(text('advice-doubled')).toContain('16');
});

it.each([
    [15, '0'],
    [17, '4'],
])(
    'waits a quarter of the shortest note at most: %i ms after makes %s strays',
    async (afterMs, strays) => {
        await playWithBothHands(
            { patternId: 'gallop', bpm: 240 },
            afterMs,
            (beat) => beat % 12 === 1,
        );
        expect(text('result-count-stray')).toBe(strays);
    },
);
