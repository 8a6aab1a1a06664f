export const calibration = {
    route: {
        title: 'Output suara',
        speaker: 'Speaker',
        wired: 'Headphone kabel',
        bluetooth: 'Bluetooth',
        other: 'Output lain',
        calibrated: 'Terkalibrasi: {{offset}}',
        uncalibrated: 'Belum dikalibrasi',
        reported: 'Belum dikalibrasi. Sistem melaporkan {{offset}}.',
        today: 'hari ini',
        daysAgo_other: '{{count}} hari lalu',
        pick: 'Pilih perangkat yang kamu pakai untuk mendengar. Tiap output punya kalibrasi sendiri.',
        borrowed: 'Belum dikalibrasi. Memakai {{offset}} dari sentuhan.',
    },
    calibration: {
        title: 'Kalibrasi',
        instruction: 'Pejamkan mata dan tap mengikuti 16 klik sesuai yang kamu dengar.',
        listening: 'Tap sesuai yang terdengar',
        progress: 'Progres',
        measured: 'Tap kamu dibanding klik',
        steadiness: 'Separuh tap kamu berjarak paling jauh {{wobble}} dari angka ini.',
        willSave: 'Sesi di output ini akan dikoreksi {{offset}}.',
        negative:
            'Tap kamu mendahului klik, seperti kebanyakan orang. Itu kebiasaan yang perlu dibenahi, bukan latensi, jadi yang disimpan 0 ms.',
        overRange:
            'Latensinya melebihi yang bisa dikoreksi aplikasi, jadi yang disimpan {{offset}}. Speaker atau kabel akan memberi skor lebih akurat.',
        tooFew: 'Tap terlalu sedikit. Mulailah paling lambat di klik keempat dan terus tap sampai selesai.',
        tooUneven:
            'Tap terlalu tidak rata untuk diukur. Tap sekali di setiap klik, serata mungkin.',
        twoWays:
            'Tap kamu bisa jadi lebih awal {{early}} atau telat {{late}}, dan di tempo ini keduanya terdengar sama. Mulai di klik pertama dan berhenti di klik ke-16.',
        unsure: 'Tap kamu bervariasi, jadi angka ini hanya akurat sekitar ±{{size}}. Ulangi agar lebih akurat.',
        whichOutput: 'Kamu mendengar lewat apa?',
        isItBluetooth:
            'Latensi ini besar untuk speaker. Apakah ini Bluetooth? Jika ya, pilih itu sebelum menyimpan.',
        stillOther:
            'Latensi ini besar untuk speaker. Pindahkan suara ke speaker bawaan, lalu tekan Ulangi.',
        partLead: 'Kebiasaanmu',
        partDelay: 'Koreksi latensi',
        leadUnknown: 'Belum diukur',
        speakerTitle: 'Sekali lagi di speaker',
        speakerWhy:
            'Kebanyakan orang tap sedikit mendahului klik. Speaker menunjukkan seberapa jauh, agar permainanmu mendapat skor yang sama di tiap output.',
        speakerHow: 'Pindahkan suara ke speaker bawaan, lalu tap mengikuti 16 klik lagi.',
        skip: 'Lewati',
        switchBack: 'Kembalikan suara ke {{output}}.',
        done: 'Selesai',
        profiles: 'Output tersimpan',
        remove: 'Hapus {{name}}',
        removeTitle: 'Hapus kalibrasi ini?',
        removeBody: 'Latensi {{name}} tidak akan dikoreksi lagi dalam sesi.',
        partTapped: 'Tap kamu',
        tapAlong: 'Ikuti dengan tap',
        notNeeded: 'Di sini mikrofon mendengar klik, jadi tidak perlu kalibrasi.',
        mayBeDrag:
            'Ini bisa latensi speaker, bisa juga tap kamu yang terlambat. Ukur untuk memastikannya.',
        leadOnly: 'Latensi speaker tetap. Tap ini hanya menunjukkan kebiasaanmu.',
        isSameOutput: 'Apakah ini output yang sama?',
        replacesMeasured: 'Ganti latensi hasil ukur?',
        replaceBody: '{{output}} akan berubah dari {{before}} menjadi {{after}}.',
        measuredIsTruer:
            'Latensi tersimpan diukur dengan mikrofon, yang lebih akurat daripada tap.',
        replace: 'Ganti',
        earlierRuns: 'Sesi yang dinilai sebelum kebiasaanmu diketahui: {{runs}}',
        rescoreRuns: 'Nilai ulang',
        rescoredRuns: 'Dinilai ulang: {{runs}}',
    },
    measure: {
        action: 'Ukur',
        how: 'Mikrofon mencari latensinya. Kapan saja di antara klik, ketuk pad dengan kuku, atau pukul tombol atau pad MIDI kamu.',
        howByClicks:
            'Mikrofon mencari latensi dari klik saja. Ini hanya perlu saat memakai headphone.',
        earpiece: 'Tempelkan satu earpiece ke mikrofon sampai klik berhenti.',
        keepQuiet: 'Harap tenang: mendengarkan klik',
        knock: 'Ketuk di antara klik',
        knocksHeard: 'Ketukan terdengar: {{knocks}}',
        delay: 'Latensi terukur',
        noClick: 'Mikrofon tidak mendengar klik. Naikkan volumenya.',
        tooFewKnocks:
            'Ketukan terlalu sedikit. Ketuk sekitar sekali per detik sampai klik berhenti.',
        knocksUnheard: 'Terlalu sedikit ketukan yang terdengar. Ketuk lebih keras, dengan kuku.',
        disagree:
            'Latensi yang terdengar tidak cocok satu sama lain. Coba lagi di tempat tenang, dekat mikrofon.',
        callMode:
            'Mikrofon membuat headset masuk mode panggilan, yang latensinya berbeda dari musik. Ikuti dengan tap saja.',
        private: 'Suaranya tidak pernah disimpan atau dikirim.',
    },
};
