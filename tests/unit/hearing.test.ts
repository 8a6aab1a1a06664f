import * as fc from 'fast-check';

import { range } from '@/core/utils/numbers';

import { gaussian, seededRandom } from '../../bench/support/random';
import {
    heardAt,
    mixIn,
    STROKE_KINDS,
    synthesiseScene,
    synthesiseVowel,
} from '../../bench/support/sounds';
import { afterCheck, beats, expectTimes, startListening, TRACK_MS } from '../helpers/listening';

/** One on each click, 5 ± 12 ms ahead. */
const playAlong = (clicks, seed = 1) => {
    const random = seededRandom(seed);
    return clicks.map(
        ({ timeMs }) => timeMs - 5 + Math.max(-15, Math.min(15, 12 * gaussian(random))),
    );
};

const stage = ({ clicks, strokesMs = [], delayMs = 200, driftPpm = 40, kind, gain, ...scene }) => {
    const heard = (timeMs) =>
        heardAt([{ timeMs, accent: 'plain' }], TRACK_MS + delayMs, driftPpm)[0].timeMs;
    return afterCheck(delayMs, {
        lengthMs: heard(clicks.at(-1).timeMs) + 700,
        clicks: heardAt(clicks, TRACK_MS + delayMs, driftPpm),
        strokes: strokesMs.map((ms, index) => ({ timeMs: heard(ms), kind, gain: gain?.(index) })),
        ...scene,
    });
};

const hearRun = (run, samples = stage(run), blockSizes = [samples.length]) => {
    const listening = startListening(run.sampleRate);
    listening.check();
    const track = listening.hearing.follow(run.clicks, TRACK_MS);
    for (let at = 0, block = 0; at < samples.length; block++)
        listening.hearing.push(samples.subarray(at, (at += blockSizes[block % blockSizes.length])));
    return { ...listening, track, timesMs: listening.strokesMs.map(track.timeOf) };
};

describe('strokes on top of the click', () => {
    const cases = STROKE_KINDS.flatMap((kind, index) =>
        [0.1, 0.7].map((clickGain, loud) => ({
            kind,
            clickGain,
            sampleRate: (index + loud) % 2 ? 44_100 : 48_000,
            delayMs: [-100, 20, 260, 500][index],
        })),
    );
    it.each(cases)('are timed to a ms: $kind, click at $clickGain, $sampleRate Hz', (setting) => {
        const clicks = beats(10, 250);
        const strokesMs = playAlong(clicks);
        const { timesMs, outcomes, faults, track } = hearRun({
            ...setting,
            clicks,
            strokesMs,
            gain: () => 0.2,
        });
        expect([outcomes, faults]).toEqual([['heard'], []]);
        expectTimes(timesMs, strokesMs);
        expect(track.errorMs()).toBeLessThan(0.5);
    });

    it.each([
        ['62.5 ms apart', 62.5, 1],
        ['12 dB under the one before', 200, 0.25],
    ])('are all found %s', (_, spacingMs, softer) => {
        const clicks = beats(24, spacingMs);
        const strokesMs = clicks.map(({ timeMs }, beat) => timeMs + (beat % 3) * 4);
        const gain = (index) => 0.3 * (index % 2 ? softer : 1);
        expectTimes(hearRun({ clicks, strokesMs, gain }).timesMs, strokesMs);
    });

    it('are reported within 25 ms of sound, once the first click is found', () => {
        const clicks = beats(6, 300);
        const { strokesMs, reportedAtMs } = hearRun({
            clicks,
            strokesMs: playAlong(clicks).slice(1),
        });
        expect(strokesMs).toHaveLength(5);
        strokesMs.forEach((ms, index) => expect(reportedAtMs[index] - ms).toBeLessThan(25));
    });

    it('are the same in blocks of any size', () => {
        const clicks = beats(4, 200);
        const run = { clicks, strokesMs: playAlong(clicks) };
        const samples = stage(run);
        const { timesMs } = hearRun(run, samples);
        expect(timesMs).toHaveLength(4);
        const size = fc.oneof(
            fc.integer({ min: 1, max: 300 }),
            fc.integer({ min: 1, max: 200_000 }),
        );
        fc.assert(
            fc.property(fc.array(size, { minLength: 2 }), (sizes) => {
                expect(hearRun(run, samples, sizes).timesMs).toEqual(timesMs);
            }),
            { seed: 23, numRuns: 10 },
        );
    });
});

it.each([0.5, 2])('hears no stroke in clipped clicks whose volume changes by ×%d', (change) => {
    const clicks = beats(16, 180).map((click, beat) => ({ ...click, gain: beat < 8 ? 1 : change }));
    const samples = stage({ clicks, clickGain: 0.8, echoes: [] }).map(
        (sample) => 0.5 * (Math.tanh(2 * sample + 0.1) - Math.tanh(0.1)),
    );
    expect(hearRun({ clicks }, samples)).toMatchObject({
        outcomes: ['heard'],
        faults: [],
        timesMs: [],
    });
});

