export const backup = {
    backup: {
        title: 'Copia de seguridad',
        hint: 'Tus datos solo están en este dispositivo. Una copia guarda tus rondas, rutinas, calibraciones y ajustes, pero no Pro.',
        export: 'Exportar copia',
        import: 'Importar copia',
        working: 'Procesando la copia',
        exported_one: 'La copia contiene {{count}} ronda. Guárdala en un lugar seguro.',
        exported_many: 'La copia contiene {{count}} de rondas. Guárdala en un lugar seguro.',
        exported_other: 'La copia contiene {{count}} rondas. Guárdala en un lugar seguro.',
        leftOut: 'Algunos datos guardados no se han podido leer y no están en ella.',
        question: '¿Añadir esto a tus datos?',
        runs: 'Rondas',
        deletedRuns: 'Rondas eliminadas, para tu racha y tus totales',
        routines: 'Rutinas',
        editedRoutines: 'Versiones más recientes de tus rutinas',
        calibrations: 'Calibraciones',
        settings: 'Ajustes',
        keepsYours: 'Tus rondas, calibraciones y ajustes se quedan como están.',
        keepsBoth: 'Si una rutina se editó aquí y en la copia, se conservan las dos versiones.',
        confirm: 'Añadir',
        imported: 'Se ha añadido la copia.',
        nothingNew: 'Esta copia no tiene nada que añadir. No ha cambiado nada.',
        offered:
            'Si has guardado o enviado el archivo, consérvalo en un lugar seguro. Rondas que contiene: {{runs}}.',
        share: 'Guardar o enviar el archivo',
        damagedItems: 'Elementos dañados omitidos: {{items}}.',
        offer: 'Este navegador puede borrar tus datos, por ejemplo tras una semana sin visitas. Guarda una copia o instala la app desde el menú del navegador. En un iPhone o iPad, importa la copia después de instalarla.',
    },
    backupFault: {
        notBackup: 'Este archivo no es una copia de Rhythm Trainer. No ha cambiado nada.',
        cut: 'Esta copia está incompleta o dañada. Cópiala o expórtala de nuevo. No ha cambiado nada.',
        damaged: 'Algunos datos de esta copia están dañados. No ha cambiado nada.',
        newer: 'Esta copia es de una versión más reciente de la app. Actualiza primero la app. No ha cambiado nada.',
        tooLarge:
            'Este archivo supera los 50 MB, demasiado para ser una copia. No ha cambiado nada.',
        fileUnread: 'No se ha podido abrir el archivo. No ha cambiado nada.',
        storeUnread:
            'No se han podido cargar tus datos guardados, así que no se ha añadido nada. Inténtalo de nuevo.',
        storeFull:
            'No se ha añadido toda la copia. Puede que el almacenamiento esté lleno. Libera espacio e impórtala de nuevo para añadir el resto.',
        notExported: 'No se ha podido crear la copia. Inténtalo de nuevo.',
    },
    storage: {
        unsavedRuns_one: 'Hay {{count}} ronda sin guardar. Puede que el almacenamiento esté lleno.',
        unsavedRuns_many:
            'Hay {{count}} de rondas sin guardar. Puede que el almacenamiento esté lleno.',
        unsavedRuns_other:
            'Hay {{count}} rondas sin guardar. Puede que el almacenamiento esté lleno.',
        saveFailed: 'Tu cambio no se ha guardado. Puede que el almacenamiento esté lleno.',
        saveAgain: 'Volver a guardar',
        full: 'Puede que no quede espacio para guardar.',
        removeOldest: 'Quitar rondas antiguas',
        removeQuestion_one: '¿Quitar {{count}} ronda antigua?',
        removeQuestion_many: '¿Quitar tus {{count}} de rondas más antiguas?',
        removeQuestion_other: '¿Quitar tus {{count}} rondas más antiguas?',
        removeBody:
            'Se borra tu historial hasta el {{date}}. Tus récords, tu racha y tus totales se mantienen. Para conservar también las rondas, exporta antes una copia.',
        remove: 'Quitar',
        nothingToRemove: 'No hay rondas que quitar. Las que tienen un récord se conservan.',
        removeFailed: 'No se han podido quitar las rondas. Inténtalo de nuevo.',
        readFailed: 'No se han podido cargar tus datos guardados. No se han modificado.',
        unreadable:
            'Algunos datos guardados están dañados o son de una versión más reciente. Se conservan aparte y el resto se ha cargado.',
        newer: 'Una versión más reciente de la app ha guardado algunos de tus datos. Recarga o actualiza la app para usarlos. Hasta entonces, sus cambios no se guardan.',
        reload: 'Recargar',
        languageFailed: 'No se ha podido cargar tu idioma. Recarga la app con conexión.',
    },
};
