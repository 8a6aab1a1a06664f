export const sharing = {
    share: {
        action: '코드 공유',
        copied: '코드를 복사했어요. 친구가 ‘챌린지’에 붙여 넣으면 돼요.',
        notCopied: '클립보드를 사용할 수 없어요. 코드를 선택해 복사하세요.',
        send: '보내기…',
        message:
            '제 박자감을 이길 수 있나요? Rhythm Trainer의 ‘챌린지’에 붙여 넣어 보세요: {{code}}',
    },
    challenge: {
        title: '챌린지',
        intro: '친구의 코드를 붙여 넣고 그 연주의 고스트와 겨뤄 보세요. 메시지 전체를 붙여 넣어도 돼요.',
        field: '친구 코드',
        paste: '붙여넣기',
        load: '불러오기',
        play: '연주하기',
        unreadable: '읽을 수 없는 코드예요',
        unreadableHint: '코드는 RT1-로 시작해요. 전부 복사했는지 확인하세요.',
        tooLong: '텍스트가 {{limit}}자를 넘어요. 코드만 붙여 넣으세요.',
        pasteFailed: '클립보드를 읽지 못했어요. 입력란에 직접 붙여 넣으세요.',
        needsPro: '이 패턴은 Pro가 필요해요.',
        you: '나',
        shadow: '고스트',
        won: '이겼어요',
        lost: '고스트가 이겼어요',
        tied: '무승부',
    },
};
