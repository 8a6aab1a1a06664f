import { useState, type ReactElement } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import { ErrorText } from '@/components/ui/Typography';
import { useI18n } from '@/hooks/useI18n';

import type { RescoreOffer } from '../useRescore';

export const RescoreButton = ({ offer }: { offer: RescoreOffer }): ReactElement => {
    const { t, format } = useI18n();
    const [didFail, setDidFail] = useState(false);
    return (
        <>
            {didFail && <ErrorText>{t('storage.saveFailed')}</ErrorText>}
            <PillButton
                look="primary"
                label={t('results.rescore', { delay: format.ms(offer.delayMs) })}
                testID="result-rescore"
                onPress={() => void offer.accept().then((isReplaced) => setDidFail(!isReplaced))}
            />
        </>
    );
};
