export const home = {
    home: {
        greeting: 'Tape sur le clic. Vois chaque milliseconde.',
        faster: 'Plus vite',
        slower: 'Moins vite',
        quarters: 'BPM, à la noire',
        eighths: 'Croches : {{rate}} par minute',
        streak: 'Jours de suite',
        runs: 'Parties',
        getPro: 'Passer à Pro',
    },
    tempo: {
        tap: 'Tap',
        tapHint: 'Appuie en rythme pour régler le tempo',
        type: '{{tempo}}. Saisir un tempo',
        notNumber: 'Saisis un seul nombre, par exemple 120.',
        outOfRange: 'Le tempo va de {{min}} à {{max}}.',
    },
};
