export const paywall = {
    paywall: {
        title: 'Rhythm Trainer Pro',
        meters: 'Compases irregulares: 5/4, 7/4, 5/8, 6/8, 7/8 y 9/8',
        routines: 'Tus propias rutinas y escaleras de tempo',
        stats: 'Estadísticas completas e historial de rondas',
        noAds: 'Sin anuncios',
        monthly: 'Mensual',
        yearly: 'Anual',
        lifetime: 'De por vida',
        failed: 'La tienda no ha respondido o ha rechazado la solicitud. No ha cambiado nada. Inténtalo de nuevo.',
        unlocked: 'Ya tienes Pro. ¡Gracias!',
        noCharge:
            'Esta versión no está conectada a ninguna tienda. No se cobra ni se renueva nada.',
        pending: 'La compra espera la aprobación o el pago. Pro se activará cuando se complete.',
        renews: 'Las suscripciones se renuevan hasta que las canceles en la tienda. Pro de por vida se paga una vez.',
        rhythms: 'Un editor para tus propios ritmos',
    },
};
