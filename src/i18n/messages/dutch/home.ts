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
    tempo: {
        tap: 'Tik',
        tapHint: 'Druk in de maat om het tempo in te stellen',
        type: '{{tempo}}. Tempo typen',
        notNumber: 'Vul één getal in, zoals 120.',
        outOfRange: 'Het tempo loopt van {{min}} tot {{max}}.',
    },
};
