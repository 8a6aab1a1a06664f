import type { Click } from '@/core/audio/clickSounds';
import { createHearing } from '@/core/hearing/hearing';
import { SOUND_CHECK } from '@/core/hearing/soundCheck';
import { range } from '@/core/utils/numbers';

import { heardAt, synthesiseScene } from '../../bench/support/sounds';

it.each([44_100, 48_000])('times strokes against the heard click at %i Hz', (sampleRate) => {
    const clicks = range(8).map((beat): Click => ({ timeMs: beat * 500, accent: 'plain' }));
    const strokesMs = [1490, 2000, 2507, 3020];
    const heardMs: number[] = [];
    const [onFault, onOutcome] = [jest.fn(), jest.fn()];
    const hearing = createHearing({
        sampleRate,
        onStroke: ({ streamMs }) => heardMs.push(streamMs),
        onFault,
    });
    hearing.check(500, onOutcome);
    const track = hearing.follow(clicks, 3000);
    hearing.push(
        synthesiseScene({
            sampleRate,
            lengthMs: 7000,
            clicks: [...heardAt(SOUND_CHECK.clicks, 700), ...heardAt(clicks, 3230)],
            strokes: strokesMs.map((ms) => ({ timeMs: 3230 + ms })),
        }),
    );
    expect(onOutcome.mock.calls).toEqual([['heard']]);
    expect(onFault).not.toHaveBeenCalled();
    expect(heardMs.map(track.timeOf)).toEqual(strokesMs.map((ms) => expect.closeTo(ms, -0.3)));
});
