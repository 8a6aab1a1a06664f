export const progress = {
    next: {
        slower: 'Daha yavaş: {{tempo}}',
        faster: 'Daha hızlı: {{tempo}}',
        again: 'Dokunmayı sürdür',
    },
    tip: {
        slower: 'Şimdi daha yavaş çal ve alt bölünmeleri sesli say.',
        faster: 'Daha hızlı bir tempoya hazırsın.',
        sparser: 'Şimdi daha az klikle çal ve nabzı kendin taşı.',
        silent: 'Şimdi bir sessiz ölçü ekle ve klik döndüğünde nerede olduğuna bak.',
        easier: 'Şimdi, oturana kadar kliği biraz geri getir.',
        learn: 'Şimdi, dokunuşların kliği örtene kadar Öğren bölümünde tekrarla.',
        again: 'Şimdi yeniden çal ve sessizlik boyunca dokunmayı sürdür.',
    },
    progress: {
        title: 'İlerleme',
        better: '{{change}} daha iyi: {{from}} iken {{to}} oldu.',
        worse: '{{change}} daha kötü: {{from}} iken {{to}} oldu.',
        same: 'Turlarından görüldüğü kadarıyla aynı: yaklaşık {{usual}}.',
        tooLittle:
            'Karşılaştırmak için henüz az. Her gün Bugünün çalışmasını çal. Kalan gün: yaklaşık {{days}}.',
        method: 'Yalnızca kalıbı, kliği ve girişi aynı olan turlar, tempo hesaba katılarak karşılaştırılır.',
        harder: 'Son 7 günde daha zor şeyler çaldın; bu, doğruluğu düşürür.',
        easier: 'Son 7 günde daha kolay şeyler çaldın; bu, doğruluğu yükseltir.',
    },
    practice: {
        gentle: 'Günlük kontrolün, ardından hafif bir başlangıç.',
        innerClock: 'Günlük kontrolün, ardından iç saatin; çünkü öne çıkan bir alışkanlık yok.',
        habit: 'Günlük kontrolün, ardından en inatçı alışkanlığın: {{habit}}',
    },
    summary: {
        thread: '{{habit}}. Görüldüğü adımlar: {{part}}/{{whole}}.',
        noThread: 'Adımlar boyunca süren bir alışkanlık yok.',
    },
};
