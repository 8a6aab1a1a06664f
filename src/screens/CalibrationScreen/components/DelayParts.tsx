import type { ReactElement } from 'react';

import { Card, Wrap } from '@/components/ui/containers';
import { Figure } from '@/components/ui/Figure';
import type { LatencyProfile } from '@/core/calibration/latency';
import { useI18n } from '@/hooks/useI18n';

/** How the delay of an output other than the speaker is made up. */
export const DelayParts = ({ profile }: { profile: LatencyProfile }): ReactElement => {
    const { t, format } = useI18n();
    const { leadMs } = profile;
    return (
        <Card>
            <Wrap>
                <Figure
                    label={t('calibration.partMeasured')}
                    value={format.offset(profile.medianMs ?? null)}
                    testID="calibration-part-measured"
                />
                <Figure
                    label={t('calibration.partHabit')}
                    value={format.ms(leadMs)}
                    note={
                        leadMs === null
                            ? t('calibration.habitUnknown')
                            : leadMs > 0
                              ? t('results.driftEarly')
                              : undefined
                    }
                    testID="calibration-part-habit"
                />
                <Figure
                    label={t('calibration.partDelay')}
                    value={format.ms(profile.offsetMs)}
                    testID="calibration-part-delay"
                />
            </Wrap>
        </Card>
    );
};
