import { followAfterTaps } from '@/core/input/afterTaps';

const steady = (intervalMs, count = 8) =>
    Array.from({ length: count }, (_, beat) => (beat - count + 1) * intervalMs);

it.each([
    [40, 1800],
    [100, 1320],
    [240, 570],
])('at %i BPM waits %i ms for the next tap', (bpm, waitMs) => {
    expect(followAfterTaps(steady(60_000 / bpm))([])).toBe(waitMs);
});

it('follows taps that wander, bounce and skip a beat', () => {
    expect(followAfterTaps(steady(600))([660, 690, 1170, 2400])).toBe(2400 + 1320);
});

it('follows an uneven pattern', () => {
    const gallop = [-3000, -2250, -1875, -1500, -750, -375, 0];
    expect(followAfterTaps(gallop)([750, 1125, 1500, 2250])).toBe(2250 + 1275);
});

it('is not prolonged by impatient presses', () => {
    expect(followAfterTaps(steady(1500))([700, 1100, 1900, 2300])).toBe(1800);
});

it('expects nothing of a player who was not tapping', () => {
    expect(followAfterTaps([-20_000])([500, 1000])).toBe(-20_000);
});
