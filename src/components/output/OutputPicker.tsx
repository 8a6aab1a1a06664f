import type { ReactElement } from 'react';

import { PICKED_KINDS } from '@/core/latency';
import { useOutput } from '@/hooks/useOutput';
import { usePreference } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { ChoiceChips } from '../ui/ChoiceChips';
import { Hint } from '../ui/Typography';
import { Column } from '../ui/containers';

/** Shown only where the system cannot name its output. */
export const OutputPicker = (): ReactElement | null => {
    const { t } = useI18n();
    const [picked, pick] = usePreference('pickedOutput');
    if (!useOutput().isPickedByHand) return null;
    return (
        <Column>
            <Hint>{t('route.pick')}</Hint>
            <ChoiceChips
                label={t('route.title')}
                options={PICKED_KINDS}
                chosen={picked}
                nameOf={(kind) => t(`route.${kind}`)}
                onChoose={pick}
                testID="output"
            />
        </Column>
    );
};
