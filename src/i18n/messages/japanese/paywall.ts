export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: '変拍子：5/4、7/4、5/8、6/8、7/8、9/8',
        routines: '自作の練習メニューと段階テンポ',
        stats: 'すべての統計とプレイ履歴',
        noAds: '広告なし',
        monthly: '月額',
        yearly: '年額',
        lifetime: '買い切り',
        failed: 'ストアが応答しないか、処理が拒否されました。変更はありません。もう一度お試しください。',
        unlocked: 'Proが使えるようになりました。ありがとうございます！',
        noCharge: 'このバージョンはストアに接続されていません。料金の請求や自動更新はありません。',
        pending: '購入は承認または支払い待ちです。完了するとProが有効になります。',
        renews: 'サブスクリプションはストアで解約するまで自動更新されます。買い切りのお支払いは1回のみです。',
        rhythms: '自作リズムのエディター',
    },
};
