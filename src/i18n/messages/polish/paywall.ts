export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: 'Metra nieparzyste: 5/4, 7/4, 5/8, 6/8, 7/8 i 9/8',
        routines: 'Własne treningi i drabinki tempa',
        stats: 'Pełne statystyki i historia podejść',
        noAds: 'Bez reklam',
        monthly: 'Miesięczny',
        yearly: 'Roczny',
        lifetime: 'Na zawsze',
        failed: 'Sklep nie odpowiedział lub odmówił. Nic się nie zmieniło. Spróbuj ponownie.',
        unlocked: 'Pro odblokowane. Dziękujemy!',
        noCharge:
            'Ta wersja nie jest połączona ze sklepem. Nie ma żadnych opłat i nic się nie odnawia.',
        pending: 'Zakup czeka na zatwierdzenie lub płatność. Pro włączy się po jego zakończeniu.',
        renews: 'Subskrypcje odnawiają się, dopóki nie anulujesz ich w sklepie. Za dostęp na zawsze płacisz raz.',
        rhythms: 'Edytor własnych rytmów',
    },
};
