import { createFakeClock } from '../helpers/fakeClock';
import { createFakeRoom } from '../helpers/fakeRoom';
import { createFakeRoutes } from '../helpers/fakeRoutes';

const CLICKS = [0, 500, 1000, 1500, 2000].map((timeMs) => ({ timeMs, accent: 'plain' }));

/** expo-audio's stream and session, after AudioStream.swift, AudioStream.kt and the two AudioModules. */
const mockPhone = (os, room) => {
    const phone = { isAllowed: true, isBusy: false, hasHeadset: false, category: 'soloAmbient' };
    const streams = (phone.streams = new Set());
    let lateMs = 0;
    const setCategory = (category) => {
        if (os !== 'ios') return;
        phone.category = category;
        room.clickGain = category === 'record' ? 0 : 0.3;
    };
    // On iOS the engine stops with the session, or when its rate changes, and `isStreaming` stays true.
    const stopEngines = () => os === 'ios' && streams.forEach((stream) => stream.stopEngine?.());

    class AudioStream {
        isStreaming = false;
        constructor({ sampleRate, channels, encoding }) {
            expect([sampleRate, channels, encoding]).toEqual([48_000, 1, 'float32']);
            streams.add(this);
        }
        addListener(event, listener) {
            this[event] = listener;
            return { remove: () => delete this[event] };
        }
        async start() {
            if (!phone.isAllowed || phone.isBusy)
                throw new Error('Failed to start the audio stream');
            setCategory('record');
            this.isStreaming = true;
            this.stopEngine = room.record(({ buffer, byteOffset, byteLength }) => {
                const data = buffer.slice(byteOffset, byteOffset + byteLength);
                // The rate is the hardware's, the time stamp is of no use, and events wait in a queue.
                const event = { data, sampleRate: room.sampleRate, channels: 1, timestamp: 0 };
                lateMs = (lateMs + 17) % 60;
                setTimeout(() => this.audioStreamBuffer?.(event), lateMs);
            });
        }
        stop() {
            if (!this.isStreaming) return;
            this.isStreaming = false;
            this.stopEngine();
            stopEngines();
        }
        release() {
            streams.delete(this);
        }
    }
    phone.module = {
        AudioModule: { AudioStream },
        requestRecordingPermissionsAsync: jest.fn(async () => ({ granted: phone.isAllowed })),
        setAudioModeAsync: async ({ allowsRecording, playsInSilentMode }) => {
            setCategory(playsInSilentMode && (allowsRecording ? 'playAndRecord' : 'playback'));
            if (allowsRecording && phone.hasHeadset) stopEngines();
        },
        setIsAudioActiveAsync: async (isActive) => isActive || stopEngines(),
    };
    return phone;
};

describe.each(['ios', 'android'])('on %s', (os) => {
    let phone, room, clocks, microphone, startOne;
    const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

    beforeEach(() => {
        jest.useFakeTimers();
        jest.resetModules();
        clocks = [];
        room = Object.assign(createFakeRoom(clocks), {
            sampleRate: 44_100,
            blockMs: 100,
            delayMs: 80,
        });
        phone = mockPhone(os, room);
        jest.doMock('expo-audio', () => phone.module);
        jest.doMock('react-native', () => ({
            Platform: { OS: os },
            AppState: { currentState: 'active', addEventListener: () => ({ remove: () => {} }) },
        }));
        jest.doMock('@/services/clock/trackFile', () => ({ storeTrack: () => ({}) }));
        jest.doMock('@/services/clock/startAudio', () => ({
            startAudio: () => ({ audio: { play: () => {} }, release: () => {} }),
        }));
        const { takeAudioSession } = require('@/services/clock/audioSession');
        const { createSystemCapture } = require('@/services/microphone/systemCapture');
        const { startPlayback } = require('@/services/playback');
        const { startTake } = require('@/state/take');
        const routes = createFakeRoutes();
        microphone = require('@/services/microphone/microphone').createMicrophone(
            createSystemCapture(routes),
        );

        const play = (request) => {
            const clock = createFakeClock();
            clocks.push(clock);
            const { stop } = clock;
            const session = takeAudioSession();
            clock.open = (onOpen) => void session.then(onOpen);
            clock.stop = () => [stop(), session.then((letGo) => letGo())];
            return startPlayback(clock, routes, { calibrationMs: 0, ...request });
        };
        startOne = () => {
            const outcome = {};
            outcome.take = startTake(
                { tapSource: () => microphone, play },
                {
                    clicks: CLICKS,
                    endMs: 2600,
                    onEnd: (timesMs) => (outcome.timesMs = timesMs),
                    onAbandon: (cause) => (outcome.cause = cause),
                },
            );
            return outcome;
        };
    });
    afterEach(() => jest.useRealTimers());

    const playThrough = async () => {
        const outcome = startOne();
        const isTrack = () =>
            clocks.at(-1)?.isPlaying && clocks.at(-1).clicks.length === CLICKS.length;
        while (!isTrack() && !outcome.cause) await wait(50);
        const clock = clocks.at(-1);
        for (const { timeMs } of clock.clicks.slice(2))
            room.strikeAt(clock.stampOf(timeMs) + room.delayMs - 6);
        await wait(4000);
        expect([outcome.cause, outcome.take.isClickHeard()]).toEqual([undefined, true]);
        expect(outcome.timesMs).toEqual([994, 1494, 1994].map((ms) => expect.closeTo(ms, -0.3)));
    };

    it('hears the click and the strokes, and then leaves a session that only plays', async () => {
        expect(phone.module.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
        await playThrough();
        expect(phone.streams.size).toBe(0);
        if (os === 'ios') expect(phone.category).toBe('playback');
    });

    it('keeps the stream through a break between playbacks', async () => {
        const letGo = microphone.start({});
        await playThrough();
        await wait(3000);
        await playThrough();
        expect(clocks).toHaveLength(3);
        letGo();
        expect(phone.streams.size).toBe(0);
    });

    it('is not undone by an opening that was given up a moment before', async () => {
        const { take } = startOne();
        await Promise.resolve();
        take.stop();
        await playThrough();
    });

    it.each([
        ['microphoneDenied', { isAllowed: false }],
        ['silence', { isBusy: true }],
        ...(os === 'ios' ? [['silence', { hasHeadset: true }]] : []),
    ])('says %s with %j, and holds nothing', async (cause, state) => {
        Object.assign(phone, state);
        const outcome = startOne();
        await wait(3000);
        expect([outcome.cause, phone.streams.size, clocks]).toEqual([cause, 0, []]);
    });
});
