export const playing = {
    play: {
        pause: 'Pauza',
        ready: 'Przygotuj się',
        countIn: 'Nabicie',
        pad: 'Stukaj tutaj',
        keys: 'lub naciskaj spację albo dowolną literę',
        combo: 'Combo',
        bar: 'Takt {{bar}} z {{bars}}',
        timeline: 'Oś czasu miar i stuknięć',
        suggestion: 'Bluetooth opóźnia klik.',
        delay: 'Stukasz {{delay}} za późno. Czy dźwięk jest opóźniony?',
        silenceNext: 'Zaraz cisza',
        silentBars: 'Takty ciszy',
        keepGoing: 'Trzymaj puls',
        cameBack: 'Po ciszy',
        lastStep: 'Poprzedni krok: {{grade}}',
        paused: 'Pauza',
        continue: 'Kontynuuj',
        nextStep: 'Dalej: {{setup}}',
    },
    learn: {
        title: 'Nauka',
        joinIn: 'Posłuchaj, potem dołącz',
        drift: 'Odch. taktu',
        spread: 'Rozrzut taktu',
        timeUp: 'Minęło dziesięć minut.',
        unscored: 'Nauka · bez oceny',
        streak: 'Serię podtrzymuje tylko ocenione podejście.',
        settling: 'Nowe tempo',
    },
    stopped: {
        title: 'Zatrzymano',
        unsaved: 'To podejście nie zostało zapisane.',
        paused: 'Włączono pauzę.',
        background: 'Aplikacja przeszła w tło.',
        routeChanged: 'Zmieniło się wyjście dźwięku.',
        interrupted: 'Połączenie, alarm lub inna aplikacja przerwały dźwięk.',
        stalled: 'Dźwięk się zaciął, więc nie udało się zmierzyć stuknięć.',
        jumped: 'Dźwięk przeskoczył, więc nie udało się zmierzyć stuknięć.',
        noAudio:
            'Dźwięk się nie włączył. Zakończ ewentualne połączenie, sprawdź wyjście i naciśnij „Ponów”.',
        blurredTimer:
            'Ta przeglądarka dla ochrony prywatności zaokrągla czas, więc nie da się zmierzyć stuknięć. Wyłącz dla tej strony ochronę przed fingerprintingiem lub użyj innej przeglądarki.',
        needsCalibration: '{{output}}: brak kalibracji. Skalibruj, aby wyniki były rzetelne.',
        insecure:
            'Mikrofon działa tylko na bezpiecznej stronie. Otwórz aplikację pod adresem https://.',
        microphoneDenied:
            'Brak zgody na mikrofon. Udziel jej tej aplikacji lub stronie w ustawieniach.',
        microphoneMissing: 'Nie znaleziono mikrofonu. Podłącz go.',
        microphoneLost: 'Mikrofon został odłączony. Podłącz go ponownie.',
        silence:
            'Mikrofon daje tylko ciszę. Wyłącz wyciszenie, zamknij aplikacje, które go używają, lub odłącz słuchawki Bluetooth.',
        streamGap:
            'Dźwięk z mikrofonu się urwał, więc nie udało się zmierzyć uderzeń. Zamknij inne aplikacje i spróbuj ponownie.',
        tooNoisy:
            'W pomieszczeniu jest za głośno. Znajdź cichsze miejsce i zachowaj ciszę podczas próby dźwięku.',
        clickTooLoud: 'Klik zagłusza Twoje uderzenia. Zmniejsz głośność lub użyj słuchawek.',
        clickLost:
            'Mikrofon zgubił klik. Nie ściszaj dźwięku, nie ruszaj i nie zakrywaj urządzenia.',
        processed:
            'To urządzenie filtruje dźwięk z mikrofonu. Wyłącz redukcję szumów lub izolację głosu w ustawieniach albo użyj innego mikrofonu.',
        midiDenied:
            'Brak zgody na MIDI. Podłącz urządzenie i udziel zgody tej stronie w ustawieniach przeglądarki.',
        midiMissing: 'Nie znaleziono urządzenia MIDI. Podłącz je.',
        midiLost: 'Urządzenie MIDI zostało odłączone. Podłącz je ponownie.',
    },
};
