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
        borrowed: 'Nicht kalibriert. Nutzt {{offset}} von Touch.',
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
        partLead: 'Deine Angewohnheit',
        partDelay: 'Abgezogene Latenz',
        leadUnknown: 'Noch nicht gemessen',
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
        partTapped: 'Deine Taps',
        tapAlong: 'Mittippen',
        notNeeded: 'Das Mikrofon hört hier den Klick, eine Kalibrierung ist also nicht nötig.',
        mayBeDrag:
            'Das kann die Latenz des Lautsprechers sein, oder du tippst zu spät. Messen zeigt, was stimmt.',
        leadOnly: 'Die Latenz des Lautsprechers bleibt. Diese Taps zeigen nur deine Angewohnheit.',
        isSameOutput: 'Ist das derselbe Ausgang?',
        replacesMeasured: 'Gemessene Latenz ersetzen?',
        replaceBody: '{{output}}: aus {{before}} würden {{after}}.',
        measuredIsTruer:
            'Die gespeicherte Latenz wurde per Mikrofon gemessen, und das ist genauer als Mittippen.',
        replace: 'Ersetzen',
        earlierRuns:
            'Durchläufe, die gewertet wurden, bevor deine Angewohnheit bekannt war: {{runs}}',
        rescoreRuns: 'Neu werten',
        rescoredRuns: 'Neu gewertet: {{runs}}',
    },
    measure: {
        action: 'Messen',
        how: 'Das Mikrofon findet die Latenz. Klopf irgendwann zwischen den Klicks mit dem Fingernagel aufs Pad, oder schlag deine Taste oder dein MIDI-Pad an.',
        howByClicks:
            'Das Mikrofon findet die Latenz allein anhand der Klicks. Das brauchst du nur mit Kopfhörern.',
        earpiece: 'Halte einen Hörer ans Mikrofon, bis die Klicks aufhören.',
        keepQuiet: 'Bitte leise: Der Klick wird gesucht',
        knock: 'Klopf zwischen den Klicks',
        knocksHeard: 'Gehörte Klopfer: {{knocks}}',
        delay: 'Gemessene Latenz',
        noClick: 'Das Mikrofon hat den Klick nicht gehört. Stell den Ton lauter.',
        tooFewKnocks: 'Zu wenige Klopfer. Klopf etwa einmal pro Sekunde, bis die Klicks aufhören.',
        knocksUnheard:
            'Das Mikrofon hat zu wenige Klopfer gehört. Klopf fester, mit dem Fingernagel.',
        disagree:
            'Die gehörten Latenzen widersprechen sich. Versuch es an einem ruhigen Ort, nah am Mikrofon.',
        callMode:
            'Das Mikrofon hat dein Headset in den Anrufmodus versetzt, in dem die Latenz anders ist als bei Musik. Tippe stattdessen mit.',
        private: 'Der Ton wird nie gespeichert oder gesendet.',
    },
};
