export const backup = {
    backup: {
        title: 'Back-up',
        hint: 'Je gegevens staan alleen op dit apparaat. Een back-upbestand bewaart je rondes, routines, ritmes, kalibraties en instellingen, maar niet Pro.',
        export: 'Back-up exporteren',
        import: 'Back-up importeren',
        working: 'Bezig met de back-up',
        exported_one: 'Het back-upbestand bevat {{count}} ronde. Bewaar het op een veilige plek.',
        exported_other:
            'Het back-upbestand bevat {{count}} rondes. Bewaar het op een veilige plek.',
        leftOut: 'Sommige opgeslagen gegevens waren onleesbaar en zitten er niet in.',
        question: 'Toevoegen aan je gegevens?',
        runs: 'Rondes',
        deletedRuns: 'Verwijderde rondes, voor je reeks en totalen',
        routines: 'Routines',
        editedRoutines: 'Nieuwere versies van je routines',
        calibrations: 'Kalibraties',
        settings: 'Instellingen',
        keepsYours: 'Je eigen rondes, kalibraties en instellingen blijven zoals ze zijn.',
        keepsBoth:
            'Is een routine zowel hier als in de back-up bewerkt, dan blijven beide versies bewaard.',
        confirm: 'Toevoegen',
        imported: 'De back-up is toegevoegd.',
        nothingNew: 'Deze back-up bevat niets nieuws. Er is niets gewijzigd.',
        offered:
            'Heb je het bestand opgeslagen of verstuurd, bewaar het dan op een veilige plek. Rondes erin: {{runs}}.',
        share: 'Bestand opslaan of versturen',
        damagedItems: 'Overgeslagen beschadigde items: {{items}}.',
        offer: 'Deze browser kan je gegevens wissen, bijvoorbeeld na een week zonder bezoek. Bewaar een back-up of installeer de app via het browsermenu. Importeer op een iPhone of iPad de back-up na het installeren.',
        rhythms: 'Ritmes',
    },
    backupFault: {
        notBackup: 'Dit bestand is geen back-up van Rhythm Trainer. Er is niets gewijzigd.',
        cut: 'Deze back-up is onvolledig of kapot. Kopieer of exporteer hem opnieuw. Er is niets gewijzigd.',
        damaged: 'Sommige gegevens in deze back-up zijn beschadigd. Er is niets gewijzigd.',
        newer: 'Deze back-up komt uit een nieuwere versie van de app. Werk eerst de app bij. Er is niets gewijzigd.',
        tooLarge:
            'Dit bestand is groter dan 50 MB, te groot voor een back-up. Er is niets gewijzigd.',
        fileUnread: 'Het bestand kon niet worden geopend. Er is niets gewijzigd.',
        storeUnread:
            'Je opgeslagen gegevens konden niet worden geladen, dus er is niets toegevoegd. Probeer het opnieuw.',
        storeFull:
            'De back-up is niet helemaal toegevoegd. De opslag is misschien vol. Maak ruimte en importeer hem opnieuw voor de rest.',
        notExported: 'Het back-upbestand kon niet worden gemaakt. Probeer het opnieuw.',
    },
    storage: {
        unsavedRuns_one: '{{count}} ronde is niet opgeslagen. De opslag is misschien vol.',
        unsavedRuns_other: '{{count}} rondes zijn niet opgeslagen. De opslag is misschien vol.',
        saveFailed: 'Je wijziging is niet opgeslagen. De opslag is misschien vol.',
        saveAgain: 'Opnieuw opslaan',
        full: 'Er is misschien geen ruimte meer om op te slaan.',
        removeOldest: 'Oudste rondes wissen',
        removeQuestion_one: '{{count}} oude ronde wissen?',
        removeQuestion_other: 'Je {{count}} oudste rondes wissen?',
        removeBody:
            'Dit wist je geschiedenis t/m {{date}}. Je records, reeks en totalen blijven. Exporteer eerst een back-up als je ook de rondes wilt bewaren.',
        remove: 'Wissen',
        nothingToRemove: 'Er zijn geen rondes om te wissen. Rondes met een record blijven bewaard.',
        removeFailed: 'De rondes konden niet worden gewist. Probeer het opnieuw.',
        readFailed: 'Je opgeslagen gegevens konden niet worden geladen. Ze zijn niet gewijzigd.',
        unreadable:
            'Sommige opgeslagen gegevens zijn beschadigd of komen uit een nieuwere versie. Ze worden apart bewaard en de rest is geladen.',
        newer: 'Een nieuwere versie van de app heeft een deel van je gegevens opgeslagen. Herlaad de app of werk hem bij om ze te gebruiken. Tot die tijd worden wijzigingen eraan niet opgeslagen.',
        reload: 'Herladen',
        languageFailed: 'Je taal kon niet worden geladen. Herlaad de app als je online bent.',
    },
};
