export const progress = {
    next: {
        slower: 'Más lento: {{tempo}}',
        faster: 'Más rápido: {{tempo}}',
    },
    tip: {
        slower: 'Ahora tócalo más lento y cuenta las subdivisiones en voz alta.',
        faster: 'Ya puedes subir el tempo.',
        sparser: 'Ahora toca con menos clics y lleva tú el pulso.',
        silent: 'Ahora añade un compás mudo y mira dónde estás cuando vuelve el clic.',
        easier: 'Ahora recupera más clic hasta que lo tengas seguro.',
        learn: 'Ahora repítelo en Ensayar hasta que tus toques tapen el clic.',
    },
};
