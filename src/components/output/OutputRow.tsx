import type { ReactElement } from 'react';

import type { RouteKind } from '@/core/calibration/latency';
import { useOutput } from '@/hooks/useOutput';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

import { Icon, type IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export const ROUTE_ICONS: Record<RouteKind, IconName> = {
    speaker: 'volume-high-outline',
    wired: 'headset-outline',
    bluetooth: 'bluetooth',
    other: 'radio-outline',
};

/** The current output and whether it is calibrated, one press away from Calibration. */
export const OutputRow = ({ testID }: { testID: string }): ReactElement => {
    const { t } = useI18n();
    const navigation = useAppNavigation();
    const { route, name, status } = useOutput();
    return (
        <ListRow
            title={name}
            detail={status}
            leading={<Icon name={ROUTE_ICONS[route.kind]} tone="accent" />}
            accessibilityHint={t('calibration.title')}
            testID={testID}
            onPress={() => navigation.navigate('Calibration')}
        />
    );
};
