import { execFileSync } from 'node:child_process';

import { currentStreak, longestStreak } from '@/core/progress/practice';
import { extendSummary, EMPTY_SUMMARY } from '@/core/progress/summary';
import { compareWeeks } from '@/core/progress/weeks';

import { storedRun } from '../helpers/runs';

const logOf = (...days) => Object.fromEntries(days.map((day) => [day, { runs: 1, durationMs: 1 }]));

it.each([
    ['practised today', '2027-01-02', 3],
    ['not yet practised today', '2027-01-03', 3],
    ['a day skipped', '2027-01-04', 0],
    ['the date set back a day', '2027-01-01', 2],
    ['the date set back a month', '2026-12-01', 0],
])('streak with %s', (_, today, streak) => {
    expect(currentStreak(logOf('2026-12-31', '2027-01-01', '2027-01-02'), today)).toBe(streak);
});

it('finds the longest streak, across a leap day', () => {
    expect(
        longestStreak(logOf('2028-03-05', '2028-02-28', '2028-03-01', '2028-02-29', '2028-03-04')),
    ).toBe(3);
    expect(longestStreak({})).toBe(0);
});

it('sets the last 7 days beside the 7 before', () => {
    const runs = [
        storedRun(0, { day: '2027-01-14' }),
        storedRun(1, { day: '2027-01-08', offsetMs: 20 }),
        storedRun(2, { day: '2027-01-07', offsetMs: 50 }),
        storedRun(3, { day: '2026-12-31' }),
    ];
    expect(compareWeeks(extendSummary(EMPTY_SUMMARY, runs).practice, runs, '2027-01-14')).toEqual({
        latest: { runs: 2, durationMs: 4800, accuracyPct: 90 },
        before: { runs: 1, durationMs: 2400, accuracyPct: 50 },
        material: null,
    });
});

// Jest cannot change its own time zone, so each zone gets a process.
it.each([
    ['America/New_York', '2027-03-15T04:30:00Z', ['2027-03-13', '2027-03-14', '2027-03-15']],
    ['Europe/Helsinki', '2027-10-31T21:30:00Z', ['2027-10-29', '2027-10-30', '2027-10-31']],
    ['America/Santiago', '2027-09-06T03:10:00Z', ['2027-09-04', '2027-09-05', '2027-09-06']],
    ['Pacific/Kiritimati', '2027-01-06T10:30:00Z', ['2027-01-05', '2027-01-06', '2027-01-07']],
    ['Pacific/Pago_Pago', '2027-01-06T10:30:00Z', ['2027-01-03', '2027-01-04', '2027-01-05']],
])('counts dates in %s at %s', (zone, now, days) => {
    const script = `
        const { currentStreak, daysEnding, localDay } = require('./src/core/progress/practice.ts');
        const today = localDay(new Date('${now}'));
        console.log(JSON.stringify([daysEnding(today, 3), currentStreak(${JSON.stringify(logOf(...days))}, today)]));`;
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
        env: { ...process.env, TZ: zone },
    });
    expect(JSON.parse(output)).toEqual([days, 3]);
});
