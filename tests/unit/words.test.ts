import * as fc from 'fast-check';

import { findingText } from '@/components/RunReport/findingText';
import { TOLD_FINDINGS } from '@/core/analysis/analysis';
import { driftWord, spreadWord } from '@/core/analysis/breakdown';
import { isOneOf, isUnreadable } from '@/core/analysis/findings';
import { PATTERN_IDS } from '@/core/patterns/patterns';
import { asSounded } from '@/core/schedule/clickOptions';
import { scheduleBeats } from '@/core/schedule/schedule';
import { tendencyOf } from '@/core/scoring/score';
import { range, roundMs } from '@/core/utils/numbers';
import { createFormat } from '@/i18n/format';
import { createTranslator } from '@/i18n/translator';

import { playThroughGaps } from '../../bench/support/gapPlayers';
import { analysisOfTaps, scored } from '../../bench/support/players';
import { between, seededRandom } from '../../bench/support/random';
import { wandering } from '../../bench/support/taps';
import { anyOwnRhythm } from '../helpers/rhythms';
import { CLASSIC } from '../helpers/runs';

const translator = createTranslator('en');
const i18n = { t: translator.t, format: createFormat(translator) };

const LEAN_KINDS = {
    early: ['rushing'],
    late: ['dragging'],
    delay: ['delay', 'over-calibrated'],
    'maybe-delay': ['maybe-delay'],
};
const OPPOSITES = [
    ['rushing', 'dragging'],
    ['rushing', 'delay'],
    ['delay', 'maybe-delay'],
    ['skipping', 'note-missed'],
];

