import { readFileSync } from 'node:fs';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { plausibleStamp } from '@/core/time';
import { playWithExpoAudio } from '@/services/clock/expoPlayer';
import { createTrackClock } from '@/services/clock/trackClock';

import { seededRandom } from '../../bench/support/random';

jest.mock('expo-audio', () => ({
    createAudioPlayer: jest.fn(),
    setAudioModeAsync: jest.fn(),
    setIsAudioActiveAsync: jest.fn(async () => {}),
}));
const mockReleaseTrack = jest.fn();
jest.mock('@/services/clock/trackFile', () => ({
    storeTrack: () => ({ uri: 'track.wav', release: mockReleaseTrack }),
}));

const FIRST_BEAT_MS = 3500;
const LAST_BEAT_MS = 12_000;
const END_MS = LAST_BEAT_MS + 350;
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Android's player: whole milliseconds, refreshed every 10 ms, and wrong until it has settled. */
const androidPlayer = ({
    startErrorMs = 0,
    stall = { atMs: Infinity, forMs: 0 },
    canPlay = true,
    doesThrow = false,
    phaseMs = 0,
}) => {
    let soundAt = Infinity;
    const heardAt = (timeMs) => {
        const elapsedMs = timeMs - soundAt;
        return elapsedMs - Math.min(stall.forMs, Math.max(0, elapsedMs - stall.atMs));
    };
    const player = {
        playing: false,
        calls: [],
        heardMs: () => heardAt(performance.now()),
        get currentTime() {
            const positionMs = heardAt(
                Math.floor((performance.now() - phaseMs) / 10) * 10 + phaseMs,
            );
            const errorMs = positionMs < 2900 ? startErrorMs : 0;
            return Math.min(END_MS + 2000, Math.max(0, Math.floor(positionMs + errorMs))) / 1000;
        },
        play: () => {
            if (doesThrow) throw new Error('Session activation failed');
            player.playing = canPlay;
            if (canPlay) soundAt = performance.now() + 83.4;
        },
        addListener: (_, listener) => {
            player.emit = listener;
            return { remove: () => {} };
        },
        ...Object.fromEntries(
            ['pause', 'remove', 'release'].map((name) => [name, () => player.calls.push(name)]),
        ),
    };
    return player;
};

const startClock = (behaviour = {}, seed = 1) => {
    const random = seededRandom(seed);
    jest.spyOn(Math, 'random').mockImplementation(random);
    const player = androidPlayer({ phaseMs: random() * 10, ...behaviour });
    createAudioPlayer.mockReturnValue(player);
    const clock = createTrackClock(playWithExpoAudio);
    const outcomes = [];
    clock.scheduleClick(FIRST_BEAT_MS, 'strong');
    clock.scheduleClick(LAST_BEAT_MS, 'plain');
    clock.start({
        sound: 'wood',
        sampleRate: 8000,
        scoredTimesMs: [FIRST_BEAT_MS, LAST_BEAT_MS],
        endMs: END_MS,
        onEnd: () => outcomes.push('end'),
        onFault: (fault) => outcomes.push(fault),
    });
    return { player, clock, outcomes };
};

/** Plays until the clock stops, and gives its worst error while taps could count. */
const playOut = async (behaviour, seed) => {
    const { player, clock, outcomes } = startClock(behaviour, seed);
    let worstMs = 0;
    for (let step = 0; step < 1000 && outcomes.length === 0; step++) {
        await jest.advanceTimersByTimeAsync(25);
        const heardMs = player.heardMs();
        if (heardMs >= FIRST_BEAT_MS - 100 && heardMs <= LAST_BEAT_MS)
            worstMs = Math.max(worstMs, Math.abs(clock.now() - heardMs));
    }
    return { outcomes, worstMs };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
    jest.useRealTimers();
    Math.random.mockRestore?.();
});

