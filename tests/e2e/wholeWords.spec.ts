import { expect, test } from './support/app';
import { doubleText, layoutFaults } from './support/layoutFaults';

test.use({ locale: 'de-DE', viewport: { width: 320, height: 568 } });

test('German words stay whole at 320 px and 200%', async ({ page, app }) => {
    const broken = [];
    const lookAt = async (testId, part = 'main') => {
        await app.id(testId).waitFor();
        await page.evaluate(doubleText);
        const faults = await page.evaluate(layoutFaults, part);
        broken.push(...faults.filter((fault) => fault.startsWith('broken')));
    };
    await lookAt('start-run');
    await app.press('open-paywall', 'buy-lifetime');
    await app.play('start-run', [-12, 31, 6, -44]);
    await lookAt('result-retry');
    await app.press('result-home', 'open-stats');
    await lookAt('history-item');
    // "wiederherstellen" is wider than a row of Settings.
    await app.press('go-back', 'open-settings');
    await lookAt('run-bars-4', ':has(> h1)');
    expect(broken).toEqual([]);
});
