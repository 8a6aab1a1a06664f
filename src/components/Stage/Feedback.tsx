import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { BeatSchedule } from '@/core/schedule';
import { useI18n } from '@/hooks/useI18n';
import { useIsShort } from '@/hooks/useIsShort';
import type { LiveRun } from '@/state/liveRun';
import type { TypeSize } from '@/theme/metrics';

import { Typography } from '../ui/Typography';
import { useStageStyles } from './styles';
import { useGapReturn } from './useGapReturn';

interface FeedbackProps {
    live: LiveRun;
    schedule: BeatSchedule;
    /** Stands in for the rating until there is one. */
    invitation?: string;
}

/** Notes this close on average change the figure too often for it to be large. */
const DENSE_MS = 400;
const FIGURE_SIZES = ['large', 'result', 'title'] as const;

interface RatingProps {
    live: LiveRun;
    figure: TypeSize;
    word: TypeSize;
}

/** The only thing that a tap renders at once. */
const Rating = ({ live, figure, word }: RatingProps): ReactElement | null => {
    const st = useStageStyles();
    const { t, format } = useI18n();
    const latest = useStore(live, (state) => (state.phase === 'gap' ? null : state.latest));
    if (latest === null) return null;
    if (latest === 'miss') {
        return (
            <Typography
                size={figure === 'small' ? figure : 'title'}
                tone="miss"
                allowFontScaling={false}
            >
                {t('rating.miss')}
            </Typography>
        );
    }
    const look = { tone: latest.rating, allowFontScaling: false };
    return (
        <>
            <Typography size={word} {...look}>{`${t(`rating.${latest.rating}`)} `}</Typography>
            <Typography size={figure} style={st.tabular} {...look}>
                {format.signed(latest.offsetMs)}
                <Typography size={word} {...look}>{` ${t('unit.ms')}`}</Typography>
            </Typography>
        </>
    );
};

/** The count-in, then the latest tap. None of it is a live region: nothing may speak over the click. */
export const Feedback = ({ live, schedule, invitation }: FeedbackProps): ReactElement => {
    const st = useStageStyles();
    const { t, format } = useI18n();
    const isShort = useIsShort();
    const phase = useStore(live, (state) => state.phase);
    const countIn = useStore(live, (state) => state.countIn);
    const isUntapped = useStore(live, (state) => state.tapCount === 0);
    const returnMs = useGapReturn(live, schedule);

    const isDense = schedule.barMs / schedule.pattern.beatsPerBar.length < DENSE_MS;
    const figure = FIGURE_SIZES[Number(isShort) + Number(isDense)];
    const word = isShort || isDense ? 'strong' : 'heading';
    const hint =
        phase === 'waiting' ? t('play.ready') : phase === 'playing' && isUntapped && invitation;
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
            {phase === 'countIn' && (
                <Typography
                    size={isShort ? 'large' : 'huge'}
                    allowFontScaling={false}
                    testID="count-in"
                >
                    {countIn}
                </Typography>
            )}
            {returnMs !== null && (
                <View accessible style={st.centred}>
                    <Typography size="caption" tone="accent" allowFontScaling={false}>
                        {t('play.cameBack')}
                    </Typography>
                    <Typography
                        size={isShort ? 'result' : 'large'}
                        tone="accent"
                        allowFontScaling={false}
                        testID="gap-return"
                    >
                        {format.signed(returnMs)}
                        <Typography
                            size={word}
                            tone="accent"
                            allowFontScaling={false}
                        >{` ${t('unit.ms')}`}</Typography>
                    </Typography>
                </View>
            )}
            <View testID="tap-feedback" style={returnMs === null ? st.centred : st.inline}>
                {returnMs === null ? (
                    <Rating live={live} figure={figure} word={word} />
                ) : (
                    <Rating live={live} figure="small" word="small" />
                )}
            </View>
        </View>
    );
};
