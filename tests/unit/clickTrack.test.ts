import { CLICK_SOUNDS, synthesiseClick } from '@/core/audio/clickSounds';
import { renderTrack } from '@/core/audio/clickTrack';
import { PATTERN_IDS, patternOf } from '@/core/patterns/patterns';
import { clicksOf, scheduleBeats } from '@/core/schedule/schedule';

import { readWav } from '../helpers/wav';

const LEAD_MS = 700;

const piecesOf = (setup, sampleRate, sound = 'wood') => {
    const schedule = scheduleBeats(setup);
    const zeroMs = LEAD_MS + 4 * schedule.quarterMs;
    const clicks = clicksOf(schedule).map((click) => ({ ...click, timeMs: click.timeMs + zeroMs }));
    return renderTrack({ clicks, lengthMs: zeroMs + schedule.durationMs, sound, sampleRate });
};

describe.each([
    [40, 22_050],
    [137, 44_100],
    [240, 48_000],
])('at %i BPM and %i Hz', (bpm, sampleRate) => {
    it.each(PATTERN_IDS)('every click of %s starts within one sample of its time', (patternId) => {
        const { meterNum, meterDen, notes, bars, hasPulseTick } = patternOf({ patternId });
        const soundsIn = (bar) =>
            [
                ...new Set([
                    ...notes
                        .filter((note) => note.bar === bar % bars)
                        .map(({ quarters: at }) => at),
                    ...(hasPulseTick ? [0, 1, 2, 3] : []),
                ]),
            ].sort();
        const quarters = [
            0,
            1,
            2,
            3,
            ...[0, 1].flatMap((bar) =>
                soundsIn(bar).map((at) => 4 + (bar * meterNum * 4) / meterDen + at),
            ),
        ];
        const { onsets } = readWav(piecesOf({ patternId, bpm, bars: 2 }, sampleRate));
        expect(onsets).toHaveLength(quarters.length);
        const errors = quarters.map((quarter, click) =>
            Math.abs(onsets[click] - (0.7 + (quarter * 60) / bpm) * sampleRate),
        );
        expect(Math.max(...errors)).toBeLessThan(1);
    });
});

it.each([
    ['5-4', '>..>.'],
    ['7-4', '>...>..'],
    ['5-8', '>.>..'],
    ['6-8', '>..>..'],
    ['7-8', '>.>.>..'],
    ['9-8', '>.>.>.>..'],
])('%s sounds its accents as %s', (patternId, accents) => {
    const { samples, onsets } = readWav(piecesOf({ patternId, bpm: 200, bars: 2 }, 44_100));
    expect(
        onsets
            .slice(4)
            .map((at) => (samples[at] > 0.9 * 32767 ? '>' : '.'))
            .join(''),
    ).toBe(accents + accents);
});

it('is a mono 16-bit WAV file that leads in with noise below −60 dBFS', () => {
    const { bytes, samples } = readWav(piecesOf({ patternId: 'waltz', bpm: 240, bars: 1 }, 48_000));
    expect([0, 8, 12, 36].map((at) => bytes.toString('ascii', at, at + 4))).toEqual([
        'RIFF',
        'WAVE',
        'fmt ',
        'data',
    ]);
    expect([4, 16, 24, 28, 40].map((at) => bytes.readUInt32LE(at))).toEqual([
        bytes.length - 8,
        16,
        48_000,
        96_000,
        bytes.length - 44,
    ]);
    expect([20, 22, 32, 34].map((at) => bytes.readUInt16LE(at))).toEqual([1, 1, 2, 16]);
    const peak = samples
        .slice(0, 0.7 * 48_000)
        .reduce((most, sample) => Math.max(most, Math.abs(sample)));
    expect(peak).toBeGreaterThan(0);
    expect(peak).toBeLessThan(32.767);
});

it.each(CLICK_SOUNDS)('%s starts at its peak, lasts under 30 ms and has three pitches', (sound) => {
    const clicks = ['countIn', 'plain', 'strong'].map((accent) =>
        synthesiseClick(sound, accent, 48_000),
    );
    for (const click of clicks) {
        expect(click[0]).toBe(Math.max(...click.map(Math.abs)));
        expect(click.length).toBeLessThan(0.03 * 48_000);
    }
    const [low, middle, high] = clicks.map(
        (click) =>
            click.slice(0, 480).filter((sample, at) => sample > 0 && click[at + 1] <= 0).length,
    );
    expect(low).toBeLessThan(middle);
    expect(middle).toBeLessThan(high);
});

it('holds the longest track, of 65 MB, in under 1 MB', () => {
    const pieces = piecesOf({ patternId: '7-4', bpm: 40, bars: 64 }, 48_000);
    const bytesIn = (some) => some.reduce((total, piece) => total + piece.length, 0);
    expect(bytesIn(pieces)).toBeGreaterThan(65e6);
    expect(bytesIn([...new Set(pieces)])).toBeLessThan(1e6);
});

it.each([0, 7])('mixes a sound that comes %i ms after another, and moves neither', (gapMs) => {
    const clicks = [
        { timeMs: 300, accent: 'plain' },
        { timeMs: 100 + gapMs, accent: 'tap' },
        { timeMs: 100, accent: 'plain' },
    ];
    const { samples, onsets } = readWav(
        renderTrack({ clicks, lengthMs: 400, sound: 'wood', sampleRate: 48_000 }),
    );
    expect([onsets, samples.length]).toEqual([[4800, 14_400], 19_200]);
    const [click, tap] = ['plain', 'tap'].map((accent) => synthesiseClick('wood', accent, 48_000));
    const sums = Array.from(
        { length: tap.length + gapMs * 48 },
        (_, at) => (click[at] ?? 0) + (tap[at - gapMs * 48] ?? 0),
    );
    const gain = Math.min(1, 32_767 / Math.max(...sums.map(Math.abs)));
    expect(
        Math.max(...sums.map((sum, at) => Math.abs(samples[4800 + at] - gain * sum))),
    ).toBeLessThanOrEqual(1);
});

it.each(['countIn', 'downbeat', 'strong', 'plain', 'tick'])(
    'puts the onset of the microphone’s soft %s click on its time',
    (accent) => {
        const clicks = [{ timeMs: 100, accent }];
        const { samples } = readWav(
            renderTrack({ clicks, lengthMs: 200, sound: 'narrow', sampleRate: 48_000 }),
        );
        const peak = Math.max(...samples.map(Math.abs));
        expect(samples.findIndex((sample) => Math.abs(sample) > peak / 10)).toBe(4800);
    },
);
