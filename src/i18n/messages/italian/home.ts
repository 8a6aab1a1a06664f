export const home = {
    home: {
        greeting: 'Batti a tempo col click. Vedi ogni millisecondo.',
        faster: 'Più veloce',
        slower: 'Più lento',
        quarters: 'BPM, in quarti',
        eighths: 'Ottavi: {{rate}} al minuto',
        streak: 'Giorni di fila',
        runs: 'Prove',
        getPro: 'Passa a Pro',
    },
};
