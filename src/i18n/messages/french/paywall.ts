export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: 'Mesures asymétriques : 5/4, 7/4, 5/8, 6/8, 7/8 et 9/8',
        routines: 'Tes propres routines et paliers de tempo',
        stats: 'Stats complètes et historique des parties',
        noAds: 'Sans pub',
        monthly: 'Mensuel',
        yearly: 'Annuel',
        lifetime: 'À vie',
        failed: 'La boutique n’a pas répondu ou a refusé. Rien n’a changé. Réessaie.',
        unlocked: 'Pro est débloqué. Merci !',
        noCharge: 'Cette version n’est reliée à aucune boutique. Rien n’est débité ni renouvelé.',
        pending:
            'L’achat attend une autorisation ou un paiement. Pro s’activera dès qu’il aboutira.',
        renews: 'Les abonnements se renouvellent jusqu’à leur résiliation dans la boutique. Pro à vie se paie une seule fois.',
        rhythms: 'Un éditeur pour tes propres rythmes',
    },
};
