import { useEffectEvent, useLayoutEffect, useState } from 'react';

import type { CalibrationResult, Measurement, Refusal } from '@/core/calibration/tapAlong';
import { pickedRoute, type OutputRoute } from '@/core/calibration/latency';
import { leadOf } from '@/core/calibration/lead';
import { tappedProfile } from '@/core/calibration/profiles';
import { useOutput } from '@/hooks/useOutput';
import { usePreference, useProfiles, useStores } from '@/hooks/useStores';
import type { StopCause } from '@/services/playback';
import { saveCalibration } from '@/state/calibrations';

export type Stage =
    | { name: 'intro' }
    | { name: 'listening' }
    | { name: 'stopped'; cause: StopCause }
    | { name: 'refused'; refusal: Refusal }
    // A result keeps the output that the system named, in case that changes before Save.
    | {
          name: 'measured';
          measurement: Measurement;
          namedRoute: OutputRoute | null;
          didSaveFail: boolean;
      }
    | { name: 'summary'; route: OutputRoute };

export interface CalibrationFlow {
    stage: Stage;
    /** The output that is measured, and that Save saves to. */
    route: OutputRoute;
    /** During the speaker step, the output that was saved before it. */
    firstRoute: OutputRoute | null;
    listen: () => void;
    abandon: (cause: StopCause) => void;
    finish: (result: CalibrationResult) => void;
    save: () => Promise<void>;
}

/** Measures an output and saves it. If that is not the speaker, and the habit is unknown, the speaker follows. */
export const useCalibration = (hasFoundDelay: boolean, onDone: () => void): CalibrationFlow => {
    const { currentRoute, profiles: profileStore } = useStores();
    const profiles = useProfiles((state) => state.items);
    const [input] = usePreference('input');
    const [, pickOutput] = usePreference('pickedOutput');
    const output = useOutput();
    const [stage, setStage] = useState<Stage>({ name: 'intro' });
    const [firstRoute, setFirstRoute] = useState<OutputRoute | null>(null);
    // Nothing else that is picked by hand delays the sound this much.
    const isBluetoothLikely = hasFoundDelay && output.isPickedByHand;
    const pickBluetooth = useEffectEvent(() => pickOutput('bluetooth'));
    useLayoutEffect(() => {
        if (isBluetoothLikely) pickBluetooth();
    }, [isBluetoothLikely]);

    // The speaker step leaves the picked output alone, so that the player comes back to it.
    const liveRoute = output.isPickedByHand && firstRoute ? pickedRoute('speaker') : output.route;
    const route = (stage.name === 'measured' ? stage.namedRoute : null) ?? liveRoute;

    const save = async (): Promise<void> => {
        if (stage.name !== 'measured') return;
        const isSaved = await saveCalibration(
            profileStore,
            tappedProfile(profiles, { route, input }, stage.measurement.medianMs),
        );
        if (!isSaved) return setStage({ ...stage, didSaveFail: true });
        if (firstRoute) return setStage({ name: 'summary', route: firstRoute });
        if (route.kind === 'speaker' || leadOf(profiles, input) !== null) return onDone();
        setFirstRoute(route);
        setStage({ name: 'intro' });
    };

    return {
        stage,
        route,
        firstRoute,
        listen: () => setStage({ name: 'listening' }),
        abandon: (cause) => setStage({ name: 'stopped', cause }),
        finish: (result) =>
            setStage(
                result.outcome === 'measured'
                    ? {
                          name: 'measured',
                          measurement: result,
                          namedRoute: output.isPickedByHand ? null : currentRoute(),
                          didSaveFail: false,
                      }
                    : { name: 'refused', refusal: result },
            ),
        save,
    };
};
