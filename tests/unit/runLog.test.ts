import * as fc from 'fast-check';

import { range } from '@/core/utils/numbers';
import { practiceOn } from '@/core/progress/practice';
import { recordsByPattern } from '@/core/progress/records';
import { createRunLog } from '@/storage/runLog';

import { seededRandom } from '../../bench/support/random';
import format1 from '../fixtures/format-1.json';
import { createFaultyStore } from '../helpers/faultyStore';
import { CLASSIC, storedRun } from '../helpers/runs';

const save = async (log, runs) => {
    for (const run of runs) {
        await log.add(run);
        await log.pack();
    }
};
const filled = async (runs) => {
    const store = createFaultyStore();
    await save(createRunLog(store), runs);
    return store.values;
};
const runsUpTo = (count) => range(count).map((index) => storedRun(index, { offsetMs: 20 }));

/** What a fresh start finds. */
const reopen = async (values) => {
    const log = createRunLog(createFaultyStore(values));
    const { summary, hasUnreadable } = await log.overview();
    const { runs } = await log.recent(1e6, 0);
    return {
        runs: runs.reverse(),
        total: practiceOn(summary.practice).runs,
        bests: summary.bests,
        hasUnreadable,
    };
};
const jittery = (values, random) => {
    const pause = async () => {
        for (let turns = random() ** 4 * 300; turns > 0; turns--) await null;
    };
    return createRunLog(Object.assign(createFaultyStore(values), { pause }));
};
const chunkKeys = (values) => [...values.keys()].filter((key) => key.startsWith('rt:runs:')).sort();

it('keeps every run and an agreeing summary when the app dies between any two writes of a packing', async () => {
    const runs = [...runsUpTo(79), storedRun(79)];
    const before = await filled(runs.slice(0, -1));
    // One write adds the run, one writes the chunk, forty remove loose runs and one writes the index.
    for (const writes of range(43)) {
        const store = Object.assign(createFaultyStore(new Map(before)), { writesLeft: writes + 1 });
        await save(createRunLog(store), runs.slice(-1)).catch(() => {});
        const expected = {
            runs,
            total: 80,
            bests: {
                'classic@100': {
                    runId: 'run-79',
                    accuracyPct: 100,
                    setup: { ...CLASSIC, bars: 1 },
                },
            },
            hasUnreadable: false,
        };
        expect(await reopen(store.values)).toEqual(expected);
        expect(await reopen(store.values)).toEqual(expected);
    }
});

it('agrees with its runs when the app dies between any two writes of a deletion', async () => {
    const [best, ...others] = [storedRun(-1), ...runsUpTo(50)];
    const before = await filled([best, ...others]);
    const recordHolders = [];
    for (const writes of range(3)) {
        const store = Object.assign(createFaultyStore(new Map(before)), { writesLeft: writes });
        await createRunLog(store)
            .remove([best])
            .catch(() => {});
        const { runs, total, bests } = await reopen(store.values);
        expect([total, bests['classic@100'].runId]).toEqual([51, runs[0].id]);
        recordHolders.push(runs[0].id);
    }
    expect(recordHolders).toEqual(['run--1', 'run--1', 'run-0']);
});

it('refuses a run when the store is full, loses none, and has room again after deletions', async () => {
    const runs = runsUpTo(39).map((run) => ({ ...run, challengeOfRunCode: 'x'.repeat(100) }));
    const store = createFaultyStore(await filled(runs));
    store.capacity = [...store.values.values()].join('').length + 20;
    const log = createRunLog(store);
    await expect(log.add(storedRun(39))).rejects.toThrow('full');
    await log.remove([runs[0]]);
    await log.add(storedRun(39));
    await expect(log.pack()).rejects.toThrow('full');
    expect((await reopen(store.values)).runs).toEqual([...runs.slice(1), storedRun(39)]);
});

it('changes nothing when runs that it holds, or has deleted, are added again', async () => {
    const runs = runsUpTo(45);
    const store = createFaultyStore(await filled(runs));
    const log = createRunLog(store);
    await log.remove([runs[3]]);
    await log.remove([runs[43]]);
    await log.overview();
    const before = new Map(store.values);
    await save(log, [...runs.slice(0, 10), ...runs.slice(40)]);
    expect(store.values).toEqual(before);
    expect(await reopen(store.values)).toMatchObject({ total: 45, runs: { length: 43 } });
});

it('counts a packed run once when it is added again while reads fail', async () => {
    const runs = runsUpTo(40);
    const store = Object.assign(createFaultyStore(await filled(runs)), { canRead: false });
    await createRunLog(store).add(runs[7]);
    expect(await reopen(store.values)).toMatchObject({ total: 40, runs });
});

it.each([5, 42])('replaces run %i, which takes the record and is counted once', async (index) => {
    const values = await filled(runsUpTo(45));
    await createRunLog(createFaultyStore(values)).replace(storedRun(index));
    const { total, runs, bests } = await reopen(values);
    expect([total, runs[index], bests['classic@100'].runId]).toEqual([
        45,
        storedRun(index),
        `run-${index}`,
    ]);
});

