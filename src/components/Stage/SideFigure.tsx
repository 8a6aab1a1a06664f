import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useDeferredStore } from '@/hooks/useDeferredStore';
import type { LiveRun, LiveState } from '@/state/liveRun';

import { Hint, Typography } from '../ui/Typography';
import { useStageStyles } from './styles';

interface ValueProps {
    live: LiveRun;
    textOf: (state: LiveState) => string;
}

interface SideFigureProps extends ValueProps {
    side: 'left' | 'right';
    label: string;
    testID: string;
}

/** Bare text, which is cheap enough to be painted with the rating. */
const Value = ({ live, textOf }: ValueProps): string =>
    useStore(live, (state) => (state.phase === 'gap' ? '' : textOf(state)));

/** A running figure beside the rating. It goes away in a gap. */
export const SideFigure = ({
    side,
    label,
    testID,
    ...value
}: SideFigureProps): ReactElement | null => {
    const st = useStageStyles();
    if (useDeferredStore(value.live, (state) => state.phase === 'gap')) return null;
    return (
        <View accessible style={[st.sideFigure, st[side]]}>
            <Hint size="caption" allowFontScaling={false}>
                {label}
            </Hint>
            <Typography size="figure" allowFontScaling={false} testID={testID}>
                <Value {...value} />
            </Typography>
        </View>
    );
};
