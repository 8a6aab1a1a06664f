// Makes an exported web build installable, and able to open offline. The development server has no worker.
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';

import { generateSW, type ManifestTransform } from 'workbox-build';

import { completePage } from './completePage';

const folder = process.argv[2] ?? 'dist';

/**
 * A file that is cut short, out of date or an error page then fails the whole installation, and the
 * old release stays. The hash is also the cache's key, so nothing that was cached unchecked is reused.
 */
const addIntegrity: ManifestTransform = (entries) => ({
    manifest: entries.map((entry) => {
        const hash = createHash('sha256')
            .update(readFileSync(join(folder, entry.url)))
            .digest();
        return {
            ...entry,
            revision: hash.toString('hex'),
            integrity: `sha256-${hash.toString('base64')}`,
        };
    }),
});

const build = async (): Promise<void> => {
    const page = join(folder, 'index.html');
    const fonts = readdirSync(folder, { recursive: true, encoding: 'utf8' })
        .filter((path) => path.endsWith('.ttf'))
        .map((path) => path.replaceAll(sep, '/'));
    writeFileSync(page, completePage(readFileSync(page, 'utf8'), fonts));
    // Without it, GitHub Pages leaves out the folders _expo and node_modules.
    writeFileSync(join(folder, '.nojekyll'), '');

    const { count, warnings } = await generateSW({
        swDest: join(folder, 'sw.js'),
        globDirectory: folder,
        globPatterns: ['**/*'],
        // Workbox's defaults would leave out the fonts, which are under node_modules, and the app itself.
        globIgnores: ['metadata.json'],
        maximumFileSizeToCacheInBytes: 10_000_000,
        manifestTransforms: [addIntegrity],
        // A link with a query opens the same page.
        ignoreURLParametersMatching: [/./],
        // A page that is open is never reloaded, so a release shows at the next start.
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
