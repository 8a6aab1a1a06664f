import { screen } from '@testing-library/react-native';

import stored from '../fixtures/format-2.json';
import { isShown, openApp, press, text } from '../helpers/app';
import { createFaultyStore } from '../helpers/faultyStore';

// The fixture is what the web build wrote. It is never edited: a later format gets a fixture of its own.
it.each([
    ['with', Object.entries(stored)],
    ['without', Object.entries(stored).filter(([key]) => key !== 'rt:index')],
])('opens a store of format 2 whole, %s its index', async (_, entries) => {
    await openApp({ storage: createFaultyStore(new Map(entries)), route: null });
    expect(['unreadable', 'read-failed', 'open-paywall'].filter(isShown)).toEqual([]);
    expect(['run-count-value', 'click-options', 'current-output'].map(text)).toEqual([
        '41',
        expect.stringMatching(/2 and 4.*1 silent bar/),
        // Bluetooth's median of 160 ms, and the habit of 20 ms that the speaker showed.
        expect.stringMatching(/Bluetooth.*180 ms/),
    ]);

    await press('open-routines', 'routine-edit');
    expect(screen.getByDisplayValue('Шаффл 🥁')).toBeOnTheScreen();
    expect(text('step-click-options')).toContain('once a bar');

    await press('go-back', 'go-back', 'open-stats');
    expect(screen.getByTestId('history-list').props.data).toHaveLength(40);
    const [newest] = screen.getAllByTestId('history-item');
    expect(newest).toHaveTextContent(/2 and 4.*1 silent bar/);
    await press(newest);
    expect(['result-accuracy', 'result-count-good', 'result-latency'].map(text)).toEqual([
        '57.5%',
        '4',
        expect.stringContaining('180 ms'),
    ]);
});
