import type { ReactElement } from 'react';

import { silenceOf } from '@/components/Stage/silence';
import { StillBar } from '@/components/Timeline/StillBar';
import { useDeferredStore } from '@/hooks/useDeferredStore';
import type { Loop } from '@/state/learnSession';

import { latestMarks } from '../latestMarks';

/** The bar, with the latest outcome of each of its notes. */
export const LoopBar = ({ loop: { live, schedule, playback } }: { loop: Loop }): ReactElement => {
    const { silence, ...shown } = useDeferredStore(live, (state) => ({
        matched: state.matched,
        bar: state.bar,
        firstOwedBeat: state.firstOwedBeat,
        beatsToLastMiss: state.beatsToLastMiss,
        silence: silenceOf(schedule.setup, state),
    }));
    return (
        <StillBar
            bar={shown.bar}
            schedule={schedule}
            playback={playback}
            marks={latestMarks(schedule, shown)}
            silence={silence}
        />
    );
};
