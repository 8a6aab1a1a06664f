import { screen } from '@testing-library/react-native';

import { isShown, openApp, press, text, texts, type, view, wait } from '../helpers/app';

const openEditor = async () => {
    const app = await openApp({ purchase: 'lifetime' });
    await press('open-routines', 'routine-new');
    return app;
};
const tempos = () => screen.queryAllByTestId('step-bpm').map(({ props }) => props.value);
const applyLadder = (fields) => {
    Object.entries(fields).forEach(([field, value]) => type(`ladder-${field}`, value));
    return press('ladder-apply');
};

it('acceptance 7, custom routine: a ladder of 5 steps is saved, listed and deleted', async () => {
    const app = await openEditor();
    type('routine-name', '  <b>Лестница</b> {{x}} ');
    await press('ladder-open');
    await applyLadder({ start: ' 80 ', end: '１２０', step: '10', bars: '2' });
    expect(tempos()).toEqual(['80', '90', '100', '110', '120']);
    await press('routine-save');
    expect(text('routine-item')).toMatch(/^<b>Лестница<\/b> \{\{x\}\}5 steps/);
    await app.restart();
    await press('open-routines');
    expect(view('routine-edit')).toHaveAccessibleName('Edit <b>Лестница</b> {{x}}');
    await press('routine-edit', 'routine-delete', 'prompt-confirm');
    expect(texts('routine-item')).toHaveLength(4);
});

it('reorders, duplicates and deletes steps, and asks before changes are lost', async () => {
    await openEditor();
    await press('ladder-open');
    await applyLadder({ end: '100' });
    for (const label of ['Move step 3 up', 'Duplicate step 1', 'Move step 2 down', 'Delete step 4'])
        await press(screen.getByLabelText(label));
    expect(tempos()).toEqual(['80', '100', '80']);
    await press('go-back', 'prompt-close');
    expect(tempos()).toEqual(['80', '100', '80']);
    await press('go-back', 'prompt-confirm');
    expect(texts('routine-item')).toHaveLength(4);
});

it('names each mistake at its field and keeps what was typed', async () => {
    await openEditor();
    await press('routine-save');
    expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
    expect(screen.getByText('A routine has 1 to 30 steps.')).toBeOnTheScreen();

    await press('ladder-open');
    await applyLadder({ start: '', end: 'fast', step: '0', bars: '65' });
    expect(
        ['start', 'end', 'step', 'bars'].map((field) => text(`ladder-${field}-error`).slice(26)),
    ).toEqual(['40 to 240.', '40 to 240.', '1 to 200.', '1 to 64.']);
    expect(view('ladder-end').props.value).toBe('fast');
    await applyLadder({ start: '40', end: '70', step: '1', bars: '1' });
    expect([text('ladder-error'), tempos()]).toEqual([
        expect.stringMatching(/^Too many steps: 31\. Room left: 30/),
        [],
    ]);
    await applyLadder({ end: '69' });
    expect(view('step-add')).toBeDisabled();

    type('routine-name', 'Long');
    type('step-bpm', '241');
    await press('routine-save');
    expect([text('step-bpm-error'), tempos().length]).toEqual([
        'Enter a whole number from 40 to 240.',
        30,
    ]);
});

it('plays steps with a count-in and a 3-second break, and a pause abandons only the step in progress', async () => {
    const app = await openApp({ preferences: { runsSinceInterstitial: 2 } });
    await press('open-routines');
    await press(screen.getByText('Groove Builder'));
    await app.tapAlong(0);
    expect([text('routine-break'), isShown('ad-interstitial')]).toEqual([
        'Syncopated Shuffle · 80 BPM · 4 bars',
        false,
    ]);
    await wait(2900);
    expect(app.clock().isPlaying).toBe(false);
    await wait(100);
    expect(
        app
            .clock()
            .clicks.slice(3, 5)
            .map(({ accent }) => accent),
    ).toEqual(['countIn', 'strong']);

    await app.tapBeat(0, 0);
    await press('pause-run', 'abandoned-retry');
    await app.tapAlong(20);
    await press('pause-run', 'routine-end');
    expect(texts('summary-step')).toEqual([
        expect.stringMatching(/^A\+100% · Classic/),
        expect.stringMatching(/^B80% · Syncopated/),
    ]);
    expect(screen.getAllByText('Not played')).toHaveLength(3);
    await app.restart();
    expect(text('run-count-value')).toBe('2');
});

it('plays Inner Clock for a free user, from the full click to three silent bars', async () => {
    const app = await openApp();
    await press('open-routines');
    await press(screen.getByText('Inner Clock'));
    const clickCounts = [];
    while (!isShown('summary-step')) {
        clickCounts.push(app.clock().clicks.length - 4);
        await app.tapAlong(null);
        await wait(3000);
    }
    expect(clickCounts).toEqual([16, 8, 4, 25, 17, 9]);
    expect(text('summary-step')).toContain('3 silent bars in 4');
});

it('lists a routine’s real length, count-ins and breaks included', async () => {
    const app = await openApp();
    await press('open-routines');
    expect(texts('routine-item')[0]).toMatch(/4 steps · 1 min 21 s/);
    await press(screen.getAllByTestId('routine-item')[0]);
    const startMs = Date.now();
    for (const step of [1, 2, 3, 4]) {
        await app.tapAlong(null);
        if (step < 4) await wait(3000);
    }
    expect([isShown('summary-step'), Math.ceil((Date.now() - startMs) / 1000)]).toEqual([true, 81]);
});

it('shows a routine’s steps before it is played, a locked one’s too', async () => {
    const app = await openApp();
    await press('open-routines');
    await press(screen.getByLabelText('View Odd Meter Workout'));
    expect(texts('routine-step')).toHaveLength(6);
    await press('routine-start');
    expect(['paywall', 'tap-pad'].map(isShown)).toEqual([true, false]);
    await press('go-back');
    await press(screen.getByLabelText('View Inner Clock'));
    expect(texts('routine-step')[1]).toBe('Classic 4/4 · 100 BPM · 4 bars · Click on 2 and 4');
    await press('routine-start');
    expect(app.clock().isPlaying).toBe(true);
});
