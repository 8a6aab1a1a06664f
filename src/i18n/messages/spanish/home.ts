export const home = {
    home: {
        greeting: 'Toca con el clic. Mira cada milisegundo.',
        faster: 'Más rápido',
        slower: 'Más lento',
        quarters: 'BPM, en negras',
        eighths: 'Corcheas: {{rate}} por minuto',
        streak: 'Racha de días',
        runs: 'Rondas',
        getPro: 'Obtener Pro',
    },
};
