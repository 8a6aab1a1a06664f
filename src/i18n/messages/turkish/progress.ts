export const progress = {
    next: {
        slower: 'Daha yavaş: {{tempo}}',
        faster: 'Daha hızlı: {{tempo}}',
    },
    tip: {
        slower: 'Şimdi daha yavaş çal ve alt bölünmeleri sesli say.',
        faster: 'Daha hızlı bir tempoya hazırsın.',
        sparser: 'Şimdi daha az klikle çal ve nabzı kendin taşı.',
        silent: 'Şimdi bir sessiz ölçü ekle ve klik döndüğünde nerede olduğuna bak.',
        easier: 'Şimdi, oturana kadar kliği biraz geri getir.',
        learn: 'Şimdi, dokunuşların kliği örtene kadar Öğren bölümünde tekrarla.',
    },
};