it('rebuilds an index that was worked out by other scoring rules', async () => {
    const values = await filled(runsUpTo(40));
    const index = JSON.parse(values.get('rt:index'));
    index.data.bests['classic@100'].accuracyPct = 12;
    const bestWith = async (scoring) => {
        values.set('rt:index', JSON.stringify({ ...index, data: { ...index.data, scoring } }));
        return (await reopen(values)).bests['classic@100'].accuracyPct;
    };
    expect([await bestWith(index.data.scoring), await bestWith(1)]).toEqual([12, 80]);
});

it('has every run of format 1 when the app dies between any two writes after the upgrade', async () => {
    const { runs, bests } = await reopen(new Map(Object.entries(format1)));
    expect(runs).toHaveLength(40);
    for (const writes of range(5)) {
        const store = Object.assign(createFaultyStore(new Map(Object.entries(format1))), {
            writesLeft: writes,
        });
        const log = createRunLog(store);
        await log.overview();
        // Rewrites the old chunk in the new format.
        await log.replace(runs[3]).catch(() => {});
        expect(await reopen(store.values)).toEqual({
            runs,
            bests,
            total: 41,
            hasUnreadable: false,
        });
    }
});

it('rejects when a read fails, and writes nothing', async () => {
    const values = await filled(runsUpTo(45));
    const store = Object.assign(createFaultyStore(new Map(values)), { canRead: false });
    const log = createRunLog(store);
    for (const call of [log.overview(), log.pack(), log.recent(1, 0), log.remove([storedRun(0)])])
        await expect(call).rejects.toThrow('read');
    expect(store.values).toEqual(values);
});

it.each([
    ['damaged', '{"v":1,"data":[["run'],
    ['from a newer version', '{"v":99,"data":{"runs":[]}}'],
])('leaves a value that is %s as it is, reports it, and loads the rest', async (_, bad) => {
    const values = await filled(runsUpTo(85));
    const badKeys = [
        chunkKeys(values)[0],
        [...values.keys()].find((key) => key.startsWith('rt:run:')),
    ];
    badKeys.forEach((key) => values.set(key, bad));
    await save(createRunLog(createFaultyStore(values)), runsUpTo(140).slice(85));

    const { runs, hasUnreadable } = await reopen(values);
    expect([runs.length, hasUnreadable]).toEqual([140 - 40 - 1, true]);
    expect(badKeys.map((key) => values.get(key))).toEqual([bad, bad]);
});

it('keeps a damaged row when its chunk is rewritten, and rebuilds a damaged index', async () => {
    const runs = runsUpTo(40);
    const values = await filled(runs);
    const [key] = chunkKeys(values);
    values.set(key, values.get(key).replace('"classic"', '"unknown"')).set('rt:index', '???');
    await createRunLog(createFaultyStore(values)).remove([runs[5]]);
    expect(values.get(key)).toContain('"unknown"');
    expect(await reopen(values)).toMatchObject({
        total: 39,
        hasUnreadable: true,
        runs: { length: 38 },
    });
});

it.each(range(25))(
    'two tabs that save at once lose nothing and count nothing twice (seed %i)',
    async (seed) => {
        const random = seededRandom(seed);
        const runs = runsUpTo(130);
        const values = await filled(runs.slice(0, 30));
        const tab = (parity) =>
            save(
                jittery(values, random),
                runs.slice(30).filter((_, index) => index % 2 === parity),
            );
        await Promise.all([tab(0), tab(1)]);
        expect(await reopen(values)).toMatchObject({ runs, total: 130 });
    },
);

it('never brings back a run that is deleted while another window packs it', async () => {
    const runs = [storedRun(-1), ...runsUpTo(39)];
    const before = new Map();
    for (const run of runs) await createRunLog(createFaultyStore(before)).add(run);
    // Each window is held up before each of its reads and writes in turn, while the other finishes.
    const pack = (log) => log.pack();
    const remove = (log) => log.remove([runs[0]]).then(log.overview);
    for (const [slow, quick] of [
        [pack, remove],
        [remove, pack],
    ]) {
        for (const step of [...range(12), 44, 45, 46, 47, 48]) {
            const values = new Map(before);
            let steps = 0;
            const other = () => quick(createRunLog(createFaultyStore(values)));
            const pause = async () => steps++ === step && (await other());
            await slow(createRunLog(Object.assign(createFaultyStore(values), { pause })));
            if (steps <= step) await other();
            expect(await reopen(values)).toMatchObject({
                runs: runs.slice(1),
                total: 40,
                bests: { 'classic@100': { accuracyPct: 80 } },
            });
        }
    }
});

