import { screen } from '@testing-library/react-native';

import { isShown, openApp, press, text, texts } from '../helpers/app';

/** At 200 BPM, `share` of the tempo through the last `silentBars` of every four. */
const drifting = (share, silentBars) => (beat) =>
    Math.max(0, (beat % 16) - (16 - 4 * silentBars)) * (300 / share - 300);

it('gives the tempo held in the gaps, and offers an easier option after an F', async () => {
    const app = await openApp({ preferences: { bpm: 200, bars: 8, silentBars: 3 } });
    await app.playRun(drifting(1.1, 3));
    expect([
        text('result-held-tempo'),
        texts('result-came-back'),
        text('result-alone-spread'),
        text('result-paced-spread'),
    ]).toEqual(['220.0 BPM', ['−327 ms', '−327 ms'], '0 ms', '0 ms']);
    expect(text('advice-speeding')).toMatch(/^Without the click you sped up to 220\.0 BPM/);
    expect(screen.getAllByTestId('chart-gap')).toHaveLength(2);
    await press('result-detail');
    expect(text('result-easier')).toBe('Next, easier: 2 silent bars in 4');
    await press('result-easier');
    expect(app.clock().clicks).toHaveLength(4 + 16 + 1);
});

it('gives a whole BPM for gaps of four taps, keeps the option for Retry, and offers a harder one after an A', async () => {
    const app = await openApp({ preferences: { bpm: 200, bars: 4, silentBars: 1 } });
    await app.playRun(null);
    expect([isShown('gaps-untapped'), isShown('result-held-tempo')]).toEqual([true, false]);
    await press('result-retry');
    await app.tapAlong(drifting(0.99, 1));
    expect(text('result-held-tempo')).toBe('198 BPM');
    await press('result-detail', 'result-harder', 'go-back');
    expect(text('start-run')).toContain('2 silent bars in 4');
    await press('open-stats');
    expect([text('record-classic@200-silentBars-1'), isShown('record-classic@200')]).toEqual([
        '100%',
        false,
    ]);
});
