import { execSync } from 'node:child_process';

// Hermes' compiler ships no build for Linux on Arm. Everywhere else the bundles are compiled by it.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

execSync(
    `expo export --platform ios --platform android --output-dir build/phones${canCompile ? '' : ' --no-bytecode'}`,
    { stdio: 'inherit' },
);
