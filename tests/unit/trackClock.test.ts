import { readFileSync } from 'node:fs';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { plausibleStamp } from '@/core/utils/time';
import { playWithExpoAudio } from '@/services/clock/expoPlayer';
import { createTrackClock } from '@/services/clock/trackClock';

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

const expoPlayer = (behaviour) => {
    let soundAt = Infinity;
    const player = {
        playing: false,
        calls: [],
        heardMs: () => performance.now() - soundAt,
        get currentTime() {
            return Math.min(END_MS + 2000, Math.max(0, player.heardMs())) / 1000;
        },
        play: () => {
            const { canPlay = true, doesThrow = false } = behaviour;
            if (doesThrow) throw new Error('Session activation failed');
            player.playing = canPlay;
            if (canPlay) soundAt = performance.now() + 83.4;
        },
        addListener: (_, listener) => {
            player.emit = listener;
            return { remove: () => {} };
        },
        ...Object.fromEntries(
            ['pause', 'remove', 'release', 'replace'].map((name) => [
                name,
                () => player.calls.push(name),
            ]),
        ),
    };
    return player;
};

const startClock = (behaviour = {}) => {
    const player = expoPlayer(behaviour);
    createAudioPlayer.mockReturnValue(player);
    const clock = createTrackClock(playWithExpoAudio);
    const outcomes = [];
    clock.scheduleClick(FIRST_BEAT_MS, 'strong');
    clock.scheduleClick(LAST_BEAT_MS, 'plain');
    clock.open(() =>
        clock.start({
            sound: 'wood',
            sampleRate: 8000,
            scoredTimesMs: [FIRST_BEAT_MS, LAST_BEAT_MS],
            endMs: END_MS,
            onEnd: () => outcomes.push('end'),
            onFault: (fault) => outcomes.push(fault),
        }),
    );
    return { player, clock, outcomes };
};

const playOut = async () => {
    const { outcomes } = startClock();
    await jest.advanceTimersByTimeAsync(END_MS + 500);
    expect(outcomes).toEqual(['end']);
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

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

it('loads a track again that failed to open, but never one that has begun', async () => {
    const behaviour = { canPlay: false };
    const { player, outcomes } = startClock(behaviour);
    await jest.advanceTimersByTimeAsync(300);
    behaviour.canPlay = true;
    player.emit({ playing: false, error: 'Playback error (code 4)' });
    await jest.advanceTimersByTimeAsync(5000);
    expect([player.calls, outcomes]).toEqual([['replace'], []]);

    player.playing = false;
    player.emit({ playing: false, error: 'Playback error (code 3)' });
    expect(outcomes).toEqual(['interrupted']);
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
    expect(player.playing).toBe(false);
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
