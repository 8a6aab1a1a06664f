import { SPLASH_ID } from '@/theme/emblem';

export const hideSplash = (): void => document.getElementById(SPLASH_ID)?.remove();
