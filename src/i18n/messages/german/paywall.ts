export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: 'Ungerade Taktarten: 5/4, 7/4, 5/8, 6/8, 7/8 und 9/8',
        routines: 'Eigene Routinen und Tempoleitern',
        stats: 'Volle Statistik und Verlauf aller Durchläufe',
        noAds: 'Keine Werbung',
        monthly: 'Monatlich',
        yearly: 'Jährlich',
        lifetime: 'Lebenslang',
        failed: 'Der Store hat nicht geantwortet oder abgelehnt. Nichts wurde geändert. Versuch es noch einmal.',
        unlocked: 'Pro ist freigeschaltet. Danke!',
        noCharge:
            'Diese Version ist mit keinem Store verbunden. Es wird nichts abgebucht und nichts verlängert.',
        pending:
            'Der Kauf wartet auf Freigabe oder Zahlung. Pro wird aktiv, sobald er abgeschlossen ist.',
        renews: 'Abos verlängern sich, bis du sie im Store kündigst. Pro auf Lebenszeit zahlst du einmal.',
        rhythms: 'Ein Editor für eigene Rhythmen',
    },
};
