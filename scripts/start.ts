import { spawnSync } from 'node:child_process';

// Expo quits when it cannot open a browser, as on a Linux machine without a desktop.
const hasDesktop =
    process.platform !== 'linux' || 'DISPLAY' in process.env || 'WAYLAND_DISPLAY' in process.env;
const env = hasDesktop ? process.env : { BROWSER: 'none', ...process.env };

// --offline needs no Expo account, and --go makes the QR code one for Expo Go.
const command = ['expo start --web --go --offline', ...process.argv.slice(2)].join(' ');
process.exitCode = spawnSync(command, { env, shell: true, stdio: 'inherit' }).status ?? 0;
