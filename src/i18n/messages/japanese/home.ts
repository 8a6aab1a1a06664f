export const home = {
    home: {
        greeting: 'クリックに合わせてタップ。ズレがミリ秒で見える。',
        faster: '速く',
        slower: '遅く',
        quarters: 'BPM（4分音符）',
        eighths: '8分音符：毎分{{rate}}回',
        streak: '連続日数',
        runs: 'プレイ回数',
        getPro: 'Proを入手',
    },
    tempo: {
        tap: 'タップ',
        tapHint: '拍に合わせて押すとテンポを設定します',
        type: '{{tempo}}。テンポを入力',
        notNumber: '120のように数字を1つ入力してください。',
        outOfRange: 'テンポは{{min}}～{{max}}です。',
    },
};
