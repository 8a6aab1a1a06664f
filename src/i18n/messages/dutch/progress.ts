export const progress = {
    next: {
        slower: 'Langzamer: {{tempo}}',
        faster: 'Sneller: {{tempo}}',
    },
    tip: {
        slower: 'Speel het nu langzamer en tel de onderverdeling hardop.',
        faster: 'Je bent klaar voor een hoger tempo.',
        sparser: 'Speel nu met minder clicks en draag zelf de puls.',
        silent: 'Voeg nu een stille maat toe en kijk waar je bent als de click terugkomt.',
        easier: 'Haal nu meer click terug, tot het zeker voelt.',
        learn: 'Herhaal het nu in Leren, tot je tikken de click bedekken.',
    },
};
