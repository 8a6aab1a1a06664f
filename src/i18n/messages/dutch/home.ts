export const home = {
    home: {
        greeting: 'Tik mee met de click. Zie elke milliseconde.',
        faster: 'Sneller',
        slower: 'Langzamer',
        quarters: 'BPM, in kwartnoten',
        eighths: 'Achtsten: {{rate}} per minuut',
        streak: 'Dagen op rij',
        runs: 'Rondes',
        getPro: 'Neem Pro',
    },
};
