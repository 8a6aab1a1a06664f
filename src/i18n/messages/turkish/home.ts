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
    tempo: {
        tap: 'Dokun',
        tapHint: 'Tempoyu ayarlamak için ritimle bas',
        type: '{{tempo}}. Tempo yaz',
        notNumber: '120 gibi tek bir sayı gir.',
        outOfRange: 'Tempo {{min}} ile {{max}} arasında olmalı.',
    },
};
