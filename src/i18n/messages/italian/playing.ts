export const playing = {
    play: {
        pause: 'Pausa',
        ready: 'Preparati',
        countIn: 'Preconteggio',
        pad: 'Tocca qui',
        keys: 'o premi Spazio o una lettera',
        combo: 'Combo',
        bar: 'Battuta {{bar}} di {{bars}}',
        timeline: 'Linea temporale di battiti e tocchi',
        suggestion: 'Il Bluetooth ritarda il click.',
        delay: 'Batti {{delay}} dopo il click. L’audio è in ritardo?',
        silenceNext: 'Poi silenzio',
        silentBars: 'Battute mute',
        keepGoing: 'Tieni il tempo',
        cameBack: 'Al rientro',
        lastStep: 'Ultimo passo: {{grade}}',
        paused: 'In pausa',
        continue: 'Continua',
        nextStep: 'Prossimo: {{setup}}',
    },
    learn: {
        title: 'Impara',
        joinIn: 'Ascolta, poi entra',
        drift: 'Scarto',
        spread: 'Dispersione',
        timeUp: 'Sono passati dieci minuti.',
        unscored: 'Impara · senza punteggio',
        streak: 'Solo una prova valutata mantiene la serie.',
        settling: 'Nuovo tempo',
    },
    stopped: {
        title: 'Prova interrotta',
        unsaved: 'Questo tentativo non è stato salvato.',
        paused: 'Hai messo in pausa.',
        background: 'L’app è passata in background.',
        routeChanged: 'L’uscita audio è cambiata.',
        interrupted: 'Una chiamata, una sveglia o un’altra app ha interrotto l’audio.',
        stalled: 'L’audio si è bloccato, quindi non è stato possibile misurare i tuoi tocchi.',
        jumped: 'L’audio è saltato, quindi non è stato possibile misurare i tuoi tocchi.',
        noAudio:
            'L’audio non è partito. Chiudi eventuali chiamate, controlla l’uscita e premi Riprova.',
        blurredTimer:
            'Questo browser rende impreciso il suo timer per la privacy, quindi non è possibile misurare i tocchi. Disattiva la protezione dal fingerprinting per questo sito o usa un altro browser.',
        needsCalibration:
            '{{output}}: manca ancora la calibrazione. Calibra per avere punteggi corretti.',
        insecure:
            'Il microfono funziona solo su una pagina sicura. Apri l’app da un indirizzo https://.',
        microphoneDenied:
            'Il microfono non è consentito. Dai il permesso a questa app o sito nelle impostazioni.',
        microphoneMissing: 'Nessun microfono trovato. Collegane uno.',
        microphoneLost: 'Il microfono è stato scollegato. Ricollegalo.',
        silence:
            'Il microfono dà solo silenzio. Riattivalo, chiudi le app che lo usano o scollega le cuffie Bluetooth.',
        streamGap:
            'Il suono del microfono si è interrotto e i colpi non si sono potuti misurare. Chiudi le altre app e riprova.',
        tooNoisy:
            'La stanza è troppo rumorosa. Trova un posto più tranquillo e fai silenzio durante la prova del suono.',
        clickTooLoud: 'Il click copre i tuoi colpi. Abbassa il volume o usa le cuffie.',
        clickLost:
            'Il microfono ha perso il click. Tieni alto il volume e il dispositivo fermo e scoperto.',
        processed:
            'Questo dispositivo filtra il suono del microfono. Disattiva la riduzione del rumore o l’isolamento vocale nelle impostazioni, o usa un altro microfono.',
        midiDenied:
            'Il MIDI non è consentito. Collega il dispositivo e dai il permesso a questo sito nelle impostazioni del browser.',
        midiMissing: 'Nessun dispositivo MIDI trovato. Collegane uno.',
        midiLost: 'Il dispositivo MIDI è stato scollegato. Ricollegalo.',
    },
};
