export const playing = {
    play: {
        pause: 'Pausar',
        ready: 'Prepare-se',
        countIn: 'Contagem',
        pad: 'Toque aqui',
        keys: 'ou pressione Espaço ou qualquer letra',
        combo: 'Combo',
        bar: 'Compasso {{bar}} de {{bars}}',
        timeline: 'Linha do tempo de batidas e toques',
        suggestion: 'O Bluetooth atrasa o clique.',
        delay: 'Você toca {{delay}} depois. O som está atrasado?',
        silenceNext: 'Vem silêncio',
        silentBars: 'Compassos mudos',
        keepGoing: 'Mantenha o ritmo',
        cameBack: 'Na volta',
        lastStep: 'Última etapa: {{grade}}',
        paused: 'Em pausa',
        continue: 'Continuar',
        nextStep: 'Próxima: {{setup}}',
    },
    learn: {
        title: 'Estudar',
        joinIn: 'Ouça e depois entre',
        drift: 'Desvio',
        spread: 'Variação',
        timeUp: 'Já se passaram dez minutos.',
        unscored: 'Estudar · sem pontuação',
        streak: 'Só uma rodada pontuada mantém a sequência.',
        settling: 'Novo andamento',
    },
    stopped: {
        title: 'Interrompido',
        unsaved: 'Esta tentativa não foi salva.',
        paused: 'Você pausou.',
        background: 'O app passou para segundo plano.',
        routeChanged: 'A saída de som mudou.',
        interrupted: 'Uma chamada, um alarme ou outro app interrompeu o som.',
        stalled: 'O som parou e não foi possível medir os seus toques.',
        jumped: 'O som saltou e não foi possível medir os seus toques.',
        noAudio:
            'O som não começou. Encerre qualquer chamada, verifique a saída e toque em Repetir.',
        blurredTimer:
            'Este navegador reduz a precisão do relógio por privacidade, por isso não é possível medir os toques. Desative a proteção contra impressão digital neste site ou use outro navegador.',
        needsCalibration: '{{output}}: ainda sem calibração. Calibre para ter resultados exatos.',
        insecure:
            'O microfone só funciona em uma página segura. Abra o app em um endereço https://.',
        microphoneDenied:
            'O microfone não está permitido. Dê permissão a este app ou site nos ajustes.',
        microphoneMissing: 'Nenhum microfone encontrado. Conecte um.',
        microphoneLost: 'O microfone foi desconectado. Conecte-o de novo.',
        silence:
            'O microfone só dá silêncio. Tire-o do mudo, feche os apps que o usam ou desconecte o fone Bluetooth.',
        streamGap:
            'O som do microfone falhou e não foi possível medir suas batidas. Feche outros apps e repita.',
        tooNoisy:
            'O ambiente está barulhento demais. Procure um lugar mais calmo e faça silêncio no teste de som.',
        clickTooLoud: 'O clique encobre suas batidas. Abaixe o volume ou use fones.',
        clickLost:
            'O microfone perdeu o clique. Mantenha o volume alto e o aparelho parado e descoberto.',
        processed:
            'Este aparelho filtra o som do microfone. Desative a supressão de ruído ou o isolamento de voz nos ajustes, ou use outro microfone.',
        midiDenied:
            'O MIDI não está permitido. Conecte seu dispositivo e dê permissão a este site nos ajustes do navegador.',
        midiMissing: 'Nenhum dispositivo MIDI encontrado. Conecte um.',
        midiLost: 'O dispositivo MIDI foi desconectado. Conecte-o de novo.',
    },
};
