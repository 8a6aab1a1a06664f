import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createStoreBilling } from '@/services/billing/storeBilling';

import { isShown, openApp, press, text, wait } from '../helpers/app';
import { installFakeStore } from '../helpers/fakeStore';

const hasPro = () => !isShown('open-paywall');

describe.each(['ios', 'android'])('the store on %s', (os) => {
    let store;
    let platform;
    beforeEach(() => {
        platform = jest.replaceProperty(Platform, 'OS', os);
        store = installFakeStore();
    });
    afterEach(() => platform.restore());

    const open = () => openApp({ billing: createStoreBilling() });
    const happen = async (event) => {
        act(() => void event());
        await wait();
    };
    const comeBackOn = async (app, month, day) => {
        jest.setSystemTime(new Date(2027, month, day, 12));
        await app.setAppState('active');
    };
    const plan = async () => {
        await press('open-settings', 'manage-subscription');
        const words = screen.getByText(/plan|life/).props.children;
        await press('prompt-close', 'go-back');
        return words;
    };

    it('shows its own prices, and sells a plan however long its sheet stays open', async () => {
        await open();
        await press('open-paywall');
        expect(text('paywall')).toMatch(
            /Monthly · 3,49 €Yearly · 19,99 €Lifetime · 44,99 €.*renew/,
        );
        store.sheet = new Promise((resolve) => setTimeout(resolve, 60_000, 'purchased'));
        await press('buy-yearly');
        await wait(59_000);
        expect(['spinner', 'paywall-error'].map(isShown)).toEqual([true, false]);
        await wait(1000);
        expect([hasPro(), isShown('pro-unlocked'), store.unfinishedCount()]).toEqual([
            true,
            true,
            0,
        ]);
        expect(await plan()).toBe('Your plan (Yearly) runs until Jan 6, 2028.');
    });

    it('says nothing of a cancelled purchase, and offers a failed one again', async () => {
        await open();
        await press('open-paywall');
        const errors = [];
        for (store.sheet of ['user-cancelled', 'network-error']) {
            await press('buy-lifetime');
            errors.push(isShown('paywall-error'));
        }
        expect([errors, isShown('paywall')]).toEqual([[false, true], true]);
    });

    it('waits for approval, and then confirms it', async () => {
        await open();
        store.sheet = 'pending';
        await press('open-paywall', 'buy-lifetime');
        expect(['paywall-pending', 'paywall-error'].map(isShown)).toEqual([true, false]);
        await press('go-back');
        expect(hasPro()).toBe(false);
        await happen(store.approve);
        expect([hasPro(), isShown('pro-unlocked'), store.unfinishedCount()]).toEqual([
            true,
            true,
            0,
        ]);
    });

    it('follows a renewal, waits offline at the next expiry, and ends Pro once it answers', async () => {
        store.buyElsewhere('pro_monthly');
        const app = await open();
        await happen(store.renew);
        await comeBackOn(app, 1, 20);
        expect([await plan(), store.unfinishedCount()]).toEqual([
            'Your plan (Monthly) runs until Mar 6, 2027.',
            0,
        ]);
        store.isOnline = false;
        await comeBackOn(app, 2, 8);
        expect(await plan()).toMatch(/waiting to confirm/);
        store.isOnline = true;
        await app.setAppState('active');
        expect(hasPro()).toBe(false);
    });

    it('restores on a new device, links to its own page, and ends Pro after a refund', async () => {
        store.buyElsewhere('pro_lifetime');
        // Only the App Store has a sync to ask for. Google Play's client can fail to connect.
        store[os === 'ios' ? 'isSynced' : 'canConnect'] = false;
        const app = await open();
        expect(hasPro()).toBe(false);
        store.canConnect = true;
        await press('open-settings', 'restore-purchases');
        expect(text('restore-outcome')).toBe('Pro is restored.');

        Linking.openURL.mockReset().mockImplementation(async () => store.openedPages++);
        await press('manage-subscription', 'open-subscriptions', 'go-back');
        expect(store.openedPages).toBe(1);

        store.refund();
        await app.setAppState('active');
        expect(hasPro()).toBe(false);
    });

    it('grants a purchase that it could not finish, and finishes it at the next check', async () => {
        const billing = createStoreBilling();
        store.canFinish = false;
        expect(await billing.purchase('monthly')).toMatchObject({ pro: true });
        await wait();
        expect(store.unfinishedCount()).toBe(1);
        store.canFinish = true;
        await billing.getEntitlement();
        await wait();
        expect(store.unfinishedCount()).toBe(0);
    });

    it('gives the longest of several plans, and ignores what is not Pro', async () => {
        const { getEntitlement } = createStoreBilling();
        store.buyElsewhere('another_product');
        expect(await getEntitlement()).toMatchObject({ pro: false });
        ['pro_yearly', 'pro_monthly'].forEach((sku) => store.buyElsewhere(sku));
        expect(await getEntitlement()).toMatchObject({ productId: 'yearly' });
    });

    it('leaves out a product that is not on sale, and fails when none is', async () => {
        const { getProducts } = createStoreBilling();
        store.onSale = ['pro_yearly'];
        expect(await getProducts()).toEqual([{ id: 'yearly', price: '19,99 €' }]);
        store.onSale = [];
        await expect(getProducts()).rejects.toMatchObject({ reason: 'failed' });
    });
});
