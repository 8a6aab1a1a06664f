import axe from 'axe-core';

import { expect, test } from './support/app';
import { doubleText, layoutFaults } from './support/layoutFaults';
import { tour } from './support/tour';

const SMALL = { width: 320, height: 568 };

const seriousAxeFaults = async (page) => {
    // axe waits on timers, which the test's clock may be holding.
    await page.evaluate(
        `((setTimeout) => { ${axe.source} })((run) => Promise.resolve().then(run))`,
    );
    const { violations } = await page.evaluate(() => window.axe.run({ preload: false }));
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
            nodes.map(
                ({ html }) => `${id}: ${html.replace(/(class|style)=".*?"/g, '').slice(0, 160)}`,
            ),
        );
};

const LOOKS = [
    { name: 'light', use: { colorScheme: 'light' }, hasAxe: true },
    { name: 'dark', use: { colorScheme: 'dark' }, hasAxe: true },
    { name: 'german', use: { locale: 'de-DE', viewport: SMALL } },
    { name: 'finnish', use: { locale: 'fi-FI', viewport: SMALL, colorScheme: 'dark' } },
    { name: 'russian', use: { locale: 'ru-RU', viewport: SMALL } },
    { name: 'japanese', use: { locale: 'ja-JP', viewport: SMALL, colorScheme: 'dark' } },
    { name: 'large-text', use: {}, hasLargeText: true },
    { name: 'large-german', use: { locale: 'de-DE' }, hasLargeText: true },
];

for (const { name, use, hasAxe, hasLargeText } of LOOKS) {
    test.describe(name, () => {
        test.use({ ...use, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } });

        test('every screen is whole and accessible, and asks no other origin for anything', async ({
            page,
            app,
            url,
        }) => {
            const requests = [];
            page.on('request', (request) => requests.push(request.url()));
            await page.reload();
            const faults = [];
            await tour(page, app, async (screen) => {
                if (hasLargeText) await page.evaluate(doubleText);
                await page.mouse.move(0, 0);
                await page.screenshot({ path: `build/screens/${name}/${screen}.png` });
                const found = [
                    ...(await page.evaluate(layoutFaults)),
                    ...(hasAxe ? await seriousAxeFaults(page) : []),
                ];
                faults.push(...found.map((fault) => `${screen}: ${fault}`));
            });
            expect(faults).toEqual([]);
            expect(new Set(requests.map((request) => new URL(request).origin))).toEqual(
                new Set([new URL(url).origin]),
            );
        });
    });
}
