import { expect, test } from './support/app';

test.use({ viewport: { width: 320, height: 568 } });

test('the picker opens at the chosen pattern, with its title and Close in view', async ({
    page,
    app: { id, press },
}) => {
    await press('pattern-picker', 'pattern-cha-cha', 'pattern-picker');
    await expect(id('pattern-cha-cha')).toBeInViewport({ ratio: 1 });
    await expect(id('pattern-classic')).not.toBeInViewport();
    await expect(page.getByRole('heading', { name: 'Pattern' })).toBeInViewport({ ratio: 1 });
    await press('go-back');
    await expect(id('pattern-cha-cha')).toBeHidden();
});

test('a tempo can be typed with the keyboard, and Start stays in view', async ({
    page,
    app: { id },
}) => {
    await id('tempo-type').press('Enter');
    await expect(id('tempo-input')).toBeFocused();
    await page.keyboard.type('1320');
    await page.keyboard.press('Enter');
    await expect(id('tempo-error')).toBeVisible();
    await id('tempo-input').fill('132 bpm');
    await page.keyboard.press('Enter');
    await expect(id('tempo-value')).toHaveText('132');
    await expect(id('start-run')).toBeInViewport({ ratio: 1 });
});

test('a rhythm is built with the keyboard, on cells large enough for a thumb, and played', async ({
    page,
    app,
}) => {
    const { id, press } = app;
    const button = (name) => page.getByRole('button', { name, exact: true });
    await press('pattern-picker', 'rhythm-new', 'buy-lifetime');
    await id('rhythm-name').fill('Push');
    for (const name of [
        'Beat 1 in bar 1: more cells',
        'Beat 1 in bar 1: more cells',
        'The “a” of 1 in bar 1: rest',
        'Beat 3 in bar 1: rest',
    ])
        await button(name).press('Enter');
    await page.keyboard.press('Space');
    await expect(button('Beat 3 in bar 1: accent')).toBeFocused();
    const { width, height } = await button('The “a” of 1 in bar 1: note').boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);

    await press('rhythm-save');
    await expect(id('pattern-picker')).toContainText('Push');
    await app.play('start-run', [24], { patternId: '4/4:---x,-,X,-', bpm: 100, bars: 8 });
    await expect(id('result-accuracy')).toHaveText('80%');
});
