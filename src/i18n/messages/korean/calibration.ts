export const calibration = {
    route: {
        title: '소리 출력',
        speaker: '스피커',
        wired: '유선 헤드폰',
        bluetooth: '블루투스',
        other: '기타 출력',
        calibrated: '보정됨: {{offset}}',
        uncalibrated: '보정 안 됨',
        reported: '보정 안 됨. 시스템이 알려 준 값은 {{offset}}입니다.',
        today: '오늘',
        daysAgo_other: '{{count}}일 전',
        pick: '지금 듣고 있는 기기를 선택하세요. 보정값은 출력마다 따로 저장돼요.',
    },
    calibration: {
        title: '지연 보정',
        instruction: '눈을 감고 클릭 16번에 맞춰 들리는 대로 탭하세요.',
        listening: '들리는 대로 탭하세요',
        progress: '진행률',
        measured: '클릭과 탭의 차이',
        steadiness: '탭의 절반이 이 값에서 {{wobble}} 이내였어요.',
        willSave: '이 출력으로 연주하면 {{offset}}만큼 차감해요.',
        negative:
            '대부분의 사람처럼 클릭보다 먼저 탭했어요. 지연이 아니라 연습으로 고칠 습관이므로 0 ms로 저장해요.',
        overRange:
            '앱이 차감할 수 있는 범위보다 지연이 커서 {{offset}}로 저장해요. 스피커나 유선 연결을 쓰면 점수가 더 정확해요.',
        tooFew: '탭이 너무 적어요. 네 번째 클릭까지는 시작해서 끝까지 탭하세요.',
        tooUneven: '탭이 고르지 않아 측정하지 못했어요. 클릭마다 한 번씩 최대한 고르게 탭하세요.',
        twoWays:
            '이 템포에서는 탭이 {{early}} 빠른지 {{late}} 늦은지 구별할 수 없어요. 첫 클릭에서 시작해 16번째에서 멈추세요.',
        unsure: '탭이 흔들려서 약 ±{{size}}의 오차가 있어요. 다시 하면 더 정확하게 잴 수 있어요.',
        whichOutput: '어떤 기기로 듣고 있나요?',
        isItBluetooth:
            '스피커치고는 지연이 길어요. 블루투스인가요? 그렇다면 저장하기 전에 선택하세요.',
        stillOther:
            '스피커치고는 지연이 길어요. 소리를 내장 스피커로 바꾼 뒤 ‘다시 하기’를 누르세요.',
        partMeasured: '측정값',
        partHabit: '내 습관',
        partDelay: '차감할 지연',
        habitUnknown: '아직 측정 안 함',
        speakerTitle: '이제 스피커로 한 번',
        speakerWhy:
            '대부분의 사람은 클릭보다 조금 먼저 탭해요. 그 차이를 스피커로 재면 어느 출력에서나 같은 점수를 받을 수 있어요.',
        speakerHow: '소리를 내장 스피커로 바꾼 뒤 클릭에 맞춰 16번 더 탭하세요.',
        skip: '건너뛰기',
        switchBack: '소리를 다시 {{output}} 쪽으로 바꾸세요.',
        done: '완료',
        profiles: '저장된 출력',
        remove: '{{name}} 삭제',
        removeTitle: '이 보정을 삭제할까요?',
        removeBody: '{{name}}에서 연주할 때 더 이상 지연을 차감하지 않아요.',
    },
};
