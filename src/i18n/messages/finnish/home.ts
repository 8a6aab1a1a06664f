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
    tempo: {
        tap: 'Naputa',
        tapHint: 'Aseta tempo painamalla tahdissa',
        type: '{{tempo}}. Kirjoita tempo',
        notNumber: 'Anna yksi luku, esimerkiksi 120.',
        outOfRange: 'Tempo voi olla {{min}}–{{max}}.',
    },
};
