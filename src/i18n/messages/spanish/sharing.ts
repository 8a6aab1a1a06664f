export const sharing = {
    share: {
        action: 'Compartir código',
        copied: 'Código copiado. Un amigo puede pegarlo en Desafío.',
        notCopied: 'El portapapeles no está disponible. Selecciona el código y cópialo.',
        send: 'Enviar…',
        message: '¿Puedes superar mi precisión? Pega esto en Desafío, en Rhythm Trainer: {{code}}',
    },
    challenge: {
        title: 'Desafío',
        intro: 'Pega el código de un amigo para tocar contra la sombra de su ronda. También sirve el mensaje entero.',
        field: 'Código de tu amigo',
        paste: 'Pegar',
        load: 'Cargar',
        play: 'Tocar',
        unreadable: 'No se puede leer este código',
        unreadableHint: 'Los códigos empiezan por RT1-. Comprueba que se ha copiado entero.',
        tooLong: 'El texto tiene más de {{limit}} caracteres. Pega solo el código.',
        pasteFailed:
            'No se ha podido leer el portapapeles. Pega el código directamente en el campo.',
        needsPro: 'Este patrón requiere Pro.',
        you: 'Tú',
        shadow: 'Sombra',
        won: 'Has ganado',
        lost: 'Gana la sombra',
        tied: 'Empate',
    },
};
