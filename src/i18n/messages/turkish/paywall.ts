export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: 'Aksak ölçüler: 5/4, 7/4, 5/8, 6/8, 7/8 ve 9/8',
        routines: 'Kendi rutinlerin ve tempo merdivenlerin',
        stats: 'Tüm istatistikler ve tur geçmişi',
        noAds: 'Reklamsız',
        monthly: 'Aylık',
        yearly: 'Yıllık',
        lifetime: 'Ömür boyu',
        failed: 'Mağaza yanıt vermedi veya reddetti. Hiçbir şey değişmedi. Tekrar dene.',
        unlocked: 'Pro açıldı. Teşekkürler!',
        noCharge: 'Bu sürüm bir mağazaya bağlı değil. Ücret alınmaz ve hiçbir şey yenilenmez.',
        pending: 'Satın alma onay veya ödeme bekliyor. Tamamlandığında Pro açılır.',
        renews: 'Abonelikler, mağazadan iptal edene kadar yenilenir. Ömür boyu plan bir kez ödenir.',
        rhythms: 'Kendi ritimlerin için düzenleyici',
    },
};
