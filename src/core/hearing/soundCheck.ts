import type { Click } from '../audio/clickSounds';
import { narrowClick, narrowVoice } from '../audio/narrowClick';
import { median } from '../utils/numbers';
import type { ClickPath } from './follower';
import type { Onset } from './onset';
import { amplitudeDb, createRecording, onsetOf, peakOf, type Recording } from './recording';
import type { SideBands } from './sideBands';
import { magnitudes, readTone, toneStep } from './tone';
import { gainOf, likeness, matchAt } from './toneFit';
import type { CheckOutcome } from './types';
import { PRINT_MS, SHAPE_MS, takePrint, type VoicePrint } from './voicePrint';

/** How far before and after its rough place a playback is looked for. */
export const EARLIEST_MS = -150;
export const LATEST_MS = 600;

const CLICKS: readonly Click[] = [
    { timeMs: 0, accent: 'plain' },
    { timeMs: 260, accent: 'strong' },
    { timeMs: 600, accent: 'countIn' },
    { timeMs: 890, accent: 'plain' },
];

/** Play it alone, or ahead of a track. Each pitch sounds, at gaps that nobody claps along to, and the first again. */
export const SOUND_CHECK = { clicks: CLICKS, endMs: 1650 };

/** Over the usual level at the clicks' pitches. */
const HEARD_OVER_NOISE = 12;
/** −32 dBFS over all side bands, and −42 in one: an ordinary clap has some 12 dB more. */
const MOST_NOISE_POWER = 10 ** -3.2;
const MOST_SPILL_POWER = 10 ** -4.2;
/** This far under the click, a sound spoils nothing. */
const HARMLESS_DB = -24;
const MOST_CLIPPED_SHARE = 0.2;
/** Two equal clicks may come back 3 dB apart. */
const MOST_GAIN_CHANGE = Math.SQRT2;
const LEAST_LIKENESS = 0.8;

/** Where a click's swell passes a third of what it reaches before the first echoes. */
const swellStart = (sound: Recording, { accent }: Click, near: number): number => {
    const step = toneStep(sound.sampleRate);
    const from = Math.round(near) - 16 * step;
    const swell = magnitudes(readTone(sound, narrowVoice(accent).hertz, from, 32));
    const rising = swell.findIndex((value) => value > peakOf(swell) / 4);
    const threshold = peakOf(swell.subarray(0, rising + 5)) / 3;
    const over = Math.max(
        1,
        swell.findIndex((value) => value > threshold),
    );
    return from + step * (over - (swell[over] - threshold) / (swell[over] - swell[over - 1]));
};

/** A click's onset is hidden by noise sooner than its swell, and lies the same way before it as when played. */
const onsetNear = (recording: Recording, click: Click, near: number): number => {
    const samples = narrowClick(click.accent, recording.sampleRate);
    const played = createRecording(recording.sampleRate, samples.length);
    played.append(samples);
    return swellStart(recording, click, near) - swellStart(played, click, 0) + onsetOf(samples);
};

/** Where the first click begins, if the clicks stand out. */
const findClicks = (recording: Recording, roughZero: number): number | null => {
    const { samplesIn } = recording;
    const step = toneStep(recording.sampleRate);
    const from = Math.round(roughZero + samplesIn(EARLIEST_MS));
    const points = Math.round(samplesIn(LATEST_MS - EARLIEST_MS + SHAPE_MS) / step);
    // The last click is left out here, since it is the one that echo cancelling takes away.
    const [first, second, third] = CLICKS.slice(0, -1).map(({ timeMs, accent }) =>
        magnitudes(
            readTone(
                recording,
                narrowVoice(accent).hertz,
                from + Math.round(samplesIn(timeMs)),
                points,
            ),
        ),
    );
    const weakest = first.map((value, point) => Math.min(value, second[point], third[point]));
    const peak = peakOf(weakest);
    const noise = median([...first]);
    if (peak <= HEARD_OVER_NOISE * noise || peak === 0) return null;
    const near = from + step * weakest.findIndex((value) => value > peak / 3);
    return median(
        CLICKS.map(
            (click) =>
                onsetNear(recording, click, near + samplesIn(click.timeMs)) -
                samplesIn(click.timeMs),
        ),
    );
};

/** The middle band's power, since a tone's harmonics fill only a few. */
const spillPower = ({ spill, samples }: VoicePrint): number =>
    (median([...spill]) * peakOf(samples) ** 2) / 2;

const isOverloaded = (recording: Recording, print: VoicePrint): boolean =>
    spillPower(print) > MOST_SPILL_POWER ||
    print.samples.filter((sample) => Math.abs(sample) > 0.98).length >
        MOST_CLIPPED_SHARE * recording.samplesIn(SHAPE_MS);

const areAlike = (first: VoicePrint, again: VoicePrint): boolean => {
    const match = matchAt(again.shape, first.shape, 0);
    const gain = gainOf(match);
    return likeness(match) > LEAST_LIKENESS && Math.max(gain, 1 / gain) < MOST_GAIN_CHANGE;
};

/** What the stream held while the check played. */
export interface CheckNotes {
    roughZero: number;
    strokes: Onset[];
    /** Each frame's power in the side bands. */
    powers: number[];
}

export const judgeCheck = (
    recording: Recording,
    bands: SideBands,
    { roughZero, strokes, powers }: CheckNotes,
): { outcome: CheckOutcome; path?: ClickPath } => {
    const { samplesIn } = recording;
    if (powers.every((power) => power === 0)) return { outcome: 'silence' };
    if (median(powers) > MOST_NOISE_POWER) return { outcome: 'tooNoisy' };
    const zero = findClicks(recording, roughZero);
    if (zero === null) return { outcome: strokes.length > 0 ? 'spoiled' : 'unheard' };

    const onsets = CLICKS.map(({ timeMs }) => zero + samplesIn(timeMs));
    const prints = CLICKS.map(({ accent }, index) =>
        takePrint(recording, bands, accent, onsets[index]),
    );
    const usualSpill = median(prints.map(spillPower));
    // A speaker that rattles makes a stroke of every click, and all of them alike.
    const isRattle = ({ position }: Onset): boolean =>
        prints.some(
            (print, index) =>
                Math.abs(position - onsets[index]) < samplesIn(6) &&
                spillPower(print) < 4 * usualSpill,
        );
    const harmlessDb = amplitudeDb(peakOf(prints[0].samples)) + HARMLESS_DB;
    const isInTheWay = ({ position, peakDb }: Onset): boolean =>
        peakDb > harmlessDb &&
        position > zero - samplesIn(PRINT_MS) &&
        position < onsets[3] + samplesIn(PRINT_MS);
    if (strokes.some((stroke) => isInTheWay(stroke) && !isRattle(stroke)))
        return { outcome: 'spoiled' };
    if (prints.some((print) => isOverloaded(recording, print))) return { outcome: 'clickTooLoud' };
    if (!areAlike(prints[0], prints[3])) return { outcome: 'processed' };
    const byPitch = new Map(prints.map((print) => [print.hertz, print]));
    const spill = prints[0].spill.map((_, band) =>
        Math.max(...prints.map((print) => print.spill[band])),
    );
    return {
        outcome: 'heard',
        path: { prints: byPitch, spill, delay: zero - roughZero, volume: 1 },
    };
};
