import { screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

import { readShareCode, writeShareCode } from '@/core/runs/shareCode';

import { isShown, openApp, press, text, type, view } from '../helpers/app';

const WALTZ = {
    patternId: 'waltz',
    bpm: 180,
    bars: 2,
    offsets: [0, 0, 0, 0, 0, 20],
    strayCount: 2,
};

const load = async (code) => {
    await press('open-challenge');
    type('challenge-input', code);
    await press('challenge-load');
};

it('acceptance 9, bad code: says that it can’t be read, and keeps the text', async () => {
    await openApp();
    await load('RT1-garbage');
    expect([text('challenge-error'), view('challenge-input').props.value]).toEqual([
        "This code can't be read",
        'RT1-garbage',
    ]);
    type('challenge-input', 'x'.repeat(20_001));
    await press('challenge-load');
    expect(screen.getByText(/longer than 20,000 characters/)).toBeOnTheScreen();
});

it('copies a code, shows it when the clipboard refuses, and offers the share sheet', async () => {
    const app = await openApp();
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await app.playRun(7);
    setStringAsync.mockResolvedValue(true);
    await press('result-share', 'share-send');
    expect(setStringAsync).toHaveBeenLastCalledWith(text('share-code'));
    expect(screen.getByText(/^Code copied/)).toBeOnTheScreen();
    expect(readShareCode(share.mock.calls[0][0].message)).toEqual({
        patternId: 'classic',
        bpm: 200,
        bars: 4,
        offsets: Array(16).fill(7),
        strayCount: 0,
    });

    setStringAsync.mockRejectedValue(new Error('refused'));
    await press('result-share');
    expect(screen.getByText(/clipboard is not available/)).toBeOnTheScreen();
    expect(view('share-code').props.selectable).toBe(true);
});

it('plays against the shadow, keeps it for Retry, and leaves Home’s choices alone', async () => {
    const app = await openApp();
    getStringAsync.mockResolvedValue(`Beat this: ${writeShareCode(WALTZ)}!`);
    await press('open-challenge', 'challenge-paste', 'challenge-load');
    expect([text('challenge-preview'), text('challenge-grade')]).toEqual([
        expect.stringMatching(/^Strict Waltz 3\/4180 BPM · 2 bars/),
        'B',
    ]);
    await press('challenge-play');
    await app.tapAlong(20);
    expect([text('comparison'), text('shadow-accuracy')]).toEqual([
        expect.stringMatching(/^The shadow won/),
        '88.3%',
    ]);
    await press('result-retry');
    expect(isShown('shadow-track')).toBe(true);
    await app.tapAlong(0);
    expect(text('comparison')).toMatch(/^You won/);
    await press('result-home');
    expect(['tempo-value', 'pattern-picker', 'run-count-value'].map(text)).toEqual([
        '200',
        expect.stringContaining('Classic'),
        '2',
    ]);
});

it('shows figures that differ for a challenge lost by a hair', async () => {
    const app = await openApp();
    const offsets = Array.from({ length: 128 }, (_, note) => (note < 2 ? 20 : 0));
    await load(
        writeShareCode({ patternId: 'classic', bpm: 240, bars: 32, offsets, strayCount: 0 }),
    );
    await press('challenge-play');
    await app.tapAlong((note) => (note === 5 ? 50 : 0));
    expect(text('challenge-outcome')).toBe('The shadow won: 99.68% to 99.60%');
    expect(text('comparison')).toContain('99.60%99.68%');
});

it('asks a free user for Pro, and still has the code afterwards', async () => {
    await openApp();
    await load(writeShareCode({ ...WALTZ, patternId: '6-8', bars: 1 }));
    await press('challenge-play');
    expect(['paywall', 'tap-pad'].map(isShown)).toEqual([true, false]);
    await press('buy-lifetime', 'challenge-play');
    expect(isShown('shadow-track')).toBe(true);
});

it('loads and plays the largest code', async () => {
    const app = await openApp();
    await load(
        writeShareCode({
            patternId: 'gallop',
            bpm: 240,
            bars: 64,
            offsets: Array(768).fill(-100),
            strayCount: 0,
        }),
    );
    await press('challenge-play');
    await app.tapAlong((beat) => (beat === 767 ? 0 : null));
    expect(['result-count-perfect', 'result-count-miss', 'shadow-accuracy'].map(text)).toEqual([
        '1',
        '767',
        '25%',
    ]);
});

it('refuses a huge paste at once', async () => {
    await openApp();
    getStringAsync.mockResolvedValue(writeShareCode(WALTZ).padEnd(1_000_000, ' x'));
    await press('open-challenge', 'challenge-paste');
    expect([text('challenge-error'), view('challenge-input').props.value.length]).toEqual([
        "This code can't be read",
        20_001,
    ]);
    expect(screen.getByText(/longer than 20,000 characters/)).toBeOnTheScreen();
});

it('loads a code with click options on a second device, and plays with them', async () => {
    const sender = await openApp();
    await press('click-options', 'click-on-backbeat', 'silent-bars-1', 'go-back');
    await sender.playRun(10);
    const { clicks } = sender.clock();
    setStringAsync.mockResolvedValue(true);
    await press('result-share');
    const code = text('share-code');
    screen.unmount();

    const friend = await openApp();
    await load(code);
    expect(text('challenge-preview')).toContain('Click on 2 and 4 · 1 silent bar in 4');
    await press('challenge-play');
    expect([friend.clock().clicks, clicks.length]).toEqual([clicks, 4 + 3 * 2 + 1]);
    await friend.tapAlong(20);
    expect(['shadow-accuracy', 'result-accuracy'].map(text)).toEqual(['100%', '80%']);
});
