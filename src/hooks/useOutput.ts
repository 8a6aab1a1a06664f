import { appliedProfile, pickedRoute, type OutputRoute } from '@/core/calibration/latency';

import { useCalibrationAge } from './useCalibrationAge';
import { useI18n } from './useI18n';
import { usePreference, useProfiles, useSystemOutput } from './useStores';
import { useTapSource } from './useTapSource';

export interface Output {
    route: OutputRoute;
    isPickedByHand: boolean;
    /** With the chosen input. One that uses the touch value is not. */
    isCalibrated: boolean;
    name: string;
    /** Whether it is calibrated, and when, in words. */
    status: string;
}

/** The current output. */
export const useOutput = (): Output => {
    const { t, format } = useI18n();
    const ageOf = useCalibrationAge();
    const [pickedOutput] = usePreference('pickedOutput');
    const { input } = useTapSource();
    const systemRoute = useSystemOutput((state) => state.systemRoute);
    const route = systemRoute ?? pickedRoute(pickedOutput);
    const profile = useProfiles(({ items }) => appliedProfile(items, route.id, input));
    const isCalibrated = profile?.input === input;

    const status = (): string => {
        if (!profile) return t('route.uncalibrated');
        const offset = format.ms(profile.offsetMs);
        return isCalibrated
            ? `${t('route.calibrated', { offset })} · ${ageOf(profile)}`
            : t('route.borrowed', { offset });
    };
    return {
        route,
        isPickedByHand: systemRoute === null,
        isCalibrated,
        name: format.route(route),
        status: status(),
    };
};
