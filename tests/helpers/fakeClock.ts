/** The spec's stand-in Clock. It runs on Jest's fake time, so the test decides every millisecond. */
export const createFakeClock = (outputLatencyMs = 0, errorMs = 0) => {
    let startedAt = null;
    let endTimer;
    const clock = {
        clicks: [],
        options: null,
        isPlaying: false,
        stoppedAt: Infinity,
        scheduleClick: (timeMs, accent) => clock.clicks.push({ timeMs, accent }),
        open: (onOpen) => onOpen(),
        start: (options) => {
            Object.assign(clock, { options, isPlaying: true });
            startedAt = performance.now();
            endTimer = setTimeout(options.onEnd, options.endMs);
        },
        stop: () => {
            clock.isPlaying = false;
            clock.stoppedAt = Math.min(clock.stoppedAt, performance.now());
            clearTimeout(endTimer);
        },
        timeOfEvent: (stampMs) => (startedAt === null ? null : stampMs - startedAt),
        now: () => clock.timeOfEvent(performance.now()),
        outputLatencyMs: () => outputLatencyMs,
        errorMs: () => errorMs,
        /** The time stamp of a moment on this clock. */
        stampOf: (timeMs) => startedAt + timeMs,
    };
    return clock;
};
