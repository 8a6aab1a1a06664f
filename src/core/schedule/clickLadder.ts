import isEqual from 'fast-deep-equal';

import {
    asSounded,
    CLICK_ON_CHOICES,
    clickOptions,
    SILENT_BAR_CHOICES,
    type ClickOn,
    type SilentBars,
} from './clickOptions';
import type { RunSetup } from './setup';

type Options = ReturnType<typeof clickOptions>;

/** The first of the rungs that sounds different from the setup, as it sounds. */
const firstOther = (setup: RunSetup, rungs: (readonly [ClickOn, SilentBars])[]): Options | null => {
    const other = rungs
        .map(([clickOn, silentBars]) =>
            asSounded({ ...setup, ...clickOptions(clickOn, silentBars) }),
        )
        .find((rung) => !isEqual(rung, asSounded(setup)));
    return other ? { clickOn: other.clickOn, silentBars: other.silentBars } : null;
};

/** Fewer clicks, then the full click with more and more silence, then fewer clicks again. Null at the top. */
export const harderOptions = (setup: RunSetup): Options | null => {
    const { clickOn = 'note', silentBars = 0 } = setup;
    const sparser = CLICK_ON_CHOICES.slice(CLICK_ON_CHOICES.indexOf(clickOn) + 1).map(
        (next) => [next, silentBars] as const,
    );
    const quieter = SILENT_BAR_CHOICES.slice(silentBars + 1);
    if (silentBars > 0)
        return firstOther(setup, [...quieter.map((next) => [clickOn, next] as const), ...sparser]);
    // A run too short for a silent bar must not be led back to the full click.
    const silent = quieter.filter(
        (next) => asSounded({ ...setup, ...clickOptions('note', next) }).silentBars,
    );
    return firstOther(setup, [...sparser, ...silent.map((next) => ['note', next] as const)]);
};

/** Less silence, then more clicks. Null with the full click. */
export const easierOptions = (setup: RunSetup): Options | null => {
    const { clickOn = 'note', silentBars = 0 } = setup;
    return firstOther(setup, [
        ...SILENT_BAR_CHOICES.slice(0, silentBars)
            .reverse()
            .map((next) => [clickOn, next] as const),
        ...CLICK_ON_CHOICES.slice(0, CLICK_ON_CHOICES.indexOf(clickOn))
            .reverse()
            .map((next) => [next, silentBars] as const),
    ]);
};
