export const playing = {
    play: {
        pause: 'Pause',
        ready: 'Mach dich bereit',
        countIn: 'Einzähler',
        pad: 'Hier tippen',
        keys: 'oder Leertaste oder Buchstaben drücken',
        combo: 'Combo',
        bar: 'Takt {{bar}} von {{bars}}',
        timeline: 'Zeitleiste der Schläge und Taps',
        suggestion: 'Bluetooth verzögert den Klick.',
        delay: 'Deine Taps sind {{delay}} zu spät. Ist der Ton verzögert?',
        silenceNext: 'Gleich stumm',
        silentBars: 'Stumme Takte',
        keepGoing: 'Halte den Puls',
        cameBack: 'Nach der Stille',
        lastStep: 'Letzter Schritt: {{grade}}',
        paused: 'Pausiert',
        continue: 'Weiter',
        nextStep: 'Als Nächstes: {{setup}}',
    },
    learn: {
        title: 'Lernen',
        joinIn: 'Hör zu, dann steig ein',
        drift: 'Taktversatz',
        spread: 'Taktstreuung',
        timeUp: 'Das waren zehn Minuten.',
        unscored: 'Lernen · ohne Wertung',
        streak: 'Nur gewertete Durchläufe halten deine Serie.',
        settling: 'Neues Tempo',
    },
    stopped: {
        title: 'Gestoppt',
        unsaved: 'Dieser Versuch wurde nicht gespeichert.',
        paused: 'Du hast pausiert.',
        background: 'Die App ist in den Hintergrund gewechselt.',
        routeChanged: 'Der Tonausgang hat sich geändert.',
        interrupted: 'Ein Anruf, ein Wecker oder eine andere App hat den Ton übernommen.',
        stalled: 'Der Ton hat gestockt, daher ließen sich deine Taps nicht messen.',
        jumped: 'Der Ton ist gesprungen, daher ließen sich deine Taps nicht messen.',
        noAudio:
            'Der Ton ist nicht gestartet. Beende laufende Anrufe, prüfe den Ausgang und tippe auf „Nochmal“.',
        blurredTimer:
            'Dieser Browser misst die Zeit zum Datenschutz nur grob, daher lassen sich Taps nicht messen. Schalte seinen Fingerprinting-Schutz für diese Seite aus oder nimm einen anderen Browser.',
        needsCalibration: '{{output}}: noch nicht kalibriert. Kalibriere für genaue Ergebnisse.',
        insecure:
            'Das Mikrofon funktioniert nur auf einer sicheren Seite. Öffne die App über eine https://-Adresse.',
        microphoneDenied:
            'Das Mikrofon ist nicht erlaubt. Gib dieser App oder Seite in den Einstellungen die Berechtigung.',
        microphoneMissing: 'Kein Mikrofon gefunden. Schließe eines an.',
        microphoneLost: 'Das Mikrofon wurde getrennt. Schließe es wieder an.',
        silence:
            'Das Mikrofon liefert nur Stille. Hebe die Stummschaltung auf, schließe Apps, die es nutzen, oder trenne ein Bluetooth-Headset.',
        streamGap:
            'Der Mikrofonton ist abgerissen, daher ließen sich deine Schläge nicht messen. Schließe andere Apps und versuch es nochmal.',
        tooNoisy:
            'Der Raum ist zu laut. Such dir einen ruhigeren Ort und sei beim Soundcheck still.',
        clickTooLoud: 'Der Klick übertönt deine Schläge. Stell leiser oder nimm Kopfhörer.',
        clickLost:
            'Das Mikrofon hat den Klick verloren. Lass die Lautstärke oben und das Gerät ruhig und frei liegen.',
        processed:
            'Dieses Gerät filtert den Mikrofonton. Schalte Rauschunterdrückung oder Stimmisolation in den Einstellungen aus oder nimm ein anderes Mikrofon.',
        midiDenied:
            'MIDI ist nicht erlaubt. Schließe dein Gerät an und gib dieser Seite in den Browsereinstellungen die Berechtigung.',
        midiMissing: 'Kein MIDI-Gerät gefunden. Schließe eines an.',
        midiLost: 'Das MIDI-Gerät wurde getrennt. Schließe es wieder an.',
    },
};
