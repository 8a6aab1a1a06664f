import { Fragment, type ReactElement } from 'react';
import { Divider } from 'react-native-paper';

import { Hint } from '@/components/ui/Typography';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Card, Row } from '@/components/ui/containers';
import { Captioned } from '@/components/ui/ListRow';
import { useProfiles } from '@/hooks/useStores';
import { profileIdOf } from '@/core/calibration/latency';
import { useCalibrationAge } from '@/hooks/useCalibrationAge';
import { useI18n } from '@/hooks/useI18n';

import { useCalibrationStyles } from '../styles';

export const ProfileList = (): ReactElement | null => {
    const st = useCalibrationStyles();
    const { t, format } = useI18n();
    const ageOf = useCalibrationAge();
    const items = useProfiles((state) => state.items);
    const remove = useProfiles((state) => state.remove);
    if (items.length === 0) return null;
    return (
        <Card title={t('calibration.profiles')}>
            {items.map((profile, index) => {
                const name = format.target(profile);
                const method = profile.source === 'measured' ? [t('measure.delay')] : [];
                return (
                    <Fragment key={profileIdOf(profile)}>
                        {index > 0 && <Divider style={st.divider} />}
                        <Row testID="profile-item">
                            <Captioned
                                title={name}
                                detail={t(
                                    profile.source === 'auto'
                                        ? 'route.reported'
                                        : 'route.calibrated',
                                    { offset: format.ms(profile.offsetMs) },
                                )}
                            >
                                <Hint>
                                    {[
                                        ...method,
                                        format.date(new Date(profile.measuredAt)),
                                        ageOf(profile),
                                    ].join(' · ')}
                                </Hint>
                            </Captioned>
                            <DeleteButton
                                iconLabel={t('calibration.remove', { name })}
                                question={t('calibration.removeTitle')}
                                consequence={t('calibration.removeBody', { name })}
                                testID="profile-remove"
                                onDelete={() => remove(profileIdOf(profile))}
                            />
                        </Row>
                    </Fragment>
                );
            })}
        </Card>
    );
};
