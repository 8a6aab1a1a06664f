export const advice = {
    advice: {
        'too-few': 'Troppo pochi tocchi per valutare il tuo timing: tocca una volta a ogni nota.',
        'too-many':
            'C’erano molti più tocchi che note, quindi non si può valutare il tuo timing: tocca una volta a ogni nota.',
        'off-beat': 'I tuoi tocchi non seguivano il ritmo: ascoltalo in Impara o rallenta.',
        delay: 'I tuoi tocchi sono in ritardo di circa {{size}}, il che sembra dipendere dalla latenza delle cuffie più che da come suoni.',
        'over-calibrated':
            'I tuoi tocchi sono in anticipo di circa {{size}}, quindi la calibrazione non vale più: controlla l’uscita o ricalibra.',
        rushing: 'Corri e anticipi di {{size}}: rilassati e lascia che il click venga da te.',
        dragging:
            'Resti indietro di {{size}}: muoviti con la pulsazione invece di reagire al click.',
        'note-early': '{{note}} arriva {{size}} prima del resto: aspetta fino in fondo.',
        'note-late': '{{note}} arriva {{size}} dopo il resto: prepara prima il gesto.',
        straight:
            'Le note swingate arrivano {{size}} in anticipo, quindi suoni dritto, senza swing: conta le terzine e batti l’ultima nota.',
        'note-missed': '{{note}} manca ({{part}} su {{whole}}): conta ad alta voce mentre batti.',
        skipping:
            'Note senza tocco: {{part}} su {{whole}}. Rallenta finché riesci a suonarle tutte.',
        doubled: 'Tocchi doppi: {{part}} su {{whole}}. Batti con un solo dito e sollevalo bene.',
        'extra-taps': 'Tocchi in più: {{part}}. Conta tra le note, ma batti solo il ritmo.',
        speeding:
            'Hai suonato a {{tempo}} e dall’inizio alla fine hai accumulato {{size}} di anticipo: ascolta fino all’ultima battuta.',
        slowing:
            'Hai suonato a {{tempo}} e dall’inizio alla fine hai accumulato {{size}} di ritardo: mantieni l’energia fino all’ultima battuta.',
        speedingAlone:
            'Senza il click hai accelerato a {{tempo}}: conta le suddivisioni durante il silenzio.',
        slowingAlone:
            'Senza il click hai rallentato a {{tempo}}: continua a muoverti con la pulsazione durante il silenzio.',
        uneven: 'I tuoi tocchi variano di {{size}} in entrambi i sensi: conta le suddivisioni e mantieni piccolo il gesto.',
        clean: 'Pulito e stabile.',
        'no-habit': 'In questa prova non spicca nessuna abitudine.',
        either: 'I tocchi corrispondono sia a {{first}} sia a {{second}}. Parti dalla prima nota e fermati sull’ultima per capire quale vale.',
        'maybe-delay':
            'Forse le cuffie hanno circa {{size}} di latenza, oppure i tuoi tocchi sono sfasati rispetto al click.',
        tooShort: 'Troppo poche note per valutare il tuo timing: suona più battute.',
        stopping: 'Hai smesso insieme al click: continua a battere nelle battute mute.',
        wavering:
            'Senza il click non hai tenuto il tempo ({{tempo}}): conta le suddivisioni durante il silenzio.',
    },
    innerClock: {
        title: 'Tempo tenuto nelle battute mute',
        set: 'Il click era a {{tempo}}',
        untapped: 'Continua a battere nelle battute mute per vedere che tempo tieni senza aiuto.',
        cameBack: 'Dopo il silenzio {{number}}',
        aloneSpread: 'Dispersione senza click',
        pacedSpread: 'Dispersione col click',
        tooSparse:
            'Queste battute mute hanno troppo poche note per mostrare un tempo: scegline di più.',
        keepTapping: 'Continua a battere nel silenzio',
    },
    habit: {
        rushing: 'Correre',
        dragging: 'Restare indietro',
        uneven: 'Tocchi irregolari',
        speeding: 'Accelerare',
        slowing: 'Rallentare',
        doubled: 'Tocchi doppi',
        skipping: 'Note saltate',
        'extra-taps': 'Tocchi in più',
        'note-early': '{{note}}, in anticipo',
        'note-late': '{{note}}, in ritardo',
        'note-missed': '{{note}}, mancante',
        stopping: 'Fermarsi nelle battute mute',
        wavering: 'Tempo instabile',
    },
    praise: {
        tight: 'Ben fatto: i tuoi tocchi sono precisi, con appena {{size}} di dispersione.',
        steady: 'Ben fatto: i tuoi tocchi sono stabili, con {{size}} di dispersione.',
        centred: 'Ben fatto: in media sei proprio a tempo.',
    },
    note: {
        beat: 'Il movimento {{number}}',
        eighth: 'L’ottavo {{number}}',
        e: 'La «i» del movimento {{number}}',
        and: 'La «e» del movimento {{number}}',
        a: 'La «a» del movimento {{number}}',
        trip: 'La «zi» della terzina sul movimento {{number}}',
        let: 'La «na» della terzina sul movimento {{number}}',
        everyE: 'La «i» di ogni movimento',
        everyAnd: 'La «e» di ogni movimento',
        everyA: 'La «a» di ogni movimento',
        everyTrip: 'La «zi» di ogni terzina',
        everyLet: 'Ogni nota swingata',
        between: 'Ogni nota tra i movimenti',
        inBar: '{{note}} della battuta {{bar}}',
        everyLastTriplet: 'La «na» di ogni terzina',
    },
};
