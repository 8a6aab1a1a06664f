export const calibration = {
    route: {
        title: 'Sortie audio',
        speaker: 'Haut-parleur',
        wired: 'Casque filaire',
        bluetooth: 'Bluetooth',
        other: 'Autre sortie',
        calibrated: 'Calibrée : {{offset}}',
        uncalibrated: 'Non calibrée',
        reported: 'Non calibrée. Le système indique {{offset}}.',
        today: 'aujourd’hui',
        daysAgo_one: 'il y a {{count}} jour',
        daysAgo_many: 'il y a {{count}} de jours',
        daysAgo_other: 'il y a {{count}} jours',
        pick: 'Choisis sur quoi tu écoutes. Chaque sortie garde son propre calibrage.',
    },
    calibration: {
        title: 'Calibrage',
        instruction: 'Ferme les yeux et tape sur les 16 clics tels que tu les entends.',
        listening: 'Tape à l’oreille',
        progress: 'Progression',
        measured: 'Tes frappes par rapport au clic',
        steadiness: 'La moitié de tes frappes étaient à {{wobble}} ou moins de cette valeur.',
        willSave: 'L’appli déduira {{offset}} des parties jouées sur cette sortie.',
        negative:
            'Tu as tapé avant le clic, comme la plupart des gens. C’est une habitude à travailler, pas une latence : la valeur enregistrée sera 0 ms.',
        overRange:
            'C’est plus de latence que l’appli ne peut en déduire : la valeur enregistrée sera {{offset}}. Un haut-parleur ou un câble donnera des scores plus justes.',
        tooFew: 'Trop peu de frappes. Commence au plus tard au quatrième clic et continue jusqu’à la fin.',
        tooUneven:
            'Les frappes étaient trop irrégulières pour être mesurées. Tape une fois sur chaque clic, le plus régulièrement possible.',
        twoWays:
            'Tes frappes ont soit {{early}} d’avance, soit {{late}} de retard : à ce tempo, cela sonne pareil. Commence au premier clic et arrête-toi au seizième.',
        unsure: 'Tes frappes ont varié, cette valeur n’est donc fiable qu’à ±{{size}} environ. Rejoue pour l’affiner.',
        whichOutput: 'Sur quoi écoutes-tu ?',
        isItBluetooth:
            'C’est beaucoup de latence pour un haut-parleur. Est-ce du Bluetooth ? Si oui, choisis-le avant d’enregistrer.',
        stillOther:
            'C’est beaucoup de latence pour un haut-parleur. Mets le son sur le haut-parleur intégré, puis appuie sur Rejouer.',
        partMeasured: 'Mesuré',
        partHabit: 'Ton habitude',
        partDelay: 'Latence déduite',
        habitUnknown: 'Pas encore mesurée',
        speakerTitle: 'Au tour du haut-parleur',
        speakerWhy:
            'La plupart des gens tapent un peu avant le clic. Le haut-parleur montre de combien, pour que ton jeu ait le même score sur chaque sortie.',
        speakerHow: 'Mets le son sur le haut-parleur intégré, puis tape sur 16 autres clics.',
        skip: 'Passer',
        switchBack: 'Remets le son sur : {{output}}.',
        done: 'Terminé',
        profiles: 'Sorties enregistrées',
        remove: 'Retirer {{name}}',
        removeTitle: 'Retirer ce calibrage ?',
        removeBody: 'La latence de cette sortie ({{name}}) ne sera plus déduite des parties.',
    },
};
