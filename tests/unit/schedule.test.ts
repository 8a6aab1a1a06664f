import { notesBeforeBar, notesInBar, readRhythm, stepsInQuarters } from '@/core/patterns/rhythm';
import { firstBeatOf, inBar, noteAt, scheduleBeats } from '@/core/schedule/schedule';

const FOUR_FOUR = { meterNum: 4, meterDen: 4, grouping: [4] };

it('gives each note of a run its time, bar, count and accent', () => {
    const setup = { patternId: 'poly', bpm: 60, bars: 2 };
    const schedule = scheduleBeats(setup);
    expect(schedule.notes).toHaveLength(12);
    expect(schedule.notes[8]).toMatchObject({
        timeMs: expect.closeTo(16_000 / 3, 6),
        bar: 1,
        count: 2,
        subdivision: 'trip',
        isAccent: true,
        position: 2,
    });
    expect(inBar(schedule, schedule.notes, 1)).toEqual(schedule.notes.slice(6));
    expect(noteAt(setup, firstBeatOf(schedule, 2))).toMatchObject({ timeMs: 8000, bar: 2 });
});

it('goes round a rhythm of several bars that begins with a rest and has an empty bar', () => {
    const rhythm = readRhythm(FOUR_FOUR, '-x,-,X,-|-,-,-,-|x,-,-,---x');
    expect([0, 1, 2, 3].map((bar) => notesInBar(rhythm, bar).map((note) => note.quarters))).toEqual(
        [[0.5, 2], [], [0, 3.75], [0.5, 2]],
    );
    expect([0, 1, 2, 3, 4].map((bar) => notesBeforeBar(rhythm, bar))).toEqual([0, 2, 2, 4, 6]);
    expect(stepsInQuarters(rhythm)).toEqual([1.5, 6, 3.75, 0.75]);
});
