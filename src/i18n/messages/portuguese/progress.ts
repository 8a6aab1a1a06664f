export const progress = {
    next: {
        slower: 'Mais lento: {{tempo}}',
        faster: 'Mais rápido: {{tempo}}',
    },
    tip: {
        slower: 'Agora toque mais devagar e conte as subdivisões em voz alta.',
        faster: 'Já pode aumentar o andamento.',
        sparser: 'Agora toque com menos cliques e sustente você o pulso.',
        silent: 'Agora acrescente um compasso mudo e veja onde está quando o clique volta.',
        easier: 'Agora traga mais clique de volta, até ganhar segurança.',
        learn: 'Agora repita em Estudar até os seus toques cobrirem o clique.',
    },
};
