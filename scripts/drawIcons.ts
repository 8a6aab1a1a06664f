import { chromium } from '@playwright/test';

import { EMBLEM } from '@/theme/emblem';
import { LIGHT } from '@/theme/palettes';

import { launchOptions } from './browser';

/** `margin` is in the emblem's units. `radius` is that of the sand ground; null leaves it clear. */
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
    const { beats, strokeWidth, tap } = EMBLEM;
    for (const { path, size, margin, radius } of ICONS) {
        const page = await browser.newPage({ viewport: { width: size, height: size } });
        const side = 100 + 2 * margin;
        const ground = `<rect x="${-margin}" y="${-margin}" width="${side}" height="${side}" rx="${radius}" fill="${LIGHT.sand}"/>`;
        await page.setContent(`<body style="margin:0">
            <svg style="display:block" viewBox="${-margin} ${-margin} ${side} ${side}">
                ${radius === null ? '' : ground}
                <path d="${beats}" stroke="${LIGHT.ink}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
                <circle cx="${tap.cx}" cy="${tap.cy}" r="${tap.r}" fill="${LIGHT.ink}"/>
            </svg>`);
        await page.screenshot({ path, omitBackground: true });
    }
    await browser.close();
};

void draw();
