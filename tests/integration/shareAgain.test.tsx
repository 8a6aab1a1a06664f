import { setStringAsync } from 'expo-clipboard';

import { readShareCode } from '@/core/runs/shareCode';

import { openApp, press, text } from '../helpers/app';

it('shows and copies the new code once a shared run is scored again', async () => {
    setStringAsync.mockResolvedValue(true);
    const app = await openApp({ preferences: { bpm: 100, bars: 4 } });
    await app.playRun(200);
    await press('result-share');
    expect(readShareCode(text('share-code')).offsets).toEqual(Array(16).fill(null));

    await press('result-calibrate', 'calibration-start');
    await app.tapAlong(200);
    await press('calibration-save', 'result-rescore');
    expect(text('result-grade')).toBe('A+');
    expect(readShareCode(text('share-code')).offsets).toEqual(Array(16).fill(0));
    expect(setStringAsync).toHaveBeenLastCalledWith(text('share-code'));
});
