import { useMemo, type ReactElement } from 'react';

import { adviseOn } from '@/core/analysis/advice';
import { PATTERNS, positionLabel } from '@/core/patterns';
import type { Run } from '@/core/run';
import { setupOf } from '@/core/setup';
import { useLocks } from '@/hooks/useLocks';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePreferences } from '@/hooks/useStores';
import { useI18n } from '@/hooks/useI18n';

import { Typography } from '../ui/Typography';
import { Icon } from '../ui/Icon';
import { Card, Row } from '../ui/containers';
import { PillButton } from '../ui/PillButton';
import { useReportStyles } from './styles';

export const AdvicePanel = ({ run }: { run: Run }): ReactElement => {
    const st = useReportStyles();
    const { t, format } = useI18n();
    const navigation = useAppNavigation();
    const home = usePreferences((state) => state.setup);
    const changeSetup = usePreferences((state) => state.changeSetup);
    const { unlessLocked } = useLocks();
    const advice = useMemo(() => adviseOn(run), [run]);

    const playAt = (bpm: number): void =>
        unlessLocked(run, () => {
            // Home moves up with the player only if this run was Home's own choice.
            const isHomeChoice =
                !run.challengeOfRunCode &&
                !run.routineId &&
                home.bpm === run.bpm &&
                home.patternId === run.patternId;
            if (isHomeChoice) changeSetup({ bpm });
            navigation.replace('Play', { setup: { ...setupOf(run), bpm } });
        });

    return (
        <Card style={st.advice}>
            <Row>
                <Icon
                    name={advice.kind === 'delay' ? 'headset-outline' : 'bulb-outline'}
                    tone="accent"
                />
                <Typography testID="result-advice">
                    {t(`advice.${advice.kind}`, {
                        size: 'ms' in advice ? format.ms(advice.ms) : '',
                        position:
                            'position' in advice
                                ? positionLabel(PATTERNS[run.patternId], advice.position)
                                : '',
                    })}
                </Typography>
            </Row>
            {advice.kind === 'delay' && (
                <PillButton
                    label={t('common.calibrate')}
                    testID="result-calibrate"
                    onPress={() => navigation.navigate('Calibration')}
                />
            )}
            {advice.kind === 'clean' && (
                <PillButton
                    label={t('results.tryTempo', { tempo: format.tempo(advice.nextBpm) })}
                    testID="result-faster"
                    onPress={() => playAt(advice.nextBpm)}
                />
            )}
        </Card>
    );
};
