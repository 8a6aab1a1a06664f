export const playing = {
    home: {
        greeting: 'Tap with the click. See every millisecond.',
        faster: 'Faster',
        slower: 'Slower',
        streak: 'Day streak',
        // A run is one play-through of an exercise.
        runs: 'Runs',
        getPro: 'Get Pro',
    },
    // The sheet that sets what the metronome sounds.
    clickOptions: {
        title: 'Click options',
        // A heading over the four choices that follow it.
        clickOn: 'Click on',
        note: 'Every note',
        pulse: 'The pulse',
        backbeat: '2 and 4',
        bar: 'Once a bar',
        sameAsNotes: 'In this pattern the pulse is every note.',
        silentBars: 'Silent bars in every four',
        // No silent bars.
        none: 'None',
        silenceHint: 'Keep tapping through the silence. Every note is still scored.',
        tooShort: 'This run ends before its first silent bar.',
        picture: 'Dots are clicks. Strokes are the notes that you tap.',
    },
    play: {
        pause: 'Pause',
        ready: 'Get ready',
        countIn: 'Count-in',
        pad: 'Tap here',
        keys: 'or press Space or any letter',
        combo: 'Combo',
        bar: 'Bar {{bar}} of {{bars}}',
        timeline: 'Timeline of beats and taps',
        suggestion: 'Bluetooth delays the click. Calibrate for true scores.',
    },
};
