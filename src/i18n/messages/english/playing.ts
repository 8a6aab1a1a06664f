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
