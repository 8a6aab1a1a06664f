import { expect, test } from './support/app';

const LATE_MS = [188, 214, 201, 176, 222];
const ON_TIME_MS = [-12, 14, 1, -24, 9];

for (const viewport of [
    { width: 375, height: 667 },
    { width: 320, height: 568 },
]) {
    test.describe(`at ${viewport.width}×${viewport.height}`, () => {
        test.use({ viewport });

        test('each cure for a spoiled run is whole in the footer, with no scrolling', async ({
            page,
            app,
        }) => {
            const { id, press, play } = app;
            const expectInFooter = async (testId) => {
                await expect(id(testId)).toBeInViewport({ ratio: 1 });
                const { y, height } = await id(testId).boundingBox();
                expect([height >= 44, viewport.height - y - height < 30]).toEqual([true, true]);
                await page.screenshot({ path: `build/screens/${viewport.width}/${testId}.png` });
            };
            await play('start-run', LATE_MS);
            await expectInFooter('result-calibrate');
            await press('result-calibrate');
            await play('calibration-start', LATE_MS, 0);
            await press('calibration-save', 'calibration-done');
            await expectInFooter('result-rescore');
            await press('result-rescore');
            await play('result-retry', ON_TIME_MS);
            await expectInFooter('result-switch-output');
        });
    });
}
