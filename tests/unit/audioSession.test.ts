import { createFakeRoutes, EARBUDS, SPEAKER } from '../helpers/fakeRoutes';
import { readWav } from '../helpers/wav';

/** expo-audio's session handling, after AudioModule.swift and AudioModule.kt. */
const mockPhone = (os) => {
    const phone = {
        isMusicPaused: false,
        musicResumes: 0,
        isInCall: false,
        players: new Set(),
        stops: [],
    };
    phone.routes = createFakeRoutes(SPEAKER);
    let isEnabled = true;
    const giveBack = () => {
        if (phone.isMusicPaused) phone.musicResumes++;
        phone.isMusicPaused = false;
    };
    const activate = () => {
        if (phone.isInCall) throw new Error('Session activation failed');
        phone.isMusicPaused = true;
        phone.onActive?.();
    };
    const isAnyPlaying = () => [...phone.players].some(({ playing }) => playing);
    phone.module = {
        setAudioModeAsync: jest.fn(async () => {}),
        setIsAudioActiveAsync: async (isActive) => {
            isEnabled = isActive;
            if (!isActive) giveBack();
            else if (os === 'ios') activate();
        },
        createAudioPlayer: (_, { keepAudioSessionActive }) => {
            const createdMs = performance.now();
            const player = {
                playing: false,
                get currentTime() {
                    return (performance.now() - createdMs) / 1000;
                },
                play: () => {
                    if (os === 'android' && !isEnabled) return;
                    activate();
                    player.playing = true;
                },
                pause: () => {
                    player.playing = false;
                    if ((os === 'android' || !keepAudioSessionActive) && !isAnyPlaying())
                        giveBack();
                },
                addListener: () => ({ remove: () => {} }),
                remove: () => phone.players.delete(player),
                release: () => {},
            };
            phone.players.add(player);
            return player;
        },
    };
    return Object.assign(phone, { isAnyPlaying });
};

describe.each(['ios', 'android'])('on %s', (os) => {
    let phone, play, holdAudioSession;
    const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

    beforeEach(() => {
        jest.useFakeTimers();
        jest.resetModules();
        phone = mockPhone(os);
        jest.doMock('expo-audio', () => phone.module);
        jest.doMock('react-native', () => ({
            Platform: { OS: os },
            AppState: { currentState: 'active', addEventListener: () => ({ remove: () => {} }) },
        }));
        jest.doMock('@/services/clock/trackFile', () => ({
            storeTrack: (pieces) => {
                phone.track = pieces;
                return { uri: 'track.wav', release: () => {} };
            },
        }));
        ({ holdAudioSession } = require('@/services/clock/audioSession'));
        const { openTrackOutput } = require('@/services/clock/trackOutput');
        const { createTrackClock } = require('@/services/clock/trackClock');
        const { startPlayback } = require('@/services/playback');
        play = async (options) => {
            const playback = startPlayback(createTrackClock(openTrackOutput), phone.routes, {
                clicks: [{ timeMs: 0, accent: 'plain' }],
                endMs: 20_000,
                sound: 'wood',
                calibrationMs: 0,
                onAbandon: (cause) => phone.stops.push(cause),
                ...options,
            });
            phone.latest = playback;
            await wait(0);
            return playback;
        };
    });
    afterEach(() => jest.useRealTimers());

    it('gives the player’s music back after a lone playback, and sounds again after that', async () => {
        for (const resumes of [1, 2]) {
            const playback = await play();
            expect([phone.isAnyPlaying(), phone.isMusicPaused]).toEqual([true, true]);
            playback.stop();
            await wait(1000);
            expect([phone.musicResumes, phone.players.size]).toEqual([resumes, 0]);
        }
    });

    it('keeps the music paused through a routine’s breaks, until the hold ends', async () => {
        const letGo = holdAudioSession();
        for (let step = 0; step < 3; step++) {
            (await play()).stop();
            await wait(3000);
        }
        expect(phone.musicResumes).toBe(0);
        letGo();
        await wait(1000);
        expect([phone.musicResumes, phone.players.size]).toEqual([1, 0]);
    });

    it('does not cut a playback that starts just after another has ended', async () => {
        (await play()).stop();
        await wait(300);
        await play();
        await wait(5000);
        expect([phone.isAnyPlaying(), phone.isMusicPaused]).toEqual([true, true]);
    });

    it('leaves nothing held when it is stopped before the session is active', async () => {
        const starting = play();
        phone.latest.stop();
        await starting;
        await wait(1000);
        expect([phone.isMusicPaused, phone.players.size, phone.stops]).toEqual([false, 0, []]);
    });

    if (os === 'ios')
        it('reads the route, its calibration and its sample rate once the session is active', async () => {
            phone.onActive = () => {
                phone.routes.sampleRate = () => 24_000;
                phone.routes.switchTo(EARBUDS);
            };
            const playback = await play({
                calibrationMs: () => (phone.routes.read() === EARBUDS ? 180 : 0),
            });
            await wait(2000);
            expect([phone.stops, playback.latencyMs]).toEqual([[], 180]);
            expect(readWav(phone.track).sampleRate).toBe(24_000);
        });

    it('counts a hold once, however often it is let go', async () => {
        const letGo = holdAudioSession();
        await play();
        letGo();
        letGo();
        await wait(1000);
        expect(phone.isMusicPaused).toBe(true);
    });

    it('keeps no hold from a playback that a call refused', async () => {
        phone.isInCall = true;
        await play();
        expect(phone.stops).toEqual(['noAudio']);
        phone.isInCall = false;
        (await play()).stop();
        await wait(1000);
        expect([phone.musicResumes, phone.players.size]).toEqual([1, 0]);
    });
});
