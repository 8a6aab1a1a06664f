import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { BeatSchedule } from '@/core/schedule/schedule';
import { useI18n } from '@/hooks/useI18n';
import { useIsShort } from '@/hooks/useIsShort';
import type { LiveRun } from '@/state/liveRun';

import { Typography } from '../ui/Typography';
import { CameBack, useEndedGap } from './CameBack';
import { CountIn } from './CountIn';
import { Rating } from './Rating';
import { useStageStyles } from './styles';

interface FeedbackProps {
    live: LiveRun;
    schedule: BeatSchedule;
    /** Stands in for the rating while the player only listens. */
    invitation?: string;
}

/** Notes this close on average change the figure too often for it to be large. */
const DENSE_MS = 400;
const FIGURE_SIZES = ['large', 'result', 'title'] as const;

/** The count-in, then the latest tap. None of it is a live region: nothing may speak over the click. */
export const Feedback = ({ live, schedule, invitation }: FeedbackProps): ReactElement => {
    const st = useStageStyles();
    const { t } = useI18n();
    const isShort = useIsShort();
    const phase = useStore(live, (state) => state.phase);
    const isInvited = useStore(
        live,
        (state) => invitation !== undefined && state.firstOwedBeat === Infinity,
    );
    const isSettling = useStore(
        live,
        (state) => state.isSettling && state.phase !== 'countIn' && state.phase !== 'gap',
    );
    const endedGap = useEndedGap(live);

    const isDense = schedule.spacingMs < DENSE_MS;
    const figure = FIGURE_SIZES[Number(isShort) + Number(isDense)];
    const word = isShort || isDense ? 'strong' : 'heading';
    const hint = isSettling
        ? t('learn.settling')
        : phase === 'waiting'
          ? t('play.ready')
          : phase === 'playing' && isInvited && invitation;
    return (
        <View style={st.feedback}>
            {hint ? (
                <Typography
                    size="heading"
                    tone="secondary"
                    allowFontScaling={false}
                    style={st.hint}
                    isCentred
                >
                    {hint}
                </Typography>
            ) : null}
            <CountIn live={live} />
            {endedGap && <CameBack gap={endedGap} unitSize={word} />}
            <View testID="tap-feedback" style={endedGap === null ? st.centred : st.inline}>
                {endedGap === null ? (
                    <Rating live={live} figure={figure} word={word} />
                ) : (
                    <Rating live={live} figure="small" word="small" />
                )}
            </View>
        </View>
    );
};
