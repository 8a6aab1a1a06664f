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
        // How long ago an output was calibrated.
        today: 'today',
        daysAgo_one: '{{count}} day ago',
        daysAgo_other: '{{count}} days ago',
        pick: 'Pick what you are listening on. Each output keeps its own calibration.',
        borrowed: 'Not calibrated. Uses {{offset}} from touch.',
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
        whichOutput: 'What are you listening on?',
        isItBluetooth:
            'That is a long delay for a speaker. Is it Bluetooth? If so, pick that before you save.',
        stillOther:
            'That is a long delay for a speaker. Switch the sound to the built-in speaker, then press Retry.',
        // How far ahead of the click the player taps.
        partLead: 'Your habit',
        partDelay: 'Delay taken off',
        leadUnknown: 'Not measured yet',
        speakerTitle: 'Now once on the speaker',
        speakerWhy:
            'Most people tap a little ahead of the click. The speaker shows by how much, so that your playing gets the same score on every output.',
        speakerHow: 'Switch the sound to the built-in speaker, then tap with 16 more clicks.',
        skip: 'Skip',
        switchBack: 'Switch the sound back to {{output}}.',
        done: 'Done',
        profiles: 'Saved outputs',
        remove: 'Remove {{name}}',
        removeTitle: 'Remove this calibration?',
        removeBody: 'Runs on {{name}} will no longer take its delay off.',
        partTapped: 'Your taps',
        tapAlong: 'Tap along',
        notNeeded: 'The microphone hears the click here, so runs need no calibration.',
        mayBeDrag:
            'This may be the speaker’s delay, or you may be tapping late. Measure tells which.',
        leadOnly: 'The speaker keeps its delay. These taps only show your habit.',
        isSameOutput: 'Is this the same output?',
        replacesMeasured: 'Replace the measured delay?',
        replaceBody: '{{output}} would go from {{before}} to {{after}}.',
        measuredIsTruer: 'The saved delay was measured by microphone, which is truer than tapping.',
        replace: 'Replace',
        earlierRuns: 'Runs that were scored before your habit was known: {{runs}}',
        rescoreRuns: 'Score them again',
        rescoredRuns: 'Scored again: {{runs}}',
    },
    measure: {
        action: 'Measure',
        how: 'The microphone finds the delay. At any time between the clicks, knock on the pad with a fingernail, or strike your key or MIDI pad.',
        howByClicks:
            'The microphone finds the delay from the clicks alone. You only need this on headphones.',
        earpiece: 'Hold an earpiece against the microphone until the clicks stop.',
        keepQuiet: 'Quiet, please: listening for the click',
        knock: 'Knock between the clicks',
        knocksHeard: 'Knocks heard: {{knocks}}',
        delay: 'Measured delay',
        noClick: 'The microphone did not hear the click. Turn the volume up.',
        tooFewKnocks: 'Too few knocks. Knock about once a second, until the clicks stop.',
        knocksUnheard:
            'The microphone heard too few of your knocks. Knock harder, with a fingernail.',
        disagree:
            'The delays that were heard disagree. Try again in a quiet place, close to the microphone.',
        callMode:
            'The microphone put your headset in call mode, where its delay is not that of music. Tap along instead.',
        private: 'The sound is never stored or sent.',
    },
};
