export const calibration = {
    route: {
        title: 'Ses çıkışı',
        speaker: 'Hoparlör',
        wired: 'Kablolu kulaklık',
        bluetooth: 'Bluetooth',
        other: 'Diğer çıkış',
        calibrated: 'Kalibre edildi: {{offset}}',
        uncalibrated: 'Kalibre edilmedi',
        reported: 'Kalibre edilmedi. Sistem {{offset}} bildiriyor.',
        today: 'bugün',
        daysAgo_one: '{{count}} gün önce',
        daysAgo_other: '{{count}} gün önce',
        pick: 'Nereden dinlediğini seç. Her çıkışın kendi kalibrasyonu vardır.',
    },
    calibration: {
        title: 'Kalibrasyon',
        instruction: 'Gözlerini kapat ve 16 kliğe duyduğun gibi dokunarak eşlik et.',
        listening: 'Duyduğuna göre dokun',
        progress: 'İlerleme',
        measured: 'Kliğe göre dokunuşların',
        steadiness: 'Dokunuşlarının yarısı bu değerden en fazla {{wobble}} saptı.',
        willSave: 'Bu çıkıştaki turlarda {{offset}} düşülecek.',
        negative:
            'Çoğu kişi gibi klikten önce dokundun. Bu bir gecikme değil, çalışarak düzelecek bir alışkanlık olduğu için 0 ms kaydedilecek.',
        overRange:
            'Bu gecikme uygulamanın düşebileceğinden fazla olduğu için {{offset}} kaydedilecek. Hoparlör veya kabloyla puanlar daha doğru olur.',
        tooFew: 'Çok az dokunuş var. En geç dördüncü klikte katıl ve sonuna kadar devam et.',
        tooUneven:
            'Dokunuşlar ölçülemeyecek kadar dengesizdi. Her klikte bir kez, olabildiğince düzenli dokun.',
        twoWays:
            'Dokunuşların {{early}} erken de olabilir, {{late}} geç de; bu tempoda ikisi aynı duyulur. İlk klikte başla, on altıncıda dur.',
        unsure: 'Dokunuşların değişken olduğu için bu değerde yaklaşık ±{{size}} hata payı var. Daha doğru bir değer için tekrar dene.',
        whichOutput: 'Nereden dinliyorsun?',
        isItBluetooth:
            'Bu gecikme bir hoparlör için uzun. Bluetooth mu kullanıyorsun? Öyleyse kaydetmeden önce onu seç.',
        stillOther:
            'Bu gecikme bir hoparlör için uzun. Sesi cihazın kendi hoparlörüne al ve Tekrar’a bas.',
        partMeasured: 'Ölçülen',
        partHabit: 'Alışkanlığın',
        partDelay: 'Düşülen gecikme',
        habitUnknown: 'Henüz ölçülmedi',
        speakerTitle: 'Şimdi bir kez de hoparlörle',
        speakerWhy:
            'Çoğu kişi klikten biraz önce dokunur. Hoparlör bunun ne kadar olduğunu gösterir; böylece çalışın her çıkışta aynı puanı alır.',
        speakerHow: 'Sesi cihazın kendi hoparlörüne al ve 16 kliğe daha dokunarak eşlik et.',
        skip: 'Atla',
        switchBack: 'Sesi yeniden şu çıkışa al: {{output}}.',
        done: 'Bitti',
        profiles: 'Kayıtlı çıkışlar',
        remove: 'Kaldır: {{name}}',
        removeTitle: 'Bu kalibrasyon kaldırılsın mı?',
        removeBody: 'Bu çıkıştaki ({{name}}) turlarda gecikme artık düşülmeyecek.',
    },
};
