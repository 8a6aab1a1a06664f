import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TitleBar } from '@/components/layout/TitleBar';
import { TapSurface } from '@/components/TapSurface/TapSurface';
import { Untouchable } from '@/components/TapSurface/Untouchable';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Hint, Typography } from '@/components/ui/Typography';
import { FEWEST_KNOCKS } from '@/core/calibration/measure';
import { range } from '@/core/utils/numbers';
import { useI18n } from '@/hooks/useI18n';
import { useStores } from '@/hooks/useStores';
import { useTapSource } from '@/hooks/useTapSource';
import { startMeasuring } from '@/state/measuring';

import { useCalibrationStyles } from '../styles';
import type { CalibrationFlow } from '../useCalibration';
import { Earpiece } from './Earpiece';

/** As many as fit one row of a small screen. */
const MOST_DOTS = 16;

/** A dot for each knock, with rings for those that are still needed. */
const HeardKnocks = ({ count }: { count: number }): ReactElement => {
    const st = useCalibrationStyles();
    const { t } = useI18n();
    return (
        <>
            <View style={st.knocks}>
                {range(Math.min(MOST_DOTS, Math.max(FEWEST_KNOCKS, count))).map((knock) => (
                    <View key={knock} style={[st.knock, knock < count && st.heardKnock]} />
                ))}
            </View>
            <Hint isCentred testID="measure-knocks">
                {t('measure.knocksHeard', { knocks: count })}
            </Hint>
        </>
    );
};

export const Measuring = ({ flow }: { flow: CalibrationFlow }): ReactElement => {
    const st = useCalibrationStyles();
    const { t } = useI18n();
    const stores = useStores();
    const hasKnocks = useTapSource().input !== 'microphone';
    const [share, setShare] = useState<number | null>(null);
    const [knocks, setKnocks] = useState(0);
    const finish = useEffectEvent(flow.finish);

    useEffect(
        () =>
            startMeasuring(stores, {
                onProgress: setShare,
                onKnocksHeard: setKnocks,
                onEnd: (outcome, route) => finish('measuring', outcome, route),
                onAbandon: (cause) => finish('measuring', { outcome: 'stopped', cause }),
            }),
        [stores],
    );

    return (
        <TapSurface>
            <TitleBar title={t('measure.action')} />
            <Untouchable style={st.measuring}>
                <View style={st.prompt}>
                    <Typography size="heading" testID="measure-prompt" isCentred>
                        {t(hasKnocks && share !== null ? 'measure.knock' : 'measure.keepQuiet')}
                    </Typography>
                </View>
                <Earpiece route={flow.route} />
                {hasKnocks && <HeardKnocks count={knocks} />}
                <ProgressBar label={t('calibration.progress')} share={share ?? 0} />
            </Untouchable>
        </TapSurface>
    );
};
