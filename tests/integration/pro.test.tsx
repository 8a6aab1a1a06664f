import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLocalAds } from '@/services/ads/localAds';

import { isShown, openApp, press, text, texts, type, view, wait } from '../helpers/app';

it('acceptance 5, free user locks: 7/8, the editor and the Odd Meter Workout open the Paywall', async () => {
    await openApp();
    await press('pattern-picker', 'pattern-7-8');
    expect(isShown('paywall')).toBe(true);
    await press('go-back');
    expect(text('pattern-picker')).toContain('Classic 4/4');
    await press('open-routines', 'routine-new');
    expect(['paywall', 'routine-name'].map(isShown)).toEqual([true, false]);
    await press(
        'go-back',
        screen.getByLabelText('Odd Meter Workout, needs Pro', { includeHiddenElements: true }),
    );
    expect(['paywall', 'tap-pad'].map(isShown)).toEqual([true, false]);
});

it('acceptance 6, purchase unlocks Pro: 7/8 plays, ads go, and full Stats show', async () => {
    const app = await openApp();
    expect(isShown('ad-banner')).toBe(true);
    await press('open-paywall');
    expect(text('paywall')).toMatch(/Monthly · \$2\.99.*No money is taken/);
    await press('buy-lifetime');
    expect(['paywall', 'ad-banner'].map(isShown)).toEqual([false, false]);
    await press('pattern-picker', 'pattern-7-8');
    await app.playRun(0);
    expect(text('result-count-perfect')).toBe('28');
    await press('result-home', 'open-stats');
    expect(
        ['stats-longest-streak', 'minutes-chart', 'trend-chart', 'history-item'].map(isShown),
    ).toEqual([true, true, true, true]);
});

describe('a purchase', () => {
    it('is confirmed, and chooses the pattern that asked for it', async () => {
        await openApp();
        await press('pattern-picker', 'pattern-7-8', 'buy-yearly');
        expect(['pro-unlocked', 'pattern-picker'].map(text)).toEqual([
            'Pro is unlocked. Thank you!',
            expect.stringContaining('7/8'),
        ]);
        await wait(5000);
        expect(isShown('pro-unlocked')).toBe(false);
    });

    it('opens the editor that asked for it', async () => {
        await openApp();
        await press('open-routines', 'routine-new', 'buy-yearly');
        expect(['routine-name', 'pro-unlocked'].map(isShown)).toEqual([true, true]);
    });

    it('starts no run, and forgets a request that was given up', async () => {
        await openApp();
        await press('open-routines', 'routine-new', 'go-back');
        await press(screen.getByLabelText('Odd Meter Workout, needs Pro'), 'buy-yearly');
        expect(['pro-unlocked', 'tap-pad', 'routine-name'].map(isShown)).toEqual([
            true,
            false,
            false,
        ]);
    });
});

describe('the store', () => {
    /** Holds each purchase until its function is called. */
    const slowDown = ({ billing }) => {
        const { purchase } = billing;
        const waiting = [];
        billing.purchase = (productId) =>
            new Promise((resolve) => waiting.push(() => resolve(purchase(productId))));
        return waiting;
    };

    it('takes one purchase at a time, also from a Paywall that was opened again', async () => {
        const waiting = slowDown(await openApp());
        await press('open-paywall', 'buy-lifetime', 'go-back', 'open-paywall', 'buy-monthly');
        expect([waiting.length, isShown('spinner')]).toEqual([1, true]);
        waiting[0]();
        await wait();
        expect(['paywall', 'pro-unlocked'].map(isShown)).toEqual([false, true]);
    });

    it('confirms a slow purchase after the Paywall has closed, once no run is in the way', async () => {
        const app = await openApp();
        const waiting = slowDown(app);
        await press('open-paywall', 'buy-yearly', 'go-back', 'start-run');
        waiting[0]();
        await app.tapAlong(0);
        expect(text('pro-unlocked')).toBe('Pro is unlocked. Thank you!');
    });

    it('keeps Yearly when a Monthly that had timed out goes through after it', async () => {
        const app = await openApp();
        const waiting = slowDown(app);
        await press('open-paywall', 'buy-monthly');
        await wait(15_000);
        await press('buy-yearly');
        for (const answer of waiting.reverse()) {
            answer();
            await wait();
        }
        await app.restart();
        await press('open-settings', 'manage-subscription');
        expect(screen.getByText('Your plan (Yearly) runs until Jan 6, 2028.')).toBeOnTheScreen();
    });

    it('is waited for two days after the expiry, and no past date is promised', async () => {
        const app = await openApp({ purchase: 'monthly' });
        app.billing.failure = 'failed';
        jest.setSystemTime(new Date(2027, 1, 8, 12));
        await app.restart();
        await press('open-settings', 'manage-subscription');
        expect(screen.getByText(/waiting to confirm your plan \(Monthly\)/)).toBeOnTheScreen();
        expect(screen.queryByText(/runs until/)).toBeNull();
    });

    it.each([[['buy-lifetime', 'buy-monthly']], [['buy-monthly', 'buy-lifetime']]])(
        'ends a hang in the retry message, and late answers to %s leave Lifetime',
        async (buttons) => {
            const app = await openApp();
            const waiting = slowDown(app);
            await press('open-paywall');
            for (const button of buttons) {
                await press(button);
                await wait(15_000);
                expect(text('paywall-error')).toMatch(/Try again/);
            }
            for (const answer of waiting) {
                answer();
                await wait();
            }
            expect(isShown('paywall')).toBe(false);
            jest.setSystemTime(new Date(2029, 0, 1));
            await app.restart();
            expect(isShown('open-paywall')).toBe(false);
        },
    );

    it('ends a hang of the prices or of Restore in the retry message', async () => {
        const { billing } = await openApp();
        billing.getProducts = billing.restore = () => new Promise(() => {});
        await press('open-paywall');
        await wait(15_000);
        expect(['paywall-error', 'paywall-retry'].map(isShown)).toEqual([true, true]);
        await press('go-back', 'open-settings', 'restore-purchases');
        await wait(15_000);
        expect(text('restore-outcome')).toMatch(/Try again/);
    });

    it.each([
        ['failed', true],
        ['cancelled', false],
    ])('a %s purchase stays on the Paywall and changes nothing', async (failure, hasMessage) => {
        const app = await openApp();
        await press('open-paywall');
        app.billing.failure = failure;
        await press('buy-monthly');
        expect(['paywall', 'paywall-error'].map(isShown)).toEqual([true, hasMessage]);
        await press('go-back');
        expect(isShown('open-paywall')).toBe(true);
    });

    it('offers Retry when the prices do not load', async () => {
        const app = await openApp();
        app.billing.failure = 'failed';
        await press('open-paywall');
        app.billing.failure = null;
        await press('paywall-retry');
        expect(['buy-yearly', 'paywall-error'].map(isShown)).toEqual([true, false]);
    });

    it('shows a spinner while it is slow, and a double press buys once', async () => {
        const app = await openApp();
        await press('open-paywall');
        app.billing.purchase = jest.fn(() => new Promise(() => {}));
        act(() => [1, 2].forEach(() => fireEvent.press(view('buy-monthly'))));
        expect([isShown('spinner'), app.billing.purchase.mock.calls.length]).toEqual([true, 1]);
    });

    it('says what Restore found, and what the plan is', async () => {
        const app = await openApp();
        await press('open-settings', 'restore-purchases');
        expect(text('restore-outcome')).toBe('No active purchase was found.');
        await app.billing.purchase('yearly');
        app.billing.failure = 'failed';
        await press('restore-purchases');
        expect(text('restore-outcome')).toMatch(/Try again/);
        app.billing.failure = null;
        await press('restore-purchases');
        expect(text('restore-outcome')).toBe('Pro is restored.');
        await press('manage-subscription');
        expect(screen.getByText('Your plan (Yearly) runs until Jan 6, 2028.')).toBeOnTheScreen();
    });

    it('is trusted offline until three days past the expiry', async () => {
        const app = await openApp({ purchase: 'monthly' });
        app.billing.failure = 'failed';
        const isFreeAt = async (...time) => {
            jest.setSystemTime(new Date(2027, 1, ...time));
            await app.restart();
            return isShown('open-paywall');
        };
        expect([await isFreeAt(9, 11, 59), await isFreeAt(9, 12, 1)]).toEqual([false, true]);
    });
});