it.each(range(15))(
    'keeps to the deletions of two windows that also save (seed %i)',
    async (seed) => {
        const random = seededRandom(seed);
        const runs = runsUpTo(60);
        const values = await filled(runs.slice(0, 36));
        const use = async (log, parity) => {
            for (const index of range(12).map((turn) => 2 * turn + parity)) {
                await save(log, [runs[36 + index]]);
                await log.remove([runs[index]]);
                await log.overview();
            }
        };
        await Promise.all([0, 1].map((parity) => use(jittery(values, random), parity)));
        expect(await reopen(values)).toMatchObject({ runs: runs.slice(24), total: 60 });
    },
);

it('clears the note of a deletion after a minute', async () => {
    const values = await filled(runsUpTo(2));
    await createRunLog(createFaultyStore(values)).remove([storedRun(0)]);
    await reopen(values);
    expect(values.size).toBe(3);
    const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 61_000);
    expect(await reopen(values)).toMatchObject({ total: 2, runs: { length: 1 } });
    later.mockRestore();
    expect(values.size).toBe(2);
});

it('deletes a run from a full store of format 1', async () => {
    const runs = range(80).map((index) => storedRun(index, { bpm: 40 + (index % 20) }));
    const values = await filled(runs);
    for (const key of chunkKeys(values)) {
        const rows = JSON.parse(values.get(key)).data.map(([id, time, day, offsets, { bpm }]) => [
            id,
            time,
            day,
            'classic',
            bpm,
            1,
            0,
            offsets,
            [],
            null,
            null,
        ]);
        values.set(key, JSON.stringify({ v: 1, data: rows }));
    }
    values.delete('rt:index');
    const capacity = [...values.values()].join('').length;
    await createRunLog(Object.assign(createFaultyStore(values), { capacity })).remove([runs[33]]);
    expect(await reopen(values)).toMatchObject({ total: 80, runs: { length: 79 } });
});

it('lists recent runs with no gap where imported runs fall between its own', async () => {
    const runs = runsUpTo(280);
    const log = createRunLog(createFaultyStore(await filled(runs.filter((_, at) => at % 7 > 0))));
    await log.addAll(runs);
    for (const count of [1, 50, 100, 280]) {
        const recent = (await log.recent(count, Infinity)).runs;
        expect(recent.length).toBeGreaterThanOrEqual(count);
        expect(recent).toEqual(runs.slice(-recent.length).reverse());
    }
});

it('reads no chunk to start or to save, and only the newest for recent history', async () => {
    const store = createFaultyStore(await filled(runsUpTo(439)));
    const chunksRead = () => store.readKeys.filter((key) => key.startsWith('rt:runs:'));
    const log = createRunLog(store);
    await log.overview();
    await save(log, [storedRun(439)]);
    expect(chunksRead()).toEqual([]);

    const { runs, hasMore } = await log.recent(50, Infinity);
    expect([runs[0].id, runs.length, hasMore, chunksRead().length]).toEqual([
        'run-439',
        80,
        true,
        2,
    ]);
});

it('has the records and clean tempos that the kept runs give, after any saves and deletes', async () => {
    const ACCURACY_AT = { 0: 100, 20: 80, 50: 50, null: 0 };
    const anySave = fc.record({
        patternId: fc.constantFrom('classic', 'waltz'),
        bpm: fc.integer({ min: 100, max: 108 }),
        offsetMs: fc.constantFrom(0, 20, 50, null),
        // Out of order, as after the date is set back.
        startedAt: fc.integer({ min: 0, max: 1000 }).map((hours) => Date.UTC(2027, 0, 1, hours)),
    });
    await fc.assert(
        fc.asyncProperty(
            fc.array(fc.oneof(anySave, anySave, anySave, fc.nat()), {
                maxLength: 160,
                size: 'max',
            }),
            async (actions) => {
                const log = createRunLog(createFaultyStore());
                const kept = [];
                for (const [index, action] of actions.entries()) {
                    if (typeof action === 'object')
                        await save(log, [kept[kept.push(storedRun(index, action)) - 1]]);
                    else if (kept.length > 0)
                        await log.remove(kept.splice(action % kept.length, 1));
                }
                const { summary } = await log.overview();
                const expected = {};
                for (const { patternId, bpm, offsets } of kept.filter(
                    (run) => run.offsets[0] !== null,
                )) {
                    expected[`${patternId}@${bpm}`] = Math.max(
                        expected[`${patternId}@${bpm}`] ?? 0,
                        ACCURACY_AT[offsets[0]],
                    );
                }
                expect(
                    Object.fromEntries(
                        Object.entries(summary.bests).map(([key, best]) => [key, best.accuracyPct]),
                    ),
                ).toEqual(expected);
                for (const { patternId, cleanBpm } of recordsByPattern(summary.bests)) {
                    const clean = kept
                        .filter((run) => run.patternId === patternId && run.offsets[0] === 0)
                        .map(({ bpm }) => bpm);
                    expect(cleanBpm).toBe(clean.length > 0 ? Math.max(...clean) : null);
                }
                expect(practiceOn(summary.practice).runs).toBe(
                    actions.filter((action) => typeof action === 'object').length,
                );
            },
        ),
        { numRuns: 30 },
    );
});
