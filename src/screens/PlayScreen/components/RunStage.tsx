import type { ReactElement } from 'react';

import { OffsetMeter } from '@/components/Stage/OffsetMeter';
import { StageLayout } from '@/components/Stage/StageLayout';
import { TapSurface } from '@/components/TapSurface/TapSurface';
import { Untouchable } from '@/components/TapSurface/Untouchable';
import { StillBar } from '@/components/Timeline/StillBar';
import { RoundButton } from '@/components/ui/RoundButton';
import { Typography } from '@/components/ui/Typography';
import { scheduleBeats } from '@/core/schedule/schedule';
import type { Offset } from '@/core/scoring/ratings';
import type { RunSetup } from '@/core/schedule/setup';
import { useI18n } from '@/hooks/useI18n';
import { useKey } from '@/hooks/useKey';
import { usePreference } from '@/hooks/useStores';
import type { Stage } from '@/state/runSession';

import { BreakCountdown } from './BreakCountdown';
import { EarsOnlyBar, EarsOnlyFigure } from './EarsOnly';
import { Progress, type StepPlace } from './Progress';
import { RunFigures } from './RunFigures';
import { RunStatus } from './RunStatus';
import { RunTimeline } from './RunTimeline';

interface RunStageProps {
    title: string;
    step?: StepPlace;
    /** What is playing or, in a break, what comes next. */
    setup: RunSetup;
    stage: Extract<Stage, { name: 'playing' | 'break' }>;
    shadow?: readonly Offset[];
    onPause: () => void;
    onCalibrate: (hasFoundDelay: boolean) => void;
}

/**
 * One tap surface for every step and break, so that a thumb may rest on it throughout. Each part
 * follows the run by itself, so a tap does not render this again.
 */
export const RunStage = ({
    title,
    step,
    setup,
    stage,
    shadow,
    onPause,
    onCalibrate,
}: RunStageProps): ReactElement => {
    const { t, format } = useI18n();
    const [isEarsOnly] = usePreference('isEarsOnly');
    useKey('Escape', onPause);
    const parts =
        stage.name === 'playing'
            ? {
                  status: (
                      <RunStatus attempt={stage.attempt} step={step} onCalibrate={onCalibrate} />
                  ),
                  figures: <RunFigures attempt={stage.attempt} />,
                  timeline: (
                      <RunTimeline
                          attempt={stage.attempt}
                          shadow={shadow}
                          caption={step && format.pattern(setup.patternId)}
                      />
                  ),
                  footnote: <OffsetMeter live={stage.attempt.live} />,
                  ...(isEarsOnly && {
                      figures: <EarsOnlyFigure attempt={stage.attempt} />,
                      timeline: <EarsOnlyBar attempt={stage.attempt} />,
                      footnote: null,
                  }),
              }
            : {
                  status: (
                      <Progress
                          setup={setup}
                          step={step}
                          label={t('routines.next')}
                          barsBegun={0}
                      />
                  ),
                  figures: <BreakCountdown secondsLeft={stage.secondsLeft} />,
                  timeline: <StillBar schedule={scheduleBeats(setup)} />,
                  footnote: (
                      <Untouchable>
                          <Typography
                              size="small"
                              allowFontScaling={false}
                              testID="routine-break"
                              isCentred
                          >
                              {format.setup(setup)}
                          </Typography>
                      </Untouchable>
                  ),
              };
    return (
        <TapSurface>
            <StageLayout
                title={title}
                action={
                    <RoundButton
                        icon="pause"
                        label={t('play.pause')}
                        testID="pause-run"
                        onPress={onPause}
                    />
                }
                {...parts}
            />
        </TapSurface>
    );
};
