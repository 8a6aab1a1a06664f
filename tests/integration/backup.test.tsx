import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { disk } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { range } from '@/core/utils/numbers';
import { createCollections } from '@/storage/collections';
import { createRunLog } from '@/storage/runLog';

import backup1 from '../fixtures/backup-1.json';
import format1 from '../fixtures/format-1.json';
import { isShown, openApp, press, text, texts, wait } from '../helpers/app';
import { calibratePicked } from '../helpers/calibrating';
import { createFaultyStore } from '../helpers/faultyStore';
import { storedRun } from '../helpers/runs';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
    const files = new Map();
    class File {
        constructor(...parts) {
            this.uri = parts.join('/');
        }
        create = () => files.set(this.uri, '');
        write = (contents) => files.set(this.uri, contents);
        text = async () => files.get(this.uri).toString();
        delete = () => files.delete(this.uri);
        get size() {
            return files.get(this.uri).length;
        }
    }
    return { File, Paths: { cache: 'cache' }, disk: files };
});

const openSettings = async (storage = createFaultyStore()) => {
    const app = await openApp({ storage, route: null, preferences: null });
    await press('open-settings');
    return app;
};
const exported = async (button = 'backup-export') => {
    await press(button);
    await wait(10);
    return disk.get(shareAsync.mock.lastCall[0]);
};
const pick = async (contents) => {
    disk.set('picked', contents);
    // As in Expo Go on Android, where the picker's copy cannot be read.
    getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => ({
        assets: [{ uri: copyToCacheDirectory ? 'forbidden' : 'picked' }],
    }));
    await press('backup-import');
};
const format1Store = () => createFaultyStore(new Map(Object.entries(format1)));
const contentsOf = async ({ values }) => {
    const store = createFaultyStore(values);
    const { preferences, profiles, routines } = createCollections(store);
    const log = createRunLog(store);
    return Promise.all([
        log.all(),
        log.overview(),
        preferences.list(),
        profiles.list(),
        routines.list(),
    ]);
};

// The web build exported this from the store of format 1. Every later release has to open it.
const file = JSON.stringify(backup1);

it('brings a store of format 1 back whole on a fresh install, without Pro, and only once', async () => {
    await openSettings(format1Store());
    const fresh = await exported();
    screen.unmount();
    const { storage } = await openSettings();
    await pick(fresh);
    expect(texts('backup-addition')).toEqual([
        'Runs40',
        'Deleted runs, for your streak and totals1',
        'Routines1',
        'Calibrations1',
        'Settings6',
    ]);
    await press('backup-confirm');
    expect(text('backup-result')).toBe('The backup has been added.');
    expect(await contentsOf(storage)).toEqual(await contentsOf(format1Store()));
    expect(screen.getByTestId('appearance-dark')).toBeChecked();

    const before = new Map(storage.values);
    await pick(file);
    expect([text('backup-result'), isShown('backup-confirm')]).toEqual([
        expect.stringMatching(/nothing to add/),
        false,
    ]);
    expect([storage.values, disk.has('picked')]).toEqual([before, true]);

    await press('go-back');
    expect([text('run-count-value'), isShown('open-paywall')]).toEqual(['41', true]);
    expect(text('current-output')).toMatch(/Bluetooth.*181 ms/);
    expect(fresh).not.toMatch(/yearly|expiresAt/);
});

it('names the cause of each refusal, and changes nothing until it is confirmed', async () => {
    const { storage } = await openSettings();
    const before = new Map(storage.values);
    const unread = () => {
        throw new Error('unreadable');
    };
    for (const [contents, cause] of [
        ['{"name":"something else"}', /not a Rhythm Trainer backup/],
        [file.slice(0, -200), /cut short/],
        ['', /not a Rhythm Trainer backup/],
        [file.replace('"v":1', '"v":99'), /newer version/],
        [JSON.stringify({ ...backup1, data: 7 }), /damaged/],
        [{ length: 50_000_001, toString: unread }, /over 50 MB/],
        [{ length: 1, toString: unread }, /could not be opened/],
    ]) {
        await pick(contents);
        expect(text('backup-result')).toMatch(cause);
    }
    getDocumentAsync.mockResolvedValueOnce({ assets: null });
    await press('backup-import');
    await pick(file);
    await press('prompt-close');
    expect(['backup-result', 'backup-confirm'].map(isShown)).toEqual([false, false]);

    storage.canRead = false;
    await pick(file);
    expect(text('backup-result')).toMatch(/saved data could not be loaded/);
    expect(storage.values).toEqual(before);
});

