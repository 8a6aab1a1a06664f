export const sharing = {
    share: {
        action: 'Enviar código',
        copied: 'Código copiado. Quem o receber pode colá-lo em Desafio.',
        notCopied: 'A área de transferência não está disponível. Selecione o código e copie-o.',
        send: 'Enviar…',
        message:
            'Consegue superar a minha precisão? Cole isto em Desafio no Rhythm Trainer: {{code}}',
    },
    challenge: {
        title: 'Desafio',
        intro: 'Cole o código de alguém para jogar contra a sombra da rodada dessa pessoa. Pode colar a mensagem inteira.',
        field: 'Código recebido',
        paste: 'Colar',
        load: 'Carregar',
        play: 'Jogar',
        unreadable: 'Não é possível ler este código',
        unreadableHint: 'Um código começa com RT1-. Verifique se foi copiado por inteiro.',
        tooLong: 'O texto tem mais de {{limit}} caracteres. Cole apenas o código.',
        pasteFailed: 'Não foi possível ler a área de transferência. Cole diretamente no campo.',
        needsPro: 'Este padrão requer o Pro.',
        you: 'Você',
        shadow: 'Sombra',
        won: 'Você venceu',
        lost: 'A sombra venceu',
        tied: 'Empate',
    },
};
