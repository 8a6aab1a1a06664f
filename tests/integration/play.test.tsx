import { act, fireEvent, screen } from '@testing-library/react-native';

import { openApp, PAD_TOP, press, text, texts, touch, view, wait } from '../helpers/app';

it('acceptance 1, tempo clamp: + stops at 240 and the slider starts at 40', async () => {
    await openApp({ preferences: null });
    expect(text('tempo-value')).toBe('100');
    const slider = screen.UNSAFE_getAllByProps({ tapToSeek: true })[0];
    expect([slider.props.minimumValue, slider.props.maximumValue]).toEqual([40, 240]);
    act(() => slider.props.onValueChange(239));
    await press('tempo-up', 'tempo-up');
    expect(text('tempo-value')).toBe('240');
    act(() => slider.props.onValueChange(40));
    await press('tempo-down');
    expect(text('tempo-value')).toBe('40');
});

it('acceptance 2, count-in: four clicks over 4 s at 60 BPM, shown as 4-3-2-1', async () => {
    const app = await openApp({ preferences: { bpm: 60 } });
    await press('start-run');
    const [firstBeatMs] = app.beatsMs();
    const countIn = app.clock().clicks.filter(({ accent }) => accent === 'countIn');
    expect(countIn.map(({ timeMs }) => timeMs - firstBeatMs)).toEqual([-4000, -3000, -2000, -1000]);
    const shown = [];
    for (const { timeMs } of [...countIn, { timeMs: firstBeatMs }]) {
        await app.reach(timeMs + 20);
        shown.push(...texts('count-in'));
    }
    expect(shown).toEqual(['4', '3', '2', '1']);
});

it('acceptance 3, rating display: +12 ms is PERFECT and +50 ms is GOOD', async () => {
    const app = await openApp({ preferences: null });
    await press('start-run');
    await app.tapBeat(0, 12);
    expect(text('tap-feedback')).toBe('PERFECT +12 ms');
    await app.tapBeat(1, 50);
    expect(['tap-feedback', 'combo-value', 'live-accuracy'].map(text)).toEqual([
        'GOOD +50 ms',
        '2',
        '75%',
    ]);
    await app.tapBeat(2, -140);
    expect(['tap-feedback', 'combo-value'].map(text)).toEqual(['STRAY −140 ms', '0']);
    await app.reach(app.beatsMs()[3] + 150);
    expect(text('tap-feedback')).toBe('MISS');
});

it('acceptance 4, grade and best record: a PERFECT run is 100%, A+ and a record that lasts', async () => {
    const app = await openApp();
    await app.playRun(3);
    expect(
        [
            'result-accuracy',
            'result-grade',
            'result-count-perfect',
            'result-max-combo',
            'result-new-best',
        ].map(text),
    ).toEqual(['100%', 'A+', '16', '16', 'New best']);
    await app.restart();
    expect(['streak-value', 'run-count-value'].map(text)).toEqual(['1', '1']);
    await press('open-stats');
    expect(text('record-classic@200')).toBe('100%');
});

it('counts fast presses, and remembers the choices of Home and Settings', async () => {
    const app = await openApp({ preferences: null });
    act(() => [1, 2, 3].forEach(() => fireEvent.press(view('tempo-up'))));
    await press(
        'pattern-picker',
        'pattern-waltz',
        'open-settings',
        'run-bars-16',
        'click-sound-rim',
    );
    expect(app.clock()).toMatchObject({ isPlaying: true, options: { sound: 'rim' } });
    await press('go-back');
    expect(app.clock().isPlaying).toBe(false);
    await app.restart();
    await press('start-run');
    expect(screen.getByText('Strict Waltz 3/4')).toBeOnTheScreen();
    expect(text('run-tempo')).toBe('103 BPM');
    expect([app.beatsMs().length, app.clock().options.sound]).toEqual([48, 'rim']);
});

it('times each finger of a phone’s touch events once, by its own stamp, and only on the pad', async () => {
    const app = await openApp();
    await press('start-run');
    const stamp = (beat, offsetMs) => app.clock().stampOf(app.beatsMs()[beat] + offsetMs);
    await app.reach(app.beatsMs()[2] + 80);
    const restingThumb = { identifier: 0, timestamp: stamp(0, -60), pageY: PAD_TOP - 1 };
    const twoThumbs = [
        { identifier: 1, timestamp: stamp(0, -7) },
        { identifier: 2, timestamp: stamp(1, 21) },
    ];
    touch(restingThumb, ...twoThumbs);
    touch(...twoThumbs);
    touch({ identifier: 1, timestamp: stamp(2, 4) });
    await app.tapAlong(null);
    expect(
        ['result-count-perfect', 'result-count-great', 'result-count-stray', 'result-drift'].map(
            text,
        ),
    ).toEqual(['2', '1', '0', '+6 ms']);
});

it.each(['pause-run', 'go-back'])(
    '%s silences the run at once and saves nothing',
    async (button) => {
        const app = await openApp();
        await press('start-run');
        await app.tapBeat(0, 0);
        await press(button);
        expect(app.clock().isPlaying).toBe(false);
        await wait(10_000);
        await app.restart();
        expect(text('run-count-value')).toBe('0');
    },
);
