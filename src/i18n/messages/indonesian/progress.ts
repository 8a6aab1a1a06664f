export const progress = {
    next: {
        slower: 'Lebih lambat: {{tempo}}',
        faster: 'Lebih cepat: {{tempo}}',
        again: 'Terus tap',
    },
    tip: {
        slower: 'Sekarang mainkan lebih lambat, dan hitung subdivisinya dengan suara.',
        faster: 'Kamu siap untuk tempo yang lebih cepat.',
        sparser: 'Sekarang mainkan dengan lebih sedikit klik, dan jaga sendiri ketukannya.',
        silent: 'Sekarang tambahkan satu bar senyap, dan lihat posisimu saat klik kembali.',
        easier: 'Sekarang kembalikan lebih banyak klik sampai terasa mantap.',
        learn: 'Sekarang ulangi di Belajar sampai tapmu menutupi klik.',
        again: 'Sekarang mainkan lagi, dan terus tap selama senyap.',
    },
    progress: {
        title: 'Kemajuan',
        better: 'Membaik {{change}}: dari {{from}} ke {{to}}.',
        worse: 'Memburuk {{change}}: dari {{from}} ke {{to}}.',
        same: 'Sama, sejauh yang terlihat dari sesimu: sekitar {{usual}}.',
        tooLittle:
            'Belum cukup untuk dibandingkan. Mainkan Latihan hari ini setiap hari. Sisa hari: sekitar {{days}}.',
        method: 'Hanya sesi dengan pola, klik, dan input yang sama yang dibandingkan, dengan memperhitungkan tempo.',
        harder: 'Dalam 7 hari terakhir materimu lebih sulit, sehingga akurasi cenderung turun.',
        easier: 'Dalam 7 hari terakhir materimu lebih mudah, sehingga akurasi cenderung naik.',
    },
    practice: {
        gentle: 'Cek harianmu, lalu awal yang ringan.',
        innerClock: 'Cek harianmu, lalu jam internalmu, karena tidak ada kebiasaan yang menonjol.',
        habit: 'Cek harianmu, lalu kebiasaanmu yang paling menetap: {{habit}}',
    },
    summary: {
        thread: '{{habit}}. Langkah yang menunjukkannya: {{part}} dari {{whole}}.',
        noThread: 'Tidak ada kebiasaan yang berulang di langkah-langkahnya.',
    },
};
