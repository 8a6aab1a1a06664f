import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

// Expo's types make every variable `any`.
const { CHROMIUM, PATH = '' } = process.env as Partial<Record<string, string>>;

/** The browser named by CHROMIUM, or `chromium` on the PATH. Undefined means Playwright's own. */
export const findChromium = (): string | undefined =>
    CHROMIUM ??
    PATH.split(delimiter)
        .map((folder) => join(folder, 'chromium'))
        .find(existsSync);

export const launchOptions = (): LaunchOptions => ({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
});
