import { delayFromClicks, delayFromKnocks } from '@/core/calibration/measure';
import { range } from '@/core/utils/numbers';

import { gaussian, seededRandom } from '../../bench/support/random';

/** Knocks with no rhythm, through a screen that is scanned every `scanMs`, in a room with other sounds. */
const knocking = (seed, { count = 11, scanMs = 0, unheard = 0, noises = 0, mistimed = 0 }) => {
    const random = seededRandom(seed);
    const delayMs = 400 * random();
    let timeMs = 0;
    const timesMs = range(count).map(() => (timeMs += 300 + 800 * random()));
    const heardMs = timesMs.map(
        (ms, knock) => ms + 0.3 * gaussian(random) + (knock < mistimed ? 9 : 0),
    );
    const result = delayFromKnocks({
        tapsMs: timesMs.map((ms) => ms + delayMs + scanMs * (random() - 0.5)),
        soundsMs: [
            ...heardMs.slice(0, count - unheard),
            ...range(noises).map(() => timeMs * random()),
        ],
    });
    return { ...result, errorMs: Math.abs(result.delayMs - delayMs) };
};
const tries = (conditions) => range(300).map((seed) => knocking(seed + 1, conditions));
const shareOf = (results, holds) => results.filter(holds).length / results.length;

it.each([
    ['clean knocks', {}],
    ['the fewest knocks', { count: 5 }],
    ['some knocks unheard', { unheard: 3 }],
    ['a key that is also heard coming up, and other noises', { noises: 15 }],
    ['two knocks mistimed', { mistimed: 2 }],
])('finds any delay within 2 ms from %s, and none 5 ms out', (_, conditions) => {
    const results = tries(conditions);
    expect(shareOf(results, ({ errorMs }) => errorMs <= 2)).toBeGreaterThan(0.97);
    expect(results.filter(({ errorMs }) => errorMs > 5)).toEqual([]);
});

it('gives a doubt that holds the truth on a screen that is scanned 60 times a second', () => {
    const measured = tries({ scanMs: 16.7 }).filter(({ outcome }) => outcome === 'measured');
    expect(measured.length).toBeGreaterThan(285);
    expect(shareOf(measured, ({ errorMs, doubtMs }) => errorMs <= doubtMs)).toBeGreaterThan(0.92);
});

it('finds no delay in sounds that have nothing to do with the taps', () => {
    for (const noises of [6, 15, 30])
        expect(
            shareOf(tries({ unheard: 11, noises }), ({ outcome }) => outcome === 'disagree'),
        ).toBe(1);
});

describe('knocks as even as a machine’s', () => {
    const soundsMs = range(12).map((knock) => 250 * knock);
    const tapsMs = soundsMs.map((ms) => ms + 330);

    it('give the true delay, not one that is a knock shorter', () => {
        expect(delayFromKnocks({ tapsMs, soundsMs })).toMatchObject({ delayMs: 330, knocks: 12 });
    });

    it('are refused where two delays fit alike', () => {
        expect(delayFromKnocks({ tapsMs, soundsMs: soundsMs.slice(1) }).outcome).toBe('disagree');
    });
});

it('refuses a delay that changes half-way', () => {
    const soundsMs = [0, 640, 1500, 1930, 2900, 3420, 4300, 5010, 5500, 6400, 7100, 7550];
    const tapsMs = soundsMs.map((ms, knock) => ms + (knock < 7 ? 200 : 240));
    expect(delayFromKnocks({ tapsMs, soundsMs }).outcome).toBe('disagree');
});

it('puts the clock’s own error in the doubt, and refuses a clock that wandered', () => {
    const aheadMs = [210, 210, 210, 210, 210];
    expect(delayFromClicks(aheadMs, 2)).toMatchObject({ delayMs: 210, doubtMs: 4 });
    expect(delayFromClicks(aheadMs, 3).outcome).toBe('disagree');
});
