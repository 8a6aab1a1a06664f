export const backup = {
    backup: {
        title: 'Sauvegarde',
        hint: 'Tes données ne sont que sur cet appareil. Une sauvegarde conserve tes parties, routines, rythmes, calibrages et réglages, mais pas Pro.',
        export: 'Exporter un fichier',
        import: 'Importer un fichier',
        working: 'Traitement de la sauvegarde',
        exported_one: 'La sauvegarde contient {{count}} partie. Garde-la en lieu sûr.',
        exported_many: 'La sauvegarde contient {{count}} de parties. Garde-la en lieu sûr.',
        exported_other: 'La sauvegarde contient {{count}} parties. Garde-la en lieu sûr.',
        leftOut: 'Certaines données n’ont pas pu être lues et n’y figurent pas.',
        question: 'Ajouter ceci à tes données ?',
        runs: 'Parties',
        deletedRuns: 'Parties supprimées, pour ta série et tes totaux',
        routines: 'Routines',
        editedRoutines: 'Versions plus récentes de tes routines',
        calibrations: 'Calibrages',
        settings: 'Réglages',
        keepsYours: 'Tes propres parties, calibrages et réglages ne changent pas.',
        keepsBoth:
            'Une routine modifiée à la fois ici et dans la sauvegarde est gardée dans ses deux versions.',
        confirm: 'Ajouter',
        imported: 'La sauvegarde a été ajoutée.',
        nothingNew: 'Cette sauvegarde n’a rien à ajouter. Rien n’a changé.',
        offered:
            'Si tu as enregistré ou envoyé le fichier, garde-le en lieu sûr. Parties incluses : {{runs}}.',
        share: 'Enregistrer ou envoyer le fichier',
        damagedItems: 'Éléments endommagés ignorés : {{items}}.',
        offer: 'Ce navigateur peut effacer tes données, par exemple après une semaine sans visite. Garde une sauvegarde, ou installe l’app depuis le menu du navigateur. Sur iPhone ou iPad, importe la sauvegarde après l’installation.',
        rhythms: 'Rythmes',
    },
    backupFault: {
        notBackup: 'Ce fichier n’est pas une sauvegarde de Rhythm Trainer. Rien n’a changé.',
        cut: 'Cette sauvegarde est incomplète ou abîmée. Copie-la ou exporte-la de nouveau. Rien n’a changé.',
        damaged: 'Certaines données de cette sauvegarde sont endommagées. Rien n’a changé.',
        newer: 'Cette sauvegarde vient d’une version plus récente de l’appli. Mets d’abord l’appli à jour. Rien n’a changé.',
        tooLarge: 'Ce fichier dépasse 50 Mo, c’est trop pour une sauvegarde. Rien n’a changé.',
        fileUnread: 'Le fichier n’a pas pu être ouvert. Rien n’a changé.',
        storeUnread:
            'Tes données enregistrées n’ont pas pu être chargées, rien n’a donc été ajouté. Réessaie.',
        storeFull:
            'La sauvegarde n’a pas été ajoutée en entier : le stockage est peut-être plein. Fais de la place, puis réimporte-la pour avoir le reste.',
        notExported: 'La sauvegarde n’a pas pu être créée. Réessaie.',
    },
    storage: {
        unsavedRuns_one: '{{count}} partie n’est pas enregistrée. Le stockage est peut-être plein.',
        unsavedRuns_many:
            '{{count}} de parties ne sont pas enregistrées. Le stockage est peut-être plein.',
        unsavedRuns_other:
            '{{count}} parties ne sont pas enregistrées. Le stockage est peut-être plein.',
        saveFailed: 'Ta modification n’est pas enregistrée. Le stockage est peut-être plein.',
        saveAgain: 'Réenregistrer',
        full: 'Il n’y a peut-être plus de place pour enregistrer.',
        removeOldest: 'Retirer les vieilles parties',
        removeQuestion_one: 'Retirer {{count}} ancienne partie ?',
        removeQuestion_many: 'Retirer tes {{count}} de parties les plus anciennes ?',
        removeQuestion_other: 'Retirer tes {{count}} parties les plus anciennes ?',
        removeBody:
            'Ton historique sera effacé jusqu’au {{date}}. Tes records, ta série et tes totaux restent. Pour garder aussi les parties, exporte d’abord une sauvegarde.',
        remove: 'Retirer',
        nothingToRemove:
            'Aucune partie à retirer. Celles qui détiennent un record sont conservées.',
        removeFailed: 'Les parties n’ont pas pu être retirées. Réessaie.',
        readFailed:
            'Tes données enregistrées n’ont pas pu être chargées. Elles n’ont pas été modifiées.',
        unreadable:
            'Certaines données enregistrées sont endommagées ou viennent d’une version plus récente. Elles sont conservées à part, et le reste est chargé.',
        newer: 'Une version plus récente de l’app a enregistré certaines de tes données. Recharge l’app ou mets-la à jour pour les utiliser. D’ici là, leurs modifications ne sont pas enregistrées.',
        reload: 'Recharger',
        languageFailed: 'Ta langue n’a pas pu être chargée. Recharge l’app une fois en ligne.',
    },
};
