/** The logo on a 100-unit square: three beats, and a tap on the accented one. The icons are drawn from it too. */
export const EMBLEM = {
    strokeWidth: 11,
    beats: 'M24 58V76M50 47V76M76 58V76',
    tap: { cx: 50, cy: 27, r: 9 },
};

export const WORDMARK = 'Rhythm Trainer';

/** The element of the web build's page that shows the logo until the app has loaded. */
export const SPLASH_ID = 'splash';
