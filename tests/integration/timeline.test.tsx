import { screen, within } from '@testing-library/react-native';

import { patternOf } from '@/core/patterns/patterns';

import { openApp, press, text, texts } from '../helpers/app';

const HIDDEN = { includeHiddenElements: true };
const firstBar = () => within(screen.getAllByTestId('timeline-bar')[0]);
const marksIn = (paths) => paths.flatMap(({ props }) => props.d.match(/M/g)).length;

it('draws the notes that do not click hollow', async () => {
    await openApp({ preferences: { patternId: 'gallop', clickOn: 'pulse' } });
    await press('start-run');
    const drawn = ['clicked-notes', 'unclicked-notes'].map((id) => firstBar().getAllByTestId(id));
    expect(drawn.map(marksIn)).toEqual([4, 8]);
    expect(drawn[1].map(({ props }) => props.fill)).toEqual([null]);
});

it.each([
    ['offbeats', 1],
    ['salsa', 1],
    ['eighths', 0],
])('draws the rests of %s with a sign of their own', async (patternId, paths) => {
    await openApp({ preferences: { patternId } });
    await press('start-run');
    expect(firstBar().queryAllByTestId('rests')).toHaveLength(paths);
});

it('draws each bar of a two-bar pattern as it comes in Learn', async () => {
    const app = await openApp({ preferences: { patternId: 'clave', bpm: 200 } });
    const drawn = () => [marksIn(firstBar().getAllByTestId('clicked-notes')), text('timeline')];
    await press('open-learn');
    await app.reach(app.beatsMs()[1]);
    expect(drawn()).toEqual([3, expect.stringContaining('Bar 1 of 2')]);
    await app.reach(app.beatsMs()[3]);
    expect(drawn()).toEqual([2, expect.stringContaining('Bar 2 of 2')]);
});

it('names each position of a two-bar pattern by its bar and count', async () => {
    const app = await openApp({ preferences: { patternId: 'bossa', bpm: 240, bars: 4 } });
    await app.playRun(5);
    await press('result-detail');
    expect(texts(/^position-(bar|row)$/).map((row) => row.replace(/\+5.*/, ''))).toEqual([
        'Bar 1',
        '1',
        '2\u00A0&',
        '4',
        'Bar 2',
        '2',
        '3\u00A0&',
    ]);
});

it.each(['gallop', '7-8'])('shows a skipped note at each position of %s', async (patternId) => {
    const perBar = patternOf({ patternId }).notes.length;
    const app = await openApp({
        preferences: { patternId, bpm: 120, bars: 16 },
        purchase: 'lifetime',
    });
    await press('start-run');
    for (let position = 0; position < perBar; position++) {
        // The note before it, in a bar of its own.
        const skipped = (position + 1) * perBar + position;
        await app.tapBeat(skipped - 1, 4);
        expect(text('tap-feedback')).toBe('PERFECT +4 ms');
        await app.reach(app.beatsMs()[skipped] + 118);
        expect(text('tap-feedback')).toBe('MISS');
        await app.tapBeat(skipped + 1, 4);
        expect(screen.queryByTestId('fresh-miss', HIDDEN)).toHaveTextContent('MISS');
    }
});
