export const stats = {
    stats: {
        title: 'Tilastot',
        empty: 'Soita kierros loppuun, niin näet tilastot',
        records: 'Ennätykset',
        noRecords: 'Saat ensimmäisen ennätyksesi, kun kierroksen tulos on yli 0 %.',
        unlock: 'Kaikki tilastot Pro-versiolla',
        longestStreak: 'Pisin putki',
        totalTime: 'Harjoitusaika yht.',
        minutes: 'Minuutit päivässä',
        trend: 'Tarkkuuden kehitys',
        trendAxis: 'Viime kierrokset, vanhin ensin',
        weeks: 'Viikko viikolta',
        thisWeek: 'Viime 7 pv',
        lastWeek: 'Edelliset 7 pv',
        time: 'Aika',
        cleanTempo: 'Paras puhdas tempo',
        history: 'Historia',
        allDeleted:
            'Historia on tyhjä. Poistetut kierrokset lasketaan yhä päiväputkeen, kierrosmäärään ja harjoitusaikaan.',
        allRecords: 'Näytä kaikki ({{patterns}})',
        fewerRecords: 'Näytä vähemmän',
        touchChart: 'Kosketa kaaviota nähdäksesi arvon',
        cleanTempoRule:
            'Puhtaaseen tempoon tarvitaan arvosana A tai parempi, klikki joka nuotilla eikä hiljaisia tahteja.',
    },
};
