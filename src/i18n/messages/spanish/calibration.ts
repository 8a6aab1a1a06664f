export const calibration = {
    route: {
        title: 'Salida de audio',
        speaker: 'Altavoz',
        wired: 'Auriculares con cable',
        bluetooth: 'Bluetooth',
        other: 'Otra salida',
        calibrated: 'Calibrada: {{offset}}',
        uncalibrated: 'Sin calibrar',
        reported: 'Sin calibrar. El sistema indica {{offset}}.',
        today: 'hoy',
        daysAgo_one: 'hace {{count}} día',
        daysAgo_many: 'hace {{count}} de días',
        daysAgo_other: 'hace {{count}} días',
        pick: 'Elige por dónde escuchas. Cada salida guarda su propia calibración.',
    },
    calibration: {
        title: 'Calibración',
        instruction: 'Cierra los ojos y toca con los 16 clics tal como los oyes.',
        listening: 'Toca con lo que oyes',
        progress: 'Progreso',
        measured: 'Tus toques respecto al clic',
        steadiness: 'La mitad de tus toques quedó a {{wobble}} o menos de este valor.',
        willSave: 'En las rondas con esta salida se descontarán {{offset}}.',
        negative:
            'Has tocado antes del clic, como casi todo el mundo. Es un hábito que se corrige practicando, no latencia, así que se guardarán 0 ms.',
        overRange:
            'Es más latencia de la que la app puede descontar, así que se guardarán {{offset}}. Con altavoz o cable, el resultado será más fiable.',
        tooFew: 'Muy pocos toques. Entra como muy tarde en el cuarto clic y sigue hasta el final.',
        tooUneven:
            'Los toques han sido demasiado irregulares para medirlos. Toca una vez en cada clic, con la mayor regularidad posible.',
        twoWays:
            'Tus toques pueden ir {{early}} antes o {{late}} tarde, y a este tempo suena igual. Empieza en el primer clic y para en el decimosexto.',
        unsure: 'Tus toques han variado, así que el margen de error es de unos ±{{size}}. Repite para afinar el valor.',
        whichOutput: '¿Por dónde escuchas?',
        isItBluetooth:
            'Es mucha latencia para un altavoz. ¿Es Bluetooth? Si es así, elígelo antes de guardar.',
        stillOther:
            'Es mucha latencia para un altavoz. Pasa el sonido al altavoz integrado y pulsa Repetir.',
        partMeasured: 'Medido',
        partHabit: 'Tu hábito',
        partDelay: 'Latencia descontada',
        habitUnknown: 'Aún sin medir',
        speakerTitle: 'Ahora, con el altavoz',
        speakerWhy:
            'Casi todos tocamos un poco antes del clic. El altavoz muestra cuánto, para que puntúes igual con cualquier salida.',
        speakerHow: 'Pasa el sonido al altavoz integrado y toca con 16 clics más.',
        skip: 'Omitir',
        switchBack: 'Vuelve a pasar el sonido a: {{output}}.',
        done: 'Listo',
        profiles: 'Salidas guardadas',
        remove: 'Quitar {{name}}',
        removeTitle: '¿Quitar esta calibración?',
        removeBody: 'En las rondas con esta salida ({{name}}) ya no se descontará la latencia.',
    },
};
