import { playbackLengthMs } from '@/core/audio/programme';
import { sum } from '@/core/utils/numbers';
import { BREAK_SECONDS, type Routine } from '@/core/routines/routines';
import { scheduleBeats } from '@/core/schedule/schedule';
import { programmeOf } from '@/state/attempt';

/** From the press to the summary, with each count-in and break. Rounded up, since each step's sound takes a moment to start. */
export const routineLengthMs = ({ steps }: Routine): number => {
    const playingMs = sum(steps.map((step) => playbackLengthMs(programmeOf(scheduleBeats(step)))));
    return (Math.ceil(playingMs / 1000) + (steps.length - 1) * BREAK_SECONDS) * 1000;
};
