export const playing = {
    play: {
        pause: 'Pausa',
        ready: 'Prepárate',
        countIn: 'Cuenta previa',
        pad: 'Toca aquí',
        keys: 'o pulsa Espacio o cualquier letra',
        combo: 'Combo',
        bar: 'Compás {{bar}} de {{bars}}',
        timeline: 'Línea de tiempo de pulsos y toques',
        suggestion: 'El Bluetooth retrasa el clic.',
        delay: 'Tocas {{delay}} tarde. ¿El sonido llega con retraso?',
        silenceNext: 'Viene silencio',
        silentBars: 'Compases mudos',
        keepGoing: 'Mantén el pulso',
        cameBack: 'Al volver',
        lastStep: 'Paso anterior: {{grade}}',
        paused: 'En pausa',
        continue: 'Continuar',
        nextStep: 'Siguiente: {{setup}}',
    },
    learn: {
        title: 'Ensayar',
        joinIn: 'Escucha y luego únete',
        drift: 'Desfase',
        spread: 'Dispersión',
        timeUp: 'Han pasado diez minutos.',
        unscored: 'Ensayar · sin puntuación',
        streak: 'Solo una ronda puntuada mantiene tu racha.',
        settling: 'Nuevo tempo',
    },
    stopped: {
        title: 'Detenido',
        unsaved: 'Este intento no se ha guardado.',
        paused: 'Has hecho una pausa.',
        background: 'La app ha pasado a segundo plano.',
        routeChanged: 'La salida de audio ha cambiado.',
        interrupted: 'Una llamada, una alarma u otra app ha interrumpido el sonido.',
        stalled: 'El sonido se ha atascado y no se han podido medir tus toques.',
        jumped: 'El sonido ha dado un salto y no se han podido medir tus toques.',
        noAudio:
            'El sonido no ha empezado. Cuelga si estás en una llamada, revisa la salida y pulsa Repetir.',
        blurredTimer:
            'Este navegador resta precisión a su reloj por privacidad y no se pueden medir los toques. Desactiva su protección contra huellas digitales en este sitio o usa otro navegador.',
        needsCalibration: '{{output}}: aún sin calibrar. Calibra para obtener resultados fiables.',
        insecure:
            'El micrófono solo funciona en una página segura. Abre la app en una dirección https://.',
        microphoneDenied:
            'El micrófono no está permitido. Da permiso a esta app o sitio en los ajustes.',
        microphoneMissing: 'No se encontró ningún micrófono. Conecta uno.',
        microphoneLost: 'Se desconectó el micrófono. Vuelve a conectarlo.',
        silence:
            'El micrófono solo da silencio. Actívalo, cierra las apps que lo usen o desconecta los auriculares Bluetooth.',
        streamGap:
            'El sonido del micrófono se cortó y no se pudieron medir tus golpes. Cierra otras apps y repite.',
        tooNoisy:
            'Hay demasiado ruido. Busca un lugar más tranquilo y guarda silencio durante la prueba de sonido.',
        clickTooLoud: 'El clic tapa tus golpes. Baja el volumen o usa auriculares.',
        clickLost:
            'El micrófono perdió el clic. Mantén el volumen alto y el dispositivo quieto y descubierto.',
        processed:
            'Este dispositivo filtra el sonido del micrófono. Desactiva la supresión de ruido o el aislamiento de voz en sus ajustes, o usa otro micrófono.',
        midiDenied:
            'MIDI no está permitido. Conecta tu dispositivo y da permiso a este sitio en los ajustes del navegador.',
        midiMissing: 'No se encontró ningún dispositivo MIDI. Conecta uno.',
        midiLost: 'Se desconectó el dispositivo MIDI. Vuelve a conectarlo.',
    },
};
