export const stats = {
    stats: {
        title: 'Statistieken',
        empty: 'Speel een ronde uit om statistieken te zien',
        records: 'Records',
        noRecords: 'Een ronde boven 0% is je eerste record.',
        unlock: 'Alle statistieken met Pro',
        longestStreak: 'Langste reeks',
        totalTime: 'Totale oefentijd',
        minutes: 'Minuten per dag',
        trend: 'Precisietrend',
        trendAxis: 'Laatste rondes, oudste eerst',
        weeks: 'Week op week',
        thisWeek: 'Laatste 7 dagen',
        lastWeek: '7 dagen ervoor',
        time: 'Tijd',
        cleanTempo: 'Beste foutloze tempo',
        history: 'Geschiedenis',
        allDeleted:
            'De geschiedenis is leeg. Verwijderde rondes tellen nog mee voor je reeks, aantal rondes en oefentijd.',
        allRecords: 'Toon alle ({{patterns}})',
        fewerRecords: 'Toon minder',
        touchChart: 'Tik op de grafiek om een waarde af te lezen',
        cleanTempoRule:
            'Een ronde zet een foutloos tempo neer met niveau A of beter, de click op elke noot en zonder stille maten.',
    },
};