describe('the track', () => {
    it('is followed through drift and silent bars', () => {
        const all = beats(32, 500);
        const clicks = all.filter((_, beat) => beat < 8 || beat > 27);
        const strokesMs = playAlong(all);
        expectTimes(hearRun({ clicks, strokesMs, driftPpm: 200 }).timesMs, strokesMs);
    });

    it.each([1, 2, 3])('is found again at a new tempo while the player plays on (%i)', (seed) => {
        const [first, second] = [beats(8, 125), beats(12, 120)];
        const [delayMs, secondMs] = [400, TRACK_MS + 1100];
        const strokesMs = [
            ...playAlong(beats(4, 120), seed).map((ms) => ms - 480),
            ...playAlong(second, seed),
        ];
        const samples = afterCheck(delayMs, {
            lengthMs: secondMs + 2200,
            clicks: [
                ...heardAt(first, TRACK_MS + delayMs),
                ...heardAt(second, secondMs + delayMs + 25),
            ],
            strokes: strokesMs.map((ms) => ({ timeMs: secondMs + delayMs + 25 + ms })),
            seed,
        });
        const { hearing, check, faults, strokesMs: heardMs } = startListening();
        const cut = 48 * (secondMs - 150);
        check();
        hearing.follow(beats(64, 125), TRACK_MS);
        hearing.push(samples.subarray(0, cut));
        const track = hearing.follow(second, secondMs);
        hearing.push(samples.subarray(cut));
        expect(faults).toEqual([]);
        // The first four lie on clicks of the old track, which are no longer taken out.
        expectTimes(heardMs.map(track.timeOf), strokesMs, 5);
        expectTimes(heardMs.map(track.timeOf).slice(4), strokesMs.slice(4));
    });

    it.each([
        ['never sounds', () => []],
        ['falls silent', (clicks) => clicks.slice(0, 6)],
        ...[3, 12, 70].map((slipMs) => [
            `slips by ${slipMs} ms`,
            (clicks) =>
                clicks.map((click, beat) => ({
                    ...click,
                    timeMs: click.timeMs + (beat < 6 ? 0 : slipMs),
                })),
        ]),
    ])('is lost if it %s', (_, spoil) => {
        const clicks = beats(12, 250);
        const strokes = playAlong(clicks).map((ms) => ({ timeMs: TRACK_MS + 200 + ms }));
        const samples = afterCheck(200, {
            lengthMs: 6000,
            clicks: heardAt(spoil(clicks), TRACK_MS + 200),
            strokes,
        });
        expect(hearRun({ clicks }, samples).faults).toEqual(['clickLost']);
    });

    it('is not missed once it has been stopped', () => {
        const { hearing, check, faults } = startListening();
        const samples = afterCheck(0, { lengthMs: 5000, clicks: heardAt(beats(3, 250), TRACK_MS) });
        check();
        const track = hearing.follow(beats(12, 250), TRACK_MS);
        hearing.push(samples.subarray(0, 48 * 3100));
        track.stop();
        hearing.push(samples.subarray(48 * 3100));
        expect(faults).toEqual([]);
        expectTimes([track.timeOf(3000)], [600]);
    });

    it('has no place on headphones, where strokes keep their time in the stream', () => {
        const run = hearRun({ clicks: beats(4, 300), strokesMs: [0, 310, 590], clickGain: 0 });
        expect(run).toMatchObject({
            outcomes: ['unheard'],
            faults: [],
            timesMs: [null, null, null],
        });
        expectTimes(run.strokesMs, [2600, 2910, 3190]);
    });
});

describe('with no click', () => {
    const hear = (strokes, scene = {}) => {
        const { sampleRate = 48_000 } = scene;
        const listening = startListening(sampleRate);
        const lengthMs = strokes.at(-1).timeMs + 300;
        listening.hearing.push(synthesiseScene({ sampleRate, lengthMs, strokes, ...scene }));
        return listening;
    };

    it.each([16_000, 44_100, 96_000])('finds knocks 26 dB over the hiss at %i Hz', (sampleRate) => {
        const timesMs = [200, 530, 710, 1300];
        const knocks = timesMs.map((timeMs) => ({ timeMs, kind: 'knock', gain: 0.012 }));
        expectTimes(hear(knocks, { sampleRate }).strokesMs, timesMs, 0.5);
    });

    it('takes a flam, and a stroke with its echoes, as one stroke', () => {
        const echoes = [
            [38, 0.3],
            [70, 0.2],
            [115, 0.08],
        ];
        expectTimes(hear([{ timeMs: 200 }, { timeMs: 215 }], { echoes }).strokesMs, [200]);
    });

    it('ignores a creak among loud strokes, but follows a player who turns to something quiet', () => {
        const loud = [200, 500, 800].map((timeMs) => ({ timeMs, gain: 0.8 }));
        const quiet = [1200, 5500, 5800, 6100].map((timeMs) => ({ timeMs, gain: 0.03 }));
        expectTimes(hear([...loud, ...quiet]).strokesMs, [200, 500, 800, 5500, 5800, 6100]);
    });

    it('hears no stroke in vowels 15 dB under the strokes', () => {
        const timesMs = range(6).map((index) => 200 + 490 * index);
        const strokes = timesMs.map((timeMs) => ({ timeMs }));
        const { hearing, strokesMs } = startListening();
        const samples = synthesiseScene({ sampleRate: 48_000, lengthMs: 3000, strokes });
        for (const timeMs of range(9).map((syllable) => 300 + 290 * syllable))
            mixIn(samples, synthesiseVowel(48_000), 48 * timeMs, 0.053);
        hearing.push(samples);
        expectTimes(strokesMs, timesMs);
    });

    it('gives a level that jumps to a stroke and falls back', () => {
        const { hearing } = startListening();
        const samples = synthesiseScene({
            sampleRate: 48_000,
            lengthMs: 1200,
            strokes: [{ timeMs: 100, gain: 0.1 }],
        });
        hearing.push(samples.subarray(0, 48 * 110));
        expect(hearing.level()).toBeCloseTo(2 / 3, 1);
        hearing.push(samples.subarray(48 * 110));
        expect(hearing.level()).toBeLessThan(0.05);
    });

    it('reports a stretch of silence once', () => {
        const { hearing, faults } = startListening();
        hearing.push(new Float32Array(48 * 1400));
        expect(faults).toEqual([]);
        hearing.push(new Float32Array(48 * 2000));
        expect(faults).toEqual(['silence']);
    });
});
