export const progress = {
    next: {
        slower: 'Lebih lambat: {{tempo}}',
        faster: 'Lebih cepat: {{tempo}}',
    },
    tip: {
        slower: 'Sekarang mainkan lebih lambat, dan hitung subdivisinya dengan suara.',
        faster: 'Kamu siap untuk tempo yang lebih cepat.',
        sparser: 'Sekarang mainkan dengan lebih sedikit klik, dan jaga sendiri ketukannya.',
        silent: 'Sekarang tambahkan satu bar senyap, dan lihat posisimu saat klik kembali.',
        easier: 'Sekarang kembalikan lebih banyak klik sampai terasa mantap.',
        learn: 'Sekarang ulangi di Belajar sampai tapmu menutupi klik.',
    },
};