it('after a lapse locks Retry and the remembered pattern, and keeps runs and routines', async () => {
    const app = await openApp({ purchase: 'monthly' });
    await press('open-routines', 'routine-new', 'step-add');
    type('routine-name', 'Mine');
    await press('routine-save', 'go-back', 'pattern-picker', 'pattern-5-8');
    await app.playRun(0);
    jest.setSystemTime(new Date(2027, 1, 7));
    await app.setAppState('active');

    for (const locked of [
        ['result-retry'],
        ['result-faster'],
        ['result-home', 'start-run'],
        ['open-routines', 'routine-item'],
    ]) {
        await press(...locked);
        expect(['paywall', 'tap-pad'].map(isShown)).toEqual([true, false]);
        await press('go-back');
    }
    await press('routine-edit');
    expect([texts('routine-step'), isShown('routine-save')]).toEqual([
        ['Classic 4/4 · 100 BPM · 4 bars'],
        false,
    ]);
    await press('routine-delete', 'prompt-confirm');
    expect(texts('routine-item')).toHaveLength(4);
    await press('go-back');
    expect(text('run-count-value')).toBe('1');
});

describe('ads', () => {
    const adsAfterRuns = async (app, count) => {
        const shown = [];
        while (shown.length < count) {
            await app.playRun(null);
            await press('result-home');
            shown.push(isShown('ad-interstitial'));
            if (shown.at(-1)) await press('prompt-close');
        }
        return shown;
    };

    it('come at most once in three runs, counted across a restart', async () => {
        const app = await openApp();
        expect(await adsAfterRuns(app, 2)).toEqual([false, false]);
        await app.restart();
        expect(await adsAfterRuns(app, 4)).toEqual([true, false, false, true]);
    });

    it('never come for Pro', async () => {
        const app = await openApp({
            purchase: 'lifetime',
            preferences: { bars: 4, bpm: 240, runsSinceInterstitial: 5 },
        });
        expect(await adsAfterRuns(app, 1)).toEqual([false]);
    });

    const answeringAfter = (ms) => {
        const load = () =>
            new Promise((resolve) => ms < Infinity && setTimeout(resolve, ms, { content: null }));
        return { showBanner: load, maybeShowInterstitial: load };
    };
    it.each([
        ['fail', Object.assign(createLocalAds(), { isFailing: true })],
        ['are slow', answeringAfter(1500)],
        ['never answer', answeringAfter(Infinity)],
    ])('that %s show nothing and do not hold up play', async (_, ads) => {
        const app = await openApp({
            ads,
            preferences: { bars: 4, bpm: 240, runsSinceInterstitial: 2 },
        });
        await adsAfterRuns(app, 1);
        await wait(2000);
        expect(['ad-banner', 'ad-interstitial'].map(isShown)).toEqual([false, false]);
        await press('start-run');
        expect(app.clock().isPlaying).toBe(true);
    });
});
