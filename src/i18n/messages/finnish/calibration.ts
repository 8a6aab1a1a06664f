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
        partMeasured: 'Mitattu',
        partHabit: 'Oma tapasi',
        partDelay: 'Vähennetty viive',
        habitUnknown: 'Ei vielä mitattu',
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
    },
};
