/** Runs in the page: a microphone whose permission prompt stays open until `window.refuseMicrophone()`. */
const askForEver = () => {
    navigator.mediaDevices.getUserMedia = () =>
        new Promise((_, reject) => {
            window.refuseMicrophone = () => reject(new DOMException('', 'NotAllowedError'));
        });
};

/** From Calibration and back to it, with the speaker picked, and Bluetooth calibrated at over 200 ms. */
export const tourCalibration = async (page, app, lookAt) => {
    const { press } = app;
    await page.evaluate(askForEver);
    await press('output-bluetooth');
    await lookAt('calibration-headphones', 'measure-earpiece');
    await press('calibration-measure');
    await lookAt('measuring', 'measure-prompt');
    await page.waitForFunction(() => window.refuseMicrophone);
    await page.evaluate(() => window.refuseMicrophone());
    await lookAt('measure-refused', 'run-abandoned');

    await app.play('calibration-start', [44, 31, 52, 38, 40], 0);
    await press('calibration-save');
    await lookAt('same-output', 'calibration-question');
    await press('prompt-close', 'output-speaker');
    await lookAt('delay-or-drag', 'calibration-may-be-drag');
    await press('go-back', 'open-calibration');
};
