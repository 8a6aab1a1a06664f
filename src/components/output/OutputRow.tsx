import type { ReactElement } from 'react';

import type { RouteKind } from '@/core/latency';
import { useOutput } from '@/hooks/useOutput';
import { useStack } from '@/hooks/useStack';
import { useWords } from '@/hooks/useWords';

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
    const { t } = useWords();
    const stack = useStack();
    const { route, name, status } = useOutput();
    return (
        <ListRow
            title={name}
            detail={status}
            leading={<Icon name={ROUTE_ICONS[route.kind]} tone="accent" />}
            accessibilityHint={t('calibration.title')}
            testID={testID}
            onPress={() => stack.navigate('Calibration')}
        />
    );
};
