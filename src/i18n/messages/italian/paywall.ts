export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: 'Tempi dispari: 5/4, 7/4, 5/8, 6/8, 7/8 e 9/8',
        routines: 'Routine e progressioni di tempo tutte tue',
        stats: 'Statistiche complete e cronologia delle prove',
        noAds: 'Niente pubblicità',
        monthly: 'Mensile',
        yearly: 'Annuale',
        lifetime: 'A vita',
        failed: 'Lo store non ha risposto o ha rifiutato. Non è cambiato nulla. Riprova.',
        unlocked: 'Pro è attivo. Grazie!',
        noCharge: 'Questa versione non è collegata a uno store. Non ci sono addebiti né rinnovi.',
        pending:
            'L’acquisto è in attesa di approvazione o di pagamento. Pro si attiverà appena sarà completato.',
        renews: 'Gli abbonamenti si rinnovano finché non li annulli nello store. Pro a vita si paga una sola volta.',
        rhythms: 'Un editor per i tuoi ritmi',
    },
};
