import type { Click } from '../audio/clickSounds';
import { narrowVoice } from '../audio/narrowClick';
import { median, sum } from '../utils/numbers';
import { peakOf, type Recording } from './recording';
import { magnitudes, readTone, toneStep } from './tone';

/** How far before and after its rough place a playback is looked for. */
export const EARLIEST_MS = -150;
export const LATEST_MS = 600;

const CLICKS: readonly Click[] = [
    { timeMs: 0, accent: 'plain' },
    { timeMs: 260, accent: 'strong' },
    { timeMs: 600, accent: 'countIn' },
    { timeMs: 890, accent: 'plain' },
];

/** Play it alone, or ahead of a track. Each pitch sounds once, at gaps that nobody claps along to. */
export const SOUND_CHECK = { clicks: CLICKS, endMs: 1650 };

/** Where the first of the clicks begins, if all of them stand out. */
export const findClicks = (
    recording: Recording,
    clicks: readonly Click[],
    roughZero: number,
): number | null => {
    const { samplesIn } = recording;
    const step = toneStep(recording.sampleRate);
    const points = Math.round(samplesIn(LATEST_MS - EARLIEST_MS) / step);
    const from = Math.round(roughZero + samplesIn(EARLIEST_MS));
    const swells = clicks.map(({ timeMs, accent }) =>
        magnitudes(
            readTone(
                recording,
                narrowVoice(accent).hertz,
                from + Math.round(samplesIn(timeMs)),
                points,
            ),
        ),
    );
    const weakest = swells[0].map((_, point) => Math.min(...swells.map((swell) => swell[point])));
    const peak = peakOf(weakest);
    if (peak <= 12 * median([...weakest]) || sum([...weakest]) === 0) return null;
    return from + step * weakest.findIndex((value) => value > 0.15 * peak);
};
