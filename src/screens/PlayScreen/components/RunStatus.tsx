import type { ReactElement } from 'react';

import { CalibrationNotice } from '@/components/Stage/CalibrationNotice';
import { useCalibrationNotice } from '@/components/Stage/useCalibrationNotice';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import { useI18n } from '@/hooks/useI18n';
import type { Attempt } from '@/state/attempt';

import { Progress, type StepPlace } from './Progress';

interface RunStatusProps {
    attempt: Attempt;
    step?: StepPlace;
    onCalibrate: (hasFoundDelay: boolean) => void;
}

/** The run's progress or, in its place, a reason to calibrate. The run goes on regardless. */
export const RunStatus = ({ attempt, step, onCalibrate }: RunStatusProps): ReactElement => {
    const { t } = useI18n();
    const { setup, live } = attempt;
    const notice = useCalibrationNotice(attempt, { suggests: 'once' });
    const { phase, bar } = useDeferredStore(live, (state) => ({
        phase: state.phase,
        bar: state.bar,
    }));

    if (notice) return <CalibrationNotice notice={notice} onCalibrate={onCalibrate} />;
    const hasBegun = phase === 'playing' || phase === 'gap';
    const barLabel =
        phase === 'gap' ? t('play.silentBars') : t('play.bar', { bar: bar + 1, bars: setup.bars });
    return (
        <Progress
            setup={setup}
            step={step}
            label={hasBegun ? barLabel : t('play.countIn')}
            barsBegun={hasBegun ? bar + 1 : 0}
        />
    );
};
