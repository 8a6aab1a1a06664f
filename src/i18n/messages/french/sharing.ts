export const sharing = {
    share: {
        action: 'Partager le code',
        copied: 'Code copié. Un ami peut le coller dans Défi.',
        notCopied: 'Le presse-papiers n’est pas disponible. Sélectionne le code et copie-le.',
        send: 'Envoyer…',
        message: 'Peux-tu battre ma précision ? Colle ceci dans Défi sur Rhythm Trainer : {{code}}',
    },
    challenge: {
        title: 'Défi',
        intro: 'Colle le code d’un ami pour jouer contre l’ombre de sa partie. Le message entier convient aussi.',
        field: 'Code de ton ami',
        paste: 'Coller',
        load: 'Charger',
        play: 'Jouer',
        unreadable: 'Ce code est illisible',
        unreadableHint: 'Un code commence par RT1-. Vérifie qu’il a été copié en entier.',
        tooLong: 'Le texte dépasse {{limit}} caractères. Colle seulement le code.',
        pasteFailed:
            'Impossible de lire le presse-papiers. Colle le code directement dans le champ.',
        needsPro: 'Ce rythme nécessite Pro.',
        you: 'Toi',
        shadow: 'Ombre',
        won: 'Tu as gagné',
        lost: 'L’ombre a gagné',
        tied: 'Égalité',
    },
};
