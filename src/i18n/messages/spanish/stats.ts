export const stats = {
    stats: {
        title: 'Estadísticas',
        empty: 'Termina una ronda para ver estadísticas',
        records: 'Récords',
        noRecords: 'Una ronda por encima del 0 % marca tu primer récord.',
        unlock: 'Todas las estadísticas con Pro',
        longestStreak: 'Mejor racha',
        totalTime: 'Práctica total',
        minutes: 'Minutos por día',
        trend: 'Evolución de la precisión',
        trendAxis: 'Últimas rondas, de antigua a reciente',
        weeks: 'Semana a semana',
        thisWeek: 'Últimos 7 días',
        lastWeek: '7 días previos',
        time: 'Tiempo',
        cleanTempo: 'Mejor tempo limpio',
        history: 'Historial',
        allDeleted:
            'El historial está vacío. Las rondas eliminadas siguen contando en tu racha, tus rondas y tu tiempo de práctica.',
        allRecords: 'Ver todos ({{patterns}})',
        fewerRecords: 'Ver menos',
        touchChart: 'Toca el gráfico para ver un valor',
        cleanTempoRule:
            'Una ronda marca un tempo limpio con nota A o mejor, clic en cada nota y sin compases mudos.',
    },
};
