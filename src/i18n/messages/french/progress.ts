export const progress = {
    next: {
        slower: 'Plus lent : {{tempo}}',
        faster: 'Plus vite : {{tempo}}',
        again: 'Continue de frapper',
    },
    tip: {
        slower: 'Joue-le maintenant plus lentement, en comptant les subdivisions à voix haute.',
        faster: 'Tu peux monter le tempo.',
        sparser: 'Joue maintenant avec moins de clics, et porte toi-même la pulsation.',
        silent: 'Ajoute maintenant une mesure muette, et vois où tu en es au retour du clic.',
        easier: 'Remets maintenant plus de clic, jusqu’à te sentir à l’aise.',
        learn: 'Joue-le maintenant en boucle dans Étudier, jusqu’à ce que tes frappes couvrent le clic.',
        again: 'Rejoue-le maintenant, en frappant pendant tout le silence.',
    },
    progress: {
        title: 'Progrès',
        better: 'Mieux de {{change}} : de {{from}} à {{to}}.',
        worse: 'Moins bien de {{change}} : de {{from}} à {{to}}.',
        same: 'Pareil, autant que tes parties le montrent : environ {{usual}}.',
        tooLittle:
            'Encore trop peu à comparer. Joue la séance du jour chaque jour. Jours restants : environ {{days}}.',
        method: 'Seules les parties de même rythme, même clic et même entrée sont comparées, compte tenu du tempo.',
        harder: 'Ces 7 derniers jours, tu as joué plus difficile, ce qui fait baisser la précision.',
        easier: 'Ces 7 derniers jours, tu as joué plus facile, ce qui fait monter la précision.',
    },
    practice: {
        gentle: 'Ton contrôle quotidien, puis un début en douceur.',
        innerClock:
            'Ton contrôle quotidien, puis ton horloge interne, car aucune habitude ne ressort.',
        habit: 'Ton contrôle quotidien, puis ton habitude la plus tenace : {{habit}}',
    },
    summary: {
        thread: '{{habit}}. Étapes concernées : {{part}} sur {{whole}}.',
        noThread: 'Aucune habitude n’a traversé les étapes.',
    },
};
