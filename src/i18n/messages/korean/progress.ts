export const progress = {
    next: {
        slower: '느리게: {{tempo}}',
        faster: '빠르게: {{tempo}}',
    },
    tip: {
        slower: '이제 템포를 낮추고 박을 잘게 쪼개 소리 내어 세어 보세요.',
        faster: '템포를 올려도 좋아요.',
        sparser: '이제 클릭을 줄이고 스스로 박을 이끌어 보세요.',
        silent: '이제 무음 마디를 하나 더하고, 클릭이 돌아올 때의 위치를 확인해 보세요.',
        easier: '이제 안정될 때까지 클릭을 다시 늘려 보세요.',
        learn: '이제 ‘익히기’에서 탭이 클릭과 겹칠 때까지 반복해 보세요.',
    },
};
