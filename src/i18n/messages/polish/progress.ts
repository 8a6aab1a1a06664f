export const progress = {
    next: {
        slower: 'Wolniej: {{tempo}}',
        faster: 'Szybciej: {{tempo}}',
    },
    tip: {
        slower: 'Teraz zagraj wolniej i licz drobniejsze wartości na głos.',
        faster: 'Czas na szybsze tempo.',
        sparser: 'Teraz zagraj z rzadszym klikiem i samodzielnie prowadź puls.',
        silent: 'Teraz dodaj takt ciszy i sprawdź, gdzie jesteś, gdy klik wraca.',
        easier: 'Teraz przywróć więcej kliku, aż poczujesz się pewnie.',
        learn: 'Teraz zapętl to w trybie Nauka, aż stuknięcia zakryją klik.',
    },
};
