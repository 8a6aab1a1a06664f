import type { OutputRoute } from '@/core/calibration/latency';
import {
    delayFromClicks,
    delayFromKnocks,
    heardKnocks,
    MEASURE_CLICKS,
    MEASURE_END_MS,
    type Knocks,
    type MeasuredDelay,
    type MeasureRefusal,
} from '@/core/calibration/measure';
import { distinctTaps, togetherWithinMs } from '@/core/input/together';
import { clamp } from '@/core/utils/numbers';
import { eventNow, type EventTime } from '@/core/utils/time';
import type { Playback, StopCause } from '@/services/playback';

import type { AppStores } from './appStores';
import { startTake } from './take';

export interface MeasuringRequest {
    /** How far along it is, from 0 to 1. It begins once the sound check has heard the click. */
    onProgress: (share: number) => void;
    onKnocksHeard: (count: number) => void;
    /** With the output as the system names it while the microphone is open. */
    onEnd: (outcome: MeasuredDelay | MeasureRefusal, route: OutputRoute) => void;
    onAbandon: (cause: StopCause) => void;
}

const CLICK_TIMES_MS = MEASURE_CLICKS.map(({ timeMs }) => timeMs);
/** By this click the track has been found in the stream, and the clock has settled. */
const FIRST_SETTLED_CLICK = 4;
/** Of the progress, so that the screen is not drawn anew with every frame. */
const STEPS = 60;

/** Measures the delay of the output with the chosen input, by microphone. Returns the way to stop it. */
export const startMeasuring = (
    stores: AppStores,
    { onProgress, onKnocksHeard, onEnd, onAbandon }: MeasuringRequest,
): (() => void) => {
    const microphone = stores.tapSource('microphone');
    const source = stores.tapSource();
    const hasKnocks = source !== microphone;
    const routeBefore = stores.currentRoute();
    const taps: EventTime[] = [];
    const sounds: EventTime[] = [];
    const moments: { stampMs: EventTime; heardMs: number }[] = [];
    let byClock: Playback | undefined;
    const stops: (() => void)[] = [];

    const stop = (): void => stops.splice(0).forEach((undo) => undo());
    const abandon = (cause: StopCause): void => {
        stop();
        onAbandon(cause);
    };
    const finish = (outcome: MeasuredDelay | MeasureRefusal): void => {
        const route = stores.currentRoute();
        stop();
        onEnd(outcome, route);
    };

    /** A microphone player's runs are in call mode too. Anyone else's have the delay of music. */
    const isInCallMode = (): boolean => {
        const route = stores.currentRoute();
        const isNamed = stores.output.getState().systemRoute !== null;
        const mayBeHeadset = !isNamed || [routeBefore.kind, route.kind].includes('bluetooth');
        const hasLeftMusic = routeBefore.kind === 'bluetooth' && route.id !== routeBefore.id;
        return (
            hasKnocks && mayBeHeadset && (microphone.status.getState().isCallMode || hasLeftMusic)
        );
    };

    // Timed afresh each time, since the clock and the microphone both come to know the track better.
    const knocks = (): Knocks => ({
        tapsMs: distinctTaps(taps, togetherWithinMs(CLICK_TIMES_MS)).flatMap(
            (stampMs) => take.timeOnClock(stampMs) ?? [],
        ),
        soundsMs: sounds.flatMap((stampMs) => take.playback.timeOfTap(stampMs) ?? []),
    });
    const noteIn =
        (stamps: EventTime[]) =>
        (stampMs: EventTime): void => {
            if (!hasKnocks || take.playback.now() === null) return;
            stamps.push(stampMs);
            onKnocksHeard(heardKnocks(knocks()));
        };
    const outcome = (): MeasuredDelay | MeasureRefusal => {
        const clockErrorMs = byClock?.clockErrorMs() ?? 0;
        if (isInCallMode()) return { outcome: 'callMode' };
        if (hasKnocks) return delayFromKnocks(knocks(), clockErrorMs);
        return delayFromClicks(
            moments
                .map(({ stampMs, heardMs }) => (take.timeOnClock(stampMs) ?? NaN) - heardMs)
                .filter(Number.isFinite),
            clockErrorMs,
        );
    };

    const take = startTake(
        { ...stores, play: (request) => (byClock = stores.play(request)) },
        {
            input: 'microphone',
            clicks: MEASURE_CLICKS,
            scoredTimesMs: CLICK_TIMES_MS,
            measuredFromMs: CLICK_TIMES_MS[FIRST_SETTLED_CLICK],
            endMs: MEASURE_END_MS,
            calibrationMs: 0,
            onTime: (nowMs) => {
                if (!take.isClickHeard()) return finish({ outcome: 'noClick' });
                if (nowMs >= CLICK_TIMES_MS[FIRST_SETTLED_CLICK + moments.length])
                    moments.push({ stampMs: eventNow(), heardMs: nowMs });
                onProgress(clamp(Math.round((STEPS * nowMs) / MEASURE_END_MS) / STEPS, 0, 1));
            },
            onEnd: () => finish(outcome()),
            onAbandon: abandon,
        },
    );
    const refuseCallMode = (): void => {
        if (isInCallMode()) finish({ outcome: 'callMode' });
    };
    stops.push(take.stop, microphone.start({ onReady: refuseCallMode, onTap: noteIn(sounds) }));
    const requireInstrument = (): void => {
        if (source.input === 'midi' && source.status.getState().devices.length === 0)
            abandon('midiMissing');
    };
    if (hasKnocks)
        stops.push(
            source.start({ onReady: requireInstrument, onTap: noteIn(taps), onFault: abandon }),
        );
    return stop;
};
