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
    tempo: {
        tap: 'Tap',
        tapHint: 'Toque no ritmo para definir o andamento',
        type: '{{tempo}}. Digitar um andamento',
        notNumber: 'Digite um só número, como 120.',
        outOfRange: 'O andamento vai de {{min}} a {{max}}.',
    },
};
