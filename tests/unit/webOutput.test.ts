const mockReleased = [];
jest.mock('@/services/clock/trackFile', () => {
    let tracks = 0;
    return {
        storeTrack: () => {
            const uri = `blob:${++tracks}`;
            return { uri, release: () => mockReleased.push(uri) };
        },
    };
});

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
let elements, gestureAtMs, canOpen, startClock;

/** As Safari has it: an element that has never played may start only soon after a gesture. */
class SafariAudio {
    soundAtMs = Infinity;
    constructor() {
        elements.push(this);
    }
    get currentTime() {
        return Math.max(0, performance.now() - this.soundAtMs) / 1000;
    }
    async play() {
        this.isAllowed ||= performance.now() - gestureAtMs < 5000;
        if (!this.isAllowed) throw new Error('NotAllowedError');
        if (canOpen) this.soundAtMs = performance.now() + 30;
    }
    pause() {
        this.onpause?.();
    }
    removeAttribute(name) {
        delete this[name];
    }
    load() {
        this.soundAtMs = Infinity;
    }
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.resetModules();
    [elements, gestureAtMs, canOpen, mockReleased.length] = [[], performance.now(), true, 0];
    globalThis.Audio = SafariAudio;
    const { openTrackOutput } = require('@/services/clock/trackOutput.web');
    const { createTrackClock } = require('@/services/clock/trackClock');
    startClock = async () => {
        const clock = createTrackClock(openTrackOutput);
        const outcomes = [];
        await new Promise(clock.open);
        clock.start({
            sound: 'wood',
            sampleRate: 8000,
            scoredTimesMs: [3500],
            endMs: 6000,
            onEnd: () => outcomes.push('end'),
            onFault: (fault) => outcomes.push(fault),
        });
        return { ...clock, outcomes };
    };
});
afterEach(() => jest.useRealTimers());

it('plays every step of a routine after one gesture, and frees each track', async () => {
    for (const step of [1, 2, 3]) {
        const { outcomes } = await startClock();
        expect(elements.map(({ src }) => src)).toEqual([`blob:${step}`]);
        await wait(9000);
        expect([outcomes, mockReleased.length, elements[0].src]).toEqual([
            ['end'],
            step,
            undefined,
        ]);
    }
});

it('says that the sound did not start when the browser refuses, and starts after the next press', async () => {
    await wait(6000);
    const refused = await startClock();
    await wait(4100);
    gestureAtMs = performance.now();
    const allowed = await startClock();
    await wait(7000);
    expect([refused.outcomes, allowed.outcomes]).toEqual([['noAudio'], ['end']]);
});

it.each([
    [0, 'noAudio'],
    [1000, 'interrupted'],
])(
    'lets a later track take over after %i ms, and the earlier one neither times nor stops it',
    async (afterMs, fault) => {
        const earlier = await startClock();
        await wait(afterMs);
        const later = await startClock();
        await wait(5000);
        earlier.stop();
        expect(later.now()).toBeCloseTo(4970);
        await wait(2000);
        expect([earlier.outcomes, later.outcomes]).toEqual([[fault], ['end']]);
    },
);

it('loads a track again that failed to open, but never one that has begun', async () => {
    canOpen = false;
    const { outcomes, now } = await startClock();
    await wait(300);
    canOpen = true;
    elements[0].onerror();
    await wait(5000);
    expect([Math.round(now()), outcomes]).toEqual([4970, []]);
    elements[0].onerror();
    expect(outcomes).toEqual(['interrupted']);
});

it('stops a run that a media key has paused', async () => {
    const { outcomes } = await startClock();
    await wait(1000);
    elements[0].pause();
    expect(outcomes).toEqual(['interrupted']);
});
