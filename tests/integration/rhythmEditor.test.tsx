import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { readShareCode, writeShareCode } from '@/core/runs/shareCode';

import { isShown, openApp, press, text, texts, type, view, wait } from '../helpers/app';
import { createFaultyStore } from '../helpers/faultyStore';

const RIFF = '2/4:X,-x';
const byName = (...names) => names.map((name) => screen.getByRole('button', { name }));
const cells = () => screen.getAllByTestId('rhythm-cell');
const ownRows = () => texts(/^pattern-.*:/);

const storeWith = (id, name) => {
    const storage = createFaultyStore();
    const data = { id, name, state: 'listed', updatedAt: '2027-01-01T00:00:00.000Z' };
    storage.values.set(`rt:rhythm:${id}`, JSON.stringify({ v: 1, data }));
    return storage;
};
const openWithRiff = (options) =>
    openApp({
        storage: storeWith(RIFF, 'Riff'),
        preferences: { patternId: RIFF, bpm: 240, bars: 4 },
        purchase: 'lifetime',
        ...options,
    });
const loadCode = async (patternId, offsets) => {
    await press('open-challenge');
    type('challenge-input', writeShareCode({ patternId, bpm: 240, bars: 1, offsets }));
    await press('challenge-load');
};

it('builds a rhythm by the names that a screen reader says, and plays and shares it', async () => {
    const app = await openApp({ purchase: 'lifetime' });
    await press(
        'pattern-picker',
        'rhythm-new',
        'rhythm-meter',
        'meter-5/8',
        'grouping-3+2',
        'go-back',
    );
    await press(...byName('More bars'));
    await press(...byName('Eighth note 1 in bar 1: rest', 'The “and” of 4 in bar 2: rest'));
    await press(...byName('Eighth note 1 in bar 1: note'));
    type('rhythm-name', ' <b>$t(common.save)</b> {{bar}} ');
    await press('rhythm-save');

    await app.restart();
    expect(text('pattern-picker')).toContain('<b>$t(common.save)</b> {{bar}}3+2/8 · 2 bars');
    await app.playRun(24);
    setStringAsync.mockResolvedValue(true);
    await press('result-share');
    expect([text('result-accuracy'), readShareCode(text('share-code')).patternId]).toEqual([
        '80%',
        '3+2/8:X,-,-,-,-|-,-,-,-x,-',
    ]);
});

it('names each mistake, keeps what was entered, and asks before dropping it', async () => {
    const { storage } = await openApp({ purchase: 'lifetime' });
    await press('pattern-picker', 'rhythm-new', 'rhythm-bars-more');
    await press(cells()[8]);
    type('rhythm-name', 'x'.repeat(41));
    await press('rhythm-save');
    expect(['rhythm-name-error', 'rhythm-error'].map(text)).toEqual([
        'Enter a name of 1 to 40 characters.',
        'Put a note in the first bar.',
    ]);

    type('rhythm-name', 'Mine');
    await press('rhythm-bars-fewer', ...[1, 3, 5, 7].map((cell) => cells()[cell]), 'rhythm-save');
    expect(text('rhythm-error')).toContain('You already have these notes, as “Offbeats”');

    await press(...byName('Beat 4 in bar 1: more cells'));
    await press(...byName('Beat 4 in bar 1: more cells'));
    await press(cells().at(-1));
    expect(text('rhythm-crowded')).toMatch(/only 75 ms apart.*150 BPM or below/);

    await press('go-back', 'prompt-close');
    expect(view('rhythm-name').props.value).toBe('Mine');
    await press('go-back', 'prompt-confirm');
    expect([...storage.values.keys()].filter((key) => key.includes('rhythm'))).toEqual([]);
});

