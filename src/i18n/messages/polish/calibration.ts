export const calibration = {
    route: {
        title: 'Wyjście dźwięku',
        speaker: 'Głośnik',
        wired: 'Słuchawki przewodowe',
        bluetooth: 'Bluetooth',
        other: 'Inne wyjście',
        calibrated: 'Skalibrowano: {{offset}}',
        uncalibrated: 'Bez kalibracji',
        reported: 'Bez kalibracji. System podaje {{offset}}.',
        today: 'dzisiaj',
        daysAgo_one: '{{count}} dzień temu',
        daysAgo_few: '{{count}} dni temu',
        daysAgo_many: '{{count}} dni temu',
        daysAgo_other: '{{count}} dnia temu',
        pick: 'Wybierz, na czym słuchasz. Każde wyjście ma własną kalibrację.',
    },
    calibration: {
        title: 'Kalibracja',
        instruction: 'Zamknij oczy i stukaj razem z 16 klikami, tak jak je słyszysz.',
        listening: 'Stukaj tak, jak słyszysz',
        progress: 'Postęp',
        measured: 'Twoje stuknięcia względem kliku',
        steadiness: 'Połowa stuknięć mieściła się w granicach {{wobble}} od tej wartości.',
        willSave: 'W podejściach na tym wyjściu odejmiemy {{offset}}.',
        negative:
            'Stukasz przed klikiem, jak większość osób. To nawyk do przećwiczenia, a nie opóźnienie, więc zapiszemy 0 ms.',
        overRange:
            'To większe opóźnienie, niż aplikacja może odjąć, więc zapiszemy {{offset}}. Głośnik lub kabel da rzetelniejsze wyniki.',
        tooFew: 'Za mało stuknięć. Dołącz najpóźniej na czwarty klik i stukaj do końca.',
        tooUneven:
            'Stuknięcia były zbyt nierówne, by je zmierzyć. Stukaj raz na każdy klik, jak najrówniej.',
        twoWays:
            'Stuknięcia mogły być o {{early}} za wcześnie albo o {{late}} za późno. W tym tempie brzmi to tak samo. Zacznij na pierwszym kliku i skończ na szesnastym.',
        unsure: 'Stuknięcia się wahały, więc dokładność to tylko około ±{{size}}. Ponów, aby wynik był pewniejszy.',
        whichOutput: 'Na czym słuchasz?',
        isItBluetooth:
            'To duże opóźnienie jak na głośnik. Czy to Bluetooth? Jeśli tak, wybierz go przed zapisaniem.',
        stillOther:
            'To duże opóźnienie jak na głośnik. Przełącz dźwięk na wbudowany głośnik i naciśnij „Ponów”.',
        partMeasured: 'Pomiar',
        partHabit: 'Twój nawyk',
        partDelay: 'Odjęte opóźnienie',
        habitUnknown: 'Jeszcze nie zmierzono',
        speakerTitle: 'Teraz raz na głośniku',
        speakerWhy:
            'Większość osób stuka trochę przed klikiem. Głośnik pokaże, o ile, aby Twoja gra miała ten sam wynik na każdym wyjściu.',
        speakerHow: 'Przełącz dźwięk na wbudowany głośnik i stukaj razem z kolejnymi 16 klikami.',
        skip: 'Pomiń',
        switchBack: 'Przełącz dźwięk z powrotem na wyjście „{{output}}”.',
        done: 'Gotowe',
        profiles: 'Zapisane wyjścia',
        remove: 'Usuń: {{name}}',
        removeTitle: 'Usunąć tę kalibrację?',
        removeBody: 'Opóźnienie wyjścia „{{name}}” nie będzie już odejmowane w podejściach.',
    },
};
