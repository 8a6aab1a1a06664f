export const progress = {
    next: {
        slower: 'Più lento: {{tempo}}',
        faster: 'Più veloce: {{tempo}}',
    },
    tip: {
        slower: 'Ora suonalo più lento e conta le suddivisioni ad alta voce.',
        faster: 'Puoi passare a un tempo più veloce.',
        sparser: 'Ora suona con meno click e porta tu la pulsazione.',
        silent: 'Ora aggiungi una battuta muta e guarda dove sei quando torna il click.',
        easier: 'Ora rimetti più click finché non ti viene sicuro.',
        learn: 'Ora ripetilo in Impara finché i tuoi tocchi non coprono il click.',
    },
};
