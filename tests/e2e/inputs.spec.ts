import { cpSync } from 'node:fs';

import { installMidiPort } from '../../bench/support/midiPort';
import { synthesiseScene } from '../../bench/support/sounds';
import { serveFolder } from '../../scripts/serve';
import { expect, openApp, test } from './support/app';

const RATE = 48_000;
const CLAP = synthesiseScene({ sampleRate: RATE, lengthMs: 400, strokes: [{ timeMs: 100 }] });

/** Runs in the page: a microphone that hears one clap over and over. `window.microphone` steers it. */
const installMicrophone = ([samples, sampleRate]) => {
    const microphone = (window.microphone = { tracks: [], asked: [], settings: {}, error: null });
    navigator.mediaDevices.getUserMedia = async (constraints) => {
        microphone.asked.push(constraints.audio);
        if (microphone.error) throw new DOMException('', microphone.error);
        const context = new AudioContext();
        const buffer = new AudioBuffer({ length: samples.length, sampleRate });
        buffer.copyToChannel(Float32Array.from(samples), 0);
        const source = new AudioBufferSourceNode(context, { buffer, loop: true });
        const { stream } = source.connect(context.createMediaStreamDestination());
        source.start();
        const [track] = stream.getAudioTracks();
        track.getSettings = () => microphone.settings;
        microphone.tracks.push(track);
        return stream;
    };
};
const withMicrophone = (page) => page.addInitScript(installMicrophone, [[...CLAP], RATE]);
const trackStates = (page) =>
    page.evaluate(() => window.microphone.tracks.map(({ readyState }) => readyState));

for (const reader of ['MediaStreamTrackProcessor', 'AudioWorkletNode']) {
    test(`the microphone is heard through ${reader}, offline from a sub-path, only while it is chosen`, async ({
        page,
    }, info) => {
        cpSync('dist', info.outputPath('site/trainer'), { recursive: true });
        const server = await serveFolder(info.outputPath('site'));
        await withMicrophone(page);
        const other =
            reader === 'AudioWorkletNode' ? 'MediaStreamTrackProcessor' : 'AudioWorkletNode';
        await page.addInitScript(`delete window.${other}`);
        const { id, press } = await openApp(page, `${server.url}trainer/`);
        await page.waitForFunction(() => navigator.serviceWorker.controller);
        server.stop();
        await press('input-picker');
        expect(await trackStates(page)).toEqual([]);

        await press('input-microphone');
        // A starved machine may lose sound, which the app rightly reports.
        await expect(async () => {
            if (await id('input-retry').isVisible()) await press('input-retry');
            await expect(id('input-hits')).toHaveText(/Heard: ([3-9]|\d\d)/, { timeout: 5000 });
        }).toPass();
        expect(await page.evaluate(() => window.microphone.asked[0])).toMatchObject({
            echoCancellation: false,
            noiseSuppression: false,
            autoGainControl: false,
        });
        await press('input-touch');
        expect(new Set(await trackStates(page))).toEqual(new Set(['ended']));
    });
}

test('each way in which a browser withholds the microphone has its own words', async ({
    page,
    url,
}) => {
    await withMicrophone(page);
    const { id, press } = await openApp(page, url);
    const steer = (state) =>
        page.evaluate((next) => void Object.assign(window.microphone, next), state);
    const retry = () => id('input-retry').dispatchEvent('click');
    await steer({ error: 'NotAllowedError' });
    await press('input-picker', 'input-microphone');
    await expect(id('input-fault')).toContainText('is not allowed');

    for (const [state, words] of [
        [{ error: 'NotFoundError' }, 'No microphone was found'],
        [{ error: 'NotReadableError' }, 'close any app that uses it'],
        [{ error: null, settings: { noiseSuppression: true } }, 'filters the microphone'],
    ]) {
        await steer(state);
        await retry();
        await expect(id('input-fault')).toContainText(words);
    }
    expect(await trackStates(page)).toEqual(['ended']);

    await steer({ settings: {} });
    for (const [permissions, words] of [
        [['microphone'], 'was disconnected'],
        [[], 'is not allowed'],
    ]) {
        await page.context().clearPermissions();
        await page.context().grantPermissions(permissions);
        await retry();
        await page.waitForFunction(() => window.microphone.tracks.at(-1).readyState === 'live');
        await page.evaluate(() =>
            window.microphone.tracks.at(-1).dispatchEvent(new Event('ended')),
        );
        await expect(id('input-fault')).toContainText(words);
    }

    await page.evaluate(() => Object.defineProperty(window, 'isSecureContext', { value: false }));
    await retry();
    await expect(id('input-fault')).toContainText('https://');
});

test('a headset’s microphone is passed over for the built-in one', async ({ page, url }) => {
    await withMicrophone(page);
    await page.addInitScript(() => {
        navigator.mediaDevices.enumerateDevices = async () =>
            [
                ['default', 'Default - AirPods Pro'],
                ['pods', 'AirPods Pro'],
                ['own', 'MacBook Air Microphone'],
            ].map(([deviceId, label]) => ({ kind: 'audioinput', deviceId, label }));
    });
    const { press } = await openApp(page, url);
    await press('input-picker', 'input-microphone');
    await expect
        .poll(() => page.evaluate(() => window.microphone.asked.map(({ deviceId }) => deviceId)))
        .toEqual([{ exact: 'own' }]);
});

test('MIDI that is delivered 35 ms late scores at its stamps, and the pad takes no touch', async ({
    page,
    url,
}) => {
    await page.addInitScript(installMidiPort);
    // Each touch reaches the app as it is, and is also played as a note 9 ms sooner.
    await page.addInitScript(() =>
        addEventListener(
            'pointerdown',
            ({ timeStamp }) => setTimeout(() => window.playNote(timeStamp - 9), 26),
            true,
        ),
    );
    const { id, press, play } = await openApp(page, url);
    await press('input-picker', 'input-midi');
    await expect(id('input-devices')).toHaveText('SPD-SX Drum Pads');
    await press('go-back');
    await play('start-run', [20]);
    await expect(id('result-drift')).toHaveText('+11 ms');
    await expect(id('result-accuracy')).toHaveText('100%');
    await expect(id('result-input')).toHaveText('MIDI');
});
