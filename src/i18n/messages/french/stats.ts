export const stats = {
    stats: {
        title: 'Stats',
        empty: 'Termine une partie pour voir tes stats',
        records: 'Records',
        noRecords: 'Une partie au-dessus de 0 % établit ton premier record.',
        unlock: 'Toutes les stats avec Pro',
        longestStreak: 'Meilleure série',
        totalTime: 'Pratique totale',
        minutes: 'Minutes par jour',
        trend: 'Évolution de la précision',
        trendAxis: 'Dernières parties, par ordre de date',
        weeks: 'Bilan hebdomadaire',
        thisWeek: '7 derniers jours',
        lastWeek: '7 jours d’avant',
        time: 'Durée',
        cleanTempo: 'Meilleur tempo propre',
        history: 'Historique',
        allDeleted:
            'L’historique est vide. Les parties supprimées comptent toujours pour ta série, ton nombre de parties et ton temps de pratique.',
        allRecords: 'Tout voir ({{patterns}})',
        fewerRecords: 'Voir moins',
        touchChart: 'Touche le graphique pour lire une valeur',
        cleanTempoRule:
            'Une partie établit un tempo propre avec la note A ou mieux, le clic sur chaque note et aucune mesure muette.',
    },
};
