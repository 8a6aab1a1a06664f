export const sharing = {
    share: {
        action: 'Jaa koodi',
        copied: 'Koodi kopioitu. Kaveri voi liittää sen kohtaan Haaste.',
        notCopied: 'Leikepöytä ei ole käytettävissä. Valitse koodi ja kopioi se.',
        send: 'Lähetä…',
        message:
            'Päihitätkö ajoitukseni? Liitä tämä Rhythm Trainer -sovelluksen kohtaan Haaste: {{code}}',
    },
    challenge: {
        title: 'Haaste',
        intro: 'Liitä kaverin koodi ja soita hänen kierroksensa varjoa vastaan. Koko viestikin käy.',
        field: 'Kaverin koodi',
        paste: 'Liitä',
        load: 'Lataa',
        play: 'Soita',
        unreadable: 'Koodia ei voi lukea',
        unreadableHint: 'Koodin alussa on RT1-. Tarkista, että kopioit sen kokonaan.',
        tooLong: 'Tekstissä on yli {{limit}} merkkiä. Liitä pelkkä koodi.',
        pasteFailed: 'Leikepöydältä ei voitu lukea mitään. Liitä koodi suoraan kenttään.',
        needsPro: 'Tämä rytmi vaatii Pro-version.',
        you: 'Sinä',
        shadow: 'Varjo',
        won: 'Voitit',
        lost: 'Varjo voitti',
        tied: 'Tasapeli',
    },
};
