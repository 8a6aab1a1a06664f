export const calibration = {
    route: {
        title: '音声出力',
        speaker: 'スピーカー',
        wired: '有線ヘッドホン',
        bluetooth: 'Bluetooth',
        other: 'その他の出力',
        calibrated: '補正済み：{{offset}}',
        uncalibrated: '未補正',
        reported: '未補正。システムの報告値は{{offset}}です。',
        today: '今日',
        daysAgo_other: '{{count}}日前',
        pick: '使用中の出力を選んでください。補正値は出力ごとに保存されます。',
    },
    calibration: {
        title: '遅延補正',
        instruction: '目を閉じて、16回のクリックに聞こえたとおり合わせてタップしてください。',
        listening: '音に合わせてタップ',
        progress: '進行状況',
        measured: 'クリックに対するタップのズレ',
        steadiness: 'タップの半数がこの値から{{wobble}}以内でした。',
        willSave: 'この出力でのプレイでは{{offset}}を差し引きます。',
        negative:
            '多くの人と同じく、クリックより早くタップしています。これは遅延ではなく練習で直すクセなので、0 msを保存します。',
        overRange:
            '補正できる範囲を超える遅延のため、{{offset}}を保存します。スピーカーや有線接続のほうが正確に採点できます。',
        tooFew: 'タップが足りません。4回目のクリックまでに始めて、最後まで続けてください。',
        tooUneven:
            'ばらつきが大きく計測できませんでした。クリックごとに1回、できるだけ均等にタップしてください。',
        twoWays:
            'このテンポでは、タップが{{early}}早いのか{{late}}遅いのか区別できません。最初のクリックで始めて、16回目で止めてください。',
        unsure: 'タップがばらついたため、約±{{size}}の誤差があります。リトライすると、より正確に測れます。',
        whichOutput: '何で聴いていますか？',
        isItBluetooth:
            'スピーカーにしては大きな遅延です。Bluetoothなら、保存する前に選んでください。',
        stillOther:
            'スピーカーにしては大きな遅延です。出力を内蔵スピーカーに切り替えて、「リトライ」を押してください。',
        partMeasured: '計測値',
        partHabit: 'あなたのクセ',
        partDelay: '差し引く遅延',
        habitUnknown: '未計測',
        speakerTitle: '次はスピーカーで1回',
        speakerWhy:
            '多くの人はクリックより少し早くタップします。その差をスピーカーで測ると、どの出力でも同じように採点できます。',
        speakerHow:
            '出力を内蔵スピーカーに切り替えて、もう16回クリックに合わせてタップしてください。',
        skip: 'スキップ',
        switchBack: '出力を{{output}}に戻してください。',
        done: '完了',
        profiles: '保存済みの出力',
        remove: '{{name}}を削除',
        removeTitle: 'この補正を削除しますか？',
        removeBody: '{{name}}でのプレイで遅延が差し引かれなくなります。',
    },
};
