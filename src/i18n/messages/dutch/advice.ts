export const advice = {
    advice: {
        'too-few': 'Te weinig tikken om je timing te beoordelen: tik één keer op elke noot.',
        'too-many':
            'Er waren veel meer tikken dan noten, dus je timing is niet te beoordelen: tik één keer op elke noot.',
        'off-beat':
            'Je tikken volgden het patroon niet: beluister het bij Leren of speel langzamer.',
        delay: 'Je tikken zijn ongeveer {{size}} te laat, wat eerder op vertraging van je koptelefoon wijst dan op je spel.',
        'over-calibrated':
            'Je tikken zijn ongeveer {{size}} te vroeg, dus de kalibratie klopt niet meer: controleer de uitgang of kalibreer opnieuw.',
        rushing: 'Je jaagt {{size}}: ontspan en laat de click naar je toe komen.',
        dragging:
            'Je sleept {{size}}: beweeg mee met de puls in plaats van op de click te reageren.',
        'note-early': '{{note}} komt {{size}} vroeger dan de rest: wacht die noot helemaal af.',
        'note-late': '{{note}} komt {{size}} later dan de rest: bereid die noot eerder voor.',
        straight:
            'De swingnoten komen {{size}} te vroeg, dus het klinkt recht, zonder swing: tel triolen en tik op de laatste noot.',
        'note-missed':
            '{{note}} ontbreekt ({{part}} van {{whole}}): tel hardop mee terwijl je tikt.',
        skipping:
            'Noten zonder tik: {{part}} van {{whole}}. Speel langzamer tot je ze allemaal haalt.',
        doubled: 'Dubbele tikken: {{part}} van {{whole}}. Tik met één vinger en til die goed op.',
        'extra-taps':
            'Extra tikken tussen de noten: {{part}}. Tel daar wel mee, maar tik alleen het patroon.',
        speeding:
            'Je speelde op {{tempo}} en zat aan het eind {{size}} vroeger dan aan het begin: blijf luisteren tot de laatste maat.',
        slowing:
            'Je speelde op {{tempo}} en zat aan het eind {{size}} later dan aan het begin: houd je energie vast tot de laatste maat.',
        speedingAlone:
            'Zonder click versnelde je naar {{tempo}}: blijf in de stilte de onderverdeling tellen.',
        slowingAlone:
            'Zonder click zakte je naar {{tempo}}: blijf in de stilte meebewegen met de puls.',
        uneven: 'Je tikken variëren {{size}} naar beide kanten: tel de onderverdeling en houd de beweging klein.',
        clean: 'Foutloos en stabiel.',
        'no-habit': 'In deze ronde valt geen gewoonte op.',
        either: 'De tikken passen ongeveer even goed bij {{first}} als bij {{second}}. Begin op de eerste noot en stop op de laatste, dan wordt het duidelijk.',
        'maybe-delay':
            'Je koptelefoon heeft misschien ongeveer {{size}} vertraging, of je tikken lopen uit de pas met de click.',
        tooShort: 'Te weinig noten om je timing te beoordelen: speel meer maten.',
        stopping: 'Je stopte toen de click stopte: tik door in de stille maten.',
        wavering:
            'Zonder click hield je het tempo niet vast ({{tempo}}): blijf in de stilte de onderverdeling tellen.',
    },
    innerClock: {
        title: 'Je tempo in de stille maten',
        set: 'De click stond op {{tempo}}',
        untapped: 'Tik door in de stille maten om te zien welk tempo je zelf aanhoudt.',
        cameBack: 'Na stilte {{number}}',
        aloneSpread: 'Spreiding zonder click',
        pacedSpread: 'Spreiding met click',
        tooSparse: 'Deze stille maten hebben te weinig noten om een tempo te tonen: kies er meer.',
        keepTapping: 'Tik door in de stilte',
    },
    habit: {
        rushing: 'Jagen',
        dragging: 'Slepen',
        uneven: 'Wisselende tikken',
        speeding: 'Versnellen',
        slowing: 'Vertragen',
        doubled: 'Dubbele tikken',
        skipping: 'Overgeslagen noten',
        'extra-taps': 'Extra tikken',
        'note-early': '{{note}} te vroeg',
        'note-late': '{{note}} te laat',
        'note-missed': '{{note}} overgeslagen',
        stopping: 'Stoppen in stille maten',
        wavering: 'Wisselend tempo',
    },
    praise: {
        tight: 'Goed gedaan: je tikken zijn strak, met maar {{size}} spreiding.',
        steady: 'Goed gedaan: je tikken zijn stabiel, met {{size}} spreiding.',
        centred: 'Goed gedaan: gemiddeld zit je precies op de tel.',
    },
    note: {
        beat: 'Tel {{number}}',
        eighth: 'De {{number}}e achtste',
        e: 'De eerste ‘e’ van tel {{number}}',
        and: 'De ‘en’ van tel {{number}}',
        a: 'De laatste ‘e’ van tel {{number}}',
        trip: 'De ‘o’ van ‘{{number}}-o-le’',
        let: 'De ‘le’ van ‘{{number}}-o-le’',
        everyE: 'De eerste ‘e’ van elke tel',
        everyAnd: 'De ‘en’ van elke tel',
        everyA: 'De laatste ‘e’ van elke tel',
        everyTrip: 'De ‘o’ van elke triool',
        everyLet: 'Elke swingnoot',
        between: 'Elke noot tussen de tellen',
        inBar: '{{note}} in maat {{bar}}',
        everyLastTriplet: 'De ‘le’ van elke triool',
    },
};
