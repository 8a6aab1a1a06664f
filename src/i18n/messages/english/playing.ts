export const playing = {
    play: {
        pause: 'Pause',
        ready: 'Get ready',
        countIn: 'Count-in',
        pad: 'Tap here',
        keys: 'or press Space or any letter',
        combo: 'Combo',
        bar: 'Bar {{bar}} of {{bars}}',
        timeline: 'Timeline of beats and taps',
        // These two stand beside a Calibrate button, with room for about 60 letters.
        suggestion: 'Bluetooth delays the click.',
        delay: 'Your taps land {{delay}} late. Is the sound delayed?',
        // A warning, one bar before the click drops out. Keep it short.
        silenceNext: 'Silence next',
        silentBars: 'Silent bars',
        keepGoing: 'Keep the beat going',
        // Over a figure such as "+84 ms": how far off the player was when the click returned.
        cameBack: 'Came back',
        lastStep: 'Previous step: {{grade}}',
        paused: 'Paused',
        continue: 'Continue',
        nextStep: 'Next: {{setup}}',
    },
    // The screen that loops a pattern, unscored.
    learn: {
        // A button beside Start: one short word.
        title: 'Learn',
        joinIn: 'Listen, then join in',
        // The last bar's mean offset and its scatter. About 12 letters each.
        drift: 'Bar drift',
        spread: 'Bar spread',
        timeUp: 'That was ten minutes.',
        unscored: 'Learn · not scored',
        streak: 'Only a scored run keeps your streak.',
        settling: 'New tempo',
    },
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
        insecure:
            'The microphone works only on a secure page. Open the app at an https:// address.',
        microphoneDenied:
            'The microphone is not allowed. Give this app or site permission in your settings.',
        microphoneMissing: 'No microphone was found. Connect one.',
        microphoneLost: 'The microphone was disconnected. Connect it again.',
        silence:
            'The microphone gives only silence. Unmute it, close any app that uses it, or disconnect a Bluetooth headset.',
        streamGap:
            'The microphone’s sound broke off, so your strokes could not be timed. Close other apps, and try again.',
        tooNoisy:
            'The room is too loud. Find a quieter place, and keep still during the sound check.',
        clickTooLoud: 'The click drowns your strokes. Turn the volume down, or use headphones.',
        clickLost:
            'The microphone lost the click. Keep the volume up, and the device still and uncovered.',
        processed:
            'This device filters the microphone’s sound. Turn off noise suppression or voice isolation in its settings, or use another microphone.',
        midiDenied:
            'MIDI is not allowed. Plug your device in, and give this site permission in the browser’s settings.',
        midiMissing: 'No MIDI device was found. Plug one in.',
        midiLost: 'The MIDI device was unplugged. Plug it in again.',
    },
};