it('imports the rest of a backup with a damaged run, and says how many it left out', async () => {
    await openSettings();
    await pick(file.replace('"7-8","bpm":101,"bars":4,"str', '"7-8","bpm":1,"bars":4,"str'));
    expect([texts('backup-addition')[0], text('backup-left-out')]).toEqual([
        'Runs39',
        'Damaged items left out: 1.',
    ]);
    await press('backup-confirm');
    expect(text('backup-result')).toBe('The backup has been added. Damaged items left out: 1.');
});

it('leaves a choice that equals the default as it is, also after a restart', async () => {
    const app = await openSettings();
    const choices = ['run-bars-8', 'click-sound-wood', 'appearance-system'];
    await press(...choices);
    await app.restart();
    await press('open-settings');
    await pick(file);
    expect(texts('backup-addition')).toContain('Settings3');
    await press('backup-confirm');
    for (const choice of choices) expect(screen.getByTestId(choice)).toBeChecked();
});

it('says so when the store fills part-way, and adds the rest at the next import', async () => {
    const { storage } = await openSettings();
    storage.capacity = 2000;
    await pick(file);
    await press('backup-confirm');
    expect([text('backup-result'), isShown('remove-oldest')]).toEqual([
        expect.stringMatching(/^Not all/),
        true,
    ]);

    storage.capacity = Infinity;
    await pick(file);
    expect(texts('backup-addition')).toEqual([
        'Runs39',
        'Deleted runs, for your streak and totals1',
    ]);
    await press('backup-confirm');
    expect(await contentsOf(storage)).toEqual(await contentsOf(format1Store()));
    expect(isShown('store-full')).toBe(false);
});

it('says so when the file cannot be handed over, or lacks damaged data', async () => {
    const storage = format1Store();
    storage.values.set('rt:routine:broken', '{');
    await openSettings(storage);
    shareAsync.mockRejectedValueOnce(new Error('no room'));
    await exported();
    expect(text('backup-result')).toMatch(/could not be made/);
    await exported();
    expect(text('backup-result')).toMatch(
        /^If you saved or sent the file.*: 40.*could not be read/,
    );
});

it('gives a free player a way out of a full store, which keeps records and streak and which a backup undoes', async () => {
    const storage = createFaultyStore();
    const dayMs = 86_400_000;
    // The oldest holds the record.
    const runs = range(41).map((day) =>
        storedRun(day, {
            bars: 8,
            offsetMs: day === 0 ? 0 : -20,
            startedAt: Date.now() - (41 - day) * dayMs,
        }),
    );
    await createRunLog(storage).addAll(runs);
    const app = await openApp({ storage });
    storage.capacity = [...storage.values.values()].join('').length;
    await app.playRun(20);
    await wait(5000);
    expect(text('unsaved')).toMatch(/^1 run is not saved/);

    const backup = await exported('export-unsaved');
    expect([text('backup-result'), backup]).toEqual([
        expect.stringMatching(/Runs in it: 42/),
        expect.stringContaining('"bpm":200'),
    ]);

    await press('remove-oldest');
    expect(text('remove-oldest-question')).toMatch(
        /^Remove your 10 oldest runs\?This clears your history up to Dec 6, 2026/,
    );
    await press('prompt-confirm');
    expect(isShown('unsaved')).toBe(false);

    await app.restart();
    expect(['run-count-value', 'streak-value'].map(text)).toEqual(['42', '42']);
    const { runs: kept } = await createRunLog(storage).recent(100, 0);
    expect(kept.slice(1).reverse()).toEqual([runs[0], ...runs.slice(11)]);
    const { bests } = (await createRunLog(storage).overview()).summary;
    expect(bests['classic@100'].accuracyPct).toBe(100);

    storage.capacity = Infinity;
    await press('open-settings');
    await pick(backup);
    expect(texts('backup-addition')).toEqual(['Runs10']);
    await press('backup-confirm', 'go-back');
    expect(text('run-count-value')).toBe('42');
    expect((await createRunLog(storage).all()).entries.slice(0, -1)).toEqual(runs);
});

it('shows the version', async () => {
    await openSettings();
    expect(text('app-version')).toBe(`Version ${require('../../package.json').version}`);
});

it('leaves Bluetooth at 150 ms, and its scores, when a backup brings a speaker calibration', async () => {
    await calibratePicked(await openApp({ route: null }), 'speaker', -38);
    await press('open-settings');
    const withSpeaker = await exported();
    screen.unmount();

    const app = await openApp({ route: null });
    await calibratePicked(app, 'bluetooth', 150);
    await press('open-settings');
    await pick(withSpeaker);
    await press('backup-confirm');
    await wait(10);
    await app.restart();
    await app.playRun(150);
    expect(text('result-accuracy')).toBe('100%');
    await press('result-home', 'current-output');
    expect(texts('profile-item')).toEqual([
        expect.stringMatching(/^BluetoothCalibrated: 150 ms/),
        expect.stringMatching(/^SpeakerCalibrated: 0 ms/),
    ]);
});
