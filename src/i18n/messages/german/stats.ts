export const stats = {
    stats: {
        title: 'Statistik',
        empty: 'Beende einen Durchlauf, um die Statistik zu sehen',
        records: 'Rekorde',
        noRecords: 'Ein Durchlauf über 0 % ist dein erster Rekord.',
        unlock: 'Volle Statistik mit Pro',
        longestStreak: 'Längste Serie',
        totalTime: 'Gesamte Übezeit',
        minutes: 'Minuten pro Tag',
        trend: 'Trend der Genauigkeit',
        trendAxis: 'Letzte Durchläufe, älteste zuerst',
        weeks: 'Woche für Woche',
        thisWeek: 'Letzte 7 Tage',
        lastWeek: '7 Tage davor',
        time: 'Zeit',
        cleanTempo: 'Bestes sauberes Tempo',
        history: 'Verlauf',
        allDeleted:
            'Der Verlauf ist leer. Gelöschte Durchläufe zählen weiter für Serie, Durchläufe und Übezeit.',
        allRecords: 'Alle zeigen ({{patterns}})',
        fewerRecords: 'Weniger',
        touchChart: 'Tippe aufs Diagramm, um einen Wert abzulesen',
        cleanTempoRule:
            'Ein sauberes Tempo braucht Note A oder besser, den Klick auf jeder Note und keine stummen Takte.',
    },
};
