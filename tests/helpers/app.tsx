import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';

import { RhythmTrainer } from '@/App';
import { DEFAULT_SETUP, setupOf } from '@/core/schedule/setup';
import { createLocalAds } from '@/services/ads/localAds';
import { createLocalBilling } from '@/services/billing/localBilling';
import { createTouchSource } from '@/services/input/touchSource';
import { createPurchaseLedger } from '@/storage/collections';
import { createMicrophone } from '@/services/microphone/microphone';

import { controlAppState } from './appState';
import { createFakeClock } from './fakeClock';
import { createFakeRoom } from './fakeRoom';
import { createFakeRoutes, SPEAKER } from './fakeRoutes';
import { createFaultyStore } from './faultyStore';

export const PAD_TOP = 400;
let lastId = 0;

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 12) }));
afterEach(async () => {
    cleanup();
    // Reanimated queues its own clean-up for the next frame.
    await wait(50);
    jest.useRealTimers();
});

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
export const until = async (isDone, longestMs = 20_000) => {
    for (let waitedMs = 0; !isDone(); waitedMs += 100) {
        if (waitedMs > longestMs) throw new Error(`Still not so: ${isDone}`);
        await wait(100);
    }
};

/** Of several, the one on the top screen. */
export const view = (testID) => screen.getAllByTestId(testID).at(-1);
export const isShown = (testID) => screen.queryAllByTestId(testID).length > 0;

const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(''));
export const text = (testID) => textIn(view(testID));
export const texts = (testID) => screen.queryAllByTestId(testID).map(textIn);

export const press = async (...targets) => {
    for (const target of targets) {
        fireEvent.press(typeof target === 'string' ? view(target) : target);
        await wait();
    }
};
/** The testID of the top screen's one main button. */
export const mainButton = () => {
    const testIDs = screen
        .UNSAFE_queryAllByProps({ look: 'primary' })
        .map(({ props }) => props.testID)
        .filter(isShown);
    expect(testIDs).toHaveLength(1);
    return testIDs[0];
};

export const type = (testID, value) => fireEvent.changeText(view(testID), value);

/** A touch event as a phone delivers it, to the view that fills the screen. */
export const touch = (...touches) => {
    fireEvent(view('tap-pad'), 'layout', { nativeEvent: { layout: { y: PAD_TOP } } });
    const changedTouches = touches.map((one) => ({ identifier: 0, pageY: PAD_TOP + 50, ...one }));
    fireEvent(view('tap-surface'), 'touchStart', { nativeEvent: { changedTouches } });
};

/** Opens the whole app on stand-ins for everything outside it. Runs are short unless `preferences` is null. */
export const openApp = async ({
    storage = createFaultyStore(),
    route = SPEAKER,
    outputLatencyMs = 0,
    clockErrorMs = 0,
    preferences = { bars: 4, bpm: 200 },
    purchase,
    ...overrides
} = {}) => {
    if (preferences && !storage.values.has('rt:settings:current')) {
        storage.values.set(
            'rt:settings:current',
            JSON.stringify({
                v: 2,
                data: { ...preferences, setup: setupOf({ ...DEFAULT_SETUP, ...preferences }) },
            }),
        );
    }
    const clocks = [];
    const room = createFakeRoom(clocks);
    const services = {
        storage,
        createClock: () => clocks[clocks.push(createFakeClock(outputLatencyMs, clockErrorMs)) - 1],
        routes: createFakeRoutes(route),
        touch: createTouchSource(),
        microphone: createMicrophone(room.open),
        midi: null,
        billing: createLocalBilling(createPurchaseLedger(storage)),
        ads: createLocalAds(),
        newId: () => `id-${++lastId}`,
        ...overrides,
    };
    if (purchase) await services.billing.purchase(purchase);
    const setAppState = controlAppState();
    const mount = async () => {
        render(<RhythmTrainer services={services} />);
        await wait();
    };
    await mount();

    const clock = () => clocks.at(-1);
    const beatsMs = () => clock().options.scoredTimesMs;
    const reach = (timeMs) => wait(Math.max(0, Math.ceil(timeMs - clock().now())));
    const tapBeat = async (beat, offsetMs) => {
        const timeMs = beatsMs()[beat] + offsetMs;
        await reach(timeMs);
        touch({ timestamp: clock().stampOf(timeMs) });
    };
    /** Taps to the end of what is playing. `offsets` is one offset for all, or a function of the beat; null skips. */
    const tapAlong = async (offsets = 0) => {
        for (const beat of beatsMs().keys()) {
            const offsetMs = typeof offsets === 'function' ? offsets(beat) : offsets;
            if (offsetMs !== null) await tapBeat(beat, offsetMs);
        }
        await reach(clock().options.endMs + 1);
    };

    return {
        ...services,
        room,
        clocks,
        clock,
        beatsMs,
        reach,
        tapBeat,
        tapAlong,
        playRun: async (offsets) => {
            await press('start-run');
            await tapAlong(offsets);
        },
        setAppState: async (state) => {
            act(() => setAppState(state));
            await wait();
        },
        switchRoute: async (next) => {
            act(() => services.routes.switchTo(next));
            await wait();
        },
        restart: async () => {
            screen.unmount();
            await mount();
        },
    };
};
