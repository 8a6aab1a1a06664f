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
        needsCalibration: '{{output}} is not calibrated yet. Calibrate it for true scores.',
    },
};
