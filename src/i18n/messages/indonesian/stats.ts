export const stats = {
    stats: {
        title: 'Statistik',
        empty: 'Selesaikan satu sesi untuk melihat statistik',
        records: 'Rekor terbaik',
        noRecords: 'Sesi di atas 0% akan menjadi rekor pertamamu.',
        unlock: 'Buka statistik lengkap dengan Pro',
        longestStreak: 'Runtunan terlama',
        totalTime: 'Total waktu latihan',
        minutes: 'Menit per hari',
        trend: 'Tren akurasi',
        trendAxis: 'Sesi terakhir, dari yang terlama',
        weeks: 'Minggu ke minggu',
        thisWeek: '7 hari terakhir',
        lastWeek: '7 hari sebelumnya',
        time: 'Waktu',
        cleanTempo: 'Tempo bersih terbaik',
        history: 'Riwayat',
        allDeleted:
            'Riwayat kosong. Sesi yang dihapus tetap dihitung untuk hari beruntun, jumlah sesi, dan waktu latihan.',
        allRecords: 'Semua ({{patterns}})',
        fewerRecords: 'Ringkas',
        touchChart: 'Sentuh grafik untuk melihat angkanya',
        cleanTempoRule:
            'Tempo bersih dicatat dari sesi bernilai A atau lebih, dengan klik di setiap not dan tanpa bar senyap.',
    },
};
