export const progress = {
    next: {
        slower: 'Wolniej: {{tempo}}',
        faster: 'Szybciej: {{tempo}}',
        again: 'Stukaj dalej',
    },
    tip: {
        slower: 'Teraz zagraj wolniej i licz drobniejsze wartości na głos.',
        faster: 'Czas na szybsze tempo.',
        sparser: 'Teraz zagraj z rzadszym klikiem i samodzielnie prowadź puls.',
        silent: 'Teraz dodaj takt ciszy i sprawdź, gdzie jesteś, gdy klik wraca.',
        easier: 'Teraz przywróć więcej kliku, aż poczujesz się pewnie.',
        learn: 'Teraz zapętl to w trybie Nauka, aż stuknięcia zakryją klik.',
        again: 'Teraz zagraj jeszcze raz i stukaj przez całą ciszę.',
    },
    progress: {
        title: 'Postępy',
        better: 'Lepiej o {{change}}: z {{from}} na {{to}}.',
        worse: 'Gorzej o {{change}}: z {{from}} na {{to}}.',
        same: 'Bez zmian, o ile widać z podejść: około {{usual}}.',
        tooLittle:
            'Za mało danych do porównania. Graj codziennie dzisiejszy trening. Pozostało dni: około {{days}}.',
        method: 'Porównywane są tylko podejścia z tym samym rytmem, klikiem i wejściem, z poprawką na tempo.',
        harder: 'W ostatnich 7 dniach materiał był trudniejszy, co obniża dokładność.',
        easier: 'W ostatnich 7 dniach materiał był łatwiejszy, co podnosi dokładność.',
    },
    practice: {
        gentle: 'Codzienny sprawdzian, a potem łagodny początek.',
        innerClock:
            'Codzienny sprawdzian, a potem wewnętrzny zegar, bo żaden nawyk się nie wyróżnia.',
        habit: 'Codzienny sprawdzian, a potem najtrwalszy nawyk: {{habit}}',
    },
    summary: {
        thread: '{{habit}}. Kroki, w których to widać: {{part}} z {{whole}}.',
        noThread: 'Żaden nawyk nie powtarzał się w krokach.',
    },
};
