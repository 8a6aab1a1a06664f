import type { ReactElement } from 'react';

import { Hint } from '@/components/ui/Typography';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Card, Row } from '@/components/ui/containers';
import { Captioned } from '@/components/ui/ListRow';
import { useProfiles } from '@/hooks/useStores';
import { profileIdOf } from '@/core/calibration/latency';
import { useCalibrationAge } from '@/hooks/useCalibrationAge';
import { useI18n } from '@/hooks/useI18n';

export const ProfileList = (): ReactElement | null => {
    const { t, format } = useI18n();
    const ageOf = useCalibrationAge();
    const items = useProfiles((state) => state.items);
    const remove = useProfiles((state) => state.remove);
    if (items.length === 0) return null;
    return (
        <Card title={t('calibration.profiles')}>
            {items.map((profile) => {
                const name = format.route(profile);
                return (
                    <Row key={profileIdOf(profile)} testID="profile-item">
                        <Captioned
                            title={name}
                            detail={t(
                                profile.source === 'auto' ? 'route.reported' : 'route.calibrated',
                                { offset: format.ms(profile.offsetMs) },
                            )}
                        >
                            <Hint>{`${format.date(new Date(profile.measuredAt))} · ${ageOf(profile)}`}</Hint>
                        </Captioned>
                        <DeleteButton
                            iconLabel={t('calibration.remove', { name })}
                            question={t('calibration.removeTitle')}
                            consequence={t('calibration.removeBody', { name })}
                            testID="profile-remove"
                            onDelete={() => remove(profileIdOf(profile))}
                        />
                    </Row>
                );
            })}
        </Card>
    );
};
