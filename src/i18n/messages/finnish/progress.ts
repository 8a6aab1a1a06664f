export const progress = {
    next: {
        slower: 'Hitaammin: {{tempo}}',
        faster: 'Nopeammin: {{tempo}}',
        again: 'Jatka naputusta',
    },
    tip: {
        slower: 'Soita nyt hitaammin ja laske alijaot ääneen.',
        faster: 'Olet valmis nopeampaan tempoon.',
        sparser: 'Soita nyt harvemmalla klikillä ja kanna syke itse.',
        silent: 'Lisää nyt hiljainen tahti ja katso, missä olet, kun klikki palaa.',
        easier: 'Ota nyt klikkiä takaisin, kunnes soitto tuntuu varmalta.',
        learn: 'Toista sitä nyt Opettele-tilassa, kunnes napautuksesi peittävät klikin.',
        again: 'Soita nyt uudelleen ja naputa koko hiljaisuuden läpi.',
    },
    progress: {
        title: 'Edistyminen',
        better: '{{change}} parempi: ennen {{from}}, nyt {{to}}.',
        worse: '{{change}} huonompi: ennen {{from}}, nyt {{to}}.',
        same: 'Ennallaan, sikäli kuin kierroksistasi näkee: noin {{usual}}.',
        tooLittle:
            'Vertailtavaa on vielä liian vähän. Soita päivän harjoitus joka päivä. Päiviä jäljellä: noin {{days}}.',
        method: 'Vain kierroksia, joissa on sama rytmi, klikki ja syöte, verrataan, ja tempo otetaan huomioon.',
        harder: 'Soitit viimeisten 7 päivän aikana vaikeampaa, mikä laskee tarkkuutta.',
        easier: 'Soitit viimeisten 7 päivän aikana helpompaa, mikä nostaa tarkkuutta.',
    },
    practice: {
        gentle: 'Päivittäinen testi ja kevyt aloitus.',
        innerClock: 'Päivittäinen testi ja sisäinen kello, sillä mikään tapa ei erotu.',
        habit: 'Päivittäinen testi ja sitkein tapasi: {{habit}}',
    },
    summary: {
        thread: '{{habit}}. Vaiheita, joissa se näkyi: {{part}}/{{whole}}.',
        noThread: 'Mikään tapa ei toistunut vaiheissa.',
    },
};
