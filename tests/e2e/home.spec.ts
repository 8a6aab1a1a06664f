import { expect, openApp, test } from './support/app';

test('the tempo follows a drag, the keyboard and a long press', async ({ page, app: { id } }) => {
    const { x, y, width, height } = await id('tempo-slider').boundingBox();
    await page.mouse.move(x + width / 2, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(0, y + height / 2, { steps: 5 });
    await page.mouse.up();
    await expect(id('tempo-value')).toHaveText('40');

    await id('tempo-slider').press('End');
    await id('tempo-slider').press('PageDown');
    await id('tempo-down').press('Enter');
    await id('tempo-down').tap();
    await id('tempo-down').dblclick();
    await expect(id('tempo-slider')).toHaveAttribute('aria-valuenow', '226');

    await id('tempo-up').hover();
    await page.mouse.down();
    await expect(id('tempo-value')).toHaveText('240');
    await page.mouse.up();
    await id('tempo-down').click();
    await page.clock.runFor(1000);
    await expect(id('tempo-value')).toHaveText('239');
});

test('a pattern can be picked by keyboard alone', async ({ page, app: { id } }) => {
    const tabTo = async (testId) => {
        await id(testId).waitFor();
        for (
            let stops = 0;
            stops < 30 && !(await id(testId).evaluate((one) => one === document.activeElement));
            stops++
        )
            await page.keyboard.press('Tab');
        await page.keyboard.press('Enter');
    };
    await tabTo('pattern-picker');
    await tabTo('pattern-poly');
    await expect(id('pattern-picker')).toContainText('Complex Poly-Beat');
    await tabTo('open-paywall');
    await expect(id('paywall')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(id('paywall')).toBeHidden();
});

test('the browser’s Back button asks before it drops an edited routine', async ({ page, app }) => {
    await app.press('open-paywall', 'buy-lifetime', 'open-routines', 'routine-new');
    await app.id('routine-name').fill('Half done');
    await page.goBack();
    await app.press('prompt-close');
    await expect(app.id('routine-name')).toHaveValue('Half done');
    await page.goBack();
    await app.press('prompt-confirm');
    await expect(app.id('routine-new')).toBeVisible();
});

test('acceptance 12, language: a Finnish system gets Finnish, and a Swahili one English', async ({
    browser,
    url,
}) => {
    for (const [locale, language, settings] of [
        ['fi-FI', 'fi', 'Asetukset'],
        ['sw-KE', 'en', 'Settings'],
    ]) {
        const page = await browser.newPage({ locale });
        await (await openApp(page, url)).press('open-settings');
        await expect(page.getByRole('heading', { name: settings })).toBeVisible();
        await expect(page.locator('html')).toHaveAttribute('lang', language);
        await page.close();
    }
});

test('a finger drags the tempo sideways, and scrolls from the slider without changing it', async ({
    page,
    app: { id },
}) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const cdp = await page.context().newCDPSession(page);
    const { x, y, width, height } = await id('tempo-slider').boundingBox();
    const drag = async (fromX, byX, byY) => {
        const at = (share) => [{ x: fromX + byX * share, y: y + height / 2 + byY * share }];
        await cdp.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
        for (let step = 1; step <= 20; step++)
            await cdp.send('Input.dispatchTouchEvent', {
                type: 'touchMove',
                touchPoints: at(step / 20),
            });
        await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    };

    await drag(x + 40, width, 6);
    await expect(id('tempo-value')).toHaveText('240');
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await expect(id('tempo-value')).toHaveText('140');

    await drag(x + 30, 8, -120);
    await expect.poll(async () => (await id('tempo-slider').boundingBox()).y).toBeLessThan(y - 50);
    await expect(id('tempo-value')).toHaveText('140');
});
