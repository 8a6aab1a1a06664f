export const advice = {
    advice: {
        'too-few': '탭이 너무 적어 타이밍을 알 수 없어요. 음마다 한 번씩 탭하세요.',
        'too-many': '음보다 탭이 훨씬 많아 타이밍을 알 수 없어요. 음마다 한 번씩 탭하세요.',
        'off-beat': '탭이 패턴과 맞지 않았어요. ‘익히기’에서 들어 보거나 템포를 낮춰 보세요.',
        delay: '탭이 약 {{size}} 늦는데, 연주보다는 헤드폰 지연 때문인 것 같아요.',
        'over-calibrated':
            '탭이 약 {{size}} 빨라서 보정이 더는 맞지 않아요. 출력을 확인하거나 다시 보정하세요.',
        rushing: '{{size}} 앞서가고 있으니 힘을 빼고 클릭이 올 때까지 기다리세요.',
        dragging: '{{size}} 처지고 있으니 클릭을 듣고 반응하기보다 박의 흐름을 타세요.',
        'note-early': '{{note}}에서 다른 음보다 {{size}} 빨라요. 끝까지 기다렸다가 치세요.',
        'note-late': '{{note}}에서 다른 음보다 {{size}} 늦어요. 조금 더 일찍 준비하세요.',
        straight:
            '스윙 음이 {{size}} 빨라서 스트레이트로 들려요. 셋잇단음표로 세면서 마지막 음에 탭하세요.',
        'note-missed':
            '{{note}}에서 탭이 빠졌어요({{whole}}번 중 {{part}}번). 소리 내어 세면서 탭하세요.',
        skipping:
            '음 {{whole}}개 중 {{part}}개를 놓쳤어요. 모두 칠 수 있을 때까지 템포를 낮추세요.',
        doubled:
            '{{whole}}번 중 {{part}}번은 두 번씩 눌렸어요. 한 손가락으로 탭하고 확실히 떼세요.',
        'extra-taps':
            '음 사이에 헛친 탭이 {{part}}번 있어요. 그 자리는 세기만 하고 패턴만 탭하세요.',
        speeding:
            '{{tempo}}으로 연주했고, 끝에서는 처음보다 {{size}} 빨랐어요. 마지막 마디까지 잘 들으세요.',
        slowing:
            '{{tempo}}으로 연주했고, 끝에서는 처음보다 {{size}} 늦었어요. 마지막 마디까지 에너지를 유지하세요.',
        speedingAlone:
            '클릭이 없을 때 {{tempo}}까지 빨라졌어요. 무음에서도 박을 잘게 쪼개 세어 보세요.',
        slowingAlone:
            '클릭이 없을 때 {{tempo}}까지 느려졌어요. 무음에서도 계속 박의 흐름을 타세요.',
        uneven: '탭이 앞뒤로 {{size}} 흔들리니 박을 잘게 쪼개 세고 동작을 작게 하세요.',
        clean: '깔끔하고 안정적이에요.',
        'no-habit': '이번 연주에는 눈에 띄는 습관이 없어요.',
        either: '오차가 {{first}}일 수도, {{second}}일 수도 있어요. 구별할 수 있게 첫 음에서 시작해 마지막 음에서 멈추세요.',
        'maybe-delay': '헤드폰 지연이 약 {{size}} 있거나, 탭이 클릭과 어긋났을 수 있어요.',
        tooShort: '음이 너무 적어 타이밍을 알 수 없어요. 마디 수를 늘려 보세요.',
        stopping: '클릭이 멈출 때 탭도 멈췄어요. 무음 마디에서도 계속 탭하세요.',
        wavering:
            '클릭이 없을 때 템포가 {{tempo}} 사이에서 흔들렸어요. 무음에서도 박을 잘게 쪼개 세어 보세요.',
    },
    innerClock: {
        title: '무음 마디에서 유지한 템포',
        set: '클릭 템포: {{tempo}}',
        untapped: '무음 마디에서도 계속 탭하면 혼자 유지하는 템포를 볼 수 있어요.',
        cameBack: '{{number}}번째 무음 뒤 오차',
        aloneSpread: '클릭 없을 때 편차',
        pacedSpread: '클릭 있을 때 편차',
        tooSparse: '무음 마디에 음이 너무 적어 템포를 알 수 없어요. 무음 마디를 늘려 보세요.',
        keepTapping: '무음에서도 계속 탭하세요',
    },
    habit: {
        rushing: '앞서감',
        dragging: '처짐',
        uneven: '고르지 않은 탭',
        speeding: '점점 빨라짐',
        slowing: '점점 느려짐',
        doubled: '두 번 눌림',
        skipping: '음 놓침',
        'extra-taps': '헛치기',
        'note-early': '{{note}}에서 빠름',
        'note-late': '{{note}}에서 늦음',
        'note-missed': '{{note}} 놓침',
        stopping: '무음 마디에서 멈춤',
        wavering: '흔들리는 템포',
    },
    praise: {
        tight: '잘했어요. 편차가 {{size}}밖에 안 되는 칼박이에요.',
        steady: '잘했어요. 편차 {{size}}로 탭이 안정적이에요.',
        centred: '잘했어요. 평균적으로 정박에 맞아요.',
    },
    note: {
        beat: '{{number}}박',
        eighth: '{{number}}번째 8분음표',
        e: '{{number}}박의 ‘e’',
        and: '{{number}}박의 뒷박(&)',
        a: '{{number}}박의 ‘a’',
        trip: '{{number}}박 셋잇단음표의 둘째 음',
        let: '{{number}}박 셋잇단음표의 셋째 음',
        everyE: '각 박의 ‘e’',
        everyAnd: '각 박의 뒷박(&)',
        everyA: '각 박의 ‘a’',
        everyTrip: '각 셋잇단음표의 둘째 음',
        everyLet: '모든 스윙 음',
        between: '박 사이의 모든 음',
        inBar: '{{bar}}마디의 {{note}}',
        everyLastTriplet: '각 셋잇단음표의 셋째 음',
    },
};
