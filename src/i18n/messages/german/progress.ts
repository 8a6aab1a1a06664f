export const progress = {
    next: {
        slower: 'Langsamer: {{tempo}}',
        faster: 'Schneller: {{tempo}}',
    },
    tip: {
        slower: 'Spiel es jetzt langsamer und zähl die Unterteilungen laut mit.',
        faster: 'Du bist bereit für ein höheres Tempo.',
        sparser: 'Spiel jetzt mit weniger Klicks und trag den Puls selbst.',
        silent: 'Nimm jetzt einen stummen Takt dazu und schau, wo du bist, wenn der Klick zurückkommt.',
        easier: 'Hol dir jetzt mehr Klick zurück, bis es sicher sitzt.',
        learn: 'Spiel es jetzt unter „Lernen“ in Schleife, bis deine Taps den Klick verdecken.',
    },
};
