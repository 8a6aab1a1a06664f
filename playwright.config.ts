import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/browser';

export default defineConfig({
    testDir: 'tests/e2e',
    fullyParallel: true,
    forbidOnly: true,
    timeout: 240_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        launchOptions: launchOptions(),
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        hasTouch: true,
        actionTimeout: 30_000,
    },
});
