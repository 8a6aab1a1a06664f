export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: 'Oneven maatsoorten: 5/4, 7/4, 5/8, 6/8, 7/8 en 9/8',
        routines: 'Je eigen routines en tempoladders',
        stats: 'Alle statistieken en rondegeschiedenis',
        noAds: 'Geen reclame',
        monthly: 'Maandelijks',
        yearly: 'Jaarlijks',
        lifetime: 'Voor altijd',
        failed: 'De store reageerde niet of weigerde. Er is niets gewijzigd. Probeer het opnieuw.',
        unlocked: 'Pro is ontgrendeld. Bedankt!',
        noCharge:
            'Deze versie is niet aan een store gekoppeld. Er wordt niets afgeschreven of verlengd.',
        pending: 'De aankoop wacht op goedkeuring of betaling. Pro gaat aan zodra die rond is.',
        renews: 'Abonnementen lopen door tot je ze in de store opzegt. Voor altijd betaal je één keer.',
        rhythms: 'Een editor voor je eigen ritmes',
    },
};
