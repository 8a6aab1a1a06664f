import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Copy } from '@/components/ui/Copy';
import { useIsShort } from '@/hooks/useIsShort';
import { useWords } from '@/hooks/useWords';
import type { LiveRun } from '@/state/liveRun';

import { usePlayStyles } from '../styles';

/** The count-in, then the latest tap. None of it is a live region: nothing may speak over the click. */
export const Feedback = ({ live }: { live: LiveRun }): ReactElement => {
    const st = usePlayStyles();
    const { t, format } = useWords();
    const isShort = useIsShort();
    const phase = useStore(live, (state) => state.phase);
    const countIn = useStore(live, (state) => state.countIn);
    const verdict = useStore(live, (state) => (state.didMiss ? 'miss' : state.verdicts.at(0)));
    const figure = isShort ? 'large' : 'huge';
    const word = { size: isShort ? 'heading' : 'title', allowFontScaling: false } as const;
    return (
        <View testID="run-feedback" style={[st.feedback, isShort && st.shortFeedback]}>
            {phase === 'waiting' && (
                <Copy {...word} tone="secondary">
                    {t('play.ready')}
                </Copy>
            )}
            {phase === 'countIn' && (
                <>
                    <Copy {...word} tone="secondary">
                        {t('play.countIn')}
                    </Copy>
                    <Copy size={figure} testID="count-in">
                        {countIn}
                    </Copy>
                </>
            )}
            <View testID="tap-feedback" style={st.centred}>
                {verdict === 'miss' && (
                    <Copy size="result" tone="miss">
                        {t('rating.miss')}
                    </Copy>
                )}
                {typeof verdict === 'object' && (
                    <>
                        <Copy
                            {...word}
                            tone={verdict.rating}
                        >{`${t(`rating.${verdict.rating}`)} `}</Copy>
                        <Copy size={figure} tone={verdict.rating}>
                            {format.signed(verdict.offsetMs)}
                            <Copy {...word} tone={verdict.rating}>{` ${t('unit.ms')}`}</Copy>
                        </Copy>
                    </>
                )}
            </View>
        </View>
    );
};
