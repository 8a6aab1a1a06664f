export const stats = {
    stats: {
        title: 'Estatísticas',
        empty: 'Conclua uma rodada para ver as estatísticas',
        records: 'Recordes',
        noRecords: 'Uma rodada acima de 0% marca o seu primeiro recorde.',
        unlock: 'Ver tudo com o Pro',
        longestStreak: 'Máx. dias seguidos',
        totalTime: 'Tempo de prática',
        minutes: 'Minutos por dia',
        trend: 'Evolução da precisão',
        trendAxis: 'Últimas rodadas, desde a mais antiga',
        weeks: 'Semana a semana',
        thisWeek: 'Últimos 7 dias',
        lastWeek: '7 dias antes',
        time: 'Duração',
        cleanTempo: 'Melhor andamento limpo',
        history: 'Histórico',
        allDeleted:
            'O histórico está vazio. As rodadas excluídas ainda contam para os dias seguidos, o total de rodadas e o tempo de prática.',
        allRecords: 'Ver todos ({{patterns}})',
        fewerRecords: 'Ver menos',
        touchChart: 'Toque no gráfico para ver um valor',
        cleanTempoRule:
            'Uma rodada marca um andamento limpo com nota A ou melhor, clique em cada nota e sem compassos mudos.',
    },
};
