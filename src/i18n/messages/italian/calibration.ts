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
        partMeasured: 'Misurato',
        partHabit: 'Tua abitudine',
        partDelay: 'Latenza sottratta',
        habitUnknown: 'Da misurare',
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
    },
};
