export const advice = {
    advice: {
        'too-few': 'Zamanlamanı değerlendirmek için çok az dokunuş var: her notada bir kez dokun.',
        'too-many':
            'Dokunuşlar notalardan çok daha fazla olduğu için zamanlaman değerlendirilemiyor: her notada yalnızca bir kez dokun.',
        'off-beat': 'Dokunuşların kalıba uymadı: kalıbı Öğren bölümünde dinle veya yavaşla.',
        delay: 'Dokunuşların yaklaşık {{size}} geç geliyor, bu da çalışından çok kulaklık gecikmesine işaret ediyor.',
        'over-calibrated':
            'Dokunuşların yaklaşık {{size}} erken geliyor, yani kalibrasyon artık uymuyor: çıkışı kontrol et veya yeniden kalibre et.',
        rushing: '{{size}} önden koşuyorsun: rahatla ve kliğin sana gelmesini bekle.',
        dragging:
            '{{size}} geriden geliyorsun: kliğe tepki vermek yerine ritimle birlikte hareket et.',
        'note-early': '{{note}} diğerlerinden {{size}} erken geliyor: süresini tam bekle.',
        'note-late': '{{note}} diğerlerinden {{size}} geç geliyor: ona daha erken hazırlan.',
        straight:
            'Swing notaları {{size}} erken geliyor, bu yüzden ritim swingli değil, düz: üçleme say ve son notasında dokun.',
        'note-missed': '{{note}} eksik ({{part}}/{{whole}}): dokunurken onu yüksek sesle say.',
        skipping: 'Atlanan notalar: {{part}}/{{whole}}. Hepsini çalabilene kadar yavaşla.',
        doubled:
            'Çift dokunuşlar: {{part}}/{{whole}}. Tek parmakla dokun ve parmağını iyice kaldır.',
        'extra-taps':
            'Notalar arasındaki fazla dokunuşlar: {{part}}. Araları say ama yalnızca kalıbı çal.',
        speeding:
            '{{tempo}} ile çaldın ve sonda, başa göre {{size}} öndeydin: son ölçüye kadar dinlemeyi sürdür.',
        slowing:
            '{{tempo}} ile çaldın ve sonda, başa göre {{size}} gerideydin: enerjini son ölçüye kadar koru.',
        speedingAlone:
            'Klik yokken tempon {{tempo}} değerine çıktı: sessizlikte alt bölünmeleri say.',
        slowingAlone:
            'Klik yokken tempon {{tempo}} değerine düştü: sessizlikte de ritimle birlikte hareket et.',
        uneven: 'Dokunuşların iki yönde de {{size}} oynuyor: alt bölünmeleri say ve hareketini küçük tut.',
        clean: 'Temiz ve dengeli.',
        'no-habit': 'Bu turda öne çıkan bir alışkanlık yok.',
        either: 'Dokunuşlar {{first}} ve {{second}} değerlerine hemen hemen eşit uyuyor. Hangisi olduğunu anlamak için ilk notada başla, son notada dur.',
        'maybe-delay':
            'Yaklaşık {{size}} kulaklık gecikmesi olabilir ya da dokunuşların kliğe göre kaymış olabilir.',
        tooShort: 'Zamanlamanı değerlendirmek için çok az nota var: daha fazla ölçü çal.',
        stopping: 'Klik susunca sen de durdun: sessiz ölçülerde de dokunmayı sürdür.',
        wavering: 'Klik yokken tempoyu koruyamadın ({{tempo}}): sessizlikte alt bölünmeleri say.',
    },
    innerClock: {
        title: 'Sessiz ölçülerde tuttuğun tempo',
        set: 'Klik {{tempo}} idi',
        untapped: 'Tek başına tuttuğun tempoyu görmek için sessiz ölçülerde de dokunmayı sürdür.',
        cameBack: '{{number}}. aradan dönüş',
        aloneSpread: 'Kliksiz dağılım',
        pacedSpread: 'Klikle dağılım',
        tooSparse: 'Bu sessiz ölçülerde tempoyu gösterecek kadar nota yok: daha fazlasını seç.',
        keepTapping: 'Sessizlikte de dokun',
    },
    habit: {
        rushing: 'Önden koşma',
        dragging: 'Geriden gelme',
        uneven: 'Dengesiz dokunuşlar',
        speeding: 'Hızlanma',
        slowing: 'Yavaşlama',
        doubled: 'Çift dokunuşlar',
        skipping: 'Atlanan notalar',
        'extra-taps': 'Fazla dokunuşlar',
        'note-early': '{{note}} erken',
        'note-late': '{{note}} geç',
        'note-missed': '{{note}} eksik',
        stopping: 'Sessiz ölçülerde durma',
        wavering: 'Dalgalanan tempo',
    },
    praise: {
        tight: 'Tebrikler: zamanlaman sıkı, dağılım yalnızca {{size}}.',
        steady: 'Tebrikler: dokunuşların dengeli, dağılım {{size}}.',
        centred: 'Tebrikler: ortalamada tam vuruşun üstündesin.',
    },
    note: {
        beat: '{{number}}. vuruş',
        eighth: '{{number}}. sekizlik',
        e: '{{number}}. vuruşun ikinci onaltılığı',
        and: '{{number}}. vuruşun “ve”si',
        a: '{{number}}. vuruşun son onaltılığı',
        trip: '{{number}}. vuruşun ikinci üçleme notası',
        let: '{{number}}. vuruşun son üçleme notası',
        everyE: 'Her vuruşun ikinci onaltılığı',
        everyAnd: 'Her vuruşun “ve”si',
        everyA: 'Her vuruşun son onaltılığı',
        everyTrip: 'Her vuruşun ikinci üçleme notası',
        everyLet: 'Her swing notası',
        between: 'Vuruşlar arasındaki her nota',
        inBar: '{{note}} ({{bar}}. ölçü)',
        everyLastTriplet: 'Her vuruşun son üçleme notası',
    },
};
