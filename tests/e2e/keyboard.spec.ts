import { expect, test } from './support/app';

test('option chips share a tab stop, and follow the arrows and Space', async ({
    page,
    app: { id, press },
}) => {
    await press('open-settings');
    await id('run-bars-8').focus();
    for (const [key, bars] of [
        ['ArrowRight', 16],
        ['ArrowDown', 4],
        ['ArrowLeft', 16],
        ['ArrowUp', 8],
    ]) {
        await page.keyboard.press(key);
        await expect(id(`run-bars-${bars}`)).toBeChecked();
        await expect(id(`run-bars-${bars}`)).toBeFocused();
    }
    await page.keyboard.press('Tab');
    await expect(page.locator('[data-testid^="run-bars"]:focus')).toHaveCount(0);
    await id('run-bars-4').press('Space');
    await expect(id('run-bars-4')).toBeChecked();
});

test('in the pattern sheet the arrows move, and Space chooses', async ({ page, app: { id } }) => {
    await id('pattern-picker').press('Enter');
    await id('pattern-classic').press('ArrowDown');
    await expect(id('pattern-waltz')).toBeFocused();
    await page.keyboard.press('Space');
    await expect(id('pattern-picker')).toContainText('Waltz');
    await expect(id('pattern-picker')).toBeFocused();
    await expect(page.getByRole('dialog')).toBeHidden();
});

test('the focus comes back from a sheet, or to the heading if its button has gone', async ({
    page,
    app: { id },
}) => {
    await id('pattern-picker').press('Enter');
    await id('pattern-7-8').press('Enter');
    await id('buy-lifetime').waitFor();
    await page.keyboard.press('Escape');
    await expect(id('pattern-picker')).toBeFocused();
    await id('open-paywall').press('Enter');
    await id('buy-lifetime').press('Enter');
    await expect(page.locator(':focus')).toContainText('Rhythm Trainer');
    await expect(id('paywall')).toBeHidden();
});

test('each screen names the page and takes the focus, and gives both back', async ({
    page,
    app: { id },
}) => {
    for (const [opener, title] of [
        ['open-settings', 'Settings'],
        ['open-routines', 'Routines'],
        ['open-stats', 'Stats'],
        ['open-challenge', 'Challenge'],
        ['start-run', 'Classic 4/4'],
    ]) {
        await id(opener).press('Enter');
        await expect(page).toHaveTitle(`${title} · Rhythm Trainer`);
        await expect(page.locator(':focus')).toHaveText(title);
        await id('go-back').press('Enter');
        await expect(page).toHaveTitle('Rhythm Trainer');
        await expect(id(opener)).toBeFocused();
    }
});
