import { readFileSync } from 'node:fs';

import { isKeptRun } from '@/core/progress/summary';
import { readShareCode } from '@/core/runs/shareCode';
import { scoreOffsets } from '@/core/scoring/score';

import scores from '../fixtures/scores.json';
import { openDevice } from '../helpers/backupDevice';
import { createFaultyStore } from '../helpers/faultyStore';

jest.mock('@/services/files/textFiles', () => ({ offerJsonFile: jest.fn(), pickFile: jest.fn() }));

const scoreOf = (offsets, strayCount) => {
    const { accuracyPct, grade } = scoreOffsets(offsets, strayCount);
    return [accuracyPct, grade];
};
const openFixture = async (name) => {
    const text = readFileSync(`tests/fixtures/${name}.json`, 'utf8');
    if (name.startsWith('format'))
        return openDevice(createFaultyStore(new Map(Object.entries(JSON.parse(text)))));
    const device = await openDevice();
    expect(await device.importText(text)).toBe('imported');
    return device;
};

it.each(Object.entries(scores.runs))(
    'opens %s whole, with the scores that it had',
    async (name, runs) => {
        const device = await openFixture(name);
        const { entries } = await device.contents();
        expect(
            entries.map((run) =>
                isKeptRun(run)
                    ? [run.id, run.patternId, ...scoreOf(run.offsets, run.strayTimesMs.length)]
                    : [run.id],
            ),
        ).toEqual(runs);
        expect(device.health.getState()).toMatchObject({
            hasUnreadable: false,
            didReadFail: false,
        });
    },
);

it.each([
    ['backup-1', 'format-1'],
    ['backup-2', 'format-3'],
])('finds in %s all that %s holds', async (backup, store) => {
    expect(await (await openFixture(backup)).contents()).toEqual(
        await (await openFixture(store)).contents(),
    );
});

it.each(scores.codes.map(([code, setup, ...score]) => [setup, code, score]))(
    'opens a released code for %j, with the score that it had',
    (setup, code, score) => {
        const { offsets, strayCount, ...read } = readShareCode(code);
        expect([read, scoreOf(offsets, strayCount)]).toEqual([setup, score]);
    },
);
