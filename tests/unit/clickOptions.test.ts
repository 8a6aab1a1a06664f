import { easierOptions, harderOptions } from '@/core/schedule/clickLadder';
import { asSounded, gapsOf } from '@/core/schedule/clickOptions';
import { recordKey, recordsByPattern } from '@/core/progress/records';
import { EMPTY_SUMMARY, extendSummary } from '@/core/progress/summary';
import { renderTrack } from '@/core/audio/clickTrack';
import { clicksOf, scheduleBeats } from '@/core/schedule/schedule';

import { CLASSIC, storedRun } from '../helpers/runs';
import { readWav } from '../helpers/wav';

/** The clicks after the count-in, found in the rendered track, in quarter notes at 120 BPM. */
const sounded = (setup) => {
    const schedule = scheduleBeats({ bpm: 120, ...setup });
    const clicks = clicksOf(schedule).map((click) => ({ ...click, timeMs: click.timeMs + 2000 }));
    const { onsets } = readWav(
        renderTrack({
            clicks,
            lengthMs: schedule.durationMs + 2100,
            sound: 'wood',
            sampleRate: 12_000,
        }),
    );
    return onsets.slice(4).map((sample) => sample / 6000 - 4);
};

const FOUR = [0, 1, 2, 3];

it.each(
    [
        ['classic', FOUR, [1, 3]],
        ['shuffle', FOUR, [1, 3]],
        ['poly', FOUR, [1, 3]],
        ['gallop', FOUR, [1, 3]],
        ['waltz', [0, 1, 2]],
        ['5-4', [0, 1, 2, 3, 4]],
        ['7-4', [0, 1, 2, 3, 4, 5, 6]],
        ['5-8', [0, 1]],
        ['6-8', [0, 1.5]],
        ['7-8', [0, 1, 2]],
        ['9-8', [0, 1, 2, 3]],
    ].map(([patternId, pulse, backbeat = pulse]) => [patternId, pulse, backbeat]),
)('%s has its pulse on %j, and for 2 and 4 plays %j', (patternId, pulse, backbeat) => {
    expect(
        ['pulse', 'backbeat', 'bar'].map((clickOn) => sounded({ patternId, bars: 1, clickOn })),
    ).toEqual([pulse, backbeat, [0]]);
});

it.each([
    [8, 1, [0, 1, 2, 4, 5, 6, 8]],
    [8, 2, [0, 1, 4, 5, 8]],
    [8, 3, [0, 4, 8]],
    [5, 3, [0, 4]],
    [3, 2, [0, 1, 3]],
    [3, 1, [0, 1, 2]],
])('of %i bars with %i in four silent, the downbeats %j sound', (bars, silentBars, downbeats) => {
    expect(sounded({ patternId: 'waltz', clickOn: 'bar', bars, silentBars })).toEqual(
        downbeats.map((bar) => 3 * bar),
    );
});

it('cuts the last gap short where the run ends in it', () => {
    expect(gapsOf({ ...CLASSIC, bars: 7, silentBars: 2 })).toEqual([
        { firstBar: 2, endBar: 4 },
        { firstBar: 6, endBar: 7 },
    ]);
});

it.each([
    { clickOn: 'pulse' },
    { patternId: '5-4', clickOn: 'pulse' },
    { patternId: 'waltz', clickOn: 'backbeat' },
    { bars: 2, silentBars: 2 },
])('%j sounds like the default, and so is the default', (options) => {
    expect(Object.keys(asSounded({ ...CLASSIC, ...options }))).toEqual([
        'patternId',
        'bpm',
        'bars',
    ]);
});

it('keeps records apart for each sound, and takes the clean tempo from default runs alone', () => {
    const runs = [
        storedRun(0),
        storedRun(1, { bpm: 120, clickOn: 'bar' }),
        storedRun(2, { bars: 4, silentBars: 1 }),
    ];
    const { bests } = extendSummary(EMPTY_SUMMARY, runs);
    expect(runs.map((run) => bests[recordKey(run)].runId)).toEqual(['run-0', 'run-1', 'run-2']);
    expect(recordsByPattern(bests)[0].cleanBpm).toBe(100);
});

const climb = (next, from) => {
    const options = next(from);
    return options
        ? [
              `${options.clickOn ?? 'note'} ${options.silentBars ?? 0}`,
              ...climb(next, { ...from, ...options }),
          ]
        : [];
};

it.each([
    [{}, 'backbeat 0,bar 0,note 1,note 2,note 3,backbeat 3,bar 3'],
    [{ patternId: 'shuffle', bars: 1 }, 'pulse 0,backbeat 0,bar 0'],
    [{ patternId: '7-8', bars: 3 }, 'pulse 0,bar 0,note 2,note 3,pulse 3,bar 3'],
])('leads %j through ever harder options, each of which sounds different', (setup, rungs) => {
    expect(climb(harderOptions, { ...CLASSIC, ...setup }).join()).toBe(rungs);
});

it('leads back from the hardest options to the full click', () => {
    expect(climb(easierOptions, { ...CLASSIC, clickOn: 'bar', silentBars: 3 }).join()).toBe(
        'bar 2,bar 1,bar 0,backbeat 0,note 0',
    );
});
