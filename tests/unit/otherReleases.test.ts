import { range } from '@/core/utils/numbers';
import { practiceOn } from '@/core/progress/practice';
import { NewerItemError } from '@/storage/collection';
import { createCollections } from '@/storage/collections';
import { DEFAULT_PREFERENCES, patched } from '@/storage/preferencesFormat';
import { createRunLog } from '@/storage/runLog';

import format2 from '../fixtures/format-2.json';
import format3 from '../fixtures/format-3.json';
import { createFaultyStore } from '../helpers/faultyStore';
import { CLASSIC, storedRun } from '../helpers/runs';

const SETTINGS = 'rt:settings:current';

const storeWith = (entries = {}) => {
    const store = createFaultyStore();
    const put = (key, envelope) => store.values.set(key, JSON.stringify(envelope));
    Object.entries(entries).forEach(([key, envelope]) => put(key, envelope));
    const keysUnder = (prefix) => [...store.values.keys()].filter((key) => key.startsWith(prefix));
    const collections = createCollections(store);
    return {
        ...collections,
        store,
        put,
        keysUnder,
        get: (key) => JSON.parse(store.values.get(key)),
        change: (patch) =>
            collections.preferences.update('current', (stored = DEFAULT_PREFERENCES) =>
                patched(stored, patch),
            ),
    };
};

describe('what a later release has stored', () => {
    it.each([
        [{ setup: { patternId: 'polka', bpm: 77, bars: 4 } }, { patternId: 'classic', bars: 4 }],
        [{ setup: { ...CLASSIC, bpm: 77, clickOn: 'offbeat' } }, CLASSIC],
        [{ setup: { ...CLASSIC, bpm: 77, swing: 60 }, clickSound: 'gong', haptics: true }, CLASSIC],
    ])('costs the unknown values of %j alone, and they outlast a change', async (data, setup) => {
        const { preferences, change, get, keysUnder } = storeWith({
            [SETTINGS]: { v: 2, data: { ...data, language: 'fi' } },
        });
        expect((await preferences.list()).items).toEqual([
            { ...DEFAULT_PREFERENCES, language: 'fi', setup: { ...setup, bpm: 77 } },
        ]);
        await change({ setup: { bpm: 78 } });
        expect(get(SETTINGS).data).toMatchObject({ ...data, setup: { ...data.setup, bpm: 78 } });
        expect(keysUnder('rt:aside:')).toEqual([]);
    });

    it('costs a routine its unknown step alone, which is set aside only when the steps change', async () => {
        const [key, text] = Object.entries(format2).find(([name]) =>
            name.startsWith('rt:routine:'),
        );
        const steps = [CLASSIC, { ...CLASSIC, patternId: 'polka' }];
        const data = { ...JSON.parse(text).data, steps };
        const { routines, get, keysUnder } = storeWith({ [key]: { v: 1, data } });
        expect(await routines.list()).toMatchObject({
            items: [{ steps: [CLASSIC] }],
            hasUnreadable: true,
        });
        await routines.update(data.id, (stored) => ({ ...stored, name: 'Renamed' }));
        expect([get(key).data.steps, keysUnder('rt:aside:')]).toEqual([steps, []]);
        await routines.update(data.id, (stored) => ({ ...stored, steps: [CLASSIC, CLASSIC] }));
        expect(keysUnder('rt:aside:').map((aside) => get(aside).data.steps)).toEqual([steps]);
    });

    it('keeps the delay of an unknown kind of output', async () => {
        const data = { ...JSON.parse(format3['rt:profile:bluetooth:Buds']).data, kind: 'car' };
        const { profiles } = storeWith({ 'rt:profile:bluetooth:Buds': { v: 2, data } });
        expect((await profiles.list()).items).toEqual([{ ...data, kind: 'other' }]);
    });

    it('keeps Pro that was bought as an unknown product', async () => {
        const data = {
            pro: true,
            productId: 'family',
            expiresAt: null,
            lastCheckedAt: '2027-01-01T00:00:00.000Z',
        };
        const { entitlement } = storeWith({ 'rt:entitlement:current': { v: 1, data } });
        expect((await entitlement.list()).items).toEqual([{ ...data, productId: null }]);
    });

    it('reads a run of an unknown input, and keeps its unknown details when it is scored again', async () => {
        const { id, startedAt, day, offsets } = storedRun(0);
        const details = { ...CLASSIC, bars: 1, input: 'camera', limb: 'foot' };
        const key = `rt:run:0${startedAt}:${id}`;
        const { store, get } = storeWith({
            [key]: { v: 2, data: [[id, startedAt, day, offsets, details]] },
        });
        const log = createRunLog(store);
        expect((await log.all()).entries).toEqual([storedRun(0)]);
        await log.replace(storedRun(0, { offsetMs: 5, latencyMsUsed: 20 }));
        expect(get(key).data).toEqual([
            [id, startedAt, day, [5, 5, 5, 5], { ...details, latencyMsUsed: 20 }],
        ]);
    });

    it.each([
        ['preferences', 'settings'],
        ['profiles', 'profile'],
        ['routines', 'routine'],
        ['entitlement', 'entitlement'],
    ])('neither replaces nor removes newer %s', async (kind, name) => {
        const device = storeWith({ [`rt:${name}:id`]: { v: 99, data: {} } });
        const before = new Map(device.store.values);
        expect(await device[kind].list()).toMatchObject({ items: [], hasNewer: true });
        await expect(device[kind].update('id', () => ({}))).rejects.toThrow(NewerItemError);
        await expect(device[kind].remove('id')).rejects.toThrow(NewerItemError);
        expect(device.store.values).toEqual(before);
    });

    it.each(['rt:run:1:id', 'rt:runs:1:id'])(
        'tells of newer runs in %s at every start',
        async (key) => {
            const { store } = storeWith({ [key]: { v: 99, data: [] } });
            await createRunLog(store).overview();
            expect(await createRunLog(store).overview()).toMatchObject({ hasNewer: true });
        },
    );
});

