import { isShown, openApp, press, text } from '../helpers/app';

const HIDDEN = [
    'tap-feedback',
    'combo-value',
    'live-accuracy',
    'offset-meter',
    'timeline-playhead',
    'outline-marks',
    'miss-marks',
];
const roughly = (beat) => [12, -20, 50, null][beat % 4];

it('hides the time and the ratings until the run ends, and changes no score', async () => {
    const app = await openApp();
    await app.playRun(roughly);
    const watched = text('result-accuracy');
    await press('result-home', 'open-settings', 'ears-only-true', 'go-back');
    await app.restart();

    await press('start-run');
    await app.reach(app.beatsMs()[0] - 400);
    expect(text('count-in')).toBe('2');
    await app.tapAlong((beat) => {
        expect(HIDDEN.filter(isShown)).toEqual([]);
        return roughly(beat);
    });
    expect([text('result-accuracy'), isShown('result-new-best')]).toEqual([watched, false]);
});
