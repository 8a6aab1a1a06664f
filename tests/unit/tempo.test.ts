import { tappedBpm, withTap } from '@/core/tempo/tapTempo';
import { readTempo } from '@/core/tempo/typedTempo';
import { range } from '@/core/utils/numbers';

import { between, seededRandom } from '../../bench/support/random';

describe('a typed tempo', () => {
    it.each([
        '120',
        ' 120\n',
        '0120',
        '120.',
        '120.0',
        '119,6',
        '120 BPM',
        '120bpm',
        '120 уд/мин',
        '１２０',
        '\u200E120\u00A0',
        '♩ = 120',
        '♪=240',
        '♩. = 80',
        'Tempo: 120',
        'M.M. 120',
        '~120',
    ])('%j is 120', (text) => {
        expect(readTempo(text)).toEqual({ bpm: 120 });
    });

    it.each([
        ['', 'notNumber'],
        ['fast', 'notNumber'],
        ['-120', 'notNumber'],
        ['100-120', 'notNumber'],
        ['12 0', 'notNumber'],
        ['1e2', 'notNumber'],
        ['.120', 'notNumber'],
        ['39', 'outOfRange'],
        ['241', 'outOfRange'],
        ['1,200', 'outOfRange'],
        ['9'.repeat(60), 'outOfRange'],
    ])('%j is refused as %s', (text, mistake) => {
        expect(readTempo(text)).toEqual({ mistake });
    });
});

describe('a tapped tempo', () => {
    const tapped = (timesMs) => tappedBpm(timesMs.reduce(withTap, []));

    it.each([
        ['one tap', [0], null],
        ['two taps', [0, 500], 120],
        ['a bounce', [0, 500, 560, 1000], 120],
        ['a skipped beat', [0, 500, 1500, 2000], 120],
        ['a fresh start after a pause', [0, 500, 1000, 5000, 5750], 80],
        ['taps too slow', [0, 2000], 40],
        ['taps too fast', [0, 200, 400], 240],
    ])('reads %s', (_, timesMs, bpm) => {
        expect(tapped(timesMs)).toBe(bpm);
    });

    it('is within 2.5% after eight rough taps, at every tempo', () => {
        const random = seededRandom(25);
        for (const bpm of range(201).map((step) => 40 + step)) {
            const beatMs = 60_000 / bpm;
            const timesMs = range(8).map((beat) => (beat + between(random, -0.05, 0.05)) * beatMs);
            expect(Math.abs(tapped(timesMs) / bpm - 1)).toBeLessThanOrEqual(0.025);
        }
    });
});