describe('an open window of release 1.1.0', () => {
    it('cannot drop a setting or a detail of a run, since it takes both for newer', async () => {
        const { store, change, get, keysUnder } = storeWith();
        await change({ language: 'fi' });
        await createRunLog(store).add(storedRun(0, { input: 'midi' }));
        expect(keysUnder('rt:').map((key) => get(key).v > 2)).toEqual([true, true]);
    });

    it('loses none of the settings that it sets aside, nor its own change', async () => {
        const { preferences, change, get, put, keysUnder } = storeWith();
        await change({ language: 'fi', setup: { patternId: 'waltz', bpm: 77 } });
        for (const bpm of [88, 99]) {
            put(`rt:aside:17000000000${bpm}:settings:current`, get(SETTINGS));
            put(SETTINGS, { v: 2, data: { setup: { ...CLASSIC, bpm }, language: null } });
            const expected = { language: 'fi', setup: { patternId: 'waltz', bpm } };
            expect((await preferences.list()).items).toMatchObject([expected]);
            await change({ appearance: 'dark' });
            expect([get(SETTINGS).data, keysUnder('rt:aside:')]).toMatchObject([expected, []]);
        }
    });

    it('misleads no total with its index, which is answered only once', async () => {
        const { store, get, put, keysUnder } = storeWith();
        const log = createRunLog(store);
        await log.addAll(range(40).map((index) => storedRun(index)));
        const { data } = JSON.parse(format2['rt:index']);
        const theirs = {
            v: 2,
            data: { ...data, chunks: keysUnder('rt:runs:'), practice: {}, hasUnreadable: true },
        };
        for (const isLeft of [false, true, true]) {
            put('rt:index', theirs);
            const { summary, hasUnreadable } = await log.overview();
            expect([practiceOn(summary.practice).runs, hasUnreadable]).toEqual([40, false]);
            expect(get('rt:index').data.hasUnreadable).toBe(isLeft);
        }
    });
});
