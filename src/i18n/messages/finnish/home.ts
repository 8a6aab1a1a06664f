export const home = {
    home: {
        greeting: 'Napauta klikin tahtiin. Näe jokainen millisekunti.',
        faster: 'Nopeammin',
        slower: 'Hitaammin',
        quarters: 'BPM, neljäsosina',
        eighths: 'Kahdeksasosia: {{rate}} minuutissa',
        streak: 'Päiväputki',
        runs: 'Kierrokset',
        getPro: 'Hanki Pro',
    },
};
