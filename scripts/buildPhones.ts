// Exports the bundles with each kind of billing, and checks that only the store's own hold expo-iap.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

// Hermes' compiler ships no build for Linux on Arm. Everywhere else the bundles are compiled by it.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

const BUILDS = [
    { billing: 'local', folder: 'build/phones', hasLibrary: { ios: false, android: false } },
    {
        billing: 'store',
        folder: 'build/phones-store',
        hasLibrary: { ios: true, android: true, web: false },
    },
];

/** By the name of its native module, which bytecode spells out too. */
const holdsLibrary = (scripts: string): boolean =>
    readdirSync(scripts).some((name) => readFileSync(join(scripts, name)).includes('ExpoIap'));

for (const { billing, folder, hasLibrary } of BUILDS) {
    const platforms = Object.keys(hasLibrary);
    execSync(
        `expo export ${platforms.map((name) => `--platform ${name}`).join(' ')} --output-dir ${folder}${canCompile ? '' : ' --no-bytecode'}`,
        { stdio: 'inherit', env: { ...process.env, BILLING: billing } },
    );
    const found = platforms.map((name) => [
        name,
        holdsLibrary(join(folder, '_expo/static/js', name)),
    ]);
    assert.deepEqual(Object.fromEntries(found), hasLibrary, `expo-iap with BILLING=${billing}`);
}
console.log('Only the phone bundles with BILLING=store hold expo-iap.');
