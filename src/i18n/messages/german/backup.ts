export const backup = {
    backup: {
        title: 'Backup',
        hint: 'Deine Daten liegen nur auf diesem Gerät. Eine Backup-Datei sichert Durchläufe, Routinen, Rhythmen, Kalibrierungen und Einstellungen, aber nicht Pro.',
        export: 'Backup exportieren',
        import: 'Backup importieren',
        working: 'Backup wird verarbeitet',
        exported_one: 'Die Backup-Datei enthält {{count}} Durchlauf. Bewahre sie gut auf.',
        exported_other: 'Die Backup-Datei enthält {{count}} Durchläufe. Bewahre sie gut auf.',
        leftOut: 'Einige gespeicherte Daten waren nicht lesbar und fehlen darin.',
        question: 'Zu deinen Daten hinzufügen?',
        runs: 'Durchläufe',
        deletedRuns: 'Gelöschte Durchläufe, für Serie und Gesamtwerte',
        routines: 'Routinen',
        editedRoutines: 'Neuere Versionen deiner Routinen',
        calibrations: 'Kalibrierungen',
        settings: 'Einstellungen',
        keepsYours:
            'Deine eigenen Durchläufe, Kalibrierungen und Einstellungen bleiben, wie sie sind.',
        keepsBoth:
            'Wurde eine Routine hier und im Backup geändert, bleiben beide Versionen erhalten.',
        confirm: 'Hinzufügen',
        imported: 'Das Backup wurde hinzugefügt.',
        nothingNew: 'Dieses Backup enthält nichts Neues. Nichts wurde geändert.',
        offered:
            'Falls du die Datei gespeichert oder gesendet hast, bewahre sie gut auf. Enthaltene Durchläufe: {{runs}}.',
        share: 'Datei speichern oder senden',
        damagedItems: 'Ausgelassene beschädigte Einträge: {{items}}.',
        offer: 'Dieser Browser kann deine Daten löschen, etwa nach einer Woche ohne Besuch. Sichere ein Backup oder installiere die App über das Browsermenü. Auf iPhone und iPad importierst du das Backup nach der Installation.',
        rhythms: 'Rhythmen',
    },
    backupFault: {
        notBackup: 'Diese Datei ist kein Backup von Rhythm Trainer. Nichts wurde geändert.',
        cut: 'Dieses Backup ist unvollständig oder defekt. Kopiere oder exportiere es erneut. Nichts wurde geändert.',
        damaged: 'Einige Daten in diesem Backup sind beschädigt. Nichts wurde geändert.',
        newer: 'Dieses Backup stammt aus einer neueren Version der App. Aktualisiere zuerst die App. Nichts wurde geändert.',
        tooLarge: 'Diese Datei ist mit über 50 MB zu groß für ein Backup. Nichts wurde geändert.',
        fileUnread: 'Die Datei ließ sich nicht öffnen. Nichts wurde geändert.',
        storeUnread:
            'Deine gespeicherten Daten ließen sich nicht laden, daher wurde nichts hinzugefügt. Versuch es noch einmal.',
        storeFull:
            'Das Backup wurde nur zum Teil hinzugefügt. Der Speicher ist vielleicht voll. Schaffe Platz und importiere es für den Rest erneut.',
        notExported: 'Die Backup-Datei ließ sich nicht erstellen. Versuch es noch einmal.',
    },
    storage: {
        unsavedRuns_one:
            '{{count}} Durchlauf ist nicht gespeichert. Der Speicher ist vielleicht voll.',
        unsavedRuns_other:
            '{{count}} Durchläufe sind nicht gespeichert. Der Speicher ist vielleicht voll.',
        saveFailed: 'Deine Änderung ist nicht gespeichert. Der Speicher ist vielleicht voll.',
        saveAgain: 'Erneut speichern',
        full: 'Zum Speichern ist vielleicht kein Platz mehr.',
        removeOldest: 'Alte Durchläufe entfernen',
        removeQuestion_one: '{{count}} alten Durchlauf entfernen?',
        removeQuestion_other: 'Deine {{count}} ältesten Durchläufe entfernen?',
        removeBody:
            'Das leert deinen Verlauf bis {{date}}. Rekorde, Serie und Gesamtwerte bleiben. Willst du auch die Durchläufe behalten, exportiere vorher ein Backup.',
        remove: 'Entfernen',
        nothingToRemove:
            'Es gibt keine Durchläufe zum Entfernen. Durchläufe mit einem Rekord bleiben erhalten.',
        removeFailed: 'Die Durchläufe ließen sich nicht entfernen. Versuch es noch einmal.',
        readFailed:
            'Deine gespeicherten Daten ließen sich nicht laden. Sie wurden nicht verändert.',
        unreadable:
            'Einige gespeicherte Daten sind beschädigt oder stammen aus einer neueren Version. Sie werden getrennt aufbewahrt, der Rest wurde geladen.',
        newer: 'Eine neuere Version der App hat einige deiner Daten gespeichert. Lade die App neu oder aktualisiere sie, um sie zu nutzen. Bis dahin werden Änderungen daran nicht gespeichert.',
        reload: 'Neu laden',
        languageFailed:
            'Deine Sprache konnte nicht geladen werden. Lade die App neu, wenn du online bist.',
    },
};
