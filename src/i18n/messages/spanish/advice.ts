export const advice = {
    advice: {
        'too-few': 'Hay muy pocos toques para evaluar tu precisión: toca una vez en cada nota.',
        'too-many':
            'Hubo muchos más toques que notas y no se puede evaluar tu precisión: toca una vez en cada nota.',
        'off-beat': 'Tus toques no siguieron el patrón: escúchalo en Ensayar o baja el tempo.',
        delay: 'Tus toques llegan unos {{size}} tarde, lo que parece deberse a la latencia de los auriculares y no a ti.',
        'over-calibrated':
            'Tus toques llegan unos {{size}} antes, así que la calibración ya no sirve: revisa la salida o vuelve a calibrar.',
        rushing: 'Te adelantas {{size}}: relájate y deja que el clic venga a ti.',
        dragging: 'Te atrasas {{size}}: muévete con el pulso en vez de reaccionar al clic.',
        'note-early': '{{note}} llega {{size}} antes que el resto: espera a su momento, sin prisa.',
        'note-late': '{{note}} llega {{size}} después que el resto: prepara el gesto antes.',
        straight:
            'Las notas con swing llegan {{size}} antes y suena recto, sin swing: cuenta tresillos y toca la última nota.',
        'note-missed':
            '{{note}} se queda sin tocar ({{part}} de {{whole}}): cuenta en voz alta mientras tocas.',
        skipping:
            'Notas sin tocar: {{part}} de {{whole}}. Baja el tempo hasta que te salgan todas.',
        doubled: 'Toques dobles: {{part}} de {{whole}}. Toca con un solo dedo y levántalo bien.',
        'extra-taps': 'Toques de más: {{part}}. Cuenta entre las notas, pero toca solo el patrón.',
        speeding:
            'Tocaste a {{tempo}} y te adelantaste {{size}} entre el principio y el final: sigue escuchando hasta el último compás.',
        slowing:
            'Tocaste a {{tempo}} y te atrasaste {{size}} entre el principio y el final: mantén la energía hasta el último compás.',
        speedingAlone:
            'Sin el clic aceleraste a {{tempo}}: cuenta las subdivisiones durante el silencio.',
        slowingAlone:
            'Sin el clic bajaste a {{tempo}}: sigue moviéndote con el pulso durante el silencio.',
        uneven: 'Tus toques varían {{size}} hacia ambos lados: cuenta las subdivisiones y haz movimientos pequeños.',
        clean: 'Limpio y estable.',
        'no-habit': 'En esta ronda no destaca ningún hábito.',
        either: 'Los toques encajan casi igual con {{first}} que con {{second}}. Empieza en la primera nota y para en la última para saber cuál es.',
        'maybe-delay':
            'Puede que los auriculares tengan unos {{size}} de latencia, o que tus toques vayan desplazados respecto al clic.',
        tooShort: 'Hay muy pocas notas para evaluar tu precisión: toca más compases.',
        stopping: 'Paraste al callar el clic: sigue tocando en los compases mudos.',
        wavering:
            'Sin el clic no mantuviste el tempo ({{tempo}}): cuenta las subdivisiones durante el silencio.',
    },
    innerClock: {
        title: 'Tu tempo en los compases mudos',
        set: 'El clic iba a {{tempo}}',
        untapped: 'Sigue tocando en los compases mudos para ver qué tempo mantienes sin ayuda.',
        cameBack: 'Tras el silencio {{number}}',
        aloneSpread: 'Dispersión sin clic',
        pacedSpread: 'Dispersión con clic',
        tooSparse: 'Estos compases mudos tienen muy pocas notas para mostrar un tempo: elige más.',
        keepTapping: 'Sigue tocando en el silencio',
    },
    habit: {
        rushing: 'Adelantarse',
        dragging: 'Atrasarse',
        uneven: 'Toques irregulares',
        speeding: 'Acelerar',
        slowing: 'Frenar',
        doubled: 'Toques dobles',
        skipping: 'Notas saltadas',
        'extra-taps': 'Toques de más',
        'note-early': '{{note}}, con adelanto',
        'note-late': '{{note}}, con retraso',
        'note-missed': '{{note}}, sin tocar',
        stopping: 'Parar en los compases mudos',
        wavering: 'Tempo inestable',
    },
    praise: {
        tight: 'Muy bien: tus toques son precisos, con solo {{size}} de dispersión.',
        steady: 'Muy bien: tus toques son estables, con {{size}} de dispersión.',
        centred: 'Muy bien: de media caes justo en el pulso.',
    },
    note: {
        beat: 'El tiempo {{number}}',
        eighth: 'La corchea {{number}}',
        e: 'La «e» del {{number}}',
        and: 'La «y» del {{number}}',
        a: 'La «a» del {{number}}',
        trip: 'La «y» del tresillo del {{number}}',
        let: 'La «a» del tresillo del {{number}}',
        everyE: 'La «e» de cada tiempo',
        everyAnd: 'La «y» de cada tiempo',
        everyA: 'La «a» de cada tiempo',
        everyTrip: 'La «y» de cada tresillo',
        everyLet: 'Cada nota con swing',
        between: 'Cada nota entre los tiempos',
        inBar: '{{note}} del compás {{bar}}',
        everyLastTriplet: 'La «a» de cada tresillo',
    },
};
