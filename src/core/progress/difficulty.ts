import { patternOf } from '../patterns/patterns';
import { isOddMeter } from '../patterns/rhythm';
import { CLICK_ON_CHOICES } from '../schedule/clickOptions';
import { beatCount, setupDurationMs, type RunSetup } from '../schedule/setup';
import { mean } from '../utils/numbers';

/** A rough scale, on which 0.1 is 10% more notes a minute. Notes off the beat, an odd meter and less click add to it. */
export const difficultyOf = (setup: RunSetup): number => {
    const pattern = patternOf(setup);
    const offBeatShare = mean(
        pattern.notes.map(({ subdivision }) => Number(subdivision !== 'beat')),
    );
    const helpTaken = CLICK_ON_CHOICES.indexOf(setup.clickOn ?? 'note') + (setup.silentBars ?? 0);
    return (
        Math.log(beatCount(setup) / setupDurationMs(setup)) +
        offBeatShare +
        (isOddMeter(pattern) ? 0.3 : 0) +
        0.2 * helpTaken
    );
};

export const NOTICEABLY_HARDER = 0.1;
