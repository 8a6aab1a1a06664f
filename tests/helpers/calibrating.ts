import { isShown, press } from './app';

/** From Calibration's first screen, or its speaker step, to the result. */
export const tapToClicks = async (app, offsets) => {
    await press('calibration-start');
    await app.tapAlong(offsets);
};

/** From Home and back, on an output that is picked by hand. It skips the speaker step. */
export const calibratePicked = async (app, kind, offsets) => {
    await press('current-output', `output-${kind}`);
    await tapToClicks(app, offsets);
    await press('calibration-save');
    if (isShown('calibration-done')) await press('calibration-done');
};

/** A player `leanMs` off the click, who wanders a little, through an output with this delay. */
export const playing =
    (delayMs, leanMs = 0) =>
    (beat) =>
        delayMs + leanMs + [-6, 4, 0, 6, -4][beat % 5];
