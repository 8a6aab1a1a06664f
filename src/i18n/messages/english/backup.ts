export const backup = {
    backup: {
        title: 'Backup',
        hint: 'Your data is only on this device. A backup file keeps your runs, routines, calibrations and settings, but not Pro.',
        export: 'Export a backup',
        import: 'Import a backup',
        working: 'Working on the backup',
        exported_one: 'The backup file holds {{count}} run. Keep it somewhere safe.',
        exported_other: 'The backup file holds {{count}} runs. Keep it somewhere safe.',
        leftOut: 'Some saved data could not be read, and is not in it.',
        question: 'Add this to your data?',
        // Each of the next six names a line of a list, and stands beside a number.
        runs: 'Runs',
        deletedRuns: 'Deleted runs, for your streak and totals',
        routines: 'Routines',
        editedRoutines: 'Newer versions of your routines',
        calibrations: 'Calibrations',
        settings: 'Settings',
        keepsYours: 'Your own runs, calibrations and settings stay as they are.',
        keepsBoth:
            'A routine that was edited both here and in the backup is kept in both versions.',
        // The button that answers "Add this to your data?".
        confirm: 'Add',
        imported: 'The backup has been added.',
        nothingNew: 'This backup has nothing to add. Nothing was changed.',
        offered: 'If you saved or sent the file, keep it somewhere safe. Runs in it: {{runs}}.',
        share: 'Save or send the file',
        damagedItems: 'Damaged items left out: {{items}}.',
        offer: 'This browser may erase your data, for example after a week without a visit. Keep a backup, or install the app from the browser’s menu. On an iPhone or iPad, import the backup after installing.',
    },
    backupFault: {
        notBackup: 'This file is not a Rhythm Trainer backup. Nothing was changed.',
        cut: 'This backup is cut short or broken. Copy or export it again. Nothing was changed.',
        damaged: 'Some of the data in this backup is damaged. Nothing was changed.',
        newer: 'This backup comes from a newer version of the app. Update the app first. Nothing was changed.',
        tooLarge: 'This file is over 50 MB, too large to be a backup. Nothing was changed.',
        fileUnread: 'The file could not be opened. Nothing was changed.',
        storeUnread: 'Your saved data could not be loaded, so nothing was added. Try again.',
        storeFull:
            'Not all of the backup was added, as the storage may be full. Make room, and import it again for the rest.',
        notExported: 'The backup file could not be made. Try again.',
    },
    storage: {
        unsavedRuns_one: '{{count}} run is not saved. The storage may be full.',
        unsavedRuns_other: '{{count}} runs are not saved. The storage may be full.',
        saveFailed: 'Your change is not saved. The storage may be full.',
        saveAgain: 'Save again',
        full: 'There may be no room left to save.',
        removeOldest: 'Remove oldest runs',
        removeQuestion_one: 'Remove {{count}} old run?',
        removeQuestion_other: 'Remove your {{count}} oldest runs?',
        removeBody:
            'This clears your history up to {{date}}. Your records, streak and totals stay. To keep the runs too, export a backup first.',
        // The button that answers "Remove your oldest 50 runs?".
        remove: 'Remove',
        nothingToRemove: 'There are no runs to remove. Runs that hold a record are kept.',
        removeFailed: 'The runs could not be removed. Try again.',
        readFailed: 'Your saved data could not be loaded. It has not been changed.',
        unreadable:
            'Some saved data is damaged or comes from a newer version. It is kept aside, and the rest has loaded.',
        newer: 'A newer version of the app has saved some of your data. Reload or update the app to use it. Until then, changes to it are not saved.',
        reload: 'Reload',
    },
};
