import { writeShareCode } from '@/core/runs/shareCode';

import { isShown, mainButton, openApp, press, text, type } from '../helpers/app';

const skipping = (beat) => (beat % 3 === 1 ? null : 0);

it.each([
    ['a clean run', {}, 0, /a faster tempo/, 'Faster: 205 BPM', '205 BPM · 4 bars'],
    ['skipped notes', {}, skipping, /Slow down.*slower/, 'Slower: 190 BPM', '190 BPM · 4 bars'],
    [
        'a clean run at the top tempo',
        { bpm: 240 },
        0,
        /fewer clicks/,
        'Click on 2 and 4',
        '240 BPM · 4 bars · Click on 2 and 4',
    ],
    [
        'a clean run with one click a bar',
        { clickOn: 'bar' },
        0,
        /add a silent bar/,
        '1 silent bar in 4',
        '200 BPM · 4 bars · 1 silent bar in 4',
    ],
    [
        'an F on 2 and 4',
        { clickOn: 'backbeat' },
        -55,
        /more of the click/,
        'Click on every note',
        '200 BPM · 4 bars',
    ],
])('after %s, the one next button does what the advice says', async (...row) => {
    const [, choices, offsets, words, label, played] = row;
    const app = await openApp({ preferences: { bpm: 200, bars: 4, ...choices } });
    await app.playRun(offsets);
    expect(text('result-advice')).toMatch(words);
    expect([mainButton(), text('result-next')]).toEqual(['result-next', label]);
    await press('result-next');
    await app.tapAlong(0);
    expect(text('result-setup')).toBe(`Classic 4/4 · ${played}`);
    await press('result-home');
    expect(text('start-run')).toContain(played);
});

it('sends a player who rushes to Learn, with the run’s pattern and tempo', async () => {
    const app = await openApp({ preferences: { patternId: 'waltz', bpm: 180, bars: 4 } });
    await app.playRun(-40);
    expect(text('result-advice')).toMatch(/rushing.*loop it in Learn/);
    await press('result-next');
    expect([isShown('learn-start'), text('learn-tempo')]).toEqual([
        true,
        expect.stringContaining('180'),
    ]);
});

it('names the click option in a first record, since a plain one may exist', async () => {
    const app = await openApp();
    await app.playRun(0);
    expect(text('result-record')).toBe('No earlier record at this tempo');
    await press('result-detail', 'result-harder');
    await app.tapAlong(0);
    expect(text('result-record')).toBe('No earlier record at this tempo with “Click on 2 and 4”');
});

it('loops a teacher’s rhythm in Learn without Pro, and leaves Home’s choices alone', async () => {
    const app = await openApp();
    await press('open-challenge');
    const setup = { patternId: '4/4:X,xx,x,x', bpm: 120, bars: 4 };
    type(
        'challenge-input',
        writeShareCode({ ...setup, offsets: Array(20).fill(0), strayCount: 0 }),
    );
    await press('challenge-load', 'challenge-play');
    await app.tapAlong(-40);
    await press('result-next', 'tempo-up');
    expect([app.clock().isPlaying, text('learn-tempo')]).toEqual([true, '♩ = 121']);
    await press('learn-start');
    await app.tapAlong(0);
    await press('result-home');
    expect([text('tempo-value'), text('pattern-picker')]).toEqual([
        '200',
        expect.stringContaining('Classic'),
    ]);
});
