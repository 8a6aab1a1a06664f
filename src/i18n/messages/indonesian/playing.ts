export const playing = {
    play: {
        pause: 'Jeda',
        ready: 'Bersiap',
        countIn: 'Aba-aba',
        pad: 'Tap di sini',
        keys: 'atau tekan Spasi atau huruf apa saja',
        combo: 'Kombo',
        bar: 'Bar {{bar}} dari {{bars}}',
        timeline: 'Linimasa ketukan dan tap',
        suggestion: 'Bluetooth menunda klik.',
        delay: 'Tap kamu telat {{delay}}. Apakah suaranya tertunda?',
        silenceNext: 'Segera senyap',
        silentBars: 'Bar senyap',
        keepGoing: 'Jaga ketukan',
        cameBack: 'Saat kembali',
        lastStep: 'Langkah tadi: {{grade}}',
        paused: 'Dijeda',
        continue: 'Lanjutkan',
        nextStep: 'Berikutnya: {{setup}}',
    },
    learn: {
        title: 'Belajar',
        joinIn: 'Dengarkan, lalu ikuti',
        drift: 'Selisih bar',
        spread: 'Sebaran bar',
        timeUp: 'Sudah sepuluh menit.',
        unscored: 'Belajar · tanpa skor',
        streak: 'Hanya sesi berskor yang menjaga hari beruntun.',
        settling: 'Tempo baru',
    },
    stopped: {
        title: 'Berhenti',
        unsaved: 'Sesi ini tidak disimpan.',
        paused: 'Kamu menekan Jeda.',
        background: 'Aplikasi berpindah ke latar belakang.',
        routeChanged: 'Output suara berubah.',
        interrupted: 'Panggilan, alarm, atau aplikasi lain mengambil alih suara.',
        stalled: 'Suara macet, jadi tap kamu tidak bisa diukur.',
        jumped: 'Suara melompat, jadi tap kamu tidak bisa diukur.',
        noAudio: 'Suara tidak mulai. Akhiri panggilan jika ada, periksa output, lalu tekan Ulangi.',
        blurredTimer:
            'Browser ini mengaburkan pewaktunya demi privasi, jadi tap tidak bisa diukur. Matikan perlindungan fingerprinting untuk situs ini, atau pakai browser lain.',
        needsCalibration: '{{output}} belum dikalibrasi. Kalibrasi agar skor akurat.',
        insecure: 'Mikrofon hanya berfungsi di halaman aman. Buka aplikasi lewat alamat https://.',
        microphoneDenied:
            'Mikrofon tidak diizinkan. Beri izin untuk aplikasi atau situs ini di pengaturan.',
        microphoneMissing: 'Mikrofon tidak ditemukan. Sambungkan mikrofon.',
        microphoneLost: 'Mikrofon terputus. Sambungkan lagi.',
        silence:
            'Mikrofon hanya hening. Aktifkan suaranya, tutup aplikasi yang memakainya, atau putuskan headset Bluetooth.',
        streamGap:
            'Suara mikrofon terputus, jadi pukulanmu tidak bisa diukur. Tutup aplikasi lain, lalu ulangi.',
        tooNoisy:
            'Ruangan terlalu bising. Cari tempat yang lebih tenang, dan diam saat suara diperiksa.',
        clickTooLoud: 'Klik menenggelamkan pukulanmu. Kecilkan volume atau pakai headphone.',
        clickLost:
            'Mikrofon kehilangan klik. Jaga volume tetap keras, dan perangkat diam serta tidak tertutup.',
        processed:
            'Perangkat ini menyaring suara mikrofon. Matikan peredam bising atau isolasi suara di pengaturan, atau pakai mikrofon lain.',
        midiDenied:
            'MIDI tidak diizinkan. Sambungkan perangkatmu dan beri izin untuk situs ini di pengaturan browser.',
        midiMissing: 'Perangkat MIDI tidak ditemukan. Sambungkan perangkat.',
        midiLost: 'Perangkat MIDI tercabut. Sambungkan lagi.',
    },
};
