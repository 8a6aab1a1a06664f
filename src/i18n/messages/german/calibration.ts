export const calibration = {
    route: {
        title: 'Tonausgang',
        speaker: 'Lautsprecher',
        wired: 'Kopfhörer mit Kabel',
        bluetooth: 'Bluetooth',
        other: 'Anderer Ausgang',
        calibrated: 'Kalibriert: {{offset}}',
        uncalibrated: 'Nicht kalibriert',
        reported: 'Nicht kalibriert. Das System meldet {{offset}}.',
        today: 'heute',
        daysAgo_one: 'vor {{count}} Tag',
        daysAgo_other: 'vor {{count}} Tagen',
        pick: 'Wähle, worüber du hörst. Jeder Ausgang hat seine eigene Kalibrierung.',
    },
    calibration: {
        title: 'Kalibrierung',
        instruction: 'Schließ die Augen und tippe zu den 16 Klicks, so wie du sie hörst.',
        listening: 'Tippe nach Gehör',
        progress: 'Fortschritt',
        measured: 'Deine Taps im Vergleich zum Klick',
        steadiness: 'Die Hälfte deiner Taps wich höchstens {{wobble}} davon ab.',
        willSave: 'Bei Durchläufen über diesen Ausgang werden {{offset}} abgezogen.',
        negative:
            'Du hast vor dem Klick getippt, wie die meisten. Das ist Übungssache und keine Latenz, daher werden 0 ms gespeichert.',
        overRange:
            'Das ist mehr Latenz, als die App abziehen kann, daher werden {{offset}} gespeichert. Mit Lautsprecher oder Kabel wird die Wertung genauer.',
        tooFew: 'Zu wenige Taps. Steig spätestens beim vierten Klick ein und tippe bis zum Ende.',
        tooUneven:
            'Die Taps waren zu ungleichmäßig für eine Messung. Tippe bei jedem Klick einmal, so gleichmäßig wie möglich.',
        twoWays:
            'Deine Taps können {{early}} zu früh oder {{late}} zu spät sein, was in diesem Tempo gleich klingt. Beginne beim ersten Klick und hör beim sechzehnten auf.',
        unsure: 'Der Wert ist nur auf etwa ±{{size}} genau, weil deine Taps schwankten. Miss noch einmal, dann wird er genauer.',
        whichOutput: 'Worüber hörst du?',
        isItBluetooth:
            'Das ist viel Latenz für einen Lautsprecher. Ist es Bluetooth? Dann wähle das vor dem Speichern aus.',
        stillOther:
            'Das ist viel Latenz für einen Lautsprecher. Stell den Ton auf den eingebauten Lautsprecher um und tippe auf „Nochmal“.',
        partMeasured: 'Gemessen',
        partHabit: 'Deine Angewohnheit',
        partDelay: 'Abgezogene Latenz',
        habitUnknown: 'Noch nicht gemessen',
        speakerTitle: 'Jetzt einmal mit Lautsprecher',
        speakerWhy:
            'Die meisten tippen etwas vor dem Klick. Der Lautsprecher zeigt, um wie viel. So wird dein Spiel über jeden Ausgang gleich gewertet.',
        speakerHow:
            'Stell den Ton auf den eingebauten Lautsprecher um und tippe zu 16 weiteren Klicks.',
        skip: 'Überspringen',
        switchBack: 'Stell den Ton wieder auf „{{output}}“ um.',
        done: 'Fertig',
        profiles: 'Gespeicherte Ausgänge',
        remove: '{{name}} entfernen',
        removeTitle: 'Kalibrierung entfernen?',
        removeBody:
            'Bei Durchläufen über diesen Ausgang ({{name}}) wird die Latenz nicht mehr abgezogen.',
    },
};
