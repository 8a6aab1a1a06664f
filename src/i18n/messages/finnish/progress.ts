export const progress = {
    next: {
        slower: 'Hitaammin: {{tempo}}',
        faster: 'Nopeammin: {{tempo}}',
    },
    tip: {
        slower: 'Soita nyt hitaammin ja laske alijaot ääneen.',
        faster: 'Olet valmis nopeampaan tempoon.',
        sparser: 'Soita nyt harvemmalla klikillä ja kanna syke itse.',
        silent: 'Lisää nyt hiljainen tahti ja katso, missä olet, kun klikki palaa.',
        easier: 'Ota nyt klikkiä takaisin, kunnes soitto tuntuu varmalta.',
        learn: 'Toista sitä nyt Opettele-tilassa, kunnes napautuksesi peittävät klikin.',
    },
};
