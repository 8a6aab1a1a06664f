export const stats = {
    stats: {
        title: 'İstatistikler',
        empty: 'İstatistikleri görmek için bir tur bitir',
        records: 'Rekorlar',
        noRecords: '%0’ın üzerindeki bir tur ilk rekorun olur.',
        unlock: 'Tüm istatistikleri Pro ile aç',
        longestStreak: 'En uzun seri',
        totalTime: 'Toplam çalışma',
        minutes: 'Günlük dakika',
        trend: 'Doğruluk eğilimi',
        trendAxis: 'Son turlar, eskiden yeniye',
        weeks: 'Haftadan haftaya',
        thisWeek: 'Son 7 gün',
        lastWeek: 'Önceki 7 gün',
        time: 'Süre',
        cleanTempo: 'En iyi temiz tempo',
        history: 'Geçmiş',
        allDeleted:
            'Geçmiş boş. Silinen turlar serinde, tur sayında ve çalışma sürende sayılmaya devam eder.',
        allRecords: 'Tümünü göster ({{patterns}})',
        fewerRecords: 'Daha az göster',
        touchChart: 'Bir değeri görmek için grafiğe dokun',
        cleanTempoRule:
            'Temiz tempo için A veya üstü not, her notada klik ve sessiz ölçüsüz bir tur gerekir.',
    },
};
