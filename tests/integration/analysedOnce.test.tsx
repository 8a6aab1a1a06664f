import { readTaps } from '@/core/analysis/reading';
import { range } from '@/core/utils/numbers';
import { createRunLog } from '@/storage/runLog';

import { openApp, text, wait } from '../helpers/app';
import { SPEAKER } from '../helpers/fakeRoutes';
import { createFaultyStore } from '../helpers/faultyStore';
import { storedRun } from '../helpers/runs';

jest.mock('@/core/analysis/reading', () => {
    const reading = jest.requireActual('@/core/analysis/reading');
    return { ...reading, readTaps: jest.fn(reading.readTaps) };
});

it('analyses each run at most once when Results opens with ten earlier ones', async () => {
    // With a calibration, the same runs are also searched for signs that it has gone stale.
    const data = {
        routeId: SPEAKER.id,
        kind: SPEAKER.kind,
        label: SPEAKER.label,
        offsetMs: 0,
        measuredAt: '2026-12-01T12:00:00.000Z',
        source: 'calibration',
    };
    const storage = createFaultyStore(
        new Map([[`rt:profile:${SPEAKER.id}`, JSON.stringify({ v: 1, data })]]),
    );
    const log = createRunLog(storage);
    for (const index of range(10))
        await log.add(storedRun(index - 2000, { bars: 4, bpm: 200, routeId: SPEAKER.id }));
    const app = await openApp({ storage });
    await app.playRun(0);
    await wait(1000);

    const readIds = readTaps.mock.calls.map(([, run]) => run.id);
    expect(text('result-grade')).toBe('A+');
    expect(readIds.length).toBeGreaterThanOrEqual(10);
    expect(readIds).toEqual([...new Set(readIds)]);
});
