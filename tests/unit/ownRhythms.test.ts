import * as fc from 'fast-check';
import { encodeURI } from 'js-base64';

import { crowdingOf } from '@/core/patterns/ownRhythms';
import { PATTERN_IDS, patternOf, readPatternId } from '@/core/patterns/patterns';
import {
    BLANK_DRAFT,
    draftOf,
    idOfDraft,
    withNextSign,
    withSplit,
} from '@/core/patterns/rhythmDraft';
import { meterOf } from '@/core/patterns/rhythmText';
import { runAccuracy } from '@/core/runs/run';
import { readShareCode, writeShareCode } from '@/core/runs/shareCode';
import { scheduleBeats } from '@/core/schedule/schedule';
import { range } from '@/core/utils/numbers';
import { createRunLog } from '@/storage/runLog';

import { createFaultyStore } from '../helpers/faultyStore';
import { anyRhythm, textOf } from '../helpers/rhythms';
import { judged, storedRun } from '../helpers/runs';

const RHYTHMS = fc.sample(anyRhythm, 200);

const payloadOf = (code) => JSON.parse(Buffer.from(code.slice(4), 'base64url').toString());

it('schedules 200 rhythms as their cells say', () => {
    for (const { meter, cells } of RHYTHMS) {
        const countMs = 4000 / meter.meterDen;
        const written = [...cells, ...cells]
            .flat()
            .flatMap((signs, count) =>
                [...signs].flatMap((sign, cell) =>
                    sign === '-'
                        ? []
                        : [[Math.round((count + cell / signs.length) * countMs), sign === 'X']],
                ),
            );
        const patternId = readPatternId(textOf(meter, cells));
        const { notes } = scheduleBeats({ patternId, bpm: 60, bars: 2 * cells.length });
        expect(notes.map(({ timeMs, isAccent }) => [Math.round(timeMs), isAccent])).toEqual(
            written,
        );
    }
});

it('gives each of them one spelling, which the editor keeps', () => {
    for (const { meter, cells } of RHYTHMS) {
        const patternId = readPatternId(textOf(meter, cells));
        const most = meter.meterDen === 4 ? 4 : 2;
        const spread = (signs) => (2 * signs.length <= most ? [...signs, ''].join('-') : signs);
        const longer = (cells.length <= 2 ? [...cells, ...cells] : cells).map((bar) =>
            bar.map(spread),
        );
        expect([
            readPatternId(patternId),
            readPatternId(textOf(meter, longer)),
            idOfDraft(draftOf(patternOf({ patternId }))),
        ]).toEqual([patternId, patternId, patternId]);
    }
});

it('takes them and every built-in pattern through score, save, code and load unchanged', async () => {
    const ids = [
        ...PATTERN_IDS,
        ...RHYTHMS.map(({ meter, cells }) => readPatternId(textOf(meter, cells))),
    ];
    const runs = ids.map((patternId, index) => {
        const setup = { patternId, bpm: 40 + ((index * 37) % 201), bars: 1 + (index % 9) };
        const tapsMs = scheduleBeats(setup).beatTimesMs.map((timeMs) => timeMs + 24);
        return storedRun(index, judged(setup, tapsMs));
    });
    const store = createFaultyStore();
    await createRunLog(store).addAll(runs);
    const { entries } = await createRunLog(store).all();

    expect(entries).toHaveLength(PATTERN_IDS.length + 200);
    for (const run of runs) {
        const { patternId, bpm, bars, offsets } = run;
        const shadow = { patternId, bpm, bars, offsets, strayCount: 0 };
        const code = writeShareCode(shadow);
        expect(entries.find(({ id }) => id === run.id)).toMatchObject({
            patternId,
            bpm,
            bars,
            offsets,
        });
        expect([runAccuracy(run), payloadOf(code).v, readShareCode(code)]).toEqual([80, 1, shadow]);
    }
});

describe('a code', () => {
    const codeOf = (p, notes) =>
        `RT1-${encodeURI(JSON.stringify({ v: 1, p, b: 100, n: 1, o: Array(notes).fill(0) }))}`;

    it('may spell its rhythm at length', () => {
        expect(readShareCode(codeOf('2/4:x-x-,X--', 3)).patternId).toBe('2/4:xx,X');
    });

    it.each([
        ['a malformed rhythm', codeOf('2/4:x,y', 1)],
        ['a rhythm of 1,000 bars', codeOf(`2/4:${range(1000).fill('x,x').join('|')}`, 2)],
        ['a meter of 1,000 groups', codeOf(`${range(1000).fill(2).join('+')}/8:x`, 1)],
        ['an offset too few', codeOf('2/4:xx,x', 2)],
    ])('with %s is refused', (_, code) => {
        expect(readShareCode(code)).toBeNull();
    });

    it('holds the longest run of the densest rhythm', () => {
        const patternId = `7/4:${range(7).fill('xxxx').join()}`;
        const shadow = {
            patternId,
            bpm: 240,
            bars: 64,
            offsets: Array(1792).fill(-100),
            strayCount: 9,
        };
        expect(readShareCode(writeShareCode(shadow))).toEqual(shadow);
    });
});

it('loses no note of a draft to a split or a meter that is stepped through', () => {
    const last = { bar: 0, count: 4 };
    const draft = withNextSign(BLANK_DRAFT, { ...last, subdivision: 'and' });
    const inThree = withSplit(draft, last, 3);
    expect(
        [inThree, { ...draft, meter: meterOf([3], 4) }, withSplit(inThree, last, 4)].map(idOfDraft),
    ).toEqual([null, null, '4/4:-,-,-,-x']);
});

it.each([
    ['2/4:xxxx,x', 150, null],
    ['2/4:xxxx,x', 151, { gapMs: 99, clearBpm: 150 }],
    ['2/4:x,--x', 200, null],
    ['2/4:x,--x', 240, { gapMs: 83, clearBpm: 200 }],
    ['2/4:xx,xx', 240, null],
])('the notes of %s at %i BPM are crowded: %j', (patternId, bpm, crowding) => {
    expect(crowdingOf(patternOf({ patternId }), bpm)).toEqual(crowding);
});
