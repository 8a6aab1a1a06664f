import type { ReactElement } from 'react';

import { Card, Wrap } from '@/components/ui/containers';
import { Figure } from '@/components/ui/Figure';
import type { LatencyProfile } from '@/core/calibration/latency';
import { useI18n } from '@/hooks/useI18n';

const leadNote = (leadMs: number | null) => {
    if (leadMs === null) return 'calibration.leadUnknown';
    return leadMs > 0 ? 'common.early' : 'common.late';
};

/** How the delay of an output other than the speaker is made up. */
export const DelayParts = ({ profile }: { profile: LatencyProfile }): ReactElement => {
    const { t, format } = useI18n();
    const { leadMs } = profile;
    return (
        <Card>
            <Wrap>
                <Figure
                    label={t('calibration.partTapped')}
                    value={format.offset(profile.medianMs ?? null)}
                    testID="calibration-part-measured"
                />
                <Figure
                    label={t('calibration.partLead')}
                    value={format.ms(leadMs === null ? null : Math.abs(leadMs))}
                    note={leadMs === 0 ? undefined : t(leadNote(leadMs))}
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
