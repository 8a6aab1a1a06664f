import { execSync } from 'node:child_process';

// With addresses that are relative to the page, one build runs from any folder of any host.
execSync('expo export --platform web --output-dir dist', {
    stdio: 'inherit',
    env: { ...process.env, WEB_BASE_URL: '.' },
});
