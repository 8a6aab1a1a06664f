export const calibration = {
    route: {
        title: 'Saída de som',
        speaker: 'Alto-falante',
        wired: 'Fones com fio',
        bluetooth: 'Bluetooth',
        other: 'Outra saída',
        calibrated: 'Calibrada: {{offset}}',
        uncalibrated: 'Sem calibração',
        reported: 'Sem calibração. O sistema indica {{offset}}.',
        today: 'hoje',
        daysAgo_one: 'há {{count}} dia',
        daysAgo_many: 'há {{count}} de dias',
        daysAgo_other: 'há {{count}} dias',
        pick: 'Escolha por onde está ouvindo. Cada saída tem a sua própria calibração.',
    },
    calibration: {
        title: 'Calibração',
        instruction: 'Feche os olhos e toque junto com os 16 cliques, tal como os ouve.',
        listening: 'Toque com o que ouve',
        progress: 'Progresso',
        measured: 'Os seus toques em relação ao clique',
        steadiness: 'Metade dos seus toques ficou a até {{wobble}} deste valor.',
        willSave: 'As rodadas nesta saída terão {{offset}} descontados.',
        negative:
            'Você tocou antes do clique, como a maioria das pessoas. É um hábito a corrigir, não um atraso, por isso o valor salvo será 0 ms.',
        overRange:
            'O atraso é maior do que o app consegue descontar, por isso o valor salvo será {{offset}}. Um alto-falante ou um cabo dará resultados mais exatos.',
        tooFew: 'Poucos toques. Entre até o quarto clique e continue até o fim.',
        tooUneven:
            'Os toques foram muito irregulares para medir. Toque uma vez em cada clique, com a maior regularidade possível.',
        twoWays:
            'Os seus toques podem estar {{early}} antes ou {{late}} depois, o que soa igual neste andamento. Comece no primeiro clique e pare no décimo sexto.',
        unsure: 'Os seus toques variaram, por isso a margem de erro é de cerca de ±{{size}}. Repita para ter um valor mais exato.',
        whichOutput: 'Por onde está ouvindo?',
        isItBluetooth:
            'É muito atraso para um alto-falante. É Bluetooth? Se for, escolha essa opção antes de salvar.',
        stillOther:
            'É muito atraso para um alto-falante. Passe o som para o alto-falante do aparelho e toque em Repetir.',
        partMeasured: 'Medido',
        partHabit: 'Seu hábito',
        partDelay: 'Atraso descontado',
        habitUnknown: 'Ainda não medido',
        speakerTitle: 'Agora, no alto-falante',
        speakerWhy:
            'A maioria das pessoas toca um pouco antes do clique. O alto-falante mostra quanto, para você ter a mesma pontuação em qualquer saída.',
        speakerHow:
            'Passe o som para o alto-falante do aparelho e toque junto com mais 16 cliques.',
        skip: 'Pular',
        switchBack: 'Passe o som de volta para: {{output}}.',
        done: 'Concluir',
        profiles: 'Saídas salvas',
        remove: 'Remover {{name}}',
        removeTitle: 'Remover esta calibração?',
        removeBody: 'O atraso de {{name}} deixará de ser descontado nas rodadas.',
    },
};
