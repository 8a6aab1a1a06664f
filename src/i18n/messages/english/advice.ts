export const advice = {
    // What a run shows, and one thing to try. {{size}} is in ms. {{note}} is a phrase from `note`, and begins the sentence.
    advice: {
        'too-few': 'Too few taps to read your timing: tap once on every note.',
        'too-many':
            'There were far more taps than notes, so your timing cannot be read: tap once on each note.',
        'off-beat': 'Your taps did not follow the pattern: listen to it under Learn, or slow down.',
        delay: 'Your taps are about {{size}} late, which looks like headphone delay rather than your playing.',
        'over-calibrated':
            'Your taps are about {{size}} early, so the calibration no longer fits: check the output, or calibrate again.',
        rushing: 'You are rushing by {{size}}: relax and let the click come to you.',
        dragging:
            'You are dragging by {{size}}: move with the pulse instead of reacting to the click.',
        'note-early': '{{note}} comes {{size}} earlier than the rest: give it its full wait.',
        'note-late': '{{note}} comes {{size}} later than the rest: prepare it sooner.',
        straight:
            'The swung notes come {{size}} early, so it is straight, not swung: count triplets and tap the last one.',
        'note-missed': '{{note}} is missing ({{part}} of {{whole}}): count it aloud as you tap.',
        skipping:
            'Notes with no tap: {{part}} of {{whole}}. Slow down until you can play them all.',
        doubled: 'Doubled taps: {{part}} of {{whole}}. Tap with one finger, and lift it clear.',
        'extra-taps': 'Extra taps: {{part}}. Count between the notes, but tap only the pattern.',
        speeding:
            'You played at {{tempo}}, and ended {{size}} earlier than you began: keep listening until the last bar.',
        slowing:
            'You played at {{tempo}}, and ended {{size}} later than you began: keep your energy up until the last bar.',
        speedingAlone:
            'Without the click you sped up to {{tempo}}: count the subdivisions through the silence.',
        slowingAlone:
            'Without the click you slowed to {{tempo}}: keep moving with the pulse through the silence.',
        uneven: 'Your taps vary by {{size}} either way: count the subdivisions and keep the movement small.',
        clean: 'Clean and steady.',
        'no-habit': 'No single habit stands out in this run.',
        // {{first}} and {{second}} are signed offsets, such as "−130 ms" and "+370 ms".
        either: 'The taps fit {{first}} and {{second}} about equally. Start on the first note and stop on the last to tell which.',
        'maybe-delay':
            'There may be about {{size}} of headphone delay, or your taps may be out of step with the click.',
        tooShort: 'This run has too few notes to read your timing: play more bars.',
        stopping: 'You stopped when the click did: keep tapping through the silent bars.',
        // {{tempo}} is a range, such as "96–104 BPM".
        wavering:
            'Without the click the tempo was not held ({{tempo}}): count the subdivisions through the silence.',
    },
    // How the player kept time through the silent bars.
    innerClock: {
        title: 'Tempo held in the silent bars',
        set: 'The click was {{tempo}}',
        untapped: 'Keep tapping through the silent bars to see the tempo that you hold alone.',
        // How early or late the player was when the click returned, after the first, second… gap.
        cameBack: 'Came back, gap {{number}}',
        aloneSpread: 'Spread alone',
        pacedSpread: 'Spread with the click',
        tooSparse: 'These silent bars have too few notes to show a tempo: choose more of them.',
        keepTapping: 'Keep tapping in the silence',
    },
    // The name of a habit, in a few words.
    habit: {
        rushing: 'Rushing',
        dragging: 'Dragging',
        uneven: 'Uneven taps',
        speeding: 'Speeding up',
        slowing: 'Slowing down',
        doubled: 'Doubled taps',
        skipping: 'Skipped notes',
        'extra-taps': 'Extra taps',
        'note-early': '{{note}}, early',
        'note-late': '{{note}}, late',
        'note-missed': '{{note}}, missing',
        stopping: 'Stopping in silent bars',
        wavering: 'Wavering tempo',
    },
    praise: {
        tight: 'Well done: your taps are tight, with a spread of only {{size}}.',
        steady: 'Well done: your taps are steady, with a spread of {{size}}.',
        centred: 'Well done: on average you are right on the beat.',
    },
    // A note of the bar, named as the language's musicians count. Each is singular and can begin a sentence.
    note: {
        beat: 'Beat {{number}}',
        // In 5/8, 6/8, 7/8 and 9/8.
        eighth: 'Eighth note {{number}}',
        // The second, third and fourth sixteenth of a beat.
        e: 'The “e” of {{number}}',
        and: 'The “and” of {{number}}',
        a: 'The “a” of {{number}}',
        // The second and third triplet note of a beat.
        trip: 'The “trip” of {{number}}',
        let: 'The “let” of {{number}}',
        everyE: 'The “e” of each beat',
        everyAnd: 'The “and” of each beat',
        everyA: 'The “a” of each beat',
        everyTrip: 'The “trip” of each beat',
        everyLet: 'Each swung note',
        between: 'Every note between the beats',
        // In a pattern of several bars. {{note}} is one of the single notes above.
        inBar: '{{note}} in bar {{bar}}',
        // In a pattern of whole triplets, where it is not swung.
        everyLastTriplet: 'The “let” of each beat',
    },
};
