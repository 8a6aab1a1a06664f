import { calibrationOf, pickedRoute, type OutputRoute } from '@/core/latency';

import { usePreference, useProfiles, useSystemOutput } from './useStores';
import { useI18n } from './useI18n';

export interface Output {
    route: OutputRoute;
    isPickedByHand: boolean;
    isCalibrated: boolean;
    name: string;
    /** Whether it is calibrated, in words. */
    status: string;
}

export const useOutput = (): Output => {
    const { t, format } = useI18n();

    const [pickedOutput] = usePreference('pickedOutput');
    const systemRoute = useSystemOutput((state) => state.systemRoute);
    const route = systemRoute ?? pickedRoute(pickedOutput);
    const offsetMs = useProfiles((state) => calibrationOf(state.items, route.id));
    return {
        route,
        isPickedByHand: systemRoute === null,
        isCalibrated: offsetMs !== null,
        name: format.route(route),
        status:
            offsetMs === null
                ? t('route.uncalibrated')
                : t('route.calibrated', { offset: format.ms(offsetMs) }),
    };
};
