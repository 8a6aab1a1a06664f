export const sharing = {
    share: {
        action: 'Share code',
        copied: 'Code copied. A friend can paste it under Challenge.',
        notCopied: 'The clipboard is not available. Select the code and copy it.',
        send: 'Send…',
        message: 'Can you beat my timing? Paste this under Challenge in Rhythm Trainer: {{code}}',
    },
    challenge: {
        title: 'Challenge',
        intro: 'Paste a friend’s code to play against the shadow of their run. The whole message is fine.',
        field: 'Friend’s code',
        paste: 'Paste',
        load: 'Load',
        play: 'Play',
        unreadable: "This code can't be read",
        unreadableHint: 'A code starts with RT1-. Check that all of it was copied.',
        tooLong: 'The text is longer than {{limit}} characters. Paste only the code.',
        pasteFailed: 'Nothing could be read from the clipboard. Paste into the field instead.',
        needsPro: 'This pattern needs Pro.',
        you: 'You',
        // The friend's recorded taps.
        shadow: 'Shadow',
        won: 'You won',
        lost: 'The shadow won',
        tied: 'A draw',
    },
};
