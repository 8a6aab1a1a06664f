export const settings = {
    settings: {
        title: 'Settings',
        runLength: 'Run length',
        clickSound: 'Click sound',
        wood: 'Wood',
        beep: 'Beep',
        // A drumstick on the rim of a snare drum.
        rim: 'Rim',
        appearance: 'Appearance',
        light: 'Light',
        dark: 'Dark',
        system: 'System',
        language: 'Language',
        followSystem: 'Follow the system',
        restore: 'Restore purchases',
        restored: 'Pro is restored.',
        nothingToRestore: 'No active purchase was found.',
        manage: 'Manage subscription',
        noPlan: 'You have no subscription.',
        lifetimePlan: 'You have Pro for life. There is nothing to renew or cancel.',
        timedPlan: 'Your plan ({{plan}}) runs until {{date}}.',
    },
    storage: {
        unsavedRuns_one: '{{count}} run is not saved. The storage may be full.',
        unsavedRuns_other: '{{count}} runs are not saved. The storage may be full.',
        saveFailed: 'Your change is not saved. The storage may be full.',
        saveAgain: 'Save again',
        readFailed: 'Your saved data could not be loaded. It has not been changed.',
        unreadable:
            'Some saved data is damaged or comes from a newer version. It is kept aside, and the rest has loaded.',
    },
};
