import { screen } from '@testing-library/react-native';

import { pickFile } from '@/services/files/textFiles';

import backup from '../fixtures/backup-2.json';
import stored from '../fixtures/format-3.json';
import { isShown, openApp, press, text, type, wait } from '../helpers/app';
import { EARBUDS } from '../helpers/fakeRoutes';
import { createFaultyStore } from '../helpers/faultyStore';

jest.mock('@/services/files/textFiles', () => ({ pickFile: jest.fn() }));

const expectAllOfIt = async () => {
    expect(['unreadable', 'newer-data', 'read-failed'].filter(isShown)).toEqual([]);
    expect(['run-count-value', 'pattern-picker'].map(text)).toEqual([
        '42',
        expect.stringContaining('Рифф 🥁'),
    ]);
    await press('open-settings');
    expect(screen.getByTestId('ears-only-true')).toBeChecked();
    await press('go-back', 'open-routines');
    expect(text('routine-item')).toMatch(/^Daily2 steps/);

    await press('go-back', 'open-stats');
    for (const [row, accuracy, input] of [
        [0, '82.5%', 'MIDI'],
        [1, '90%', 'Microphone'],
    ]) {
        await press(screen.getAllByTestId('history-item')[row]);
        expect(['result-accuracy', 'result-input'].map(text)).toEqual([accuracy, input]);
        await press('go-back');
    }
    await press(screen.getAllByTestId('history-item')[2]);
    expect(['result-accuracy', 'result-latency'].map(text)).toEqual([
        '79%',
        expect.stringContaining('230 ms'),
    ]);
    await press('go-back', 'go-back');
};

// The fixtures are what the app wrote. They are never edited: a later format gets fixtures of its own.
it('opens a store of format 3 whole', async () => {
    await openApp({ storage: createFaultyStore(new Map(Object.entries(stored))), route: EARBUDS });
    expect(text('input-picker')).toContain('Input: Microphone');
    await expectAllOfIt();
});

it('imports the backup of a microphone player whole, and neither turns the microphone on nor asks for it', async () => {
    const app = await openApp({ route: EARBUDS, preferences: null, purchase: 'lifetime' });
    const file = structuredClone(backup);
    // As if it had been put there by hand.
    file.data.settings.data.input = 'microphone';
    pickFile.mockResolvedValueOnce({ bytes: 1, readText: async () => JSON.stringify(file) });
    await press('open-settings', 'backup-import', 'backup-confirm', 'go-back');
    await app.restart();
    await expectAllOfIt();
    expect(text('current-output')).toMatch(/Calibrated: 230 ms/);
    const profileKey = `rt:profile:${EARBUDS.id}`;
    expect(app.storage.values.get(profileKey)).toBe(stored[profileKey]);
    expect(text('input-picker')).toContain('Input: Touch');
    await press('start-run');
    await wait(1000);
    expect([app.clock().isPlaying, app.room.openings]).toEqual([true, 0]);
});

it('knows a routine that was edited here for newer than the one in its backup', async () => {
    await openApp({ storage: createFaultyStore(new Map(Object.entries(stored))), route: EARBUDS });
    jest.setSystemTime(new Date(2027, 0, 9));
    await press('open-routines', 'routine-edit');
    type('routine-name', 'Nightly');
    pickFile.mockResolvedValueOnce({ bytes: 1, readText: async () => JSON.stringify(backup) });
    await press('routine-save', 'go-back', 'open-settings', 'backup-import');
    expect(text('backup-result')).toMatch(/nothing to add/);
});
