export const advice = {
    advice: {
        'too-few':
            'Napautuksia oli liian vähän ajoituksen arviointiin: napauta kerran jokaisella nuotilla.',
        'too-many':
            'Napautuksia oli paljon enemmän kuin nuotteja, joten ajoitusta ei voi arvioida: napauta vain kerran jokaisella nuotilla.',
        'off-beat':
            'Napautuksesi eivät seuranneet rytmiä: kuuntele se kohdassa Opettele tai hidasta tempoa.',
        delay: 'Napautuksesi ovat noin {{size}} jäljessä, mikä viittaa ennemmin kuulokkeiden viiveeseen kuin soittoosi.',
        'over-calibrated':
            'Napautuksesi ovat noin {{size}} edellä, joten kalibrointi ei enää päde: tarkista äänilähtö tai kalibroi uudelleen.',
        rushing: 'Kiilaat {{size}}: rentoudu ja anna klikin tulla luoksesi.',
        dragging: 'Laahaat {{size}}: liiku sykkeen mukana sen sijaan, että reagoisit klikkiin.',
        'note-early': '{{note}} tulee {{size}} muita aiemmin: malta odottaa sitä loppuun asti.',
        'note-late': '{{note}} tulee {{size}} muita myöhemmin: valmistaudu siihen aiemmin.',
        straight:
            'Swing-nuotit tulevat {{size}} etuajassa, joten rytmi on suora eikä kolmimuunteinen: laske trioleja ja napauta viimeisellä nuotilla.',
        'note-missed': '{{note}} jää pois ({{part}}/{{whole}}): laske se ääneen, kun napautat.',
        skipping:
            'Nuotteja ilman napautusta: {{part}}/{{whole}}. Hidasta, kunnes ehdit soittaa kaikki.',
        doubled:
            'Tuplanapautuksia: {{part}}/{{whole}}. Napauta yhdellä sormella ja nosta se kunnolla irti.',
        'extra-taps':
            'Ylimääräisiä napautuksia nuottien välissä: {{part}}. Laske välit mielessäsi, mutta napauta vain rytmi.',
        speeding:
            'Soitit tempossa {{tempo}} ja napautit lopussa {{size}} aiemmin kuin alussa: kuuntele viimeiseen tahtiin asti.',
        slowing:
            'Soitit tempossa {{tempo}} ja napautit lopussa {{size}} myöhemmin kuin alussa: pidä energia yllä viimeiseen tahtiin asti.',
        speedingAlone:
            'Ilman klikkiä kiihdytit tempoon {{tempo}}: laske alijakoja hiljaisuuden yli.',
        slowingAlone:
            'Ilman klikkiä hidastit tempoon {{tempo}}: liiku sykkeen mukana myös hiljaisuudessa.',
        uneven: 'Napautuksesi heittelevät {{size}} kumpaankin suuntaan: laske alijaot ja pidä liike pienenä.',
        clean: 'Puhdasta ja tasaista.',
        'no-habit': 'Tällä kierroksella ei erotu mitään tapaa.',
        either: 'Poikkeama voi olla yhtä hyvin {{first}} tai {{second}}. Aloita ensimmäisestä nuotista ja lopeta viimeiseen, niin asia selviää.',
        'maybe-delay':
            'Kuulokkeissa voi olla noin {{size}} viivettä, tai napautuksesi ovat eri vaiheessa kuin klikki.',
        tooShort: 'Nuotteja oli liian vähän ajoituksen arviointiin: soita useampia tahteja.',
        stopping: 'Lopetit, kun klikki vaikeni: napauta myös hiljaisissa tahdeissa.',
        wavering: 'Ilman klikkiä tempo ei pysynyt ({{tempo}}): laske alijakoja hiljaisuuden yli.',
    },
    innerClock: {
        title: 'Temposi hiljaisissa tahdeissa',
        set: 'Klikin tempo oli {{tempo}}',
        untapped: 'Napauta myös hiljaisissa tahdeissa, niin näet, minkä tempon pidät yksin.',
        cameBack: 'Paluu, katko {{number}}',
        aloneSpread: 'Hajonta ilman klikkiä',
        pacedSpread: 'Hajonta klikin kanssa',
        tooSparse:
            'Näissä hiljaisissa tahdeissa on liian vähän nuotteja tempon näyttämiseen: valitse niitä lisää.',
        keepTapping: 'Napauta myös hiljaisuudessa',
    },
    habit: {
        rushing: 'Kiilaaminen',
        dragging: 'Laahaaminen',
        uneven: 'Epätasaiset napautukset',
        speeding: 'Kiihdyttäminen',
        slowing: 'Hidastaminen',
        doubled: 'Tuplanapautukset',
        skipping: 'Väliin jääneet nuotit',
        'extra-taps': 'Ylimääräiset napautukset',
        'note-early': '{{note}} edellä',
        'note-late': '{{note}} jäljessä',
        'note-missed': '{{note}} puuttuu',
        stopping: 'Pysähtyminen hiljaisissa tahdeissa',
        wavering: 'Horjuva tempo',
    },
    praise: {
        tight: 'Hienoa: ajoituksesi on tiukka, ja hajonta on vain {{size}}.',
        steady: 'Hienoa: napautuksesi ovat tasaisia, ja hajonta on {{size}}.',
        centred: 'Hienoa: osut keskimäärin suoraan iskulle.',
    },
    note: {
        beat: 'Isku {{number}}',
        eighth: '{{number}}. kahdeksasosa',
        e: 'Iskun {{number}} toinen kuudestoistaosa',
        and: 'Iskun {{number}} ”ja”',
        a: 'Iskun {{number}} viimeinen kuudestoistaosa',
        trip: 'Iskun {{number}} toinen triolinuotti',
        let: 'Iskun {{number}} viimeinen triolinuotti',
        everyE: 'Joka iskun toinen kuudestoistaosa',
        everyAnd: 'Joka iskun ”ja”',
        everyA: 'Joka iskun viimeinen kuudestoistaosa',
        everyTrip: 'Joka iskun toinen triolinuotti',
        everyLet: 'Jokainen swing-nuotti',
        between: 'Jokainen iskujen välinen nuotti',
        inBar: '{{note}} tahdissa {{bar}}',
        everyLastTriplet: 'Joka iskun viimeinen triolinuotti',
    },
};
