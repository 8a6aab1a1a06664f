export const sharing = {
    share: {
        action: 'Kodu paylaş',
        copied: 'Kod kopyalandı. Arkadaşın bunu Düello bölümüne yapıştırabilir.',
        notCopied: 'Pano kullanılamıyor. Kodu seçip kopyala.',
        send: 'Gönder…',
        message:
            'Zamanlamamı geçebilir misin? Bunu Rhythm Trainer’da Düello bölümüne yapıştır: {{code}}',
    },
    challenge: {
        title: 'Düello',
        intro: 'Arkadaşının kodunu yapıştır ve onun turunun gölgesine karşı çal. Mesajın tamamı da olur.',
        field: 'Arkadaşının kodu',
        paste: 'Yapıştır',
        load: 'Yükle',
        play: 'Çal',
        unreadable: 'Bu kod okunamıyor',
        unreadableHint: 'Kodlar RT1- ile başlar. Tamamının kopyalandığını kontrol et.',
        tooLong: 'Metin {{limit}} karakterden uzun. Yalnızca kodu yapıştır.',
        pasteFailed: 'Panodan hiçbir şey okunamadı. Doğrudan alana yapıştır.',
        needsPro: 'Bu kalıp için Pro gerekir.',
        you: 'Sen',
        shadow: 'Gölge',
        won: 'Kazandın',
        lost: 'Gölge kazandı',
        tied: 'Berabere',
    },
};
