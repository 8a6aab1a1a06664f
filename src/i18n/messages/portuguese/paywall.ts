export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: 'Compassos ímpares e compostos: 5/4, 7/4, 5/8, 6/8, 7/8 e 9/8',
        routines: 'Rotinas próprias e escadas de andamento',
        stats: 'Estatísticas completas e histórico de rodadas',
        noAds: 'Sem anúncios',
        monthly: 'Mensal',
        yearly: 'Anual',
        lifetime: 'Vitalício',
        failed: 'A loja não respondeu ou recusou. Nada mudou. Tente de novo.',
        unlocked: 'O Pro está liberado. Obrigado!',
        noCharge: 'Esta versão não está ligada a uma loja. Nada é cobrado nem renovado.',
        pending:
            'A compra aguarda aprovação ou pagamento. O Pro será ativado quando ela for concluída.',
        renews: 'As assinaturas são renovadas até você cancelar na loja. O plano vitalício é pago uma só vez.',
        rhythms: 'Um editor para os seus ritmos',
    },
};
