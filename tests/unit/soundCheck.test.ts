import { narrowClick } from '@/core/audio/narrowClick';
import { SOUND_CHECK } from '@/core/hearing/soundCheck';

import { seededRandom } from '../../bench/support/random';
import { heardAt, mixIn, synthesiseScene } from '../../bench/support/sounds';
import { afterCheck, CHECK_MS, startListening } from '../helpers/listening';

const outcomeOf = (samples: Float32Array) => {
    const { hearing, check, outcomes, strokesMs } = startListening();
    check();
    hearing.push(samples.subarray(0, 48 * (CHECK_MS + SOUND_CHECK.endMs)));
    expect(strokesMs).toEqual([]);
    return outcomes.join();
};

const withGains = (gains: number[]) =>
    synthesiseScene({
        sampleRate: 48_000,
        lengthMs: 2000,
        clicks: heardAt(SOUND_CHECK.clicks, 500).map((click, index) => ({
            ...click,
            gain: gains[index],
        })),
    });

const withRattle = (share: number) => {
    const random = seededRandom(1);
    const samples = afterCheck(200, { clickGain: 0.8 });
    for (const { timeMs, accent } of heardAt(SOUND_CHECK.clicks, 500))
        mixIn(
            samples,
            narrowClick(accent, 48_000).map((sample) => sample * (2 * random() - 1)),
            48 * timeMs,
            share,
        );
    return samples;
};

it.each([
    ['heard', 'the earliest click', () => afterCheck(-140, {})],
    ['heard', 'the latest click', () => afterCheck(590, {})],
    ['heard', 'a faint click', () => afterCheck(200, { clickGain: 0.004 })],
    ['heard', 'a room with no hiss', () => afterCheck(200, { noise: 0 })],
    ['heard', 'a slight rattle', () => withRattle(0.03)],
    ['heard', 'a stroke well before it', () => afterCheck(200, { strokes: [{ timeMs: 100 }] })],
    ['unheard', 'headphones', () => afterCheck(200, { clickGain: 0 })],
    ['unheard', 'a click lost in the hiss', () => afterCheck(200, { clickGain: 0.0005 })],
    ['spoiled', 'a stroke between clicks', () => afterCheck(200, { strokes: [{ timeMs: 900 }] })],
    ['spoiled', 'a stroke on a click', () => afterCheck(200, { strokes: [{ timeMs: 760 }] })],
    [
        'spoiled',
        'a stroke on headphones',
        () => afterCheck(0, { clickGain: 0, strokes: [{ timeMs: 900 }] }),
    ],
    ['silence', 'a dead microphone', () => new Float32Array(96_000)],
    ['tooNoisy', 'a loud room', () => afterCheck(200, { noise: 0.15 })],
    ['clickTooLoud', 'an overloaded microphone', () => afterCheck(200, { clickGain: 6 })],
    ['clickTooLoud', 'a loud rattle', () => withRattle(0.4)],
    ['processed', 'echo cancelling', () => withGains([1, 0.5, 0.2, 0.02])],
    ['processed', 'gain control', () => withGains([0.5, 0.7, 0.9, 1])],
])('is %s with %s', (outcome, _, record) => {
    expect(outcomeOf(record())).toBe(outcome);
});
