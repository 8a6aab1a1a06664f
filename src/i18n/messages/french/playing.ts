export const playing = {
    play: {
        pause: 'Pause',
        ready: 'Prépare-toi',
        countIn: 'Décompte',
        pad: 'Tape ici',
        keys: 'ou appuie sur Espace ou une lettre',
        combo: 'Combo',
        bar: 'Mesure {{bar}} sur {{bars}}',
        timeline: 'Chronologie des temps et des frappes',
        suggestion: 'Le Bluetooth retarde le clic.',
        delay: 'Tu tapes {{delay}} trop tard. Le son est-il retardé ?',
        silenceNext: 'Silence en vue',
        silentBars: 'Mesures muettes',
        keepGoing: 'Garde le tempo',
        cameBack: 'Au retour',
        lastStep: 'Étape d’avant : {{grade}}',
        paused: 'En pause',
        continue: 'Continuer',
        nextStep: 'À suivre : {{setup}}',
    },
    learn: {
        title: 'Étudier',
        joinIn: 'Écoute, puis lance-toi',
        drift: 'Décalage',
        spread: 'Dispersion',
        timeUp: 'Cela fait dix minutes.',
        unscored: 'Étudier · sans score',
        streak: 'Seule une partie notée garde ta série.',
        settling: 'Nouveau tempo',
    },
    stopped: {
        title: 'Partie arrêtée',
        unsaved: 'Cet essai n’a pas été enregistré.',
        paused: 'Tu as mis en pause.',
        background: 'L’appli est passée en arrière-plan.',
        routeChanged: 'La sortie audio a changé.',
        interrupted: 'Un appel, une alarme ou une autre appli a interrompu le son.',
        stalled: 'Le son s’est bloqué, tes frappes n’ont donc pas pu être mesurées.',
        jumped: 'Le son a sauté, tes frappes n’ont donc pas pu être mesurées.',
        noAudio:
            'Le son n’a pas démarré. Termine tout appel, vérifie ta sortie, puis appuie sur Rejouer.',
        blurredTimer:
            'Ce navigateur brouille son horloge pour protéger ta vie privée : les frappes ne peuvent pas être mesurées. Désactive sa protection contre les empreintes numériques pour ce site, ou change de navigateur.',
        needsCalibration: '{{output}} : pas encore de calibrage. Calibre pour des scores justes.',
        insecure:
            'Le micro ne fonctionne que sur une page sécurisée. Ouvre l’appli à une adresse https://.',
        microphoneDenied:
            'Le micro n’est pas autorisé. Autorise cette appli ou ce site dans tes réglages.',
        microphoneMissing: 'Aucun micro trouvé. Branches-en un.',
        microphoneLost: 'Le micro a été déconnecté. Rebranche-le.',
        silence:
            'Le micro ne donne que du silence. Réactive-le, ferme les applis qui l’utilisent ou déconnecte ton casque Bluetooth.',
        streamGap:
            'Le son du micro s’est coupé, tes frappes n’ont pas pu être mesurées. Ferme les autres applis et réessaie.',
        tooNoisy:
            'La pièce est trop bruyante. Trouve un endroit plus calme et ne fais pas de bruit pendant le test du son.',
        clickTooLoud: 'Le clic couvre tes frappes. Baisse le volume ou mets un casque.',
        clickLost:
            'Le micro a perdu le clic. Garde le volume haut, et l’appareil immobile et dégagé.',
        processed:
            'Cet appareil filtre le son du micro. Désactive la réduction de bruit ou l’isolement de la voix dans ses réglages, ou change de micro.',
        midiDenied:
            'Le MIDI n’est pas autorisé. Branche ton appareil et autorise ce site dans les réglages du navigateur.',
        midiMissing: 'Aucun appareil MIDI trouvé. Branches-en un.',
        midiLost: 'L’appareil MIDI a été débranché. Rebranche-le.',
    },
};