/** Every way in which what Results shows of these taps disagrees with itself. */
const contradictionsIn = (setup, timesMs, latencyMsUsed = 0) => {
    const analysis = analysisOfTaps(setup, timesMs, latencyMsUsed);
    const { schedule, findings, tendency, lean, evenness, praise, innerClock, reading } = analysis;
    const has = (...kinds) => findings.some(isOneOf(...kinds));
    const sizeOf = (...kinds) => roundMs(findings.find(isOneOf(...kinds)).ms);
    const score = tendencyOf(scored(schedule, timesMs).offsets);
    const shown = analysis.differsFromScore ? tendency : score;
    const leanMs = analysis.restDriftMs ?? shown.driftMs;
    const alone = findings.find(({ isAlone }) => isAlone);
    const figures = [
        ...[tendency.driftMs, tendency.spreadMs, reading.rivalOffsetMs, innerClock?.aloneSpreadMs],
        ...[innerClock?.heldBpm, ...reading.offsets, ...reading.gaps.map((gap) => gap.returnMs)],
    ];
    const rules = {
        'there is advice': findings.length > 0,
        'a last word stands alone':
            findings.length === 1 || !(findings.some(isUnreadable) || has('clean', 'no-habit')),
        'unreadable taps get no words':
            !findings.some(isUnreadable) || !(lean ?? evenness ?? praise),
        'no finding meets its opposite': OPPOSITES.every(
            (pair) => !pair.every((kind) => has(kind)),
        ),
        'the drift is called what the advice calls it': Object.entries(LEAN_KINDS).every(
            ([word, kinds]) => (lean === word) === has(...kinds),
        ),
        'the drift is on the side of its word':
            !['early', 'late', 'centred'].includes(lean) || driftWord(shown.driftMs) === lean,
        'the lean is a figure on show':
            !has('rushing', 'dragging', 'delay', 'over-calibrated') ||
            sizeOf('rushing', 'dragging', 'delay', 'over-calibrated') === Math.abs(roundMs(leanMs)),
        'the spread has its own word': !evenness || evenness === spreadWord(shown.spreadMs),
        'uneven taps are uneven by the spread':
            !has('uneven') ||
            (evenness === 'uneven' && sizeOf('uneven') === roundMs(shown.spreadMs)),
        'an uneven spread has a finding':
            evenness !== 'uneven' ||
            has('uneven', 'note-early', 'note-late', 'speeding', 'slowing'),
        'praise repeats a word': !praise || [lean, evenness].includes(praise.kind),
        'praise is of the spread on show':
            !praise || praise.kind === 'centred' || praise.ms === shown.spreadMs,
        'no praise for a tempo or pattern that was not kept':
            !praise || !has('speeding', 'slowing', 'wavering', 'skipping', 'stopping'),
        'the tempo held is the card’s': !alone || alone.bpm === innerClock.heldBpm,
        'a tempo is on the side of its word': findings.every(
            ({ kind, bpm }) => !bpm || bpm > setup.bpm === (kind === 'speeding'),
        ),
        'a gap that was not held has no return': reading.gaps.every(
            ({ outcome, returnMs }) => outcome === 'held' || returnMs === null,
        ),
        'no part is more than its whole': findings.every(
            ({ kind, count, of }) => !count || kind === 'extra-taps' || count <= of,
        ),
        'every figure is a number': figures.every((figure) => Number.isFinite(figure ?? 0)),
        'every sentence is whole': findings
            .slice(0, TOLD_FINDINGS)
            .every(
                (finding) =>
                    !/NaN|undefined|∞|Infinity|\{\{|^advice\./.test(
                        findingText(i18n, setup, finding),
                    ),
            ),
    };
    return Object.keys(rules).filter((rule) => !rules[rule]);
};

const anySetup = (patternId) =>
    fc
        .record({
            patternId,
            bpm: fc.integer({ min: 40, max: 240 }),
            bars: fc.integer({ min: 1, max: 12 }),
            silentBars: fc.constantFrom(undefined, undefined, 1, 2, 3),
        })
        .map(asSounded);

/** A player with any mix of habits, each of which most players lack. */
const roughTaps = (setup, seed) => {
    const random = seededRandom(seed);
    const sometimes = (from, to) => (random() < 0.3 ? between(random, from, to) : 0);
    const schedule = scheduleBeats(setup);
    const { timesMs } = playThroughGaps(schedule, {
        tempoShares: [1 + sometimes(-0.1, 0.1), 1 + sometimes(-0.1, 0.1)],
        rejoin: random() < 0.5 ? 'atOnce' : 'overABar',
    });
    const leanMs = between(random, -40, 20) + sometimes(-200, 400);
    const [noteMs, gain] = [sometimes(-90, 90), sometimes(-0.01, 0.01)];
    const [skipped, bounced, wild] = range(3).map(() => sometimes(0, 0.5));
    return wandering(timesMs, random, 0.45, between(random, 3, 45))
        .map((timeMs, tap) => {
            const isOff = tap % schedule.pattern.notes.length === 1;
            const wildMs = random() < wild / 4 ? between(random, -300, 300) : 0;
            return timeMs * (1 + gain) + leanMs + (isOff ? noteMs : 0) + wildMs;
        })
        .flatMap((timeMs) => (random() < bounced ? [timeMs, timeMs + 45] : timeMs))
        .filter(() => random() >= skipped);
};

it.each([
    ['a built-in pattern', fc.constantFrom(...PATTERN_IDS)],
    ['an own rhythm', anyOwnRhythm],
])('no run of %s has words that contradict each other', (_, patternId) => {
    fc.assert(
        fc.property(
            anySetup(patternId),
            fc.nat(),
            fc.constantFrom(0, 0, 180),
            (setup, seed, latencyMs) => {
                expect(contradictionsIn(setup, roughTaps(setup, seed), latencyMs)).toEqual([]);
            },
        ),
        { numRuns: 300 },
    );
});

it('nor has any own rhythm with taps that fall anywhere', () => {
    const shares = fc.array(fc.double({ min: -0.1, max: 1.1, noNaN: true }), {
        maxLength: 50,
        size: 'max',
    });
    fc.assert(
        fc.property(anySetup(anyOwnRhythm), shares, (setup, timeShares) => {
            const { durationMs } = scheduleBeats(setup);
            expect(
                contradictionsIn(
                    setup,
                    timeShares.map((share) => share * durationMs),
                ),
            ).toEqual([]);
        }),
    );
});

it('finds no fault in any own rhythm that is played exactly', () => {
    fc.assert(
        fc.property(anySetup(anyOwnRhythm), (setup) => {
            const { beatTimesMs } = scheduleBeats(setup);
            const { findings, reading } = analysisOfTaps(setup, beatTimesMs);
            expect(findings).toEqual([{ kind: beatTimesMs.length < 8 ? 'too-few' : 'clean' }]);
            expect(reading.offsets).toEqual(beatTimesMs.map(() => 0));
            expect(reading.gaps.filter(({ returnMs }) => Math.abs(returnMs) > 1)).toEqual([]);
        }),
    );
});

it('the advice and the drift agree in forty runs of an ordinary player', () => {
    const random = seededRandom(40);
    const runs = range(40).map(() => {
        const leanMs = between(random, -55, 0);
        return wandering(scheduleBeats(CLASSIC).beatTimesMs, random, 0.45, 28).map(
            (timeMs) => timeMs + leanMs,
        );
    });
    expect(runs.flatMap((timesMs) => contradictionsIn(CLASSIC, timesMs))).toEqual([]);
});

it('one reaction to the first click does not make a clean run uneven', () => {
    const { findings, evenness, differsFromScore } = analysisOfTaps(CLASSIC, [
        230,
        ...scheduleBeats(CLASSIC).beatTimesMs.slice(1),
    ]);
    expect([findings, evenness, differsFromScore]).toEqual([[{ kind: 'clean' }], 'tight', false]);
});

describe('Gallop at 240 BPM', () => {
    const setup = { patternId: 'gallop', bpm: 240, bars: 8 };
    const kindsOf = (timesMs) => analysisOfTaps(setup, timesMs).findings.map(({ kind }) => kind);

    it.each([9, 10, 11, 11.5, 12, 12.5, 13, 14])(
        'tapped evenly %p times a second is not the pattern',
        (perSecond) => {
            const random = seededRandom(24);
            const evenMs = range(Math.round(8 * perSecond)).map((tap) => (1000 * tap) / perSecond);
            const told = range(5).flatMap((run) =>
                kindsOf(
                    wandering(
                        evenMs.map((ms) => ms + 17 * run),
                        random,
                        0.45,
                        3 * run,
                    ),
                ),
            );
            expect(told).toEqual(Array(5).fill('off-beat'));
        },
    );

    it('played roughly is still the pattern', () => {
        const random = seededRandom(25);
        const told = range(30).flatMap(() =>
            kindsOf(wandering(scheduleBeats(setup).beatTimesMs, random, 0.45, 22)),
        );
        expect(told).not.toContain('off-beat');
    });
});
