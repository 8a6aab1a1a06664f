export const patterns = {
    pattern: {
        classic: 'Classic 4/4',
        waltz: 'Strict Waltz 3/4',
        shuffle: 'Syncopated Shuffle',
        poly: 'Complex Poly-Beat',
        gallop: 'Gallop Run',
        '5-4': '5/4',
        '7-4': '7/4',
        '5-8': '5/8',
        '6-8': 'Compound 6/8',
        '7-8': '7/8',
        '9-8': 'Balkan 9/8',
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
    // What the metronome sounds. Each also stands in a line such as "100 BPM · 8 bars · Click on the pulse".
    click: {
        note: 'Click on every note',
        pulse: 'Click on the pulse',
        backbeat: 'Click on 2 and 4',
        bar: 'Click once a bar',
        silentBars_one: '{{count}} silent bar in 4',
        silentBars_other: '{{count}} silent bars in 4',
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
};
