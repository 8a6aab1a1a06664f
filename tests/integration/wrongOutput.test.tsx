import { isShown, mainButton, openApp, press, text, view } from '../helpers/app';
import { calibratePicked, playing } from '../helpers/calibrating';

const openByHand = () => openApp({ route: null, preferences: { bars: 4, bpm: 100 } });

it.each([0, -25, 30])(
    'picks the speaker in one press when the headphones have come off a player %i ms out',
    async (leanMs) => {
        const app = await openByHand();
        await calibratePicked(app, 'bluetooth', 217);
        await app.playRun(playing(0, leanMs));
        expect([mainButton(), text('result-switch-output')]).toEqual([
            'result-switch-output',
            'Switch to Speaker',
        ]);
        await press('result-switch-output');
        expect(Number.parseInt(text('result-drift').replace('−', '-'))).toBe(leanMs);
        expect(['result-switch-output', 'result-rescore'].some(isShown)).toBe(false);

        await app.restart();
        expect([text('current-output'), text('run-count-value')]).toEqual([
            expect.stringMatching(/^.?Speaker/),
            '1',
        ]);
        await press('current-output', 'output-bluetooth', 'go-back');
        expect(text('current-output')).toContain('Calibrated: 217 ms');
    },
);

describe('with the speaker in use and Bluetooth calibrated', () => {
    const playOn = async (delayMs) => {
        const app = await openByHand();
        await calibratePicked(app, 'bluetooth', 170);
        await press('current-output', 'output-speaker', 'go-back');
        await app.playRun(playing(delayMs));
        return app;
    };

    it('uses the output that Calibration shows ticked, and offers to score again', async () => {
        const app = await playOn(170);
        expect(mainButton()).toBe('result-switch-output');
        await press('result-calibrate');
        expect(view('output-bluetooth')).toBeChecked();
        await press('go-back');
        expect(mainButton()).toBe('result-rescore');
        await press('result-rescore');
        expect(text('result-accuracy')).toBe('100%');
        await press('result-retry');
        await app.tapAlong(playing(170));
        expect(text('result-accuracy')).toBe('100%');
    });

    it('stays on the output in use if the run cannot be saved again', async () => {
        const app = await playOn(170);
        app.storage.writesLeft = 0;
        await press('result-switch-output');
        expect([text('result-accuracy'), mainButton()]).toEqual(['0%', 'result-switch-output']);
    });

    it('offers Calibrate for a delay that no saved output has', async () => {
        await playOn(290);
        expect(mainButton()).toBe('result-calibrate');
    });
});

it('does not offer to score a late run again with less delay', async () => {
    const app = await openByHand();
    await calibratePicked(app, 'speaker', 12);
    await app.playRun(playing(200));
    await press('result-calibrate', 'go-back');
    expect(mainButton()).toBe('result-calibrate');
});
