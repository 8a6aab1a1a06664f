import { useEffectEvent, useLayoutEffect, useState } from 'react';

import {
    calibratedProfile,
    pickedRoute,
    type LatencyProfile,
    type OutputRoute,
} from '@/core/calibration/latency';
import { leadOf } from '@/core/calibration/lead';
import type { MeasuredDelay, MeasureRefusal } from '@/core/calibration/measure';
import { measuredProfile, speakerStepProfile, tappedProfile } from '@/core/calibration/profiles';
import type { TappedDelay, TapRefusal } from '@/core/calibration/tapAlong';
import { useOutput } from '@/hooks/useOutput';
import { usePreference, useProfiles, useStores } from '@/hooks/useStores';
import { useTapSource } from '@/hooks/useTapSource';
import type { StopCause } from '@/services/playback';
import { saveCalibration, type LeadAddition } from '@/state/calibrations';

export type Method = 'tapping' | 'measuring';
export type Delay = (TappedDelay & { isClickHeard: boolean }) | MeasuredDelay;
/** Why there is no delay to save. It is `notNeeded` where a microphone player's click is heard. */
export type Failure =
    | TapRefusal
    | MeasureRefusal
    | { outcome: 'notNeeded' }
    | { outcome: 'stopped'; cause: StopCause };

export type Stage =
    | { name: 'intro' }
    | { name: Method }
    | { name: 'failed'; method: Method; failure: Failure }
    // It keeps the output that the system named, in case that changes before Save.
    | { name: 'found'; method: Method; delay: Delay; namedRoute: OutputRoute | null }
    | { name: 'summary'; additions: LeadAddition[] };

export interface CalibrationFlow {
    stage: Stage;
    /** The output that is being calibrated. */
    route: OutputRoute;
    /** During the speaker step, the output that was saved before it. */
    firstRoute: OutputRoute | null;
    /** What is saved for it now. */
    saved: LatencyProfile | undefined;
    /** What Save would put in its place. */
    profileFrom: (delay: Delay) => LatencyProfile;
    start: (method: Method) => void;
    finish: (method: Method, outcome: Delay | Failure, route?: OutputRoute) => void;
    /** Resolves to whether it was saved. */
    save: (profile: LatencyProfile) => Promise<boolean>;
}

const isDelay = (outcome: Delay | Failure): outcome is Delay =>
    outcome.outcome === 'tapped' || outcome.outcome === 'measured';

/** Finds an output's delay and saves it. If it was tapped to, and the lead is unknown, the speaker follows. */
export const useCalibration = (hasFoundDelay: boolean, onDone: () => void): CalibrationFlow => {
    const stores = useStores();
    const profiles = useProfiles((state) => state.items);
    const [, pickOutput] = usePreference('pickedOutput');
    const { input } = useTapSource();
    const output = useOutput();
    const [stage, setStage] = useState<Stage>({ name: 'intro' });
    const [firstRoute, setFirstRoute] = useState<OutputRoute | null>(null);
    /** Taps that were left unsaved for a measurement. Beside it they show the lead. */
    const [unsavedTaps, setUnsavedTaps] = useState<{ routeId: string; medianMs: number }>();

    // Nothing else that is picked by hand delays the sound this much.
    const isBluetoothLikely = hasFoundDelay && output.isPickedByHand;
    const pickBluetooth = useEffectEvent(() => pickOutput('bluetooth'));
    useLayoutEffect(() => {
        if (isBluetoothLikely) pickBluetooth();
    }, [isBluetoothLikely]);

    // The speaker step leaves the picked output alone, so that the player comes back to it.
    const liveRoute = output.isPickedByHand && firstRoute ? pickedRoute('speaker') : output.route;
    const route = (stage.name === 'found' ? stage.namedRoute : null) ?? liveRoute;
    const target = { route, input };

    return {
        stage,
        route,
        firstRoute,
        saved: calibratedProfile(profiles, route.id, input),
        profileFrom: (delay) => {
            if (delay.outcome === 'measured') {
                const tapsMs = unsavedTaps?.routeId === route.id ? unsavedTaps.medianMs : undefined;
                return measuredProfile(profiles, target, delay.delayMs, tapsMs);
            }
            return firstRoute
                ? speakerStepProfile(profiles, target, delay.medianMs, delay.isClickHeard)
                : tappedProfile(profiles, target, delay.medianMs);
        },
        start: (method) => {
            if (stage.name === 'found' && stage.delay.outcome === 'tapped')
                setUnsavedTaps({ routeId: route.id, medianMs: stage.delay.medianMs });
            setStage({ name: method });
        },
        finish: (method, outcome, playedOn = stores.currentRoute()) =>
            setStage(
                isDelay(outcome)
                    ? {
                          name: 'found',
                          method,
                          delay: outcome,
                          namedRoute: output.isPickedByHand ? null : playedOn,
                      }
                    : { name: 'failed', method, failure: outcome },
            ),
        save: async (profile) => {
            const additions = await saveCalibration(stores.profiles, profile);
            if (!additions) return false;
            const needsLead =
                profile.source === 'calibration' &&
                route.kind !== 'speaker' &&
                leadOf(profiles, input) === null;
            if (firstRoute || additions.length > 0) setStage({ name: 'summary', additions });
            else if (needsLead) {
                setFirstRoute(route);
                setStage({ name: 'intro' });
            } else onDone();
            return true;
        },
    };
};
