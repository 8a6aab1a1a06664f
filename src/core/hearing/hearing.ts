import { clamp } from '../utils/numbers';
import { createRecording, peakOf } from './recording';
import { createSideBands } from './sideBands';
import { findClicks, LATEST_MS, SOUND_CHECK } from './soundCheck';
import { createStrokeFinder } from './strokeFinder';
import { toneStep } from './tone';
import type { Hearing, HearingOptions } from './types';

const METER_RANGE_DB = 60;
const SILENCE_MS = 1500;
const onMeter = (peak: number): number => clamp(1 + (20 * Math.log10(peak)) / METER_RANGE_DB, 0, 1);

/** Finds strokes in a microphone's stream, and times them against the clicks in the same stream. */
export const createHearing = ({ sampleRate, onStroke, onFault }: HearingOptions): Hearing => {
    const recording = createRecording(sampleRate);
    const { samplesIn } = recording;
    const toMs = (position: number): number => (position * 1000) / sampleRate;
    const bands = createSideBands(sampleRate);
    const isStroke = createStrokeFinder(bands);
    let tasks: { at: number; run: () => void }[] = [];
    let level = 0;
    let silentHops = 0;
    let check: { isSpoiled: boolean } | null = null;
    let isClickHeard = false;

    const timeStroke = (from: number): void => {
        const samples = recording.read(from, recording.length() - from);
        const peak = peakOf(samples);
        const edges = samples.map(
            (sample, at) =>
                Math.abs(sample - 1.9 * (samples[at - 1] ?? NaN) + (samples[at - 2] ?? NaN)) || 0,
        );
        const threshold = peakOf(edges) / 8;
        const streamMs = toMs(from + edges.findIndex((edge) => edge > threshold));
        if (check) check.isSpoiled = true;
        else onStroke({ streamMs, level: onMeter(peak) });
    };

    const hearFrame = (): void => {
        const end = recording.length();
        const frame = recording.read(end - bands.frameLength, bands.frameLength);
        const peak = peakOf(frame);
        level = Math.max(onMeter(peak), level - bands.hop / sampleRate);
        silentHops = peak > 0 ? 0 : silentHops + 1;
        if (silentHops === Math.round(samplesIn(SILENCE_MS) / bands.hop)) onFault('silence');
        if (isStroke(bands.powersOf(frame), null))
            tasks.push({
                at: end + samplesIn(10),
                run: () => timeStroke(end - 2 * bands.frameLength),
            });
        const due = tasks.filter(({ at }) => at <= end);
        tasks = tasks.filter(({ at }) => at > end);
        for (const { run } of due) run();
    };

    return {
        push: (samples) => {
            for (let at = 0; at < samples.length;) {
                const piece = samples.subarray(
                    at,
                    at + bands.hop - (recording.length() % bands.hop),
                );
                recording.append(piece);
                at += piece.length;
                if (recording.length() % bands.hop === 0) hearFrame();
            }
        },
        streamMs: () => toMs(recording.length()),
        level: () => level,
        check: (roughZeroMs, onOutcome) => {
            const started = (check = { isSpoiled: false });
            const run = (): void => {
                check = null;
                isClickHeard =
                    findClicks(recording, SOUND_CHECK.clicks, samplesIn(roughZeroMs)) !== null;
                onOutcome(started.isSpoiled ? 'spoiled' : isClickHeard ? 'heard' : 'unheard');
            };
            tasks.push({ at: samplesIn(roughZeroMs + SOUND_CHECK.endMs) - bands.hop, run });
        },
        follow: (clicks, roughZeroMs) => {
            let zero: number | null = null;
            let isStopped = false;
            const run = (): void => {
                if (!isClickHeard || isStopped) return;
                zero = findClicks(recording, clicks.slice(0, 2), samplesIn(roughZeroMs));
                if (zero === null) onFault('clickLost');
            };
            tasks.push({ at: samplesIn(roughZeroMs + clicks[1].timeMs + LATEST_MS), run });
            return {
                timeOf: (streamMs) => (zero === null ? null : streamMs - toMs(zero)),
                errorMs: () => (zero === null ? null : toMs(toneStep(sampleRate))),
                stop: () => void (isStopped = true),
            };
        },
    };
};
