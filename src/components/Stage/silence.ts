import { isSilentBar } from '@/core/schedule/clickOptions';
import type { RunSetup } from '@/core/schedule/setup';
import type { LiveState } from '@/state/liveRun';

import type { Silence } from '../Timeline/TimelineWindow';

/** The player is warned through the whole bar before a gap. */
export const silenceOf = (setup: RunSetup, { phase, bar }: LiveState): Silence | undefined => {
    if (phase === 'gap') return 'now';
    const isNextSilent = bar + 1 < setup.bars && isSilentBar(setup, bar + 1);
    return phase === 'playing' && isNextSilent ? 'next' : undefined;
};
