import { geometryOf, LEAD_WIDTH } from '@/components/Timeline/geometry';
import { playheadAt, travelled } from '@/components/Timeline/travel';
import { range } from '@/core/utils/numbers';
import { PATTERN_IDS, patternOf } from '@/core/patterns/patterns';

const REST_X = 120;
const firstBeatX = (travelledPx) => playheadAt(travelledPx, REST_X) - travelledPx;

it.each(PATTERN_IDS)('keeps the whole first bar of %s in view through the count-in', (id) => {
    for (const width of [288, 358, 828]) {
        const { quarterWidth, barWidth } = geometryOf(patternOf({ patternId: id }), {
            width,
            isShort: true,
        });
        for (const nowMs of [-Infinity, -2400, -900, 0]) {
            const left = firstBeatX(travelled(nowMs, 600, quarterWidth));
            expect(left).toBeCloseTo(LEAD_WIDTH);
            expect(left + barWidth).toBeLessThan(width);
        }
    }
});

it('hands the motion from the line to the bars with no jump', () => {
    const speeds = range(300).map((px) => firstBeatX(px) - firstBeatX(px + 1));
    expect(speeds[0]).toBeLessThan(0.01);
    expect(speeds.at(-1)).toBe(1);
    expect(Math.max(...speeds.slice(1).map((one, at) => Math.abs(one - speeds[at])))).toBeLessThan(
        0.01,
    );
    expect(playheadAt(300, REST_X)).toBe(REST_X);
});
