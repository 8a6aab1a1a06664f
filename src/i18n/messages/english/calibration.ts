export const calibration = {
    route: {
        title: 'Sound output',
        speaker: 'Speaker',
        wired: 'Wired headphones',
        bluetooth: 'Bluetooth',
        other: 'Other output',
        calibrated: 'Calibrated: {{offset}}',
        uncalibrated: 'Not calibrated',
        reported: 'Not calibrated. The system reports {{offset}}.',
        pick: 'Pick what you are listening on. Each output keeps its own calibration.',
    },
    calibration: {
        title: 'Calibration',
        instruction: 'Close your eyes and tap with the 16 clicks as you hear them.',
        listening: 'Tap with what you hear',
        progress: 'Progress',
        measured: 'Your taps against the click',
        steadiness: 'Half of your taps were within {{wobble}} of this.',
        willSave: 'Runs on this output will take off {{offset}}.',
        negative:
            'You tapped ahead of the click, as most people do. That is a habit to train, not a delay, so 0 ms will be saved.',
        overRange:
            'That is more delay than the app can take off, so {{offset}} will be saved. A speaker or a cable will score more truly.',
        tooFew: 'Too few taps. Join in by the fourth click and keep tapping to the end.',
        tooUneven:
            'The taps were too uneven to measure. Tap once on each click, as evenly as you can.',
        twoWays:
            'Your taps could be {{early}} early or {{late}} late, which sound alike at this tempo. Start on the first click, and stop on the sixteenth.',
        unsure: 'This is only sure to about ±{{size}}, since your taps varied. Retry for a truer figure.',
        profiles: 'Saved outputs',
        remove: 'Remove {{name}}',
        removeTitle: 'Remove this calibration?',
        removeBody: 'Runs on {{name}} will no longer take its delay off.',
    },
};
