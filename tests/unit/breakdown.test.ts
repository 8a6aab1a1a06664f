import { driftWord, histogramOf, offsetsByPosition, spreadWord } from '@/core/analysis/breakdown';
import { range } from '@/core/utils/numbers';

import { scheduleBeats } from '@/core/schedule/schedule';
import { tendencyOf } from '@/core/scoring/score';

describe('figures', () => {
    it('gives the mean and the sample standard deviation of the matched taps', () => {
        // Deviations from 5 are −3, −1, −1, −1, 0, 0, 2 and 4, whose squares add up to 32.
        expect(tendencyOf([2, 4, 4, null, 4, 5, 5, 7, 9])).toEqual({
            driftMs: 5,
            spreadMs: Math.sqrt(32 / 7),
        });
        expect(tendencyOf([null, -12])).toEqual({ driftMs: -12, spreadMs: null });
        expect(tendencyOf([null, null])).toEqual({ driftMs: null, spreadMs: null });
    });

    it('bins early and late alike, out to the edges of the window', () => {
        const filled = histogramOf([-100, -15, -14, -4, 0, 4, 14, 15, 100, null]).filter(
            ({ count }) => count > 0,
        );
        expect(filled.map(({ centreMs, count }) => `${centreMs}:${count}`).join(' ')).toBe(
            '-100:1 -20:1 -10:1 0:3 10:1 20:1 100:1',
        );
    });

    it('finds the last sixteenth 22 ms early over 768 beats', () => {
        const offsets = range(768).map((beat) => (beat % 12 === 11 ? -22 : 0));
        expect(
            offsetsByPosition(
                scheduleBeats({ patternId: 'gallop', bpm: 100, bars: offsets.length / 12 }),
                offsets,
            ).map((own) => tendencyOf(own).driftMs),
        ).toEqual([...Array(11).fill(0), -22]);
    });

    it('widens the bins to hold taps beyond the window', () => {
        const filled = histogramOf([-130, 190, 10]).filter(({ count }) => count > 0);
        expect(filled.map(({ centreMs }) => centreMs)).toEqual([-140, 20, 200]);
    });

    it('words drift and spread by the figure that is shown', () => {
        expect([-9.5, -9.4, 9.4, 9.5].map(driftWord)).toEqual([
            'early',
            'centred',
            'centred',
            'late',
        ]);
        expect([12.4, 12.5, 25.4, 25.5].map(spreadWord)).toEqual([
            'tight',
            'steady',
            'steady',
            'uneven',
        ]);
    });
});
