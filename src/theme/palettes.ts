import type { Rating } from '@/core/scoring/ratings';

export interface Palette extends Record<Rating | 'stray', string> {
    isDark: boolean;
    ground: string;
    card: string;
    hairline: string;
    /** Outlines and marks that must be seen: 3:1 on the ground and on cards. */
    outline: string;
    text: string;
    secondary: string;
    sand: string;
    sandStrong: string;
    /** Text on sand. */
    ink: string;
    /** The accent where it is text or a thin line, which sand is too faint for on white. */
    accent: string;
    danger: string;
    shadow: string;
    scrim: string;
    ripple: string;
}

const BRAND = { sand: '#D7C19A', sandStrong: '#B8956A', ink: '#23272A', ripple: '#8080803D' };

export const LIGHT: Palette = {
    ...BRAND,
    isDark: false,
    ground: '#FFFFFF',
    card: '#F3F4F6',
    hairline: '#E5E7EB',
    outline: '#7F8794',
    text: '#111827',
    secondary: '#4B5563',
    accent: '#7A5A2B',
    danger: '#B91C1C',
    shadow: '#475569',
    scrim: '#00000066',
    perfect: '#047857',
    great: '#0369A1',
    good: '#935F06',
    okay: '#A21CAF',
    miss: '#B91C1C',
    stray: '#4B5563',
};

export const DARK: Palette = {
    ...BRAND,
    isDark: true,
    ground: '#000000',
    card: '#131316',
    hairline: '#1F1F23',
    outline: '#6B6B75',
    text: '#F9FAFB',
    secondary: '#A1A1AA',
    accent: '#D7C19A',
    danger: '#FCA5A5',
    shadow: '#CBD5E1',
    scrim: '#2A2A2EB3',
    perfect: '#34D399',
    great: '#38BDF8',
    good: '#FBBF24',
    okay: '#E879F9',
    miss: '#F87171',
    stray: '#A1A1AA',
};

export type Tone = Exclude<keyof Palette, 'isDark'>;
