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
        about: 'About',
        version: 'Version {{version}}',
        earsOnly: 'Ears only',
        earsOnlyHint:
            'Hides the moving timeline and the ratings until a run ends. Scores stay the same.',
        on: 'On',
        off: 'Off',
        unconfirmedPlan:
            'The app is waiting to confirm your plan ({{plan}}) with the store. Go online soon to keep Pro.',
        openStore: 'Open in the store',
    },
};
