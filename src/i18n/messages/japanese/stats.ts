export const stats = {
    stats: {
        title: '統計',
        empty: 'プレイを終えると統計が表示されます',
        records: 'ベスト記録',
        noRecords: '0%を超えるプレイが最初の記録になります。',
        unlock: 'Proですべての統計を見る',
        longestStreak: '最長連続日数',
        totalTime: '合計練習時間',
        minutes: '日別の練習時間（分）',
        trend: '精度の推移',
        trendAxis: '最近のプレイ（古い順）',
        weeks: '前週との比較',
        thisWeek: '直近7日間',
        lastWeek: 'その前の7日間',
        time: '時間',
        cleanTempo: '最高クリアテンポ',
        history: '履歴',
        allDeleted:
            '履歴はありません。削除したプレイも、連続日数、プレイ回数、練習時間には含まれます。',
        allRecords: 'すべて表示（{{patterns}}）',
        fewerRecords: '折りたたむ',
        touchChart: 'グラフをタッチして値を確認',
        cleanTempoRule:
            'クリアテンポは、すべての音符でクリックが鳴り、無音の小節がないプレイでランクA以上を取ると記録されます。',
    },
};
