import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Typography } from '@/components/ui/Typography';
import { useIsShort } from '@/hooks/useIsShort';
import { useI18n } from '@/hooks/useI18n';
import type { LiveRun } from '@/state/liveRun';

import { usePlayStyles } from '../styles';

/** The count-in, then the latest tap. None of it is a live region: nothing may speak over the click. */
export const Feedback = ({ live }: { live: LiveRun }): ReactElement => {
    const st = usePlayStyles();
    const { t, format } = useI18n();
    const isShort = useIsShort();
    const phase = useStore(live, (state) => state.phase);
    const countIn = useStore(live, (state) => state.countIn);
    const verdict = useStore(live, (state) => (state.didMiss ? 'miss' : state.verdicts.at(0)));
    const figure = isShort ? 'large' : 'huge';
    const word = { size: isShort ? 'heading' : 'title', allowFontScaling: false } as const;
    return (
        <View testID="run-feedback" style={[st.feedback, isShort && st.shortFeedback]}>
            {phase === 'waiting' && (
                <Typography {...word} tone="secondary">
                    {t('play.ready')}
                </Typography>
            )}
            {phase === 'countIn' && (
                <>
                    <Typography {...word} tone="secondary">
                        {t('play.countIn')}
                    </Typography>
                    <Typography size={figure} testID="count-in">
                        {countIn}
                    </Typography>
                </>
            )}
            <View testID="tap-feedback" style={st.centred}>
                {verdict === 'miss' && (
                    <Typography size="result" tone="miss">
                        {t('rating.miss')}
                    </Typography>
                )}
                {typeof verdict === 'object' && (
                    <>
                        <Typography
                            {...word}
                            tone={verdict.rating}
                        >{`${t(`rating.${verdict.rating}`)} `}</Typography>
                        <Typography size={figure} tone={verdict.rating}>
                            {format.signed(verdict.offsetMs)}
                            <Typography
                                {...word}
                                tone={verdict.rating}
                            >{` ${t('unit.ms')}`}</Typography>
                        </Typography>
                    </>
                )}
            </View>
        </View>
    );
};
