import { screen } from '@testing-library/react-native';

import { isShown, openApp, press, text, texts, view, wait } from '../helpers/app';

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
    ).toEqual(['2', '0.2 min', '200 BPM', '90%', '50%']);
    expect(view('trend-chart').props['aria-label']).toMatch(/50%; 80%; 100%$/);
    expect(view('minutes-chart').props['aria-label']).toBe(
        'Minutes per day; Jan 6: 0.1 min; Jan 13: 0.1 min; Jan 14: 0.1 min',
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
