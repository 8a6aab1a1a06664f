export const sharing = {
    share: {
        action: 'Condividi codice',
        copied: 'Codice copiato. Un amico può incollarlo in Sfida.',
        notCopied: 'Gli appunti non sono disponibili. Seleziona il codice e copialo.',
        send: 'Invia…',
        message:
            'Riesci a battere il mio timing? Incolla questo in Sfida su Rhythm Trainer: {{code}}',
    },
    challenge: {
        title: 'Sfida',
        intro: 'Incolla il codice di un amico per suonare contro l’ombra della sua prova. Va bene anche l’intero messaggio.',
        field: 'Codice dell’amico',
        paste: 'Incolla',
        load: 'Carica',
        play: 'Suona',
        unreadable: 'Questo codice è illeggibile',
        unreadableHint: 'Un codice inizia con RT1-. Controlla che sia stato copiato per intero.',
        tooLong: 'Il testo supera i {{limit}} caratteri. Incolla solo il codice.',
        pasteFailed: 'Impossibile leggere gli appunti. Incolla direttamente nel campo.',
        needsPro: 'Questo ritmo richiede Pro.',
        you: 'Tu',
        shadow: 'Ombra',
        won: 'Hai vinto',
        lost: 'Ha vinto l’ombra',
        tied: 'Pareggio',
    },
};
