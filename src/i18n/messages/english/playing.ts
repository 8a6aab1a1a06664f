export const playing = {
    home: {
        greeting: 'Tap with the click. See every millisecond.',
        faster: 'Faster',
        slower: 'Slower',
        // Under the tempo figure, after the sign of a quarter note (crotchet).
        quarters: 'BPM, in quarter notes',
        // The rate of the eighth notes (quavers). It is always an even number from 80 to 480.
        eighths: 'Eighth notes: {{rate}} a minute',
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
    },
    // The syllables that musicians say between the numbers, printed under the notes: "1 e & a" for
    // sixteenths and "1 trip let" for triplets. Use the language's own: 1 or 2 letters for the first
    // three, and up to 4 for the last two.
    count: {
        e: 'e',
        and: '&',
        a: 'a',
        trip: 'trip',
        let: 'let',
    },
    preview: {
        play: 'Hear {{name}}',
        stop: 'Stop {{name}}',
    },
    // What each pattern is, in one line of up to about 34 letters. Short and long are notes or groups.
    patternFeel: {
        classic: 'Four even beats',
        waltz: 'Strong, weak, weak',
        shuffle: 'Swung, with beat 3 left out',
        poly: '3 against 4',
        gallop: 'Long, short, short on each beat',
        '5-4': 'Five beats, as 3 + 2',
        '7-4': 'Seven beats, as 4 + 3',
        '5-8': 'Short, long: 2 + 3',
        '6-8': 'Two pulses of three: 3 + 3',
        '7-8': 'Short, short, long: 2 + 2 + 3',
        '9-8': 'Three short, one long: 2 + 2 + 2 + 3',
    },
};
