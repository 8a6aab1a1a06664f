export const progress = {
    next: {
        slower: 'Langsamer: {{tempo}}',
        faster: 'Schneller: {{tempo}}',
        again: 'Weitertippen',
    },
    tip: {
        slower: 'Spiel es jetzt langsamer und zähl die Unterteilungen laut mit.',
        faster: 'Du bist bereit für ein höheres Tempo.',
        sparser: 'Spiel jetzt mit weniger Klicks und trag den Puls selbst.',
        silent: 'Nimm jetzt einen stummen Takt dazu und schau, wo du bist, wenn der Klick zurückkommt.',
        easier: 'Hol dir jetzt mehr Klick zurück, bis es sicher sitzt.',
        learn: 'Spiel es jetzt unter „Lernen“ in Schleife, bis deine Taps den Klick verdecken.',
        again: 'Spiel es jetzt noch einmal und tipp durch die Stille hindurch.',
    },
    progress: {
        title: 'Fortschritt',
        better: 'Um {{change}} besser: von {{from}} auf {{to}}.',
        worse: 'Um {{change}} schlechter: von {{from}} auf {{to}}.',
        same: 'Gleich, soweit deine Durchläufe es zeigen: etwa {{usual}}.',
        tooLittle:
            'Noch zu wenig zum Vergleichen. Spiel täglich das Tagestraining. Fehlende Tage: etwa {{days}}.',
        method: 'Verglichen werden nur Durchläufe mit gleichem Rhythmus, Klick und gleicher Eingabe; das Tempo wird berücksichtigt.',
        harder: 'In den letzten 7 Tagen hast du Schwereres gespielt, was die Genauigkeit senkt.',
        easier: 'In den letzten 7 Tagen hast du Leichteres gespielt, was die Genauigkeit hebt.',
    },
    practice: {
        gentle: 'Dein täglicher Check, dann ein sanfter Einstieg.',
        innerClock: 'Dein täglicher Check, dann deine innere Uhr, denn keine Gewohnheit fällt auf.',
        habit: 'Dein täglicher Check, dann deine hartnäckigste Gewohnheit: {{habit}}',
    },
    summary: {
        thread: '{{habit}}. Betroffene Schritte: {{part}} von {{whole}}.',
        noThread: 'Keine Gewohnheit zog sich durch die Schritte.',
    },
};
