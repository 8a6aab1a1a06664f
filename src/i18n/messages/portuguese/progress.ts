export const progress = {
    next: {
        slower: 'Mais lento: {{tempo}}',
        faster: 'Mais rápido: {{tempo}}',
        again: 'Continue tocando',
    },
    tip: {
        slower: 'Agora toque mais devagar e conte as subdivisões em voz alta.',
        faster: 'Já pode aumentar o andamento.',
        sparser: 'Agora toque com menos cliques e sustente você o pulso.',
        silent: 'Agora acrescente um compasso mudo e veja onde está quando o clique volta.',
        easier: 'Agora traga mais clique de volta, até ganhar segurança.',
        learn: 'Agora repita em Estudar até os seus toques cobrirem o clique.',
        again: 'Agora repita e continue tocando durante o silêncio.',
    },
    progress: {
        title: 'Progresso',
        better: 'Melhorou {{change}}: de {{from}} para {{to}}.',
        worse: 'Piorou {{change}}: de {{from}} para {{to}}.',
        same: 'Igual, pelo que as suas rodadas mostram: cerca de {{usual}}.',
        tooLittle:
            'Ainda há pouco para comparar. Faça o treino de hoje todos os dias. Dias que faltam: cerca de {{days}}.',
        method: 'Só se comparam rodadas com o mesmo padrão, clique e entrada, levando em conta o andamento.',
        harder: 'Nos últimos 7 dias você tocou material mais difícil, o que baixa a precisão.',
        easier: 'Nos últimos 7 dias você tocou material mais fácil, o que sobe a precisão.',
    },
    practice: {
        gentle: 'A sua medição diária e um começo leve.',
        innerClock: 'A sua medição diária e o relógio interno, já que nenhum hábito se destaca.',
        habit: 'A sua medição diária e o hábito mais persistente: {{habit}}',
    },
    summary: {
        thread: '{{habit}}. Etapas em que apareceu: {{part}} de {{whole}}.',
        noThread: 'Nenhum hábito se repetiu nas etapas.',
    },
};
