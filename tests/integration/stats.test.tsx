import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { PATTERN_IDS } from '@/core/patterns/patterns';
import { createRunLog } from '@/storage/runLog';

import { isShown, openApp, press, text, texts, view, wait } from '../helpers/app';
import { createFaultyStore } from '../helpers/faultyStore';
import { storedRun } from '../helpers/runs';

const playOn = async (app, day, offsets = null) => {
    jest.setSystemTime(new Date(2027, 0, day, 12));
    await app.restart();
    await app.playRun(offsets);
    await press('result-home');
};

it('acceptance 10, streak: three days in a row show 3, and a skipped day starts again at 1', async () => {
    const app = await openApp();
    for (const day of [6, 7, 8]) await playOn(app, day);
    await app.restart();
    expect(text('streak-value')).toBe('3');
    await playOn(app, 10);
    await app.restart();
    expect(['streak-value', 'run-count-value'].map(text)).toEqual(['1', '4']);
});

it('breaks the streak at midnight, whether the app was open or in the background', async () => {
    const app = await openApp();
    await playOn(app, 6);
    jest.setSystemTime(new Date(2027, 0, 7, 23, 59, 55));
    await wait(2000);
    expect(text('streak-value')).toBe('1');
    await wait(6000);
    expect(text('streak-value')).toBe('0');

    await app.setAppState('background');
    jest.setSystemTime(new Date(2027, 0, 7, 9));
    await app.setAppState('active');
    expect(text('streak-value')).toBe('1');
});

it('counts a run over midnight for the day on which it started', async () => {
    jest.setSystemTime(new Date(2027, 0, 6, 23, 59, 58));
    const app = await openApp();
    await app.playRun(null);
    await playOn(app, 7);
    expect(text('streak-value')).toBe('2');
});

it('is empty before the first run, and then veils the Pro sections from a free user', async () => {
    const app = await openApp();
    await press('open-stats');
    expect(text('stats-empty')).toBe('Finish a run to see stats');
    await playOn(app, 6, 0);
    await press('open-stats');
    expect(['stats-locked', 'stats-longest-streak', 'history-item'].map(isShown)).toEqual([
        true,
        false,
        false,
    ]);
    expect(text('stats-locked')).not.toMatch(/\d/);
    await press('stats-unlock', 'buy-yearly');
    expect(['stats-locked', 'stats-longest-streak', 'history-item'].map(isShown)).toEqual([
        false,
        true,
        true,
    ]);
});

it('shows Pro the full stats, and a deleted run leaves the records but not the practice log', async () => {
    const app = await openApp({ purchase: 'lifetime' });
    await playOn(app, 6, 50);
    await playOn(app, 13, 20);
    await playOn(app, 14, 0);
    await press('open-stats');
    expect(
        [
            'stats-longest-streak',
            'stats-total-time',
            'clean-tempo-classic',
            'week-latest-accuracy',
            'week-before-accuracy',
        ].map(text),
    ).toEqual(['2', '14 s', '200 BPM', '90%', '50%']);
    expect(view('trend-chart').props['aria-label']).toMatch(/50%; 80%; 100%$/);
    expect(view('minutes-chart').props['aria-label']).toBe(
        'Minutes per day; Jan 6: 5 s; Jan 13: 5 s; Jan 14: 5 s',
    );

    await press(screen.getAllByTestId('history-item')[0]);
    expect(text('result-accuracy')).toBe('100%');
    await press('result-delete', 'prompt-close', 'result-delete', 'prompt-confirm');
    expect(texts('history-item')).toHaveLength(2);
    expect(['record-classic@200', 'stats-run-count-value', 'stats-streak-value'].map(text)).toEqual(
        ['80%', '3', '2'],
    );
    expect(isShown('clean-tempo-classic')).toBe(false);
});

const openStats = async (runs) => {
    const storage = createFaultyStore();
    const log = createRunLog(storage);
    for (const run of runs) await log.add(run);
    const app = await openApp({ storage, purchase: 'lifetime' });
    await press('open-stats');
    return app;
};

it('explains the run count beside a history whose runs were all deleted', async () => {
    await openStats([storedRun(0)]);
    await press('history-item', 'result-delete', 'prompt-confirm');
    expect(['stats-run-count-value', 'history-empty'].map(text)).toEqual([
        '1',
        expect.stringMatching(/Deleted runs still count/),
    ]);
    expect(screen.queryByText('Finish a run to see stats')).toBeNull();
});

it('folds the records of many patterns', async () => {
    await openStats(PATTERN_IDS.map((patternId, index) => storedRun(index, { patternId })));
    expect([texts(/^record-/).length, text('records-fold')]).toEqual([
        2,
        expect.stringContaining(`Show all (${PATTERN_IDS.length})`),
    ]);
    await press('records-fold');
    expect(texts(/^record-/)).toHaveLength(PATTERN_IDS.length);
});

it('keeps records with click options apart, and labels them and their runs', async () => {
    await openStats([
        storedRun(0, { bars: 4, offsetMs: 20 }),
        storedRun(1, { bars: 4, clickOn: 'bar', silentBars: 2 }),
    ]);
    const label = 'Click once a bar · 2 silent bars in 4';
    expect(texts(/^record-/).sort()).toEqual(['100%', '80%']);
    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(texts('history-item').map((row) => row.includes(label))).toEqual([true, false]);
});

it('gives a long practice time in hours and minutes', async () => {
    const hours = Array.from({ length: 11 }, (_, index) => storedRun(index, { bpm: 40, bars: 64 }));
    await openStats(hours);
    expect(text('stats-total-time')).toBe('1 h 10 min');
});

describe('dates', () => {
    afterEach(() => useLocales.mockReturnValue([{ languageTag: 'en-US' }]));

    it.each([
        [['en-GB'], '6 Jan 2027, 12:00'],
        [['en-US'], 'Jan 6, 2027, 12:00 PM'],
        [['sw-KE', 'en-Latn-AU'], '6 Jan 2027, 12:00 pm'],
        [['de-AT'], '6. Jän. 2027, 12:00'],
    ])('on a %s system read %s', async (tags, date) => {
        useLocales.mockReturnValue(tags.map((languageTag) => ({ languageTag })));
        await openStats([storedRun(0)]);
        expect(text('history-item').replace(/\s/g, ' ')).toContain(date);
    });
});
