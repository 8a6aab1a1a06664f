import { scheduleBeats } from '@/core/schedule/schedule';

import { playThroughGaps } from '../../bench/support/gapPlayers';
import { isShown, openApp, press, text, texts, touch, wait } from '../helpers/app';

const SETUP = { patternId: 'classic', bpm: 100, bars: 8, silentBars: 2 };
const own = (setup, tempoShares) =>
    playThroughGaps(scheduleBeats(setup), { tempoShares, rejoin: 'atOnce' }).timesMs;

/** Plays a run with taps at these times, and gives what Play showed a second after each gap. */
const play = async (setup, timesMs) => {
    const app = await openApp({ preferences: setup });
    await press('start-run');
    const zeroMs = app.beatsMs()[0] - scheduleBeats(setup).beatTimesMs[0];
    const looksMs = [4, 8].map((bar) => bar * scheduleBeats(setup).barMs + 1000.5);
    const shown = [];
    for (const timeMs of [...timesMs, ...looksMs].sort((a, b) => a - b)) {
        await app.reach(zeroMs + timeMs);
        if (looksMs.includes(timeMs)) shown.push(`${text('gap-caption')} ${text('gap-return')}`);
        else touch({ timestamp: app.clock().stampOf(zeroMs + timeMs) });
    }
    // The last is still there two seconds after the closing click.
    await wait(1000);
    expect(isShown('gap-return')).toBe(true);
    await app.reach(app.clock().options.endMs + 1);
    return shown;
};

it.each([
    ['4% fast', SETUP, own(SETUP, [1.04]), '−208 ms'],
    ['4% slow', { ...SETUP, bpm: 160 }, own({ ...SETUP, bpm: 160 }, [0.96]), '+141 ms'],
    [
        'steady and early',
        { ...SETUP, bpm: 160 },
        own({ ...SETUP, bpm: 160 }, [1]).map((ms) => ms - 10),
        '−10 ms',
    ],
    // The tap on the downbeat is the return, even the one that closes the run and is not scored.
    [
        'late on the downbeat alone',
        SETUP,
        own(SETUP, [1]).map((ms, tap) => ms + (tap % 16 || !tap ? 0 : 20)),
        '+20 ms',
    ],
])('gives one return in Play and on Results: %s', async (_, setup, timesMs, figure) => {
    expect(await play(setup, timesMs)).toEqual(Array(2).fill(`Came back ${figure}`));
    expect(texts('result-came-back')).toEqual([figure, figure]);
});

it('gives a dash, and says to keep tapping, after two notes of each gap', async () => {
    const timesMs = scheduleBeats(SETUP).beatTimesMs.filter((_, beat) => beat % 16 < 10);
    expect(await play(SETUP, timesMs)).toEqual(Array(2).fill('Keep tapping in the silence –'));
    expect([texts('result-came-back'), isShown('result-held-tempo'), texts(/^advice-/)]).toEqual([
        ['–', '–'],
        false,
        ['You stopped when the click did: keep tapping through the silent bars.'],
    ]);
});

it('gives the range of a tempo that was not held, in the card and the advice', async () => {
    await play(SETUP, own(SETUP, [1.04, 0.96]));
    expect(text('result-held-tempo')).toBe('96–104 BPM');
    expect(text('advice-wavering')).toMatch(
        /^Without the click the tempo was not held \(96–104 BPM\)/,
    );
});

it('offers Calibrate for a delay with three silent bars', async () => {
    const setup = { ...SETUP, silentBars: 3 };
    await play(
        setup,
        scheduleBeats(setup).beatTimesMs.map((timeMs) => timeMs + 200),
    );
    expect(text('result-tendency')).toMatch(/\+200 msOutput delay/);
    expect([isShown('advice-delay'), isShown('result-calibrate')]).toEqual([true, true]);
});
