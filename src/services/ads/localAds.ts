import type { Ad, AdSlot } from './adSlot';

export interface LocalAds extends AdSlot {
    /** While set, every ad fails to load. */
    isFailing: boolean;
}

/** The product has no ad service, so every ad is an empty placeholder. */
export const createLocalAds = (): LocalAds => {
    const load = (): Promise<Ad> =>
        ads.isFailing
            ? Promise.reject(new Error('The ad failed to load'))
            : Promise.resolve({ content: null });
    const ads: LocalAds = { isFailing: false, showBanner: load, maybeShowInterstitial: load };
    return ads;
};
