export const progress = {
    next: {
        slower: 'Más lento: {{tempo}}',
        faster: 'Más rápido: {{tempo}}',
        again: 'Sigue tocando',
    },
    tip: {
        slower: 'Ahora tócalo más lento y cuenta las subdivisiones en voz alta.',
        faster: 'Ya puedes subir el tempo.',
        sparser: 'Ahora toca con menos clics y lleva tú el pulso.',
        silent: 'Ahora añade un compás mudo y mira dónde estás cuando vuelve el clic.',
        easier: 'Ahora recupera más clic hasta que lo tengas seguro.',
        learn: 'Ahora repítelo en Ensayar hasta que tus toques tapen el clic.',
        again: 'Ahora repítelo y sigue tocando durante el silencio.',
    },
    progress: {
        title: 'Progreso',
        better: 'Mejora de {{change}}: de {{from}} a {{to}}.',
        worse: 'Empeora {{change}}: de {{from}} a {{to}}.',
        same: 'Igual, por lo que muestran tus rondas: unos {{usual}}.',
        tooLittle:
            'Aún hay poco que comparar. Haz la práctica de hoy cada día. Días que faltan: alrededor de {{days}}.',
        method: 'Solo se comparan rondas con el mismo patrón, clic y entrada, teniendo en cuenta el tempo.',
        harder: 'En los últimos 7 días tocaste material más difícil, lo que baja la precisión.',
        easier: 'En los últimos 7 días tocaste material más fácil, lo que sube la precisión.',
    },
    practice: {
        gentle: 'Tu control diario y un comienzo suave.',
        innerClock: 'Tu control diario y tu reloj interno, ya que no destaca ningún hábito.',
        habit: 'Tu control diario y tu hábito más persistente: {{habit}}',
    },
    summary: {
        thread: '{{habit}}. Pasos en que apareció: {{part}} de {{whole}}.',
        noThread: 'Ningún hábito se repitió en los pasos.',
    },
};
