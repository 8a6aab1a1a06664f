import { SPLASH_ID, WORDMARK } from '@/theme/emblem';
import { DARK, LIGHT } from '@/theme/palettes';

import { emblemSvg } from './emblemSvg';

const INSTALL = `<link rel="manifest" href="manifest.json" />
<link rel="apple-touch-icon" href="icon-192.png" />
<script>addEventListener('load', () => navigator.serviceWorker?.register('sw.js').catch(console.warn));</script>`;

const SPLASH_STYLE = `<style>
#${SPLASH_ID} { position: fixed; inset: 0; display: grid; place-content: center; background: ${LIGHT.ground} }
#${SPLASH_ID} svg { width: 120px }
#${SPLASH_ID}[data-appearance='dark'] { background: ${DARK.ground} }
@media (prefers-color-scheme: dark) { #${SPLASH_ID}:not([data-appearance='light']) { background: ${DARK.ground} } }
</style>`;

/** As the phones' splash screen. Settings that cannot be read leave the theme to the system. */
const SPLASH = `<div id="${SPLASH_ID}" role="img" aria-label="${WORDMARK}">
<script>try { document.currentScript.parentNode.dataset.appearance = JSON.parse(localStorage['rt:settings:current']).data.appearance } catch {}</script>
${emblemSvg(0, 28)}</div>`;

const preload = (font: string): string =>
    `<link rel="preload" as="font" href="${font}" crossorigin />`;

/** Adds to Expo's page what shows and loads before the app's script, and what installs it. */
export const completePage = (html: string, fonts: readonly string[]): string =>
    html.includes(INSTALL)
        ? html
        : html
              .replace(
                  '</head>',
                  [SPLASH_STYLE, ...fonts.map(preload), INSTALL, '</head>'].join('\n'),
              )
              .replace('</body>', `${SPLASH}\n</body>`)
              // The splash would cover the notice that the app needs JavaScript.
              .replace(
                  '<noscript>',
                  '<noscript style="position: fixed; z-index: 1; padding: 16px; color: gray">',
              );
