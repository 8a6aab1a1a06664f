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
};
