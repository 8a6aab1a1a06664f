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
    tempo: {
        tap: 'Stukaj',
        tapHint: 'Stukaj w rytmie, aby ustawić tempo',
        type: '{{tempo}}. Wpisz tempo',
        notNumber: 'Wpisz jedną liczbę, np. 120.',
        outOfRange: 'Tempo wynosi od {{min}} do {{max}}.',
    },
};
