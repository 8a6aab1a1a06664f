import { useState, type ReactElement } from 'react';

import { PillButton } from '@/components/ui/PillButton';
import { ErrorText, Typography } from '@/components/ui/Typography';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useI18n } from '@/hooks/useI18n';

import type { DelayCure } from '../useDelayCure';

interface CalibrateButtonProps {
    label: string;
    hasFoundDelay?: boolean;
    isMain?: boolean;
}

const CalibrateButton = ({
    hasFoundDelay = false,
    label,
    isMain,
}: CalibrateButtonProps): ReactElement => {
    const navigation = useAppNavigation();
    return (
        <PillButton
            look={isMain ? 'primary' : 'plain'}
            label={label}
            testID="result-calibrate"
            onPress={() => navigation.navigate('Calibration', { hasFoundDelay })}
        />
    );
};

/** The footer's main button, for a run that was scored with the wrong delay. */
export const CureButton = ({ cure }: { cure: DelayCure }): ReactElement => {
    const { t, format } = useI18n();
    const [didFail, setDidFail] = useState(false);
    if (cure.name === 'calibrate')
        return (
            <CalibrateButton
                isMain
                label={t('common.calibrate')}
                hasFoundDelay={cure.hasFoundDelay}
            />
        );
    const [label, testID] =
        cure.name === 'rescore'
            ? [t('results.rescore', { delay: format.ms(cure.delayMs) }), 'result-rescore']
            : [
                  t('results.switchOutput', { output: t(`route.${cure.kind}`) }),
                  'result-switch-output',
              ];
    return (
        <>
            {didFail && <ErrorText>{t('storage.saveFailed')}</ErrorText>}
            <PillButton
                look="primary"
                label={label}
                testID={testID}
                onPress={() => void cure.accept().then((isReplaced) => setDidFail(!isReplaced))}
            />
        </>
    );
};

interface DelayAdviceProps {
    cure: DelayCure | null;
    /** How far the last runs have moved together, if they have. */
    staleShiftMs: number | null;
}

/** Under the advice: a doubt about the delay, with the way to Calibration where the footer has none. */
export const DelayAdvice = ({ cure, staleShiftMs }: DelayAdviceProps): ReactElement | null => {
    const { t, format } = useI18n();
    if (cure?.name === 'switch')
        return (
            <>
                <Typography size="small" testID="result-fits-output">
                    {t('results.fitsOutput', { output: t(`route.${cure.kind}`) })}
                </Typography>
                <CalibrateButton label={t('common.calibrate')} hasFoundDelay={cure.hasFoundDelay} />
            </>
        );
    if (cure || staleShiftMs === null) return null;
    return (
        <>
            <Typography size="small" testID="result-stale">
                {t('results.stale', { shift: format.offset(staleShiftMs) })}
            </Typography>
            <CalibrateButton label={t('results.calibrateAgain')} />
        </>
    );
};
