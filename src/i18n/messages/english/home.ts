export const home = {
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
    tempo: {
        tap: 'Tap',
        tapHint: 'Press it in time to set the tempo',
        type: '{{tempo}}. Type a tempo',
        notNumber: 'Enter one number, such as 120.',
        outOfRange: 'The tempo goes from {{min}} to {{max}}.',
    },
};
