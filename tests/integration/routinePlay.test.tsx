import { screen } from '@testing-library/react-native';

import { isShown, openApp, press, text, texts, type, wait } from '../helpers/app';

/** Plays the first of three short steps to a B, and is left in the break. */
const finishFirstStep = async () => {
    const app = await openApp({ purchase: 'lifetime' });
    await press('open-routines', 'routine-new', 'ladder-open');
    Object.entries({ start: '200', end: '220', step: '10', bars: '1' }).forEach(([field, value]) =>
        type(`ladder-${field}`, value),
    );
    type('routine-name', 'Sprint');
    await press('ladder-apply', 'routine-save');
    await press(screen.getByText('Sprint'));
    expect([text('routine-step-count'), isShown('last-grade')]).toEqual(['Step 1 of 3', false]);
    await app.tapAlong(20);
    return app;
};

it('keeps the name, the step and the last grade in view, in a break and in play', async () => {
    const app = await finishFirstStep();
    const expectAllThree = () => {
        expect(screen.getByRole('heading', { name: 'Sprint' })).toBeOnTheScreen();
        expect(['routine-step-count', 'last-grade'].map(text)).toEqual([
            'Step 2 of 3',
            'Previous step: B',
        ]);
    };
    expectAllThree();
    await wait(3000);
    await app.tapBeat(0, 0);
    expectAllThree();
});

it('pauses in a break with nothing lost, and continues with the next step', async () => {
    const app = await finishFirstStep();
    await press('pause-run');
    await wait(5000);
    expect([text('routine-paused'), isShown('run-abandoned'), app.clock().isPlaying]).toEqual([
        'Paused',
        false,
        false,
    ]);
    expect(screen.queryByText(/not saved/)).toBeNull();
    await press(screen.getByText('Continue'));
    expect([text('run-tempo'), app.clock().isPlaying]).toEqual(['210 BPM', true]);
});

it.each([
    ['in the break', () => wait()],
    ['in the next step', () => wait(4000)],
    ['while paused', () => press('pause-run')],
])('gives the summary so far on Back %s', async (_, getThere) => {
    const app = await finishFirstStep();
    await getThere();
    await press('go-back');
    await wait(4000);
    expect(texts('summary-step')).toEqual([expect.stringMatching(/^B80%/)]);
    expect([screen.getAllByText('Not played').length, app.clock().isPlaying]).toEqual([2, false]);
    await press('go-back');
    expect(isShown('routine-new')).toBe(true);
});

it.each([
    ['The sound output changed.', (app) => app.switchRoute(null)],
    ['The app went into the background.', (app) => app.setAppState('background')],
])('stops in a break, and starts no step, when: %s', async (message, disturb) => {
    const app = await openApp({ route: null });
    await press('start-practice');
    await app.reach(app.clock().options.endMs + 1000);
    await disturb(app);
    await wait(4000);
    expect([text('run-abandoned'), app.clocks.length]).toEqual([message, 1]);
});
