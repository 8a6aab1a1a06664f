export const advice = {
    advice: {
        'too-few': 'Za mało stuknięć, by ocenić timing: stukaj raz na każdą nutę.',
        'too-many':
            'Stuknięć było dużo więcej niż nut, więc nie da się ocenić timingu: stukaj raz na każdą nutę.',
        'off-beat':
            'Stuknięcia nie trzymały się rytmu: posłuchaj go na ekranie „Nauka” lub zwolnij.',
        delay: 'Stukasz około {{size}} za późno, co wygląda na opóźnienie słuchawek, a nie na Twoją grę.',
        'over-calibrated':
            'Stukasz około {{size}} za wcześnie, więc kalibracja już nie pasuje: sprawdź wyjście lub skalibruj ponownie.',
        rushing: 'Gonisz o {{size}}: rozluźnij się i poczekaj, aż klik sam przyjdzie.',
        dragging:
            'Ciągniesz o {{size}} za klikiem: ruszaj się z pulsem, zamiast reagować na dźwięk.',
        'note-early': '{{note}} wypada o {{size}} wcześniej niż reszta: spokojnie na nią poczekaj.',
        'note-late': '{{note}} wypada o {{size}} później niż reszta: przygotuj ją wcześniej.',
        straight:
            'Swingowane nuty wypadają o {{size}} za wcześnie, więc grasz prosto, bez swingu: licz triole i stukaj na ostatnią nutę.',
        'note-missed':
            '{{note}} zostaje pominięta ({{part}} z {{whole}}): licz ją na głos, gdy stukasz.',
        skipping: 'Nuty bez stuknięcia: {{part}} z {{whole}}. Zwolnij, aż zagrasz wszystkie.',
        doubled:
            'Podwójne stuknięcia: {{part}} z {{whole}}. Stukaj jednym palcem i wyraźnie go unoś.',
        'extra-taps':
            'Zbędne stuknięcia między nutami: {{part}}. Te miejsca tylko licz, a stukaj sam rytm.',
        speeding:
            'Twoje tempo to {{tempo}}, a na końcu stukasz o {{size}} wcześniej niż na początku: słuchaj aż do ostatniego taktu.',
        slowing:
            'Twoje tempo to {{tempo}}, a na końcu stukasz o {{size}} później niż na początku: utrzymaj energię do ostatniego taktu.',
        speedingAlone: 'Bez kliku przyspieszasz do {{tempo}}: w ciszy licz drobniejsze wartości.',
        slowingAlone: 'Bez kliku zwalniasz do {{tempo}}: w ciszy dalej ruszaj się z pulsem.',
        uneven: 'Stuknięcia wahają się o {{size}} w obie strony: licz drobniejsze wartości i ogranicz ruch.',
        clean: 'Czysto i równo.',
        'no-habit': 'W tym podejściu nie wyróżnia się żaden nawyk.',
        either: 'Stuknięcia pasują niemal tak samo do {{first}} i {{second}}. Aby to rozstrzygnąć, zacznij na pierwszej nucie i skończ na ostatniej.',
        'maybe-delay':
            'Słuchawki mogą mieć około {{size}} opóźnienia albo Twoje stuknięcia są przesunięte względem kliku.',
        tooShort: 'Za mało nut, by ocenić timing: zagraj więcej taktów.',
        stopping: 'Przerywasz razem z klikiem: stukaj dalej w taktach ciszy.',
        wavering: 'Bez kliku nie trzymasz tempa ({{tempo}}): w ciszy licz drobniejsze wartości.',
    },
    innerClock: {
        title: 'Tempo w taktach ciszy',
        set: 'Tempo kliku: {{tempo}}',
        untapped: 'Stukaj dalej w taktach ciszy, aby zobaczyć, jakie tempo trzymasz bez kliku.',
        cameBack: 'Po ciszy nr {{number}}',
        aloneSpread: 'Rozrzut bez kliku',
        pacedSpread: 'Rozrzut z klikiem',
        tooSparse: 'W tych taktach ciszy jest za mało nut, by pokazać tempo: wybierz ich więcej.',
        keepTapping: 'Stukaj dalej w ciszy',
    },
    habit: {
        rushing: 'Gonienie',
        dragging: 'Ciągnięcie',
        uneven: 'Nierówne stuknięcia',
        speeding: 'Przyspieszanie',
        slowing: 'Zwalnianie',
        doubled: 'Podwójne stuknięcia',
        skipping: 'Pominięte nuty',
        'extra-taps': 'Zbędne stuknięcia',
        'note-early': '{{note}}, za wcześnie',
        'note-late': '{{note}}, za późno',
        'note-missed': '{{note}}, pominięta',
        stopping: 'Przerywanie w taktach ciszy',
        wavering: 'Chwiejne tempo',
    },
    praise: {
        tight: 'Brawo: stukasz precyzyjnie, rozrzut to tylko {{size}}.',
        steady: 'Brawo: stukasz równo, rozrzut to {{size}}.',
        centred: 'Brawo: średnio trafiasz w punkt.',
    },
    note: {
        beat: 'Miara {{number}}',
        eighth: 'Ósemka {{number}}',
        e: 'Szesnastka na „{{number}} e”',
        and: 'Nuta na „{{number}} i”',
        a: 'Szesnastka na „{{number}} a”',
        trip: 'Druga nuta trioli na „{{number}}”',
        let: 'Trzecia nuta trioli na „{{number}}”',
        everyE: 'Każda szesnastka na „e”',
        everyAnd: 'Każda nuta na „i”',
        everyA: 'Każda szesnastka na „a”',
        everyTrip: 'Druga nuta każdej trioli',
        everyLet: 'Każda swingowana nuta',
        between: 'Każda nuta między miarami',
        inBar: '{{note}} w takcie {{bar}}',
        everyLastTriplet: 'Trzecia nuta każdej trioli',
    },
};
