import type { Accent } from '../audio/clickSounds';
import { narrowVoice } from '../audio/narrowClick';
import { type Recording } from './recording';
import { spillOf, type SideBands } from './sideBands';
import { readTone, toneStep, type Tone } from './tone';

/** A print begins this long before its click's onset. */
export const PRINT_LEAD_MS = 5;
/** The part that is matched: the click itself, and a little on either side. */
export const SHAPE_MS = 35;
/** The part that is taken out of the recording, with the room's echoes. */
export const PRINT_MS = 150;
/** Echoes outlast a print, and must not come back at once where it ends. */
const FADE_MS = 50;

/** One pitch of the click, as this speaker and this room colour it. */
export interface VoicePrint {
    hertz: number;
    /** The level at which it was played. */
    level: number;
    samples: Float32Array;
    shape: Tone;
    /** The power that it spills into each side band, as a share of its own. */
    spill: Float32Array;
}

export const takePrint = (
    recording: Recording,
    bands: SideBands,
    accent: Accent,
    onset: number,
): VoicePrint => {
    const { samplesIn } = recording;
    const voice = narrowVoice(accent);
    const from = Math.round(onset - samplesIn(PRINT_LEAD_MS));
    const samples = recording.read(from, Math.round(samplesIn(PRINT_MS)));
    const fade = samplesIn(FADE_MS);
    for (let left = 0; left < fade; left++) samples[samples.length - 1 - left] *= left / fade;
    const points = Math.round(samplesIn(SHAPE_MS) / toneStep(recording.sampleRate));
    return {
        ...voice,
        samples,
        shape: readTone(recording, voice.hertz, from, points),
        spill: spillOf(bands, samples.subarray(0, samplesIn(SHAPE_MS))),
    };
};

/** A click of a track, with the print of its pitch. */
export interface DueClick {
    /** In samples from the track's time 0 to the start of the print. */
    start: number;
    print: VoicePrint;
    /** Its level against the print's. */
    gain: number;
}
