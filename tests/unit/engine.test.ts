import { analysisOf } from '@/core/analysis/analysis';
import { createInputStatus, playAsItIs } from '@/services/input/tapSource';
import { createAppStores } from '@/state/appStores';
import { createRunSession } from '@/state/runSession';
import { createRunLog } from '@/storage/runLog';

import { controlAppState } from '../helpers/appState';
import { createFakeClock } from '../helpers/fakeClock';
import { createFakeRoutes } from '../helpers/fakeRoutes';
import { createFaultyStore } from '../helpers/faultyStore';

/** Two bars that begin on the "and" of 1, played for five: 13 notes. */
const SETUP = { patternId: '4/4:-x,-,X,-x|-,x,-x,-', bpm: 120, bars: 5 };
const WANDER_MS = [-6, 4, 0, 6, -4];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The app's state with no screen, on an input that the test plays. */
const startEngine = async (steps) => {
    controlAppState();
    const listeners = new Set();
    const instrument = {
        input: 'midi',
        status: createInputStatus(),
        accompany: playAsItIs,
        start: (listener) => {
            listeners.add(listener);
            listener.onReady?.();
            return () => listeners.delete(listener);
        },
    };
    const clocks = [];
    const storage = createFaultyStore();
    const stores = createAppStores({
        storage,
        midi: instrument,
        routes: createFakeRoutes(),
        createClock: () => clocks[clocks.push(createFakeClock()) - 1],
        newId: () => `run-${clocks.length}`,
    });
    stores.preferences.getState().change({ input: 'midi' });
    const session = createRunSession(stores, { steps, routineId: null, challengeOfRunCode: null });
    session.getState().start();
    const reach = (timeMs) =>
        jest.advanceTimersByTimeAsync(Math.ceil(timeMs - clocks.at(-1).now()));
    return { session, storage, clocks, listeners, reach };
};

it('plays a rhythm of two bars from an offbeat to a saved and analysed run, with no screen', async () => {
    const {
        session,
        storage,
        clocks: [clock],
        listeners,
        reach,
    } = await startEngine([SETUP]);
    const { live, schedule } = session.getState().stage.attempt;
    expect(schedule.beatTimesMs.slice(0, 6)).toEqual([250, 1000, 1750, 2500, 3250, 4250]);

    for (const [beat, timeMs] of clock.options.scoredTimesMs.entries()) {
        const tapMs = timeMs - 30 + WANDER_MS[beat % 5];
        await reach(tapMs + 140);
        await jest.advanceTimersByTimeAsync(40);
        if (beat === 6)
            expect(live.getState()).toMatchObject({ latest: 'miss', beatsToLastMiss: 7 });
        else listeners.forEach(({ onTap }) => onTap?.(clock.stampOf(tapMs)));
    }
    await reach(clock.options.endMs + 1);

    expect([session.getState().stage.name, listeners.size]).toEqual(['finished', 0]);
    const {
        runs: [run],
    } = await createRunLog(storage).recent(1, 0);
    expect(run).toMatchObject({
        ...SETUP,
        input: 'midi',
        offsets: [-36, -26, -30, -24, -34, -36, null, -30, -24, -34, -36, -26, -30],
    });
    expect(analysisOf(run).findings).toEqual([{ kind: 'rushing', ms: 30.5 }]);
});

it('goes on to a routine’s next step by itself, and stops when its input fails', async () => {
    const { session, clocks, listeners, reach } = await startEngine([SETUP, SETUP]);
    await reach(clocks[0].options.endMs + 1);
    expect(session.getState().stage).toEqual({ name: 'break', secondsLeft: 3 });
    await jest.advanceTimersByTimeAsync(3000);
    expect([session.getState().stage.name, clocks.length]).toEqual(['playing', 2]);

    [...listeners].forEach(({ onFault }) => onFault?.('midiLost'));
    expect([session.getState().stage, clocks[1].isPlaying]).toEqual([
        { name: 'stopped', cause: 'midiLost' },
        false,
    ]);
});
