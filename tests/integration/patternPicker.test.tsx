import { act, screen } from '@testing-library/react-native';

import { isShown, openApp, press, text, texts, view } from '../helpers/app';

it('plays two bars of a locked pattern at the chosen tempo, and chooses nothing', async () => {
    const app = await openApp({ preferences: { bpm: 120 } });
    await press('pattern-picker', 'preview-7-8');
    const { clicks } = app.clock();
    expect(clicks.map(({ accent }) => accent[0]).join('')).toBe('spspspp'.repeat(2));
    expect(clicks[1].timeMs - clicks[0].timeMs).toBe(250);
    expect(text('pattern-7-8')).toContain('Short, short, long');
    expect([isShown('paywall'), view('preview-7-8')]).toEqual([
        false,
        screen.getByLabelText('Stop 7/8'),
    ]);
    await app.reach(app.clock().options.endMs + 1);
    expect(view('preview-7-8')).toHaveAccessibleName('Hear 7/8');
});

it('plays one pattern at a time, and is silenced by Stop, a choice or Close', async () => {
    const app = await openApp();
    for (const ending of ['preview-poly', 'go-back', 'pattern-waltz']) {
        if (!isShown('preview-poly')) await press('pattern-picker');
        await press('preview-gallop');
        const replaced = app.clock();
        await press('preview-poly');
        expect([replaced.isPlaying, app.clock().isPlaying]).toEqual([false, true]);
        await press(ending);
        expect(app.clock().isPlaying).toBe(false);
    }
});

it('says so when the sound does not start', async () => {
    const app = await openApp();
    await press('pattern-picker', 'preview-waltz');
    act(() => app.clock().options.onFault('noAudio'));
    expect(screen.getByText(/The sound did not start/)).toBeOnTheScreen();
});

it('says what BPM counts, and in x/8 the rate of the eighths too', async () => {
    await openApp({ preferences: { bpm: 90 }, purchase: 'lifetime' });
    expect(text('tempo-unit')).toBe('♩ BPM, in quarter notes');
    await press('pattern-picker', 'pattern-7-8');
    expect(text('tempo-unit')).toContain('♪ Eighth notes: 180 a minute');
    await press('start-run');
    expect(text('note-rates')).toBe('♩ = 90 BPM · ♪ = 180');
});

it('groups the patterns, and keeps a grouping on one line', async () => {
    await openApp();
    await press('pattern-picker');
    expect(texts('group-title')).toEqual([
        'Grooves',
        'Subdivisions',
        'Latin and dance',
        'Odd meters',
        'Your rhythms',
    ]);
    expect(text('pattern-9-8')).toContain('2 + 2 + 2 + 3'.replaceAll(' ', '\u00A0'));
    await press('pattern-clave');
    expect([text('pattern-picker'), isShown('paywall')]).toEqual([
        expect.stringContaining('Son Clave'),
        false,
    ]);
});
