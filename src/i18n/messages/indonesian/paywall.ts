export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: 'Birama ganjil: 5/4, 7/4, 5/8, 6/8, 7/8, dan 9/8',
        routines: 'Rutinitas dan tangga tempo buatanmu',
        stats: 'Statistik lengkap dan riwayat sesi',
        noAds: 'Tanpa iklan',
        monthly: 'Bulanan',
        yearly: 'Tahunan',
        lifetime: 'Selamanya',
        failed: 'Toko tidak merespons atau menolak. Tidak ada yang berubah. Coba lagi.',
        unlocked: 'Pro sudah aktif. Terima kasih!',
        noCharge:
            'Versi ini tidak terhubung ke toko. Tidak ada tagihan dan tidak ada perpanjangan.',
        pending: 'Pembelian menunggu persetujuan atau pembayaran. Pro aktif setelah selesai.',
        renews: 'Langganan diperpanjang sampai kamu membatalkannya di toko. Paket seumur hidup dibayar sekali.',
        rhythms: 'Editor untuk ritmemu sendiri',
    },
};
