export const results = {
    results: {
        title: 'Results',
        detailTitle: 'Run detail',
        announce: 'Grade {{grade}}, accuracy {{accuracy}}',
        newBest: 'New best',
        // The accuracy still missing for the next grade, as in "2.5% to grade B".
        toNextGrade: '{{gap}} to grade {{grade}}',
        topGrade: 'Top grade',
        previousBest: 'Previous best: {{accuracy}}',
        firstRecord: 'No earlier record at this tempo',
        // The beats that were rated GOOD, GREAT or PERFECT.
        wentWell: 'GOOD or better',
        outOf: '{{part}} of {{whole}}',
        maxCombo: 'Max combo',
        // How early or late the taps were on average.
        drift: 'Drift',
        // How much the taps varied.
        spread: 'Spread',
        driftEarly: 'early',
        driftLate: 'late',
        centred: 'Centred',
        rushing: 'Rushing',
        dragging: 'Dragging',
        // The drift is too small to tell from ordinary wander.
        unclear: 'Could be chance',
        // The drift comes from the sound output, not from the playing.
        delay: 'Output delay',
        // No drift, measured against a calibration that already holds the player's own habit.
        asCalibrated: 'As calibrated',
        tight: 'Tight',
        steady: 'Steady',
        uneven: 'Uneven',
        explain:
            'Drift is how early or late you were on average. Spread is how much your taps varied.',
        allTapsDrift: 'Drift, all taps',
        allTapsSpread: 'Spread, all taps',
        whyTwo: 'The score sees only the nearest beat within 100 ms. “All taps” reads each tap against the beat that you meant.',
        relativeDrift:
            'Drift here is against this output’s calibration, which includes your own habit. Calibrate the speaker too, to see that habit.',
        clockError: 'The sound’s clock was sure only to ±{{size}} in this run.',
        latency: 'Output delay taken off: {{offset}}',
        // Keep the placeholder as it is: it writes the number in the language's way.
        fineTempo: '{{bpm, number}} BPM',
        // Scores the same taps again, with the newly calibrated delay taken off.
        rescore: 'Score again with {{delay}}',
        stale: 'Your last runs on this output have all moved by about {{shift}}. Its delay may have changed.',
        calibrateAgain: 'Calibrate again',
        retryAt: 'Retry at {{tempo}}',
        // {{options}} is a click option, such as "Click on 2 and 4".
        harder: 'Next, harder: {{options}}',
        easier: 'Next, easier: {{options}}',
        // As in "You won: 92% to 88%".
        outcome: '{{outcome}}: {{winner}} to {{loser}}',
        deleteTitle: 'Delete this run?',
        deleteBody:
            'It will be removed from your history and records. It still counts for your streak and practice time.',
        deleteFailed: 'It could not be deleted. Try again.',
    },
    // What a run shows, and one thing to try. {{size}} is in ms. {{note}} is a phrase from `note`, and begins the sentence.
    advice: {
        'too-few': 'Too few taps to read your timing: tap once on every note.',
        'too-many':
            'There were far more taps than notes, so your timing cannot be read: tap once on each note.',
        'off-beat': 'Your taps did not follow the pattern: listen to it under Learn, or slow down.',
        delay: 'Your taps are steady but about {{size}} late, which looks like headphone delay rather than your playing.',
        'over-calibrated':
            'Your taps are steady but about {{size}} early, so the calibration no longer fits: check the output, or calibrate again.',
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
        clean: 'Clean and steady: you are ready for a faster tempo.',
        cleanAtTop: 'Clean and steady at the top tempo: try a harder pattern.',
        'no-habit':
            'No single habit stands out: play again and aim to hide the click under your tap.',
        // {{first}} and {{second}} are signed offsets, such as "−130 ms" and "+370 ms".
        either: 'The taps fit {{first}} and {{second}} about equally. Start on the first note and stop on the last to tell which.',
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
    },
    // The last runs of this pattern.
    memory: {
        title: 'Your last runs of this pattern',
        hint: 'The dot is drift and the bar is spread. This run is on the right.',
        // {{habit}} is a phrase from `habit`.
        back: 'Back again: {{habit}}',
        gone: 'Not seen this time: {{habit}}',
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
    },
    chart: {
        replay: 'Timeline replay',
        play: 'Play replay',
        stop: 'Stop replay',
        replayHint: 'Touch or drag to read a beat',
        replayLabel: 'Offset of each beat through the run',
        // {{note}} is a phrase from `note`.
        beatReading: 'Bar {{bar}} · {{note}}: {{result}}',
        // A tap that was too far off to score, or that the score gave to another beat.
        meant: 'tapped at {{offset}}',
        legend: '× no tap   ○ extra tap',
        gapLegend: 'Shaded bars were silent. The line is your drift through them.',
        barAxis: 'Bar',
        histogram: 'Where your taps landed',
        mean: 'Mean {{offset}}',
        positions: 'Beat by beat',
        positionsHint: 'Mean and spread at each beat of the bar',
        positionReading: '{{note}}: mean {{mean}}, spread {{spread}}',
        noTaps: 'No tap landed near a beat.',
    },
};
