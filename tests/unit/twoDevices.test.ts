import * as fc from 'fast-check';

import { practiceOn } from '@/core/progress/practice';
import { isKeptRun } from '@/core/progress/summary';
import { datesAfter } from '@/core/routines/routines';
import { range } from '@/core/utils/numbers';

import { openDevice } from '../helpers/backupDevice';
import { CLASSIC, storedRun } from '../helpers/runs';

jest.mock('@/services/files/textFiles', () => ({ offerJsonFile: jest.fn(), pickFile: jest.fn() }));

const twoDevices = () => Promise.all([openDevice(), openDevice()]);

it('loses no run and duplicates none, in any sequence of playing, deleting, making room and backups', async () => {
    const anyStep = fc.tuple(
        fc.constantFrom('play', 'delete', 'makeRoom', 'export', 'import', 'import'),
        fc.constantFrom(0, 1),
        fc.nat(1000),
    );
    const check = async (steps) => {
        // Beside each device, what should have become of each run that it has heard of.
        const devices = (await twoDevices()).map((device) => ({ ...device, fates: new Map() }));
        const played = new Map();
        const files = [];
        for (const [action, side, number] of steps) {
            const { progress, fates, exportText, importText } = devices[side];
            const kept = [...fates.keys()].filter((id) => fates.get(id) === 'kept');
            if (action === 'play')
                for (const offsetMs of range(1 + (number % 30))) {
                    const run = storedRun(played.size, { offsetMs });
                    played.set(run.id, run);
                    fates.set(run.id, 'kept');
                    await progress.getState().saveRun(run);
                }
            if (action === 'delete' && kept.length > 0) {
                fates.set(kept[number % kept.length], 'deleted');
                await progress.getState().remove(played.get(kept[number % kept.length]));
            }
            if (action === 'makeRoom') {
                const oldest = await progress.getState().oldest();
                oldest.forEach(({ id }) => fates.set(id, 'forRoom'));
                await progress.getState().makeRoom(oldest);
            }
            if (action === 'export') files.push([await exportText(), new Map(fates)]);
            if (action === 'import' && files.length > 0) {
                const [text, theirs] = files[number % files.length];
                for (const [id, fate] of theirs)
                    if (!fates.has(id) || (fates.get(id) === 'forRoom' && fate === 'kept'))
                        fates.set(id, fate);
                await importText(text);
                expect(await importText(text)).toBe('nothingNew');
            }
        }
        for (const { services, fates } of devices) {
            const restarted = await openDevice(services.storage);
            const { entries } = await restarted.contents();
            const known = [...played.values()].filter(({ id }) => fates.has(id));
            expect(entries.map(({ id }) => id)).toEqual(known.map(({ id }) => id));
            expect(entries.filter(isKeptRun)).toEqual(
                known.filter(({ id }) => fates.get(id) === 'kept'),
            );
            expect(practiceOn(restarted.progress.getState().summary.practice).runs).toBe(
                fates.size,
            );
        }
    };
    await fc.assert(
        fc.asyncProperty(fc.array(anyStep, { minLength: 10, maxLength: 25, size: 'max' }), check),
        {
            numRuns: 25,
        },
    );
});

describe('a routine', () => {
    let minutes = 0;
    const edit = (device, name, id = 'mine') =>
        device.routines.getState().update(id, (stored) => ({
            id,
            builtIn: false,
            pro: true,
            name,
            steps: [{ ...CLASSIC, bpm: 40 + (minutes % 200) }],
            ...datesAfter(stored, new Date(Date.UTC(2027, 0, 1, 0, minutes++)).toISOString()),
        }));
    const send = async (from, to) => to.importText(await from.exportText());
    const namesOn = (device) =>
        device.routines
            .getState()
            .items.map(({ name }) => name)
            .sort();

    it('stays one, the newest, whichever device edits it in turn, and no old backup undoes that', async () => {
        const [a, b] = await twoDevices();
        const files = [];
        for (const [turn, from] of [a, a, a, a, b, a, b, b].entries()) {
            await edit(from, `Edit ${turn}`);
            files.push(await from.exportText());
            await (from === a ? b : a).importText(files.at(-1));
            expect([a, b].map(namesOn)).toEqual([[`Edit ${turn}`], [`Edit ${turn}`]]);
        }
        for (const file of files) expect(await a.importText(file)).toBe('nothingNew');
    });

    it('becomes two with distinct names when both edit it, and never more', async () => {
        const [a, b] = await twoDevices();
        await edit(a, 'Groove');
        await send(a, b);
        await edit(b, 'Groove');
        await edit(a, 'Groove');
        await send(a, b);
        expect(namesOn(b)).toEqual(['Groove', 'Groove (2)']);
        for (const name of ['Second', 'Third']) {
            await edit(a, name);
            await send(a, b);
            await send(b, a);
            expect([a, b].map(namesOn)).toEqual([
                ['Groove', name],
                ['Groove', name],
            ]);
        }
    });
});
