import { useState } from 'react';

import { readTempo, type TypedTempo } from '@/core/tempo/typedTempo';

export interface TempoTyping {
    /** Null while no field is open. */
    text: string | null;
    /** Said only once the typing is finished, since "12" may be on its way to "120". */
    mistake: Extract<TypedTempo, { mistake: string }>['mistake'] | null;
    open: () => void;
    change: (text: string) => void;
    finish: () => void;
}

interface Typed {
    text: string;
    /** The tempo when the field opened, which stands while the text is no tempo. */
    fromBpm: number;
    isFinished: boolean;
}

const bpmOf = ({ text, fromBpm }: Typed): number => {
    const read = readTempo(text);
    return 'bpm' in read ? read.bpm : fromBpm;
};

/** A tempo takes effect as it is typed, since a press on Start need not close a phone's keyboard first. */
export const useTypedTempo = (bpm: number, choose: (bpm: number) => void): TempoTyping => {
    const [typed, setTyped] = useState<Typed | null>(null);
    // Any other way of choosing a tempo closes the field.
    if (typed && bpmOf(typed) !== bpm) setTyped(null);

    const read = readTempo(typed?.text ?? '');
    const mistake = typed?.text.trim() && 'mistake' in read ? read.mistake : null;
    return {
        text: typed?.text ?? null,
        mistake: typed?.isFinished ? mistake : null,
        open: () => setTyped({ text: String(bpm), fromBpm: bpm, isFinished: false }),
        change: (text) => {
            const next = { text, fromBpm: typed?.fromBpm ?? bpm, isFinished: false };
            setTyped(next);
            choose(bpmOf(next));
        },
        finish: () => setTyped(typed && mistake ? { ...typed, isFinished: true } : null),
    };
};
