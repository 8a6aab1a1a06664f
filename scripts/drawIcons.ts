import { chromium } from '@playwright/test';

import { launchOptions } from './browser';
import { emblemSvg } from './emblemSvg';

const ICONS = [
    { path: 'assets/icon.png', size: 1024, margin: 10, radius: 0 },
    { path: 'assets/adaptive-icon.png', size: 1024, margin: 42, radius: null },
    { path: 'assets/splash.png', size: 512, margin: 0, radius: 28 },
    { path: 'assets/favicon.png', size: 96, margin: 0, radius: 28 },
    { path: 'public/icon-192.png', size: 192, margin: 16, radius: 0 },
    { path: 'public/icon-512.png', size: 512, margin: 16, radius: 0 },
];

const draw = async (): Promise<void> => {
    const browser = await chromium.launch(launchOptions());
    for (const { path, size, margin, radius } of ICONS) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        await page.setContent(`<body style="margin:0">${emblemSvg(margin, radius)}`);
        await page.screenshot({ path, omitBackground: true });
    }
    await browser.close();
};

void draw();
