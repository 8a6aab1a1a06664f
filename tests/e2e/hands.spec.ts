import { expect, openApp, test } from './support/app';

/** Fingers that the browser tells apart, which Playwright's own taps are not. */
const fingers = async (page) => {
    const cdp = await page.context().newCDPSession(page);
    return (type, ...touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
};
const centre = async (locator, id = 0) => {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2, id };
};

test('every key that types a character taps, and no other', async ({ page, app }) => {
    await app.pressAndHold('start-run');
    await page.clock.runFor((await app.queueTouches([null]))[0]);
    for (const [beat, key] of [',', '.', '/', '5', ';', 'Shift+?'].entries()) {
        await page.keyboard.press(key);
        await expect(app.id('combo-value')).toHaveText(String(beat + 1));
        await page.clock.runFor(300);
        await page.keyboard.press(['Shift', 'ArrowLeft', 'Control+c'][beat % 3]);
        await page.clock.runFor(300);
    }
    await expect(app.id('live-accuracy')).toHaveText('100%');
});

test('Escape pauses, Enter retries from Results, and keys tapped on do not', async ({
    page,
    app,
}) => {
    await app.pressAndHold('start-run');
    await app.tapToEnd([0]);
    await expect(app.id('result-grade')).toHaveText('A+');
    for (const key of ['Space', 'j', 'Space', 'Space']) {
        await page.keyboard.press(key);
        await page.clock.runFor(600);
    }
    await expect(app.id('result-grade')).toHaveText('A+');
    await page.keyboard.press('Enter');
    await page.clock.runFor(100);
    await expect(app.id('tap-pad')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(app.id('run-abandoned')).toHaveText('You paused.');
});

for (const leave of ['go-back', 'pause-run']) {
    test(`a tap on the pad’s place just after ${leave} starts nothing`, async ({ page, app }) => {
        const start = await centre(app.id('start-run'));
        await app.pressAndHold('start-run');
        await page.clock.runFor((await app.queueTouches([null]))[0]);
        await app.id(leave).tap();
        await page.clock.runFor(300);
        const button = leave === 'go-back' ? start : await centre(app.id('abandoned-retry'));
        await page.touchscreen.tap(button.x, button.y);
        await page.clock.runFor(1000);
        expect(await page.evaluate(() => window.soundCard.playing)).toBeNull();
        await page.touchscreen.tap(button.x, button.y);
        await page.clock.runFor(100);
        await expect(app.id('tap-pad')).toBeVisible();
    });
}

test('Learn’s + counts once, with or without another thumb on the pad', async ({ page, app }) => {
    await app.press('open-learn');
    const touch = await fingers(page);
    const [thumb, plus] = [await centre(app.id('tap-pad')), await centre(app.id('tempo-up'), 1)];
    await page.clock.runFor(600);
    await touch('touchStart', thumb);
    await touch('touchStart', thumb, plus);
    await touch('touchEnd', plus);
    await touch('touchEnd');
    await expect(app.id('learn-tempo')).toHaveText(/101$/);
    await app.id('tempo-up').tap();
    await app.id('tempo-up').click();
    await page.clock.runFor(600);
    await app.id('tempo-up').press('Enter');
    await expect(app.id('learn-tempo')).toHaveText(/104$/);
});

test('a swipe that begins on the replay only scrolls', async ({ page, app }) => {
    await app.play('start-run', [12]);
    await expect(app.id('pad-shield')).toBeHidden();
    await app.id('replay-chart').scrollIntoViewIfNeeded();
    const hint = await app.id('replay-reading').innerText();
    const from = await centre(app.id('replay-chart'));
    const touch = await fingers(page);
    await touch('touchStart', from);
    for (let step = 1; step <= 6; step++)
        await touch('touchMove', { ...from, x: from.x + step, y: from.y + 12 * step });
    await touch('touchEnd');
    await expect.poll(async () => (await centre(app.id('replay-chart'))).y).toBeGreaterThan(from.y);
    await expect(app.id('replay-reading')).toHaveText(hint);
});

test.describe('in an iOS browser', () => {
    test.use({
        userAgent: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15',
    });

    test('a tap does not take the stamp of a finger that is resting', async ({ page, url }) => {
        await page.addInitScript(() =>
            Object.defineProperty(navigator, 'maxTouchPoints', { value: 5 }),
        );
        const app = await openApp(page, url);
        await app.pressAndHold('start-run');
        await page.clock.runFor((await app.queueTouches([null]))[0]);
        const down = (isPrimary, agoMs) =>
            app.id('tap-pad').evaluate(
                (pad, [primary, ago]) => {
                    const event = new PointerEvent('pointerdown', {
                        bubbles: true,
                        isPrimary: primary,
                    });
                    Object.defineProperty(event, 'timeStamp', { value: performance.now() - ago });
                    pad.dispatchEvent(event);
                },
                [isPrimary, agoMs],
            );
        await down(true, 0);
        await page.clock.runFor(620);
        await down(false, 620);
        await expect(app.id('tap-feedback')).toHaveText(/GREAT \+2[01] ms/);
        // A stamp of its own is kept, however late it arrives.
        await page.clock.runFor(620);
        await down(false, 35);
        await expect(app.id('tap-feedback')).toHaveText(/PERFECT \+[56] ms/);
    });
});
