import { isShown, openApp, press, view, wait } from '../helpers/app';

/** A touch as a phone offers it to the root. Returns whether the root leaves it to the views inside. */
const tapAt = (pageX, target, liftedX = pageX) => {
    const nativeEvent = { pageX, pageY: 700, target, timestamp: performance.now() };
    const root = view('press-guard').props;
    const isTaken = root.onStartShouldSetResponderCapture({ nativeEvent });
    root.onTouchEnd({ nativeEvent: { ...nativeEvent, pageX: liftedX } });
    return !isTaken;
};

it('on a phone, takes only the taps of a burst that land on another control', async () => {
    await openApp();
    expect([tapAt(100, 'a'), tapAt(105, 'a'), tapAt(110, 'b')]).toEqual([true, true, false]);
    await wait(450);
    expect(tapAt(110, 'b')).toBe(false);
    await wait(450);
    expect(tapAt(110, 'b')).toBe(false);
    await wait(500);
    expect([tapAt(110, 'b'), tapAt(160, 'c')]).toEqual([true, true]);
    expect([tapAt(300, 'dragged', 200), tapAt(300, 'd')]).toEqual([true, true]);
});

it('on a phone, counts a tap on the pad that follows Start at once', async () => {
    const app = await openApp();
    await press('start-run');
    await app.reach(app.beatsMs()[0]);
    expect([tapAt(100, 'start'), tapAt(100, 'pad')]).toEqual([true, false]);
    await app.tapAlong(0);
    expect(view('result-accuracy')).toHaveTextContent('100%');
});

it('on a phone, shields Results for as long as a player at 40 BPM taps on', async () => {
    const app = await openApp({ preferences: { bars: 4, bpm: 40 } });
    await press('start-run');
    const shielded = [];
    await app.reach(app.beatsMs()[10]);
    for (const intervalMs of [1500, 1480, 1530, 1500, 1490, 1580, 1400, 1620, 1850]) {
        tapAt(100, 'pad');
        await wait(intervalMs);
        if (isShown('result-retry')) shielded.push(isShown('pad-shield'));
    }
    expect(shielded).toEqual([true, true, true, false]);
});

it.each([
    ['start-run', 'pause-run'],
    ['start-run', 'go-back'],
    ['open-learn', 'go-back'],
])('covers the pad’s place for a second after %s and %s', async (open, leave) => {
    const app = await openApp();
    await press(open);
    await app.tapBeat(0, 0);
    expect(isShown('pad-shield')).toBe(false);
    await press(leave);
    await wait(900);
    expect(isShown('pad-shield')).toBe(true);
    await wait(200);
    expect(isShown('pad-shield')).toBe(false);
});
