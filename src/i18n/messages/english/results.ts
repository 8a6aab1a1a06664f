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
        maxCombo: 'Max combo',
        // How early or late the taps were on average.
        drift: 'Drift',
        // How much the taps varied.
        spread: 'Spread',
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
            'Drift here is against a tapped calibration, which may include your own habit. Measure the delay, or with headphones calibrate the speaker too.',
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
        detail: 'Details',
        firstRecordWith: 'No earlier record at this tempo with “{{options}}”',
        switchOutput: 'Switch to {{output}}',
        fitsOutput: 'Your taps fit another output: {{output}}. Switching scores this run again.',
        maybeDelay: 'Could be delay',
        fromNotes: 'From some notes',
        fromTempo: 'From the tempo',
        pacedDrift: 'Drift with the click',
        whyPaced:
            'The score also counts the silent bars. The advice is about the taps made with the click.',
        driftOfRest: 'Without the notes that stand out, the drift is {{offset}}.',
    },
    // The last runs with this pattern, click and input.
    lastRuns: {
        title: 'Your last runs like this one',
        hint: 'The dot is drift and the bar is spread. This run is on the right.',
        // {{habit}} is a phrase from `habit`.
        back: 'Back again: {{habit}}',
        gone: 'Gone from your last runs: {{habit}}',
        lasting: 'Over your last runs: {{habit}}',
        still: 'Still there: {{habit}}. Try another way.',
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
