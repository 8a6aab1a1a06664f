import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { LaunchOptions } from '@playwright/test';

/** The browser named by CHROMIUM, or `chromium` on the PATH. Undefined means Playwright's own. */
export const findChromium = (): string | undefined =>
    process.env.CHROMIUM ??
    (process.env.PATH ?? '')
        .split(delimiter)
        .map((folder: string) => join(folder, 'chromium'))
        .find(existsSync);

export const launchOptions = (): LaunchOptions => ({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
});
