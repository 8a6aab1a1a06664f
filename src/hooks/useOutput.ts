import { calibratedProfile, pickedRoute, type OutputRoute } from '@/core/calibration/latency';

import { useCalibrationAge } from './useCalibrationAge';
import { useI18n } from './useI18n';
import { usePreference, useProfiles, useSystemOutput } from './useStores';

export interface Output {
    route: OutputRoute;
    isPickedByHand: boolean;
    isCalibrated: boolean;
    name: string;
    /** Whether it is calibrated, and when, in words. */
    status: string;
}

/** The current output, or `other` in its place. */
export const useOutput = (other?: OutputRoute): Output => {
    const { t, format } = useI18n();
    const ageOf = useCalibrationAge();
    const [pickedOutput] = usePreference('pickedOutput');
    const [input] = usePreference('input');
    const systemRoute = useSystemOutput((state) => state.systemRoute);
    const profiles = useProfiles((state) => state.items);
    const route = other ?? systemRoute ?? pickedRoute(pickedOutput);
    const profile = calibratedProfile(profiles, route.id, input);
    return {
        route,
        isPickedByHand: systemRoute === null,
        isCalibrated: profile !== undefined,
        name: format.route(route),
        status: profile
            ? `${t('route.calibrated', { offset: format.ms(profile.offsetMs) })} · ${ageOf(profile)}`
            : t('route.uncalibrated'),
    };
};
