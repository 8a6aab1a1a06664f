import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { writeShareCode } from '@/core/runs/shareCode';
import { LIGHT } from '@/theme/palettes';

import { isShown, openApp, press, text, texts, type, view } from '../helpers/app';

it('explains a rushed run, and compares the next with it', async () => {
    const app = await openApp();
    AccessibilityInfo.announceForAccessibility.mockClear();
    await app.playRun((beat) => (beat % 8 < 4 ? -30 : -40));
    expect(['result-accuracy', 'result-grade', 'result-drift', 'result-spread'].map(text)).toEqual([
        '65%',
        'D',
        '−35 ms',
        '5 ms',
    ]);
    expect(text('result-advice')).toMatch(/^You are rushing by 35 ms/);
    expect(screen.getByText('5% to grade C')).toBeOnTheScreen();
    expect(isShown('histogram')).toBe(false);
    await press('result-detail');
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

it('retries 5 BPM faster or slower, within the limits, and Home follows', async () => {
    const app = await openApp({ preferences: { bars: 4, bpm: 238 } });
    await app.playRun(0);
    await press('result-faster');
    await app.tapAlong(0);
    expect([isShown('result-faster'), text('result-next')]).toEqual([false, 'Click on 2 and 4']);
    await press('result-slower');
    expect(text('run-tempo')).toContain('235 BPM');
    await app.restart();
    expect(text('tempo-value')).toBe('235');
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
    expect(text('replay-reading')).toBe('Bar 1 · Beat 2: MISS');
    await press('replay-toggle');
    await app.reach(
        app.clock().clicks.filter(({ accent }) => accent === 'plain' || accent === 'strong')[9]
            .timeMs + 70,
    );
    expect([isShown('timeline'), text('replay-reading')]).toEqual([
        true,
        'Bar 3 · Beat 2: GREAT +18 ms',
    ]);
    await press('result-home');
    expect(app.clock().isPlaying).toBe(false);
});

it.each([
    ['classic', 120, () => -130, ['You are rushing by 130 ms']],
    ['gallop', 240, () => 35, ['You are dragging by 35 ms']],
    [
        'gallop',
        100,
        (beat) => (beat % 3 === 2 ? -47 : -25),
        ['You are rushing by 25 ms', 'The “a” of each beat comes 22 ms earlier than the rest'],
    ],
    [
        'classic',
        100,
        (beat) => (beat % 4 === 2 ? -115 : 0),
        ['Beat 3 comes 115 ms earlier than the rest'],
    ],
    ['classic', 100, (beat) => (beat % 4 === 2 ? null : 0), ['Beat 3 is missing (4 of 4)']],
    [
        'shuffle',
        100,
        (beat) => ([1, 3, 4, 6].includes(beat % 7) ? -100 : 0),
        ['The swung notes come 100 ms early, so it is straight, not swung'],
    ],
    [
        'classic',
        100,
        (beat) => beat * (600 / 1.01 - 600),
        ['You played at 101 BPM, and ended 89 ms earlier than you began'],
    ],
])('tells a player of %s at %i BPM of their habit (%#)', async (patternId, bpm, offsets, told) => {
    const app = await openApp({ preferences: { patternId, bpm, bars: 4 } });
    await app.playRun(offsets);
    expect(texts(/^advice-/).map((finding) => finding.split(':')[0])).toEqual(told);
});

it('shows the reading beside the score’s drift where they differ, and charts the reading', async () => {
    const app = await openApp({ preferences: { bars: 4 } });
    await app.playRun((beat) => (beat % 4 === 2 ? -115 : 0));
    expect(['result-drift', 'reading-drift'].map(text)).toEqual(['0 ms', '−29 ms']);
    expect(text('result-tendency')).toMatch(/From some notes.*The score sees only/);
    expect(text('result-tendency')).not.toMatch(/Centred/);
    await press('result-detail');
    expect(view('histogram').props['aria-label']).toBe(
        'Mean −29 ms; −120 ms: 4 taps; 0 ms: 12 taps',
    );
});

it.each([
    [3, false],
    [8.2, true],
])('with a clock sure to %p ms, has a line about it: %p', async (errorMs, hasLine) => {
    const app = await openApp({ clockErrorMs: errorMs });
    await app.playRun(0);
    expect(texts('result-clock')).toEqual(
        hasLine ? ['The sound’s clock was sure only to ±9 ms in this run.'] : [],
    );
});

it('replays the player’s own taps against the click, from the chosen bar', async () => {
    const app = await openApp();
    await app.playRun((beat) => (beat === 13 ? null : -20));
    for (let beat = 0; beat < 14; beat++)
        fireEvent(view('replay-chart'), 'accessibilityAction', {
            nativeEvent: { actionName: 'increment' },
        });
    await press('replay-toggle');
    const { clicks } = app.clock();
    expect(
        clicks.map(({ accent, timeMs }) => `${accent} ${timeMs - clicks[1].timeMs}`).join(),
    ).toBe('tap -20,strong 0,plain 300,tap 580,plain 600,tap 880,plain 900');
});

it('colours the grade, and gives a first F a record but no trophy', async () => {
    const app = await openApp();
    await app.playRun(50);
    expect([text('result-grade'), isShown('result-new-best')]).toEqual(['F', false]);
    expect(view('grade-tile')).toHaveStyle({ backgroundColor: LIGHT.hairline });
    await press('result-retry');
    await app.tapAlong(20);
    expect(screen.getByText('Previous best: 50%')).toBeOnTheScreen();
    expect(isShown('result-new-best')).toBe(true);
    expect(view('grade-tile')).toHaveStyle({ backgroundColor: LIGHT.great });
});

it('names a challenge’s winner in the headline, and leaves the shadow behind at another tempo', async () => {
    const app = await openApp();
    await press('open-challenge');
    type(
        'challenge-input',
        writeShareCode({
            patternId: 'waltz',
            bpm: 180,
            bars: 1,
            offsets: [20, 20, 20],
            strayCount: 0,
        }),
    );
    await press('challenge-load', 'challenge-play');
    await app.tapAlong(0);
    expect(text('challenge-outcome')).toBe('You won: 100% to 80%');
    await press('result-faster');
    expect([text('run-tempo'), isShown('shadow-track')]).toEqual([
        expect.stringContaining('185 BPM'),
        false,
    ]);
});
