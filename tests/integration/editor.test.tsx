import { screen } from '@testing-library/react-native';

import { createCollection } from '@/storage/collection';
import { ROUTINE_FORMAT } from '@/storage/collections';

import { isShown, openApp, press, text, texts, type, view, wait } from '../helpers/app';

const openEditor = async (purchase = 'lifetime') => {
    const app = await openApp({ purchase });
    await press('open-routines', 'routine-new');
    const routines = createCollection(app.storage, 'routine', ROUTINE_FORMAT);
    return { ...app, routines, stored: async () => (await routines.list()).items };
};
const tempos = () => screen.queryAllByTestId('step-bpm').map(({ props }) => props.value);

describe('a ladder that is still open', () => {
    it('is saved with the routine, and a mistake in it stops the save', async () => {
        const app = await openEditor();
        type('routine-name', 'Up');
        await press('step-add', 'ladder-open');
        type('ladder-end', '9');
        await press('routine-save');
        expect([isShown('ladder-end-error'), await app.stored()]).toEqual([true, []]);
        type('ladder-end', '90');
        await press('routine-save');
        expect((await app.stored())[0].steps.map(({ bpm }) => bpm)).toEqual([100, 80, 90]);
    });

    it('makes Back ask first', async () => {
        await openEditor();
        await press('ladder-open');
        type('ladder-end', '200');
        await press('go-back', 'prompt-close');
        expect(view('ladder-end').props.value).toBe('200');
    });
});

it('puts a deleted step back in its place, and keeps what was typed since', async () => {
    await openEditor();
    await press('ladder-open', 'ladder-apply');
    await press(screen.getByLabelText('Delete step 2'));
    expect(text('step-deleted')).toBe('Step 2 deletedUndo');
    type('step-bpm', '133');
    await press('step-undo');
    expect([tempos(), isShown('step-undo')]).toEqual([['80', '90', '100', '110', '133'], false]);
    await press('step-delete', 'go-back', 'prompt-confirm');
    expect(isShown('step-undo')).toBe(false);
});

it('puts back every step that was deleted while the offer stood, and no earlier one', async () => {
    await openEditor();
    await press('ladder-open', 'ladder-apply', 'step-delete');
    await wait(10_000);
    await press(screen.getByLabelText('Delete step 2'));
    await wait(9000);
    await press(screen.getByLabelText('Delete step 1'));
    await wait(9000);
    expect([tempos(), text('step-deleted')]).toEqual([['100', '110'], 'Steps deleted: 2Undo']);
    await press('step-undo');
    expect([tempos(), isShown('step-undo')]).toEqual([['80', '90', '100', '110'], false]);
});

it('makes one copy for a double tap on Duplicate, and another for a later press', async () => {
    await openEditor();
    await press('step-add');
    const counts = [];
    for (const pauseMs of [0, 200, 500]) {
        await wait(pauseMs);
        await press(screen.getByLabelText('Duplicate step 1'));
        counts.push(tempos().length);
    }
    expect(counts).toEqual([2, 2, 3]);
});

it('says that a new routine is unsaved when Pro lapses, and has it ready after a purchase', async () => {
    const app = await openEditor('monthly');
    type('routine-name', 'Mine');
    await press('step-add');
    jest.setSystemTime(new Date(2027, 1, 7));
    await app.setAppState('active');
    expect(text('routine-unsaved')).toMatch(/not saved/);
    expect(screen.queryByText(/It stays here/)).toBeNull();
    await press(screen.getByLabelText('Get Pro'), 'buy-lifetime', 'routine-save');
    expect(text('routine-item')).toMatch(/^Mine1 step/);
});

it('saves the click options of steps and ladders as they sound, and plays them', async () => {
    const app = await openEditor();
    type('routine-name', 'Alone');
    await press('step-add', 'step-click-options', 'click-on-backbeat', 'silent-bars-1', 'go-back');
    await press(
        'ladder-open',
        'ladder-click-options',
        'click-on-pulse',
        'silent-bars-2',
        'go-back',
    );
    type('ladder-end', '80');
    await press('ladder-apply', 'routine-save');
    expect((await app.stored())[0].steps).toStrictEqual([
        { patternId: 'classic', bpm: 100, bars: 4, clickOn: 'backbeat', silentBars: 1 },
        // Classic on the pulse is the default click.
        { patternId: 'classic', bpm: 80, bars: 4, silentBars: 2 },
    ]);
    await press('routine-edit');
    expect(texts('step-click-options')[0]).toMatch(/Click on 2 and 4.*1 silent bar in 4/);
    await press('go-back', 'routine-item');
    expect(app.clock().clicks).toHaveLength(4 + 3 * 2 + 1);
});

describe('when another window', () => {
    const editSaved = async () => {
        const app = await openEditor();
        type('routine-name', 'First');
        await press('step-add', 'routine-save', 'routine-edit');
        const [{ id }] = await app.stored();
        return {
            ...app,
            names: async () => (await app.stored()).map(({ name }) => name).sort(),
            rename: () => app.routines.update(id, (stored) => ({ ...stored, name: 'Theirs' })),
            remove: () => app.routines.remove(id),
            hear: () => app.setAppState('active'),
        };
    };

    it.each([
        ['prompt-close', ['Theirs']],
        ['routine-keep-both', ['Mine', 'Theirs']],
        ['prompt-confirm', ['Mine']],
    ])('has saved the routine unheard, Save asks, and %s leaves %j', async (answer, names) => {
        const app = await editSaved();
        type('routine-name', 'Mine');
        await app.rename();
        await press('routine-save');
        expect([isShown('routine-conflict'), await app.names()]).toEqual([true, ['Theirs']]);
        await press(answer);
        expect(await app.names()).toEqual(names);
    });

    it('has saved the routine under the same name, Keep both tells the two apart', async () => {
        const app = await editSaved();
        type('routine-name', 'Theirs');
        type('step-bpm', '77');
        await app.rename();
        await press('routine-save', 'routine-keep-both');
        expect(await app.names()).toEqual(['Theirs', 'Theirs (2)']);
    });

    it('saves the routine, an untouched editor follows, and a touched one keeps its text', async () => {
        const app = await editSaved();
        await app.rename();
        await app.hear();
        expect(view('routine-name').props.value).toBe('Theirs');
        type('routine-name', 'Mine');
        await app.hear();
        await press('routine-save');
        expect(await app.names()).toEqual(['Mine']);
    });

    it('deletes the routine, an untouched editor says so', async () => {
        const app = await editSaved();
        await app.remove();
        await app.hear();
        expect([text('routine-gone'), isShown('routine-save')]).toEqual([
            'This routine has been deleted.',
            false,
        ]);
    });

    it('deletes the routine, changes can still be saved', async () => {
        const app = await editSaved();
        type('routine-name', 'Mine');
        await app.remove();
        await app.hear();
        expect(text('routine-gone')).toMatch(/Save brings it back/);
        await press('routine-save');
        expect(await app.names()).toEqual(['Mine']);
    });
});
