export const advice = {
    advice: {
        'too-few': 'Zu wenige Taps, um dein Timing zu beurteilen: Tippe bei jeder Note einmal.',
        'too-many':
            'Es gab viel mehr Taps als Noten, daher lässt sich dein Timing nicht beurteilen: Tippe bei jeder Note nur einmal.',
        'off-beat':
            'Deine Taps folgten nicht dem Rhythmus: Hör ihn dir unter „Lernen“ an oder spiel langsamer.',
        delay: 'Deine Taps sind etwa {{size}} zu spät, was eher an der Latenz der Kopfhörer als an deinem Spiel liegen dürfte.',
        'over-calibrated':
            'Deine Taps sind etwa {{size}} zu früh, also passt die Kalibrierung nicht mehr: Prüfe den Ausgang oder kalibriere neu.',
        rushing: 'Du eilst um {{size}}: Bleib locker und lass den Klick auf dich zukommen.',
        dragging: 'Du schleppst um {{size}}: Geh mit dem Puls, statt auf den Klick zu reagieren.',
        'note-early': '{{note}} kommt {{size}} früher als der Rest: Warte die Note ganz ab.',
        'note-late': '{{note}} kommt {{size}} später als der Rest: Bereite die Note früher vor.',
        straight:
            'Die Swing-Noten kommen {{size}} zu früh, so klingt es gerade statt geswingt: Zähl Triolen und tippe auf die letzte Note.',
        'note-missed': '{{note}} fehlt ({{part}} von {{whole}}): Zähl beim Tippen laut mit.',
        skipping: 'Noten ohne Tap: {{part}} von {{whole}}. Spiel langsamer, bis du alle schaffst.',
        doubled:
            'Doppelte Taps: {{part}} von {{whole}}. Tippe mit einem Finger und heb ihn ganz ab.',
        'extra-taps':
            'Zusätzliche Taps zwischen den Noten: {{part}}. Zähl dort mit, aber tippe nur den Rhythmus.',
        speeding:
            'Du hast mit {{tempo}} gespielt und warst am Ende {{size}} früher als am Anfang: Hör bis zum letzten Takt hin.',
        slowing:
            'Du hast mit {{tempo}} gespielt und warst am Ende {{size}} später als am Anfang: Halte die Energie bis zum letzten Takt.',
        speedingAlone:
            'Ohne Klick hast du auf {{tempo}} angezogen: Zähl in der Stille die Unterteilungen mit.',
        slowingAlone:
            'Ohne Klick bist du auf {{tempo}} zurückgefallen: Beweg dich in der Stille weiter mit dem Puls.',
        uneven: 'Deine Taps schwanken um {{size}} in beide Richtungen: Zähl die Unterteilungen mit und halte die Bewegung klein.',
        clean: 'Sauber und stabil.',
        'no-habit': 'In diesem Durchlauf fällt keine Gewohnheit auf.',
        either: 'Die Taps passen etwa gleich gut zu {{first}} und {{second}}. Beginne auf der ersten Note und hör auf der letzten auf, dann wird es eindeutig.',
        'maybe-delay':
            'Die Kopfhörer könnten etwa {{size}} Latenz haben, oder deine Taps sind gegen den Klick verschoben.',
        tooShort:
            'Dieser Durchgang hat zu wenige Noten, um dein Timing zu beurteilen: Spiel mehr Takte.',
        stopping: 'Du hast mit dem Klick aufgehört: Tippe in den stummen Takten weiter.',
        wavering:
            'Ohne Klick hast du das Tempo nicht gehalten ({{tempo}}): Zähl in der Stille die Unterteilungen mit.',
    },
    innerClock: {
        title: 'Dein Tempo in den stummen Takten',
        set: 'Der Klick lief mit {{tempo}}',
        untapped:
            'Tippe in den stummen Takten weiter, um zu sehen, welches Tempo du allein hältst.',
        cameBack: 'Nach Lücke {{number}}',
        aloneSpread: 'Streuung ohne Klick',
        pacedSpread: 'Streuung mit Klick',
        tooSparse:
            'Diese stummen Takte haben zu wenige Noten, um ein Tempo zu zeigen: Wähle mehr davon.',
        keepTapping: 'Tippe in der Stille weiter',
    },
    habit: {
        rushing: 'Eilen',
        dragging: 'Schleppen',
        uneven: 'Wackelige Taps',
        speeding: 'Schnellerwerden',
        slowing: 'Langsamerwerden',
        doubled: 'Doppelte Taps',
        skipping: 'Ausgelassene Noten',
        'extra-taps': 'Zusätzliche Taps',
        'note-early': '{{note}} zu früh',
        'note-late': '{{note}} zu spät',
        'note-missed': '{{note}} ausgelassen',
        stopping: 'Aufhören in stummen Takten',
        wavering: 'Schwankendes Tempo',
    },
    praise: {
        tight: 'Gut gemacht: Deine Taps sind tight, mit nur {{size}} Streuung.',
        steady: 'Gut gemacht: Deine Taps sind stabil, mit {{size}} Streuung.',
        centred: 'Gut gemacht: Im Schnitt liegst du genau auf dem Schlag.',
    },
    note: {
        beat: 'Zählzeit {{number}}',
        eighth: 'Das {{number}}. Achtel',
        e: 'Die „{{number}} e“',
        and: 'Die „{{number}} und“',
        a: 'Die „{{number}} und e“',
        trip: 'Das „er“ in „{{number}}-er-lei“',
        let: 'Das „lei“ in „{{number}}-er-lei“',
        everyE: 'Das erste „e“ jeder Zählzeit',
        everyAnd: 'Das „und“ jeder Zählzeit',
        everyA: 'Das letzte „e“ jeder Zählzeit',
        everyTrip: 'Das „er“ jeder Triole',
        everyLet: 'Jede Swing-Note',
        between: 'Jede Note zwischen den Schlägen',
        inBar: '{{note}} in Takt {{bar}}',
        everyLastTriplet: 'Das „lei“ jeder Triole',
    },
};
