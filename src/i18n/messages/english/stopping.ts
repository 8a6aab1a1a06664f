export const stopping = {
    stopped: {
        title: 'Stopped',
        unsaved: 'This attempt was not saved.',
        paused: 'You paused.',
        background: 'The app went into the background.',
        routeChanged: 'The sound output changed.',
        interrupted: 'A call, an alarm or another app took over the sound.',
        stalled: 'The sound stalled, so your taps could not be timed.',
        jumped: 'The sound skipped, so your taps could not be timed.',
        noAudio: 'The sound did not start. End any call, check your output, then press Retry.',
        // Privacy modes such as Firefox's "resist fingerprinting" make the page's clock coarse.
        blurredTimer:
            'This browser blurs its timer for privacy, so taps cannot be timed. Turn off its fingerprinting protection for this site, or use another browser.',
        needsCalibration: '{{output}} is not calibrated yet. Calibrate it for true scores.',
    },
};
