export const progress = {
    next: {
        slower: 'Plus lent : {{tempo}}',
        faster: 'Plus vite : {{tempo}}',
    },
    tip: {
        slower: 'Joue-le maintenant plus lentement, en comptant les subdivisions à voix haute.',
        faster: 'Tu peux monter le tempo.',
        sparser: 'Joue maintenant avec moins de clics, et porte toi-même la pulsation.',
        silent: 'Ajoute maintenant une mesure muette, et vois où tu en es au retour du clic.',
        easier: 'Remets maintenant plus de clic, jusqu’à te sentir à l’aise.',
        learn: 'Joue-le maintenant en boucle dans Étudier, jusqu’à ce que tes frappes couvrent le clic.',
    },
};
