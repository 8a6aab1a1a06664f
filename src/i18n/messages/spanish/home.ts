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
    tempo: {
        tap: 'Tap',
        tapHint: 'Púlsalo a tiempo para fijar el tempo',
        type: '{{tempo}}. Escribir un tempo',
        notNumber: 'Escribe un solo número, como 120.',
        outOfRange: 'El tempo va de {{min}} a {{max}}.',
    },
};
