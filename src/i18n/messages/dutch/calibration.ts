export const calibration = {
    route: {
        title: 'Audio-uitgang',
        speaker: 'Luidspreker',
        wired: 'Koptelefoon met kabel',
        bluetooth: 'Bluetooth',
        other: 'Andere uitgang',
        calibrated: 'Gekalibreerd: {{offset}}',
        uncalibrated: 'Niet gekalibreerd',
        reported: 'Niet gekalibreerd. Het systeem meldt {{offset}}.',
        today: 'vandaag',
        daysAgo_one: '{{count}} dag geleden',
        daysAgo_other: '{{count}} dagen geleden',
        pick: 'Kies waarmee je luistert. Elke uitgang heeft een eigen kalibratie.',
        borrowed: 'Niet gekalibreerd. Gebruikt {{offset}} van aanraken.',
    },
    calibration: {
        title: 'Kalibratie',
        instruction: 'Sluit je ogen en tik mee met de 16 clicks zoals je ze hoort.',
        listening: 'Tik mee op gehoor',
        progress: 'Voortgang',
        measured: 'Je tikken ten opzichte van de click',
        steadiness: 'De helft van je tikken week hier hooguit {{wobble}} van af.',
        willSave: 'Bij rondes op deze uitgang wordt {{offset}} afgetrokken.',
        negative:
            'Je tikte vóór de click, zoals de meeste mensen. Dat is een gewoonte om aan te werken, geen vertraging, dus er wordt 0 ms opgeslagen.',
        overRange:
            'Dat is meer vertraging dan de app kan aftrekken, dus er wordt {{offset}} opgeslagen. Met een luidspreker of kabel klopt je score beter.',
        tooFew: 'Te weinig tikken. Val uiterlijk bij de vierde click in en tik door tot het einde.',
        tooUneven:
            'De tikken waren te onregelmatig om te meten. Tik één keer op elke click, zo gelijkmatig mogelijk.',
        twoWays:
            'Je tikken kunnen {{early}} te vroeg of {{late}} te laat zijn, wat in dit tempo hetzelfde klinkt. Begin op de eerste click en stop op de zestiende.',
        unsure: 'Dit is maar tot op ongeveer ±{{size}} nauwkeurig, omdat je tikken varieerden. Probeer het opnieuw voor een betere meting.',
        whichOutput: 'Waarmee luister je?',
        isItBluetooth:
            'Dat is veel vertraging voor een luidspreker. Is het Bluetooth? Kies dat dan voordat je opslaat.',
        stillOther:
            'Dat is veel vertraging voor een luidspreker. Zet het geluid op de ingebouwde luidspreker en tik op Opnieuw.',
        partLead: 'Je gewoonte',
        partDelay: 'Afgetrokken vertraging',
        leadUnknown: 'Nog niet gemeten',
        speakerTitle: 'Nu één keer via de luidspreker',
        speakerWhy:
            'De meeste mensen tikken iets vóór de click. De luidspreker laat zien hoeveel, zodat je spel op elke uitgang dezelfde score krijgt.',
        speakerHow: 'Zet het geluid op de ingebouwde luidspreker en tik mee met nog 16 clicks.',
        skip: 'Overslaan',
        switchBack: 'Zet het geluid terug op {{output}}.',
        done: 'Klaar',
        profiles: 'Opgeslagen uitgangen',
        remove: '{{name}} verwijderen',
        removeTitle: 'Deze kalibratie verwijderen?',
        removeBody:
            'Bij rondes op deze uitgang ({{name}}) wordt de vertraging niet meer afgetrokken.',
        partTapped: 'Je tikken',
        tapAlong: 'Meetikken',
        notNeeded: 'De microfoon hoort hier de click, dus kalibreren is niet nodig.',
        mayBeDrag:
            'Dit kan de vertraging van de luidspreker zijn, of je tikt te laat. Meten wijst het uit.',
        leadOnly: 'De luidspreker houdt zijn vertraging. Deze tikken tonen alleen je gewoonte.',
        isSameOutput: 'Is dit dezelfde uitgang?',
        replacesMeasured: 'Gemeten vertraging vervangen?',
        replaceBody: '{{output}} gaat dan van {{before}} naar {{after}}.',
        measuredIsTruer:
            'De opgeslagen vertraging is met de microfoon gemeten, en dat is nauwkeuriger dan tikken.',
        replace: 'Vervangen',
        earlierRuns: 'Rondes die zijn gescoord voordat je gewoonte bekend was: {{runs}}',
        rescoreRuns: 'Herberekenen',
        rescoredRuns: 'Herberekend: {{runs}}',
    },
    measure: {
        action: 'Meten',
        how: 'De microfoon vindt de vertraging. Klop ergens tussen de clicks met een nagel op het vlak, of sla je toets of MIDI-pad aan.',
        howByClicks:
            'De microfoon vindt de vertraging met alleen de clicks. Dit is alleen nodig met een koptelefoon.',
        earpiece: 'Houd een oortje tegen de microfoon tot de clicks stoppen.',
        keepQuiet: 'Even stil: luisteren naar de click',
        knock: 'Klop tussen de clicks',
        knocksHeard: 'Kloppen gehoord: {{knocks}}',
        delay: 'Gemeten vertraging',
        noClick: 'De microfoon heeft de click niet gehoord. Zet het geluid harder.',
        tooFewKnocks:
            'Te weinig geklopt. Klop ongeveer één keer per seconde tot de clicks stoppen.',
        knocksUnheard: 'De microfoon hoorde te weinig van je kloppen. Klop harder, met een nagel.',
        disagree:
            'De gehoorde vertragingen komen niet overeen. Probeer het op een stille plek, dicht bij de microfoon.',
        callMode:
            'De microfoon heeft je headset in de belmodus gezet, met een andere vertraging dan bij muziek. Tik liever mee.',
        private: 'Het geluid wordt nooit opgeslagen of verstuurd.',
    },
};
