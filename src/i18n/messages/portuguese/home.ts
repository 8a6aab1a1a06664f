export const home = {
    home: {
        greeting: 'Toque com o clique. Veja cada milissegundo.',
        faster: 'Mais rápido',
        slower: 'Mais lento',
        quarters: 'BPM, em semínimas',
        eighths: 'Colcheias: {{rate}} por minuto',
        streak: 'Dias seguidos',
        runs: 'Rodadas',
        getPro: 'Obter o Pro',
    },
};
