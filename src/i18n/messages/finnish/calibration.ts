export const calibration = {
    route: {
        title: 'Äänilähtö',
        speaker: 'Kaiutin',
        wired: 'Langalliset kuulokkeet',
        bluetooth: 'Bluetooth',
        other: 'Muu lähtö',
        calibrated: 'Kalibroitu: {{offset}}',
        uncalibrated: 'Ei kalibroitu',
        reported: 'Ei kalibroitu. Järjestelmän ilmoittama viive on {{offset}}.',
        today: 'tänään',
        daysAgo_one: '{{count}} päivä sitten',
        daysAgo_other: '{{count}} päivää sitten',
        pick: 'Valitse, millä kuuntelet. Jokaisella lähdöllä on oma kalibrointinsa.',
        borrowed: 'Ei kalibroitu. Käyttää kosketuksen arvoa {{offset}}.',
    },
    calibration: {
        title: 'Kalibrointi',
        instruction: 'Sulje silmäsi ja napauta 16 klikin mukana niin kuin kuulet ne.',
        listening: 'Napauta kuulemasi mukaan',
        progress: 'Edistyminen',
        measured: 'Napautuksesi suhteessa klikkiin',
        steadiness: 'Puolet napautuksistasi poikkesi tästä enintään {{wobble}}.',
        willSave: 'Tällä lähdöllä soitetuista kierroksista vähennetään {{offset}}.',
        negative:
            'Napautit ennen klikkiä, kuten useimmat. Se ei ole viivettä vaan tapa, jonka voi korjata harjoittelemalla, joten arvoksi tallennetaan 0 ms.',
        overRange:
            'Viivettä on enemmän kuin sovellus voi vähentää, joten arvoksi tallennetaan {{offset}}. Kaiuttimella tai johdolla saat tarkemmat tulokset.',
        tooFew: 'Liian vähän napautuksia. Tule mukaan viimeistään neljännellä klikillä ja jatka loppuun asti.',
        tooUneven:
            'Napautukset olivat liian epätasaisia mitattaviksi. Napauta kerran jokaisella klikillä mahdollisimman tasaisesti.',
        twoWays:
            'Napautuksesi voivat olla {{early}} edellä tai {{late}} jäljessä, mikä kuulostaa tässä tempossa samalta. Aloita ensimmäisestä klikistä ja lopeta kuudenteentoista.',
        unsure: 'Tarkkuus on vain noin ±{{size}}, koska napautuksesi vaihtelivat. Yritä uudelleen, niin saat tarkemman arvon.',
        whichOutput: 'Millä kuuntelet?',
        isItBluetooth:
            'Viive on kaiuttimelle pitkä. Onko käytössä Bluetooth? Jos on, valitse se ennen tallennusta.',
        stillOther:
            'Viive on kaiuttimelle pitkä. Vaihda ääni laitteen omaan kaiuttimeen ja paina Uudelleen.',
        partLead: 'Oma tapasi',
        partDelay: 'Vähennetty viive',
        leadUnknown: 'Ei vielä mitattu',
        speakerTitle: 'Nyt kerran kaiuttimella',
        speakerWhy:
            'Useimmat napauttavat hieman ennen klikkiä. Kaiutin näyttää, kuinka paljon. Näin soittosi saa saman tuloksen joka lähdöllä.',
        speakerHow: 'Vaihda ääni laitteen omaan kaiuttimeen ja napauta vielä 16 klikin mukana.',
        skip: 'Ohita',
        switchBack: 'Vaihda ääni takaisin lähtöön {{output}}.',
        done: 'Valmis',
        profiles: 'Tallennetut lähdöt',
        remove: 'Poista {{name}}',
        removeTitle: 'Poistetaanko kalibrointi?',
        removeBody: 'Tämän lähdön ({{name}}) viivettä ei enää vähennetä kierroksista.',
        partTapped: 'Napautuksesi',
        tapAlong: 'Napauta mukana',
        notNeeded: 'Mikrofoni kuulee klikin, joten kalibrointia ei tarvita.',
        mayBeDrag: 'Tämä voi olla kaiuttimen viive, tai napautat myöhässä. Mittaus kertoo, kumpi.',
        leadOnly: 'Kaiuttimen viive säilyy. Nämä napautukset näyttävät vain oman tapasi.',
        isSameOutput: 'Onko tämä sama lähtö?',
        replacesMeasured: 'Korvataanko mitattu viive?',
        replaceBody: '{{output}}: arvon {{before}} tilalle tulisi {{after}}.',
        measuredIsTruer:
            'Tallennettu viive mitattiin mikrofonilla, mikä on napauttamista tarkempaa.',
        replace: 'Korvaa',
        earlierRuns: 'Kierroksia, jotka pisteytettiin ennen kuin tapasi tiedettiin: {{runs}}',
        rescoreRuns: 'Pisteytä uudelleen',
        rescoredRuns: 'Pisteytetty uudelleen: {{runs}}',
    },
    measure: {
        action: 'Mittaa',
        how: 'Mikrofoni selvittää viiveen. Koputa milloin vain klikkien välissä alustaa kynnellä tai lyö näppäintä tai MIDI-padia.',
        howByClicks:
            'Mikrofoni selvittää viiveen pelkistä klikeistä. Tätä tarvitaan vain kuulokkeilla.',
        earpiece: 'Pidä kuuloketta mikrofonia vasten, kunnes klikit loppuvat.',
        keepQuiet: 'Hiljaa: kuunnellaan klikkiä',
        knock: 'Koputa klikkien välissä',
        knocksHeard: 'Kuultuja koputuksia: {{knocks}}',
        delay: 'Mitattu viive',
        noClick: 'Mikrofoni ei kuullut klikkiä. Lisää äänenvoimakkuutta.',
        tooFewKnocks:
            'Liian vähän koputuksia. Koputa noin kerran sekunnissa, kunnes klikit loppuvat.',
        knocksUnheard: 'Mikrofoni kuuli liian harvan koputuksen. Koputa kovempaa, kynnellä.',
        disagree:
            'Kuullut viiveet eivät täsmää. Yritä uudelleen hiljaisessa paikassa lähellä mikrofonia.',
        callMode:
            'Mikrofoni siirsi kuulokkeet puhelutilaan, jossa viive on eri kuin musiikilla. Napauta sen sijaan mukana.',
        private: 'Ääntä ei koskaan tallenneta eikä lähetetä.',
    },
};
