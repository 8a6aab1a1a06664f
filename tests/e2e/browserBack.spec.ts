import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from './support/app';

/** Back, and time for the history to settle, since an entry that was left may be returned to. */
const back = async (page) => {
    await page.evaluate(() => history.back());
    await sleep(400);
};

test('Back closes each sheet on Home, and only then leaves the site', async ({
    page,
    app: { id, press },
}) => {
    for (const [presses, inSheet] of [
        [['pattern-picker'], 'pattern-9-8'],
        [['pattern-picker', 'pattern-7-8'], 'paywall'],
        [['open-stats', 'go-back', 'click-options'], 'silent-bars-2'],
    ]) {
        await press(...presses);
        await id(inSheet).waitFor();
        await back(page);
        await expect(id(inSheet)).toBeHidden();
        await expect(id('start-run')).toBeVisible();
    }
    await press('open-paywall', 'go-back');
    await back(page);
    await expect(page).toHaveURL('about:blank');
});

test('Back closes a sheet or a dialog and keeps the screen behind it', async ({
    page,
    app: { id, press },
}) => {
    await press('open-routines', 'routine-new');
    await back(page);
    await expect(id('paywall')).toBeHidden();
    await press('routine-new', 'buy-lifetime', 'step-add', 'step-pattern');
    await back(page);
    await expect(id('pattern-9-8')).toBeHidden();
    await expect(id('prompt-confirm')).toBeHidden();

    await back(page);
    await expect(id('prompt-confirm')).toBeVisible();
    await back(page);
    await expect(id('prompt-confirm')).toBeHidden();
    await press('go-back', 'prompt-confirm');
    await id('routine-new').waitFor();
    await back(page);
    await expect(id('start-run')).toBeVisible();
});
