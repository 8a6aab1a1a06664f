export const settings = {
    settings: {
        title: 'Pengaturan',
        runLength: 'Panjang sesi',
        clickSound: 'Suara klik',
        wood: 'Kayu',
        beep: 'Bip',
        rim: 'Rim',
        appearance: 'Tampilan',
        light: 'Terang',
        dark: 'Gelap',
        system: 'Sistem',
        language: 'Bahasa',
        followSystem: 'Ikuti sistem',
        restore: 'Pulihkan pembelian',
        restored: 'Pro telah dipulihkan.',
        nothingToRestore: 'Tidak ditemukan pembelian aktif.',
        manage: 'Kelola langganan',
        noPlan: 'Kamu tidak punya langganan.',
        lifetimePlan:
            'Kamu punya Pro selamanya. Tidak ada yang perlu diperpanjang atau dibatalkan.',
        timedPlan: 'Paket kamu ({{plan}}) berlaku sampai {{date}}.',
        about: 'Tentang',
        version: 'Versi {{version}}',
        earsOnly: 'Telinga saja',
        earsOnlyHint:
            'Menyembunyikan linimasa bergerak dan nilai sampai sesi selesai. Skor tidak berubah.',
        on: 'Aktif',
        off: 'Nonaktif',
        unconfirmedPlan:
            'Aplikasi menunggu toko mengonfirmasi paket kamu ({{plan}}). Segera sambungkan ke internet agar Pro tetap aktif.',
        openStore: 'Buka di toko',
    },
};
