import { screen, within } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { isShown, openApp, press, text, type } from '../helpers/app';
import { createFaultyStore } from '../helpers/faultyStore';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

it('keeps a result on screen, marked unsaved, until saving works', async () => {
    const app = await openApp();
    app.storage.writesLeft = 0;
    await app.playRun(0);
    expect([text('result-grade'), text('unsaved')]).toEqual([
        'A+',
        expect.stringMatching(/^1 run is not saved/),
    ]);
    await press('unsaved-action');
    expect(isShown('unsaved')).toBe(true);

    app.storage.writesLeft = Infinity;
    await press('unsaved-action');
    expect(isShown('unsaved')).toBe(false);
    await app.restart();
    expect(text('run-count-value')).toBe('1');
});

it('does not take a failed read for an empty store', async () => {
    const app = await openApp();
    await app.playRun(20);
    app.storage.canRead = false;
    await app.restart();
    expect(isShown('read-failed')).toBe(true);
    await press('pattern-picker', 'pattern-waltz', 'open-stats');
    expect(isShown('stats-empty')).toBe(false);

    app.storage.canRead = true;
    await press('read-failed-action', 'unsaved-action');
    await app.restart();
    expect(['run-count-value', 'tempo-value', 'pattern-picker'].map(text)).toEqual([
        '1',
        '200',
        expect.stringContaining('Waltz'),
    ]);
});

it('saves a run while reads fail, and claims no record that it cannot check', async () => {
    const app = await openApp();
    app.storage.canRead = false;
    await app.playRun(0);
    expect(isShown('result-new-best')).toBe(false);
    app.storage.canRead = true;
    await app.restart();
    expect(text('run-count-value')).toBe('1');
});

it('tells of damaged settings and keeps them aside', async () => {
    const bad = '{"v":1,"data":{"bpm';
    const storage = createFaultyStore(new Map([['rt:settings:current', bad]]));
    await openApp({ storage });
    expect([isShown('unreadable'), text('tempo-value')]).toEqual([true, '100']);
    await press('tempo-up');
    expect(
        [...storage.values]
            .filter(([key]) => key.startsWith('rt:aside:'))
            .map(([, value]) => value),
    ).toEqual([bad]);
});

it('never replaces newer settings, and asks for a reload', async () => {
    const app = await openApp();
    const newer = '{"v":99,"data":{}}';
    app.storage.values.set('rt:settings:current', newer);
    await press('tempo-up');
    expect(['newer-data', 'unsaved', 'unreadable'].map(isShown)).toEqual([true, false, false]);
    await press('newer-data-close', 'tempo-up', 'newer-data-action');
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
    await app.restart();
    expect([isShown('newer-data'), app.storage.values.get('rt:settings:current')]).toEqual([
        true,
        newer,
    ]);
});

it('keeps the stored settings when a field is missing from them', async () => {
    const stored = { v: 2, data: { setup: { patternId: 'waltz', bpm: 77, bars: 4 } } };
    await openApp({
        storage: createFaultyStore(new Map([['rt:settings:current', JSON.stringify(stored)]])),
    });
    expect([isShown('unreadable'), text('tempo-value')]).toEqual([false, '77']);
});

it('keeps a routine in the editor when it cannot be saved', async () => {
    const app = await openApp({ purchase: 'lifetime' });
    await press('open-routines', 'routine-new', 'step-add');
    type('routine-name', 'Mine');
    app.storage.writesLeft = 0;
    await press('routine-save');
    expect(screen.getByText(/Your change is not saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Mine')).toBeOnTheScreen();
    await press('remove-oldest');
    expect(text('remove-oldest-question')).toMatch(/no runs to remove/);
});

it('tells of a failed save outside the part of Settings that scrolls', async () => {
    const app = await openApp();
    await press('open-settings');
    app.storage.writesLeft = 0;
    await press('language-de');
    let scroller = screen.getByTestId('language-de');
    while (scroller.type !== 'RCTScrollView') scroller = scroller.parent;
    expect([text('unsaved'), within(scroller).queryByTestId('unsaved')]).toEqual([
        expect.stringMatching(/nicht gespeichert/),
        null,
    ]);
});

it('offers a restart after a crash, and touches no stored data', async () => {
    const app = await openApp();
    await app.playRun(0);
    await press('result-home');
    const stored = new Map(app.storage.values);
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    app.billing.getProducts = () => {
        throw new Error('a bug');
    };
    await press('open-paywall');
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    await press('crash-restart');
    logged.mockRestore();
    expect(text('run-count-value')).toBe('1');
    expect(app.storage.values).toEqual(stored);
});
