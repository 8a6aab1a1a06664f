export const home = {
    home: {
        greeting: '클릭에 맞춰 탭하고 밀리초까지 확인하세요.',
        faster: '빠르게',
        slower: '느리게',
        quarters: 'BPM, 4분음표 기준',
        eighths: '8분음표: 분당 {{rate}}개',
        streak: '연속 일수',
        runs: '연주 횟수',
        getPro: 'Pro 구매',
    },
    tempo: {
        tap: '탭',
        tapHint: '박자에 맞춰 누르면 템포가 설정돼요',
        type: '{{tempo}}. 템포 입력',
        notNumber: '120처럼 숫자 하나를 입력하세요.',
        outOfRange: '템포 범위는 {{min}}~{{max}}이에요.',
    },
};
