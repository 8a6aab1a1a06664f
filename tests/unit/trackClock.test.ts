import { readFileSync } from 'node:fs';

import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { plausibleStamp } from '@/core/utils/time';
import { openTrackOutput } from '@/services/clock/trackOutput';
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

const expoAudio = (behaviour) => {
    let soundAt = Infinity;
    const audio = {
        playing: false,
        calls: [],
        heardMs: () => performance.now() - soundAt,
        get currentTime() {
            return Math.min(END_MS + 2000, Math.max(0, audio.heardMs())) / 1000;
        },
        play: () => {
            const { canPlay = true, doesThrow = false } = behaviour;
            if (doesThrow) throw new Error('Session activation failed');
            audio.playing = canPlay;
            if (canPlay) soundAt = performance.now() + 83.4;
        },
        addListener: (_, listener) => {
            audio.emit = listener;
            return { remove: () => {} };
        },
        ...Object.fromEntries(
            ['pause', 'remove', 'release'].map((name) => [name, () => audio.calls.push(name)]),
        ),
    };
    return audio;
};

const startClock = (behaviour = {}) => {
    const audio = expoAudio(behaviour);
    createAudioPlayer.mockReturnValue(audio);
    const clock = createTrackClock(openTrackOutput);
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
    return { audio, clock, outcomes };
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
    const { audio, clock, outcomes } = startClock();
    await jest.advanceTimersByTimeAsync(6000);
    const unblocked = performance.now.bind(performance);
    performance.now = () => unblocked() + 2000;
    await jest.advanceTimersByTimeAsync(70);
    expect(Math.abs(clock.now() - audio.heardMs())).toBeLessThanOrEqual(3);
    expect(outcomes).toEqual([]);
});

it('gives up, rather than hang, when the sound never starts', async () => {
    const { clock, outcomes } = startClock({ canPlay: false });
    await jest.advanceTimersByTimeAsync(4100);
    expect(clock.now()).toBeNull();
    expect(outcomes).toEqual(['noAudio']);
});

it('frees the audio when play() throws', async () => {
    const { audio, outcomes } = startClock({ doesThrow: true });
    await jest.advanceTimersByTimeAsync(0);
    expect(outcomes).toEqual(['noAudio']);
    expect(audio.calls).toEqual(['pause', 'remove', 'release']);
});

it('releases audio that a call has paused, so that it cannot resume', async () => {
    const { audio, outcomes } = startClock();
    await jest.advanceTimersByTimeAsync(5000);
    audio.emit({ playing: false });
    expect(outcomes).toEqual([]);

    mockReleaseTrack.mockClear();
    audio.playing = false;
    audio.emit({ playing: false });
    expect(outcomes).toEqual(['interrupted']);
    expect(audio.calls).toEqual(['pause', 'remove', 'release']);
    expect(mockReleaseTrack).toHaveBeenCalledTimes(1);
});

it('is silent and calls nothing back when stopped before the audio is ready', async () => {
    const { audio, clock, outcomes } = startClock();
    clock.stop();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(audio.playing).toBe(false);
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
