import { screen } from '@testing-library/react-native';

import stored from '../fixtures/format-1.json';
import { isShown, openApp, press, text } from '../helpers/app';
import { createFaultyStore } from '../helpers/faultyStore';

// The fixture is what the web build wrote. It is never edited: a later format gets a fixture of its own.
it.each([
    ['with', Object.entries(stored)],
    ['without', Object.entries(stored).filter(([key]) => key !== 'rt:index')],
])('opens a store of format 1 whole, %s its index', async (_, entries) => {
    const app = await openApp({ storage: createFaultyStore(new Map(entries)), route: null });
    expect(['unreadable', 'read-failed', 'open-paywall'].map(isShown)).toEqual([
        false,
        false,
        false,
    ]);
    expect(['tempo-value', 'run-count-value'].map(text)).toEqual(['101', '41']);
    expect(text('pattern-picker')).toContain('7/8');
    expect(text('current-output')).toMatch(/Bluetooth.*Calibrated: 181 ms/);

    await press('open-settings');
    for (const chip of ['run-bars-4', 'click-sound-beep', 'appearance-dark'])
        expect(screen.getByTestId(chip)).toBeChecked();
    await press('go-back', 'open-routines');
    expect(text('routine-item')).toMatch(/^Шаффл 🥁1 step/);

    await press('go-back', 'open-stats', 'records-fold');
    expect(['record-waltz@240', 'record-classic@100', 'record-7-8@101'].map(text)).toEqual([
        '76.6%',
        '100%',
        '63.7%',
    ]);
    expect(screen.getByTestId('history-list').props.data).toHaveLength(40);
    await press(screen.getAllByTestId('history-item')[0]);
    expect(['result-count-stray', 'result-count-great', 'result-latency'].map(text)).toEqual([
        '7',
        '7',
        'Output delay taken off: 181 ms',
    ]);
    await press('go-back');
    await press(screen.getAllByTestId('history-item')[2]);
    expect(text('shadow-accuracy')).toBe('50%');
    expect(app.storage.values.size).toBe(Object.keys(stored).length);
});
