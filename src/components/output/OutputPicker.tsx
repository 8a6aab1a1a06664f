import type { ReactElement } from 'react';

import { PICKED_KINDS } from '@/core/calibration/latency';
import { useI18n } from '@/hooks/useI18n';
import { useOutput } from '@/hooks/useOutput';
import { usePreference } from '@/hooks/useStores';

import { ChoiceChips } from '../ui/ChoiceChips';
import { Column } from '../ui/containers';
import { Hint } from '../ui/Typography';

interface OutputPickerProps {
    /** Whether it is put as a question. */
    isAsked?: boolean;
}

/** Shown only where the system cannot name its output. */
export const OutputPicker = ({ isAsked }: OutputPickerProps): ReactElement | null => {
    const { t } = useI18n();
    const [picked, pick] = usePreference('pickedOutput');
    if (!useOutput().isPickedByHand) return null;
    return (
        <Column title={isAsked ? t('calibration.whichOutput') : undefined}>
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
