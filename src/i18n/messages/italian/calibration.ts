export const calibration = {
    route: {
        title: 'Uscita audio',
        speaker: 'Altoparlante',
        wired: 'Cuffie con filo',
        bluetooth: 'Bluetooth',
        other: 'Altra uscita',
        calibrated: 'Calibrata: {{offset}}',
        uncalibrated: 'Non calibrata',
        reported: 'Non calibrata. Il sistema indica {{offset}}.',
        today: 'oggi',
        daysAgo_one: '{{count}} giorno fa',
        daysAgo_many: '{{count}} di giorni fa',
        daysAgo_other: '{{count}} giorni fa',
        pick: 'Scegli da dove ascolti. Ogni uscita ha la sua calibrazione.',
        borrowed: 'Non calibrato. Usa i {{offset}} del tocco.',
    },
    calibration: {
        title: 'Calibrazione',
        instruction: 'Chiudi gli occhi e batti insieme ai 16 click, così come li senti.',
        listening: 'Batti su ciò che senti',
        progress: 'Avanzamento',
        measured: 'I tuoi tocchi rispetto al click',
        steadiness: 'Metà dei tuoi tocchi era entro {{wobble}} da questo valore.',
        willSave: 'Nelle prove con questa uscita verranno sottratti {{offset}}.',
        negative:
            'Hai anticipato il click, come quasi tutti. È un’abitudine su cui lavorare, non una latenza, quindi verrà salvato il valore 0 ms.',
        overRange:
            'È più latenza di quanta l’app possa sottrarre, quindi verrà salvato il valore {{offset}}. Con un altoparlante o un cavo i punteggi saranno più corretti.',
        tooFew: 'Troppo pochi tocchi. Entra al più tardi al quarto click e continua fino alla fine.',
        tooUneven:
            'I tocchi erano troppo irregolari per misurarli. Tocca una volta a ogni click, nel modo più regolare possibile.',
        twoWays:
            'I tuoi tocchi possono essere in anticipo di {{early}} o in ritardo di {{late}}: a questo tempo suona uguale. Parti dal primo click e fermati al sedicesimo.',
        unsure: 'I tuoi tocchi variavano, quindi il margine di errore è di circa ±{{size}}. Riprova per un valore più preciso.',
        whichOutput: 'Da dove ascolti?',
        isItBluetooth:
            'È molta latenza per un altoparlante. È Bluetooth? Se sì, sceglilo prima di salvare.',
        stillOther:
            'È molta latenza per un altoparlante. Sposta l’audio sull’altoparlante integrato e premi Riprova.',
        partLead: 'Tua abitudine',
        partDelay: 'Latenza sottratta',
        leadUnknown: 'Da misurare',
        speakerTitle: 'Ora con l’altoparlante',
        speakerWhy:
            'Quasi tutti anticipano un po’ il click. L’altoparlante mostra di quanto, così ottieni lo stesso punteggio con ogni uscita.',
        speakerHow:
            'Sposta l’audio sull’altoparlante integrato, poi batti insieme ad altri 16 click.',
        skip: 'Salta',
        switchBack: 'Riporta l’audio su: {{output}}.',
        done: 'Fine',
        profiles: 'Uscite salvate',
        remove: 'Rimuovi {{name}}',
        removeTitle: 'Rimuovere la calibrazione?',
        removeBody: 'Nelle prove con questa uscita ({{name}}) la latenza non verrà più sottratta.',
        partTapped: 'I tuoi tocchi',
        tapAlong: 'Batti a tempo',
        notNeeded: 'Qui il microfono sente il click, quindi non serve calibrare.',
        mayBeDrag:
            'Può essere la latenza dell’altoparlante, oppure batti in ritardo. Misura lo chiarisce.',
        leadOnly:
            'L’altoparlante mantiene la sua latenza. Questi tocchi mostrano solo la tua abitudine.',
        isSameOutput: 'È la stessa uscita?',
        replacesMeasured: 'Sostituire la latenza misurata?',
        replaceBody: '{{output}} passerebbe da {{before}} a {{after}}.',
        measuredIsTruer:
            'La latenza salvata è stata misurata col microfono, che è più preciso dei tocchi.',
        replace: 'Sostituisci',
        earlierRuns: 'Prove valutate prima di conoscere la tua abitudine: {{runs}}',
        rescoreRuns: 'Ricalcola',
        rescoredRuns: 'Ricalcolate: {{runs}}',
    },
    measure: {
        action: 'Misura',
        how: 'Il microfono trova la latenza. In qualsiasi momento tra i click, picchietta il pad con l’unghia, oppure colpisci il tasto o il pad MIDI.',
        howByClicks: 'Il microfono trova la latenza dai soli click. Serve solo con le cuffie.',
        earpiece: 'Tieni un auricolare sul microfono finché i click non finiscono.',
        keepQuiet: 'Silenzio: ascolto il click',
        knock: 'Picchietta tra i click',
        knocksHeard: 'Colpi sentiti: {{knocks}}',
        delay: 'Latenza misurata',
        noClick: 'Il microfono non ha sentito il click. Alza il volume.',
        tooFewKnocks:
            'Troppo pochi colpi. Picchietta circa una volta al secondo finché i click non finiscono.',
        knocksUnheard:
            'Il microfono ha sentito troppo pochi colpi. Picchietta più forte, con l’unghia.',
        disagree:
            'Le latenze rilevate non concordano. Riprova in un posto tranquillo, vicino al microfono.',
        callMode:
            'Il microfono ha messo le cuffie in modalità chiamata, con una latenza diversa da quella della musica. Batti invece a tempo.',
        private: 'L’audio non viene mai salvato né inviato.',
    },
};
