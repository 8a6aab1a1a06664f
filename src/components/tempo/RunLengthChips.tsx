import type { ReactElement } from 'react';

import { useI18n } from '@/hooks/useI18n';
import { usePreferences } from '@/hooks/useStores';
import { RUN_BAR_CHOICES } from '@/storage/preferencesFormat';

import { ChoiceChips } from '../ui/ChoiceChips';

/** How many bars Start plays. */
export const RunLengthChips = ({ testID }: { testID: string }): ReactElement => {
    const { t } = useI18n();
    const bars = usePreferences((state) => state.setup.bars);
    const changeSetup = usePreferences((state) => state.changeSetup);
    return (
        <ChoiceChips<number>
            label={t('settings.runLength')}
            options={RUN_BAR_CHOICES}
            chosen={bars}
            nameOf={(count) => t('unit.bars', { count })}
            onChoose={(count) => changeSetup({ bars: count })}
            testID={testID}
        />
    );
};
