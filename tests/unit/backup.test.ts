import { range } from '@/core/utils/numbers';
import { asDeleted } from '@/core/progress/summary';
import { readBackup, writeBackup } from '@/storage/backup/backupFile';
import { choicesOf, DEFAULT_PREFERENCES } from '@/storage/preferencesFormat';

import format2 from '../fixtures/format-2.json';
import { openDevice } from '../helpers/backupDevice';
import { createFaultyStore } from '../helpers/faultyStore';
import { CLASSIC, storedRun } from '../helpers/runs';

jest.mock('@/services/files/textFiles', () => ({ offerJsonFile: jest.fn(), pickFile: jest.fn() }));

const timeOf = (day) => `2027-01-0${day}T12:00:00.000Z`;
const routine = (name, editedOn = 1) => ({
    id: 'mine',
    builtIn: false,
    pro: true,
    name,
    steps: [CLASSIC],
    createdAt: timeOf(1),
    updatedAt: timeOf(editedOn),
});
const profile = (kind, offsetMs, source = 'calibration') => ({
    routeId: `picked:${kind}`,
    kind,
    label: '',
    input: 'touch',
    offsetMs,
    leadMs: null,
    measuredAt: timeOf(1),
    source,
});
const dataWith = ({ choices, ...data }) => ({
    choices: choicesOf({ ...DEFAULT_PREFERENCES, ...choices }),
    calibrations: [],
    routines: [],
    rhythms: [],
    entries: [],
    ...data,
});
const FULL = dataWith({
    choices: { language: 'fi', pickedOutput: 'bluetooth', setup: { ...CLASSIC, silentBars: 2 } },
    calibrations: [profile('bluetooth', 180)],
    routines: [routine('Шаффл 🥁 é')],
    entries: [
        asDeleted(storedRun(-1)),
        ...range(90).map((index) => storedRun(index, { clickOn: 'bar' })),
    ],
});

const merged = async (own, backup) => {
    const device = await openDevice();
    await device.take(dataWith({ ...own, routines: [] }));
    for (const made of own.routines ?? [])
        await device.routines.getState().update(made.id, () => made);
    await device.take(dataWith(backup));
    expect(await device.take(dataWith(backup))).toBe('nothingNew');
    return device.contents();
};

it.each([
    ['a byte-order mark', (text) => `\uFEFF${text}\n`],
    [
        'indenting and Windows line ends',
        (text) => JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n'),
    ],
    ['another encoding', (text) => Buffer.from(text, 'latin1').toString()],
])('reads the same after an editor has saved it with %s', async (_, save) => {
    expect(await readBackup(save(await writeBackup(FULL)))).toEqual({ data: FULL, leftOut: 0 });
});

it('calls a file cut wherever it is cut', async () => {
    const text = await writeBackup({ ...FULL, entries: FULL.entries.slice(0, 2) });
    for (const length of range(text.length).slice(1))
        await expect(readBackup(text.slice(0, length))).rejects.toMatchObject({ fault: 'cut' });
});

it('calls a file newer when any one part of it is', async () => {
    const text = await writeBackup(FULL);
    const versions = [...text.matchAll(/"v":/g)];
    expect(versions).toHaveLength(7);
    for (const { index } of versions) {
        const newer = `${text.slice(0, index)}"v":9${text.slice(index + 4)}`;
        await expect(readBackup(newer)).rejects.toMatchObject({ fault: 'newer' });
    }
});

it.each(['', ' \n', 'null', '[]', '7', 'RT1-eyJ2IjoxfQ', '{"v":1,"data":{}}', '\u0089PNG'])(
    'calls %j no backup',
    (text) => expect(readBackup(text)).rejects.toMatchObject({ fault: 'notBackup' }),
);

it('loses nothing when the app dies between any two writes of an import, and finishes at the next', async () => {
    const own = storedRun(500);
    const outcomes = [];
    for (const writes of range(7)) {
        const storage = createFaultyStore();
        const device = await openDevice(storage);
        await device.progress.getState().saveRun(own);
        storage.writesLeft = writes;
        outcomes.push(await device.take(FULL));

        const restarted = await openDevice(createFaultyStore(storage.values));
        expect((await restarted.contents()).entries).toContainEqual(own);
        await restarted.take(FULL);
        expect(await restarted.contents()).toEqual({
            ...FULL,
            choices: { ...FULL.choices, pickedOutput: 'speaker' },
            entries: [...FULL.entries, own],
        });
    }
    expect(outcomes).toEqual([...Array(6).fill('failed'), 'imported']);
});

