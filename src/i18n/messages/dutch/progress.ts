export const progress = {
    next: {
        slower: 'Langzamer: {{tempo}}',
        faster: 'Sneller: {{tempo}}',
        again: 'Blijf tikken',
    },
    tip: {
        slower: 'Speel het nu langzamer en tel de onderverdeling hardop.',
        faster: 'Je bent klaar voor een hoger tempo.',
        sparser: 'Speel nu met minder clicks en draag zelf de puls.',
        silent: 'Voeg nu een stille maat toe en kijk waar je bent als de click terugkomt.',
        easier: 'Haal nu meer click terug, tot het zeker voelt.',
        learn: 'Herhaal het nu in Leren, tot je tikken de click bedekken.',
        again: 'Speel het nu opnieuw en tik door de stilte heen.',
    },
    progress: {
        title: 'Vooruitgang',
        better: '{{change}} beter: van {{from}} naar {{to}}.',
        worse: '{{change}} slechter: van {{from}} naar {{to}}.',
        same: 'Gelijk, voor zover je rondes laten zien: ongeveer {{usual}}.',
        tooLittle:
            'Nog te weinig om te vergelijken. Speel elke dag de oefening van vandaag. Dagen te gaan: ongeveer {{days}}.',
        method: 'Alleen rondes met hetzelfde patroon, dezelfde click en invoer worden vergeleken, met het tempo verrekend.',
        harder: 'De laatste 7 dagen speelde je moeilijker materiaal, wat de nauwkeurigheid verlaagt.',
        easier: 'De laatste 7 dagen speelde je makkelijker materiaal, wat de nauwkeurigheid verhoogt.',
    },
    practice: {
        gentle: 'Je dagelijkse check, dan een rustig begin.',
        innerClock: 'Je dagelijkse check, dan je innerlijke klok, want geen gewoonte valt op.',
        habit: 'Je dagelijkse check, dan je hardnekkigste gewoonte: {{habit}}',
    },
    summary: {
        thread: '{{habit}}. Stappen waarin het opviel: {{part}} van {{whole}}.',
        noThread: 'Geen gewoonte liep door de stappen heen.',
    },
};
