export const progress = {
    next: {
        slower: 'Più lento: {{tempo}}',
        faster: 'Più veloce: {{tempo}}',
        again: 'Continua a toccare',
    },
    tip: {
        slower: 'Ora suonalo più lento e conta le suddivisioni ad alta voce.',
        faster: 'Puoi passare a un tempo più veloce.',
        sparser: 'Ora suona con meno click e porta tu la pulsazione.',
        silent: 'Ora aggiungi una battuta muta e guarda dove sei quando torna il click.',
        easier: 'Ora rimetti più click finché non ti viene sicuro.',
        learn: 'Ora ripetilo in Impara finché i tuoi tocchi non coprono il click.',
        again: 'Ora ripetilo e continua a toccare per tutto il silenzio.',
    },
    progress: {
        title: 'Progressi',
        better: 'Meglio di {{change}}: da {{from}} a {{to}}.',
        worse: 'Peggio di {{change}}: da {{from}} a {{to}}.',
        same: 'Uguale, per quanto mostrano le tue prove: circa {{usual}}.',
        tooLittle:
            'C’è ancora poco da confrontare. Fai ogni giorno l’esercizio di oggi. Giorni mancanti: circa {{days}}.',
        method: 'Si confrontano solo prove con lo stesso ritmo, click e ingresso, tenendo conto del tempo.',
        harder: 'Negli ultimi 7 giorni hai suonato cose più difficili, e questo abbassa la precisione.',
        easier: 'Negli ultimi 7 giorni hai suonato cose più facili, e questo alza la precisione.',
    },
    practice: {
        gentle: 'Il controllo quotidiano, poi un inizio leggero.',
        innerClock:
            'Il controllo quotidiano, poi l’orologio interno, perché non spicca nessuna abitudine.',
        habit: 'Il controllo quotidiano, poi l’abitudine più tenace: {{habit}}',
    },
    summary: {
        thread: '{{habit}}. Passi in cui compare: {{part}} su {{whole}}.',
        noThread: 'Nessuna abitudine si è ripetuta nei passi.',
    },
};
