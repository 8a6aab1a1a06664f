export const progress = {
    next: {
        slower: '느리게: {{tempo}}',
        faster: '빠르게: {{tempo}}',
        again: '계속 탭하기',
    },
    tip: {
        slower: '이제 템포를 낮추고 박을 잘게 쪼개 소리 내어 세어 보세요.',
        faster: '템포를 올려도 좋아요.',
        sparser: '이제 클릭을 줄이고 스스로 박을 이끌어 보세요.',
        silent: '이제 무음 마디를 하나 더하고, 클릭이 돌아올 때의 위치를 확인해 보세요.',
        easier: '이제 안정될 때까지 클릭을 다시 늘려 보세요.',
        learn: '이제 ‘익히기’에서 탭이 클릭과 겹칠 때까지 반복해 보세요.',
        again: '이제 다시 연주하면서 무음 동안에도 계속 탭해 보세요.',
    },
    progress: {
        title: '향상도',
        better: '{{change}} 좋아졌어요: {{from}}에서 {{to}}로.',
        worse: '{{change}} 나빠졌어요: {{from}}에서 {{to}}로.',
        same: '연주로 알 수 있는 한 그대로예요: 약 {{usual}}.',
        tooLittle: '아직 비교하기엔 부족해요. ‘오늘의 연습’을 {{days}}일쯤 더 해 보세요.',
        method: '패턴, 클릭, 입력이 같은 연주만 템포를 감안해 비교해요.',
        harder: '최근 7일은 더 어려운 내용을 연주해서 정확도가 낮아질 수 있어요.',
        easier: '최근 7일은 더 쉬운 내용을 연주해서 정확도가 높아질 수 있어요.',
    },
    practice: {
        gentle: '매일 하는 점검 뒤에 가볍게 시작해요.',
        innerClock: '눈에 띄는 습관이 없어서, 매일 하는 점검 뒤에 내면의 박자를 연습해요.',
        habit: '매일 하는 점검 뒤에 가장 오래된 습관을 다뤄요: {{habit}}',
    },
    summary: {
        thread: '{{habit}}. {{whole}}단계 중 {{part}}단계에서 나타났어요.',
        noThread: '단계 전체에 걸친 습관은 없었어요.',
    },
};
