import { BPM_LIMITS } from '../schedule/setup';

export type TypedTempo = { bpm: number } | { mistake: 'notNumber' | 'outOfRange' };

/** In quarter notes, the note that a metronome mark may count. */
const NOTE_LENGTHS: Partial<Record<string, number>> = { '♪': 0.5, '♩.': 1.5 };

/** One number, with what a score or a song sheet puts around it: "♩ = 120", "Tempo: 92,5", "120 bpm". */
const TEMPO_FORM = /^(?:(♪|♩\.?)|\p{L}[\p{L}.]*)?[=:≈~]?(\d+(?:[.,]\d*)?)[\p{L}./]*$/u;

export const readTempo = (text: string): TypedTempo => {
    const plain = text.normalize('NFKC').replace(/[\p{Cf}\uFE0E\uFE0F]/gu, '');
    // Spaces mean nothing, but must not join two numbers into one.
    const parts = !/\d\s+\d/.test(plain) && TEMPO_FORM.exec(plain.replace(/\s/g, ''));
    if (!parts) return { mistake: 'notNumber' };
    const [, note, figure] = parts;
    const bpm = Math.round(Number(figure.replace(',', '.')) * (NOTE_LENGTHS[note] ?? 1));
    return bpm >= BPM_LIMITS.min && bpm <= BPM_LIMITS.max ? { bpm } : { mistake: 'outOfRange' };
};
