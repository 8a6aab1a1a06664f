export const home = {
    home: {
        greeting: 'Tippe zum Klick. Sieh jede Millisekunde.',
        faster: 'Schneller',
        slower: 'Langsamer',
        quarters: 'BPM, in Vierteln',
        eighths: 'Achtel: {{rate}} pro Minute',
        streak: 'Tage in Folge',
        runs: 'Durchläufe',
        getPro: 'Pro holen',
    },
    tempo: {
        tap: 'Tap',
        tapHint: 'Im Takt drücken, um das Tempo einzustellen',
        type: '{{tempo}}. Tempo eingeben',
        notNumber: 'Gib eine Zahl ein, etwa 120.',
        outOfRange: 'Das Tempo reicht von {{min}} bis {{max}}.',
    },
};
