export const playing = {
    play: {
        pause: 'Tauko',
        ready: 'Valmistaudu',
        countIn: 'Alkulasku',
        pad: 'Napauta tästä',
        keys: 'tai paina välilyöntiä tai kirjainta',
        combo: 'Kombo',
        bar: 'Tahti {{bar}}/{{bars}}',
        timeline: 'Iskujen ja napautusten aikajana',
        suggestion: 'Bluetooth viivästää klikkiä.',
        delay: 'Napautat {{delay}} jäljessä. Tuleeko ääni viiveellä?',
        silenceNext: 'Kohta hiljaista',
        silentBars: 'Hiljaiset tahdit',
        keepGoing: 'Pidä syke yllä',
        cameBack: 'Klikin palatessa',
        lastStep: 'Edellinen vaihe: {{grade}}',
        paused: 'Tauolla',
        continue: 'Jatka',
        nextStep: 'Seuraava: {{setup}}',
    },
    learn: {
        title: 'Opettele',
        joinIn: 'Kuuntele ja tule mukaan',
        drift: 'Poikkeama',
        spread: 'Hajonta',
        timeUp: 'Kymmenen minuuttia tuli täyteen.',
        unscored: 'Opettele · ei pisteitä',
        streak: 'Vain pisteytetty kierros jatkaa putkeasi.',
        settling: 'Uusi tempo',
    },
    stopped: {
        title: 'Pysäytetty',
        unsaved: 'Tätä yritystä ei tallennettu.',
        paused: 'Keskeytit kierroksen.',
        background: 'Sovellus siirtyi taustalle.',
        routeChanged: 'Äänilähtö vaihtui.',
        interrupted: 'Puhelu, hälytys tai toinen sovellus otti äänen käyttöönsä.',
        stalled: 'Ääni jumittui, joten napautustesi ajoitusta ei voitu mitata.',
        jumped: 'Ääni hyppäsi, joten napautustesi ajoitusta ei voitu mitata.',
        noAudio:
            'Ääni ei käynnistynyt. Lopeta mahdollinen puhelu, tarkista äänilähtö ja paina Uudelleen.',
        blurredTimer:
            'Tämä selain sumentaa kellonsa yksityisyyden vuoksi, joten napautusten ajoitusta ei voi mitata. Poista sormenjälkisuojaus käytöstä tällä sivustolla tai käytä toista selainta.',
        needsCalibration: '{{output}}: ei vielä kalibroitu. Kalibroi, niin saat oikeat tulokset.',
        insecure: 'Mikrofoni toimii vain suojatulla sivulla. Avaa sovellus https://-osoitteesta.',
        microphoneDenied:
            'Mikrofonia ei ole sallittu. Anna tälle sovellukselle tai sivustolle lupa asetuksissa.',
        microphoneMissing: 'Mikrofonia ei löytynyt. Liitä mikrofoni.',
        microphoneLost: 'Mikrofonin yhteys katkesi. Liitä se uudelleen.',
        silence:
            'Mikrofonista tulee vain hiljaisuutta. Poista mykistys, sulje sitä käyttävät sovellukset tai irrota Bluetooth-kuulokkeet.',
        streamGap:
            'Mikrofonin ääni katkesi, joten lyöntejäsi ei voitu mitata. Sulje muut sovellukset ja yritä uudelleen.',
        tooNoisy:
            'Huoneessa on liikaa melua. Etsi hiljaisempi paikka ja ole hiljaa äänen tarkistuksen ajan.',
        clickTooLoud: 'Klikki peittää lyöntisi. Pienennä äänenvoimakkuutta tai käytä kuulokkeita.',
        clickLost:
            'Mikrofoni kadotti klikin. Pidä ääni kuuluvalla ja laite paikallaan ja peittämättä.',
        processed:
            'Tämä laite suodattaa mikrofonin ääntä. Poista melunvaimennus tai puheen eristys käytöstä asetuksissa tai käytä toista mikrofonia.',
        midiDenied:
            'MIDIä ei ole sallittu. Liitä laitteesi ja anna tälle sivustolle lupa selaimen asetuksissa.',
        midiMissing: 'MIDI-laitetta ei löytynyt. Liitä laite.',
        midiLost: 'MIDI-laite irrotettiin. Liitä se uudelleen.',
    },
};
