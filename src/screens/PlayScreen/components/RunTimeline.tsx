import type { ReactElement } from 'react';

import { silenceOf } from '@/components/Stage/silence';
import { Timeline } from '@/components/Timeline/Timeline';
import type { Offset } from '@/core/scoring/ratings';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import type { Attempt } from '@/state/attempt';

interface RunTimelineProps {
    attempt: Attempt;
    shadow?: readonly Offset[];
    caption?: string;
}

export const RunTimeline = ({ attempt, ...rest }: RunTimelineProps): ReactElement => {
    const { live, schedule, playback } = attempt;
    const shown = useDeferredStore(live, (state) => ({
        matched: state.matched,
        closedBeats: state.beatsToLastMiss,
        blankFromBar: state.returnBar,
        silence: silenceOf(schedule.setup, state),
    }));
    return <Timeline schedule={schedule} playback={playback} {...rest} {...shown} />;
};
