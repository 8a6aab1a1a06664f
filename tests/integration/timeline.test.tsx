import { screen, within } from '@testing-library/react-native';

import { patternOf } from '@/core/patterns/patterns';

import { openApp, press, text } from '../helpers/app';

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
