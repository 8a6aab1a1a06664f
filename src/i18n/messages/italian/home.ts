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
    tempo: {
        tap: 'Tap',
        tapHint: 'Premi a tempo per impostare il tempo',
        type: '{{tempo}}. Scrivi un tempo',
        notNumber: 'Inserisci un solo numero, come 120.',
        outOfRange: 'Il tempo va da {{min}} a {{max}}.',
    },
};
