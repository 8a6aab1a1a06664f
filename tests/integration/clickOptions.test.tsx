import { screen, within } from '@testing-library/react-native';

import { isShown, openApp, press, text, view } from '../helpers/app';

const HIDDEN = { includeHiddenElements: true };
const dotsInEachBar = () =>
    screen
        .getAllByTestId('phrase-bar', HIDDEN)
        .map((bar) => within(bar).queryByTestId('click-dots', HIDDEN)?.props.d ?? '')
        .map((path) => path.split('M').length - 1);

it('draws what will sound, remembers it, names it on Start and plays it', async () => {
    const app = await openApp({ preferences: { patternId: 'gallop', bars: 4 } });
    await press('click-options');
    expect(dotsInEachBar()).toEqual([12, 12, 12, 12]);
    await press('click-on-backbeat', 'silent-bars-2');
    expect(dotsInEachBar()).toEqual([2, 2, 0, 0]);

    await app.restart();
    expect(text('start-run')).toContain('Click on 2 and 4 · 2 silent bars in 4');
    await press('start-run');
    expect(app.clock().clicks).toHaveLength(4 + 2 * 2 + 1);

    await press('go-back', 'click-options', 'click-on-note', 'silent-bars-0');
    await app.restart();
    expect(text('start-run')).not.toMatch(/Click|silent/);
});

it('offers 2 and 4 only in 4/4, and says when the pulse changes nothing', async () => {
    await openApp({ preferences: { patternId: 'waltz', clickOn: 'backbeat' } });
    expect(text('click-options')).toContain('Click on every note');
    await press('click-options');
    expect(isShown('click-on-backbeat')).toBe(false);
    expect(view('click-on-pulse')).toBeChecked();
    expect(screen.getByText('In this pattern the pulse is every note.')).toBeOnTheScreen();
});
