import type { LatencyProfile } from '@/core/calibration/latency';
import { daysBetween, localDay } from '@/core/progress/practice';

import { useI18n } from './useI18n';
import { useProgress } from './useStores';

/** Gives a profile's age in words: "today", or "3 days ago". */
export const useCalibrationAge = (): ((profile: LatencyProfile) => string) => {
    const { t } = useI18n();
    const today = useProgress((state) => state.today);
    return ({ measuredAt }) => {
        const count = daysBetween(localDay(new Date(measuredAt)), today);
        return count > 0 ? t('route.daysAgo', { count }) : t('route.today');
    };
};
