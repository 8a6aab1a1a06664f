export const stats = {
    stats: {
        title: 'Stats',
        empty: 'Finish a run to see stats',
        records: 'Best records',
        noRecords: 'A run above 0% sets your first record.',
        unlock: 'Unlock full stats with Pro',
        longestStreak: 'Longest streak',
        totalTime: 'Total practice time',
        minutes: 'Minutes per day',
        trend: 'Accuracy trend',
        trendAxis: 'Latest runs, oldest first',
        weeks: 'Week over week',
        thisWeek: 'Last 7 days',
        lastWeek: '7 days before',
        time: 'Time',
        cleanTempo: 'Best clean tempo',
        history: 'History',
        allDeleted:
            'The history is empty. Deleted runs still count for your streak, runs and practice time.',
        // On a small button under the records. Keep both short.
        allRecords: 'Show all ({{patterns}})',
        fewerRecords: 'Show fewer',
        touchChart: 'Touch the chart to read a value',
        cleanTempoRule:
            'A run sets a clean tempo with grade A or better, the click on every note and no silent bars.',
    },
};
