// Generates the native projects in a scratch folder and checks what they declare. It needs no mobile SDK.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'rhythm-native-'));
const env = { ...process.env, APP_VARIANT: 'production', BILLING: 'local' };
const run = (command: string): string => execSync(command, { cwd: folder, env, encoding: 'utf8' });
const read = (path: string): string => readFileSync(join(folder, path), 'utf8');

try {
    for (const name of ['app.config.ts', 'package.json', 'assets', 'modules'])
        cpSync(name, join(folder, name), { recursive: true });
    symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
    run('npx expo prebuild --no-install');

    for (const platform of ['apple', 'android']) {
        assert.match(
            run(`npx expo-modules-autolinking resolve --platform ${platform} --json`),
            /AudioRouteModule/,
        );
    }

    const permissions = [
        ...read('android/app/src/main/AndroidManifest.xml').matchAll(
            /<uses-permission [^>]*permission\.(\w+)[^>]*>/g,
        ),
    ]
        .filter(([tag]) => !tag.includes('tools:node="remove"'))
        .map(([, name]) => name);
    assert.deepEqual(permissions.sort(), [
        'INTERNET',
        'MODIFY_AUDIO_SETTINGS',
        'RECORD_AUDIO',
        'VIBRATE',
    ]);
    assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);

    const infoPlist = read('ios/RhythmTrainer/Info.plist');
    assert.doesNotMatch(infoPlist, /Bluetooth|UIBackgroundModes/);
    assert.match(infoPlist, /NSMicrophoneUsageDescription/);
    assert.match(
        read('ios/RhythmTrainer/Supporting/fi.lproj/InfoPlist.strings'),
        /NSMicrophoneUsageDescription.*Mikrofoni/,
    );
    assert.match(infoPlist, /CFBundleLocalizations/);

    const leavesOutBilling = (): boolean[] =>
        ['android/settings.gradle', 'ios/Podfile'].map((path) =>
            /exclude.*expo-iap/.test(read(path)),
        );
    assert.deepEqual(leavesOutBilling(), [true, true]);
    env.BILLING = 'store';
    run('npx expo prebuild --no-install --clean');
    assert.deepEqual(leavesOutBilling(), [false, false]);
    assert.match(read('android/app/src/main/AndroidManifest.xml'), /vending\.BILLING/);

    console.log(
        'Both native projects link the route module, and ask for the microphone but for no Bluetooth or background audio.',
    );
} finally {
    rmSync(folder, { recursive: true });
}
