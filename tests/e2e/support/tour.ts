import { writeShareCode } from '@/core/runs/shareCode';

import { installMidiPort } from '../../../bench/support/midiPort';
import { tourCalibration } from './tourCalibration';

export const HUMAN_MS = [
    -12,
    -31,
    6,
    -44,
    -22,
    -9,
    -27,
    -58,
    -17,
    14,
    -36,
    -41,
    -5,
    -24,
    -19,
    -72,
    -29,
    -3,
    -38,
    null,
    -14,
    -26,
    9,
    -49,
];
const IN_SILENCE = { patternId: 'classic', bpm: 100, bars: 8, silentBars: 2 };
const FRIEND = {
    patternId: 'shuffle',
    bpm: 120,
    bars: 2,
    offsets: [4, -20, 33, 12, null, -8, 41, 0, 18, 27, -11, 52, 9, 22],
    strayCount: 1,
};

/** Goes through every screen as a player would, and calls `look` on each. */
export const tour = async (page, app, look) => {
    const { id, press } = app;
    const lookAt = async (name, testId) => {
        await id(testId).waitFor();
        await look(name);
    };
    const lookAtSnackbar = async (name, testId) => {
        await id(testId).waitFor();
        // It fades in.
        await page.clock.runFor(300);
        await look(name);
    };
    const lookMidRun = async (name, start, beat) => {
        await app.pressAndHold(start);
        const beatsMs = await app.queueTouches(HUMAN_MS);
        await page.clock.runFor(beatsMs[beat] + 120);
        await lookAt(name, 'tap-feedback');
        await page.clock.runFor(beatsMs.at(-1) - beatsMs[beat] + 1000);
    };

    await lookAt('home', 'ad-banner');
    await id('practice-step').scrollIntoViewIfNeeded();
    await look('practice');
    await press('pattern-picker');
    await lookAt('patterns', 'pattern-9-8');
    await press('go-back', 'click-options');
    await lookAt('click-options', 'silent-bars-3');
    await press('go-back');

    await page.evaluate(installMidiPort);
    await page.evaluate(() => {
        navigator.mediaDevices.getUserMedia = () =>
            Promise.reject(new DOMException('', 'NotReadableError'));
    });
    await press('input-picker', 'input-microphone');
    await lookAt('input-fault', 'input-fault');
    await press('go-back', 'start-run');
    await lookAt('input-stopped', 'use-touch');
    await press('abandoned-home', 'input-picker', 'input-midi');
    await lookAt('input', 'input-devices');
    await press('go-back');
    await app.pressAndHold('start-run');
    await lookAt('listening', 'pad-status');
    await page.clock.resume();
    await press('go-back', 'input-picker', 'input-touch', 'go-back');

    await app.pressAndHold('open-learn');
    const loopMs = await app.queueTouches(HUMAN_MS, { patternId: 'classic', bpm: 100, bars: 2 });
    await page.clock.runFor(loopMs.at(-1) + 120);
    await lookAt('learn', 'learn-start');
    await page.clock.resume();
    await press('go-back', 'open-stats');
    await lookAt('stats-empty', 'stats-empty');
    await press('go-back');

    await app.play('start-run', [188, 214, 201, 176, 222]);
    await lookAt('delayed', 'result-calibrate');
    await press('result-calibrate', 'output-bluetooth');
    await app.play('calibration-start', [188, 214, 201, 176, 222], 0);
    await press('calibration-save');
    await lookAt('speaker-step', 'calibration-speaker-step');
    await app.play('calibration-start', [-30, -12, -41, -22, 3], 0);
    await press('calibration-save');
    await lookAt('both-calibrated', 'calibration-done');
    await press('calibration-done');
    await lookAt('rescore', 'result-rescore');

    await press('result-home', 'open-settings');
    await lookAt('settings', 'run-bars-4');
    await press('open-calibration', 'output-speaker');
    await lookAt('calibration', 'calibration-start');
    await tourCalibration(page, app, lookAt);
    await app.pressAndHold('calibration-start');
    await lookAt('calibrating', 'tap-pad');
    await app.tapToEnd([-30, -12, -41, -22, 3], 0);
    await page.clock.resume();
    await lookAt('calibrated', 'calibration-offset');
    await press('calibration-save', 'go-back');

    await lookMidRun('play', 'start-run', 13);
    await page.clock.resume();
    await lookAt('results', 'result-accuracy');
    const lookDown = async (name, testId) => {
        await id(testId).evaluate((part) => {
            part.style.scrollMarginTop = '64px';
            part.scrollIntoView();
        });
        await look(name);
    };
    await press('result-detail');
    await lookDown('detail', 'histogram');
    await lookDown('charts', 'replay-chart');
    await press('result-share');
    await lookAt('shared', 'share-code');
    await press('result-retry', 'pause-run');
    await lookAt('stopped', 'run-abandoned');
    await press('abandoned-home', 'open-stats');
    await lookAt('stats-free', 'stats-locked');
    await press('go-back', 'open-challenge');
    await id('challenge-input').fill(writeShareCode(FRIEND));
    await press('challenge-load');
    await lookAt('challenge', 'challenge-preview');
    await lookMidRun('shadow', 'challenge-play', 8);
    await page.clock.resume();
    await id('shadow-accuracy').waitFor();
    await lookDown('comparison', 'comparison');

    await press('result-home');
    // The third run brings an ad.
    await lookAt('ad', 'ad-interstitial');
    await page.clock.runFor(4000);
    await press('open-challenge');
    await id('challenge-input').fill(
        writeShareCode({ ...IN_SILENCE, offsets: Array(32).fill(0), strayCount: 0 }),
    );
    await press('challenge-load');
    await app.play('challenge-play', HUMAN_MS, IN_SILENCE);
    await lookAt('silent-bars', 'result-held-tempo');

    await press('result-home', 'open-paywall');
    await lookAt('paywall', 'buy-lifetime');
    await press('buy-lifetime');
    await lookAtSnackbar('bought', 'pro-unlocked');
    await press('pattern-picker', 'rhythm-new', 'rhythm-meter', 'meter-7/8');
    await lookAt('meter', 'grouping-2+2+3');
    await press(
        'meter-4/4',
        'go-back',
        'rhythm-split-more',
        'rhythm-split-more',
        'rhythm-cell',
        'rhythm-save',
    );
    await lookAt('rhythm', 'rhythm-name-error');
    await press('go-back', 'prompt-confirm');
    await press('open-stats');
    await lookAt('stats-pro', 'stats-longest-streak');
    await press('trend-chart');
    await lookDown('history', 'trend-chart');
    await lookDown('weeks', 'week-latest-runs');
    await press('history-item', 'result-delete');
    await lookAt('delete', 'prompt-confirm');
    await press('prompt-close', 'go-back', 'go-back', 'open-routines', 'routine-view');
    await lookAt('steps', 'routine-start');
    await press('go-back', 'routine-new', 'step-add');
    await id('step-bars').fill('1');
    await press('step-add', 'step-add', 'step-delete', 'ladder-open');
    await lookAtSnackbar('ladder', 'step-undo');
    await press('ladder-cancel', 'routine-save');
    await lookAt('editor', 'routine-name');
    await id('routine-name').fill('Paradiddles before the Friday rehearsal');
    await press('routine-save');
    await lookAt('routines', 'routine-edit');
    await app.pressAndHold('routine-item');
    await app.tapToEnd([5]);
    await lookAt('break', 'routine-break');
    await page.clock.resume();
    await press('pause-run');
    await lookAt('break-paused', 'routine-end');
    await press('routine-end');
    await lookAt('summary', 'summary-step');

    await press('go-back', 'go-back', 'open-settings', 'backup-export');
    await lookAt('exported', 'backup-result');
    const chooser = page.waitForEvent('filechooser');
    await press('backup-import');
    await (await chooser).setFiles('tests/fixtures/backup-1.json');
    await lookAt('import', 'backup-preview');
    await page.evaluate(() => {
        Storage.prototype.setItem = () => {
            throw new Error('The store is full');
        };
    });
    await press('prompt-close', 'run-bars-16');
    await lookAt('unsaved', 'unsaved');
    await press('remove-oldest');
    await lookAt('remove-oldest', 'remove-oldest-question');
};