it('loops the rhythm, and takes up an edit at the same place', async () => {
    const app = await openWithRiff({ preferences: { bpm: 60 } });
    const heard = () =>
        app
            .clock()
            .clicks.slice(0, 3)
            .map(({ accent }) => accent);
    await press('pattern-picker', 'rhythm-edit');
    await wait(300);
    await press('rhythm-listen');
    expect(heard()).toEqual(['strong', 'tick', 'plain']);

    await app.reach(app.clock().clicks[3].timeMs + 100);
    await press(cells()[1]);
    await wait(200);
    expect(heard()).toEqual(['plain', 'plain', 'strong']);
    expect(app.clock().clicks[0].timeMs).toBeCloseTo(700, -1);

    await app.reach(app.clock().options.endMs + 1);
    expect([app.clock().isPlaying, heard()]).toEqual([true, ['strong', 'plain', 'plain']]);
    await press('rhythm-listen');
    expect(app.clock().isPlaying).toBe(false);
});

it('edits, duplicates and deletes a rhythm, and changes no run or routine by it', async () => {
    const app = await openWithRiff();
    await app.playRun(0);
    await press(
        'result-home',
        'open-routines',
        'routine-new',
        'step-add',
        'step-pattern',
        `pattern-${RIFF}`,
    );
    type('routine-name', 'Lesson');
    await press('routine-save', 'go-back');

    await press('pattern-picker', 'rhythm-edit');
    await press(
        cells()[1],
        'rhythm-save',
        'pattern-picker',
        'rhythm-edit',
        'rhythm-duplicate',
        'rhythm-save',
    );
    expect(text('rhythm-error')).toContain('as “Riff”');
    await press(cells()[1], 'rhythm-save', 'pattern-picker');
    expect([ownRows(), isShown(`pattern-${RIFF}`)]).toEqual([
        [expect.stringMatching(/^Riff2/), expect.stringMatching(/^Riff \(2\)/)],
        false,
    ]);

    await press('rhythm-edit', 'rhythm-delete', 'prompt-confirm');
    expect(text('pattern-picker')).toContain('Classic 4/4');
    await press('open-stats');
    expect(text('history-item')).toContain('100% · Riff');
    await press('go-back', 'open-routines', 'routine-item');
    expect(
        app
            .beatsMs()
            .slice(0, 3)
            .map((timeMs) => Math.round(timeMs - app.beatsMs()[0])),
    ).toEqual([0, 900, 1200]);
});

it('keeps the rhythm on screen when it cannot be saved', async () => {
    const { storage } = await openWithRiff();
    await press('pattern-picker', 'rhythm-edit');
    await press(cells()[1]);
    const failing = jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Full'));
    await press('rhythm-save');
    expect(screen.getByText(/Your change is not saved/)).toBeOnTheScreen();
    failing.mockRestore();
    await press('rhythm-save', 'pattern-picker');
    expect([ownRows().length, isShown('pattern-2/4:X,xx')]).toEqual([1, true]);
});

it('without Pro keeps a rhythm to look at or delete, but not to play or edit', async () => {
    await openWithRiff({ purchase: undefined });
    for (const presses of [
        ['start-run'],
        ['open-learn'],
        ['pattern-picker', `pattern-${RIFF}`],
        ['pattern-picker', 'rhythm-new'],
    ]) {
        await press(...presses);
        expect(isShown('paywall')).toBe(true);
        await press('go-back');
    }
    await press('pattern-picker', 'rhythm-edit');
    expect(['rhythm-locked', 'rhythm-cell'].map(isShown)).toEqual([true, false]);
    await press('rhythm-delete', 'prompt-confirm', 'pattern-picker');
    expect(ownRows()).toEqual([]);
});

it('plays a teacher’s rhythm from a code for free, and keeps it with Pro', async () => {
    const app = await openApp();
    await loadCode(RIFF, [0, 0]);
    expect(text('challenge-preview')).toContain('Rhythm in 2/4');
    await press('challenge-play');
    await app.tapAlong(24);
    expect([text('result-accuracy'), isShown('rhythm-keep')]).toEqual(['80%', true]);

    await press('result-home');
    await loadCode(RIFF, [0, 0]);
    await press('rhythm-keep', 'buy-lifetime');
    type('rhythm-name', 'From Ana');
    await press('rhythm-save');
    expect([text('challenge-preview'), isShown('rhythm-keep')]).toEqual([
        expect.stringContaining('From Ana'),
        false,
    ]);
    await press('go-back');
    expect(text('pattern-picker')).toContain('Classic 4/4');
});
