import type { ReactNode } from 'react';

/** A loaded ad. The app gives it a frame, a label and a way to close it. */
export interface Ad {
    content: ReactNode;
}

/** A call may reject or never answer; the app then shows nothing. */
export interface AdSlot {
    showBanner: () => Promise<Ad>;
    maybeShowInterstitial: () => Promise<Ad>;
}
