import { ATTACK_HOPS, createAttackFinder, type Attack } from './attackFinder';
import { createFollower, type ClickPath, type Follower } from './follower';
import { createMeter, onMeter } from './meter';
import { timeOnset } from './onset';
import { createRecording, peakOf } from './recording';
import { createSensitivity } from './sensitivity';
import { createSideBands, type BandPowers } from './sideBands';
import { judgeCheck, SOUND_CHECK, type CheckNotes } from './soundCheck';
import type { CheckOutcome, Hearing, HearingOptions } from './types';

const KEPT_MS = 3000;
/** While a track is being looked for, an attack waits this long at most for the click under it to be taken out. */
const LONGEST_WAIT_MS = 2000;

type Check = CheckNotes & { onOutcome: (outcome: CheckOutcome) => void };

/**
 * Finds strokes in a microphone's stream, and times them against the clicks in the same stream. All the work is
 * done as a frame fills, so the size of the blocks changes nothing.
 */
export const createHearing = ({ sampleRate, onStroke, onFault }: HearingOptions): Hearing => {
    const recording = createRecording(sampleRate, Math.round((KEPT_MS * sampleRate) / 1000));
    const { samplesIn, msIn } = recording;
    const bands = createSideBands(sampleRate);
    const { hop, frameLength } = bands;
    const meter = createMeter(() => onFault('silence'));
    const findAttack = createAttackFinder(bands);
    const waiting: { attack: Attack; end: number }[] = [];
    let isStroke = createSensitivity();
    let check: Check | null = null;
    let path: ClickPath | undefined;
    let follower: Follower | null = null;
    let stoppedAt = -Infinity;

    const stopFollowing = (): void => {
        if (follower) stoppedAt = recording.length();
        follower = null;
    };

    const hearAttack = (attack: Attack, end: number): void => {
        const sound = follower?.tracker()?.withoutClicks() ?? recording;
        const onset = timeOnset(sound, end - ATTACK_HOPS * hop, end);
        const streamMs = msIn(onset.position);
        if (!isStroke({ ...attack, ...onset, streamMs })) return;
        if (check) check.strokes.push(onset);
        else onStroke({ streamMs, level: onMeter(onset.peakDb) });
    };

    const advanceCheck = (notes: Check, { total }: BandPowers): void => {
        notes.powers.push(total);
        if (recording.length() + hop < notes.roughZero + samplesIn(SOUND_CHECK.endMs)) return;
        const verdict = judgeCheck(recording, bands, notes);
        check = null;
        path = verdict.path;
        isStroke = createSensitivity();
        notes.onOutcome(verdict.outcome);
    };

    const hearFrame = (): void => {
        const end = recording.length();
        const frame = recording.read(end - frameLength, frameLength);
        meter.add(peakOf(frame.subarray(hop)), bands.hopMs);
        const powers = bands.powersOf(frame);
        const attack = findAttack(powers, path?.spill);
        if (attack) waiting.push({ attack, end });

        if (!check && path && follower?.advance(path) === false) {
            stopFollowing();
            onFault('clickLost');
        }
        const readyUpTo =
            !check && follower?.isSearching() ? end - samplesIn(LONGEST_WAIT_MS) : end;
        for (; waiting.length > 0 && waiting[0].end <= readyUpTo; waiting.shift())
            hearAttack(waiting[0].attack, waiting[0].end);
        if (check) advanceCheck(check, powers);
    };

    return {
        push: (samples) => {
            for (let at = 0; at < samples.length;) {
                const piece = samples.subarray(at, at + hop - (recording.length() % hop));
                recording.append(piece);
                at += piece.length;
                if (recording.length() % hop === 0) hearFrame();
            }
        },
        streamMs: () => msIn(recording.length()),
        level: meter.level,
        check: (roughZeroMs, onOutcome) => {
            check = { roughZero: samplesIn(roughZeroMs), strokes: [], powers: [], onOutcome };
        },
        follow: (clicks, roughZeroMs) => {
            stopFollowing();
            const own = createFollower(recording, clicks, samplesIn(roughZeroMs), stoppedAt);
            follower = own;
            return {
                timeOf: own.timeOf,
                errorMs: own.errorMs,
                stop: () => {
                    if (follower === own) stopFollowing();
                },
            };
        },
    };
};
