import { expect, test } from './support/app';
import { HUMAN_MS } from './support/tour';

const FIRST_VIEW = [
    ...['grade', 'accuracy', 'max-combo', 'drift', 'spread', 'next', 'retry', 'share', 'home'],
    ...['perfect', 'great', 'good', 'okay', 'miss', 'stray'].map((rating) => `count-${rating}`),
].map((name) => `result-${name}`);

for (const locale of ['en-US', 'de-DE', 'ru-RU']) {
    test.describe(locale, () => {
        test.use({ locale, viewport: { width: 375, height: 667 } });

        test('the score, the first finding and the next step fit a small phone', async ({
            page,
            app,
        }) => {
            // The second player's beat 3 is beyond the score's window, which adds the row for all taps.
            for (const [button, offsetsMs] of [
                ['start-run', HUMAN_MS],
                ['result-retry', [-20, -31, -135, -12]],
            ]) {
                await app.play(button, offsetsMs);
                for (const testId of FIRST_VIEW)
                    await expect(app.id(testId)).toBeInViewport({ ratio: 0.99 });
                await expect(page.getByTestId(/^advice-/).first()).toBeInViewport({ ratio: 0.99 });
            }
        });
    });
}
