export const stats = {
    stats: {
        title: '통계',
        empty: '연주를 마치면 통계가 표시돼요',
        records: '최고 기록',
        noRecords: '0%를 넘는 연주가 첫 기록이 돼요.',
        unlock: 'Pro로 전체 통계 보기',
        longestStreak: '최장 연속 일수',
        totalTime: '총 연습 시간',
        minutes: '일별 연습 시간(분)',
        trend: '정확도 추이',
        trendAxis: '최근 연주(오래된 순)',
        weeks: '주간 비교',
        thisWeek: '최근 7일',
        lastWeek: '이전 7일',
        time: '시간',
        cleanTempo: '최고 클리어 템포',
        history: '연주 내역',
        allDeleted:
            '연주 내역이 없어요. 삭제한 연주도 연속 일수, 연주 횟수, 연습 시간에는 포함돼요.',
        allRecords: '모두 보기({{patterns}})',
        fewerRecords: '접기',
        touchChart: '차트를 터치해 값 확인',
        cleanTempoRule:
            '클리어 템포는 모든 음에 클릭이 있고 무음 마디가 없는 연주에서 A 등급 이상을 받으면 기록돼요.',
    },
};
