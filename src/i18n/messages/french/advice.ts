export const advice = {
    advice: {
        'too-few':
            'Trop peu de frappes pour évaluer ta mise en place : tape une fois sur chaque note.',
        'too-many':
            'Bien plus de frappes que de notes, impossible d’évaluer ta mise en place : tape une fois sur chaque note.',
        'off-beat': 'Tes frappes n’ont pas suivi le rythme : écoute-le dans Étudier, ou ralentis.',
        delay: 'Tes frappes sont en retard d’environ {{size}}, ce qui semble venir de la latence du casque plutôt que de ton jeu.',
        'over-calibrated':
            'Tes frappes sont en avance d’environ {{size}}, le calibrage ne convient donc plus : vérifie la sortie ou recalibre.',
        rushing: 'Tu presses de {{size}} : détends-toi et laisse le clic venir à toi.',
        dragging: 'Tu traînes de {{size}} : bouge avec la pulsation au lieu de réagir au clic.',
        'note-early': '{{note}} arrive {{size}} plus tôt que le reste : attends jusqu’au bout.',
        'note-late':
            '{{note}} arrive {{size}} plus tard que le reste : prépare ton geste plus tôt.',
        straight:
            'Les notes swinguées arrivent {{size}} trop tôt, c’est donc binaire et non ternaire : compte des triolets et tape la dernière note.',
        'note-missed': '{{note}} manque ({{part}} sur {{whole}}) : compte à voix haute en tapant.',
        skipping:
            'Notes sans frappe : {{part}} sur {{whole}}. Ralentis jusqu’à pouvoir toutes les jouer.',
        doubled:
            'Frappes doublées : {{part}} sur {{whole}}. Tape d’un seul doigt et relève-le bien.',
        'extra-taps':
            'Frappes en trop : {{part}}. Compte entre les notes, mais ne tape que le rythme.',
        speeding:
            'Tu as joué à {{tempo}} et pris {{size}} d’avance entre le début et la fin : écoute jusqu’à la dernière mesure.',
        slowing:
            'Tu as joué à {{tempo}} et pris {{size}} de retard entre le début et la fin : garde ton énergie jusqu’à la dernière mesure.',
        speedingAlone:
            'Sans le clic, tu as accéléré à {{tempo}} : compte les subdivisions pendant le silence.',
        slowingAlone:
            'Sans le clic, tu as ralenti à {{tempo}} : continue de bouger avec la pulsation pendant le silence.',
        uneven: 'Tes frappes varient de {{size}} dans les deux sens : compte les subdivisions et garde un petit geste.',
        clean: 'Propre et régulier.',
        'no-habit': 'Aucune habitude ne ressort dans cette partie.',
        either: 'Tes frappes collent autant à {{first}} qu’à {{second}}. Commence sur la première note et arrête-toi sur la dernière pour trancher.',
        'maybe-delay':
            'Le casque a peut-être environ {{size}} de latence, ou bien tes frappes sont décalées par rapport au clic.',
        tooShort: 'Trop peu de notes pour évaluer ta mise en place : joue plus de mesures.',
        stopping:
            'Tes frappes se sont arrêtées avec le clic : continue de taper pendant les mesures muettes.',
        wavering:
            'Sans le clic, le tempo n’a pas tenu ({{tempo}}) : compte les subdivisions pendant le silence.',
    },
    innerClock: {
        title: 'Ton tempo dans les mesures muettes',
        set: 'Le clic était à {{tempo}}',
        untapped:
            'Continue de taper pendant les mesures muettes pour voir le tempo que tu tiens sans aide.',
        cameBack: 'Après le silence {{number}}',
        aloneSpread: 'Dispersion sans clic',
        pacedSpread: 'Dispersion avec clic',
        tooSparse:
            'Ces mesures muettes ont trop peu de notes pour donner un tempo : choisis-en plus.',
        keepTapping: 'Continue de taper dans le silence',
    },
    habit: {
        rushing: 'Jeu en avance',
        dragging: 'Jeu en retard',
        uneven: 'Frappes irrégulières',
        speeding: 'Accélération',
        slowing: 'Ralentissement',
        doubled: 'Frappes doublées',
        skipping: 'Notes sautées',
        'extra-taps': 'Frappes en trop',
        'note-early': '{{note}}, en avance',
        'note-late': '{{note}}, en retard',
        'note-missed': '{{note}}, sans frappe',
        stopping: 'Arrêt dans les mesures muettes',
        wavering: 'Tempo instable',
    },
    praise: {
        tight: 'Bravo : tes frappes sont en place, avec seulement {{size}} de dispersion.',
        steady: 'Bravo : tes frappes sont régulières, avec {{size}} de dispersion.',
        centred: 'Bravo : en moyenne, tu es pile sur le temps.',
    },
    note: {
        beat: 'Le temps {{number}}',
        eighth: 'La croche {{number}}',
        e: 'Le « e » du {{number}}',
        and: 'Le « et » du {{number}}',
        a: 'Le « a » du {{number}}',
        trip: 'Le « o » du triolet du {{number}}',
        let: 'Le « let » du triolet du {{number}}',
        everyE: 'Le « e » de chaque temps',
        everyAnd: 'Le « et » de chaque temps',
        everyA: 'Le « a » de chaque temps',
        everyTrip: 'Le « o » de chaque triolet',
        everyLet: 'Chaque note swinguée',
        between: 'Chaque note entre les temps',
        inBar: '{{note}} de la mesure {{bar}}',
        everyLastTriplet: 'Le « let » de chaque triolet',
    },
};
