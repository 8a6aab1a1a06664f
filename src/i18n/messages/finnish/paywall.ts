export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: 'Erikoiset tahtilajit: 5/4, 7/4, 5/8, 6/8, 7/8 ja 9/8',
        routines: 'Omat ohjelmat ja tempoportaat',
        stats: 'Kaikki tilastot ja kierroshistoria',
        noAds: 'Ei mainoksia',
        monthly: 'Kuukausi',
        yearly: 'Vuosi',
        lifetime: 'Pysyvä',
        failed: 'Kauppa ei vastannut tai hylkäsi pyynnön. Mikään ei muuttunut. Yritä uudelleen.',
        unlocked: 'Pro on käytössä. Kiitos!',
        noCharge:
            'Tätä versiota ei ole yhdistetty kauppaan. Mitään ei veloiteta eikä mikään uusiudu.',
        pending: 'Ostos odottaa hyväksyntää tai maksua. Pro tulee käyttöön, kun ostos on valmis.',
        renews: 'Tilaus uusiutuu, kunnes perut sen kaupassa. Pysyvä Pro maksetaan kerran.',
        rhythms: 'Editori omille rytmeille',
    },
};
