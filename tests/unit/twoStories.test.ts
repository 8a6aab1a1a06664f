import { analysisOf } from '@/core/analysis/analysis';
import { steadyDelayOf } from '@/core/analysis/delay';
import { PATTERN_IDS } from '@/core/patterns/patterns';
import { scheduleBeats } from '@/core/schedule/schedule';
import { mean, range } from '@/core/utils/numbers';

import { isDelayNamed, isLateJoinerToldOfDelay } from '../../bench/support/lateJoiner';
import { analysisOfTaps } from '../../bench/support/players';
import { seededRandom } from '../../bench/support/random';
import { CLASSIC, judged } from '../helpers/runs';

const beatsLate = (setup, lateMs) =>
    scheduleBeats(setup).beatTimesMs.map((timeMs) => timeMs + lateMs);

it.each([150, 180, 200, 240])(
    'at %i BPM, tells both stories of one who joins a note late and closes on the downbeat',
    (bpm) => {
        const setup = { ...CLASSIC, bpm };
        const { findings, tendency, reading, lean } = analysisOfTaps(
            setup,
            beatsLate(setup, 60_000 / bpm - 20),
        );
        const delayMs = expect.closeTo(60_000 / bpm - 20, 0);
        expect([findings, lean]).toEqual([[{ kind: 'maybe-delay', ms: delayMs }], 'maybe-delay']);
        expect([tendency.driftMs, reading.rivalOffsetMs]).toEqual([
            expect.closeTo(-20, 0),
            delayMs,
        ]);
    },
);

it.each([40, 100, 130, 160, 200, 240])(
    'at %i BPM, seldom blames a delay for a late start, and names a real one',
    (bpm) => {
        const random = seededRandom(bpm);
        const shareOf = (outcome) =>
            mean(
                range(84).map((run) =>
                    Number(
                        outcome(
                            { patternId: PATTERN_IDS[run % PATTERN_IDS.length], bpm, bars: 4 },
                            random,
                        ),
                    ),
                ),
            );
        expect(shareOf(isLateJoinerToldOfDelay)).toBeLessThanOrEqual(0.05);
        expect(shareOf(isDelayNamed)).toBeGreaterThanOrEqual(0.9);
    },
);

it.each([150, 180, 200, 240])(
    'at %i BPM, Play claims no delay of one who joins a note late',
    (bpm) => {
        const setup = { ...CLASSIC, bpm };
        const claims = [-50, -20, 10].map((leanMs) =>
            steadyDelayOf(
                scheduleBeats(setup),
                judged(setup, beatsLate(setup, leanMs).slice(1, 11)),
            ),
        );
        expect(claims).toEqual([null, null, null]);
    },
);

it('does not flatly blame a delay for offbeats that were tapped on the beat', () => {
    const setup = { ...CLASSIC, patternId: 'offbeats' };
    const kindAt = (lateMs) => analysisOfTaps(setup, beatsLate(setup, lateMs)).findings[0].kind;
    expect([285, 180].map(kindAt)).toEqual(['maybe-delay', 'delay']);
});

it.each([
    [100, 200, 'dragging'],
    [100, -150, 'rushing'],
    [200, 280, 'rushing'],
])('blames no output where the click was heard: %i BPM, %i ms off', (bpm, lateMs, kind) => {
    const setup = { ...CLASSIC, bpm };
    const run = { ...judged(setup, beatsLate(setup, lateMs)), clockErrorMs: null };
    const { findings } = analysisOf({ ...run, latencyMsUsed: 0, isClickHeard: true });
    expect(findings.map((finding) => finding.kind)).toEqual([kind]);
});
