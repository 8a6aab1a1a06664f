export const home = {
    home: {
        greeting: 'Stukaj z klikiem. Zobacz każdą milisekundę.',
        faster: 'Szybciej',
        slower: 'Wolniej',
        quarters: 'BPM, w ćwierćnutach',
        eighths: 'Ósemki: {{rate}} na minutę',
        streak: 'Seria dni',
        runs: 'Podejścia',
        getPro: 'Kup Pro',
    },
};
