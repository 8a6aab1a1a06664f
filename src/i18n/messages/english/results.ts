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
        wentWell: 'Beats rated GOOD or better: {{hits}} of {{beats}}',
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
        tight: 'Tight',
        steady: 'Steady',
        uneven: 'Uneven',
        explain:
            'Drift is how early or late you were on average. Spread is how much your taps varied.',
        latency: 'Output delay taken off: {{offset}}',
        tryTempo: 'Try {{tempo}}',
        deleteTitle: 'Delete this run?',
        deleteBody:
            'It will be removed from your history and records. It still counts for your streak and practice time.',
        deleteFailed: 'It could not be deleted. Try again.',
    },
    advice: {
        tooFew: 'Too few taps to read your timing: tap once on every click.',
        offBeat:
            'Many taps fell between the beats or were missing, so listen to one run first or slow down.',
        delay: 'Your taps are steady but about {{size}} late, which looks like headphone delay rather than your playing.',
        rushing: 'You are rushing by {{size}}: relax and let the click come to you.',
        dragging:
            'You are dragging by {{size}}: move with the pulse instead of reacting to the click.',
        creepingEarly: 'You crept {{size}} earlier through the run: keep counting to the last bar.',
        creepingLate:
            'You crept {{size}} later through the run: keep your energy up to the last bar.',
        weakEarly: 'Beat {{position}} comes {{size}} earlier than the rest: give it its full wait.',
        weakLate: 'Beat {{position}} comes {{size}} later than the rest: prepare it sooner.',
        uneven: 'Your taps vary by {{size}} either way: count the subdivisions and keep the movement small.',
        clean: 'Clean and steady: you are ready for a faster tempo.',
        cleanAtTop: 'Clean and steady at the top tempo: try a harder pattern.',
        noHabit: 'No single habit stands out: play again and aim to hide the click under your tap.',
    },
    chart: {
        replay: 'Timeline replay',
        play: 'Play replay',
        stop: 'Stop replay',
        replayHint: 'Touch or drag to read a beat',
        replayLabel: 'Offset of each beat through the run',
        beatReading: 'Bar {{bar}}, beat {{position}}: {{result}}',
        barAxis: 'Bar',
        histogram: 'Where your taps landed',
        mean: 'Mean {{offset}}',
        positions: 'Beat by beat',
        positionsHint: 'Mean and spread at each beat of the bar',
        positionReading: 'Beat {{position}}: mean {{mean}}, spread {{spread}}',
        noTaps: 'No tap landed near a beat.',
    },
};