it('brings a store of format 2 back whole', async () => {
    const old = await openDevice(createFaultyStore(new Map(Object.entries(format2))));
    const fresh = await openDevice();
    await fresh.take(await old.contents());
    const stateOf = ({ profiles, routines, progress, preferences }) => [
        profiles.getState().items,
        routines.getState().items,
        progress.getState().summary,
        choicesOf(preferences.getState()),
    ];
    expect(stateOf(fresh)).toEqual(stateOf(old));
    expect(fresh.profiles.getState().items.map(({ medianMs }) => medianMs)).toEqual([160, -20]);
});

it('neither brings back nor deletes a run that only one side has deleted', async () => {
    const [first, second, third] = range(3).map((index) => storedRun(index));
    const own = [asDeleted(first), second];
    const { entries } = await merged(
        { entries: own },
        { entries: [first, asDeleted(second), third, third] },
    );
    expect(entries).toEqual([...own, third]);
});

it.each([
    ['in the backup alone', routine('First'), routine('Theirs', 2), ['Theirs']],
    ['on the device alone', routine('Ours', 2), routine('First'), ['Ours']],
    ['on both, last on the device', routine('Ours', 3), routine('Theirs', 2), ['Ours', 'Theirs']],
    ['on both, last in the backup', routine('Ours', 2), routine('Theirs', 3), ['Ours', 'Theirs']],
    ['on both alike', routine('Same', 2), routine('Same', 3), ['Same']],
])('keeps the edits to a routine that was edited %s', async (_, ours, theirs, names) => {
    const { routines } = await merged({ routines: [ours] }, { routines: [theirs] });
    expect(routines.map(({ name }) => name)).toEqual(names);
});

it('keeps only the newest version of a routine that release 1.1.0 exported after each edit', async () => {
    const device = await openDevice();
    for (const day of [1, 2, 4, 3])
        await device.take(dataWith({ routines: [routine(`Day ${day}`, day)] }));
    expect(device.routines.getState().items.map(({ name }) => name)).toEqual(['Day 4']);
});

it.each([
    ['a run', ({ runs }) => (runs[0].data[1][3] = 'x'), { entries: FULL.entries.toSpliced(1, 1) }],
    ['a page of runs', ({ runs }) => (runs[2] = null), { entries: FULL.entries.slice(0, 80) }],
    ['a routine', ({ routines }) => routines[0].data.steps.push({}), { routines: [] }],
    ['a calibration', ({ calibrations }) => (calibrations[0].data = 7), { calibrations: [] }],
    [
        'a setting',
        ({ settings }) => (settings.data.language = 7),
        { choices: { ...FULL.choices, language: null } },
    ],
    ['the settings', (data) => delete data.settings, { choices: dataWith({}).choices }],
])('leaves out %s that is damaged, counts it, and reads the rest', async (_, damage, rest) => {
    const file = JSON.parse(await writeBackup(FULL));
    damage(file.data);
    expect(await readBackup(JSON.stringify(file))).toEqual({
        data: { ...FULL, ...rest },
        leftOut: 1,
    });
});

it('takes a calibration over an automatic profile, but not over a calibration', async () => {
    const device = await openDevice();
    for (const own of [
        profile('speaker', 10),
        profile('wired', 20, 'auto'),
        profile('other', 5, 'auto'),
    ])
        await device.profiles.getState().update(own.routeId, () => own);
    await device.take(dataWith({ calibrations: [profile('speaker', 30), profile('wired', 40)] }));
    expect((await device.contents()).calibrations).toEqual([
        profile('speaker', 10),
        profile('wired', 40),
    ]);
});

it('takes each setting that the player has not changed, whatever the app has stored by itself', async () => {
    const device = await openDevice();
    device.preferences.getState().change({ runsSinceInterstitial: 2, clickSound: 'rim' });
    device.preferences.getState().changeSetup({ bpm: 77 });
    await device.take(
        dataWith({
            choices: {
                clickSound: 'beep',
                appearance: 'dark',
                setup: { ...CLASSIC, bpm: 140, bars: 16 },
            },
        }),
    );
    expect(device.preferences.getState()).toMatchObject({
        runsSinceInterstitial: 2,
        clickSound: 'rim',
        appearance: 'dark',
        setup: { bpm: 77, bars: 16 },
    });
});

it('reports progress that only rises through a long import', async () => {
    const shares = [];
    const entries = range(2100).map((index) => storedRun(index));
    await (await openDevice()).take(dataWith({ entries }), (share) => shares.push(share));
    expect(shares.map((share) => share.toFixed(2))).toEqual(['0.00', '0.67', '0.83']);
});
