export const stats = {
    stats: {
        title: 'Statistiche',
        empty: 'Completa una prova per vedere le statistiche',
        records: 'Record',
        noRecords: 'Una prova sopra lo 0% stabilisce il tuo primo record.',
        unlock: 'Tutte le statistiche con Pro',
        longestStreak: 'Serie più lunga',
        totalTime: 'Studio totale',
        minutes: 'Minuti al giorno',
        trend: 'Andamento precisione',
        trendAxis: 'Ultime prove, dalla meno recente',
        weeks: 'Confronto settimanale',
        thisWeek: 'Ultimi 7 giorni',
        lastWeek: '7 giorni prima',
        time: 'Durata',
        cleanTempo: 'Miglior tempo pulito',
        history: 'Cronologia',
        allDeleted:
            'La cronologia è vuota. Le prove eliminate contano ancora per la serie, il numero di prove e il tempo di studio.',
        allRecords: 'Vedi tutti ({{patterns}})',
        fewerRecords: 'Vedi meno',
        touchChart: 'Tocca il grafico per leggere un valore',
        cleanTempoRule:
            'Una prova stabilisce un tempo pulito con voto A o superiore, click su ogni nota e nessuna battuta muta.',
    },
};
