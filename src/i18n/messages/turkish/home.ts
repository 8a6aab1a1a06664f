export const home = {
    home: {
        greeting: 'Klikle birlikte dokun. Her milisaniyeyi gör.',
        faster: 'Daha hızlı',
        slower: 'Daha yavaş',
        quarters: 'BPM, dörtlük notayla',
        eighths: 'Sekizlikler: dakikada {{rate}}',
        streak: 'Günlük seri',
        runs: 'Turlar',
        getPro: 'Pro’ya geç',
    },
};
