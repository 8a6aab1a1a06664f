import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { isShown, openApp, press, text, view } from '../helpers/app';

it('explains a rushed run, and compares the next with it', async () => {
    const app = await openApp();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await app.playRun((beat) => (beat % 8 < 4 ? -30 : -40));
    expect(['result-accuracy', 'result-grade', 'result-drift', 'result-spread'].map(text)).toEqual([
        '65%',
        'D',
        '−35 ms early',
        '5 ms',
    ]);
    expect(text('result-advice')).toMatch(/^You are rushing by 35 ms/);
    expect(screen.getByText('5% to grade C')).toBeOnTheScreen();
    expect(view('histogram').props['aria-label']).toBe(
        'Mean −35 ms; −40 ms: 8 taps; −30 ms: 8 taps',
    );
    expect(view('position-row').props['aria-label']).toBe('Beat 4: mean −35 ms, spread 6 ms');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
        ['Grade D, accuracy 65%'],
    ]);

    await press('result-retry');
    await app.tapAlong((beat) => (beat % 8 < 4 ? 30 : 40));
    expect(screen.getByText('Previous best: 65%')).toBeOnTheScreen();
    expect(isShown('result-new-best')).toBe(false);
});

it('shows dashes and no record for a run without taps', async () => {
    const app = await openApp();
    await app.playRun(null);
    expect(['result-accuracy', 'result-grade', 'result-drift', 'result-spread'].map(text)).toEqual([
        '0%',
        'F',
        '–',
        '–',
    ]);
    expect(isShown('result-new-best')).toBe(false);
});

it('offers a faster tempo after a clean run', async () => {
    const app = await openApp();
    await app.playRun(0);
    await press('result-faster');
    expect(text('run-tempo')).toBe('205 BPM');
});

it('takes steady, far-late taps for headphone delay, and leaves the calibration alone', async () => {
    const app = await openApp({ preferences: { bars: 4 } });
    await app.playRun(190);
    expect(text('result-advice')).toMatch(/about 190 ms late, which looks like headphone delay/);
    await press('result-calibrate');
    expect(screen.getByText('Not calibrated')).toBeOnTheScreen();
});

it('reads any beat, and replays the run with its click', async () => {
    const app = await openApp();
    await app.playRun((beat) => (beat === 1 ? null : beat * 2));
    fireEvent(view('replay-chart'), 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
    });
    expect(text('replay-reading')).toBe('Bar 1, beat 2: MISS');
    await press('replay-toggle');
    await app.reach(app.beatsMs()[9] + 70);
    expect([isShown('timeline'), text('replay-reading')]).toEqual([
        true,
        'Bar 3, beat 2: GREAT +18 ms',
    ]);
    await press('result-home');
    expect(app.clock().isPlaying).toBe(false);
});
