import type { Click } from '../audio/clickSounds';

// "Stream ms" count the samples pushed so far, in ms: 0 is the first sample.

export interface Stroke {
    /** Its first sample above a tenth of its peak. */
    streamMs: number;
    /** On the meter's scale, 0 to 1. */
    level: number;
}

/** What the sound itself shows to be wrong. */
export type HearingFault =
    /** The microphone gives nothing at all: it is muted, or another app holds it. */
    | 'silence'
    /** The room is too loud for strokes to stand out. */
    | 'tooNoisy'
    /** The click overloads the microphone or rattles the speaker, and would drown the strokes. */
    | 'clickTooLoud'
    /** Two equal clicks came back unequal, so echo cancelling or gain control is at work. */
    | 'processed'
    /** The check heard the click, but a track's clicks are not, or no longer, where they are due. */
    | 'clickLost';

export type CheckOutcome =
    /** Strokes can be timed against the click. */
    | 'heard'
    /** Headphones, or no volume. Strokes have only their `streamMs`. */
    | 'unheard'
    /** Something was struck during the check. Play it again. */
    | 'spoiled'
    | Exclude<HearingFault, 'clickLost'>;

/** A playing track, as the microphone hears it. */
export interface HeardTrack {
    /**
     * A moment of the stream on the time base of the track's clicks, as heard: no latency is left in it.
     * For a stroke it is the time to score, and for `streamMs()` it is where the timeline stands.
     * Null until the first click has been found, and always after a check that was not `heard`.
     * Ask again once the track has ended: its place is known better by then.
     */
    timeOf: (streamMs: number) => number | null;
    /** The standard error of `timeOf`. Null while that is. */
    errorMs: () => number | null;
    /** Call it when the playback stops, so that the clicks that never sound are not missed. */
    stop: () => void;
}

export interface HearingOptions {
    sampleRate: number;
    /** Called from `push`, in order, about 20 ms of sound after the stroke. Never during a check. */
    onStroke: (stroke: Stroke) => void;
    /** Called from `push`, once for each stretch of silence and once for a lost track. */
    onFault: (fault: Extract<HearingFault, 'silence' | 'clickLost'>) => void;
}

/**
 * One open stream, over any number of playbacks, which must use the `narrow` sound. With no check and no
 * track it gives the level and the strokes.
 *
 * `roughZeroMs` is where a playback's time 0 would lie in the stream if nothing delayed it. Its clicks are
 * looked for from 150 ms before that to 600 ms after. Tell it before the first click is pushed, or up to
 * a second later.
 */
export interface Hearing {
    /** Mono samples from −1 to 1, in blocks of any size. They are copied, and forgotten within seconds. */
    push: (samples: Float32Array) => void;
    /** How much has been pushed. */
    streamMs: () => number;
    /** For a meter, 0 (−60 dBFS) to 1. It jumps to each peak and falls back within a second. */
    level: () => number;
    /** `SOUND_CHECK` is playing. The outcome comes from `push`, by the check's `endMs`. */
    check: (roughZeroMs: number, onOutcome: (outcome: CheckOutcome) => void) => void;
    /** A track is playing, in place of any before it. Its clicks are earliest first. It may be told during a check. */
    follow: (clicks: readonly Click[], roughZeroMs: number) => HeardTrack;
}
