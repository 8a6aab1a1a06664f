export const stats = {
    stats: {
        title: 'Statystyki',
        empty: 'Ukończ podejście, aby zobaczyć statystyki',
        records: 'Rekordy',
        noRecords: 'Podejście powyżej 0% ustanowi pierwszy rekord.',
        unlock: 'Pełne statystyki w Pro',
        longestStreak: 'Najdłuższa seria',
        totalTime: 'Łączny czas ćwiczeń',
        minutes: 'Minuty dziennie',
        trend: 'Trend dokładności',
        trendAxis: 'Ostatnie podejścia, od najstarszego',
        weeks: 'Tydzień do tygodnia',
        thisWeek: 'Ostatnie 7 dni',
        lastWeek: 'Poprzednie 7 dni',
        time: 'Czas',
        cleanTempo: 'Najlepsze czyste tempo',
        history: 'Historia',
        allDeleted:
            'Historia jest pusta. Usunięte podejścia nadal liczą się do serii, liczby podejść i czasu ćwiczeń.',
        allRecords: 'Wszystkie ({{patterns}})',
        fewerRecords: 'Pokaż mniej',
        touchChart: 'Dotknij wykresu, aby odczytać wartość',
        cleanTempoRule:
            'Czyste tempo ustanawia podejście z oceną A lub lepszą, z klikiem na każdej nucie i bez taktów ciszy.',
    },
};
