export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: '변박: 5/4, 7/4, 5/8, 6/8, 7/8, 9/8',
        routines: '나만의 루틴과 템포 사다리',
        stats: '전체 통계와 연주 내역',
        noAds: '광고 없음',
        monthly: '월간',
        yearly: '연간',
        lifetime: '평생',
        failed: '스토어가 응답하지 않거나 요청을 거부했어요. 바뀐 것은 없어요. 다시 시도하세요.',
        unlocked: '이제 Pro를 쓸 수 있어요. 고마워요!',
        noCharge: '이 버전은 스토어에 연결되어 있지 않아요. 결제되거나 갱신되지 않아요.',
        pending: '구매가 승인 또는 결제를 기다리고 있어요. 완료되면 Pro가 켜져요.',
        renews: '구독은 스토어에서 해지할 때까지 갱신돼요. 평생 이용권은 한 번만 결제해요.',
        rhythms: '나만의 리듬 편집기',
    },
};
