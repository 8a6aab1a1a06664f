import { createCollections } from '@/storage/collections';
import { createRunLog } from '@/storage/runLog';

import { openApp, press, type, wait } from '../helpers/app';
import { createFaultyStore } from '../helpers/faultyStore';

// The one change that a new field takes.
jest.mock('@/core/schedule/setup', () => {
    const v = require('valibot');
    const setup = jest.requireActual('@/core/schedule/setup');
    setup.setupSchema.entries.swingPct = v.optional(v.number());
    return setup;
});

it('keeps a field added to the setup through saving, a routine, its editor and a restart', async () => {
    const storage = createFaultyStore();
    const { routines, preferences } = createCollections(storage);
    const step = { patternId: 'classic', bpm: 240, bars: 1, swingPct: 66 };
    const createdAt = new Date().toISOString();
    await routines.update('mine', () => ({
        id: 'mine',
        builtIn: false,
        pro: true,
        name: 'Swing',
        steps: [step],
        createdAt,
        updatedAt: createdAt,
    }));
    const app = await openApp({
        storage,
        purchase: 'lifetime',
        preferences: { bpm: 239, bars: 1, swingPct: 58 },
    });

    await press('tempo-up');
    await app.playRun(0);
    await app.restart();
    await press('open-routines', 'routine-edit');
    type('routine-name', 'Renamed');
    await press('routine-save');
    await app.restart();
    await press('open-routines', 'routine-item');
    await app.tapAlong(0);
    await wait();

    const log = createRunLog(storage);
    expect((await preferences.list()).items[0].setup).toEqual({ ...step, swingPct: 58 });
    expect((await routines.list()).items).toMatchObject([{ name: 'Renamed', steps: [step] }]);
    expect((await log.all()).entries).toMatchObject([
        { swingPct: 58 },
        { swingPct: 66, routineId: 'mine' },
    ]);
    expect(Object.keys((await log.overview()).summary.bests)).toHaveLength(2);
});