it('plays on silent, takes the audio focus, and sets that mode once', async () => {
    await playOut();
    await playOut();
    expect(setAudioModeAsync.mock.calls).toEqual([
        [{ playsInSilentMode: true, interruptionMode: 'doNotMix', shouldPlayInBackground: false }],
    ]);
    expect(createAudioPlayer).toHaveBeenLastCalledWith(
        { uri: 'track.wav' },
        { keepAudioSessionActive: true },
    );
});

it.each([0, 80, -80])(
    'stays within 3 ms through 10 ms steps and a start that is %i ms wrong',
    async (startErrorMs) => {
        for (const seed of SEEDS) {
            const { outcomes, worstMs } = await playOut({ startErrorMs }, seed);
            expect(outcomes).toEqual(['end']);
            expect(worstMs).toBeLessThanOrEqual(3);
        }
    },
);

describe.each([3600, 7000, LAST_BEAT_MS - 60])('a stall %i ms into the track', (atMs) => {
    it.each([6, 25, 400, Infinity])('of %p ms abandons the run', async (forMs) => {
        for (const seed of SEEDS) {
            const { outcomes } = await playOut({ stall: { atMs, forMs } }, seed);
            expect(outcomes).toEqual([forMs > 100 ? 'stalled' : 'jumped']);
        }
    });
});

it('stays true through a stall in the lead-in, before any tap counts', async () => {
    const { outcomes, worstMs } = await playOut({ stall: { atMs: 500, forMs: 200 } });
    expect(outcomes).toEqual(['end']);
    expect(worstMs).toBeLessThanOrEqual(3);
});

it('keeps its time when JavaScript is blocked for two seconds', async () => {
    const { player, clock, outcomes } = startClock();
    await jest.advanceTimersByTimeAsync(6000);
    const unblocked = performance.now.bind(performance);
    performance.now = () => unblocked() + 2000;
    await jest.advanceTimersByTimeAsync(70);
    expect(Math.abs(clock.now() - player.heardMs())).toBeLessThanOrEqual(3);
    expect(outcomes).toEqual([]);
});

it('gives up, rather than hang, when the sound never starts', async () => {
    const { clock, outcomes } = startClock({ canPlay: false });
    await jest.advanceTimersByTimeAsync(4100);
    expect(clock.now()).toBeNull();
    expect(outcomes).toEqual(['noAudio']);
});

it('frees the player when play() throws', async () => {
    const { player, outcomes } = startClock({ doesThrow: true });
    await jest.advanceTimersByTimeAsync(0);
    expect(outcomes).toEqual(['noAudio']);
    expect(player.calls).toEqual(['pause', 'remove', 'release']);
});

it('releases a player that a call has paused, so that it cannot resume', async () => {
    const { player, outcomes } = startClock();
    await jest.advanceTimersByTimeAsync(5000);
    player.emit({ playing: false });
    expect(outcomes).toEqual([]);

    mockReleaseTrack.mockClear();
    player.playing = false;
    player.emit({ playing: false });
    expect(outcomes).toEqual(['interrupted']);
    expect(player.calls).toEqual(['pause', 'remove', 'release']);
    expect(mockReleaseTrack).toHaveBeenCalledTimes(1);
});

it('is silent and calls nothing back when stopped before the player is ready', async () => {
    const { player, clock, outcomes } = startClock();
    clock.stop();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(player.calls).toEqual(['pause', 'remove', 'release']);
    expect(outcomes).toEqual([]);
});

it.each([
    [9600, 9600],
    [10_500, 10_000],
    [12, 10_000],
    [NaN, 10_000],
])('at 10,000 a stamp of %p is read as %p', (stampMs, expected) => {
    expect(plausibleStamp(stampMs, 10_000)).toBe(expected);
});

it('is on Media3 1.9, since 1.11 lets the position go 200 ms stale', () => {
    expect(readFileSync('node_modules/expo-audio/android/build.gradle', 'utf8')).toMatch(
        /androidxMedia3Version = ['"]1\.9\./,
    );
});
