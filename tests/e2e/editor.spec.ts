import { expect, openApp, test } from './support/app';

test.use({ viewport: { width: 320, height: 568 } });

test('the editor scrolls to the ladder’s form, and to the first mistake', async ({
    page,
    app: { id, press },
}) => {
    await press(
        'open-routines',
        'routine-new',
        'buy-lifetime',
        'ladder-open',
        'ladder-apply',
        'ladder-open',
    );
    await expect(id('ladder-start')).toBeInViewport({ ratio: 1 });
    await press('routine-save');
    await expect(id('routine-name')).toBeInViewport({ ratio: 1 });

    await page.getByTestId('step-bars').nth(3).fill('65');
    await id('routine-name').fill('Long');
    await press('routine-save');
    await expect(id('step-bars-error')).toBeInViewport({ ratio: 1 });

    await page.getByTestId('step-bars').nth(3).fill('4');
    await id('ladder-bars').fill('');
    await id('routine-name').fill('Longer');
    await press('routine-save');
    await expect(id('ladder-bars-error')).toBeInViewport({ ratio: 1 });
});

test('two windows edit one routine, and Forward does not bring back a deleted one', async ({
    page,
    app,
    url,
}) => {
    await app.press('open-routines', 'routine-new', 'buy-lifetime', 'step-add');
    await app.id('routine-name').fill('First');
    await app.press('routine-save', 'routine-edit');
    await app.id('step-bpm').fill('77');

    const other = await openApp(await page.context().newPage(), url);
    await other.press('open-routines', 'routine-edit');
    await other.id('routine-name').fill('Theirs');
    await other.press('routine-save');
    await app.press('routine-save', 'routine-keep-both');
    await expect(page.getByTestId('routine-item')).toContainText(['Theirs', 'First']);

    await app.press('routine-edit', 'routine-delete', 'prompt-confirm');
    await expect(page.getByTestId('routine-edit')).toHaveCount(1);
    await page.waitForFunction(() => navigation.canGoForward);
    await page.goForward();
    await expect(app.id('routine-gone')).toBeVisible();
});
