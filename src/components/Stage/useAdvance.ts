import { usePlaybackTicks } from '@/hooks/usePlaybackTicks';
import type { Playback } from '@/services/playback';
import type { LiveRun } from '@/state/liveRun';

const ADVANCE_MS = 15;

/** Keeps a live run up with its sound. */
export const useAdvance = (playback: Playback | null, live: LiveRun): void =>
    usePlaybackTicks(playback, ADVANCE_MS, live.advance);
