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
};
