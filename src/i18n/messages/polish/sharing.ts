export const sharing = {
    share: {
        action: 'Udostępnij kod',
        copied: 'Kod skopiowany. Znajomi mogą go wkleić na ekranie „Wyzwanie”.',
        notCopied: 'Schowek jest niedostępny. Zaznacz kod i skopiuj go.',
        send: 'Wyślij…',
        message:
            'Zagrasz równiej ode mnie? Wklej to na ekranie „Wyzwanie” w Rhythm Trainer: {{code}}',
    },
    challenge: {
        title: 'Wyzwanie',
        intro: 'Wklej kod znajomej osoby, aby zagrać z cieniem jej podejścia. Możesz wkleić całą wiadomość.',
        field: 'Otrzymany kod',
        paste: 'Wklej',
        load: 'Wczytaj',
        play: 'Graj',
        unreadable: 'Nie można odczytać kodu',
        unreadableHint: 'Kod zaczyna się od RT1-. Sprawdź, czy skopiowano go w całości.',
        tooLong: 'Tekst przekracza limit znaków ({{limit}}). Wklej sam kod.',
        pasteFailed: 'Nie udało się odczytać schowka. Wklej kod bezpośrednio w pole.',
        needsPro: 'Ten rytm wymaga Pro.',
        you: 'Ty',
        shadow: 'Cień',
        won: 'Wygrywasz',
        lost: 'Cień wygrywa',
        tied: 'Remis',
    },
};
