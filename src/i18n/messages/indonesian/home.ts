export const home = {
    home: {
        greeting: 'Tap mengikuti klik. Lihat tiap milidetik.',
        faster: 'Percepat',
        slower: 'Perlambat',
        quarters: 'BPM, not seperempat',
        eighths: 'Not 1/8: {{rate}} per menit',
        streak: 'Hari beruntun',
        runs: 'Sesi',
        getPro: 'Beli Pro',
    },
    tempo: {
        tap: 'Tap',
        tapHint: 'Tekan seirama untuk mengatur tempo',
        type: '{{tempo}}. Ketik tempo',
        notNumber: 'Masukkan satu angka, misalnya 120.',
        outOfRange: 'Tempo berkisar dari {{min}} sampai {{max}}.',
    },
};
