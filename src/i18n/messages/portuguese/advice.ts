export const advice = {
    advice: {
        'too-few': 'Poucos toques para avaliar o seu ritmo: toque uma vez em cada nota.',
        'too-many':
            'Houve muito mais toques do que notas, por isso não dá para avaliar o seu ritmo: toque uma vez em cada nota.',
        'off-beat':
            'Os seus toques não seguiram o padrão: ouça-o em Estudar ou reduza o andamento.',
        delay: 'Os seus toques chegam cerca de {{size}} depois, o que parece ser atraso dos fones, e não seu.',
        'over-calibrated':
            'Os seus toques chegam cerca de {{size}} antes, por isso a calibração já não serve: verifique a saída ou calibre de novo.',
        rushing: 'Você está adiantando {{size}}: relaxe e deixe o clique chegar.',
        dragging: 'Você está atrasando {{size}}: acompanhe a pulsação em vez de reagir ao clique.',
        'note-early':
            '{{note}} adianta {{size}} em relação ao resto: espere a hora certa, sem pressa.',
        'note-late': '{{note}} atrasa {{size}} em relação ao resto: prepare o movimento mais cedo.',
        straight:
            'As notas com swing chegam {{size}} antes, então soa reto, sem swing: conte tercinas e toque a última nota.',
        'note-missed':
            '{{note}} está faltando ({{part}} de {{whole}}): conte em voz alta enquanto toca.',
        skipping:
            'Notas sem toque: {{part}} de {{whole}}. Reduza o andamento até conseguir tocar todas.',
        doubled: 'Toques duplos: {{part}} de {{whole}}. Toque com um só dedo e levante-o bem.',
        'extra-taps': 'Toques a mais: {{part}}. Conte entre as notas, mas toque só o padrão.',
        speeding:
            'Você tocou a {{tempo}} e adiantou {{size}} do início ao fim: continue ouvindo até o último compasso.',
        slowing:
            'Você tocou a {{tempo}} e atrasou {{size}} do início ao fim: mantenha a energia até o último compasso.',
        speedingAlone:
            'Sem o clique, você acelerou para {{tempo}}: conte as subdivisões durante o silêncio.',
        slowingAlone:
            'Sem o clique, você caiu para {{tempo}}: continue se movendo com a pulsação durante o silêncio.',
        uneven: 'Os seus toques variam {{size}} para mais ou para menos: conte as subdivisões e faça movimentos curtos.',
        clean: 'Ritmo limpo e estável.',
        'no-habit': 'Nenhum hábito se destaca nesta rodada.',
        either: 'Os toques combinam tanto com {{first}} quanto com {{second}}. Comece na primeira nota e pare na última para saber qual é.',
        'maybe-delay':
            'Os fones podem ter cerca de {{size}} de atraso, ou os seus toques podem estar deslocados em relação ao clique.',
        tooShort: 'Poucas notas para avaliar o seu ritmo: toque mais compassos.',
        stopping: 'Você parou junto com o clique: continue tocando nos compassos mudos.',
        wavering:
            'Sem o clique, você não manteve o andamento ({{tempo}}): conte as subdivisões durante o silêncio.',
    },
    innerClock: {
        title: 'Andamento nos compassos mudos',
        set: 'O clique estava a {{tempo}}',
        untapped:
            'Continue tocando nos compassos mudos para ver o andamento que você mantém sem ajuda.',
        cameBack: 'Após o silêncio {{number}}',
        aloneSpread: 'Variação sem clique',
        pacedSpread: 'Variação com clique',
        tooSparse:
            'Estes compassos mudos têm poucas notas para mostrar um andamento: escolha mais deles.',
        keepTapping: 'Continue tocando no silêncio',
    },
    habit: {
        rushing: 'Adiantar',
        dragging: 'Atrasar',
        uneven: 'Toques irregulares',
        speeding: 'Acelerar',
        slowing: 'Desacelerar',
        doubled: 'Toques duplos',
        skipping: 'Notas puladas',
        'extra-taps': 'Toques a mais',
        'note-early': '{{note}}, adiantando',
        'note-late': '{{note}}, atrasando',
        'note-missed': '{{note}}, faltando',
        stopping: 'Parar nos compassos mudos',
        wavering: 'Andamento instável',
    },
    praise: {
        tight: 'Muito bem: os seus toques são precisos, com apenas {{size}} de variação.',
        steady: 'Muito bem: os seus toques são estáveis, com {{size}} de variação.',
        centred: 'Muito bem: em média, você está bem no tempo.',
    },
    note: {
        beat: 'O tempo {{number}}',
        eighth: 'A colcheia {{number}}',
        e: 'O “i” do {{number}}',
        and: 'O “e” do {{number}}',
        a: 'O “a” do {{number}}',
        trip: 'O “e” da tercina do {{number}}',
        let: 'O “a” da tercina do {{number}}',
        everyE: 'O “i” de cada tempo',
        everyAnd: 'O “e” de cada tempo',
        everyA: 'O “a” de cada tempo',
        everyTrip: 'O “e” de cada tercina',
        everyLet: 'Cada nota com swing',
        between: 'Cada nota entre os tempos',
        inBar: '{{note}} do compasso {{bar}}',
        everyLastTriplet: 'O “a” de cada tercina',
    },
};
