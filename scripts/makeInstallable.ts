// Makes an exported web build installable, and able to open offline. The development server has no worker.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateSW } from 'workbox-build';

const folder = process.argv[2] ?? 'dist';

const HEAD = `<link rel="manifest" href="/manifest.json" />
<link rel="apple-touch-icon" href="/icon-192.png" />
<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(console.warn));</script>`;

const build = async (): Promise<void> => {
    const page = join(folder, 'index.html');
    const html = readFileSync(page, 'utf8');
    if (!html.includes(HEAD)) writeFileSync(page, html.replace('</head>', `${HEAD}</head>`));

    const { count, warnings } = await generateSW({
        swDest: join(folder, 'sw.js'),
        globDirectory: folder,
        globPatterns: ['**/*'],
        // Workbox's defaults would leave out the fonts, which are under node_modules, and the app itself.
        globIgnores: ['metadata.json'],
        maximumFileSizeToCacheInBytes: 10_000_000,
        // A link with a query opens the same page.
        ignoreURLParametersMatching: [/./],
        // A page that is open has all its code and is never reloaded, so a release shows at the next start.
        skipWaiting: true,
        clientsClaim: true,
        inlineWorkboxRuntime: true,
        sourcemap: false,
        mode: 'production',
    });
    if (warnings.length > 0) throw new Error(warnings.join('\n'));
    console.log(`${count} files open offline.`);
};

void build();
