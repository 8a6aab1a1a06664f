export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: 'Odd meters: 5/4, 7/4, 5/8, 6/8, 7/8 and 9/8',
        routines: 'Your own routines and tempo ladders',
        stats: 'Full stats and run history',
        noAds: 'No ads',
        monthly: 'Monthly',
        yearly: 'Yearly',
        lifetime: 'Lifetime',
        failed: 'The store did not answer or refused. Nothing has changed. Try again.',
        // Shown after a purchase.
        unlocked: 'Pro is unlocked. Thank you!',
        noCharge: 'This version is not connected to a store. No money is taken and nothing renews.',
        pending:
            'The purchase is waiting for approval or payment. Pro turns on when it goes through.',
        renews: 'Subscriptions renew until you cancel them in the store. Lifetime is paid once.',
        rhythms: 'An editor for your own rhythms',
    },
};
