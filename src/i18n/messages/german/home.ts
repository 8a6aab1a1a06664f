export const home = {
    home: {
        greeting: 'Tippe zum Klick. Sieh jede Millisekunde.',
        faster: 'Schneller',
        slower: 'Langsamer',
        quarters: 'BPM, in Vierteln',
        eighths: 'Achtel: {{rate}} pro Minute',
        streak: 'Tage in Folge',
        runs: 'Durchläufe',
        getPro: 'Pro holen',
    },
};
