export const playing = {
    play: {
        pause: 'Pauze',
        ready: 'Maak je klaar',
        countIn: 'Aftellen',
        pad: 'Tik hier',
        keys: 'of druk op de spatiebalk of een letter',
        combo: 'Combo',
        bar: 'Maat {{bar}} van {{bars}}',
        timeline: 'Tijdlijn van tellen en tikken',
        suggestion: 'Bluetooth vertraagt de click.',
        delay: 'Je tikt {{delay}} te laat. Is het geluid vertraagd?',
        silenceNext: 'Straks stil',
        silentBars: 'Stille maten',
        keepGoing: 'Houd de puls vast',
        cameBack: 'Na de stilte',
        lastStep: 'Vorige stap: {{grade}}',
        paused: 'Gepauzeerd',
        continue: 'Doorgaan',
        nextStep: 'Volgende: {{setup}}',
    },
    learn: {
        title: 'Leren',
        joinIn: 'Luister en doe dan mee',
        drift: 'Afwijking',
        spread: 'Spreiding',
        timeUp: 'Dat waren tien minuten.',
        unscored: 'Leren · zonder score',
        streak: 'Alleen een ronde met score houdt je reeks.',
        settling: 'Nieuw tempo',
    },
    stopped: {
        title: 'Gestopt',
        unsaved: 'Deze poging is niet opgeslagen.',
        paused: 'Je hebt gepauzeerd.',
        background: 'De app ging naar de achtergrond.',
        routeChanged: 'De audio-uitgang is gewijzigd.',
        interrupted: 'Een oproep, wekker of andere app nam het geluid over.',
        stalled: 'Het geluid liep vast, dus je tikken konden niet worden gemeten.',
        jumped: 'Het geluid sloeg over, dus je tikken konden niet worden gemeten.',
        noAudio:
            'Het geluid is niet gestart. Beëindig een eventueel gesprek, controleer je uitgang en tik op Opnieuw.',
        blurredTimer:
            'Deze browser maakt zijn klok onnauwkeurig voor je privacy, dus tikken zijn niet te meten. Zet de bescherming tegen fingerprinting uit voor deze site of gebruik een andere browser.',
        needsCalibration: '{{output}} is nog niet gekalibreerd. Kalibreer voor juiste scores.',
        insecure:
            'De microfoon werkt alleen op een beveiligde pagina. Open de app via een https://-adres.',
        microphoneDenied:
            'De microfoon is niet toegestaan. Geef deze app of site toestemming in je instellingen.',
        microphoneMissing: 'Geen microfoon gevonden. Sluit er een aan.',
        microphoneLost: 'De microfoon is losgekoppeld. Sluit hem weer aan.',
        silence:
            'De microfoon geeft alleen stilte. Hef het dempen op, sluit apps die hem gebruiken of ontkoppel een Bluetooth-headset.',
        streamGap:
            'Het microfoongeluid viel weg, dus je slagen konden niet worden gemeten. Sluit andere apps en probeer het opnieuw.',
        tooNoisy:
            'De ruimte is te rumoerig. Zoek een stillere plek en wees stil tijdens de soundcheck.',
        clickTooLoud:
            'De click overstemt je slagen. Zet het volume lager of gebruik een koptelefoon.',
        clickLost:
            'De microfoon is de click kwijt. Houd het volume hoog en het apparaat stil en onbedekt.',
        processed:
            'Dit apparaat filtert het microfoongeluid. Zet ruisonderdrukking of stemisolatie uit in de instellingen, of gebruik een andere microfoon.',
        midiDenied:
            'MIDI is niet toegestaan. Sluit je apparaat aan en geef deze site toestemming in de browserinstellingen.',
        midiMissing: 'Geen MIDI-apparaat gevonden. Sluit er een aan.',
        midiLost: 'Het MIDI-apparaat is losgekoppeld. Sluit het weer aan.',
    },
};
