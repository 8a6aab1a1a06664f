import * as fc from 'fast-check';

import { renderTrack } from '@/core/audio/clickTrack';
import { foldRepeats } from '@/core/audio/foldRepeats';
import { clicksOf, scheduleBeats } from '@/core/schedule/schedule';

it('keeps every part, in order', () => {
    const letters = fc.array(fc.constantFrom('a', 'a', 'b', 'c'), { maxLength: 400, size: 'max' });
    fc.assert(
        fc.property(letters, (parts) => {
            expect(foldRepeats(parts, (a, b) => a + b).join('')).toBe(parts.join(''));
        }),
    );
});

it.each([240, 233])('folds ten minutes of Gallop at %i BPM to under 200 parts and joins', (bpm) => {
    const schedule = scheduleBeats({ patternId: 'gallop', bpm, bars: 580 });
    const clicks = clicksOf(schedule).slice(4);
    const pieces = renderTrack({
        clicks,
        lengthMs: schedule.durationMs,
        sound: 'wood',
        sampleRate: 44_100,
    });
    let joins = 0;
    const folded = foldRepeats(pieces, () => ({ join: ++joins }));
    expect(pieces.length).toBeGreaterThan(13_000);
    expect(folded.length + joins).toBeLessThan(200);
});
